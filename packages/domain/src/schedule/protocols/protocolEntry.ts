import { z } from "zod";
import { gapInDays, kindOfKey, PROTOCOL_KEYS, type ProtocolKey, protocolTiming } from "../../clinic/protocolKinds";
import * as field from "../../common/fields";
import { parseOrRefuse, refuse } from "../../common/refusal";
import { addDays, type Day } from "../../common/time";
import type { Stored } from "../../model/entities";
import type { Reader } from "../../model/rules";
import { createOrUpdate, update, type Write } from "../../model/writes";
import { intervalFor, latestDose, markDone, protocolsOf, subjectOf, timingOf } from "./protocols";

const application = z.object({
  horseIds: z.array(field.id).min(1),
  protocolKey: z.enum(PROTOCOL_KEYS),
  /** "upToDate": `day` is the last dose. "firstCourse": `day` is when the first dose is due. */
  stage: z.enum(["upToDate", "firstCourse"]),
  day: field.day,
  intervalDays: z.preprocess((typed) => (typed === "" ? undefined : typed), gapInDays.optional()),
});

/** Gives many horses one protocol. A horse that already has it gets the new dates, never a second copy. */
export async function applyProtocol(
  read: Reader,
  clinic: Stored<"clinic">,
  input: unknown,
  today: Day,
): Promise<Write[]> {
  const { horseIds, protocolKey: key, stage, day, intervalDays } = parseOrRefuse(application, input);
  if (stage === "upToDate" && day > today) refuse("future_date", "day");
  const { leadDays, courseDays } = timingOf(clinic, key);
  const dates =
    stage === "upToDate"
      ? { lastDone: day, courseDays: null, unstarted: null }
      : // Counted from yesterday at the latest, so that a first dose given early is still the first dose.
        firstDoseOn(day, addDays(day < today ? day : today, -1), courseDays);
  return Promise.all(
    horseIds.map(async (horseId) => {
      const existing = (await protocolsOf(read, horseId)).find((protocol) => subjectOf(protocol) === key);
      return createOrUpdate("protocol", existing, {
        horseId,
        ...kindOfKey(key),
        ...dates,
        leadDays,
        intervalDays: intervalDays ?? intervalFor(clinic, key, await read.get("horse", horseId), today),
      });
    }),
  );
}

/** A later last date is one more dose, given by somebody else. An earlier one corrects a slip. */
export function amendProtocol(
  protocol: Stored<"protocol">,
  { lastDone, ...timing }: { lastDone?: string; intervalDays?: string; leadDays?: string },
): Write[] {
  const retimed = update("protocol", protocol, timing);
  if (lastDone === undefined) return [retimed];
  const day = parseOrRefuse(z.object({ lastDone: field.day }), { lastDone }).lastDone;
  const isAnotherDose = day > (latestDose(protocol) ?? "");
  if (!isAnotherDose && protocol.doses?.length) refuse("dose_is_a_service", "lastDone");
  return [retimed, isAnotherDose ? markDone(protocol, day) : update("protocol", protocol, { lastDone: day })];
}

const firstDoseOn = (day: Day, from: Day, course: number[]) => ({
  lastDone: from,
  courseDays: [(Date.parse(day) - Date.parse(from)) / 86_400_000, ...course],
  unstarted: true,
});

/** `courseDays` is typed as a list, such as "28, 150". */
export function setProtocolDefault(
  clinic: Stored<"clinic">,
  key: ProtocolKey,
  typed: { intervalDays: string; leadDays: string; courseDays: string },
): Write {
  const courseDays = typed.courseDays.split(/[\s,;]+/).filter(Boolean);
  const timing = parseOrRefuse(protocolTiming, { ...typed, courseDays });
  return update("clinic", clinic, { protocolDefaults: { ...clinic.protocolDefaults, [key]: timing } });
}
