// The parts of a dose follow its treatment, whoever changed it and on whichever device. These rules also refuse a change
// that a part cannot follow, so that every door meets the same refusal and the change is refused whole.
import { payersOf } from "../../billing/charges/serviceLines";
import { derivedId } from "../../common/ids";
import { filterKeys } from "../../common/lists";
import { refuse } from "../../common/refusal";
import { monthOf } from "../../common/time";
import { consequence, type Transition } from "../../model/consequences";
import { parseForm } from "../../model/parseForm";
import type { Reader } from "../../model/rules";
import { changedFields, create, patched, remove, update, type Write } from "../../model/writes";
import { isUnissued } from "../choices";
import { prescribedMedicine } from "../medicineFields";
import { isClosed, type PrescribedMedicine, type Prescription, prescriptionOf } from "../prescriptions/prescriptions";
import { readMedicine } from "../products/medicine";
import { shortage, undoMovement } from "../stock/stock";
import { givenNowOf } from "./course";
import {
  asKitDose,
  chargingFor,
  type Dose,
  ledgerOf,
  lineOfDose,
  prescribedFrom,
  prescribedLine,
  priceOf,
  takingFromKit,
  type Treatment,
} from "./dose";

const differIn = <T>(one: T, other: T, ...fields: (keyof T)[]) => fields.some((name) => one[name] !== other[name]);

async function medicineOfDose(read: Reader, { kitItemId }: Dose) {
  const item = await read.get("kitItem", kitItemId ?? "");
  return item && readMedicine(read, item);
}

const followingDose = (write: Write<"kitMovement">) => ({ ...write, payload: { ...write.payload, followsDose: true } });

async function takingAgain(read: Reader, restored: Treatment) {
  const { taken, standing } = await ledgerOf(read, restored);
  const dose = taken.length > 0 && standing.length === 0 && asKitDose(restored, taken);
  return dose ? [followingDose(takingFromKit(dose, taken.length))] : [];
}

/** The ledger is never edited, so a corrected dose returns what it took and takes the right amount. */
export const moveDoseStock = consequence({
  writes: ["kitMovement"],
  async run({ previous, next, restored }: Transition<"treatment">, { read }) {
    if (!previous) return next && restored ? takingAgain(read, next) : [];
    if (next && !(previous.kitItemId && differIn(previous, next, "kitItemId", "qty", "horseId", "handedOver", "at")))
      return [];
    const { taken, standing } = await ledgerOf(read, previous);
    const returning = standing.map(undoMovement).map(followingDose);
    const dose = next && asKitDose(next, taken);
    const item = dose && (await read.get("kitItem", dose.kitItemId));
    if (!item) return returning;
    // Its movement was already waiting for stock, and that must not stop the dose from being corrected.
    if (standing.length === 0 && shortage(item, dose.qty, dose.at)) return [];
    return [...returning, followingDose(takingFromKit(dose, (await ledgerOf(read, dose)).taken.length))];
  },
});

/** A dose keeps the unit price that it was charged at, unless it becomes another product or is handed over. */
export const moveDoseCharge = consequence({
  writes: ["serviceLine"],
  async run({ previous, next }: Transition<"treatment">, context) {
    const { read } = context;
    if (!previous?.kitItemId) return [];
    const line = await lineOfDose(read, previous);
    const unlessInvoiced = (write: Write<"serviceLine">) => (line?.invoiceId ? refuse("already_invoiced") : [write]);
    const { taken } = await ledgerOf(read, previous);
    const [before, dose] = [asKitDose(previous, taken), next && asKitDose(next, taken)];
    const medicine = dose && (await medicineOfDose(read, dose));
    if (!before || !dose || !medicine) return line && !next ? unlessInvoiced(remove("serviceLine", line)) : [];

    const isRepriced =
      differIn(before, dose, "productId", "handedOver") ||
      Boolean(before.waived) !== Boolean(dose.waived) ||
      Boolean(dose.handedOver && givenNowOf(before) !== givenNowOf(dose)) ||
      // Another batch may have cost something else.
      Boolean(dose.handedOver && line && !line.invoiceId && differIn(before, dose, "kitItemId"));
    if (!line) return isRepriced ? chargingFor(dose, medicine) : [];
    if (!isRepriced && !differIn(before, dose, "qty", "horseId", "at")) return [];
    const { horseId, qty, at, handedOver = false } = dose;
    const price =
      isRepriced || (handedOver && qty !== before.qty) ? priceOf(medicine, qty, handedOver, givenNowOf(dose)) : {};
    if (!price || dose.waived) return unlessInvoiced(remove("serviceLine", line));
    const payers = horseId === line.horseId ? line.payers : await payersOf(horseId, at, context);
    return unlessInvoiced(update("serviceLine", line, { ...(!handedOver && { qty }), ...price, horseId, at, payers }));
  },
});

const lineFor = async (read: Reader, treatment: Treatment) =>
  parseForm(
    prescribedMedicine,
    prescribedLine(
      treatment,
      (await medicineOfDose(read, treatment)) ?? (await read.get("product", treatment.productId ?? "")),
    ),
  );

/** A restored dose goes back on the draft that it shared. If that has gone or been issued since, it gets another. */
async function prescribingAgain(read: Reader, restored: Treatment): Promise<Write<"prescription" | "treatment">[]> {
  const { id: treatmentId, horseId, prescriptionId, kitItemId, at } = restored;
  const draft = await prescriptionOf(read, restored);
  if (!prescriptionId || draft?.medicines.some((line) => line.treatmentId === treatmentId)) return [];
  const line = await lineFor(read, restored);
  if (draft?.horseId === horseId && !isClosed(draft))
    return [update("prescription", draft, { medicines: [...draft.medicines, line] })];
  if (!kitItemId) return [update("treatment", restored, { prescriptionId: null })];
  const id = derivedId("prescribed", prescriptionId, treatmentId);
  return [
    create("prescription", { id, horseId, treatmentId, at, supply: "from_kit", medicines: [line] }),
    update("treatment", restored, { prescriptionId: id }),
  ];
}

async function amendedLine(read: Reader, line: PrescribedMedicine, previous: Treatment, next: Treatment) {
  const { offLabel, antibioticUse } = line;
  if (next.kitItemId && previous.productId !== next.productId)
    return lineFor(read, { offLabel, antibioticUse, ...next });
  const changed = changedFields(prescribedFrom(previous), prescribedFrom(next));
  // A prescription needs these two, so it keeps the label's values when the treatment is left without any.
  const isKept = (name: string, value: unknown) => value === null && ["route", "withdrawalDays"].includes(name);
  return patched(
    line,
    filterKeys(changed, (name, value) => !isKept(name, value)),
  );
}

function withoutLine(draft: Prescription, treatmentId: string): Write<"prescription"> {
  const medicines = draft.medicines.filter((line) => line.treatmentId !== treatmentId);
  return medicines[0]
    ? update("prescription", draft, { medicines, treatmentId: medicines[0].treatmentId })
    : remove("prescription", draft);
}

/** A dose that no longer belongs with the others of its draft, by horse, day or kind, gets a draft of its own. */
export const movePrescriptionLine = consequence({
  writes: ["prescription", "treatment"],
  async run({ id, previous, next, restored }: Transition<"treatment">, { read }) {
    if (next && restored) return prescribingAgain(read, next);
    const draft = previous && (await prescriptionOf(read, previous));
    const line = draft?.medicines.find(({ treatmentId }) => treatmentId === id);
    if (!previous || !draft || !line) return [];
    const isOtherDose = !next || (previous.kitItemId && differIn(previous, next, "kitItemId", "qty", "startDate"));
    if (isClosed(draft) && (isOtherDose || next.horseId !== previous.horseId)) refuse("prescription_closed");
    if (!next) return [withoutLine(draft, id)];
    if (!isUnissued(draft)) return [];

    const amended = await amendedLine(read, line, previous, next);
    const medicines = draft.medicines.map((each) => (each === line ? amended : each));
    const isRedated = draft.supply === "from_kit" && next.startDate !== previous.startDate;
    const isMoved = next.horseId !== previous.horseId;
    if (!isMoved && !isRedated && amended.narcotic === line.narcotic)
      return [update("prescription", draft, { medicines })];

    const horse = isMoved ? await read.get("horse", next.horseId) : undefined;
    const { clientId, yardId } = horse ?? draft;
    const { date, at } = isRedated ? { date: next.startDate, at: next.at ?? draft.at } : draft;
    const heading = { horseId: next.horseId, clientId, yardId, date, at };
    // The number names the month, so the draft keeps it only within that month.
    if (medicines.length === 1 && monthOf(date) === monthOf(draft.date))
      return [update("prescription", draft, { ...heading, medicines })];
    const { series, supply, indication, warnings } = draft;
    const own = { id: derivedId("prescribed", draft.id, id), series, supply, indication, warnings, treatmentId: id };
    return [
      withoutLine(draft, id),
      create("prescription", { ...own, ...heading, medicines: [amended] }),
      update("treatment", next, { prescriptionId: own.id }),
    ];
  },
});
