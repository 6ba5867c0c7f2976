import { byId, sortBy } from "../common/lists";
import { indexMatcher, searchCodes, searchWords } from "../common/search";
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
  /** Its name, spelled for searching, like `words`. */
  key: string;
  words: string;
  codes: string;
}

type Coded = { name: string } & Partial<Record<"chipNo" | "ueln" | "phone" | "taxId" | "regaCode", string>>;

/** What finds a horse, a client or a yard besides its name. A tax id is absent for those who may not read it. */
export const codesOf = ({ chipNo, ueln, phone, taxId, regaCode }: Coded): string[] =>
  [chipNo, ueln, phone, taxId, regaCode].filter((code) => code !== undefined);

// Removing accents and case is the slow part of indexing. The result is cached by record, which works because an
// unchanged record stays the same object.
const foldedNames = new WeakMap<object, string>();
function keyOf(record: { name: string } | undefined): string {
  if (!record) return "";
  let key = foldedNames.get(record);
  if (key === undefined) foldedNames.set(record, (key = searchWords(record.name)));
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
    const codes = searchCodes(codesOf(record));
    return { kind, [kind]: record, id, name, key, words: key, detail: dotted(phone, address), codes };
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
        words: `${key} ${keyOf(owner)} ${keyOf(yard)}`,
        // These are stored with no separators, which spares thousands of horses the slower `searchCodes`.
        codes: codesOf(horse).join(" ").toLowerCase(),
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
  const typed = searchWords(query);
  const matches = indexMatcher(query);
  const ranks: DirectoryEntry[][] = [[], [], []];
  for (const entry of directory) {
    if (matches(entry.words, entry.codes))
      ranks[entry.key.startsWith(typed) ? 0 : entry.key.includes(typed) ? 1 : 2]?.push(entry);
  }
  return ranks.flat();
}
