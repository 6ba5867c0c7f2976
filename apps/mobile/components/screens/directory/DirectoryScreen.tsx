import { useState } from "react";
import { View } from "react-native";
import { Button } from "@/components/commons/controls/Button";
import { Segmented } from "@/components/commons/controls/Segmented";
import { EmptyState } from "@/components/commons/EmptyState";
import { SectionScreen } from "@/components/commons/layout/SectionScreen";
import { AddRow } from "@/components/commons/lists/AddRow";
import { LongList } from "@/components/commons/lists/LongList";
import { useRings } from "@/components/screens/history/useRings";
import { useMayOpen, useNavigate } from "@/hooks/useNavigate";
import type { Nameable } from "@/hooks/useRecordOptions";
import { useTexts } from "@/hooks/useWords";
import { DIRECTORY_ICONS, DirectoryRow, DirectorySearchBox, NoMatch, useDirectory } from "./DirectorySearch";

const TEXTS = {
  horse: ["Caballos", "Horses"],
  client: ["Clientes", "Clients"],
  yard: ["Cuadras", "Yards"],
  search: ["Nombre, teléfono o chip", "Name, phone or chip"],
  horseAdd: ["Añadir caballo", "Add horse"],
  clientAdd: ["Añadir cliente", "Add client"],
  yardAdd: ["Añadir cuadra", "Add yard"],
  import: ["Importar desde una hoja de cálculo", "Import from a spreadsheet"],
  empty: [
    "Aún no hay nada aquí. Basta un nombre para empezar.",
    "There is nothing here yet. A name is enough to start.",
  ],
} as const;

const FORMS = { horse: "HorseForm", client: "ClientForm", yard: "YardForm" } as const;

/** Lists one kind at a time, and searches all three at once. */
export const DirectoryScreen = () => {
  const t = useTexts(TEXTS);
  const { open } = useNavigate();
  const mayOpen = useMayOpen();
  const ringOf = useRings();
  const [kind, setKind] = useState<Nameable>("horse");
  const [query, setQuery] = useState("");
  const isSearching = query.trim() !== "";
  const entries = useDirectory(query);
  const form = FORMS[kind];
  return (
    <SectionScreen list title={t(kind)}>
      <View className="gap-2.5 px-4 pb-2.5">
        <DirectorySearchBox label={t("search")} value={query} onChange={setQuery} />
        <Segmented
          label={t(kind)}
          value={isSearching ? undefined : kind}
          onChange={(chosen: Nameable) => (setQuery(""), setKind(chosen))}
          options={(["horse", "client", "yard"] as const).map((value) => ({ value, label: t(value) }))}
        />
      </View>
      <LongList
        cards
        key={kind}
        items={isSearching ? entries : entries?.filter((entry) => entry.kind === kind)}
        keyOf={({ id }) => id}
        header={
          !isSearching &&
          mayOpen(form) && (
            <AddRow icon={DIRECTORY_ICONS[kind]} label={t(`${kind}Add`)} onPress={() => open(form, {})} />
          )
        }
        empty={isSearching ? <NoMatch query={query} /> : <EmptyState picture="horses" hint={t("empty")} />}
        footer={
          entries?.length === 0 &&
          !isSearching &&
          mayOpen("Import") && <Button kind="outline" label={t("import")} onPress={() => open("Import")} />
        }
        renderItem={(entry) => <DirectoryRow entry={entry} ringOf={ringOf} />}
      />
    </SectionScreen>
  );
};
