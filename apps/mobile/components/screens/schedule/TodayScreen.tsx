import { groupBy } from "@equine/domain/common/lists";
import { dayOf } from "@equine/domain/common/time";
import { stopsDuring } from "@equine/domain/schedule/stops";
import { Fragment, useState } from "react";
import { View } from "react-native";
import { AddRow } from "@/components/commons/AddRow";
import { Choice } from "@/components/commons/Choice";
import { EmptyState } from "@/components/commons/EmptyState";
import { Heading } from "@/components/commons/Heading";
import { SectionScreen } from "@/components/commons/SectionScreen";
import { Slot } from "@/components/commons/Slot";
import { useClinic } from "@/context/clinic";
import { useGreeting } from "@/hooks/useGreeting";
import { useIsWide } from "@/hooks/useIsWide";
import { useNavigate } from "@/hooks/useNavigate";
import { useRecords } from "@/hooks/useRecords";
import { useToday } from "@/hooks/useToday";
import { useTexts, useWords } from "@/hooks/useWords";
import { useRings } from "../records/useRings";
import { QuickActions } from "./QuickActions";
import { StopCard } from "./StopCard";
import { summarise } from "./stopSummary";

const TEXTS = {
  span: ["Días a la vista", "Days in view"],
  days_one: ["1 día", "1 day"],
  days_other: ["{{count}} días", "{{count}} days"],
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
  book: ["Nueva cita", "New appointment"],
} as const;

const SPANS = [1, 3, 7];

export const TodayScreen = () => {
  const t = useTexts(TEXTS);
  const { format } = useWords();
  const { timeZone } = useClinic().clinic;
  const { open } = useNavigate();
  const isWide = useIsWide();
  const today = useToday();
  const ringOf = useRings();
  const [span, setSpan] = useState(1);
  const hasHorses = useRecords(async (read) => (await read.list("horse")).length > 0);
  const stops = useRecords(
    async (read) => Promise.all((await stopsDuring(read, today, span, timeZone)).map((stop) => summarise(read, stop))),
    [today, span],
  );
  const days = groupBy(stops ?? [], ({ start }) => dayOf(start, timeZone));
  const next = ["in_progress", "scheduled"].flatMap(
    (status) => days.get(today)?.filter((stop) => stop.status === status) ?? [],
  )[0];
  const spans = SPANS.map((count) => ({
    value: count,
    label: count === 1 ? t("days", { count }) : String(count),
    name: t("days", { count }),
  }));

  return (
    <View className="flex-1">
      <SectionScreen title={useGreeting()}>
        <Heading title={format.weekdayAndDay(today)}>
          <Choice label={t("span")} options={spans} value={span} onChange={setSpan} />
        </Heading>
        {[...days].map(([day, ofDay]) => (
          <Fragment key={day}>
            {day !== today && <Heading title={format.weekdayAndDay(day)} />}
            {ofDay.map((stop) => {
              const rings = stop.horses.map(ringOf);
              const worst = rings.includes("red") ? "red" : rings.includes("yellow") ? "yellow" : "green";
              return <StopCard key={stop.visitId} stop={stop} ring={worst} isNext={stop === next} />;
            })}
          </Fragment>
        ))}
        {stops?.length === 0 && hasHorses !== undefined && (
          <EmptyState title={t(hasHorses ? "free" : "first")} hint={t(hasHorses ? "freeHint" : "firstHint")} />
        )}
        <Slot name="attention" />
        {hasHorses && <AddRow icon="calendar-plus" label={t("book")} onPress={() => open("AppointmentForm", {})} />}
        {hasHorses === false && (
          <AddRow icon="horse-variant" label={t("addHorse")} onPress={() => open("HorseForm", {})} />
        )}
        <View className="h-16" />
      </SectionScreen>
      {!isWide && <QuickActions floating />}
    </View>
  );
};
