import { exceeds, subtractMoney, sumMoney } from "../../common/money";
import { refuse } from "../../common/refusal";
import { consequence, type Transition } from "../../model/consequences";
import type { Stored } from "../../model/entities";
import { accountGroup, horseGroup } from "../../model/groups";
import type { Reader, Readers, Rules } from "../../model/rules";
import { update, type Write } from "../../model/writes";
import { chargesOfLine, uncorrectedNet } from "../charges/serviceLines";
import { paymentsOf, settle } from "../payments/payments";
import { dueOf } from "../taxes";
import { negated } from "../totals";
import { differenceOf, isCancellation } from "./differences";
import { quotesOfCharges } from "./drafts";
import { requireFreeInvoiceId } from "./invoiceIds";

type Invoice = Stored<"invoice">;
type Correction = Stored<"correction">;

/** Whether one copy of an invoice has seen corrections that another has not. */
export const isCorrectedSince = (copy: Invoice, older: Invoice): boolean =>
  copy.timesCorrected
    ? copy.timesCorrected > (older.timesCorrected ?? 0)
    : !older.timesCorrected && exceeds(copy.reducedBy ?? "0", older.reducedBy ?? "0");

async function correctedInvoice(read: Reader, { clientId, invoiceId }: Correction): Promise<Invoice> {
  const invoice = await read.get("invoice", invoiceId, accountGroup(clientId));
  if (invoice?.clientId !== clientId) refuse("missing_reference", "invoiceId");
  return invoice.corrects || invoice.status === "cancelled" ? refuse("not_correctable") : invoice;
}

/**
 * Lets a cancelled invoice's work be billed again, at the amounts that the `cancellation` took off, since earlier
 * correctives may have changed them. A line stays frozen while a co-owner's share is invoiced.
 */
export async function freeWork(
  { read, server }: Readers,
  { id, clientId }: Invoice,
  cancellation: Invoice["lines"] = [],
) {
  const standing = new Map(cancellation.map(({ chargeId, net }) => [chargeId, negated(net)]));
  const charges = (await read.list("charge", accountGroup(clientId))).filter(({ invoiceId }) => invoiceId === id);
  const writes: Write<"charge" | "serviceLine">[] = charges.map((charge) => {
    const net = standing.get(charge.id) ?? charge.net;
    const by = subtractMoney(net, uncorrectedNet(charge));
    return update("charge", charge, { invoiceId: null, freed: true, net, correctedBy: by === "0.00" ? null : by });
  });
  for (const { serviceLineId, horseId } of charges) {
    const line = await read.get("serviceLine", serviceLineId, horseGroup(horseId));
    if (!line) continue;
    const other = (await chargesOfLine(read, line)).find(({ invoiceId }) => invoiceId && invoiceId !== id);
    writes.push(update("serviceLine", line, { invoiceId: other?.invoiceId ?? null }));
  }
  const quotes = await quotesOfCharges({ read, server }, charges);
  return [...writes, ...quotes.map((quote) => update("quote", quote, { status: "approved", invoiceId: null }))];
}

/** Corrections of an invoice that have not reached the server yet. */
export async function waitingCorrections(read: Reader, clientId: string, invoiceId: string) {
  const group = accountGroup(clientId);
  const issued = new Set((await read.list("invoice", group)).map(({ id }) => id));
  return (await read.list("correction", group)).filter((one) => one.invoiceId === invoiceId && !issued.has(one.id));
}

/** A correction changes what is owed at once, so that a device with no signal asks for the right amount. */
const changeWhatIsOwed = consequence({
  writes: ["invoice", "credit"],
  async run({ previous, next }: Transition<"correction">, { read }) {
    if (previous || !next) return [];
    const original = await correctedInvoice(read, next);
    const difference = await differenceOf(read, original, next);
    const { advanceLeft: left, timesCorrected = 0 } = original;
    const changes = {
      reducedBy: subtractMoney(original.reducedBy ?? "0", dueOf(difference)),
      status: isCancellation(next) ? ("cancelled" as const) : original.status,
      timesCorrected: timesCorrected + 1,
      advanceLeft: left && {
        ...left,
        net: sumMoney([left.net, difference.base]),
        tax: sumMoney([left.tax, subtractMoney(difference.total, difference.base)]),
      },
    };
    return [update("invoice", original, changes), ...(await settle(read, { ...original, ...changes }))];
  },
});

export const correctionRules: Rules<"correction"> = {
  async check(correction, previous, { read, server, clinic }) {
    if (previous) return;
    const { id, clientId, invoiceId } = correction;
    if (clinic.invoicingHeld) refuse("invoicing_held");
    await requireFreeInvoiceId({ read, server }, id, clientId);
    await differenceOf(read, await correctedInvoice(read, correction), correction);
    if ((await waitingCorrections(read, clientId, invoiceId)).length > 0) refuse("correction_waiting");
    const payments = await paymentsOf(read, clientId, invoiceId);
    if (payments.some(({ status }) => status === "pending")) refuse("payment_under_way");
  },

  consequences: { changeWhatIsOwed },
};
