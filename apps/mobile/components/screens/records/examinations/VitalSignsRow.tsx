import { wallClock } from "@equine/domain/common/time";
import type { Stored } from "@equine/domain/model/entities";
import { describeVitalSigns } from "@equine/domain/records/examinations/vitalSigns";
import { ListRow } from "@/components/commons/lists/ListRow";
import { PendingMark } from "@/components/commons/PendingMark";
import { Text } from "@/components/commons/Text";
import { useClinic } from "@/context/clinic";
import { useDayName } from "@/hooks/useDayName";
import { useMayOpen, useNavigate } from "@/hooks/useNavigate";
import { useWords } from "@/hooks/useWords";

export const VitalSignsRow = ({ record }: { record: Stored<"vitalSigns"> }) => {
  const words = useWords();
  const dayName = useDayName();
  const { open } = useNavigate();
  const mayOpen = useMayOpen();
  const { day, time } = wallClock(record.at, useClinic().clinic.timeZone);
  return (
    <ListRow
      icon="heart-pulse"
      iconTint="blush"
      title={`${words.entity("vitalSigns")} · ${dayName(day)} ${time}`}
      end={<PendingMark entity="vitalSigns" id={record.id} />}
      onPress={mayOpen("VitalSigns") && (() => open("VitalSigns", { horseId: record.horseId, signsId: record.id }))}
    >
      <Text>{describeVitalSigns(record, words.language)}</Text>
    </ListRow>
  );
};
