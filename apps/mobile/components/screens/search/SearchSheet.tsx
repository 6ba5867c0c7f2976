import { useEffect, useEffectEvent, useState } from "react";
import { ScrollView, View } from "react-native";
import { SearchBox } from "@/components/commons/controls/SearchBox";
import { Sheet } from "@/components/commons/layout/Sheet";
import { useKeys } from "@/hooks/useKeys";
import { navigationRef } from "@/hooks/useNavigate";
import { useTexts } from "@/hooks/useWords";
import type { Shortcut } from "@/types/feature";
import { ResultRows } from "./ResultRows";
import { type Result, useResults } from "./useResults";

const TEXTS = {
  title: ["Buscar", "Search"],
  what: ["Caballo, chip, cliente, factura, medicamento…", "Horse, chip, client, invoice, medicine…"],
} as const;

const STEPS: Record<string, number> = { ArrowDown: 1, ArrowUp: -1 };

export interface SearchSheetProps {
  sections: readonly Shortcut<() => void>[];
  onClose(): void;
}

/** The one search of a wide screen. The arrow keys move through what it finds, and Enter opens it. */
export const SearchSheet = ({ sections, onClose }: SearchSheetProps) => {
  const t = useTexts(TEXTS);
  const [{ query, at, isEntered }, setSearch] = useState({ query: "", at: 0, isEntered: false });
  const results = useResults(query, sections);
  const count = results?.shown.length ?? 0;
  const marked = results?.shown[Math.min(at, count - 1)];
  const choose = (result: Result) => {
    onClose();
    result.open();
  };
  useKeys(({ key, isTyping }) => {
    const step = STEPS[key];
    if (!step || !isTyping || count === 0) return false;
    setSearch({ query, at: (at + step + count) % count, isEntered: false });
    return true;
  });

  // A chip reader or a fast typist presses Enter before the last answer has come.
  const openMarked = useEffectEvent(() => marked && choose(marked));
  const isAnswered = isEntered && results?.isCurrent;
  useEffect(() => void (isAnswered && openMarked()), [isAnswered]);
  // An unknown chip offers screens of its own.
  const close = useEffectEvent(onClose);
  useEffect(() => navigationRef.addListener("state", () => close()), []);

  return (
    <Sheet tall title={t("title")} onClose={onClose}>
      <SearchBox
        autoFocus
        label={t("what")}
        value={query}
        onChange={(typed) => setSearch({ query: typed, at: 0, isEntered: false })}
        onSubmit={() => setSearch((search) => ({ ...search, isEntered: true }))}
      />
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-2 pb-4">
        <ResultRows query={query} results={results} marked={marked} onOpen={choose} />
      </ScrollView>
      <View role="status" aria-label={marked?.title} />
    </Sheet>
  );
};
