import { uncorrectedNet } from "../billing/charges/serviceLines";
import { chargeIdsOf } from "../billing/invoices/lines";
import { lineNet } from "../billing/totals";
import { addTo, groupBy } from "../common/lists";
import { sumMoney } from "../common/money";
import type { Stored } from "../model/entities";
import { type Finding, finding, nameOf } from "./faults";
import type { Snapshot } from "./snapshot";

const workOf = (books: Snapshot, { name, horseId }: { name: string; horseId: string }) =>
  `${JSON.stringify(name)} on ${nameOf(books, "horse", horseId)}`;

function* lineFindings(books: Snapshot): Iterable<Finding> {
  const byLine = groupBy(books.all("charge"), ({ serviceLineId }) => serviceLineId);
  for (const serviceLine of books.all("serviceLine")) {
    const charge = byLine.get(serviceLine.id) ?? [];
    const charged = sumMoney(charge.map(uncorrectedNet));
    // The work on a horse whose owner is not known yet has no payers, and is charged when they are found.
    const net = serviceLine.payers.length > 0 ? lineNet(serviceLine) : "0.00";
    if (charged !== net)
      yield finding(`${workOf(books, serviceLine)} comes to ${net}, but its charges add up to ${charged}.`, {
        serviceLine,
        charge,
      });
  }
}

function* invoicingFindings(books: Snapshot): Iterable<Finding> {
  const holders = new Map<string, Stored<"invoice">[]>();
  for (const invoice of books.all("invoice")) for (const id of chargeIdsOf(invoice)) addTo(holders, id, invoice);
  for (const charge of books.all("charge")) {
    const invoice = holders.get(charge.id) ?? [];
    const on = invoice.map(({ number }) => number).join(" and ");
    const subject = `The charge for ${workOf(books, charge)}`;
    if (invoice.length > 1) yield finding(`${subject} is on ${on}.`, { charge, invoice });
    else if (invoice[0] && invoice[0].id !== charge.invoiceId)
      yield finding(`${subject} is on ${on}, but is not marked so, and could be invoiced again.`, { charge, invoice });
    else if (!invoice[0] && charge.invoiceId)
      yield finding(`${subject} is marked as invoiced, but is on no standing invoice.`, { charge });
  }
}

export function* linesAreChargedOnce(books: Snapshot): Iterable<Finding> {
  yield* lineFindings(books);
  yield* invoicingFindings(books);
}
