import { useState } from "react";
import { Button } from "@/components/commons/Button";
import { Icon } from "@/components/commons/Icon";
import { ListRow } from "@/components/commons/ListRow";
import { PickerSheet } from "@/components/commons/PickerSheet";
import { Sheet } from "@/components/commons/Sheet";
import { Tappable } from "@/components/commons/Tappable";
import { useClinic } from "@/context/clinic";
import { useMayOpen, useNavigate } from "@/hooks/useNavigate";
import { useRecordOptions } from "@/hooks/useRecordOptions";
import { useTexts, useWords } from "@/hooks/useWords";
import { useStartVisit } from "./useStartVisit";

const TEXTS = { add: ["Nuevo", "New"], which: ["¿Qué caballo?", "Which horse?"] } as const;

type ForHorse = (horseId: string) => unknown;

const HorseSheet = ({ onPick, onClose }: { onPick: ForHorse; onClose(): void }) => (
  <PickerSheet title={useTexts(TEXTS)("which")} {...useRecordOptions("horse")} onPick={onPick} onClose={onClose} />
);

/** The large "+": floating on a phone, at the top of the rail on a wide screen. */
export const QuickActions = ({ floating }: { floating?: boolean }) => {
  const t = useTexts(TEXTS);
  const words = useWords();
  const { store } = useClinic();
  const { open } = useNavigate();
  const mayOpen = useMayOpen();
  const { startFor } = useStartVisit();
  const [sheet, setSheet] = useState<"actions" | { onPick: ForHorse }>();
  const close = () => setSheet(undefined);
  const forHorse = (onPick: ForHorse) => () => setSheet({ onPick });
  const visit = async (horseId: string) => {
    const horse = await store.get("horse", horseId);
    if (horse) await startFor(horse);
  };

  const actions = (
    [
      ["NoteForm", "visit", "stethoscope", "ice", forHorse(visit)],
      ["AppointmentForm", "appointment", "calendar-plus", "powder", () => open("AppointmentForm", {})],
      ["NoteForm", "timelineEntry", "note-text-outline", "blush", forHorse((horseId) => open("NoteForm", { horseId }))],
      ["HorseForm", "horse", "horse-variant", "butter", () => open("HorseForm", {})],
      ["ClientForm", "client", "account-outline", "mint", () => open("ClientForm", {})],
    ] as const
  ).filter(([needs]) => mayOpen(needs));
  if (actions.length === 0) return null;

  return (
    <>
      {floating ? (
        <Tappable
          aria-label={t("add")}
          onPress={() => setSheet("actions")}
          className="absolute bottom-4 right-4 h-[68px] w-[68px] items-center justify-center rounded-3xl bg-brand shadow-lg"
        >
          <Icon name="plus" size={38} colour="white" />
        </Tappable>
      ) : (
        <Button icon="plus" label={t("add")} onPress={() => setSheet("actions")} />
      )}
      {sheet === "actions" && (
        <Sheet title={t("add")} onClose={close}>
          {actions.map(([, entity, icon, tint, run]) => (
            <ListRow
              key={entity}
              icon={icon}
              iconTint={tint}
              title={words.entity(entity)}
              onPress={() => (close(), run())}
            />
          ))}
        </Sheet>
      )}
      {typeof sheet === "object" && <HorseSheet onPick={sheet.onPick} onClose={close} />}
    </>
  );
};
