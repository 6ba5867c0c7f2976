import { matcher } from "@equine/domain/common/search";
import { isAntibiotic } from "@equine/domain/kit/choices";
import { type ProductStock, stockByProduct } from "@equine/domain/kit/stock/stock";
import { useState } from "react";
import { View } from "react-native";
import { Button } from "@/components/commons/controls/Button";
import { SearchBox } from "@/components/commons/controls/SearchBox";
import { Segmented } from "@/components/commons/controls/Segmented";
import { EmptyState } from "@/components/commons/EmptyState";
import { SectionScreen } from "@/components/commons/layout/SectionScreen";
import { ListRow } from "@/components/commons/lists/ListRow";
import { LongList } from "@/components/commons/lists/LongList";
import { Pill } from "@/components/commons/Pill";
import { Row } from "@/components/commons/Row";
import { useNavigate } from "@/hooks/useNavigate";
import { useRecords } from "@/hooks/useRecords";
import { useToday } from "@/hooks/useToday";
import { useTexts, useWords } from "@/hooks/useWords";
import { useKitWording } from "./kitWording";
import { ExpiryPill } from "./stock/ExpiryPill";

const TEXTS = {
  search: ["Medicamento o lote", "Medicine or batch"],
  show: ["Mostrar", "Show"],
  all: ["Todo", "All"],
  low: ["Queda poco", "Running low"],
  expiring: ["Caduca", "Expiring"],
  out: ["Agotado", "Out of stock"],
  batches_other: ["{{count}} lotes", "{{count}} batches"],
  scan: ["Escanear", "Scan"],
  prescriptions: ["Recetas", "Prescriptions"],
  reports: ["Informes", "Reports"],
  emptyTitle: ["El botiquín está vacío", "The kit is empty"],
  empty: [
    "Escanea una caja: el lote y la caducidad se rellenan solos.",
    "Scan a box: its batch and expiry fill themselves in.",
  ],
  none: ["No hay nada en esta lista.", "There is nothing in this list."],
} as const;

const FILTERS = ["all", "low", "expiring"] as const;

const StockRow = ({ stock }: { stock: ProductStock }) => {
  const t = useTexts(TEXTS);
  const words = useWords();
  const wording = useKitWording();
  const { open } = useNavigate();
  const { medicine, batches, usable, low } = stock;
  const [first] = batches;
  return (
    <ListRow
      icon={medicine.unit === "millilitres" || medicine.unit === "doses" ? "needle" : "pill"}
      iconTint={isAntibiotic(medicine) ? "lilac" : "mint"}
      title={medicine.name}
      detail={batches.length > 1 ? t("batches", { count: batches.length }) : first && wording.batch(first)}
      amount={wording.amount(usable, medicine.unit)}
      onPress={() =>
        medicine.id ? open("Product", { productId: medicine.id }) : first && open("Product", { drug: first.drug })
      }
    >
      <View className="flex-row flex-wrap gap-1 pt-0.5">
        {low && <Pill tone="watch" label={t(usable > 0 ? "low" : "out")} />}
        {first && <ExpiryPill item={first} />}
        {isAntibiotic(medicine) && <Pill tone="info" label={words.field("antibiotic")} />}
      </View>
    </ListRow>
  );
};

export const KitScreen = () => {
  const t = useTexts(TEXTS);
  const words = useWords();
  const { open } = useNavigate();
  const today = useToday();
  const [query, setQuery] = useState("");
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>("all");
  const stocks = useRecords((read) => stockByProduct(read, today), [today]);
  const matches = matcher(query);
  const shown = stocks?.filter(
    (stock) =>
      (filter === "all" || stock[filter]) &&
      matches([stock.medicine.name, stock.medicine.substance, ...stock.batches.map(({ batch }) => batch)].join(" ")),
  );
  const header = (
    <>
      <Row>
        <Button grow kind="outline" icon="file-sign" label={t("prescriptions")} onPress={() => open("Prescriptions")} />
        <Button grow kind="outline" icon="table" label={t("reports")} onPress={() => open("KitReport", {})} />
      </Row>
      <SearchBox label={t("search")} value={query} onChange={setQuery} />
      <Segmented
        label={t("show")}
        value={filter}
        onChange={setFilter}
        options={FILTERS.map((value) => ({ value, label: t(value) }))}
      />
    </>
  );
  return (
    <SectionScreen list title={words.value("kit")}>
      <LongList
        items={shown}
        keyOf={({ key }) => key}
        renderItem={(stock) => <StockRow stock={stock} />}
        header={header}
        empty={
          stocks?.length ? (
            <EmptyState picture="kit" hint={t("none")} />
          ) : (
            <EmptyState picture="kit" title={t("emptyTitle")} hint={t("empty")} />
          )
        }
      />
      <View className="px-4 py-2">
        <Button icon="data-matrix-scan" label={t("scan")} onPress={() => open("ScanMedicine", {})} />
      </View>
    </SectionScreen>
  );
};
