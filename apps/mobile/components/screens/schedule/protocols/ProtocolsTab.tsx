import { sortBy } from "@equine/domain/common/lists";
import { dotted } from "@equine/domain/language/formats";
import { courseLeft, dueDate, latestDose, protocolsOf, subjectOf } from "@equine/domain/schedule/protocols/protocols";
import { EmptyState } from "@/components/commons/EmptyState";
import { AddRow } from "@/components/commons/lists/AddRow";
import { ListRow } from "@/components/commons/lists/ListRow";
import { LongList } from "@/components/commons/lists/LongList";
import { PendingMark } from "@/components/commons/PendingMark";
import { useMayOpen, useNavigate } from "@/hooks/useNavigate";
import { useRecords } from "@/hooks/useRecords";
import { useTexts, useWords } from "@/hooks/useWords";
import type { HorseTabProps } from "@/types/feature";
import { DuePill, PROTOCOL_ICONS } from "./DuePill";

const TEXTS = {
  add: ["Añadir prevención", "Add preventive care"],
  empty: [
    "Programa sus vacunas, desparasitación, herraje o boca, y la cita se creará sola cuando toca.",
    "Plan its vaccines, worming, shoeing or dental care, and the appointment books itself when it is due.",
  ],
  every: ["Cada {{count}} días", "Every {{count}} days"],
  course_one: ["Pauta inicial: falta 1 dosis", "First course: 1 dose to go"],
  course_other: ["Pauta inicial: faltan {{count}} dosis", "First course: {{count}} doses to go"],
  last: ["última el {{day}}", "last on {{day}}"],
} as const;

export const ProtocolsTab = ({ horse: { id: horseId, status }, header }: HorseTabProps) => {
  const t = useTexts(TEXTS);
  const words = useWords();
  const { open } = useNavigate();
  const mayEdit = useMayOpen()("Protocol");
  const protocols = useRecords(async (read) => sortBy(await protocolsOf(read, horseId), dueDate), [horseId]);
  return (
    <LongList
      header={header}
      items={protocols}
      keyOf={({ id }) => id}
      empty={<EmptyState picture="agenda" hint={t("empty")} />}
      footer={
        mayEdit && (
          <AddRow icon="shield-check-outline" label={t("add")} onPress={() => open("ProtocolApply", { horseId })} />
        )
      }
      renderItem={(protocol) => {
        const [left, last] = [courseLeft(protocol).length, latestDose(protocol)];
        return (
          <ListRow
            icon={PROTOCOL_ICONS[protocol.kind]}
            iconTint="mint"
            title={words.value(subjectOf(protocol))}
            detail={dotted(
              left > 0 ? t("course", { count: left }) : t("every", { count: protocol.intervalDays }),
              last && t("last", { day: words.format.day(last) }),
            )}
            end={<PendingMark entity="protocol" id={protocol.id} />}
            onPress={mayEdit && (() => open("Protocol", { horseId, protocolId: protocol.id }))}
          >
            {status === "active" && <DuePill protocol={protocol} />}
          </ListRow>
        );
      }}
    />
  );
};
