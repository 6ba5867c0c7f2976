import { dotted } from "@equine/domain/language/formats";
import { mayReadEntity } from "@equine/domain/model/access";
import { timelineOf } from "@equine/domain/records/timeline";
import { Button } from "@/components/commons/Button";
import { EmptyState } from "@/components/commons/EmptyState";
import { Heading } from "@/components/commons/Heading";
import { LongList } from "@/components/commons/LongList";
import { Missing } from "@/components/commons/Missing";
import { Row } from "@/components/commons/Row";
import { Screen } from "@/components/commons/Screen";
import { useClinic } from "@/context/clinic";
import { useMayOpen, useNavigate } from "@/hooks/useNavigate";
import { useRecords } from "@/hooks/useRecords";
import { useTexts, useWords } from "@/hooks/useWords";
import { call } from "@/services/otherApps";
import { useStartVisit } from "../schedule/useStartVisit";
import { HorseHeader } from "./HorseHeader";
import { TimelineRow } from "./TimelineRow";

const TEXTS = {
  history: ["Historial", "History"],
  empty: ["Aún no hay historial", "No history yet"],
  emptyHint: [
    "Las visitas y las notas de este caballo aparecerán aquí.",
    "This horse's visits and notes will appear here.",
  ],
  call: ["Llamar a {{name}}", "Call {{name}}"],
  edit: ["Editar", "Edit"],
  book: ["Nueva cita", "New appointment"],
} as const;

export const HorseScreen = ({ horseId }: { horseId: string }) => {
  const t = useTexts(TEXTS);
  const words = useWords();
  const { clinic, viewer } = useClinic();
  const { open } = useNavigate();
  const mayOpen = useMayOpen();
  const { startFor } = useStartVisit();
  const found = useRecords(
    async (read) => {
      const horse = await read.get("horse", horseId);
      const [owner, yard, timeline] = await Promise.all([
        read.get("client", horse?.clientId ?? ""),
        read.get("yard", horse?.yardId ?? ""),
        timelineOf(read, horseId, clinic.timeZone),
      ]);
      return { horse, owner, yard, timeline };
    },
    [horseId],
  );
  if (!found?.horse) return <Missing loaded={found} />;
  const { horse, owner, yard, timeline } = found;
  const phone = owner?.id !== viewer.clientId && owner?.phone;
  const seesHistory = mayReadEntity(viewer, "serviceLine");

  const actions = (
    <>
      {phone && (
        <Button
          iconOnly
          kind="plain"
          icon="phone-outline"
          label={t("call", { name: owner?.name })}
          onPress={() => call(phone)}
        />
      )}
      {mayOpen("HorseForm") && (
        <Button
          iconOnly
          kind="plain"
          icon="pencil-outline"
          label={t("edit")}
          onPress={() => open("HorseForm", { horseId })}
        />
      )}
    </>
  );
  const treats = mayOpen("NoteForm");
  const footer = mayOpen("AppointmentForm") && (
    <Row>
      {treats && <Button grow icon="play" label={words.entity("visit")} onPress={() => startFor(horse)} />}
      {treats && (
        <Button
          grow
          kind="outline"
          icon="note-text-outline"
          label={words.entity("timelineEntry")}
          onPress={() => open("NoteForm", { horseId })}
        />
      )}
      <Button
        iconOnly={treats}
        grow={!treats}
        kind="outline"
        icon="calendar-plus"
        label={t("book")}
        onPress={() => open("AppointmentForm", { horseId })}
      />
    </Row>
  );
  return (
    <Screen
      list
      title={words.entity("horse")}
      subtitle={dotted(owner?.name, yard?.name)}
      actions={actions}
      footer={footer}
    >
      <LongList
        header={
          <>
            <HorseHeader horse={horse} />
            {seesHistory && <Heading title={t("history")} />}
          </>
        }
        items={timeline}
        keyOf={({ record }) => record.id}
        renderItem={(item) => <TimelineRow item={item} />}
        empty={seesHistory ? <EmptyState title={t("empty")} hint={t("emptyHint")} /> : undefined}
      />
    </Screen>
  );
};
