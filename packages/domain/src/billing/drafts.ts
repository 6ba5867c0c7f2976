import { groupBy, sortBy, unique } from "../common/lists";
import { exceeds, type Money } from "../common/money";
import { refuse } from "../common/refusal";
import type { Stored } from "../model/entities";
import { accountGroup, horseGroup, UNBILLED } from "../model/groups";
import type { Reader, Rules } from "../model/rules";
import { create, update, type Write } from "../model/writes";
import { happensNow } from "../records/rules";
import { totalsOf } from "./totals";

type Charge = Stored<"charge">;
type Draft = Stored<"invoiceDraft">;

/** The most that an invoice may come to, tax included, without the customer's tax id and address. */
const SIMPLIFIED_LIMIT = "400.00";

export interface PayerBalance {
  clientId: string;
  charges: Charge[];
  total: Money;
}

export const byPayer = (charges: readonly Charge[]): PayerBalance[] =>
  Array.from(
    groupBy(charges, ({ clientId }) => clientId),
    ([clientId, owed]) => ({ clientId, charges: sortBy(owed, ({ at, id }) => at + id), total: totalsOf(owed).total }),
  );

export const unbilledWork = async (read: Reader): Promise<PayerBalance[]> =>
  byPayer(await read.list("charge", UNBILLED));

export const draftInvoice = (clientId: string, charges: readonly Charge[], id?: string): Write =>
  create("invoiceDraft", {
    id,
    clientId,
    chargeIds: charges.map((charge) => charge.id),
    total: totalsOf(charges).total,
  });

export const chargesOfDraft = (read: Reader, { chargeIds, clientId }: Draft): Promise<Charge[]> =>
  Promise.all(
    unique(chargeIds).map(async (id) => {
      const charge = await read.get("charge", id, accountGroup(clientId));
      return charge?.clientId === clientId ? charge : refuse("missing_reference", "chargeIds");
    }),
  );

export function invoiceKind(client: Stored<"client">, total: Money): Stored<"invoice">["kind"] {
  if (client.taxId && client.address) return "full";
  if (!exceeds(total, SIMPLIFIED_LIMIT)) return "simplified";
  return refuse("fiscal_data_missing", client.taxId ? "address" : "taxId", {
    client: client.name,
    amount: SIMPLIFIED_LIMIT,
  });
}

export const invoiceDraftRules: Rules<"invoiceDraft"> = {
  defaults: happensNow,

  async check(draft, _, { read, clinic }) {
    if (clinic.invoicingHeld) refuse("invoicing_held");
    if (await read.get("invoice", draft.id, accountGroup(draft.clientId))) refuse("already_exists");
    const charges = await chargesOfDraft(read, draft);
    if (charges.some(({ invoiceId }) => invoiceId)) refuse("already_invoiced");
    const { total } = totalsOf(charges);
    if (total !== draft.total) refuse("total_changed", undefined, { amount: total });
    invoiceKind((await read.get("client", draft.clientId)) ?? refuse("missing_reference", "clientId"), total);
  },

  async follow({ next }, { read }) {
    if (!next) return [];
    const charges = await chargesOfDraft(read, next);
    const lines = await Promise.all(
      charges.map(({ serviceLineId, horseId }) => read.get("serviceLine", serviceLineId, horseGroup(horseId))),
    );
    return [
      ...charges.map((charge) => update("charge", charge, { invoiceId: next.id })),
      ...lines.flatMap((line) => (line && !line.invoiceId ? update("serviceLine", line, { invoiceId: next.id }) : [])),
    ];
  },
};
