import { z } from "zod";
import { priceAt } from "../../clinic/catalog";
import { fraction, money, quantity } from "../../common/fields";
import { derivedId } from "../../common/ids";
import { unique } from "../../common/lists";
import type { Money } from "../../common/money";
import { parseOrRefuse, refuse } from "../../common/refusal";
import type { Day, Instant, Time } from "../../common/time";
import { consequence, type Transition } from "../../model/consequences";
import type { Stored } from "../../model/entities";
import { accountGroup, horseGroup } from "../../model/groups";
import { holds } from "../../model/roles";
import type { Reader, Rules } from "../../model/rules";
import { changedFields, create, update, type Write } from "../../model/writes";
import { bookStop } from "../../schedule/booking";
import { chargeId } from "../charges/serviceLines";
import { OPEN_QUOTES } from "../fields";
import { advancesTakenBack } from "../invoices/advances";
import { draftInvoice, spendingCredit } from "../invoices/drafts";
import { amountsOf, termsFor } from "../taxes";
import { lineNet } from "../totals";

type Quote = Stored<"quote">;
export type QuoteLine = Quote["lines"][number];

export interface QuotedLine {
  horseId: string;
  catalogItemId?: string;
  name: string;
  tier: number;
  qty: number;
  unitPrice: Money;
  discount?: string;
  vatRate: string;
  note?: string;
}

const NEXT: Record<Quote["status"], readonly Quote["status"][]> = {
  draft: ["sent", "approved", "rejected"],
  sent: ["approved", "rejected"],
  approved: ["rejected"],
  rejected: [],
  invoiced: [],
};

/** The cast is safe because the rules fill in every field of a quote's lines before it is stored. */
export const quotedLines = ({ lines }: Pick<Quote, "lines">): (QuotedLine & { net: Money })[] =>
  (lines as QuotedLine[]).map((line) => ({ ...line, net: lineNet(line) }));

/**
 * A short reference taken from the id. Quotes have no serial number, because a device with no signal cannot issue one.
 */
export const quoteReference = ({ id }: Pick<Quote, "id">): string => `P-${id.slice(0, 6).toUpperCase()}`;

const typedFigures = z.object({ tier: z.number(), unitPrice: money, qty: quantity, discount: fraction });

/** A line with the figures that were typed for it. */
export function typedQuoteLine({ discount: _, ...line }: QuotedLine, typed: z.input<typeof typedFigures>): QuotedLine {
  const { discount, ...figures } = parseOrRefuse(typedFigures, typed);
  return { ...line, ...figures, ...(discount !== "0" && { discount }) };
}

export async function completedLine(read: Reader, clientId: string, line: QuoteLine): Promise<QuotedLine> {
  const { catalogItemId, tier, qty, discount, note } = line;
  const item = catalogItemId
    ? ((await read.get("catalogItem", catalogItemId)) ?? refuse("missing_reference", "lines"))
    : undefined;
  const horse = line.horseId
    ? await read.get("horse", line.horseId)
    : (await read.list("horse")).find((one) => one.clientId === clientId);
  return {
    horseId: horse?.id ?? refuse("missing_reference", "lines"),
    name: line.name ?? item?.name ?? refuse("required", "lines"),
    unitPrice: line.unitPrice ?? (item && priceAt(item, tier)) ?? refuse("tier_without_price", "lines"),
    vatRate: line.vatRate ?? item?.vatRate ?? refuse("required", "lines"),
    tier,
    qty,
    ...(catalogItemId && { catalogItemId }),
    ...(discount && discount !== "0" && { discount }),
    ...(note && { note }),
  };
}

async function priced(read: Reader, clientId: string, given: readonly QuoteLine[]) {
  const lines = await Promise.all(given.map((line) => completedLine(read, clientId, line)));
  const terms = await termsFor(read, clientId);
  return { lines, terms, total: amountsOf(quotedLines({ lines }), terms).total };
}

/**
 * The id of the service that a quote's line becomes. It is derived, so converting the quote and invoicing its visit
 * refer to the same charges, and the work cannot be billed twice.
 */
const workId = (quote: Quote, index: number) => derivedId("quoted", quote.id, String(index));

const chargesOfQuote = async (read: Reader, { id, clientId }: Quote) =>
  (await read.list("charge", accountGroup(clientId))).filter(({ quoteId }) => quoteId === id);

/** What an invoice of the quote would bill: the work of its visit if that has begun, or else its own lines. */
export async function workOfQuote(read: Reader, quote: Quote) {
  if (quote.workedAt) return (await chargesOfQuote(read, quote)).filter((charge) => !charge.invoiceId);
  const { id: quoteId, clientId } = quote;
  return quotedLines(quote).map((line, index) => ({ ...line, quoteId, id: chargeId(workId(quote, index), clientId) }));
}

/** Invoices an approved quote, on the client's present terms. */
export async function convertQuote(
  read: Reader,
  quote: Quote,
  invoiceId: string,
  now: Instant,
  { spendsCredit = true } = {},
): Promise<Write[]> {
  const { clientId, status } = quote;
  if (status !== "approved") refuse(status === "invoiced" ? "already_invoiced" : "quote_not_approved");
  const [work, terms] = [await workOfQuote(read, quote), await termsFor(read, clientId)];
  const { writes: takenBack } = await advancesTakenBack(read, clientId, work, terms);
  const draft = draftInvoice(clientId, work, invoiceId, terms);
  return [
    ...(quote.workedAt ? [] : [update("quote", quote, { workedAt: now })]),
    ...takenBack,
    spendsCredit || takenBack.length > 0 ? spendingCredit(draft) : draft,
  ];
}

export function bookQuote(quote: Quote, when: { day: Day; time: Time }, timeZone: string): Write[] {
  const lines = quotedLines(quote);
  const horseIds = unique(lines.map(({ horseId }) => horseId));
  const booking = bookStop({ horseIds, ...when, type: lines[0]?.name }, timeZone);
  const visitId = booking.find(({ entity }) => entity === "appointment")?.payload.visitId as string;
  return [...booking, update("quote", quote, { visitId })];
}

/** The first appointment of the quote's visit, unless that was cancelled. */
export async function bookingOf(read: Reader, quote: Quote): Promise<Stored<"appointment"> | undefined> {
  const horseId = quote.visitId && quote.lines[0]?.horseId;
  const appointments = horseId ? await read.list("appointment", horseGroup(horseId)) : [];
  return appointments.find(({ visitId, status }) => visitId === quote.visitId && status !== "cancelled");
}

/** A quote's lines become services when its work begins. */
const recordQuotedWork = consequence({
  writes: ["serviceLine"],
  run({ previous, next }: Transition<"quote">) {
    if (!next?.workedAt || previous?.workedAt) return [];
    const { id: quoteId, clientId, visitId, workedAt: at } = next;
    const payers = [{ clientId, percent: 100 }];
    return quotedLines(next).map(({ net: _, ...line }, index) =>
      create("serviceLine", { ...line, id: workId(next, index), quoteId, visitId, at, payers }),
    );
  },
});

export const quoteRules: Rules<"quote"> = {
  async defaults({ clientId, lines }, { read, now }) {
    return { at: now, ...(clientId && lines && (await priced(read, clientId, lines))) };
  },

  async check(next, previous, { read, viewer }) {
    const changed = Object.keys(changedFields(previous ?? {}, next));
    const isAnswer = previous?.status === "sent" && changed.every((field) => field === "status");
    if (changed.length > 0 && !holds(viewer, ["billing"]) && !isAnswer) refuse("forbidden");
    const was = previous?.status ?? "draft";
    const isAnswered = next.status !== was;
    if (isAnswered && !NEXT[was].includes(next.status)) refuse("quote_closed", "status");
    // A quote whose work has begun can be closed only if all that work has since been deleted.
    if (isAnswered && previous?.workedAt && (await chargesOfQuote(read, previous)).length > 0) refuse("quote_worked");
    const isPlanned = changed.includes("workedAt") || changed.includes("visitId");
    if (isPlanned && next.status !== "approved") refuse(was === "invoiced" ? "already_invoiced" : "quote_not_approved");
    if (previous?.workedAt && !next.workedAt) refuse("unchangeable", "workedAt");
    if (was === "draft") return priced(read, next.clientId, next.lines);
    const frozen = changed.find((field) => !["status", "visitId", "workedAt"].includes(field));
    return frozen ? refuse("quote_frozen", frozen) : undefined;
  },

  checkDelete({ status }) {
    if (status !== "draft") refuse("quote_frozen");
  },

  consequences: { recordQuotedWork },
};

/** A visit that was booked from a quote starts with the quote's lines in it. */
export const startQuotedWork = consequence({
  writes: ["quote"],
  async run({ previous, next }: Transition<"visit">, { read }) {
    if (previous || !next) return [];
    return (await read.list("quote", OPEN_QUOTES))
      .filter(({ visitId, status, workedAt }) => visitId === next.id && status === "approved" && !workedAt)
      .map((quote) => update("quote", quote, { workedAt: next.startedAt }));
  },
});
