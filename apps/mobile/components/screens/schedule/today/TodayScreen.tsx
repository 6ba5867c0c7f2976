import { useState } from "react";
import { View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { Button } from "@/components/commons/controls/Button";
import { EmptyState } from "@/components/commons/EmptyState";
import { Heading } from "@/components/commons/Heading";
import { SectionScreen } from "@/components/commons/layout/SectionScreen";
import { AddRow } from "@/components/commons/lists/AddRow";
import { RowGroup } from "@/components/commons/lists/RowGroup";
import { Row } from "@/components/commons/Row";
import { Slot } from "@/components/commons/Slot";
import { DirectorySearchBox } from "@/components/screens/directory/DirectorySearch";
import { ResultRows } from "@/components/screens/search/ResultRows";
import { useResults } from "@/components/screens/search/useResults";
import { RemovedAttention } from "@/components/screens/team/RemovedAttention";
import { useGreeting } from "@/hooks/useGreeting";
import { useLayout } from "@/hooks/useLayout";
import { useMayOpen, useNavigate } from "@/hooks/useNavigate";
import { useRecords } from "@/hooks/useRecords";
import { useTexts } from "@/hooks/useWords";
import { DayFilters } from "./DayFilters";
import { DaysAhead } from "./DaysAhead";
import { DayTitle } from "./DayTitle";
import { QuickActions } from "./QuickActions";
import { Rounds } from "./Rounds";
import { type Days, useDays } from "./useDays";

const TEXTS = {
  search: ["Caballo, cliente o chip", "Horse, client or chip"],
  searchShort: ["Buscar", "Search"],
  emergency: ["Urgencia", "Emergency"],
  pending: ["Pendiente", "To do"],
  free: ["Sin citas", "No appointments"],
  freeHint: [
    "Apunta una cita, o empieza una visita desde la ficha del caballo.",
    "Book an appointment, or start a visit from a horse's record.",
  ],
  first: ["Aún no hay caballos", "No horses yet"],
  addHorse: ["Añadir caballo", "Add horse"],
  import: ["Importar una hoja de cálculo", "Import a spreadsheet"],
  book: ["Nueva cita", "New appointment"],
} as const;

/** What cannot wait comes first, then the day's stops, then the rest. A desk has the stops beside the other two. */
const Day = ({ days }: { days: Days }) => {
  const t = useTexts(TEXTS);
  const mayOpen = useMayOpen();
  const { open } = useNavigate();
  const isDesk = useLayout() === "desk";
  const hasHorses = useRecords(async (read) => (await read.list("horse")).length > 0);
  const { stops, chosen } = days;
  const agenda = (
    <>
      <Slot name="firstSteps" />
      {stops && stops.length > 0 && <Rounds days={days} stops={stops} />}
      {stops?.length === 0 && hasHorses && <EmptyState picture="agenda" title={t("free")} hint={t("freeHint")} />}
      {hasHorses === false && <Heading title={t("first")} />}
      {hasHorses && mayOpen("AppointmentForm") && (
        <AddRow icon="calendar-plus" label={t("book")} onPress={() => open("AppointmentForm", { day: chosen })} />
      )}
      {hasHorses === false && mayOpen("HorseForm") && (
        <AddRow icon="horse-variant" label={t("addHorse")} onPress={() => open("HorseForm", {})} />
      )}
      {hasHorses === false && mayOpen("Import") && (
        <AddRow icon="file-import-outline" label={t("import")} onPress={() => open("Import")} />
      )}
    </>
  );
  const pending = (
    <>
      {hasHorses && mayOpen("Unbilled") && <Heading title={t("pending")} />}
      {hasHorses && (
        <View className="flex-row flex-wrap gap-2">
          <Slot name="totals" />
        </View>
      )}
      <RowGroup>
        <RemovedAttention />
        <Slot name="attention" />
      </RowGroup>
    </>
  );
  return isDesk && hasHorses !== false ? (
    <View className="flex-row items-start gap-6">
      <View className="flex-1 gap-3">
        {agenda}
        {days.span === 1 && <DaysAhead days={days} />}
      </View>
      <View className="w-[32%] max-w-[440px] gap-3">
        <Slot name="urgent" />
        {pending}
      </View>
    </View>
  ) : (
    <>
      <Slot name="urgent" />
      {agenda}
      {pending}
    </>
  );
};

const Found = ({ query }: { query: string }) => (
  <ResultRows query={query} results={useResults(query)} onOpen={({ open }) => open()} />
);

export const TodayScreen = () => {
  const t = useTexts(TEXTS);
  const { open } = useNavigate();
  const mayOpen = useMayOpen();
  const isPhone = useLayout() === "phone";
  const days = useDays();
  const [query, setQuery] = useState("");
  const isSearching = isPhone && query.trim() !== "";
  const emergency = mayOpen("Emergency") && (
    <Button kind="danger" icon="alarm-light-outline" label={t("emergency")} onPress={() => open("Emergency")} />
  );
  const underThumb = (
    <Row>
      <View className="flex-1">
        <DirectorySearchBox label={t("search")} placeholder={t("searchShort")} value={query} onChange={setQuery} />
      </View>
      {!isSearching && emergency}
      {!isSearching && <QuickActions iconOnly />}
    </Row>
  );
  return (
    <GestureHandlerRootView>
      <SectionScreen
        title={useGreeting()}
        aroundTitle={(title) => <DayTitle days={days}>{title}</DayTitle>}
        tabs={!isSearching && <DayFilters days={days} />}
        actions={!isPhone && emergency}
        footer={isPhone && underThumb}
      >
        {isSearching ? <Found query={query} /> : <Day days={days} />}
      </SectionScreen>
    </GestureHandlerRootView>
  );
};
