import { addMinutes } from "../common/time";
import { DOSES_IN_A_PACK, earlierVaccines } from "./kit";
import { type Job, MINUTES_UNTIL_INVOICED, type PastVisit, pastVisit } from "./pastVisit";
import { nth, type SampleStep, type World } from "./world";

const JOBS: Job[] = [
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

const COLIC: Job = {
  service: "colic",
  reason: ["Cólico", "Colic"],
  note: ["Cólico espasmódico. Cede en veinte minutos.", "Spasmodic colic. Settled in twenty minutes."],
};

const LEFT_UNBILLED = 3;
const LEFT_UNPAID = 6;
/** One invoice of about each of these ages is still owed, so that every band of the debtors' list has one. */
const DEBT_AGES_IN_DAYS = [45, 75, 110];

function planVisits(world: World): PastVisit[] {
  const { visits, historyDays, horses } = world.options;
  const neverPaid = DEBT_AGES_IN_DAYS.map((days) => Math.round((days * visits) / historyDays));
  return Array.from({ length: visits }, (_, index) => {
    const fromEnd = visits - index;
    const start = world.at(
      -Math.ceil((fromEnd * historyDays) / visits),
      `${10 + world.roll(8)}:${world.pick(["00", "30"])}`,
    );
    const horse = fromEnd % 5 === 0 ? 0 : world.roll(horses);
    const visit = { index, start, horse, job: world.pick(JOBS), isInvoiced: fromEnd > LEFT_UNBILLED };
    if (fromEnd < LEFT_UNPAID) return visit;
    const method = world.pick(["card", "cash", "transfer"] as const);
    if (neverPaid.includes(fromEnd)) return visit;
    return { ...visit, payment: { method, amount: fromEnd === LEFT_UNPAID ? "40.00" : undefined } };
  });
}

/** Past visits with their invoices and payments. Some are left unpaid or unbilled, as in a real practice. */
export function* history(world: World): Iterable<SampleStep> {
  const visits = planVisits(world);
  const isVaccination = ({ job }: PastVisit) => job.service === "fluTetanus";
  const doses = visits.filter(isVaccination).length;
  let given = 0;
  for (const visit of visits) {
    if (!isVaccination(visit)) {
      yield* pastVisit(world, visit);
      continue;
    }
    const [pack, inPack] = [Math.floor(given / DOSES_IN_A_PACK), Math.min(DOSES_IN_A_PACK, doses - given)];
    if (given++ % DOSES_IN_A_PACK === 0) yield { at: visit.start, act: () => earlierVaccines(world, pack, inPack) };
    const vaccine = { kitItemId: world.id("vaccinePack", pack), qty: "1", indication: world.say(visit.job.reason) };
    yield* pastVisit(world, { ...visit, medicines: [vaccine] });
  }
}

/** The latest invoices. The last is of a night call that ended at midnight, so even on the 1st the month has one. */
export function* latestInvoices(world: World): Iterable<SampleStep> {
  const { visits, horses } = world.options;
  const latest = [
    [world.at(-12, "11:15"), 6, nth(JOBS, 1), "card"],
    [world.at(-7, "17:15"), 14, nth(JOBS, 4), "transfer"],
    [world.at(-4, "12:15"), 12, nth(JOBS, 5), undefined],
    [world.at(-2, "10:15"), 10, nth(JOBS, 1), "cash"],
    [addMinutes(world.at(0, "00:00"), -MINUTES_UNTIL_INVOICED), 14, COLIC, "card"],
  ] as const;
  for (const [index, [start, horse, job, method]] of latest.entries()) {
    const visit = { index: visits + index, start, horse: horse % horses, job, isInvoiced: true };
    yield* pastVisit(world, { ...visit, payment: method && { method } });
  }
}
