import { groupBy } from "@equine/domain/common/lists";
import { addMinutes, type Day, dayOf } from "@equine/domain/common/time";
import { onDay, overlapping } from "@equine/domain/schedule/rescheduling";
import { type ReactNode, useRef, useState } from "react";
import { View } from "react-native";
import { Heading } from "@/components/commons/Heading";
import { Text } from "@/components/commons/Text";
import { useRings } from "@/components/screens/history/useRings";
import { useStartVisit } from "@/components/screens/visits/useStartVisit";
import { useClinic } from "@/context/clinic";
import { useAction } from "@/hooks/useAction";
import { useTexts, useWords } from "@/hooks/useWords";
import { Draggable, type Pull } from "./Draggable";
import { StopCard } from "./StopCard";
import type { StopSummary } from "./stopSummary";
import { useReschedule } from "./useReschedule";

const TEXTS = { free: ["Libre", "Free"] } as const;

const STEP_MINUTES = 15;
const STEP_POINTS = 20;
/** A browser follows the end of a drag with a click on whatever was dragged. */
const CLICK_AFTER_DROP_MS = 150;

interface AgendaProps {
  days: Day[];
  stops: StopSummary[];
  /** Only the stop to do now has any. */
  actionsOf(stop: StopSummary): ReactNode;
  vetNames: ReadonlyMap<string, string>;
}

/** Dragging a card within its day changes its time. Dropping it on another day changes only the day. */
export const Agenda = ({ days, stops, actionsOf, vetNames }: AgendaProps) => {
  const t = useTexts(TEXTS);
  const { format } = useWords();
  const { timeZone } = useClinic().clinic;
  const ringOf = useRings();
  const { show } = useStartVisit();
  const reschedule = useReschedule();
  const { run } = useAction();
  const [liftedDay, setLiftedDay] = useState<Day>();
  const sections = useRef(new Map<Day, View | null>());
  const tops = useRef(new Map<Day, number>());

  const byDay = groupBy(stops, ({ start }) => dayOf(start, timeZone));
  const clashing = new Set([...byDay.values()].flatMap((ofDay) => [...overlapping(ofDay)]));

  const lift = (day: Day) => {
    setLiftedDay(day);
    tops.current.clear();
    for (const [each, view] of sections.current) view?.measureInWindow((_, top) => tops.current.set(each, top));
  };
  const targetOf = (stop: StopSummary, day: Day, { by, y }: Pull) => {
    const isMeasured = tops.current.has(day);
    const under =
      (isMeasured ? (days.findLast((each) => (tops.current.get(each) ?? Infinity) <= y) ?? days[0]) : day) ?? day;
    if (under !== day) return onDay(stop.start, under, timeZone);
    return addMinutes(stop.start, Math.round(by / STEP_POINTS) * STEP_MINUTES);
  };
  const drop = (stop: StopSummary, day: Day, pull?: Pull) => {
    setTimeout(() => setLiftedDay(undefined), CLICK_AFTER_DROP_MS);
    const start = pull && targetOf(stop, day, pull);
    if (start && start !== stop.start) void run(() => reschedule.to(stop, start));
  };

  const cardOf = (stop: StopSummary, day: Day) => {
    const rings = stop.horses.map(ringOf);
    const card = (
      <StopCard
        key={stop.visitId}
        stop={stop}
        ring={rings.includes("red") ? "red" : rings.includes("yellow") ? "yellow" : "green"}
        actions={actionsOf(stop)}
        overlaps={clashing.has(stop.visitId)}
        vetName={vetNames.get(stop.appointments[0].assigneeId ?? "")}
        onOpen={() => liftedDay ?? show(stop)}
      />
    );
    if (stop.status !== "scheduled") return card;
    return (
      <Draggable
        key={stop.visitId}
        onLift={() => lift(day)}
        describe={(pull) => reschedule.describe(targetOf(stop, day, pull))}
        onDrop={(pull) => drop(stop, day, pull)}
      >
        {card}
      </Draggable>
    );
  };

  return days.map((day, at) => (
    <View
      key={day}
      ref={(view) => void sections.current.set(day, view)}
      collapsable={false}
      className="gap-2"
      style={{ zIndex: day === liftedDay ? 1 : 0 }}
    >
      {at > 0 && <Heading title={format.weekdayAndDay(day)} />}
      {byDay.get(day)?.map((stop) => cardOf(stop, day)) ?? (
        <View className="rounded-2xl border border-dashed border-edge p-3">
          <Text variant="caption">{t("free")}</Text>
        </View>
      )}
    </View>
  ));
};
