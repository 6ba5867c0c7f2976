import { groupBy, sortBy, unique } from "../common/lists";
import { exceeds, type Money } from "../common/money";
import { refuse } from "../common/refusal";
import type { Stored } from "../model/entities";
import { accountGroup, horseGroup, UNBILLED } from "../model/groups";
import type { Reader, Rules } from "../model/rules";
import { create, update, type Write } from "../model/writes";
import { amountsOf, dueOf, type Terms, termsFor } from "./taxes";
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

/** With no `terms`, the client's present ones apply. */
export const draftInvoice = (
  clientId: string,
  charges: readonly Pick<Charge, "id" | "net" | "vatRate">[],
  id?: string,
  terms?: Terms,
): Write =>
  create("invoiceDraft", {
    id,
    terms,
    clientId,
    chargeIds: charges.map((charge) => charge.id),
    total: totalsOf(charges).total,
  });

export const chargesOfDraft = (
  read: Reader,
  { chargeIds, clientId }: Pick<Draft, "chargeIds" | "clientId">,
): Promise<Charge[]> =>
  Promise.all(
    unique(chargeIds).map(async (id) => {
      const charge = await read.get("charge", id, accountGroup(clientId));
      return charge?.clientId === clientId ? charge : refuse("missing_reference", "chargeIds");
    }),
  );

export async function quotesOfCharges(read: Reader, charges: readonly Charge[]): Promise<Stored<"quote">[]> {
  const quoted = groupBy(charges, ({ quoteId }) => quoteId);
  const quotes = await Promise.all(
    Array.from(quoted, async ([id, [charge]]) =>
      id && charge ? read.get("quote", id, accountGroup(charge.clientId)) : undefined,
    ),
  );
  return quotes.filter((quote) => quote !== undefined);
}

export function invoiceKind(client: Stored<"client">, total: Money): "full" | "simplified" {
  if (client.taxId && client.address) return "full";
  if (!exceeds(total, SIMPLIFIED_LIMIT)) return "simplified";
  return refuse("fiscal_data_missing", client.taxId ? "address" : "taxId", {
    client: client.name,
    amount: SIMPLIFIED_LIMIT,
  });
}

export const invoiceDraftRules: Rules<"invoiceDraft"> = {
  async defaults({ clientId, chargeIds, terms: given }, { read, now }) {
    if (!clientId || !chargeIds) return { at: now };
    const terms = given ?? (await termsFor(read, clientId));
    const amounts = amountsOf(await chargesOfDraft(read, { clientId, chargeIds }), terms);
    return { at: now, terms, gross: amounts.total, due: dueOf(amounts) };
  },

  async check(draft, _, { read, clinic }) {
    if (clinic.invoicingHeld) refuse("invoicing_held");
    if (await read.get("invoice", draft.id, accountGroup(draft.clientId))) refuse("already_exists");
    const charges = await chargesOfDraft(read, draft);
    if (charges.some(({ invoiceId }) => invoiceId)) refuse("already_invoiced");
    const { total } = totalsOf(charges);
    if (total !== draft.total) refuse("total_changed", undefined, { amount: total });
    invoiceKind((await read.get("client", draft.clientId)) ?? refuse("missing_reference", "clientId"), draft.gross);
  },

  async follow({ next }, { read }) {
    if (!next) return [];
    const charges = await chargesOfDraft(read, next);
    const lines = await Promise.all(
      charges.map(({ serviceLineId, horseId }) => read.get("serviceLine", serviceLineId, horseGroup(horseId))),
    );
    const quotes = await quotesOfCharges(read, charges);
    return [
      ...quotes.map((quote) => update("quote", quote, { status: "invoiced", invoiceId: next.id })),
      ...charges.map((charge) => update("charge", charge, { invoiceId: next.id })),
      ...lines.flatMap((line) => (line && !line.invoiceId ? update("serviceLine", line, { invoiceId: next.id }) : [])),
    ];
  },
};
