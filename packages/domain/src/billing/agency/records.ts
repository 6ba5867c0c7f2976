// The tax agency's records and their chain, as Orden HAC/1177/2024 defines them.
import { sha256 } from "@noble/hashes/sha2.js";
import { bytesToHex, utf8ToBytes } from "@noble/hashes/utils.js";
import { derivedId, newId } from "../../common/ids";
import { sortBy } from "../../common/lists";
import { subtractMoney } from "../../common/money";
import { refuse } from "../../common/refusal";
import { type Day, type Instant, wallClock } from "../../common/time";
import { consequence, type Transition } from "../../model/consequences";
import type { Stored } from "../../model/entities";
import { accountGroup } from "../../model/groups";
import type { Reader, RuleContext } from "../../model/rules";
import { create, createOrUpdate, update, type Write } from "../../model/writes";

type Invoice = Stored<"invoice">;
export type TaxRecord = Stored<"taxRecord">;
type Context = Pick<RuleContext, "read" | "clinic" | "now">;
type Subject = Pick<TaxRecord, "invoiceId" | "clientId" | "issuerTaxId" | "number" | "date" | "invoiceType"> &
  Pick<TaxRecord, "kind" | "taxTotal" | "total" | "priorState" | "customer">;

export const ledgerId = (clinicId: string): string => derivedId("taxLedger", clinicId);
export const ledgerOf = async (read: Reader) => (await read.list("taxLedger"))[0];

export const newChain = () => ({ installation: newId(), serial: 0, head: null });

export const agencyDate = (day: Day): string => day.split("-").reverse().join("-");

/**
 * Writes whole seconds and a numeric offset, because the agency refuses fractions and "Z". The offset is always
 * positive, since Spain is never behind UTC.
 */
export function agencyTime(at: Instant, timeZone: string): string {
  const { day, time } = wallClock(at, timeZone);
  const hours = Math.round((Date.parse(`${day}T${time}:00Z`) - Date.parse(at)) / 3_600_000);
  return `${day}T${time}:${at.slice(17, 19)}+0${Math.abs(hours)}:00`;
}

type Hashed = Pick<TaxRecord, "kind" | "issuerTaxId" | "number" | "date" | "generatedAt" | "previousLink"> &
  Pick<TaxRecord, "invoiceType" | "taxTotal" | "total">;

export function recordHash(record: Hashed): string {
  const annulled = record.kind === "anulacion" ? "Anulada" : "";
  const fields = {
    [`IDEmisorFactura${annulled}`]: record.issuerTaxId,
    [`NumSerieFactura${annulled}`]: record.number,
    [`FechaExpedicionFactura${annulled}`]: agencyDate(record.date),
    ...(!annulled && { TipoFactura: record.invoiceType, CuotaTotal: record.taxTotal, ImporteTotal: record.total }),
    Huella: record.previousLink?.hash ?? "",
    FechaHoraHusoGenRegistro: record.generatedAt,
  };
  const line = Object.entries(fields).map(([name, value]) => `${name}=${value.trim()}`);
  return bytesToHex(sha256(utf8ToBytes(line.join("&")))).toUpperCase();
}

export const checkUrlOf = (base: string, record: Pick<Subject, "issuerTaxId" | "number" | "date" | "total">): string =>
  `${base}?nif=${record.issuerTaxId}&numserie=${encodeURIComponent(record.number)}&fecha=${agencyDate(record.date)}&importe=${record.total}`;

async function appended(subject: Subject, { read, clinic, now }: Context) {
  const ledger = await ledgerOf(read);
  // A chain belongs to one taxpayer, so a changed tax id starts another.
  const chain = ledger && (!ledger.head || ledger.head.issuerTaxId === subject.issuerTaxId) ? ledger : undefined;
  const place = { installation: chain?.installation ?? newId(), serial: (chain?.serial ?? 0) + 1 };
  const record = { ...subject, ...place, previousLink: chain?.head, generatedAt: agencyTime(now, clinic.timeZone) };
  const { issuerTaxId, number, date } = record;
  const hash = recordHash(record);
  return [
    create("taxRecord", { ...record, hash, delivery: ledger?.sendingSince ? "queued" : "notSent" }),
    createOrUpdate("taxLedger", ledger, {
      id: ledgerId(clinic.id),
      ...place,
      head: { issuerTaxId, number, date, hash },
    }),
  ];
}

export async function registerInvoice(invoice: Invoice, context: Context, corrected?: Invoice) {
  const isSimplified = (corrected ?? invoice).kind === "simplified";
  const subject = {
    kind: "alta",
    invoiceId: invoice.id,
    clientId: invoice.clientId,
    issuerTaxId: context.clinic.taxId ?? refuse("clinic_tax_id_missing"),
    number: invoice.number,
    date: invoice.date,
    invoiceType: corrected ? (isSimplified ? "R5" : "R1") : isSimplified ? "F2" : "F1",
    taxTotal: subtractMoney(invoice.total, invoice.base),
    total: invoice.total,
  } as const;
  const base = (await ledgerOf(context.read))?.checkUrl;
  return { writes: await appended(subject, context), checkUrl: base && checkUrlOf(base, subject) };
}

/** Oldest first. */
export const recordsOf = async (read: Reader, { id, clientId }: Pick<Invoice, "id" | "clientId">) =>
  sortBy(
    (await read.list("taxRecord", accountGroup(clientId))).filter(({ invoiceId }) => invoiceId === id),
    ({ serial }) => serial,
  );

/** Sends an invoice's record again, put right, or withdraws it. The old record stays in the chain. */
export async function replaceRecord(
  invoice: Invoice,
  change: Pick<Subject, "kind" | "customer">,
  context: Context,
): Promise<Write[]> {
  const records = await recordsOf(context.read, invoice);
  const last = records.at(-1);
  if (!last || last.delivery === "notSent" || last.delivery === "queued") refuse("record_not_answered");
  if (last.kind === "anulacion" && last.delivery !== "refused") refuse("unchangeable");
  const { invoiceId, clientId, issuerTaxId, number, date, invoiceType, taxTotal, total } = last;
  const priorState = {
    held: records.some(({ delivery }) => delivery !== "refused"),
    refused: last.delivery === "refused" && last.kind === change.kind,
  };
  const subject = { invoiceId, clientId, issuerTaxId, number, date, invoiceType, taxTotal, total, priorState };
  return [update("taxRecord", last, { replaced: true }), ...(await appended({ ...subject, ...change }, context))];
}

/** A restored backup lacks the latest tax records, so their chain cannot be continued and a new one is started. */
export const newChainAfterRestore = consequence({
  writes: ["taxLedger"],
  async run({ previous, next }: Transition<"clinic">, { read }) {
    const ledger = next?.invoicingHeld && !previous?.invoicingHeld && (await ledgerOf(read));
    return ledger ? [update("taxLedger", ledger, newChain())] : [];
  },
});
