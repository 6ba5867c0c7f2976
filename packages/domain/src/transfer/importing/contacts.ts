// Cells that hold several phones or emails, or one with words round it.
import { findPhoneNumbersInText, isSupportedCountry } from "libphonenumber-js";
import * as field from "../../common/fields";
import { unique } from "../../common/lists";
import { readPhone } from "../../common/phones";
import { parseOrRefuse, refuse } from "../../common/refusal";
import { readLongCode } from "../cells";
import type { TableCell } from "../layout";

const LABEL = /\b(tel[eé]fonos?|telf?|tfno?|tlf|m[oó]v(il)?|phone|mobile|y|o|and|or)(?![\p{L}])/giu;

interface Phones {
  numbers: string[];
  /** The whole cell, when it says more than its numbers, such as whose they are. */
  annotated?: string;
}

export function readPhones(cell: TableCell, country: string): Phones {
  const text = typeof cell === "number" ? String(cell) : readLongCode(cell);
  const alone = readPhone(text);
  if (alone) return { numbers: [alone] };
  // The library takes a number that touches a letter for a code, and what follows a comma for an extension.
  const spaced = text
    .replace(/(\p{L})[.:]?(?=[\d+])|(\d)(?=\p{L})/gu, "$1$2 ")
    .replace(/[,;/]| - |(?<=\d{9})[ -](?=\d{9})/g, " | ");
  const found = findPhoneNumbersInText(spaced, isSupportedCountry(country) ? country : "ES");
  const written = found.map(({ startsAt, endsAt }) => spaced.slice(startsAt, endsAt));
  const numbers = unique(found.map(({ number }, at) => readPhone(written[at]!) ?? number.number));
  if (numbers.length === 0) refuse("invalid_phone");
  const rest = written.reduce((left, number) => left.replace(number, " "), spaced).replace(LABEL, "");
  return /[\p{L}\p{N}]/u.test(rest) ? { numbers, annotated: text } : { numbers };
}

export function readEmails(cell: TableCell): string[] {
  const text = String(cell).replace(/mailto:/gi, "");
  // Splitting "ana gil@example.com" would give somebody else's address.
  const parts = text.replace(/[^<>,;]*<([^<>]+)>/g, " $1 ").split(/[\s,;/|]+/);
  const addresses = parts.filter((part) => !/^(y|o|and|or|-|)$/i.test(part));
  return unique(addresses.map((address) => parseOrRefuse(field.email, address)));
}
