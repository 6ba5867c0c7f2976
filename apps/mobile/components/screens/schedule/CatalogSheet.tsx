import { priceAt } from "@equine/domain/clinic/catalog";
import { sortBy } from "@equine/domain/common/lists";
import { fold } from "@equine/domain/common/search";
import { dotted } from "@equine/domain/language/formats";
import { PickerSheet, type PickerSheetProps } from "@/components/commons/PickerSheet";
import { useRecords } from "@/hooks/useRecords";
import { useWords } from "@/hooks/useWords";

/** Items that have a price have been used before, so they come first. */
export const CatalogSheet = (sheet: Pick<PickerSheetProps, "onPick" | "onClose">) => {
  const words = useWords();
  const items = useRecords(async (read) => (await read.list("catalogItem")).filter(({ archived }) => !archived));
  const options =
    items &&
    sortBy(items, ({ prices, name }) => `${prices.length > 0 ? 0 : 1}${fold(name)}`).map((item) => {
      const price = priceAt(item, 1);
      return {
        id: item.id,
        title: item.name,
        detail: dotted(words.value(item.category), price && words.format.money(price)),
      };
    });
  return <PickerSheet title={words.entity("serviceLine")} options={options} {...sheet} />;
};
