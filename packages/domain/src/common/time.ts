import dayjs from "dayjs";
import customParseFormat from "dayjs/plugin/customParseFormat.js";
import utc from "dayjs/plugin/utc.js";
import { fold } from "./search";
import { tidied } from "./typedText";

dayjs.extend(utc);
dayjs.extend(customParseFormat);

/** A calendar day, YYYY-MM-DD. */
export type Day = string;
/** A wall-clock time, HH:mm. */
export type Time = string;
/** A moment, as ISO 8601 in UTC. Instants sort as text. */
export type Instant = string;

export const TIME_ZONES = ["Europe/Madrid", "Atlantic/Canary"] as const;
export const MINUTE_MS = 60_000;
export const DAY_MS = 86_400_000;

export const toInstant = (epochMs: number): Instant => new Date(epochMs).toISOString();
export const addMinutes = (at: Instant, minutes: number): Instant => toInstant(Date.parse(at) + minutes * MINUTE_MS);
export const addDays = (day: Day, days: number): Day => toInstant(Date.parse(day) + days * DAY_MS).slice(0, 10);
export const addMonths = (day: Day, months: number): Day => dayjs.utc(day).add(months, "month").format("YYYY-MM-DD");
export const endOfMonth = (day: Day): Day => dayjs.utc(day).endOf("month").format("YYYY-MM-DD");
export const daysBetween = (from: Day, to: Day): number => Math.round((Date.parse(to) - Date.parse(from)) / DAY_MS);
export const monthsBetween = (from: Day, to: Day): number => dayjs.utc(to).diff(dayjs.utc(from), "month");
export const monthOf = (dayOrInstant: string): string => dayOrInstant.slice(0, 7);

/** Monday is 1 and Sunday is 7. */
export const weekdayOf = (day: Day): number => new Date(day).getUTCDay() || 7;

/** Every month from one day's to another's, both included. */
export function monthsSpanning(from: Day, to: Day): string[] {
  const first = `${monthOf(from)}-01`;
  return Array.from({ length: monthsBetween(first, to) + 1 }, (_, step) => monthOf(addMonths(first, step)));
}

const WEEK_MS = 7 * DAY_MS;

/** How far ahead of UTC a zone's clocks are at a moment. dayjs's plugin builds a formatter on each call, too slow for lists. */
function offsetsIn(timeZone: string): (epochMs: number) => number {
  const two = "2-digit";
  const shape = { year: "numeric", month: two, day: two, hour: two, minute: two, hourCycle: "h23" } as const;
  const clock = new Intl.DateTimeFormat("en-GB", { ...shape, timeZone });
  const ask = (epochMs: number) => {
    const part = Object.fromEntries(clock.formatToParts(epochMs).map(({ type, value }) => [type, value]));
    const wall = Date.parse(`${part.year}-${part.month}-${part.day}T${part.hour}:${part.minute}Z`);
    return wall - Math.floor(epochMs / MINUTE_MS) * MINUTE_MS;
  };
  // Even a cached formatter is slow on a phone, so the offset is cached at the start of each week. If it is the same at
  // both ends of a week it holds throughout, because clocks never change twice in one week.
  const weekly: Record<number, number> = {};
  const atStartOf = (week: number) => (weekly[week] ??= ask(week * WEEK_MS));
  return (epochMs) => {
    const week = Math.floor(epochMs / WEEK_MS);
    return atStartOf(week) === atStartOf(week + 1) ? atStartOf(week) : ask(epochMs);
  };
}

const zones: Record<string, (epochMs: number) => number> = {};
const offsetAt = (epochMs: number, timeZone: string) => (zones[timeZone] ??= offsetsIn(timeZone))(epochMs);

/** What the calendar and the clock on the wall show at a moment. */
export function wallClock(at: Instant, timeZone: string): { day: Day; time: Time } {
  const epochMs = Date.parse(at);
  const wall = toInstant(epochMs + offsetAt(epochMs, timeZone));
  return { day: wall.slice(0, 10), time: wall.slice(11, 16) };
}

export const dayOf = (at: Instant, timeZone: string): Day => wallClock(at, timeZone).day;

/** The moment at which the wall clock shows this day and time. A time that the spring change skips falls an hour later. */
export function instantAt(day: Day, time: Time, timeZone: string): Instant {
  const asUtc = Date.parse(`${day}T${time}:00Z`);
  return toInstant(asUtc - offsetAt(asUtc - offsetAt(asUtc, timeZone), timeZone));
}

const MONTHS = ["ene jan", "feb", "mar", "abr apr", "may", "jun", "jul", "ago aug", "sep set", "oct", "nov", "dic dec"];
const MONTH_WORD = /(?<![a-z])(ene|jan|feb|mar|abr|apr|may|jun|jul|ago|aug|sep|set|oct|nov|dic|dec)[a-z]*/;
const WEEKDAY = /^(lun|martes|mar(?=\.?,)|mie|jue|vie|sab|dom|mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,? /;

/** The date with its month as a number, and no weekday. */
function inFigures(typed: string): string {
  const text = fold(tidied(typed)).replace(WEEKDAY, "");
  const named = MONTH_WORD.exec(text);
  if (!named) return text;
  const month = MONTHS.findIndex((names) => names.includes(named[1]!)) + 1;
  const [first, ...rest] = text.match(/\d+/g) ?? [];
  if (rest.length > 0) return [first, month, ...rest].join("/");
  // "Jun 28" is a month and a year, but "28 Jun" is a day that lacks its year.
  return /^\d\d?\D/.test(text) ? text : [month, first].join("/");
}

/** Reads a day typed day-first ("3/4/27", "03-04-2027", "03042027", "3 de abril de 2027"), or in ISO order. */
export function readDay(typed: string): Day | undefined {
  const text = inFigures(typed)
    .replace(/^(\d\d)(\d\d)(\d{4})$/, "$1/$2/$3")
    .replace(/[\s./-]+/g, "/")
    .replace(/\b(\d)\b/g, "0$1");
  const format = /^\d{4}\//.test(text) ? "YYYY/MM/DD" : /\d{4}$/.test(text) ? "DD/MM/YYYY" : "DD/MM/YY";
  const parsed = dayjs.utc(text, format, true);
  return parsed.isValid() ? parsed.format("YYYY-MM-DD") : undefined;
}

/** Reads a day, or a month as packs print it ("06/2028", "CAD 06-28", "2028-06", "JUN 2028"), which lasts to its end. */
export function readExpiry(typed: string): Day | undefined {
  const text = inFigures(tidied(typed).replace(/^(cad|exp|venc|use by)[a-z]*[.: ]*/i, ""))
    .replace(/^(\d\d)(20\d\d)$/, "$1/$2")
    .replace(/[ ./-]+/g, "/")
    .replace(/^(\d{4})\/(\d\d?)$/, "$2/$1");
  // A short year starts at 13, because "06/12" may as well be the 6th of December.
  const [, month, year] = /^(\d\d?)\/(\d{4}|1[3-9]|[2-9]\d)$/.exec(text) ?? [];
  if (!year) return readDay(text);
  const first = readDay(`1/${month}/${year.padStart(4, "20")}`);
  return first && endOfMonth(first);
}

/** Reads "9", "930", "9:30", "9.30" or "9h30". */
export function readTime(typed: string): Time | undefined {
  const [, hour, minute = "00"] = /^([01]?\d|2[0-3])[:.,h ]?([0-5]\d)?$/.exec(tidied(typed)) ?? [];
  return hour === undefined ? undefined : `${hour.padStart(2, "0")}:${minute}`;
}
