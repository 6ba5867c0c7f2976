import { isAntibiotic } from "@equine/domain/kit/choices";
import type { ProductStock } from "@equine/domain/kit/stock/stock";
import { dotted } from "@equine/domain/language/formats";
import type { ReactElement } from "react";
import { View } from "react-native";
import { IconTile } from "@/components/commons/IconTile";
import { ListRow } from "@/components/commons/lists/ListRow";
import { LongList } from "@/components/commons/lists/LongList";
import { Pill } from "@/components/commons/Pill";
import type { Column } from "@/components/commons/table/columns";
import { Table } from "@/components/commons/table/Table";
import { TablePage } from "@/components/commons/table/TablePage";
import { useIsWide } from "@/hooks/useIsWide";
import { useNavigate } from "@/hooks/useNavigate";
import { useTexts, useWords } from "@/hooks/useWords";
import { useKitWording } from "../kitWording";
import { useExpiryPill } from "./ExpiryPill";

const TEXTS = {
  low: ["Queda poco", "Running low"],
  out: ["Agotado", "Out of stock"],
  batches_other: ["{{count}} lotes", "{{count}} batches"],
  medicine: ["Medicamento", "Medicine"],
  warnings: ["Avisos", "Warnings"],
  left: ["Quedan", "Left"],
} as const;

interface StockListProps {
  stocks: readonly ProductStock[] | undefined;
  empty: ReactElement;
}

const StockIcon = ({ medicine }: Pick<ProductStock, "medicine">) => (
  <IconTile
    icon={medicine.unit === "millilitres" || medicine.unit === "doses" ? "needle" : "pill"}
    tint={isAntibiotic(medicine) ? "lilac" : "mint"}
  />
);

/** The kit by product: rows on a phone, and a table on a wide screen. */
export const StockList = ({ stocks, empty }: StockListProps) => {
  const t = useTexts(TEXTS);
  const { field, format, value } = useWords();
  const wording = useKitWording();
  const expiryPill = useExpiryPill();
  const { open } = useNavigate();
  const isWide = useIsWide();
  const openProduct = ({ medicine, batches: [first] }: ProductStock) =>
    medicine.id ? open("Product", { productId: medicine.id }) : first && open("Product", { drug: first.drug });
  const amountOf = ({ usable, medicine }: ProductStock) => wording.amount(usable, medicine.unit);
  const several = ({ batches }: ProductStock) => batches.length > 1 && t("batches", { count: batches.length });
  const kindOf = ({ medicine }: ProductStock) => isAntibiotic(medicine) && field("antibiotic");
  // The more pressing comes first, since a phone's row has room for one.
  const warningsOf = ({ batches: [first], low, usable }: ProductStock) =>
    [first && expiryPill(first), low && ({ tone: "watch", label: t(usable > 0 ? "low" : "out") } as const)].flatMap(
      (pill) => pill || [],
    );

  if (!isWide)
    return (
      <LongList
        items={stocks}
        keyOf={({ key }) => key}
        empty={empty}
        renderItem={(stock) => (
          <ListRow
            start={<StockIcon medicine={stock.medicine} />}
            title={stock.medicine.name}
            detail={several(stock) || (stock.batches[0] && wording.batch(stock.batches[0]))}
            detailLines={1}
            amount={amountOf(stock)}
            amountColour={stock.low ? "alarm-deep" : "ink"}
            pill={warningsOf(stock)[0]}
            onPress={() => openProduct(stock)}
          />
        )}
      />
    );
  const columns: Column<ProductStock>[] = [
    {
      title: t("medicine"),
      share: 2.6,
      start: ({ medicine }) => <StockIcon medicine={medicine} />,
      cell: ({ medicine }) => medicine.name,
      detail: (stock) => dotted(stock.medicine.substance, kindOf(stock)),
      sortKey: ({ medicine }) => medicine.name,
    },
    { title: field("batch"), from: 860, cell: (stock) => several(stock) || stock.batches[0]?.batch },
    {
      title: field("expiry"),
      share: 1.2,
      cell: ({ batches: [first] }) => first?.expiry && format.day(first.expiry),
      sortKey: ({ batches }) => batches[0]?.expiry,
    },
    {
      title: t("warnings"),
      share: 1.4,
      cell: (stock) => (
        <View className="max-w-full flex-row flex-wrap gap-1">
          {warningsOf(stock).map((pill) => (
            <Pill key={pill.label} {...pill} />
          ))}
        </View>
      ),
      sortKey: (stock) => warningsOf(stock)[0]?.label,
    },
    { title: t("left"), figure: true, cell: amountOf, sortKey: ({ usable }) => usable },
  ];
  return (
    <TablePage>
      <Table
        label={value("kit")}
        rows={stocks}
        keyOf={({ key }) => key}
        columns={columns}
        onOpen={openProduct}
        empty={empty}
      />
    </TablePage>
  );
};
