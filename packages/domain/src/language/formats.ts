import Big from "big.js";
import dayjs from "dayjs";
import "dayjs/locale/es.js";
import type { Money } from "../common/money";
import { type Day, daysBetween } from "../common/time";
import type { Language } from "./phrases";

const capitalised = (text: string) => text.charAt(0).toUpperCase() + text.slice(1);

/** Within this many days of today, a day and a month can only mean one date. */
const NEAR_DAYS = 120;

function buildFormats(language: Language) {
  const locale = language === "es" ? "es-ES" : "en-GB";
  const euros = new Intl.NumberFormat(locale, { style: "currency", currency: "EUR" });
  const plain = new Intl.NumberFormat(locale, { maximumFractionDigits: 4, useGrouping: false });
  const written = (pattern: string) => (day: Day) => capitalised(dayjs(day).locale(language).format(pattern));
  const [dayAndMonth, dayAndYear] = [written("D MMM"), written("D MMM YYYY")];
  return {
    money: (amount: Money) => euros.format(Number(amount)),
    number: (value: number | string) => plain.format(Number(value)),
    percent: (fraction: string) => `${plain.format(new Big(fraction).times(100).toNumber())}\u00a0%`,
    day: written("DD/MM/YYYY"),
    dayAndMonth,
    dayAndYear,
    /** "28 dic", with the year only when the day is not near today. */
    daySeenFrom: (today: Day, day: Day) =>
      Math.abs(daysBetween(today, day)) <= NEAR_DAYS ? dayAndMonth(day) : dayAndYear(day),
    weekdayAndDay: written("ddd D MMM"),
    weekday: written("dd"),
    month: written("MMMM YYYY"),
    chip: (chipNo: string) => chipNo.replace(/^(\d{3})(\d{4})(\d{4})(\d{4})$/, "$1 $2 $3 $4"),
    iban: (iban: string) => iban.replace(/(.{4})(?=.)/g, "$1 "),
  };
}

export type Formats = ReturnType<typeof buildFormats>;

const built: Partial<Record<Language, Formats>> = {};

/** How numbers and dates are written for people, on screens and on paper alike. */
export const formats = (language: Language): Formats => (built[language] ??= buildFormats(language));

/** Joins the parts that are there with a middle dot. */
export const dotted = (...parts: (string | false | undefined)[]): string => parts.filter(Boolean).join(" · ");
