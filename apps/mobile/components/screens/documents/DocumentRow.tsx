import { dayOf } from "@equine/domain/common/time";
import type { ClinicDocument } from "@equine/domain/documents/signing";
import { dotted } from "@equine/domain/language/formats";
import { ListRow } from "@/components/commons/lists/ListRow";
import { PendingMark } from "@/components/commons/PendingMark";
import { useClinic } from "@/context/clinic";
import { useDayName } from "@/hooks/useDayName";
import { useNavigate } from "@/hooks/useNavigate";
import { useWords } from "@/hooks/useWords";

const TONES = { draft: "info", to_sign: "watch", signed: "good", revoked: "alarm" } as const;

export const DocumentRow = ({ record, horseName }: { record: ClinicDocument; horseName?: string }) => {
  const { id, horseId, name, template, status, signedAt, at } = record;
  const words = useWords();
  const dayName = useDayName();
  const { timeZone } = useClinic().clinic;
  const { open } = useNavigate();
  return (
    <ListRow
      icon="file-sign"
      iconTint="powder"
      title={name ?? words.value(template)}
      detail={dotted(horseName, dayName(dayOf(signedAt ?? at, timeZone)), record.signerName)}
      end={<PendingMark entity="document" id={id} />}
      onPress={() => open("Document", { horseId, documentId: id })}
      pill={{ tone: TONES[status], label: words.value(status) }}
    />
  );
};
