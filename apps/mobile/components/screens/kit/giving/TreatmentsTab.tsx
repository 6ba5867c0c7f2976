import { sortBy } from "@equine/domain/common/lists";
import { treatmentsOfHorse } from "@equine/domain/kit/queries";
import { dotted } from "@equine/domain/language/formats";
import type { Stored } from "@equine/domain/model/entities";
import { Button } from "@/components/commons/controls/Button";
import { EmptyState } from "@/components/commons/EmptyState";
import { AddRow } from "@/components/commons/lists/AddRow";
import { ListRow } from "@/components/commons/lists/ListRow";
import { LongList } from "@/components/commons/lists/LongList";
import { PendingMark } from "@/components/commons/PendingMark";
import { Row } from "@/components/commons/Row";
import { Text } from "@/components/commons/Text";
import { useMayOpen, useNavigate } from "@/hooks/useNavigate";
import { useRecords } from "@/hooks/useRecords";
import { useToday } from "@/hooks/useToday";
import { useTexts, useWords } from "@/hooks/useWords";
import type { HorseTabProps } from "@/types/feature";
import { useKitWording } from "../kitWording";
import { TreatmentWaitPills } from "./WaitPills";

const TEXTS = {
  give: ["Administrar", "Give a medicine"],
  prescribe: ["Recetar", "Prescribe"],
  other: ["Anotar otro tratamiento", "Record another treatment"],
  running: ["En curso", "Under way"],
  empty: [
    "Aquí aparece cada medicamento dado o recetado, con sus plazos.",
    "Each medicine given or prescribed appears here, with its periods.",
  ],
} as const;

export const TreatmentsTab = ({ horse, header }: HorseTabProps) => {
  const t = useTexts(TEXTS);
  const { format } = useWords();
  const wording = useKitWording();
  const { open } = useNavigate();
  const mayTreat = useMayOpen()("Treatment");
  const today = useToday();
  const horseId = horse.id;
  const treatments = useRecords(
    async (read) => sortBy(await treatmentsOfHorse(read, horseId), ({ endDate }) => endDate, "desc"),
    [horseId],
  );
  const row = (treatment: Stored<"treatment">) => {
    const { id, startDate, endDate, batch } = treatment;
    const isRunning = startDate <= today && today <= endDate;
    const days = [...new Set([startDate, endDate])].map(format.day).join(" – ");
    return (
      <ListRow
        icon="pill"
        iconTint={isRunning ? "butter" : "mint"}
        title={treatment.drug}
        detail={dotted(treatment.dose, treatment.route, treatment.frequency, batch && wording.batch({ batch }))}
        end={<PendingMark entity="treatment" id={id} />}
        onPress={mayTreat && (() => open("Treatment", { horseId, treatmentId: id }))}
      >
        <Text variant="caption">{dotted(days, isRunning && endDate > startDate && t("running"))}</Text>
        <TreatmentWaitPills stillRunning horse={horse} treatment={treatment} />
      </ListRow>
    );
  };
  return (
    <LongList
      items={treatments}
      keyOf={({ id }) => id}
      renderItem={row}
      empty={<EmptyState picture="kit" hint={t("empty")} />}
      footer={mayTreat && <AddRow icon="pill" label={t("other")} onPress={() => open("TreatmentForm", { horseId })} />}
      header={
        <>
          {header}
          {mayTreat && (
            <Row>
              <Button grow kind="outline" label={t("give")} onPress={() => open("GiveMedicine", { horseId })} />
              <Button grow kind="outline" label={t("prescribe")} onPress={() => open("Prescribe", { horseId })} />
            </Row>
          )}
        </>
      }
    />
  );
};
