// When a row is a record that the clinic already has.
import { dialled } from "../../common/phones";
import { compact, fold } from "../../common/search";
import type { EntityName } from "../../model/entities";

export type Fields = Record<string, unknown>;
export type Entry = Fields & { id: string };

export interface Identity {
  /** Fields that must all agree. */
  named: readonly string[];
  /** Codes that belong to one record. Namesakes with different codes are different records. */
  codes?: readonly string[];
  /** Other fields by which records are looked up. Any number of records may share their values. */
  sought?: readonly string[];
  /** Namesakes are one only under the same value of this field, or the same code. An import never changes it. */
  within?: string;
  /** A difference in one of these makes it doubtful that namesakes are one. */
  telling?: readonly string[];
  /** Agreement in one of these settles that doubt. */
  vouching?: readonly string[];
  /** The user is asked about doubts and offered the file's changes. Otherwise they are only told. */
  asks?: true;
}

/** In the order in which they are written, so that each finds those that it points to. */
export const IDENTITIES = {
  client: {
    named: ["name"],
    codes: ["taxId"],
    telling: ["name", "phone", "email", "address", "iban", "country"],
    vouching: ["phone", "email", "iban"],
    asks: true,
  },
  yard: { named: ["name"], codes: ["regaCode"] },
  horse: {
    named: ["name"],
    codes: ["chipNo", "ueln"],
    within: "clientId",
    telling: ["sex", "birthDate", "coat", "breed", "yardId"],
    asks: true,
  },
  ownershipShare: { named: ["horseId", "clientId"] },
  protocol: { named: ["horseId", "kind"] },
  timelineEntry: { named: ["horseId", "date", "text"] },
  openingDebt: { named: ["clientId", "reference"], sought: ["clientId"] },
  catalogItem: { named: ["name"] },
  kitItem: { named: ["drug", "batch"], telling: ["expiry"] },
} satisfies Partial<Record<EntityName, Identity>>;

export type Imported = keyof typeof IDENTITIES;

/** A text without its case, accents, spaces or punctuation. */
export const plain = (value: unknown): string => (typeof value === "string" ? compact(value) || value : "");

/** "Gil, Ana" and "Ana Gil" give the same. */
export const inAnyOrder = (name: unknown): string =>
  fold(String(name))
    .split(/[^\p{L}\p{N}]+/u)
    .sort()
    .join("") || String(name);

/** Punctuation is part of these values: 12.50 is not 125.0. */
const EXACT = ["email", "amount", "vatRate", "text"];
/** A phone may be written with its country's prefix or without. */
const NATIONAL_DIGITS = 9;

/** The form of a value in which two spellings of it are equal. */
export function spelling(record: Fields, name: string): string {
  const value = record[name];
  if (typeof value !== "string") return JSON.stringify(value) ?? "";
  if (name === "phone") return dialled(value).slice(-NATIONAL_DIGITS);
  return EXACT.includes(name) ? value : plain(value);
}

function isAmongOtherContacts(name: string, one: Fields, other: Fields): boolean {
  const contacts = typeof other.otherContacts === "string" ? other.otherContacts : "";
  if (name === "phone") return contacts.replace(/[ .()-]/g, "").includes(spelling(one, name));
  return name === "email" && contacts.split(/[\s,]+/).includes(spelling(one, name));
}

export interface Comparison {
  agreeing: string[];
  differing: string[];
}

/** Compares the values that both have. Lists, such as prices, are left to their importer. */
export function compare(fields: Fields, record: Fields): Comparison {
  const shared = Object.keys(fields).filter((name) => record[name] !== undefined && !Array.isArray(fields[name]));
  const agreeing = shared.filter(
    (name) => spelling(fields, name) === spelling(record, name) || isAmongOtherContacts(name, fields, record),
  );
  return { agreeing, differing: shared.filter((name) => !agreeing.includes(name)) };
}

/** `unrelated` needs no line: two owners' horses may well share a name. */
export type Likeness = "same" | "doubtful" | "other" | "unrelated";

export function likenessOf(identity: Identity, fields: Fields, record: Fields, comparison: Comparison): Likeness {
  const { codes = [], within, telling = [], vouching = [] } = identity;
  const agrees = (names: readonly string[]) => names.some((name) => comparison.agreeing.includes(name));
  const differs = (names: readonly string[]) => names.some((name) => comparison.differing.includes(name));
  if (agrees(codes) && !differs(codes)) return "same";
  if (within && differs([within])) return "unrelated";
  if (differs(codes)) return "other";
  if (within && fields[within] !== record[within]) return "doubtful";
  if (!differs(telling)) return "same";
  return agrees(vouching) && !differs(["name"]) ? "same" : "doubtful";
}
