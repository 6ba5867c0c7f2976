import { useState } from "react";
import { View } from "react-native";
import { useIsWide } from "@/hooks/useIsWide";
import { useTexts } from "@/hooks/useWords";
import { Button } from "./Button";
import type { OptionsProps, OptionValue } from "./option";
import { SearchBox } from "./SearchBox";
import { Segmented } from "./Segmented";

const TEXTS = { stop: ["Dejar de buscar", "Stop searching"] } as const;

interface FilterBarProps<T> extends OptionsProps<T> {
  search: { label: string; value: string; onChange(text: string): void };
}

/** A list's filter and its search box, in one row. A phone has room for one at a time. */
export const FilterBar = <T extends OptionValue>({ search, ...filter }: FilterBarProps<T>) => {
  const t = useTexts(TEXTS);
  const isWide = useIsWide();
  const [isSearching, setSearching] = useState(false);
  const stop = () => (setSearching(false), search.onChange(""));
  if (!isWide && (isSearching || search.value !== ""))
    return (
      <SearchBox
        autoFocus
        {...search}
        after={<Button iconOnly kind="plain" icon="close" label={t("stop")} onPress={stop} />}
      />
    );
  return (
    <View className={`flex-row justify-between ${isWide ? "gap-3" : "gap-1"}`}>
      <View className="max-w-[480px] flex-1">
        <Segmented {...filter} />
      </View>
      {isWide ? (
        <View className="w-2/5 max-w-[360px]">
          <SearchBox {...search} />
        </View>
      ) : (
        <Button iconOnly kind="plain" icon="magnify" label={search.label} onPress={() => setSearching(true)} />
      )}
    </View>
  );
};
