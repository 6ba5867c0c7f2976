// Takes back the invoices and tax records that were made after the backup, from the sealed copies that devices hold.
import { freeWork, isCorrectedSince } from "@equine/domain/billing/invoices/corrections";
import { lastSerialOf } from "@equine/domain/billing/invoices/issuing";
import { chargeIdsOf } from "@equine/domain/billing/invoices/lines";
import { refuse } from "@equine/domain/common/refusal";
import { upgradeRecord } from "@equine/domain/engine/upgrade";
import { consequence, type Transition } from "@equine/domain/model/consequences";
import type { Row } from "@equine/domain/model/declaration";
import type { Stored } from "@equine/domain/model/entities";
import { booksGroup } from "@equine/domain/model/groups";
import { retiredIds } from "@equine/domain/model/merging";
import type { ServerReader } from "@equine/domain/model/reader";
import { type RuleBook, type RuleContext, serverOf } from "@equine/domain/model/rules";
import { create, type Patch, remove, update, type Write } from "@equine/domain/model/writes";
import type { ServerSubject } from "../data/serverSubject";
import { type Sealed, sealMatches, sealsFor } from "./seals";

type Invoice = Stored<"invoice">;

/** A sealed copy keeps the shape of the release that sealed it. */
const sealedRecord = <E extends Sealed>(entity: E, json: string) =>
  upgradeRecord(entity, JSON.parse(json) as Row) as Stored<E>;

const invoiceIn = ({ invoiceJson }: Stored<"invoiceCopy">) => sealedRecord("invoice", invoiceJson);

/** Moves the clinic's numbering past the invoice and, until a new one is issued, its hash chain too. */
async function countersAfter(invoice: Invoice, { clinic, read, today }: RuleContext): Promise<Patch<"clinic">> {
  const { series } = invoice;
  const serial = Math.max(invoice.serial, lastSerialOf(clinic, series));
  // Copies may come in any order, so later links can be here already.
  const months = await Promise.all([invoice.date, today].map((day) => read.list("invoice", booksGroup(day))));
  const following = new Map([...months.flat(), invoice].map(({ prevHash, hashChain }) => [prevHash, hashChain]));
  let head = clinic.lastInvoiceHash ?? "";
  while (following.has(head)) head = following.get(head)!;
  return {
    lastSerials: { ...clinic.lastSerials, [series]: serial },
    ...(series === clinic.invoiceSeries && { nextInvoiceNo: serial + 1 }),
    lastInvoiceHash: head,
    ...(invoice.date > (clinic.lastInvoiceDate ?? "") && { lastInvoiceDate: invoice.date }),
  };
}

/**
 * Applies the corrections that an invoice received after the backup. A copy with no more corrections than the stored
 * invoice changes nothing.
 */
async function correctionsSince(held: Invoice, copy: Invoice, read: ServerReader) {
  if (!isCorrectedSince(copy, held)) return [];
  const { reducedBy, timesCorrected, status, paid } = copy;
  return [
    update("invoice", held, { reducedBy, timesCorrected, status, paid }),
    ...(status === "cancelled" ? await freeWork({ read, server: read }, held) : []),
  ];
}

/**
 * Puts lost tax records back into the old installation's chain. For a record that the backup already holds, only the
 * outcome of its delivery is updated.
 */
async function reinstateTaxRecords({ taxRecords = [] }: Stored<"invoiceCopy">, read: ServerReader) {
  const writes: Write<"taxRecord">[] = [];
  for (const { json } of taxRecords) {
    const copy = sealedRecord("taxRecord", json);
    const { delivery, agencyReply, replaced } = copy;
    const held = await read.findAnywhere("taxRecord", copy.id);
    if (!held) writes.push(create("taxRecord", copy));
    else {
      const answer = held.delivery === "queued" && delivery !== "notSent" && { delivery, agencyReply };
      writes.push(update("taxRecord", held, { ...answer, ...(replaced && { replaced }) }));
    }
  }
  return writes;
}

async function reinstate(copy: Stored<"invoiceCopy">, context: RuleContext) {
  const { clinic } = context;
  const read = serverOf(context);
  const invoice = invoiceIn(copy);
  const held = await read.findAnywhere("invoice", invoice.id);
  if (held) return [...(await correctionsSince(held, invoice, read)), remove("invoiceCopy", copy)];
  const wanted = chargeIdsOf(invoice);
  const charges = (await Promise.all(wanted.map((id) => read.findAnywhere("charge", id)))).filter(
    (charge) => charge !== undefined,
  );
  const chargeIds = wanted.filter((id) => !charges.some((charge) => charge.id === id));
  return [
    create("invoice", invoice),
    ...charges.map((charge) => update("charge", charge, { invoiceId: invoice.id })),
    update("clinic", clinic, await countersAfter(invoice, context)),
    chargeIds.length > 0
      ? update("invoiceCopy", copy, { invoiceId: invoice.id, chargeIds })
      : remove("invoiceCopy", copy),
  ];
}

/** A device's sealed copy puts back an invoice that the restored backup lacks. */
const reinstateInvoice = consequence({
  writes: ["invoice", "invoiceCopy", "taxRecord", "clinic", "charge", "serviceLine", "quote"],
  async run({ previous, next }: Transition<"invoiceCopy">, context) {
    if (previous || !next) return [];
    return [...(await reinstate(next, context)), ...(await reinstateTaxRecords(next, serverOf(context)))];
  },
});

/** The work on a reinstated invoice may be resent later by another device, and must not then look unbilled. */
const markResentChargeInvoiced = consequence({
  writes: ["charge", "invoiceCopy"],
  async run({ previous, next }: Transition<"charge">, { read }) {
    if (previous || !next) return [];
    const copy = (await read.list("invoiceCopy")).find(({ chargeIds }) => chargeIds?.includes(next.id));
    if (!copy) return [];
    const chargeIds = copy.chargeIds!.filter((id) => id !== next.id);
    return [
      update("charge", next, { invoiceId: copy.invoiceId }),
      chargeIds.length > 0 ? update("invoiceCopy", copy, { chargeIds }) : remove("invoiceCopy", copy),
    ];
  },
});

const transferServerRules: RuleBook = {
  invoiceCopy: {
    async check(copy, _, { read, clinic }) {
      const restorations = await read.list("restoration");
      const opened = <E extends Sealed>(entity: E, json: string, seal: string) =>
        restorations.some(({ sealKey }) => sealMatches(entity, json, seal, sealKey))
          ? sealedRecord(entity, json)
          : refuse("broken_seal");
      const invoice = opened("invoice", copy.invoiceJson, copy.seal);
      if (invoice.clinicId !== clinic.id) refuse("wrong_clinic");
      for (const { json, seal } of copy.taxRecords ?? [])
        if (opened("taxRecord", json, seal).invoiceId !== invoice.id) refuse("broken_seal");
      const reissued = restorations.map(({ at }) => booksGroup(at));
      for (const group of new Set([booksGroup(invoice.date), ...reissued])) {
        if (
          (await read.list("invoice", group)).some(({ id, number }) => number === invoice.number && id !== invoice.id)
        )
          refuse("number_reissued", undefined, { number: invoice.number });
      }
    },
    consequences: { reinstateInvoice },
  },
  charge: {
    consequences: { markResentChargeInvoiced },
  },
};

export const transferSubject: ServerSubject = {
  rules: [transferServerRules],
  // A late edit of an erased client holds the very details that were erased.
  forbidsKeeping: async ({ payload: { id } }, { read }) =>
    Boolean(await read.get("erasure", (await retiredIds(read)).get(id) ?? id)),
  storedBeside: sealsFor,
};
