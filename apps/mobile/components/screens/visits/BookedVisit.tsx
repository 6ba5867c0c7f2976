import { addDays, dayOf, type Instant, monthOf } from "@equine/domain/common/time";
import { destinationOf } from "@equine/domain/directory/pins";
import { cancelStop, reinstateStop } from "@equine/domain/schedule/booking";
import { onDay } from "@equine/domain/schedule/rescheduling";
import { startVisit } from "@equine/domain/visits/starting";
import { plannedWork } from "@equine/domain/visits/visitWork";
import { Card } from "@/components/commons/Card";
import { Button } from "@/components/commons/controls/Button";
import { Fact } from "@/components/commons/Fact";
import { MenuAction } from "@/components/commons/menu/ScreenMenu";
import { Row } from "@/components/commons/Row";
import { Text } from "@/components/commons/Text";
import { ContactButtons } from "@/components/screens/directory/ContactButtons";
import { MoveChips } from "@/components/screens/schedule/today/MoveChips";
import { RunningLate } from "@/components/screens/schedule/today/RunningLate";
import { useReschedule } from "@/components/screens/schedule/today/useReschedule";
import { useClinic } from "@/context/clinic";
import { useNavigate } from "@/hooks/useNavigate";
import { rightNow, useToday } from "@/hooks/useToday";
import { useTexts, useWords } from "@/hooks/useWords";
import { VisitFrame } from "./VisitFrame";
import { VisitHorses } from "./VisitHorses";
import type { VisitView } from "./visitView";

const TEXTS = {
  start: ["Empezar visita", "Start visit"],
  startToday: ["Empezarla hoy", "Start it today"],
  writeUp: ["Se hizo ese día: anotarla", "It was done that day: write it up"],
  tomorrow: ["Pasarla a mañana", "Move it to tomorrow"],
  edit: ["Cambiar", "Change"],
  cancel: ["Anular la cita", "Cancel the appointment"],
  reinstate: ["Recuperar la cita", "Reinstate the appointment"],
} as const;

/** A stop that has not begun, or was cancelled. */
export const BookedVisit = ({ view }: { view: VisitView }) => {
  const t = useTexts(TEXTS);
  const words = useWords();
  const { store, clinic } = useClinic();
  const reschedule = useReschedule();
  const today = useToday();
  const { open } = useNavigate();
  const { stop, items } = view;
  const { owner, yard, visitId } = stop;
  const planned = plannedWork(stop);
  if (stop.status === "cancelled") {
    return (
      <VisitFrame
        stop={stop}
        footer={
          <Button
            kind="outline"
            label={t("reinstate")}
            onPress={() => store.save((read) => reinstateStop(read, stop))}
          />
        }
      >
        <VisitHorses view={view} />
      </VisitFrame>
    );
  }
  const day = dayOf(stop.start, clinic.timeZone);
  const startAt = (at: Instant) => store.save((read) => startVisit(read, stop, at, clinic.timeZone));
  const footer = (
    <>
      {day < today && <Button kind="outline" label={t("writeUp")} onPress={() => startAt(stop.start)} />}
      <Button icon="play" label={t(day === today ? "start" : "startToday")} onPress={() => startAt(rightNow())} />
    </>
  );
  return (
    <VisitFrame stop={stop} footer={footer}>
      {stop.horses.length === 1 && <VisitHorses view={view} />}
      <Row>
        {day < today ? (
          <Button
            kind="field"
            grow
            label={t("tomorrow")}
            onPress={() => reschedule.to(stop, onDay(stop.start, addDays(today, 1), clinic.timeZone))}
          />
        ) : (
          <MoveChips grow stop={stop} />
        )}
        <Button
          kind="field"
          grow
          label={t("edit")}
          onPress={() => open("AppointmentForm", { visitId, month: monthOf(stop.start) })}
        />
      </Row>
      <ContactButtons phone={owner?.phone ?? yard?.phone} address={yard ? destinationOf(yard) : owner?.address} />
      {planned.length > 0 && (
        <Card>
          <Text variant="strong">{words.field("plannedItemIds")}</Text>
          {planned.map(({ itemId, horseIds }) => (
            <Fact key={itemId} label={items.get(itemId)?.name ?? ""} value={`× ${horseIds.length}`} />
          ))}
        </Card>
      )}
      {stop.horses.length > 1 && <VisitHorses view={view} />}
      {day === today && <RunningLate from={stop} />}
      <MenuAction danger icon="calendar-remove" label={t("cancel")} onPress={() => store.save(cancelStop(stop))} />
    </VisitFrame>
  );
};
