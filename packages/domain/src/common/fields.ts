// The kinds of field that records and requests are made of. Each accepts what people type and stores one spelling.
import Big from "big.js";
import { electronicFormatIBAN, isValidIBAN } from "ibantools";
import { validate as checkSpanishTaxId } from "stdnum/lib/cjs/es/nif.js";
import { z } from "zod";
import { countryOf, hasListedCountry } from "./countries";
import { toMoney } from "./money";
import { readPhone } from "./phones";
import type { RefusalCode } from "./refusal";
import { readDay, readExpiry, readTime, toInstant } from "./time";
import { isUnanswered, readDecimal } from "./typedNumbers";
import { tidied, withoutSeparators } from "./typedText";

const TYPED_MAX = 64;

/** A short text that `read` turns into its stored spelling, or refuses by returning nothing. */
export function spelled<T>(code: RefusalCode, read: (typed: string) => T | undefined) {
  return z.union([z.string().max(TYPED_MAX), z.number()]).transform((typed, context) => {
    const text = tidied(String(typed));
    const value = read(text);
    if (value !== undefined) return value;
    context.addIssue({
      code: "custom",
      message: text === "" ? "required" : isUnanswered(text) ? "unanswered_number" : code,
    });
    return z.NEVER;
  });
}

function decimalWithin(places: number, min: number, max: number) {
  return (typed: string) => {
    const text = readDecimal(typed);
    if (text === undefined || (text.split(".")[1]?.length ?? 0) > places) return undefined;
    const value = new Big(text);
    return value.gte(min) && value.lte(max) ? value : undefined;
  };
}

export const id = z.guid().toLowerCase();

export const text = (max = 120) =>
  z
    .string()
    .trim()
    .min(1)
    .max(max)
    // PostgreSQL cannot store a NUL.
    .refine((value) => !value.includes("\0"), "invalid_value");

export const longText = text(20_000);

export const money = spelled("invalid_amount", (typed) => {
  const amount = decimalWithin(2, 0, 9_999_999)(typed);
  return amount && toMoney(amount);
});

export const positiveMoney = money.refine((amount) => amount !== "0.00", "must_be_positive");

/** A rate or discount from "0" to "1". */
export const fraction = spelled("invalid_rate", (typed) => decimalWithin(4, 0, 1)(typed)?.toFixed());

export const number = (places: number, min: number, max: number) =>
  spelled("invalid_number", (typed) =>
    decimalWithin(places, -Number.MAX_VALUE, Number.MAX_VALUE)(typed)?.toNumber(),
  ).pipe(z.number().min(min).max(max));

export const integer = (min: number, max: number) => number(0, min, max);

export const quantity = number(4, -1_000_000, 1_000_000).refine((value) => value > 0, "must_be_positive");

const isPlausible = (dayOrInstant: string) => dayOrInstant >= "1900" && dayOrInstant < "2200";

export const day = spelled("invalid_date", readDay).refine(isPlausible, "invalid_date");

export const expiry = spelled("invalid_date", readExpiry).refine(isPlausible, "invalid_date");

export const time = spelled("invalid_time", readTime);

export const instant = z.iso
  .datetime({ offset: true, error: "invalid_date" })
  .transform((at) => toInstant(Date.parse(at)))
  .refine(isPlausible, "invalid_date");

export const email = z.string().overwrite(tidied).toLowerCase().min(1).max(254).pipe(z.email("invalid_email"));

export const phone = spelled("invalid_phone", readPhone);

export const matching = (code: RefusalCode, pattern: RegExp) =>
  spelled(code, (typed) => pattern.exec(withoutSeparators(typed))?.[0]);

export const countryCode = matching("invalid_country", /^[A-Z]{2}$/).transform((country) => countryOf({ country }));

export const listedCountry = countryCode.refine((country) => hasListedCountry({ country }), "invalid_country");

export const chipNumber = matching("invalid_chip", /^\d{15}$/);

export function readSpanishTaxId(typed: string): string | undefined {
  const result = checkSpanishTaxId(withoutSeparators(typed));
  return result.isValid ? result.compact : undefined;
}

export const spanishTaxId = spelled("invalid_tax_id", readSpanishTaxId);

export const iban = spelled("invalid_iban", (typed) => {
  const compact = electronicFormatIBAN(typed);
  return compact && isValidIBAN(compact) ? compact : undefined;
});

export const MEDIA_PATH = "/media/";

export const mediaUri = z.string().regex(/^\/media\/[0-9a-f-]{36}$/);
