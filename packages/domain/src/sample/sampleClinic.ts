import { scheduleChapter } from "./schedule";
import { recordsChapter } from "./records";
import { kitChapter, products } from "./kit";
import { billingChapter } from "./billing";
import { documentsChapter } from "./documents";
import { reproductionChapter } from "./reproduction";
import { sharingChapter } from "./sharing";
import { type Language, say } from "../language/phrases";
import { directory } from "./directory";
import { breedingWeek } from "./breedingWeek";
import { history, latestInvoices } from "./history";
import { imagingChapter } from "./imaging";
import { team } from "./team";
import { workingDay } from "./workingDay";
import { type SampleOptions, type SampleStep, World } from "./world";

export type SampleSize = Pick<SampleOptions, "seed" | "horses" | "visits" | "historyDays">;

export const SMALL_SAMPLE: SampleSize = { seed: 1, horses: 16, visits: 40, historyDays: 200 };

/** Ten years of a clinic that holds about this many records, for benchmarks. */
export const sampleOfRecords = (records: number, seed: number): SampleSize => ({
  seed,
  horses: Math.max(16, Math.round(records / 200)),
  visits: Math.round(records / 17),
  historyDays: 3650,
});

export const sampleClinicFields = (language: Language) => ({
  name: "Equinos del Sur",
  taxId: "B00000000",
  address: "Calle Inventada 1, 41000 Sevilla",
  invoiceSeries: say(["EJ", "EX"], language),
  licenceNo: "4100000",
  email: "clinica@example.com",
});

/** In order. Each feature adds its own chapter. */
const CHAPTERS = [
  directory,
  team,
  products,
  history,
  workingDay,
  scheduleChapter,
  recordsChapter,
  imagingChapter,
  kitChapter,
  billingChapter,
  latestInvoices,
  documentsChapter,
  reproductionChapter,
  breedingWeek,
  sharingChapter,
];

export function* sampleSteps(options: SampleOptions): Iterable<SampleStep> {
  const world = new World(options);
  for (const chapter of CHAPTERS) yield* chapter(world);
}
