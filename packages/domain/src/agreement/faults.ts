import { titleOf } from "../describing/titles";
import type { Row } from "../model/declaration";
import { type EntityName, keyOf } from "../model/entities";
import { wordFor } from "../registry/vocabulary";
import type { Snapshot } from "./snapshot";

/** What a rule found wrong. */
export interface Finding {
  /** One sentence, for the operator. */
  text: string;
  /** The records concerned, each as `entity/id`. */
  records: string[];
}

export interface Fault extends Finding {
  /** From 1 to 8. */
  rule: number;
}

type Concerned = { [E in EntityName]?: { id: string } | readonly { id: string }[] };

export const finding = (text: string, concerned: Concerned): Finding => ({
  text,
  records: Object.entries(concerned).flatMap(([entity, records]) =>
    [records ?? []].flat().map(({ id }) => keyOf(entity, id)),
  ),
});

export const nameOf = (books: Snapshot, entity: "horse" | "client", id: string | undefined): string =>
  books.find(entity, id)?.name ?? `an unknown ${entity}`;

export const kindOf = (entity: EntityName): string => (wordFor("entity", entity, "en") ?? entity).toLowerCase();

/** Such as `The service "Floating"`, to begin a sentence. */
export function theRecord(entity: EntityName, record: Row): string {
  const title = titleOf(record);
  return `The ${kindOf(entity)}${title ? ` ${JSON.stringify(title)}` : ""}`;
}

export const explainFault = ({ rule, text, records }: Fault): string => `Rule ${rule}: ${text} (${records.join(", ")})`;
