import { sortBy } from "@equine/domain/common/lists";
import { fold, matcher } from "@equine/domain/common/search";
import { dotted } from "@equine/domain/language/formats";
import { useState } from "react";
import { View } from "react-native";
import { SearchBox } from "@/components/commons/controls/SearchBox";
import { EmptyState } from "@/components/commons/EmptyState";
import { Screen } from "@/components/commons/layout/Screen";
import { AddRow } from "@/components/commons/lists/AddRow";
import { ListRow } from "@/components/commons/lists/ListRow";
import { LongList } from "@/components/commons/lists/LongList";
import { RowGroup } from "@/components/commons/lists/RowGroup";
import { Text } from "@/components/commons/Text";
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
  const header = (
    <>
      <RowGroup>
        <AddRow icon="tag-outline" label={t("add")} onPress={() => open("CatalogItem", {})} />
        <ListRow icon="percent-outline" iconTint="butter" title={t("reprice")} onPress={() => open("Reprice")} />
        {mayOpen("TierNames") && (
          <ListRow
            icon="tag-text-outline"
            iconTint="powder"
            title={words.field("tierNames")}
            onPress={() => open("TierNames")}
          />
        )}
      </RowGroup>
    </>
  );
  return (
    <Screen list title={t("title")} subtitle={t("beforeVat")}>
      <View className="px-4 pb-2.5">
        <SearchBox label={t("search")} value={query} onChange={setQuery} />
      </View>
      <LongList
        header={header}
        items={items?.filter(({ name, category }) => matches(`${name} ${words.value(category)}`))}
        keyOf={({ id }) => id}
        empty={<EmptyState picture="notFound" hint={t("nothing")} />}
        renderItem={({ id, name, category, prices, archived }) => (
          <ListRow
            title={name}
            titleColour={archived ? "muted" : "ink"}
            detail={dotted(
              words.value(category),
              archived && words.field("archived"),
              prices.length === 0 && t("unpriced"),
            )}
            onPress={() => open("CatalogItem", { itemId: id })}
          >
            {prices.length > 0 && (
              <Text variant="caption" colour="ink">
                {dotted(
                  ...prices.map(
                    (price, at) => price !== null && `${tierName(at + 1)}\u00a0${words.format.money(price)}`,
                  ),
                )}
              </Text>
            )}
          </ListRow>
        )}
      />
    </Screen>
  );
};
