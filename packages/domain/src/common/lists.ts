export function groupBy<T, K>(items: Iterable<T>, keyOf: (item: T) => K): Map<K, T[]> {
  const groups = new Map<K, T[]>();
  for (const item of items) addTo(groups, keyOf(item), item);
  return groups;
}

export function addTo<T, K>(groups: Map<K, T[]>, key: K, item: T): void {
  const group = groups.get(key);
  if (group) group.push(item);
  else groups.set(key, [item]);
}

export function sortBy<T>(items: Iterable<T>, keyOf: (item: T) => string | number, order: "asc" | "desc" = "asc"): T[] {
  const sign = order === "asc" ? 1 : -1;
  return Array.from(items, (item) => ({ item, key: keyOf(item) }))
    .sort((a, b) => (a.key < b.key ? -sign : a.key > b.key ? sign : 0))
    .map(({ item }) => item);
}

export const unique = <T>(items: Iterable<T>): T[] => [...new Set(items)];

export const byId = <T extends { id: string }>(items: readonly T[]): Map<string, T> =>
  new Map(items.map((item) => [item.id, item]));

export function chunks<T>(items: readonly T[], size: number): T[][] {
  return Array.from({ length: Math.ceil(items.length / size) }, (_, at) => items.slice(at * size, (at + 1) * size));
}

export const toggled = <T>(items: readonly T[], item: T): T[] =>
  items.includes(item) ? items.filter((other) => other !== item) : [...items, item];

export function filterKeys<T>(object: Record<string, T>, keep: (key: string, value: T) => boolean): Record<string, T> {
  // This runs several times for every write. A plain loop avoids allocating the arrays that `Object.entries` would.
  const kept: Record<string, T> = {};
  for (const key of Object.keys(object)) if (key !== "__proto__" && keep(key, object[key]!)) kept[key] = object[key]!;
  return kept;
}

/** The value that `cache` holds under a key. It is worked out and stored the first time. */
export function remembered<K, V>(
  cache: { get(key: K): V | undefined; set(key: K, value: V): unknown },
  key: K,
  workOut: () => V,
): V {
  let value = cache.get(key);
  if (value === undefined) cache.set(key, (value = workOut()));
  return value;
}
