import { sortBy } from "@equine/domain/common/lists";
import { fold, matcher } from "@equine/domain/common/search";
import { dotted } from "@equine/domain/language/formats";
import type { Stored } from "@equine/domain/model/entities";
import { useState } from "react";
import { View } from "react-native";
import { Button } from "@/components/commons/controls/Button";
import { SearchBox } from "@/components/commons/controls/SearchBox";
import { EmptyState } from "@/components/commons/EmptyState";
import { Screen } from "@/components/commons/layout/Screen";
import { ListRow } from "@/components/commons/lists/ListRow";
import { LongList } from "@/components/commons/lists/LongList";
import type { Column } from "@/components/commons/table/columns";
import { Table } from "@/components/commons/table/Table";
import { TablePage } from "@/components/commons/table/TablePage";
import { useIsWide } from "@/hooks/useIsWide";
import { useMayOpen, useNavigate } from "@/hooks/useNavigate";
import { useRecords } from "@/hooks/useRecords";
import { useTexts, useWords } from "@/hooks/useWords";
import { useTierName } from "./useTierName";

const TEXTS = {
  title: ["Catálogo y precios", "Catalogue and prices"],
  beforeVat: ["Precios sin IVA", "Prices before VAT"],
  search: ["Buscar", "Search"],
  add: ["Añadir servicio", "Add service"],
  reprice: ["Cambiar todos los precios", "Change all prices"],
  unpriced: ["sin precio", "no price"],
  nothing: ["No hay nada con ese nombre.", "Nothing has that name."],
} as const;

type Item = Stored<"catalogItem">;

export const CatalogScreen = () => {
  const t = useTexts(TEXTS);
  const words = useWords();
  const { open } = useNavigate();
  const mayOpen = useMayOpen();
  const tierName = useTierName();
  const [query, setQuery] = useState("");
  const items = useRecords(async (read) =>
    sortBy(
      await read.list("catalogItem"),
      ({ archived, prices, name }) => `${archived ? 2 : prices.length > 0 ? 0 : 1}${fold(name)}`,
    ),
  );
  const matches = matcher(query);
  const isWide = useIsWide();
  const shown = items?.filter(({ name, category }) => matches(`${name} ${words.value(category)}`));
  const empty = <EmptyState picture="notFound" hint={t("nothing")} />;
  const openItem = ({ id }: Item) => open("CatalogItem", { itemId: id });
  const notesOn = ({ archived, prices }: Item) =>
    dotted(archived && words.field("archived"), prices.length === 0 && t("unpriced"));
  const columns: Column<Item>[] = [
    { title: words.field("name"), share: 2.5, cell: ({ name }) => name, detail: notesOn, sortKey: ({ name }) => name },
    {
      title: words.field("category"),
      share: 1.4,
      cell: ({ category }) => words.value(category),
      sortKey: ({ category }) => words.value(category),
    },
    ...[0, 1, 2].map((at): Column<Item> => ({
      title: tierName(at + 1),
      figure: true,
      cell: ({ prices }) => (prices[at] ? words.format.money(prices[at]) : ""),
      sortKey: ({ prices }) => (prices[at] ? Number(prices[at]) : undefined),
    })),
  ];
  const add = <Button icon="plus" label={t("add")} onPress={() => open("CatalogItem", {})} />;
  return (
    <Screen
      list
      width="whole"
      title={t("title")}
      subtitle={t("beforeVat")}
      actions={isWide && add}
      footer={!isWide && add}
      menu={[
        { label: t("reprice"), icon: "percent-outline", onPress: () => open("Reprice") },
        mayOpen("TierNames") && {
          label: words.field("tierNames"),
          icon: "tag-text-outline",
          onPress: () => open("TierNames"),
        },
      ]}
    >
      <View className="px-4 pb-2.5">
        <SearchBox label={t("search")} value={query} onChange={setQuery} />
      </View>
      {isWide ? (
        <TablePage>
          <Table
            label={t("title")}
            rows={shown}
            keyOf={({ id }) => id}
            columns={columns}
            onOpen={openItem}
            empty={empty}
          />
        </TablePage>
      ) : (
        <LongList
          items={shown}
          keyOf={({ id }) => id}
          empty={empty}
          renderItem={(item) => {
            const [first, ...others] = item.prices;
            const tiers = others.map(
              (price, at) => price !== null && `${tierName(at + 2)}\u00a0${words.format.money(price)}`,
            );
            return (
              <ListRow
                title={item.name}
                titleColour={item.archived ? "muted" : "ink"}
                detail={dotted(words.value(item.category), notesOn(item), ...tiers)}
                amount={first ? words.format.money(first) : undefined}
                onPress={() => openItem(item)}
              />
            );
          }}
        />
      )}
    </Screen>
  );
};
