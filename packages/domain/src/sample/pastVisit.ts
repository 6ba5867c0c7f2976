import { draftInvoice } from "../billing/invoices/drafts";
import { starterItemId } from "../clinic/starterCatalog";
import { addMinutes, type Instant } from "../common/time";
import type { MedicineUse } from "../kit/giving/giving";
import { UNISSUED } from "../kit/groups";
import { issueByHand } from "../kit/prescriptions/prescriptions";
import type { Phrase } from "../language/phrases";
import type { Stored } from "../model/entities";
import { UNBILLED } from "../model/groups";
import { create } from "../model/writes";
import { newEntry, recordWork } from "../visits/visitWork";
import { clientIndexOf, type SAMPLE_PRICES } from "./directory";
import { vetOf } from "./team";
import type { SampleStep, World } from "./world";

export interface Job {
  service: keyof typeof SAMPLE_PRICES;
  reason: Phrase;
  note: Phrase;
}

export interface PastVisit {
  /** Names its records, and picks its vet. */
  index: number;
  start: Instant;
  horse: number;
  job: Job;
  medicines?: MedicineUse[];
  isInvoiced: boolean;
  /** With no amount, the whole invoice is paid. */
  payment?: { method: Stored<"payment">["method"]; amount?: string };
}

export const MINUTES_UNTIL_INVOICED = 35;

/** One finished visit, with its prescription, its invoice and its payment. */
export function* pastVisit(world: World, visit: PastVisit): Iterable<SampleStep> {
  const { index, start, horse, job, medicines = [], isInvoiced, payment } = visit;
  const { clinicId } = world.options;
  const [horseId, clientId] = [world.id("horse", horse), world.id("client", clientIndexOf(horse))];
  const [visitId, invoiceId] = [world.id("visit", index), world.id("invoice", index)];
  const by = vetOf(world, index);
  const work = [
    newEntry(starterItemId(clinicId, "callOut"), [horseId]),
    { ...newEntry(starterItemId(clinicId, job.service), [horseId], medicines), note: world.say(job.note) },
  ];
  yield {
    at: start,
    by,
    act: async (read) => [
      create("appointment", {
        horseId,
        visitId,
        start,
        type: world.say(job.reason),
        status: "done",
        assigneeId: by.id,
      }),
      create("visit", { id: visitId, start, startedAt: start, finishedAt: addMinutes(start, 30) }),
      ...(await recordWork(read, work, { visitId, at: start })),
    ],
  };
  const at = addMinutes(start, MINUTES_UNTIL_INVOICED);
  if (medicines.length > 0)
    yield {
      at,
      by,
      act: async (read) =>
        (await read.list("prescription", UNISSUED)).filter((each) => each.at === start).map(issueByHand),
    };
  if (!isInvoiced) return;
  yield {
    at,
    by,
    async act(read) {
      const charges = (await read.list("charge", UNBILLED)).filter(
        (each) => each.horseId === horseId && each.at === start,
      );
      return [draftInvoice(clientId, charges, invoiceId)];
    },
  };
  if (!payment) return;
  yield {
    at,
    by,
    async act(read) {
      const amount = payment.amount ?? (await read.findAnywhere("invoice", invoiceId))?.total;
      return [create("payment", { invoiceId, clientId, amount, method: payment.method })];
    },
  };
}
