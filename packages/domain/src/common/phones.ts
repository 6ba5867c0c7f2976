import { tidied } from "./typedText";

/** The number as a phone dials it: digits, after a plus if it has one. */
export const dialled = (phone: string): string =>
  phone
    // "+44 (0)20" holds the zero that only callers inside that country dial.
    .replace(/(\d) ?\(0\)/, "$1")
    .replace(/[^\d+]/g, "")
    // A spreadsheet drops the plus, and no Spanish number starts with 34.
    .replace(/^34\d{9}$/, "+$&");

/** A phone keeps the spacing that its owner gave it. */
export function readPhone(typed: string): string | undefined {
  const phone = tidied(typed).replace(/^(tel|tfno?|tlf)[.: ]*/i, "");
  return /^\+?\d{6,15}$/.test(phone.replace(/[ ().-]/g, "")) ? phone : undefined;
}

/** Digits alone, starting with the country's. A phone typed without a country is Spanish. */
export function withCountry(phone: string): string {
  const number = dialled(phone);
  return /^(\+|00)/.test(number) ? number.replace(/^(\+|00)/, "") : `34${number}`;
}
