import { byId, sortBy } from "../common/lists";
import { fold } from "../common/search";
import { dotted } from "../language/formats";
import type { Stored } from "../model/entities";
import type { Reader } from "../model/rules";

export interface DirectoryEntry {
  kind: "horse" | "client" | "yard";
  id: string;
  name: string;
  detail: string;
  horse?: Stored<"horse">;
  /** The entry's own record, or a horse's owner and yard. */
  client?: Stored<"client">;
  yard?: Stored<"yard">;
  /** In lower case and without accents, like `words`. */
  key: string;
  words: string;
  /** Its chip and life number, or its phone. */
  digits: string;
}

const digitsOf = (text = "") => text.replace(/\D/g, "");

// Removing accents and case is the slow part of indexing. The result is cached by record, which works because an
// unchanged record stays the same object.
const foldedNames = new WeakMap<object, string>();
function keyOf(record: { name: string } | undefined): string {
  if (!record) return "";
  let key = foldedNames.get(record);
  if (key === undefined) foldedNames.set(record, (key = fold(record.name)));
  return key;
}

// A store hands out the same lists until something changes, so the index is built once and not for each search.
const indexes = new WeakMap<object, { clients: object; yards: object; entries: DirectoryEntry[] }>();

/** Every horse, client and yard, by name. */
export async function directoryOf(read: Reader): Promise<DirectoryEntry[]> {
  const [horses, clients, yards] = await Promise.all([read.list("horse"), read.list("client"), read.list("yard")]);
  const kept = indexes.get(horses);
  if (kept?.clients === clients && kept.yards === yards) return kept.entries;
  const [clientOf, yardOf] = [byId(clients), byId(yards)];
  const contact = (kind: "client" | "yard") => (record: Stored<"client"> | Stored<"yard">) => {
    const { id, name, phone, address } = record;
    const key = keyOf(record);
    return { kind, [kind]: record, id, name, key, words: key, detail: dotted(phone, address), digits: digitsOf(phone) };
  };
  const entries: DirectoryEntry[] = [
    ...horses.map((horse) => {
      const [owner, yard] = [clientOf.get(horse.clientId ?? ""), yardOf.get(horse.yardId ?? "")];
      const key = keyOf(horse);
      return {
        kind: "horse" as const,
        id: horse.id,
        name: horse.name,
        horse,
        client: owner,
        yard,
        key,
        detail: dotted(owner?.name, yard?.name),
        words: `${key} ${keyOf(owner)} ${keyOf(yard)} ${horse.ueln?.toLowerCase() ?? ""}`,
        digits: horse.chipNo ?? "",
      };
    }),
    ...clients.map(contact("client")),
    ...yards.map(contact("yard")),
  ];
  const sorted = sortBy(entries, ({ key }) => key);
  indexes.set(horses, { clients, yards, entries: sorted });
  return sorted;
}

/** Names that start with the query come first, then names that hold it, then those found by their owner or yard. */
export function searchDirectory(directory: readonly DirectoryEntry[], query: string): DirectoryEntry[] {
  const words = fold(query).split(/\s+/).filter(Boolean);
  const typed = words.join(" ");
  const digits = /^[\d\s+().-]+$/.test(query) ? digitsOf(query.replace(/^\s*(\+|00)34/, "")) : "";
  const ranks: DirectoryEntry[][] = [[], [], []];
  for (const entry of directory) {
    const isFound =
      (digits !== "" && entry.digits.includes(digits)) ||
      words.every((word) => entry.words.includes(word) || entry.digits.includes(word));
    if (isFound) ranks[entry.key.startsWith(typed) ? 0 : entry.key.includes(typed) ? 1 : 2]?.push(entry);
  }
  return ranks.flat();
}
