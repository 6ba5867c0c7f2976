import { say } from "@equine/domain/language/phrases";
import type { Stored } from "@equine/domain/model/entities";
import { useState } from "react";
import { ActionGrid } from "@/components/commons/controls/ActionGrid";
import { Button } from "@/components/commons/controls/Button";
import { Sheet } from "@/components/commons/layout/Sheet";
import { Row } from "@/components/commons/Row";
import { useStartVisit } from "@/components/screens/visits/useStartVisit";
import { useFeatures } from "@/context/features";
import { useMayOpen, useNavigate } from "@/hooks/useNavigate";
import { useTexts, useWords } from "@/hooks/useWords";

const TEXTS = { book: ["Nueva cita", "New appointment"], add: ["Añadir", "Add"] } as const;

/** What the user may add to this horse's record, from every subject. */
export function useHorseActions(horseId: string) {
  const mayOpen = useMayOpen();
  return useFeatures()
    .flatMap(({ horseActions = [] }) => horseActions)
    .map((action) => ({ ...action, to: action.to(horseId) }))
    .filter(({ to }) => mayOpen(to[0]));
}

export const HorseActions = ({ horse }: { horse: Stored<"horse"> }) => {
  const t = useTexts(TEXTS);
  const words = useWords();
  const { open } = useNavigate();
  const mayOpen = useMayOpen();
  const { startFor } = useStartVisit();
  const horseId = horse.id;
  const actions = useHorseActions(horseId);
  const [adding, setAdding] = useState(false);
  const isAlive = horse.status !== "dead";
  const treats = mayOpen("NoteForm");
  const beside = { kind: "outline", iconOnly: treats, grow: !treats } as const;
  return (
    <Row>
      {treats && isAlive && <Button grow icon="play" label={words.entity("visit")} onPress={() => startFor(horse)} />}
      {treats && (
        <Button
          grow
          kind="outline"
          icon="note-text-outline"
          label={words.entity("timelineEntry")}
          onPress={() => open("NoteForm", { horseId })}
        />
      )}
      {mayOpen("AppointmentForm") && isAlive && (
        <Button
          {...beside}
          icon="calendar-plus"
          label={t("book")}
          onPress={() => open("AppointmentForm", { horseId })}
        />
      )}
      {actions.length > 0 && <Button {...beside} icon="plus" label={t("add")} onPress={() => setAdding(true)} />}
      {adding && (
        <Sheet title={horse.name} onClose={() => setAdding(false)}>
          <ActionGrid
            actions={actions.map(({ label, to, ...look }) => ({
              ...look,
              label: say(label, words.language),
              onPress: () => (setAdding(false), open(...to)),
            }))}
          />
        </Sheet>
      )}
    </Row>
  );
};
