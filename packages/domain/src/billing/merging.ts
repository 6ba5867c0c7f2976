import { refuse } from "../common/refusal";
import { summedByClient } from "../directory/ownership";
import type { Row } from "../model/declaration";
import { accountGroup, horseGroup } from "../model/groups";
import { FOLLOWS, type MergeBook } from "../model/merging";
import { chargeId, chargesOfLine } from "./charges/serviceLines";
import { taxProfileId } from "./taxes";

/** No work is billed again and no invoice is reworded: only ids change, and an invoice's hashes cover none of them. */
export const billingMerging: MergeBook = {
  serviceLine: {
    async find(read, { entity, duplicate }) {
      const charges = entity === "client" ? await read.list("charge", accountGroup(duplicate.id)) : [];
      const lines = await Promise.all(charges.map((charge) => read.findAnywhere("serviceLine", charge.serviceLineId)));
      return lines.filter((line) => line !== undefined);
    },
    tidy: ({ payers }) => (payers ? { payers: summedByClient(payers) } : {}),
  },
  charge: {
    async find(read, { entity, duplicate }) {
      const lines = entity === "horse" ? await read.list("serviceLine", horseGroup(duplicate.id)) : [];
      return (await Promise.all(lines.map((line) => chargesOfLine(read, line)))).flat();
    },
    // Under its old id a charge would not be found, and its service would be charged a second time.
    idOf: ({ serviceLineId, clientId }) => chargeId(serviceLineId, clientId),
    async check(read, { entity, kept, duplicate }) {
      if (entity !== "client") return;
      const paidBy = async ({ id }: Row) =>
        (await read.list("charge", accountGroup(id))).map((each) => each.serviceLineId);
      const paidByKept = new Set(await paidBy(kept));
      if ((await paidBy(duplicate)).some((id) => paidByKept.has(id))) refuse("merge_of_co_payers");
    },
  },
  // The kept client's stands, if they have one.
  taxProfile: { idFor: { client: taxProfileId }, twins: { keyOf: ({ clientId }) => clientId, join: () => ({}) } },
  quote: FOLLOWS,
  invoiceDraft: FOLLOWS,
  invoice: FOLLOWS,
  correction: FOLLOWS,
  payment: FOLLOWS,
  credit: FOLLOWS,
  mandate: FOLLOWS,
  sepaBatch: FOLLOWS,
  taxRecord: FOLLOWS,
};
