import { say } from "@equine/domain/language/phrases";
import { vocabulary } from "@equine/domain/language/vocabulary";
import { useState } from "react";
import { View } from "react-native";
import { FEATURES } from "@/app/features";
import { Button } from "@/components/commons/Button";
import { Icon } from "@/components/commons/Icon";
import { IconTile } from "@/components/commons/IconTile";
import { PickerSheet } from "@/components/commons/PickerSheet";
import { Sheet } from "@/components/commons/Sheet";
import { Tappable } from "@/components/commons/Tappable";
import { Text } from "@/components/commons/Text";
import { useClinic } from "@/context/clinic";
import { type Destination, useMayOpen, useNavigate } from "@/hooks/useNavigate";
import { useRecordOptions } from "@/hooks/useRecordOptions";
import { useLanguage, useTexts } from "@/hooks/useWords";
import type { Shortcut } from "@/types/feature";
import { useStartVisit } from "./useStartVisit";

const TEXTS = { add: ["Nuevo", "New"], which: ["¿Qué caballo?", "Which horse?"] } as const;

type ForHorse = (horseId: string) => unknown;

type Action = Shortcut<() => unknown> & { needs: Destination[0] };

const NOTE: Shortcut<(horseId: string) => Destination> = {
  label: vocabulary.entity.timelineEntry,
  icon: "note-text-outline",
  tint: "blush",
  to: (horseId) => ["NoteForm", { horseId }],
};

const DIRECTORY: Shortcut<Destination>[] = [
  { label: vocabulary.entity.horse, icon: "horse-variant", tint: "butter", to: ["HorseForm", {}] },
  { label: vocabulary.entity.client, icon: "account-outline", tint: "mint", to: ["ClientForm", {}] },
];

const HorseSheet = ({ onPick, onClose }: { onPick: ForHorse; onClose(): void }) => (
  <PickerSheet title={useTexts(TEXTS)("which")} {...useRecordOptions("horse")} onPick={onPick} onClose={onClose} />
);

/** The large "+": floating on a phone, at the top of the rail on a wide screen. */
export const QuickActions = ({ floating }: { floating?: boolean }) => {
  const t = useTexts(TEXTS);
  const language = useLanguage();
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

  const opening = ({ to, ...look }: Shortcut<Destination>) => ({ ...look, needs: to[0], to: () => open(...to) });
  const offered: Action[] = [
    { label: vocabulary.entity.visit, icon: "stethoscope", tint: "ice", needs: "NoteForm", to: forHorse(visit) },
    ...FEATURES.flatMap(({ actions = [] }) => actions).map(opening),
    ...[NOTE, ...FEATURES.flatMap(({ horseActions = [] }) => horseActions)].map(({ to, ...look }) => ({
      ...look,
      needs: to("")[0],
      to: forHorse((horseId) => open(...to(horseId))),
    })),
    ...DIRECTORY.map(opening),
  ];
  // A subject may offer one action both with and without a horse. The first is kept.
  const actions = offered.filter(
    ({ label, needs }, at) => mayOpen(needs) && offered.findIndex((other) => other.label[0] === label[0]) === at,
  );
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
          <View className="flex-row flex-wrap gap-2">
            {actions.map(({ label, icon, tint, to }) => (
              <Tappable
                key={label[0]}
                onPress={() => (close(), to())}
                className="grow basis-[30%] items-center gap-1 rounded-2xl bg-white px-1 py-2.5"
              >
                <IconTile icon={icon} tint={tint} />
                <Text variant="tiny" className="text-center">
                  {say(label, language)}
                </Text>
              </Tappable>
            ))}
          </View>
        </Sheet>
      )}
      {typeof sheet === "object" && <HorseSheet onPick={sheet.onPick} onClose={close} />}
    </>
  );
};
