import { byId } from "@equine/domain/common/lists";
import { matcher } from "@equine/domain/common/search";
import { BOARD_VIEWS, type BoardRow } from "@equine/domain/reproduction/board/board";
import { foalingWindow, GESTATION } from "@equine/domain/reproduction/mares/timings";
import { openSemenOrders } from "@equine/domain/reproduction/queries";
import { useState } from "react";
import { View } from "react-native";
import { Button } from "@/components/commons/controls/Button";
import { SearchBox } from "@/components/commons/controls/SearchBox";
import { Segmented } from "@/components/commons/controls/Segmented";
import { EmptyState } from "@/components/commons/EmptyState";
import { Heading } from "@/components/commons/Heading";
import { SectionScreen } from "@/components/commons/layout/SectionScreen";
import { LongList } from "@/components/commons/lists/LongList";
import { PickerSheet } from "@/components/commons/lists/PickerSheet";
import { Row } from "@/components/commons/Row";
import { Text } from "@/components/commons/Text";
import { type Destination, useNavigate } from "@/hooks/useNavigate";
import { useRecords } from "@/hooks/useRecords";
import { useTexts, useWords } from "@/hooks/useWords";
import { OrderRow } from "../bank/OrderRow";
import { breedingTabOf } from "../entries/nextEntry";
import { useHorseOptions } from "../entries/StallionFields";
import { useBoard } from "../useBreeding";
import { MareCard } from "./MareCard";

const TEXTS = {
  title: ["Cría", "Breeding"],
  show: ["Mostrar", "Show"],
  due: ["Para hoy", "Due today"],
  all: ["Todas", "All"],
  foalings: ["Partos", "Foalings"],
  inHeat: ["En celo", "In heat"],
  bred: ["Cubiertas", "Bred"],
  pregnant: ["Gestantes", "Pregnant"],
  open: ["Vacías", "Open"],
  foaled: ["Paridas", "Foaled"],
  search: ["Buscar yegua", "Find a mare"],
  scan: ["Ecografiar", "Scan"],
  figures: ["Resultados", "Results"],
  tank: ["Tanque", "Tank"],
  orders: ["Pedidos de semen", "Semen orders"],
  noYard: ["Sin cuadra", "No yard"],
  window: ["Parto el {{expected}} ({{from}} – {{to}})", "Due {{expected}} ({{from}} – {{to}})"],
  no_due: ["No queda ninguna yegua por ver hoy.", "No mare is left to see today."],
  no_all: ["Ecografía una yegua y aparecerá aquí.", "Scan a mare and she will appear here."],
  no_foalings: ["Las gestaciones confirmadas aparecerán aquí.", "Confirmed pregnancies will appear here."],
} as const;

const VIEWS = ["due", "all", "foalings"] as const;
const GLANCE = {
  inHeat: ["heat", "induced"],
  bred: ["bred"],
  pregnant: ["pregnant"],
  foaled: ["foaled"],
  open: ["resting", "dioestrus", "lost"],
} satisfies Record<string, BoardRow["phase"][]>;

/** The day's list opens a mare's next step. Among the foalings, one who is near term opens her foaling. */
function destinationIn(view: (typeof VIEWS)[number], { mare, day }: BoardRow): Destination | undefined {
  if (view === "foalings" && day >= GESTATION.viable) return ["BreedingEntry", { horseId: mare.id, kind: "foaling" }];
  return view === "due" ? undefined : breedingTabOf(mare.id);
}

const Glance = ({ rows }: { rows: BoardRow[] }) => {
  const t = useTexts(TEXTS);
  return (
    <View className="flex-row justify-between rounded-2xl bg-white px-3 py-2">
      {Object.entries<string[]>(GLANCE).map(([name, phases]) => (
        <View key={name} className="items-center">
          <Text variant="heading">{rows.filter(({ phase }) => phases.includes(phase)).length}</Text>
          <Text variant="tiny" colour="muted">
            {t(name as keyof typeof GLANCE)}
          </Text>
        </View>
      ))}
    </View>
  );
};

const MarePicker = ({ onClose }: { onClose(): void }) => {
  const t = useTexts(TEXTS);
  const { open } = useNavigate();
  return (
    <PickerSheet
      title={t("scan")}
      options={useHorseOptions("mare")}
      onPick={(horseId) => open("BreedingEntry", { horseId, kind: "cycle" })}
      onClose={onClose}
    />
  );
};

export const BoardScreen = () => {
  const t = useTexts(TEXTS);
  const { format } = useWords();
  const { open } = useNavigate();
  const [view, setView] = useState<(typeof VIEWS)[number]>("due");
  const [query, setQuery] = useState("");
  const [picking, setPicking] = useState(false);
  const rows = useBoard();
  const yards = useRecords(async (read) => byId(await read.list("yard")));
  const orders = useRecords(openSemenOrders) ?? [];
  const matches = matcher(query);
  const shown = rows && BOARD_VIEWS[view](rows).filter(({ mare }) => view !== "all" || matches(mare.name));
  const items = shown?.flatMap((row, at): (BoardRow | { key: string; yard: string })[] =>
    view === "foalings" || (at > 0 && shown[at - 1]?.mare.yardId === row.mare.yardId)
      ? [row]
      : [{ key: `yard/${row.mare.id}`, yard: yards?.get(row.mare.yardId ?? "")?.name ?? t("noYard") }, row],
  );
  const windowOf = ({ summary }: BoardRow) => {
    const { from, expected, to } = foalingWindow(summary.since);
    return t("window", { expected: format.day(expected), from: format.dayAndMonth(from), to: format.dayAndMonth(to) });
  };

  const header = (
    <>
      <Glance rows={rows ?? []} />
      <Segmented
        label={t("show")}
        value={view}
        options={VIEWS.map((value) => ({ value, label: t(value) }))}
        onChange={setView}
      />
      <Row>
        <Button grow kind="outline" label={t("scan")} onPress={() => setPicking(true)} />
        <Button grow kind="outline" label={t("figures")} onPress={() => open("SeasonFigures")} />
        <Button kind="outline" label={t("tank")} onPress={() => open("Tank")} />
      </Row>
      {view === "all" && <SearchBox label={t("search")} value={query} onChange={setQuery} />}
    </>
  );
  const footer = orders.length > 0 && view === "due" && (
    <>
      <Heading title={t("orders")} />
      {orders.map((order) => (
        <OrderRow key={order.id} order={order} />
      ))}
    </>
  );
  return (
    <SectionScreen list title={t("title")}>
      <LongList
        cards
        header={header}
        footer={footer}
        items={items}
        keyOf={(item) => ("yard" in item ? item.key : item.mare.id)}
        renderItem={(item) =>
          "yard" in item ? (
            <Heading title={item.yard} />
          ) : (
            <MareCard
              row={item}
              to={destinationIn(view, item)}
              note={view === "foalings" ? windowOf(item) : undefined}
            />
          )
        }
        empty={<EmptyState picture="breeding" hint={t(rows?.length ? `no_${view}` : "no_all")} />}
      />
      {picking && <MarePicker onClose={() => setPicking(false)} />}
    </SectionScreen>
  );
};
