import Big from "big.js";
import { tidied } from "./typedText";

/** A gap between figures is kept unless it parts thousands, since "1 5" is a slip for 1,5 and must not be read as 15. */
const figuresOf = (typed: string) =>
  tidied(typed.replace(/[€%]/g, " "))
    .replace(/(\d) (?=\d{3}(?!\d))/g, "$1")
    .replace(/(\D) /g, "$1")
    .replace(/ (\D)/g, "$1")
    // Spaniards also write the decimal mark as an apostrophe.
    .replace(/['’´]/g, ",");

/**
 * Reads "12,5", "12.5", "1.234,50", "1,234.50", "1.000.000" or "45 €". A lone mark is the decimal one, which is how the
 * app and the API write numbers. What a person wrote goes through `readingsOf` first.
 */
export function readDecimal(typed: string): string | undefined {
  const text = figuresOf(typed);
  if (/^-?(\d+[.,]?\d*|[.,]\d+)$/.test(text)) return text.replace(",", ".");
  if (/^-?\d{1,3}(\.\d{3})+(,\d+)?$/.test(text)) return text.replaceAll(".", "").replace(",", ".");
  return /^-?\d{1,3}(,\d{3})+(\.\d+)?$/.test(text) ? text.replaceAll(",", "") : undefined;
}

/** For a hint or a preview, which has nothing to show until the text is a number. */
export const numberOrZero = (typed: string): number => Number(readDecimal(typed) ?? 0);

/** "1.850" and "1,850" are each 1850 to some people and 1.85 to others. `sign` is a lab value's "<" or ">". */
export function readingsOf(typed: string): { sign: string; numbers: [string, string] } | undefined {
  const [, sign = "", whole, rest] = /^([<>]?)(-?[1-9]\d{0,2})[.,](\d{3})$/.exec(figuresOf(typed)) ?? [];
  return whole ? { sign, numbers: [`${whole}${rest}`, new Big(`${whole}.${rest}`).toFixed()] } : undefined;
}

/** Ends the text of a number that has two readings. No reader accepts it, so no form or kept draft can save it. */
const UNANSWERED = "⁇";

/** What a form holds for a number that a person typed. One that the app filled in never passes through here. */
export const heldAsTyped = (typed: string): string => (readingsOf(typed) ? typed + UNANSWERED : typed);

export const isUnanswered = (held: string): boolean => held.endsWith(UNANSWERED);

export const shownAsTyped = (held: string): string => held.replace(UNANSWERED, "");
