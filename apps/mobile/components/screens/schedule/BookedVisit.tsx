import { monthOf } from "@equine/domain/common/time";
import { cancelStop, reinstateStop, startVisit } from "@equine/domain/schedule/visits";
import { plannedWork } from "@equine/domain/schedule/visitWork";
import { Button } from "@/components/commons/Button";
import { Card } from "@/components/commons/Card";
import { Chip } from "@/components/commons/Chip";
import { Fact } from "@/components/commons/Fact";
import { Row } from "@/components/commons/Row";
import { Text } from "@/components/commons/Text";
import { useClinic } from "@/context/clinic";
import { useNavigate } from "@/hooks/useNavigate";
import { rightNow } from "@/hooks/useToday";
import { useTexts, useWords } from "@/hooks/useWords";
import { ContactButtons } from "./ContactButtons";
import { MoveChips } from "./MoveChips";
import { RunningLate } from "./RunningLate";
import { VisitFrame } from "./VisitFrame";
import { VisitHorses } from "./VisitHorses";
import type { VisitView } from "./visitView";

const TEXTS = {
  start: ["Empezar visita", "Start visit"],
  edit: ["Cambiar", "Change"],
  cancel: ["Anular la cita", "Cancel the appointment"],
  reinstate: ["Recuperar la cita", "Reinstate the appointment"],
} as const;

/** A stop that has not begun, or was cancelled. */
export const BookedVisit = ({ view }: { view: VisitView }) => {
  const t = useTexts(TEXTS);
  const words = useWords();
  const { store } = useClinic();
  const { open } = useNavigate();
  const { stop, items } = view;
  const { owner, yard, visitId } = stop;
  const planned = plannedWork(stop);
  if (stop.status === "cancelled") {
    return (
      <VisitFrame
        stop={stop}
        footer={<Button kind="outline" label={t("reinstate")} onPress={() => store.save(reinstateStop(stop))} />}
      >
        <VisitHorses view={view} />
      </VisitFrame>
    );
  }
  return (
    <VisitFrame
      stop={stop}
      footer={
        <Button
          icon="play"
          label={t("start")}
          onPress={() => store.save((read) => startVisit(read, stop, rightNow()))}
        />
      }
    >
      <Row>
        <MoveChips grow stop={stop} />
        <Chip grow label={t("edit")} onPress={() => open("AppointmentForm", { visitId, month: monthOf(stop.start) })} />
      </Row>
      <ContactButtons phone={owner?.phone ?? yard?.phone} address={yard ? yard.address : owner?.address} />
      {planned.length > 0 && (
        <Card>
          <Text variant="strong">{words.field("plannedItemIds")}</Text>
          {planned.map(({ itemId, horseIds }) => (
            <Fact key={itemId} label={items.get(itemId)?.name ?? ""} value={`× ${horseIds.length}`} />
          ))}
        </Card>
      )}
      <VisitHorses view={view} />
      <RunningLate from={stop} />
      <Button kind="plain" label={t("cancel")} onPress={() => store.save(cancelStop(stop))} />
    </VisitFrame>
  );
};
