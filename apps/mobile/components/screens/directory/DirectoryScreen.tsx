import { useMemo, useState } from "react";
import { View } from "react-native";
import { Button } from "@/components/commons/controls/Button";
import { Tabs } from "@/components/commons/controls/Tabs";
import { EmptyState } from "@/components/commons/EmptyState";
import { SectionScreen } from "@/components/commons/layout/SectionScreen";
import { LongList } from "@/components/commons/lists/LongList";
import { Row } from "@/components/commons/Row";
import { useRings } from "@/components/screens/history/useRings";
import { useLayout } from "@/hooks/useLayout";
import { useMayOpen, useNavigate } from "@/hooks/useNavigate";
import type { Nameable } from "@/hooks/useRecordOptions";
import { useTexts } from "@/hooks/useWords";
import { DirectoryRow, DirectorySearchBox, NoMatch, useDirectory } from "./DirectorySearch";
import { DirectoryTable } from "./DirectoryTable";

const TEXTS = {
  title: ["Directorio", "Directory"],
  horse: ["Caballos", "Horses"],
  client: ["Clientes", "Clients"],
  yard: ["Cuadras", "Yards"],
  search: ["Nombre, teléfono o chip", "Name, phone or chip"],
  searchShort: ["Nombre o chip", "Name or chip"],
  filter: ["Filtrar", "Filter"],
  horseAdd: ["Añadir caballo", "Add horse"],
  clientAdd: ["Añadir cliente", "Add client"],
  yardAdd: ["Añadir cuadra", "Add yard"],
  import: ["Importar desde una hoja de cálculo", "Import from a spreadsheet"],
  empty: [
    "Aún no hay nada aquí. Basta un nombre para empezar.",
    "There is nothing here yet. A name is enough to start.",
  ],
} as const;

const KINDS = ["horse", "client", "yard"] as const;
const FORMS = { horse: "HorseForm", client: "ClientForm", yard: "YardForm" } as const;

/** Shows one kind at a time. A phone's search looks through all three at once, and a table's narrows that table. */
export const DirectoryScreen = () => {
  const t = useTexts(TEXTS);
  const { open } = useNavigate();
  const mayOpen = useMayOpen();
  const ringOf = useRings();
  const isPhone = useLayout() === "phone";
  const [kind, setKind] = useState<Nameable>("horse");
  const [query, setQuery] = useState("");
  const isSearching = query.trim() !== "";
  const isMixed = isSearching && isPhone;
  const entries = useDirectory(query);
  const shown = useMemo(
    () => (isMixed ? entries : entries?.filter((entry) => entry.kind === kind)),
    [entries, isMixed, kind],
  );
  const form = FORMS[kind];
  const choose = (chosen: Nameable) => {
    if (isPhone) setQuery("");
    setKind(chosen);
  };

  const controls = (
    <Row>
      <View className={isPhone ? "flex-1" : "w-[260px]"}>
        <DirectorySearchBox
          hasReader
          label={t("search")}
          placeholder={t(isPhone ? "searchShort" : "filter")}
          value={query}
          onChange={setQuery}
        />
      </View>
      {mayOpen(form) && (
        <Button iconOnly={isPhone} icon="plus" label={t(`${kind}Add`)} onPress={() => open(form, {})} />
      )}
    </Row>
  );
  const empty = isSearching ? (
    <NoMatch query={query} />
  ) : (
    <View className="w-full max-w-[420px] gap-2 self-center">
      <EmptyState picture="horses" hint={t("empty")} />
      {mayOpen("Import") && <Button kind="outline" label={t("import")} onPress={() => open("Import")} />}
    </View>
  );
  const tabs = (
    <Tabs
      label={t("title")}
      value={isMixed ? undefined : kind}
      onChange={choose}
      options={KINDS.map((value) => ({ value, label: t(value) }))}
    />
  );
  return (
    <SectionScreen list title={t("title")} tabs={tabs} actions={!isPhone && controls} footer={isPhone && controls}>
      {isPhone ? (
        <LongList
          key={kind}
          cards={isMixed || kind === "horse"}
          items={shown}
          keyOf={({ id }) => id}
          empty={empty}
          renderItem={(entry) => <DirectoryRow entry={entry} ringOf={ringOf} />}
        />
      ) : (
        <View className="flex-1 px-4 pb-4">
          <DirectoryTable kind={kind} label={t(kind)} rows={shown} empty={empty} />
        </View>
      )}
    </SectionScreen>
  );
};
