import { byId, sortBy } from "../../common/lists";
import { fold, matcher } from "../../common/search";
import { addMonths, type Day } from "../../common/time";
import type { Stored } from "../../model/entities";
import { booksGroup, UNPAID } from "../../model/groups";
import type { Reader } from "../../model/rules";

/** Invoices are kept for six years. */
const MONTHS_KEPT = 72;
const RECENT_MONTHS = 3;

const WHOLE_NUMBER = /^\S+-\d{4,}$/;

/** Reads the books from the newest month back, and stops at the month that holds the invoice. */
async function invoiceNumbered(read: Reader, number: string, today: Day): Promise<Stored<"invoice">[]> {
  for (let back = 0; back < MONTHS_KEPT; back++) {
    const invoices = await read.list("invoice", booksGroup(addMonths(today, -back)));
    const found = invoices.filter((invoice) => fold(invoice.number) === number);
    if (found.length > 0) return found;
  }
  return [];
}

/**
 * A whole number finds its invoice in any year. Anything else is looked for in the numbers and customers of the unpaid
 * and recent invoices only, so that a key never reads years of books. The newest come first.
 */
export async function searchInvoices(read: Reader, query: string, today: Day): Promise<Stored<"invoice">[]> {
  const typed = fold(query.trim());
  if (!typed) return [];
  if (WHOLE_NUMBER.test(typed)) return invoiceNumbered(read, typed, today);
  const months = Array.from({ length: RECENT_MONTHS }, (_, back) => booksGroup(addMonths(today, -back)));
  const lists = await Promise.all([
    read.list("invoice", UNPAID),
    ...months.map((group) => read.list("invoice", group)),
  ]);
  const matches = matcher(typed);
  const found = lists.flat().filter(({ number, customer }) => matches(`${number} ${customer.name}`));
  return sortBy(byId(found).values(), ({ issuedAt, number }) => issuedAt + number, "desc");
}
