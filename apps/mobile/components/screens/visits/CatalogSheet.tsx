import { priceAt } from "@equine/domain/clinic/catalog";
import { sortBy } from "@equine/domain/common/lists";
import { fold } from "@equine/domain/common/search";
import { dotted } from "@equine/domain/language/formats";
import { type PickerOption, PickerSheet, type PickerSheetProps } from "@/components/commons/lists/PickerSheet";
import { countUse, useHabits } from "@/context/habits";
import { useRecords } from "@/hooks/useRecords";
import { useWords } from "@/hooks/useWords";

/**
 * The items picked most on this device come first, then those with a price, which somebody has used. An archived one
 * is left out unless it is `alreadyChosen`, when it must show so that it can be taken off.
 */
export function useCatalogOptions(alreadyChosen: readonly string[] = []): PickerOption[] | undefined {
  const words = useWords();
  const uses = useHabits((habits) => habits.itemUses);
  const items = useRecords((read) => read.list("catalogItem"))?.filter(
    ({ id, archived }) => !archived || alreadyChosen.includes(id),
  );
  if (!items) return undefined;
  const byName = sortBy(items, ({ prices, name }) => `${prices.length > 0 ? 0 : 1}${fold(name)}`);
  return sortBy(byName, ({ id }) => uses[id] ?? 0, "desc").map((item) => {
    const price = priceAt(item, 1);
    return {
      id: item.id,
      title: item.name,
      detail: dotted(words.value(item.category), price && words.format.money(price)),
    };
  });
}

export const CatalogSheet = ({ onPick, onClose }: Pick<PickerSheetProps, "onPick" | "onClose">) => (
  <PickerSheet
    title={useWords().entity("serviceLine")}
    options={useCatalogOptions()}
    onPick={(id) => (countUse(id), onPick(id))}
    onClose={onClose}
  />
);
