import { matcher } from "@equine/domain/common/search";
import { useState } from "react";
import { useTexts } from "@/hooks/useWords";
import { lazyScreen } from "@/utils/route";
import { Button } from "../controls/Button";
import { SearchBox } from "../controls/SearchBox";
import { EmptyState } from "../EmptyState";
import { Icon } from "../Icon";
import { Sheet } from "../layout/Sheet";
import { AddRow } from "./AddRow";
import { ListRow } from "./ListRow";
import type { LongListProps } from "./LongList";

const TEXTS = {
  search: ["Buscar", "Search"],
  create: ["Añadir «{{name}}»", "Add “{{name}}”"],
  nothing: ["No hay nada con ese nombre.", "Nothing has that name."],
  typeToAdd: ["Escribe un nombre para añadirlo.", "Type a name to add it."],
  done: ["Listo", "Done"],
} as const;

export interface PickerOption {
  id: string;
  title: string;
  detail?: string;
  /** Not shown, but found: a chip, a phone or a tax id. */
  codes?: readonly string[];
}

// Today can open a picker, and the list's code is too large to load before the first screen.
const { Screen: OptionList } = lazyScreen<LongListProps<PickerOption>>(
  async () => (await import("./LongList")).LongList,
);

export interface PickerSheetProps {
  title: string;
  options: readonly PickerOption[] | undefined;
  selected?: readonly string[];
  /** Stays open, for ticking several. */
  many?: boolean;
  onPick(id: string): unknown;
  /** Makes a record of the typed name and returns its id, which is then picked. */
  onCreate?(name: string): Promise<string>;
  onClose(): void;
}

export const PickerSheet = ({ title, options, selected = [], many, onPick, onCreate, onClose }: PickerSheetProps) => {
  const t = useTexts(TEXTS);
  const [query, setQuery] = useState("");
  const name = query.trim();
  const matches = matcher(query);
  const pick = (id: string) => {
    if (!many) onClose();
    return onPick(id);
  };
  const mark = (id: string) =>
    selected.includes(id) ? (
      <Icon name={many ? "checkbox-marked" : "check"} colour="brand" size={28} />
    ) : (
      many && <Icon name="checkbox-blank-outline" colour="edge" size={28} />
    );
  return (
    <Sheet tall title={title} onClose={onClose}>
      <SearchBox label={t("search")} value={query} onChange={setQuery} />
      <OptionList
        flush
        items={options?.filter((option) => matches(`${option.title} ${option.detail ?? ""}`, option.codes))}
        keyOf={({ id }) => id}
        renderItem={({ id, codes: _, ...option }) => (
          <ListRow {...option} checked={many && selected.includes(id)} end={mark(id)} onPress={() => pick(id)} />
        )}
        empty={
          onCreate && name ? undefined : <EmptyState picture="notFound" hint={t(onCreate ? "typeToAdd" : "nothing")} />
        }
        footer={
          onCreate &&
          name !== "" && (
            <AddRow icon="plus" label={t("create", { name })} onPress={async () => pick(await onCreate(name))} />
          )
        }
      />
      {many && <Button label={t("done")} onPress={onClose} />}
    </Sheet>
  );
};
