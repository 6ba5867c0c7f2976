import { matcher } from "@equine/domain/common/search";
import { searchTextOf, stockByProduct } from "@equine/domain/kit/stock/stock";
import { useState } from "react";
import { View } from "react-native";
import { Button } from "@/components/commons/controls/Button";
import { FilterBar } from "@/components/commons/controls/FilterBar";
import { SearchBox } from "@/components/commons/controls/SearchBox";
import { EmptyState } from "@/components/commons/EmptyState";
import { TotalTile } from "@/components/commons/figures/TotalTile";
import { SectionScreen } from "@/components/commons/layout/SectionScreen";
import { useSectionLinks } from "@/components/commons/layout/useSectionLinks";
import { useIsWide } from "@/hooks/useIsWide";
import { useLayout } from "@/hooks/useLayout";
import { useNavigate } from "@/hooks/useNavigate";
import { useRecords } from "@/hooks/useRecords";
import { useToday } from "@/hooks/useToday";
import { useTexts, useWords } from "@/hooks/useWords";
import { StockList } from "./stock/StockList";

const TEXTS = {
  search: ["Medicamento o lote", "Medicine or batch"],
  show: ["Mostrar", "Show"],
  all: ["Todo", "All"],
  low: ["Queda poco", "Running low"],
  expiring: ["Caduca", "Expiring"],
  scan: ["Escanear", "Scan a pack"],
  emptyTitle: ["El botiquín está vacío", "The kit is empty"],
  empty: [
    "Escanea una caja: el lote y la caducidad se rellenan solos.",
    "Scan a box: its batch and expiry fill themselves in.",
  ],
  none: ["No hay nada en esta lista.", "There is nothing in this list."],
} as const;

const FILTERS = ["all", "low", "expiring"] as const;

export const KitScreen = () => {
  const t = useTexts(TEXTS);
  const words = useWords();
  const { open } = useNavigate();
  const today = useToday();
  const [isWide, isDesk] = [useIsWide(), useLayout() === "desk"];
  const [query, setQuery] = useState("");
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>("all");
  const stocks = useRecords((read) => stockByProduct(read, today), [today]);
  const matches = matcher(query);
  const shown = stocks?.filter((stock) => (filter === "all" || stock[filter]) && matches(searchTextOf(stock)));
  const links = useSectionLinks("Kit");
  const scan = <Button icon="data-matrix-scan" label={t("scan")} onPress={() => open("ScanMedicine", {})} />;
  const countOf = (value: (typeof FILTERS)[number]) =>
    stocks?.filter((stock) => value === "all" || stock[value]).length;
  const search = { label: t("search"), value: query, onChange: setQuery };
  const filterBar = (
    <FilterBar
      label={t("show")}
      value={filter}
      onChange={setFilter}
      options={FILTERS.map((value) => ({ value, label: t(value) }))}
      search={search}
    />
  );
  return (
    <SectionScreen list tabs={filterBar} {...links} action={scan}>
      {isWide && (
        <View className="px-4 pb-3">
          {isDesk ? (
            <View className="flex-row items-center gap-3">
              <View role="radiogroup" aria-label={t("show")} className="flex-1 flex-row gap-3">
                {FILTERS.map((value) => (
                  <TotalTile
                    key={value}
                    label={t(value)}
                    figure={words.format.number(countOf(value) ?? 0)}
                    colour={value !== "all" && countOf(value) ? "alarm-deep" : "ink"}
                    chosen={value === filter}
                    onPress={() => setFilter(value)}
                  />
                ))}
              </View>
              <View className="w-1/4">
                <SearchBox {...search} />
              </View>
            </View>
          ) : (
            filterBar
          )}
        </View>
      )}
      <StockList
        stocks={shown}
        empty={
          stocks?.length ? (
            <EmptyState picture="notFound" hint={t("none")} />
          ) : (
            <EmptyState picture="kit" title={t("emptyTitle")} hint={t("empty")} />
          )
        }
      />
    </SectionScreen>
  );
};
