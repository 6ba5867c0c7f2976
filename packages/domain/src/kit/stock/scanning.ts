// Reads the codes printed on medicine packs: GS1 element strings, GS1 Digital Links, IFA envelopes and plain EANs.
import { refuse } from "../../common/refusal";
import { type Day, endOfMonth, readDay } from "../../common/time";

export interface PackCode {
  /** Padded to 14 digits. */
  gtin?: string;
  /** The German product number, on packs that have no GTIN. */
  ppn?: string;
  batch?: string;
  expiry?: Day;
  serial?: string;
  nationalCode?: string;
  /** The rest of the code, from the first field that is not understood. */
  unread?: string;
}

const [GROUP, RECORD] = ["\u001d", "\u001e"];
const IFA_HEADER = `[)>${RECORD}06${GROUP}`;
const LONGEST_CODE = 2000;
const LONGEST_FIELD = 20;
const SPANISH_PREFIX = "0847000";

/** Application identifiers with a set length, which need no separator. */
const FIXED: Record<string, number> = { "01": 14, "11": 6, "12": 6, "13": 6, "15": 6, "16": 6, "17": 6, "20": 2 };
const VARIABLE = /^(10|21|22|30|37|24[01]|71[0-6]|9\d)/;

type Fields = Partial<Record<string, string>>;

function checkedGtin(digits: string): string {
  if (!/^(\d{8}|\d{12,14})$/.test(digits)) refuse("malformed");
  const gtin = digits.padStart(14, "0");
  const sum = [...gtin].reduce((total, digit, at) => total + Number(digit) * (at % 2 === 0 ? 3 : 1), 0);
  return sum % 10 === 0 ? gtin : refuse("bad_check_digit");
}

function checkedPpn(ppn: string): string {
  const sum = [...ppn.slice(0, -2)].reduce((total, character, at) => total + character.charCodeAt(0) * (at + 2), 0);
  return sum % 97 === Number(ppn.slice(-2)) && ppn.length <= 22 ? ppn : refuse("bad_check_digit");
}

/** YYMMDD. The year lies from 49 years back to 50 ahead, and day 00 is the month's last. */
function codedExpiry(digits: string, today: Day): Day | undefined {
  const [, yy, month, day] = /^(\d\d)(\d\d)(\d\d)$/.exec(digits) ?? refuse("malformed");
  const earliest = Number(today.slice(0, 4)) - 49;
  const year = earliest + ((Number(yy) - (earliest % 100) + 100) % 100);
  const date = readDay(`${year}-${month}-${day === "00" ? "01" : day}`);
  return date && day === "00" ? endOfMonth(date) : date;
}

function elementFields(text: string): Fields {
  const fields: Fields = {};
  let rest = text;
  while (rest) {
    const length = FIXED[rest.slice(0, 2)];
    const identifier = length ? rest.slice(0, 2) : VARIABLE.exec(rest)?.[0];
    if (rest.startsWith(GROUP)) rest = rest.slice(1);
    else if (!identifier) {
      // Its length is unknown, so reading goes on only from the next separator.
      const [unknown = ""] = rest.split(GROUP);
      fields.unread = (fields.unread ?? "") + unknown;
      rest = rest.slice(unknown.length);
    } else {
      const [value = ""] = rest.slice(identifier.length, length && identifier.length + length).split(GROUP);
      if (length && value.length < length) refuse("malformed");
      fields[identifier] = value;
      rest = rest.slice(identifier.length + value.length);
    }
  }
  return fields;
}

const bracketedFields = (text: string): Fields =>
  Object.fromEntries(
    Array.from(text.matchAll(/\((\d{2,4})\)([^(]*)/g), ([, key = "", value = ""]) => [key, value.trim()]),
  );

/** The link is only read, never fetched. */
function linkFields(link: string): Fields {
  const [, path = "", query = ""] = /(\/01\/\d+[^?#]*)(?:\?([^#]*))?/.exec(link) ?? [];
  const pairs = [...path.matchAll(/\/([^/]+)\/([^/]+)/g), ...query.matchAll(/([^&=]+)=([^&]*)/g)];
  try {
    const known = pairs.filter(([, key = ""]) => /^\d+$/.test(key));
    return Object.fromEntries(known.map(([, key = "", value = ""]) => [key, decodeURIComponent(value)]));
  } catch {
    return refuse("malformed");
  }
}

function ifaFields(text: string): Fields {
  const parts = text.slice(IFA_HEADER.length).split(RECORD)[0]!.split(GROUP);
  const after = (tag: string) => parts.find((part) => part.startsWith(tag))?.slice(tag.length);
  return { ppn: after("9N"), "01": after("8P"), "10": after("1T"), "17": after("D"), "21": after("S") };
}

function fieldsOf(text: string): Fields {
  if (text.startsWith(IFA_HEADER)) return ifaFields(text);
  if (/^https?:\/\//i.test(text)) return linkFields(text);
  if (/^(\d{8}|\d{12,14})$/.test(text)) return { "01": text };
  if (text.startsWith("(")) return bracketedFields(text);
  return /^\d\d/.test(text) ? elementFields(text) : {};
}

const shortField = (value: string | undefined) =>
  value === undefined || (/^[ -~]+$/.test(value) && value.length <= LONGEST_FIELD) ? value : refuse("malformed");

/** Refuses with the cause. It never guesses where a field ends. */
export function readPackCode(scanned: string, today: Day): PackCode {
  if (scanned.length > LONGEST_CODE) refuse("not_a_medicine_code");
  // Scanners may put the symbology's name, or the first separator, in front.
  const text = scanned.trim().replace(/^\][A-Za-z]\d/, "");
  const fields = fieldsOf(text.startsWith(GROUP) ? text.slice(1) : text);
  if (!fields["01"] && !fields.ppn) refuse("not_a_medicine_code");
  const gtin = fields["01"] && checkedGtin(fields["01"]);
  return {
    gtin,
    ppn: fields.ppn && checkedPpn(fields.ppn),
    batch: shortField(fields["10"]),
    expiry: fields["17"] && (codedExpiry(fields["17"], today) ?? refuse("bad_date")),
    serial: shortField(fields["21"]),
    nationalCode: fields["712"] ?? (gtin?.startsWith(SPANISH_PREFIX) ? gtin.slice(SPANISH_PREFIX.length) : undefined),
    unread: fields.unread,
  };
}

/**
 * Some scanners drop the separator after the batch, which then runs on into the expiry. A real batch may end in the same
 * digits, so this is only a second reading, for the user to choose.
 */
export function otherReadingOf(
  { batch = "", expiry }: PackCode,
  today: Day,
): { batch: string; expiry: Day } | undefined {
  const [, shorter, digits] = /^(.+?)17(\d\d(?:0[1-9]|1[0-2])[0-3]\d)(?:21.+)?$/.exec(batch) ?? [];
  const date = !expiry && digits && codedExpiry(digits, today);
  return shorter && date ? { batch: shorter, expiry: date } : undefined;
}
