// A pre-purchase examination is charged to its buyer, by a service that goes wherever the examination goes.
import { ORDINARY_RATE } from "../../billing/fields";
import { starterItemId } from "../../clinic/starterCatalog";
import { derivedId } from "../../common/ids";
import { refuse } from "../../common/refusal";
import type { Language } from "../../language/phrases";
import { consequence, type Transition } from "../../model/consequences";
import type { Stored } from "../../model/entities";
import { horseGroup } from "../../model/groups";
import type { Reader, Rules } from "../../model/rules";
import { create, remove, update, type Write } from "../../model/writes";
import { openVisitOf } from "../../schedule/stops";
import { clinicalWords } from "../naming";
import { identityOfHorse } from "./buyersRecords";

type Examination = Stored<"examination">;

const serviceIdOf = (examinationId: string) => derivedId("prePurchase", examinationId);
const serviceOf = (read: Reader, { id, horseId }: Examination) =>
  read.get("serviceLine", serviceIdOf(id), horseGroup(horseId));

/** The examination that a service charges for, if there is one. */
export const examinationChargedBy = async (read: Reader, line: Stored<"serviceLine">) =>
  (await read.list("examination", horseGroup(line.horseId))).find(({ id }) => serviceIdOf(id) === line.id);

export const prePurchaseItem = (read: Reader, clinicId: string) =>
  read.get("catalogItem", starterItemId(clinicId, "prePurchase"));

export async function billBuyer(
  read: Reader,
  horse: Stored<"horse">,
  { id, at, clientId, unitPrice }: Pick<Examination, "id" | "at"> & { clientId: string; unitPrice: string },
  language: Language,
): Promise<Write> {
  const item = await prePurchaseItem(read, horse.clinicId);
  return create("serviceLine", {
    id: serviceIdOf(id),
    horseId: horse.id,
    catalogItemId: item?.id,
    name: item?.name ?? clinicalWords(language).value("prePurchaseExam"),
    vatRate: item?.vatRate ?? ORDINARY_RATE,
    unitPrice: unitPrice.trim() || refuse("required", "unitPrice"),
    clientId,
    payers: [{ clientId, percent: 100 }],
    visitId: await openVisitOf(read, horse.id, at),
    at,
  });
}

async function requireUninvoiced(read: Reader, examination: Examination): Promise<void> {
  if ((await serviceOf(read, examination))?.invoiceId) refuse("already_invoiced");
}

/** The buyer's service is moved, redated or deleted with its examination, until it is invoiced. */
export const moveBuyersService = consequence({
  writes: ["serviceLine"],
  async run({ previous, next }: Transition<"examination">, { read }) {
    const line = previous && (await serviceOf(read, previous));
    if (!line || line.invoiceId) return [];
    if (!next) return [remove("serviceLine", line)];
    const { horseId, at, clientId } = next;
    return [
      update("serviceLine", line, {
        horseId,
        ...(at !== previous.at && { at }),
        ...(clientId && clientId !== previous.clientId && { clientId, payers: [{ clientId, percent: 100 }] }),
      }),
    ];
  },
});

export const prePurchaseRules: Rules<"examination"> = {
  async check({ kind, horseId, clientId }, previous, { read, moment }) {
    if (previous && kind !== previous.kind) refuse("unchangeable", "kind");
    // The buyer is required, because naming them is what hides the report from the seller.
    if (kind === "prePurchaseExam" && !clientId) refuse("required", "clientId");
    // This is checked only at entry, because the buyer may have bought the horse by the time that the op is synced.
    const isNewBuyer = moment === "entry" && clientId && clientId !== previous?.clientId;
    if (isNewBuyer && clientId === (await read.get("horse", horseId))?.clientId) refuse("buyer_is_owner", "clientId");
    if (previous && (horseId !== previous.horseId || clientId !== previous.clientId))
      await requireUninvoiced(read, previous);
    const horse =
      clientId && (horseId !== previous?.horseId || !previous.examined) && (await read.get("horse", horseId));
    return horse ? { examined: identityOfHorse(horse) } : undefined;
  },

  checkDelete: (examination, { read }) => requireUninvoiced(read, examination),
};
