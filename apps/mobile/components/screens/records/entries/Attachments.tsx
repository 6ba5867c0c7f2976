import type { FileRef } from "@equine/domain/records/entries";
import { isPicture } from "@equine/domain/records/fileKinds";
import { readFile } from "@equine/sync/files";
import { PendingMark } from "@/components/commons/PendingMark";
import { useClinic } from "@/context/clinic";
import { useNavigate } from "@/hooks/useNavigate";
import { shareFile } from "@/services/files/localFiles";
import { FileTile, FileTiles } from "./FileTile";

/** A picture opens in the viewer, and a PDF in whatever the device reads them with. */
export const Attachments = ({ files }: { files: readonly FileRef[] }) => {
  const { store, transport } = useClinic();
  const { open } = useNavigate();
  const show = async ({ fileUri, fileType, name }: FileRef) =>
    isPicture(fileType)
      ? open("Picture", { uri: fileUri, title: name })
      : shareFile(await readFile(store.state, transport, fileUri, "full"), name.replace(/[^\p{L}\d.-]+/gu, "-"));
  return (
    files.length > 0 && (
      <FileTiles>
        {files.map((file) => (
          <FileTile
            key={file.fileUri}
            file={file}
            label={file.name}
            badge={<PendingMark entity="attachment" id="" files={[file.fileUri]} />}
            onPress={() => show(file)}
          />
        ))}
      </FileTiles>
    )
  );
};
