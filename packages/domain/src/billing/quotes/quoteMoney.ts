// What is paid ahead on a quote, and what its invoice would then say.
import { dequal } from "dequal";
import { exceeds, type Money, splitMoney, subtractMoney, sumMoney } from "../../common/money";
import { parseOrRefuse, refuse } from "../../common/refusal";
import type { Day } from "../../common/time";
import type { Stored } from "../../model/entities";
import { accountGroup } from "../../model/groups";
import type { Reader } from "../../model/rules";
import type { Write } from "../../model/writes";
import { advancesTakenBack } from "../invoices/advances";
import { billOf } from "../invoices/bills";
import { fiscalProblemOf, proposalFor } from "../invoices/drafts";
import { linesOf } from "../invoices/lines";
import type { ShownLine } from "../papers/paperParts";
import { creditOf } from "../payments/credit";
import { lumpSum, paidAdvance, type Received } from "../payments/lumpSums";
import { amountsOf, dueOf, underTerms } from "../taxes";
import { beyond, lesser, taxOn } from "../totals";
import { quotedLines, workOfQuote } from "./quotes";

type Quote = Stored<"quote">;

/** Shares the money among the rates that the quote has still to pay. An advance has one rate, so each has its invoice. */
export async function takeAdvanceOn(read: Reader, quote: Quote, received: Received): Promise<Write[]> {
  const { id: quoteId, clientId, status } = quote;
  if (status !== "approved") refuse(status === "invoiced" ? "already_invoiced" : "quote_not_approved");
  const { amount } = parseOrRefuse(lumpSum, received);
  const { terms, amounts } = await proposalFor(read, clientId, await workOfQuote(read, quote));
  const dues = amounts.taxes.map(({ base, tax }) =>
    subtractMoney(sumMoney([base, tax]), taxOn(base, terms.withholdingRate ?? "0")),
  );
  if (exceeds(amount, sumMoney(dues))) refuse("overpayment", "amount", { amount: sumMoney(dues) });
  return splitMoney(amount, dues.map(Number)).flatMap((part, index) =>
    part === "0.00"
      ? []
      : paidAdvance(
          { ...received, clientId, amount: part },
          { quoteId, terms, advanceRate: amounts.taxes[index]?.rate },
        ),
  );
}

export async function advancesOfQuote(read: Reader, { id, clientId }: Quote) {
  const group = accountGroup(clientId);
  const records = [...(await read.list("invoiceDraft", group)), ...(await read.list("invoice", group))];
  // An invoice replaces the draft of the same id.
  return [...new Map(records.filter(({ quoteId }) => quoteId === id).map((one) => [one.id, billOf(one)])).values()];
}

/** How much of an invoice would be paid from the client's credit, counting the advances that it takes back. */
export const paidFromCredit = async (read: Reader, clientId: string, due: Money, takenBack: Money): Promise<Money> =>
  lesser(due, beyond(sumMoney([await creditOf(read, clientId), takenBack]), "0.00"));

/** The invoice that the quote would become today. */
export async function quoteInvoicePreview(read: Reader, quote: Quote, today: Day) {
  const { clientId } = quote;
  const work = await workOfQuote(read, quote);
  const proposal = await proposalFor(read, clientId, work);
  const { terms, amounts } = proposal;
  const named = await Promise.all(
    work.map(async (line): Promise<ShownLine> => ({
      ...line,
      horseName: (await read.get("horse", line.horseId))?.name ?? "",
    })),
  );
  const takenBack = await advancesTakenBack(read, clientId, work, terms);
  const [[clinic], client] = [await read.list("clinic"), await read.get("client", clientId)];
  const billed = { terms, quoteId: quote.id, gross: amounts.total };
  return {
    client,
    problem: clinic && client && (await fiscalProblemOf(read, clinic, client, billed, [])),
    terms,
    amounts,
    lines: [...underTerms(named, terms), ...(await linesOf(read, proposal, [], today))],
    /** Whether it says anything that the quote does not. */
    differs: !dequal(amounts, amountsOf(quotedLines(quote), quote.terms)),
    takenBack: takenBack.amount,
    fromCredit: await paidFromCredit(read, clientId, dueOf(amounts), takenBack.amount),
  };
}
