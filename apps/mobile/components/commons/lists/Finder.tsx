import { sortBy } from "@equine/domain/common/lists";
import { useState } from "react";
import { useTexts } from "@/hooks/useWords";
import { Answers } from "../controls/Answers";
import { Button } from "../controls/Button";
import type { Option } from "../controls/option";
import { SearchBox } from "../controls/SearchBox";

const TEXTS = { filter: ["Filtrar", "Filter"] } as const;

export interface Search<Kind> {
  query: string;
  kind?: Kind | undefined;
}

interface FinderProps<Kind> {
  label: string;
  kinds: readonly Option<Kind>[];
  value: Search<Kind>;
  onChange(search: Search<Kind>): void;
}

/** A search box whose button unfolds the kinds to narrow a list by. Folding them away clears the choice. */
export const Finder = <Kind extends string>({ label, kinds, value: { query, kind }, onChange }: FinderProps<Kind>) => {
  const filter = useTexts(TEXTS)("filter");
  const [isOpen, setOpen] = useState(false);
  const toggle = () => (setOpen(!isOpen), onChange({ query }));
  const icon = isOpen ? "filter-off-outline" : "filter-outline";
  return (
    <>
      <SearchBox
        label={label}
        value={query}
        onChange={(typed) => onChange({ query: typed, kind })}
        after={<Button iconOnly kind="plain" icon={icon} label={filter} onPress={toggle} />}
      />
      {isOpen && (
        <Answers
          label={filter}
          options={sortBy(kinds, (option) => option.label)}
          value={kind ? [kind] : []}
          onChange={(tapped) => onChange({ query, kind: tapped === kind ? undefined : tapped })}
        />
      )}
    </>
  );
};
