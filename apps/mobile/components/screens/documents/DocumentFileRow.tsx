import { dayOf } from "@equine/domain/common/time";
import { dotted } from "@equine/domain/language/formats";
import type { Stored } from "@equine/domain/model/entities";
import { safeFileName } from "@equine/domain/paper/paper";
import { readFile } from "@equine/sync/files";
import { ListRow } from "@/components/commons/lists/ListRow";
import { PendingMark } from "@/components/commons/PendingMark";
import { type ReadyClinic, useClinic } from "@/context/clinic";
import { useDayName } from "@/hooks/useDayName";
import { useMayOpen, useNavigate } from "@/hooks/useNavigate";
import { useWords } from "@/hooks/useWords";
import { shareFile } from "@/services/files/localFiles";

export async function shareAttachment({ store, transport }: ReadyClinic, { fileUri, name }: Stored<"documentFile">) {
  const file = await readFile(store.state, transport, fileUri, "full");
  await shareFile(file, safeFileName(name, file.type.split("/")[1] ?? "bin"));
}

export const DocumentFileRow = ({ record }: { record: Stored<"documentFile"> }) => {
  const { id, horseId, name, at, fileUri } = record;
  const words = useWords();
  const clinic = useClinic();
  const dayName = useDayName();
  const { open } = useNavigate();
  const mayEdit = useMayOpen()("DocumentFile");
  return (
    <ListRow
      icon="paperclip"
      iconTint="powder"
      title={name}
      detail={dotted(dayName(dayOf(at, clinic.clinic.timeZone)), words.entity("documentFile"))}
      end={<PendingMark entity="documentFile" id={id} files={[fileUri]} />}
      onPress={() => (mayEdit ? open("DocumentFile", { horseId, fileId: id }) : shareAttachment(clinic, record))}
    />
  );
};
