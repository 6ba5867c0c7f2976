import { View } from "react-native";
import { FilterMenu } from "../controls/FilterMenu";
import { sortBy } from "@equine/domain/common/lists";
import { useTexts } from "@/hooks/useWords";
import type { Option } from "../controls/option";
import { SearchBox } from "../controls/SearchBox";

const TEXTS = { filter: ["Filtrar", "Filter"], all: ["Todo", "All"] } as const;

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

/** A search box, beside a menu of the kinds to narrow a list by. */
export const Finder = <Kind extends string>({ label, kinds, value: { query, kind }, onChange }: FinderProps<Kind>) => {
  const t = useTexts(TEXTS);
  return (
    <View className="max-w-[640px] shrink grow flex-row items-center gap-1">
      <View className="flex-1">
        <SearchBox label={label} value={query} onChange={(typed) => onChange({ query: typed, kind })} />
      </View>
      <View className="max-w-[45%]">
        <FilterMenu<Kind | "">
          label={t("filter")}
          options={[{ value: "", label: t("all") }, ...sortBy(kinds, (option) => option.label)]}
          value={kind ?? ""}
          onChange={(chosen) => onChange({ query, kind: chosen || undefined })}
        />
      </View>
    </View>
  );
};
