// Names an act from the records that it is made of, as a person would: what was done, and to whom.
import { groupBy, unique } from "../common/lists";
import { dotted } from "../language/formats";
import { translator } from "../language/wording";
import type { EntityName } from "../model/entities";
import { wordFor } from "../registry/vocabulary";
import { describeValue, type Describing } from "./description";
import { titleOf } from "./titles";

export interface ActPart {
  entity: EntityName;
  record: Record<string, unknown>;
}

const TEXTS = { more: ["{{names}} y {{count}} más", "{{names}} and {{count}} more"] } as const;
/** An act is named after the first of these that it has, and otherwise after its first record. */
const HEADS: readonly EntityName[] = ["reproEvent", "examination", "treatment", "serviceLine", "visit"];
const NAMES_SHOWN = 3;

async function namesIn(parts: readonly ActPart[], field: string, context: Describing): Promise<string> {
  const named = parts.filter(({ record }) => record[field]);
  const names = unique(
    await Promise.all(named.map(({ entity, record }) => describeValue(entity, field, record[field], context))),
  ).filter(Boolean);
  const [shown, count] = [names.slice(0, NAMES_SHOWN).join(", "), names.length - NAMES_SHOWN];
  return count > 0 ? translator(TEXTS, context.language)("more", { names: shown, count }) : shown;
}

/** Such as "Tratamiento · Flunixino · Faraón". An act on no horse names its client or its yard. */
export async function titleOfAct(parts: readonly [ActPart, ...ActPart[]], context: Describing): Promise<string> {
  const head = HEADS.flatMap((name) => parts.find(({ entity }) => entity === name) ?? [])[0] ?? parts[0];
  const { entity, record } = head;
  const describe = async (field: string) => (record[field] ? describeValue(entity, field, record[field], context) : "");
  const title = titleOf(record);
  // An appointment's type is a listed value when a protocol booked it, and otherwise the user's own words.
  const what = title && title === record.type ? (wordFor("value", title, context.language) ?? title) : title;
  let whom = "";
  for (const field of entity === "horse" ? [] : ["horseId", "clientId", "yardId"])
    whom ||= await namesIn(parts, field, context);
  return dotted(
    wordFor("entity", entity, context.language),
    what ?? ((await describe("catalogItemId")) || (await describe("kind"))),
    whom,
    await describe("start"),
  );
}

/** Such as "Servicio (2), Tratamiento". */
export const contentsOfAct = (parts: readonly ActPart[], { language }: Describing): string =>
  [...groupBy(parts, ({ entity }) => entity)]
    .map(([entity, { length }]) => `${wordFor("entity", entity, language)}${length > 1 ? ` (${length})` : ""}`)
    .join(", ");
