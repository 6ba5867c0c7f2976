/** A record's fields as a form holds them: as text, and empty where there is no value or no record yet. */
export const textsOf = <const Name extends string>(
  record: Partial<Record<NoInfer<Name>, unknown>> | undefined,
  names: readonly Name[],
) => Object.fromEntries(names.map((name) => [name, String(record?.[name] ?? "")])) as Record<NoInfer<Name>, string>;
