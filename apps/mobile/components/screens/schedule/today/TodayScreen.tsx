import { addDays, type Day, dayOf, readDay } from "@equine/domain/common/time";
import { mayFallToVet, type Stop, stopsDuring } from "@equine/domain/schedule/stops";
import { useState } from "react";
import { View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { Segmented } from "@/components/commons/controls/Segmented";
import { Tappable } from "@/components/commons/controls/Tappable";
import { DayPicker } from "@/components/commons/dates/DayPicker";
import { EmptyState } from "@/components/commons/EmptyState";
import { Icon } from "@/components/commons/Icon";
import { SectionScreen } from "@/components/commons/layout/SectionScreen";
import { AddRow } from "@/components/commons/lists/AddRow";
import { Row } from "@/components/commons/Row";
import { Slot } from "@/components/commons/Slot";
import { Text } from "@/components/commons/Text";
import { DirectorySearchBox, SearchResults } from "@/components/screens/directory/DirectorySearch";
import { useClinic } from "@/context/clinic";
import { useGreeting } from "@/hooks/useGreeting";
import { useIsWide } from "@/hooks/useIsWide";
import { useMayOpen, useNavigate } from "@/hooks/useNavigate";
import { useRecords } from "@/hooks/useRecords";
import { useToday } from "@/hooks/useToday";
import { useTexts, useWords } from "@/hooks/useWords";
import { useVets } from "../useVets";
import { Agenda } from "./Agenda";
import { QuickActions } from "./QuickActions";
import { RunningLate } from "./RunningLate";
import { summarise } from "./stopSummary";

const TEXTS = {
  search: ["Caballo, cliente o chip", "Horse, client or chip"],
  span: ["Días a la vista", "Days in view"],
  days_one: ["1 día", "1 day"],
  days_other: ["{{count}} días", "{{count}} days"],
  goTo: ["Ir a otro día", "Go to another day"],
  everyone: ["Todos", "Everyone"],
  free: ["Sin citas", "No appointments"],
  freeHint: [
    "Apunta una cita, o empieza una visita desde la ficha del caballo.",
    "Book an appointment, or start a visit from a horse's record.",
  ],
  first: ["Empieza por un caballo", "Start with a horse"],
  firstHint: [
    "Basta su nombre. El resto se puede completar después.",
    "Its name is enough. The rest can be filled in later.",
  ],
  addHorse: ["Añadir caballo", "Add horse"],
  import: ["Importar una hoja de cálculo", "Import a spreadsheet"],
  book: ["Nueva cita", "New appointment"],
} as const;

const SPANS = [1, 3, 7];

const isDismissed = ({ status, appointments }: Stop) =>
  status === "cancelled" && appointments.every(({ dueOn }) => dueOn);

const Days = () => {
  const t = useTexts(TEXTS);
  const words = useWords();
  const { clinic, viewer } = useClinic();
  const { timeZone } = clinic;
  const mayOpen = useMayOpen();
  const { open } = useNavigate();
  const today = useToday();
  const vets = useVets();
  const [span, setSpan] = useState(1);
  const [vet, setVet] = useState("");
  const [chosen, setChosen] = useState<Day>();
  const [choosing, setChoosing] = useState(false);
  const from = chosen ?? today;
  const hasHorses = useRecords(async (read) => (await read.list("horse")).length > 0);
  const everyones = useRecords(
    async (read) => {
      const found = (await stopsDuring(read, from, span, timeZone)).filter((stop) => !isDismissed(stop));
      return Promise.all(found.map((stop) => summarise(read, stop, words)));
    },
    [from, span, words.language],
  );
  const stops = everyones?.filter((stop) => !vet || mayFallToVet(stop, vet));
  // On a day with only the user's own stops, the filter would take room and change nothing.
  const isShared = vet !== "" || everyones?.some((stop) => !mayFallToVet(stop, viewer.userId));
  // With everyone in view, the buttons are for the user's own day and never a colleague's.
  const own = stops?.filter(
    (stop) => mayFallToVet(stop, vet || viewer.userId) && dayOf(stop.start, timeZone) === today,
  );
  const upcoming = own?.find(({ status }) => status === "scheduled");
  const next = own?.find(({ status }) => status === "in_progress") ?? upcoming;
  const spans = SPANS.map((count) => ({
    value: count,
    label: count === 1 ? t("days", { count }) : String(count),
    name: t("days", { count }),
  }));
  const goTo = (typed: string) => {
    const day = readDay(typed);
    if (day) setChosen(day === today ? undefined : day);
  };

  return (
    <>
      <Row>
        <Tappable
          aria-label={`${words.format.weekdayAndDay(from)}: ${t("goTo")}`}
          aria-expanded={choosing}
          onPress={() => setChoosing(!choosing)}
          className="flex-1 flex-row items-center"
        >
          <Text variant="heading" colour={chosen ? "brand-deep" : "ink"} className="shrink">
            {words.format.weekdayAndDay(from)}
          </Text>
          <Icon name={choosing ? "chevron-up" : "chevron-down"} />
        </Tappable>
        <Segmented label={t("span")} options={spans} value={span} onChange={setSpan} />
      </Row>
      {choosing && <DayPicker label={t("goTo")} value={from} onChange={goTo} shortcuts={[0, 1, 7]} />}
      {isShared && (
        <Segmented
          label={words.field("assigneeId")}
          options={[{ value: "", label: t("everyone") }, ...vets]}
          value={vet}
          onChange={setVet}
        />
      )}
      {stops && stops.length > 0 && (
        <Agenda
          days={Array.from({ length: span }, (_, ahead) => addDays(from, ahead))}
          stops={stops}
          next={next}
          vetNames={new Map(isShared ? vets.map(({ value, label }) => [value, label]) : [])}
        />
      )}
      {stops?.length === 0 && hasHorses !== undefined && (
        <EmptyState
          picture="agenda"
          title={t(hasHorses ? "free" : "first")}
          hint={t(hasHorses ? "freeHint" : "firstHint")}
        />
      )}
      {upcoming && <RunningLate from={upcoming} />}
      <Slot name="attention" />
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
};

export const TodayScreen = () => {
  const t = useTexts(TEXTS);
  const isWide = useIsWide();
  const [query, setQuery] = useState("");
  return (
    <GestureHandlerRootView>
      <SectionScreen title={useGreeting()}>
        <DirectorySearchBox label={t("search")} value={query} onChange={setQuery} />
        {query.trim() ? <SearchResults query={query} /> : <Days />}
        <View className="h-16" />
      </SectionScreen>
      {!isWide && <QuickActions floating />}
    </GestureHandlerRootView>
  );
};
