// What each kind of breeding event records. Forms parse with these, so a problem lands on its own field.
import { z } from "zod";
import * as field from "../common/fields";
import { USUAL_EMBRYO_AGE_DAYS } from "./mares/timings";

export const COVER_METHODS = ["natural", "ai_fresh", "ai_chilled", "ai_frozen"] as const;
export const TRANSFER_METHODS = ["et_fresh", "et_chilled", "et_frozen"] as const;
/** In the order in which two events of the same minute are taken to have happened. */
export const EVENT_KINDS = [
  "loss",
  "foaling",
  "cycle",
  "insemination",
  "flush",
  "transfer",
  "pregnancyCheck",
  "stallionCollection",
] as const;
export const SIDES = ["left", "right"] as const;
export const STRUCTURES = ["ovulated", "ovulatedTwice", "corpusLuteum", "anovulatory"] as const;
export const TONES = ["flaccid", "moderate", "firm"] as const;
export const CERVIX_STATES = ["closed", "softening", "relaxed"] as const;
export const TEASING = ["rejects", "indifferent", "interested", "receptive"] as const;
export const SCAN_ACTIONS = ["induction", "prostaglandin", "oxytocin", "lavage", "swab", "caslick"] as const;
export const FINDINGS = ["pregnant", "twins", "doubtful", "empty"] as const;
export const EASES = ["normal", "assisted", "dystocia", "caesarean"] as const;
export const HOUR_CHECKS = ["stood", "suckled", "placenta"] as const;
export const EMBRYO_STAGES = ["morula", "early_blastocyst", "blastocyst", "expanded_blastocyst"] as const;
export const ORDER_STATES = ["to_order", "semen_ordered", "semen_arrived", "semen_used", "cancelled"] as const;
export const STRAW_REASONS = ["straws_in", "straws_used", "straws_shipped", "straws_discarded"] as const;
export const STUD_DISEASES = ["viral_arteritis", "contagious_metritis", "infectious_anaemia"] as const;

export const percentage = field.number(1, 0, 100);
export const EMBRYO_AGES = { min: 5, max: 12 };
export const embryoAge = field.integer(EMBRYO_AGES.min, EMBRYO_AGES.max);
export const MOST_FOLLICLES = 6;
const flag = z.boolean().optional();

const ovary = z.strictObject({
  follicles: z.array(field.integer(1, 120)).max(MOST_FOLLICLES).default([]),
  soft: flag,
  structure: z.enum(STRUCTURES).optional(),
});

export const scanDetails = z.strictObject({
  left: ovary.optional(),
  right: ovary.optional(),
  oedema: field.integer(0, 5).optional(),
  /** The top of the scale used, since vets grade to 3, 4 or 5. */
  oedemaScale: field.integer(3, 5).default(5),
  fluidMm: field.integer(0, 150).optional(),
  cloudy: flag,
  tone: z.enum(TONES).optional(),
  cervix: z.enum(CERVIX_STATES).optional(),
  teasing: z.enum(TEASING).optional(),
  cysts: field.text(300).optional(),
  actions: z.array(z.enum(SCAN_ACTIONS)).max(SCAN_ACTIONS.length).default([]),
});

export const semenDetails = z.strictObject({
  lotId: field.id.optional(),
  batch: field.text(60).optional(),
  straws: field.integer(1, 100).optional(),
  volumeMl: field.number(1, 0.1, 500).optional(),
  progressive: percentage.optional(),
  deepHorn: flag,
  /** She is a donor: a flush is booked in place of the pregnancy check. */
  forFlush: flag,
});

export const transferDetails = z.strictObject({
  donorId: field.id.optional(),
  /** All that is known of a donor who is not a patient, or whom the reader cannot see. */
  donorName: field.text().optional(),
  embryoId: field.id.optional(),
  ageDays: embryoAge.default(USUAL_EMBRYO_AGE_DAYS),
});

export const checkDetails = z.strictObject({
  finding: z.enum(FINDINGS),
  vesicleMm: field.integer(1, 200).optional(),
  side: z.enum(SIDES).optional(),
  heartbeat: flag,
  reduced: flag,
  /** The vet's estimate, which dates a pregnancy that has no breeding on record. */
  daysPregnant: field.integer(9, 420).optional(),
});

const newborn = z.strictObject({
  alive: z.boolean().default(true),
  name: field.text().optional(),
  sex: z.enum(["mare", "stallion"]).optional(),
  coat: field.text().optional(),
  weightKg: field.number(1, 5, 120).optional(),
  /** In mg/dL. */
  igg: field.integer(0, 6000).optional(),
});

export const birthDetails = z.strictObject({
  foals: z.array(newborn).min(1).max(2),
  ease: z.enum(EASES).optional(),
  /** Minutes after the birth. */
  stood: field.integer(0, 4320).optional(),
  suckled: field.integer(0, 4320).optional(),
  placenta: field.integer(0, 4320).optional(),
  /** The checks that were met, with no exact time. */
  inTime: z.array(z.enum(HOUR_CHECKS)).max(HOUR_CHECKS.length).optional(),
  placentaIncomplete: flag,
  meconium: flag,
  navel: flag,
  brix: field.number(1, 0, 50).optional(),
});

export const collectionDetails = z.strictObject({
  volumeMl: field.number(1, 1, 500),
  concentration: field.number(1, 1, 2000),
  totalMotility: percentage.optional(),
  progressive: percentage,
  morphology: percentage.optional(),
  mounts: field.integer(1, 20).optional(),
  extender: field.text().optional(),
  destination: field.text(500).optional(),
});
