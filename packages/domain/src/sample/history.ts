import { chargeId } from "../billing/charges/serviceLines";
import { draftInvoice } from "../billing/invoices/drafts";
import { type StarterKey, starterItemId } from "../clinic/starterCatalog";
import { addMinutes } from "../common/time";
import type { Phrase } from "../language/phrases";
import { create } from "../model/writes";
import { clientIndexOf, type SAMPLE_PRICES } from "./directory";
import type { SampleStep, World } from "./world";

const JOBS: { service: keyof typeof SAMPLE_PRICES; reason: Phrase; note: Phrase }[] = [
  {
    service: "fluTetanus",
    reason: ["Gripe y tétanos", "Flu and tetanus"],
    note: ["Sin reacción. Anotado en el pasaporte.", "No reaction. Entered in the passport."],
  },
  {
    service: "floating",
    reason: ["Revisión dental", "Dental check"],
    note: ["Puntas de esmalte en ambas arcadas.", "Sharp enamel points on both arcades."],
  },
  {
    service: "lamenessExam",
    reason: ["Cojera", "Lameness"],
    note: [
      "Grado 2 de 5 en la mano izquierda, peor en círculo.",
      "Grade 2 of 5 in the left fore, worse on the circle.",
    ],
  },
  {
    service: "deworming",
    reason: ["Desparasitación", "Deworming"],
    note: ["Repetir el coprológico en primavera.", "Repeat the egg count in spring."],
  },
  {
    service: "dressing",
    reason: ["Herida en la caña", "Wound on the cannon"],
    note: [
      "Herida limpia y superficial. Cambiar el vendaje en dos días.",
      "Clean, shallow wound. Change the dressing in two days.",
    ],
  },
  {
    service: "consultation",
    reason: ["Tos", "Cough"],
    note: ["Auscultación normal. Mojar el heno.", "Chest sounds normal. Soak the hay."],
  },
];

const LEFT_UNBILLED = 3;
const LEFT_UNPAID = 6;

/** Past visits with their invoices and payments. The last few are left unpaid or unbilled, as in a real practice. */
export function* history(world: World): Iterable<SampleStep> {
  const { visits, historyDays, horses, clinicId } = world.options;
  for (let index = 0; index < visits; index++) {
    const fromEnd = visits - index;
    const start = world.at(
      -Math.ceil((fromEnd * historyDays) / visits),
      `${10 + world.roll(8)}:${world.pick(["00", "30"])}`,
    );
    const horse = fromEnd % 5 === 0 ? 0 : world.roll(horses);
    const [horseId, clientId] = [world.id("horse", horse), world.id("client", clientIndexOf(horse))];
    const [visitId, invoiceId] = [world.id("visit", index), world.id("invoice", index)];
    const job = world.pick(JOBS);
    const line = (key: StarterKey, at: string, note?: string) =>
      create("serviceLine", { horseId, visitId, at, note, catalogItemId: starterItemId(clinicId, key) });
    const lines = [line("callOut", start), line(job.service, addMinutes(start, 10), world.say(job.note))];
    yield {
      at: start,
      act: () => [
        create("appointment", { horseId, visitId, start, type: world.say(job.reason), status: "done" }),
        create("visit", { id: visitId, start, startedAt: start, finishedAt: addMinutes(start, 30) }),
        ...lines,
      ],
    };
    if (fromEnd <= LEFT_UNBILLED) continue;

    const at = addMinutes(start, 35);
    yield {
      at,
      async act(read) {
        const charges = await Promise.all(
          lines.map(({ payload }) => read.findAnywhere("charge", chargeId(payload.id, clientId))),
        );
        return [
          draftInvoice(
            clientId,
            charges.filter((charge) => charge !== undefined),
            invoiceId,
          ),
        ];
      },
    };
    if (fromEnd < LEFT_UNPAID) continue;

    const method = world.pick(["card", "cash", "transfer"] as const);
    yield {
      at,
      async act(read) {
        const amount = fromEnd === LEFT_UNPAID ? "40.00" : (await read.findAnywhere("invoice", invoiceId))?.total;
        return [create("payment", { invoiceId, clientId, amount, method })];
      },
    };
  }
}
