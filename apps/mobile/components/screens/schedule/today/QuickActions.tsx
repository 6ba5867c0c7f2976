import { sortBy } from "@equine/domain/common/lists";
import { say } from "@equine/domain/language/phrases";
import { vocabulary } from "@equine/domain/registry/vocabulary";
import { horsesAt, requireAlive } from "@equine/domain/schedule/booking";
import { useState } from "react";
import { ActionGrid } from "@/components/commons/controls/ActionGrid";
import { Button } from "@/components/commons/controls/Button";
import { Sheet } from "@/components/commons/layout/Sheet";
import { PickerSheet } from "@/components/commons/lists/PickerSheet";
import { useStartVisit } from "@/components/screens/visits/useStartVisit";
import { useClinic } from "@/context/clinic";
import { useFeatures } from "@/context/features";
import { type Destination, useMayOpen, useNavigate } from "@/hooks/useNavigate";
import { useRecordOptions } from "@/hooks/useRecordOptions";
import { useLanguage, useTexts } from "@/hooks/useWords";
import type { Shortcut } from "@/types/feature";

const TEXTS = {
  add: ["Nuevo", "New"],
  more: ["Más", "More"],
  which: ["¿Qué caballo?", "Which horse?"],
  where: ["¿Qué caballo o cuadra?", "Which horse or yard?"],
  wholeYard: ["Toda la cuadra", "The whole yard"],
} as const;

const FEW = 6;

/** The first six are shown at once, and the rest under "More". */
const FIRST: Destination[0][] = [
  "Visit",
  "NoteForm",
  "AppointmentForm",
  "ScanMedicine",
  "ChipReader",
  "Collect",
  "Emergency",
  "HorseForm",
  "ClientForm",
  "GiveMedicine",
  "Prescribe",
  "DocumentForm",
  "QuoteForm",
];
const rankOf = ({ needs }: Action) => (FIRST.includes(needs) ? FIRST.indexOf(needs) : FIRST.length);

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

const VisitSheet = ({ onClose }: { onClose(): void }) => {
  const t = useTexts(TEXTS);
  const { store } = useClinic();
  const { startAt } = useStartVisit();
  const horses = useRecordOptions("horse").options;
  const yards = useRecordOptions("yard").options?.map((yard) => ({ ...yard, detail: t("wholeYard") }));
  const start = async (id: string) => {
    const horse = await store.get("horse", id);
    requireAlive(horse, "horseId");
    await startAt(horse ? [horse] : await horsesAt(store, id));
  };
  return (
    <PickerSheet
      title={t("where")}
      options={horses && yards && [...yards, ...horses]}
      onPick={start}
      onClose={onClose}
    />
  );
};

/** The large "+": under the thumb on Today, or at the top of the rail. */
export const QuickActions = ({ iconOnly }: { iconOnly?: boolean }) => {
  const t = useTexts(TEXTS);
  const language = useLanguage();
  const { open } = useNavigate();
  const mayOpen = useMayOpen();
  const features = useFeatures();
  const [sheet, setSheet] = useState<"few" | "all" | "visit" | { onPick: ForHorse }>();
  const close = () => setSheet(undefined);
  const forHorse = (onPick: ForHorse) => () => setSheet({ onPick });

  const opening = ({ to, ...look }: Shortcut<Destination>) => ({ ...look, needs: to[0], to: () => open(...to) });
  const offered: Action[] = [
    { label: vocabulary.entity.visit, icon: "stethoscope", tint: "ice", needs: "Visit", to: () => setSheet("visit") },
    ...features.flatMap(({ actions = [] }) => actions).map(opening),
    ...[NOTE, ...features.flatMap(({ horseActions = [] }) => horseActions)].map(({ to, ...look }) => ({
      ...look,
      needs: to("")[0],
      to: forHorse((horseId) => open(...to(horseId))),
    })),
    ...DIRECTORY.map(opening),
  ];
  // A subject may offer one action both with and without a horse. The first is kept.
  const allowed = offered.filter(
    ({ label, needs }, at) => mayOpen(needs) && offered.findIndex((other) => other.label[0] === label[0]) === at,
  );
  const actions = sortBy(allowed, rankOf);
  if (actions.length === 0) return null;

  return (
    <>
      <Button kind="outline" iconOnly={iconOnly} icon="plus" label={t("add")} onPress={() => setSheet("few")} />
      {(sheet === "few" || sheet === "all") && (
        <Sheet title={t("add")} onClose={close}>
          <ActionGrid
            actions={actions.slice(0, sheet === "few" ? FEW : undefined).map(({ label, icon, tint, to }) => ({
              label: say(label, language),
              icon,
              tint,
              onPress: () => (close(), to()),
            }))}
          />
          {sheet === "few" && actions.length > FEW && (
            <Button kind="plain" icon="chevron-down" label={t("more")} onPress={() => setSheet("all")} />
          )}
        </Sheet>
      )}
      {sheet === "visit" && <VisitSheet onClose={close} />}
      {typeof sheet === "object" && <HorseSheet onPick={sheet.onPick} onClose={close} />}
    </>
  );
};
