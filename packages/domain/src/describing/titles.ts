const TITLE_FIELDS = ["number", "name", "displayName", "drug", "type", "text"];
const TITLE_LENGTH = 80;

/** What a person would call the record, if it has anything like a name. */
export function titleOf(record: Record<string, unknown>): string | undefined {
  const title = TITLE_FIELDS.map((field) => record[field]).find((value) => typeof value === "string");
  return title && title.length > TITLE_LENGTH ? `${[...title].slice(0, TITLE_LENGTH).join("")}…` : title;
}
