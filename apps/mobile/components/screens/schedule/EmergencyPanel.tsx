import { sortBy } from "@equine/domain/common/lists";
import type { Stored } from "@equine/domain/model/entities";
import { horseGroup } from "@equine/domain/model/groups";
import { AddRow } from "@/components/commons/AddRow";
import { useMayOpen, useNavigate } from "@/hooks/useNavigate";
import { useRecords } from "@/hooks/useRecords";
import { useTexts } from "@/hooks/useWords";
import type { StopSummary } from "./stopSummary";
import { VitalSignsRow } from "./VitalSignsRow";

const TEXTS = {
  take: ["Tomar constantes", "Take vital signs"],
  refer: ["Hoja de derivación", "Referral sheet"],
} as const;

/** The visit's vital signs in order. Any visit may turn into an emergency, so a reading also brings the referral sheet. */
export const EmergencyPanel = ({
  stop: { visitId, visit },
  horse: { id: horseId },
}: {
  stop: StopSummary;
  horse: Stored<"horse">;
}) => {
  const t = useTexts(TEXTS);
  const { open } = useNavigate();
  const mayOpen = useMayOpen();
  const readings = useRecords(
    async (read) => (await read.list("vitalSigns", horseGroup(horseId))).filter((signs) => signs.visitId === visitId),
    [horseId, visitId],
  );
  if (!readings || !mayOpen("VitalSigns")) return null;
  return (
    <>
      {sortBy(readings, ({ at }) => at).map((record) => (
        <VitalSignsRow key={record.id} record={record} />
      ))}
      <AddRow icon="heart-pulse" label={t("take")} onPress={() => open("VitalSigns", { horseId, visitId })} />
      {(visit?.isEmergency || readings.length > 0) && (
        <AddRow icon="hospital-building" label={t("refer")} onPress={() => open("Referral", { horseId, visitId })} />
      )}
    </>
  );
};
