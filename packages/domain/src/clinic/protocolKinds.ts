import { z } from "zod";
import * as field from "../common/fields";

export const DISEASES = ["influenza", "tetanus", "herpesvirus", "westNile"] as const;
/** What a protocol is about: the disease for a vaccination, and otherwise its kind. */
export const PROTOCOL_KEYS = [...DISEASES, "deworming", "shoeing", "dental"] as const;
export type ProtocolKey = (typeof PROTOCOL_KEYS)[number];

export const gapInDays = field.integer(1, 3650);
export const noticeInDays = field.integer(0, 365);
export const courseGaps = z.array(gapInDays).max(8);

export const protocolTiming = z.strictObject({
  intervalDays: gapInDays,
  leadDays: noticeInDays,
  /** From each dose of a first course to the next. */
  courseDays: courseGaps,
});
export type ProtocolTiming = z.output<typeof protocolTiming>;

export const STANDARD_TIMINGS: Record<ProtocolKey, ProtocolTiming> = {
  influenza: { intervalDays: 365, leadDays: 14, courseDays: [28, 150] },
  tetanus: { intervalDays: 730, leadDays: 14, courseDays: [28, 510] },
  herpesvirus: { intervalDays: 180, leadDays: 14, courseDays: [28] },
  westNile: { intervalDays: 365, leadDays: 14, courseDays: [28] },
  deworming: { intervalDays: 180, leadDays: 14, courseDays: [] },
  shoeing: { intervalDays: 42, leadDays: 14, courseDays: [] },
  dental: { intervalDays: 365, leadDays: 14, courseDays: [] },
};

export function kindOfKey(key: ProtocolKey) {
  return key === "deworming" || key === "shoeing" || key === "dental"
    ? { kind: key }
    : { kind: "vaccination" as const, disease: key };
}
