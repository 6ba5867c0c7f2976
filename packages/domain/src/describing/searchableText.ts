import type { TimelineItem } from "../history/timeline";
import type { Language } from "../language/phrases";
import { analyteName } from "../records/lab/analytes";
import { zoneName } from "../records/zones";
import { wordFor } from "../registry/vocabulary";

const NOT_WORDS = /^id$|Ids?$|Uris?$|At$|^at$|By$/;

function wordsIn(value: unknown, language: Language): string[] {
  if (typeof value === "string") return [wordFor("value", value, language) ?? value];
  if (typeof value !== "object" || value === null) return [];
  return Object.entries(value).flatMap(([field, inner]) => {
    if (field === "analyte" || field === "zone")
      return (field === "zone" ? zoneName : analyteName)(String(inner), language);
    return NOT_WORDS.test(field) ? [] : wordsIn(inner, language);
  });
}

/** Every word of an entry as the user reads it, whichever subject it belongs to. */
export const searchableText = ({ entity, record, doses }: TimelineItem, language: Language): string =>
  [wordFor("entity", entity, language), ...wordsIn([record, doses], language)].join(" ");
