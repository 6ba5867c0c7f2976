import { dequal } from "dequal";
import { derivedId } from "../../common/ids";
import { groupBy, sortBy, unique } from "../../common/lists";
import { exceeds, type Money } from "../../common/money";
import { type Problem, Refusal, refuse } from "../../common/refusal";
import { consequence, type Transition } from "../../model/consequences";
import type { Stored } from "../../model/entities";
import { accountGroup, horseGroup, UNBILLED } from "../../model/groups";
import type { Reader, Readers, Rules } from "../../model/rules";
import { create, type Patch, update, type Write } from "../../model/writes";
import { rateProblem, taxProblem } from "../agency/issuable";
import { twinProblem } from "../charges/twins";
import { OPEN_QUOTES } from "../fields";
import { creditOf } from "../payments/credit";
import { amountsOf, dueOf, type Terms, termsFor, underTerms } from "../taxes";
import { greater, lesser, totalsOf } from "../totals";
import { advancesTakenBack, deductionsFrom, openAdvances, type Work } from "./advances";
import { requireFreeInvoiceId } from "./invoiceIds";
import { largestSplitJob } from "./jobs";
import { taxablesOf } from "./lines";

type Charge = Stored<"charge">;
type Draft = Stored<"invoiceDraft">;

/** The most that an invoice may come to, tax included, without the customer's tax id and address. */
export const SIMPLIFIED_LIMIT = "400.00";

export interface PayerBalance {
  clientId: string;
  charges: Charge[];
  /** As its invoice would say. */
  total: Money;
  /** What they would hand over, after withholding. */
  due: Money;
}

/** What an invoice of this work would say today: the client's terms, the advances that it deducts, and its amounts. */
export async function proposalFor(read: Reader, clientId: string, work: readonly Work[], given?: Terms) {
  const terms = given ?? (await termsFor(read, clientId));
  const proposal = { clientId, terms, deductions: deductionsFrom(await openAdvances(read, clientId), work, terms) };
  return { ...proposal, amounts: amountsOf(taxablesOf(proposal, work), terms) };
}

export const balancesOf = (read: Reader, charges: readonly Charge[]): Promise<PayerBalance[]> =>
  Promise.all(
    Array.from(
      groupBy(charges, ({ clientId }) => clientId),
      async ([clientId, owed]) => {
        const { amounts } = await proposalFor(read, clientId, owed);
        return { clientId, charges: sortBy(owed, ({ at, id }) => at + id), total: amounts.total, due: dueOf(amounts) };
      },
    ),
  );

export const unbilledWork = async (read: Reader) => balancesOf(read, await read.list("charge", UNBILLED));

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

/** The app's invoices are paid from the client's credit. The API's leave it alone, since their callers expect to pay the total. */
export const spendingCredit = (draft: Write): Write => ({
  ...draft,
  payload: { ...draft.payload, spendsCredit: true },
});

/** Invoices this work on today's terms, after taking back the advances that it can no longer deduct. */
export async function invoiceWork(read: Reader, clientId: string, charges: readonly Charge[]): Promise<Write[]> {
  const { writes } = await advancesTakenBack(read, clientId, charges, await termsFor(read, clientId));
  return [...writes, spendingCredit(draftInvoice(clientId, charges))];
}

export const draftAdvance = (
  id: string,
  { clientId, amount, at }: Patch<"credit">,
  onQuote?: Pick<Draft, "quoteId" | "advanceRate" | "terms">,
): Write => create("invoiceDraft", { ...onQuote, id, clientId, at, advance: amount, chargeIds: [], total: "0.00" });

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

/** Quoted work can be passed to another payer, and its quote then stays in the account of the client who accepted it. */
async function quoteOf(id: string, payerId: string, { read, server }: Readers) {
  if (server) return server.findAnywhere("quote", id);
  return (await read.get("quote", id, accountGroup(payerId))) ?? read.get("quote", id, OPEN_QUOTES);
}

export async function quotesOfCharges(readers: Readers, charges: readonly Charge[]): Promise<Stored<"quote">[]> {
  const quoted = groupBy(charges, ({ quoteId }) => quoteId);
  const quotes = await Promise.all(
    Array.from(quoted, async ([id, [charge]]) => (id && charge ? quoteOf(id, charge.clientId, readers) : undefined)),
  );
  return quotes.filter((quote) => quote !== undefined);
}

export const invoiceKind = ({ taxId, address }: Stored<"client">): "full" | "simplified" =>
  taxId && address ? "full" : "simplified";

/** What the law wants on an invoice of this total, and one of the parties lacks. */
function fiscalProblem(clinic: Stored<"clinic">, client: Stored<"client">, total: Money): Problem | undefined {
  if (!clinic.taxId) return { code: "clinic_tax_id_missing" };
  if (invoiceKind(client) === "full") return clinic.address ? undefined : { code: "clinic_address_missing" };
  if (!exceeds(total, SIMPLIFIED_LIMIT)) return undefined;
  const params = { client: client.name, amount: SIMPLIFIED_LIMIT };
  return { code: "fiscal_data_missing", field: client.taxId ? "address" : "taxId", params };
}

/** The same for an invoice of this work or advance, by the size of its whole job: before advances, and with its other parts. */
export async function fiscalProblemOf(
  read: Reader,
  clinic: Stored<"clinic">,
  client: Stored<"client">,
  { terms, quoteId, gross = "0.00" }: Partial<Pick<Draft, "terms" | "quoteId" | "gross">>,
  charges: readonly Charge[],
): Promise<Problem | undefined> {
  const own = greater(gross, amountsOf(charges, terms).total);
  const isLimited = invoiceKind(client) === "simplified";
  const job = isLimited ? await largestSplitJob(read, { clientId: client.id, quoteId, terms }, charges) : own;
  return (
    (clinic.taxId ? await taxProblem(read, client, charges, terms) : undefined) ??
    fiscalProblem(clinic, client, greater(own, job))
  );
}

async function requireRateOfQuote(read: Reader, { clientId, quoteId, advance, advanceRate, terms }: Draft) {
  if (!quoteId && !advanceRate) return;
  const quote = advance && quoteId ? await read.get("quote", quoteId, accountGroup(clientId)) : undefined;
  if (!quote) refuse("missing_reference", "quoteId");
  const lines = quote.lines.flatMap(({ name, vatRate }) => (vatRate ? { name: name ?? "", vatRate } : []));
  if (!underTerms(lines, terms).some(({ vatRate }) => vatRate === advanceRate)) refuse("invalid_value", "advanceRate");
  const problem =
    terms &&
    rateProblem(
      underTerms(lines, terms).filter(({ vatRate }) => vatRate === advanceRate),
      terms,
    );
  if (problem) throw new Refusal(problem);
}

/** Refuses a draft whose work has changed, or whose advances a colleague has deducted, since the user saw it. */
async function requireAsSeen(read: Reader, draft: Draft): Promise<void> {
  const { clientId, terms, deductions = [] } = draft;
  const charges = await chargesOfDraft(read, draft);
  if (charges.some(({ invoiceId }) => invoiceId)) refuse("already_invoiced");
  const twin = await twinProblem(read, charges);
  if (twin) throw new Refusal(twin);
  const open = deductions.length > 0 ? await openAdvances(read, clientId) : [];
  const named = unique(deductions.map(({ advanceId }) => advanceId)).flatMap((id) =>
    open.filter(({ advanceId }) => advanceId === id),
  );
  if (totalsOf(charges).total !== draft.total || !dequal(deductionsFrom(named, charges, terms), deductions))
    refuse("total_changed", undefined, { amount: (await proposalFor(read, clientId, charges, terms)).amounts.total });
}

/** Work counts as invoiced from the draft on, so that a device with no signal cannot invoice it twice. */
const markWorkInvoiced = consequence({
  writes: ["quote", "charge", "serviceLine"],
  async run({ next }: Transition<"invoiceDraft">, { read, server }) {
    if (!next) return [];
    const charges = await chargesOfDraft(read, next);
    const lines = await Promise.all(
      charges.map(({ serviceLineId, horseId }) => read.get("serviceLine", serviceLineId, horseGroup(horseId))),
    );
    const quotes = await quotesOfCharges({ read, server }, charges);
    return [
      ...quotes.map((quote) => update("quote", quote, { status: "invoiced", invoiceId: next.id })),
      ...charges.map((charge) => update("charge", charge, { invoiceId: next.id })),
      ...lines.flatMap((line) => (line && !line.invoiceId ? update("serviceLine", line, { invoiceId: next.id }) : [])),
    ];
  },
});

/** What was paid on a cancelled invoice always carries over to the next invoice of its work. */
const payFromCredit = consequence({
  writes: ["payment"],
  async run({ previous, next }: Transition<"invoiceDraft">, { read }) {
    if (previous || !next) return [];
    const { id: invoiceId, clientId, spendsCredit, due } = next;
    if (!spendsCredit && !(await chargesOfDraft(read, next)).some(({ freed }) => freed)) return [];
    const amount = lesser(await creditOf(read, clientId), due);
    const id = derivedId("carried", invoiceId);
    return exceeds(amount, "0") ? [create("payment", { id, invoiceId, clientId, amount, method: "credit" })] : [];
  },
});

export const invoiceDraftRules: Rules<"invoiceDraft"> = {
  async defaults({ id, clientId, chargeIds, advance, advanceRate, ...given }, { read, now }) {
    if (!clientId || !chargeIds) return { at: now };
    const charges = await chargesOfDraft(read, { clientId, chargeIds });
    const terms = given.terms ?? (await termsFor(read, clientId));
    const deductions = given.deductions ?? (await proposalFor(read, clientId, charges, terms)).deductions;
    const amounts = amountsOf(taxablesOf({ id, clientId, terms, advance, advanceRate, deductions }, charges), terms);
    return { at: now, terms, deductions, gross: amounts.total, due: dueOf(amounts) };
  },

  async check(draft, _, { read, server, clinic }) {
    const { id, clientId, chargeIds, advance } = draft;
    if (chargeIds.length === 0 && !advance) refuse("nothing_to_invoice", "chargeIds");
    if (chargeIds.length > 0 && advance) refuse("invalid_value", "advance");
    if (clinic.invoicingHeld) refuse("invoicing_held");
    await requireFreeInvoiceId({ read, server }, id, clientId);
    await requireAsSeen(read, draft);
    await requireRateOfQuote(read, draft);
    const client = (await read.get("client", clientId)) ?? refuse("missing_reference", "clientId");
    const problem = await fiscalProblemOf(read, clinic, client, draft, await chargesOfDraft(read, draft));
    if (problem) throw new Refusal(problem);
  },

  consequences: { markWorkInvoiced, payFromCredit },
};
