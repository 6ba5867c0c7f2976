import { groupBy } from "../common/lists";
import { lineIdOf } from "../kit/giving/dose";
import { signedQty, sumQty } from "../kit/stock/stock";
import type { Stored } from "../model/entities";
import { type Finding, finding, nameOf } from "./faults";
import type { Snapshot } from "./snapshot";

type Movement = Stored<"kitMovement">;

const netOf = (movements: readonly Movement[]) => sumQty(movements.map(signedQty));

/** By treatment. A movement that reverses another belongs to that one's dose. */
const movementsByDose = (books: Snapshot) =>
  groupBy(
    books.all("kitMovement"),
    ({ treatmentId, reversesId }) => treatmentId ?? books.find("kitMovement", reversesId)?.treatmentId,
  );

function* doseFindings(books: Snapshot, treatment: Stored<"treatment">, movements: Movement[]): Iterable<Finding> {
  const { id, drug, horseId, qty, prescriptionId } = treatment;
  const dose = `${nameOf(books, "horse", horseId)} was given ${qty} of ${drug}`;
  const taken = -netOf(movements);
  // A dose with no movement at all is one whose movement is waiting in review, or was discarded there.
  if (movements.length > 0 && taken !== qty)
    yield finding(`${dose}, but ${taken} left the kit.`, { treatment, kitMovement: movements });

  const prescription = books.find("prescription", prescriptionId);
  const prescribed = prescription?.medicines.find(({ treatmentId }) => treatmentId === id);
  if (prescription && prescribed?.qty !== qty)
    yield finding(`${dose}, but its prescription says ${prescribed?.qty ?? "nothing of it"}.`, {
      treatment,
      prescription,
    });

  // A dose with no line was waived, or has no price. What is handed over is billed as one lot, at its cost.
  const serviceLine = books.find("serviceLine", lineIdOf(id));
  const isHandedOver = movements.length === 0 || movements.some(({ reason }) => reason === "handed_over");
  if (serviceLine && serviceLine.qty !== qty && !(isHandedOver && serviceLine.qty === 1))
    yield finding(`${dose}, but ${serviceLine.qty} is charged.`, { treatment, serviceLine });
  if (serviceLine && serviceLine.horseId !== horseId)
    yield finding(`${dose}, but it is charged to ${nameOf(books, "horse", serviceLine.horseId)}.`, {
      treatment,
      serviceLine,
    });
}

/** A dose that was undone has the quantity zero in every part. */
function* undoneDoseFindings(books: Snapshot, treatmentId: string, movements: Movement[]): Iterable<Finding> {
  const drug = books.find("kitItem", movements[0]?.kitItemId)?.drug;
  const serviceLine = books.find("serviceLine", lineIdOf(treatmentId));
  if (netOf(movements) !== 0)
    yield finding(`A dose of ${drug} has no treatment, but ${-netOf(movements)} left the kit.`, {
      kitMovement: movements,
    });
  if (serviceLine) yield finding(`A dose of ${drug} has no treatment, but is charged.`, { serviceLine });
}

export function* dosesHaveOneQuantity(books: Snapshot): Iterable<Finding> {
  const byDose = movementsByDose(books);
  for (const treatment of books.all("treatment"))
    if (treatment.kitItemId && treatment.qty) yield* doseFindings(books, treatment, byDose.get(treatment.id) ?? []);
  for (const [treatmentId, movements] of byDose)
    if (treatmentId && !books.find("treatment", treatmentId)) yield* undoneDoseFindings(books, treatmentId, movements);
}

export function* batchesAreTheirMovements(books: Snapshot): Iterable<Finding> {
  const byBatch = groupBy(books.all("kitMovement"), ({ kitItemId }) => kitItemId);
  for (const kitItem of books.all("kitItem")) {
    const { id, drug, batch, qty } = kitItem;
    const holds = `${batch ? `Batch ${batch}` : "The batch"} of ${drug} holds ${qty}`;
    const sum = netOf(byBatch.get(id) ?? []);
    if (sum !== qty) yield finding(`${holds}, but its movements add up to ${sum}.`, { kitItem });
    else if (qty < 0) yield finding(`${holds}, which is below zero.`, { kitItem });
  }
}
