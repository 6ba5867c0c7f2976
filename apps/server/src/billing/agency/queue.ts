// The queue is the tax records marked "queued". They are stored with their invoices, so a crash loses none.
import { TAX_QUEUE } from "@equine/domain/billing/agency/entities";
import {
  type Entry,
  type LineResult,
  MOST_RECORDS_PER_MESSAGE,
  recordFaultCode,
  type Reply,
  submission,
} from "@equine/domain/billing/agency/messages";
import { ledgerOf, type TaxRecord } from "@equine/domain/billing/agency/records";
import { sortBy, unique } from "@equine/domain/common/lists";
import { refuse } from "@equine/domain/common/refusal";
import { MINUTE_MS } from "@equine/domain/common/time";
import type { Stored } from "@equine/domain/model/entities";
import { update, type Write } from "@equine/domain/model/writes";
import type { Account } from "@equine/domain/team/requests";
import manifest from "../../../../../package.json" with { type: "json" };
import { changeClinic } from "../../data/clinicTransaction";
import { UnrestrictedReader } from "../../data/unrestrictedReader";
import type { Tables } from "../../database/tables";
import { nowOf, type Services } from "../../services";
import { unseal } from "./certificates";
import { type Agency, agencyOf, deliver } from "./connection";

declare module "../../database/tables" {
  interface Tables {
    tax_senders: {
      clinic_id: string;
      /** Sealed with the server's secret. */
      certificate: string;
      /** Null while stopped by a fault that someone has to fix. */
      next_send_at: string | null;
      failures: number;
      /** The ids of the records that went out and got no answer, as JSON. */
      unanswered: string;
    };
  }
}

type Sender = Tables["tax_senders"];

/**
 * How long one server may hold a clinic's queue. It is longer than any call, and lets another server take over if this
 * one dies.
 */
const LEASE_MS = 5 * MINUTE_MS;
/** The agency warns about records older than this, unless they are marked as held up by an incident. */
const LATE_MS = 4 * MINUTE_MS;
/** The law asks for an attempt at least every hour, for as long as it takes. This leaves time for the call itself. */
const LONGEST_WAIT_MINUTES = 55;

const retryDelay = (failures: number) => Math.min(2 ** (failures - 1), LONGEST_WAIT_MINUTES) * MINUTE_MS;

async function queuedEntries(read: UnrestrictedReader): Promise<{ entries: Entry[]; waiting: number }> {
  const bySerial = sortBy(await read.list("taxRecord", TAX_QUEUE), ({ serial }) => serial);
  const size = (await ledgerOf(read))?.sendFault?.nextSize ?? MOST_RECORDS_PER_MESSAGE;
  const records = sortBy(bySerial, ({ generatedAt }) => Date.parse(generatedAt)).slice(0, size);
  await read.prefetch(records.map(({ invoiceId }) => ({ entity: "invoice", id: invoiceId })));
  const entries: Entry[] = [];
  for (const record of records) {
    const invoice = (await read.findAnywhere("invoice", record.invoiceId)) ?? refuse("not_found");
    entries.push({
      record,
      invoice,
      corrected: invoice.corrects && (await read.findAnywhere("invoice", invoice.corrects.id)),
    });
  }
  return { entries, waiting: bySerial.length - records.length };
}

/**
 * The agency may answer that it already holds an invoice number. That counts as delivered only if this record was sent
 * before. Otherwise a different invoice has used the number, and the record is refused.
 */
function verdictOn(record: TaxRecord, line: LineResult | undefined, wasSentBefore: boolean, receipt?: string): Write {
  const held = wasSentBefore ? line?.held : undefined;
  const delivery = held ?? line?.delivery ?? "refused";
  const fault = delivery === "accepted" ? {} : { code: line?.code, text: line?.text };
  return update("taxRecord", record, { delivery, agencyReply: { ...fault, receipt } });
}

/**
 * The agency refuses a whole message for one malformed record, without saying which. So the message is halved until it
 * holds that record alone, which is then listed as refused for someone to amend, and the rest go on.
 */
function narrowDown(ledger: Stored<"taxLedger">, entries: readonly Entry[], code: string, text: string): Write[] {
  if (entries.length > 1)
    return [
      update("taxLedger", ledger, { sendFault: { text, stopped: false, nextSize: Math.ceil(entries.length / 2) } }),
    ];
  return [
    update("taxLedger", ledger, { sendFault: null }),
    ...entries.map(({ record }) => update("taxRecord", record, { delivery: "refused", agencyReply: { code, text } })),
  ];
}

async function sendFor(services: Services, agency: Agency, sender: Sender, stop?: AbortSignal): Promise<void> {
  const { db } = services;
  const { clinic_id: clinicId } = sender;
  const read = new UnrestrictedReader(db, clinicId, "The server sends tax records with no caller");
  const clinic = (await read.get("clinic", clinicId)) ?? refuse("not_found");
  const { entries, waiting } = await queuedEntries(read);
  const { name, taxId } = clinic;
  if (clinic.sample || !taxId || !entries[0]) return;

  const sentBefore = JSON.parse(sender.unanswered) as string[];
  const unanswered = JSON.stringify(unique([...sentBefore, ...entries.map(({ record }) => record.id)]));
  await db.updateTable("tax_senders").set({ unanswered }).where("clinic_id", "=", clinicId).execute();

  const founder = db.selectFrom("clinics").select("created_by").where("id", "=", clinicId);
  const siblings = await db.selectFrom("clinics").select("id").where("created_by", "=", founder).execute();
  const clinics = await Promise.all(
    siblings.map(({ id }) =>
      new UnrestrictedReader(db, id, "The agency asks whether the founder has several clinics").get("clinic", id),
    ),
  );
  const severalTaxpayers = clinics.filter((one) => one && !one.sample).length > 1;
  const producer = { ...agency.producer, version: manifest.version, severalTaxpayers };
  const isLate = sender.failures > 0 || services.time() - Date.parse(entries[0].record.generatedAt) > LATE_MS;
  const identity = unseal(sender.certificate, agency.secret, clinicId);
  const reply: Reply = identity
    ? await deliver(agency, identity, submission({ name, taxId }, entries, producer, isLate), stop)
    : { fault: "CERTIFICATE_KEY", ours: true };

  const user = { id: clinic.authorId, displayName: "", email: "" } as Account;
  const as = { userId: user.id, role: "vet", permissions: [], horseIds: [] } as const;
  await changeClinic(services, { clinicId, user, as }, async (transaction) => {
    const ledger = (await ledgerOf(transaction.read)) ?? refuse("not_found");
    const row = transaction.db.updateTable("tax_senders").where("clinic_id", "=", clinicId);
    if ("fault" in reply) {
      const failures = sender.failures + 1;
      const code = reply.ours ? recordFaultCode(reply.fault) : undefined;
      const stopped = reply.ours && !code;
      await transaction.writeTrusted(
        code
          ? narrowDown(ledger, entries, code, reply.fault)
          : [update("taxLedger", ledger, { sendFault: { text: reply.fault, stopped } })],
      );
      await row
        .set({
          failures,
          next_send_at: stopped ? null : nowOf(services, code ? MINUTE_MS : retryDelay(failures)),
          unanswered: reply.ours ? sender.unanswered : unanswered,
        })
        .execute();
      return;
    }
    // After a restore we cannot know which of the old installation's records were sent, so any of them may have been.
    const mayHaveGoneOut = ({ id, installation }: TaxRecord) =>
      sentBefore.includes(id) || installation !== ledger.installation;
    const lines = new Map(reply.lines.map((line) => [line.number, line]));
    await transaction.stored.prefetch(entries.map(({ record }) => ({ entity: "taxRecord", id: record.id })));
    await transaction.writeTrusted([
      update("taxLedger", ledger, { sendFault: null }),
      ...entries.map(({ record }) =>
        verdictOn(record, lines.get(record.number), mayHaveGoneOut(record), reply.receipt),
      ),
    ]);
    // The agency sets the wait, and waives it for a full message.
    const wait = waiting >= MOST_RECORDS_PER_MESSAGE ? 0 : reply.waitSeconds * 1000;
    await row.set({ failures: 0, unanswered: "[]", next_send_at: nowOf(services, wait) }).execute();
  });
}

/** Sends one message for each clinic whose turn it is. Any number of servers may run this at once. */
export async function sendDueRecords(services: Services, stop?: AbortSignal): Promise<void> {
  const { db } = services;
  const agency = agencyOf(services.settings);
  if (!agency) return;
  const due = await db
    .updateTable("tax_senders")
    .set({ next_send_at: nowOf(services, LEASE_MS) })
    .where("next_send_at", "<=", nowOf(services))
    .where(({ exists, selectFrom }) =>
      exists(
        selectFrom("record_groups")
          .select("id")
          .whereRef("record_groups.clinic_id", "=", "tax_senders.clinic_id")
          .where("name", "=", TAX_QUEUE),
      ),
    )
    .returningAll()
    .execute();
  const results = await Promise.allSettled(due.map((sender) => sendFor(services, agency, sender, stop)));
  for (const result of results) if (result.status === "rejected") throw result.reason;
}
