import { byId } from "@equine/domain/common/lists";
import { matcher } from "@equine/domain/common/search";
import { BOARD_VIEWS, type BoardRow } from "@equine/domain/reproduction/board/board";
import { foalingWindow, GESTATION } from "@equine/domain/reproduction/mares/timings";
import { openSemenOrders } from "@equine/domain/reproduction/queries";
import { useState } from "react";
import { ScrollView, View } from "react-native";
import { Button } from "@/components/commons/controls/Button";
import { FilterBar } from "@/components/commons/controls/FilterBar";
import { EmptyState } from "@/components/commons/EmptyState";
import { TotalTile } from "@/components/commons/figures/TotalTile";
import { SectionScreen } from "@/components/commons/layout/SectionScreen";
import { useSectionLinks } from "@/components/commons/layout/useSectionLinks";
import { LongList } from "@/components/commons/lists/LongList";
import { PickerSheet } from "@/components/commons/lists/PickerSheet";
import { RowGroup } from "@/components/commons/lists/RowGroup";
import { TablePage } from "@/components/commons/table/TablePage";
import { useIsWide } from "@/hooks/useIsWide";
import { type Destination, useNavigate } from "@/hooks/useNavigate";
import { useRecords } from "@/hooks/useRecords";
import { useTexts, useWords } from "@/hooks/useWords";
import { OrderRow } from "../bank/OrderRow";
import { breedingTabOf } from "../entries/nextEntry";
import { useHorseOptions } from "../entries/StallionFields";
import { useBoard } from "../useBreeding";
import { MareCard } from "./MareCard";
import { MareTable } from "./MareTable";

const TEXTS = {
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
  scan: ["Ecografiar", "Ultrasound"],
  orders: ["Pedidos de semen", "Semen orders"],
  noYard: ["Sin cuadra", "No yard"],
  window: ["Parto el {{expected}} ({{from}} – {{to}})", "Due {{expected}} ({{from}} – {{to}})"],
  noMatch: ["Ninguna yegua en seguimiento se llama así.", "No mare on the board has that name."],
  phase: ["Estado", "State"],
  noneInPhase: ["Ninguna yegua está ahora en este estado.", "No mare is in this state now."],
  no_due: ["No queda ninguna yegua por ver hoy.", "No mare is left to see today."],
  no_all: ["Ecografía una yegua y aparecerá aquí.", "Record a mare's ultrasound and she will appear here."],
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

const TINTS = { inHeat: "blush", bred: "powder", pregnant: "mint", foaled: "lilac", open: "butter" } as const;

type Phase = keyof typeof GLANCE;

const isIn = (name: Phase, { phase }: BoardRow) => GLANCE[name].some((each) => each === phase);

interface GlanceProps {
  rows: BoardRow[];
  chosen: Phase | undefined;
  onChoose(name: Phase | undefined): void;
}

/** A tile lists its mares, and a second tap goes back to the chosen list. */
const Glance = ({ rows, chosen, onChoose }: GlanceProps) => {
  const t = useTexts(TEXTS);
  const isWide = useIsWide();
  const counts = (Object.keys(GLANCE) as Phase[]).map((name) => ({
    name,
    count: rows.filter((row) => isIn(name, row)).length,
  }));

  return (
    rows.length > 0 && (
      <View role="radiogroup" aria-label={t("phase")} className={`flex-row flex-wrap ${isWide ? "gap-3" : "gap-1"}`}>
        {counts.map(({ name, count }) => (
          <TotalTile
            key={name}
            small={!isWide}
            label={t(name)}
            figure={String(count)}
            tint={TINTS[name]}
            chosen={name === chosen}
            onPress={() => onChoose(name === chosen ? undefined : name)}
          />
        ))}
      </View>
    )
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
  const [list, setList] = useState<(typeof VIEWS)[number]>("due");
  const [phase, setPhase] = useState<Phase>();
  const view = phase ? "all" : list;
  const [query, setQuery] = useState("");
  const isWide = useIsWide();
  const [picking, setPicking] = useState(false);
  const rows = useBoard();
  const yards = useRecords(async (read) => byId(await read.list("yard")));
  const orders = useRecords(openSemenOrders) ?? [];
  const matches = matcher(query);
  // A search looks among all the mares, whichever list is chosen.
  const shown =
    rows &&
    BOARD_VIEWS[query ? "all" : view](rows).filter((row) =>
      query ? matches(row.mare.name) : !phase || isIn(phase, row),
    );
  const yardOf = ({ mare }: BoardRow) => yards?.get(mare.yardId ?? "")?.name ?? t("noYard");
  const isFoalings = view === "foalings" && !query;
  const destinationOf = (row: BoardRow) => destinationIn(query ? "all" : view, row);
  const windowOf = ({ summary }: BoardRow) => {
    const { from, expected, to } = foalingWindow(summary.since);
    return t("window", { expected: format.day(expected), from: format.dayAndMonth(from), to: format.dayAndMonth(to) });
  };

  const links = useSectionLinks("Breeding");
  const scan = <Button icon="radar" label={t("scan")} onPress={() => setPicking(true)} />;
  const filter = (
    <FilterBar
      label={t("show")}
      value={view}
      options={VIEWS.map((value) => ({ value, label: t(value) }))}
      onChange={(chosen) => (setList(chosen), setPhase(undefined))}
      search={{ label: t("search"), value: query, onChange: setQuery }}
    />
  );
  const glance = <Glance rows={rows ?? []} chosen={phase} onChoose={setPhase} />;
  const ordered = view === "due" && (
    <RowGroup title={t("orders")}>
      {orders.map((order) => (
        <OrderRow key={order.id} order={order} />
      ))}
    </RowGroup>
  );
  const empty = query ? (
    <EmptyState picture="notFound" hint={t("noMatch")} />
  ) : (
    <EmptyState picture="breeding" hint={t(phase ? "noneInPhase" : rows?.length ? `no_${view}` : "no_all")} />
  );
  return (
    <SectionScreen list tabs={filter} {...links} action={scan}>
      {isWide ? (
        <TablePage>
          {glance}
          {filter}
          <MareTable
            rows={shown}
            yardOf={yardOf}
            destinationOf={destinationOf}
            windowOf={isFoalings ? windowOf : undefined}
            empty={empty}
          />
          {ordered && orders.length > 0 && <ScrollView className="max-h-[25%] grow-0">{ordered}</ScrollView>}
        </TablePage>
      ) : (
        <LongList
          header={glance}
          footer={ordered}
          items={shown}
          keyOf={({ mare }) => mare.id}
          headingOf={isFoalings ? undefined : yardOf}
          renderItem={(row) => (
            <MareCard row={row} to={destinationOf(row)} note={isFoalings ? windowOf(row) : undefined} />
          )}
          empty={empty}
        />
      )}
      {picking && <MarePicker onClose={() => setPicking(false)} />}
    </SectionScreen>
  );
};
