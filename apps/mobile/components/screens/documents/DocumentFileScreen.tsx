import { refuse } from "@equine/domain/common/refusal";
import { findDocument, findDocumentFile } from "@equine/domain/documents/queries";
import type { Stored } from "@equine/domain/model/entities";
import { create, update } from "@equine/domain/model/writes";
import { attachFile } from "@equine/sync/files";
import { useState } from "react";
import { Button } from "@/components/commons/controls/Button";
import { FormScreen } from "@/components/commons/forms/FormScreen";
import { TextField } from "@/components/commons/forms/TextField";
import { TickField } from "@/components/commons/forms/TickField";
import { MenuAction } from "@/components/commons/menu/ScreenMenu";
import { Notice } from "@/components/commons/Notice";
import { PermissionNotice } from "@/components/commons/PermissionNotice";
import { Row } from "@/components/commons/Row";
import { WithRecord } from "@/components/commons/WithRecord";
import { useClinic } from "@/context/clinic";
import { useDelete } from "@/hooks/useDelete";
import { useNavigate } from "@/hooks/useNavigate";
import { useRecordForm } from "@/hooks/useRecordForm";
import { useRecords } from "@/hooks/useRecords";
import { useTexts, useWords } from "@/hooks/useWords";
import { type NamedFile, photographPaper, pickOutsideFile } from "@/services/files/outsideFiles";
import { shareAttachment } from "./DocumentFileRow";

const TEXTS = {
  pick: ["Elegir archivo", "Choose a file"],
  scan: ["Hacer foto", "Take a photo"],
  scanned: ["Documento escaneado", "Scanned document"],
  ready: ["Archivo listo para guardar.", "File ready to save."],
  shared: ["Lo ve el propietario", "The owner can see it"],
  open: ["Abrir archivo", "Open file"],
  remove: ["Eliminar archivo", "Delete file"],
  removed: ["Archivo eliminado.", "File deleted."],
} as const;

interface Target {
  horseId: string;
  documentId?: string;
}

const FileForm = ({ horseId, documentId, file }: Target & { file: Stored<"documentFile"> | undefined }) => {
  const t = useTexts(TEXTS);
  const words = useWords();
  const clinic = useClinic();
  const { back } = useNavigate();
  const deleteRecord = useDelete();
  const horse = useRecords((read) => read.get("horse", horseId), [horseId]);
  const [chosen, setChosen] = useState<ReturnType<typeof attachFile>>();
  const [denied, setDenied] = useState(false);
  const form = useRecordForm({
    draft: `documentFile/${file?.id ?? horseId}`,
    initial: { name: file?.name ?? "", shared: !file || Boolean(file.clientId) },
    alongside: chosen?.steps,
    act:
      ({ name, shared }) =>
      async (read) => {
        // A paper's attachment follows the paper's client, who may have sold the horse since.
        const paper = await findDocument(read, horseId, documentId ?? file?.documentId ?? "");
        const clientId = shared ? (file?.clientId ?? paper?.clientId ?? horse?.clientId) : null;
        if (file) return [update("documentFile", file, { name, clientId })];
        const fileUri = chosen?.uri ?? refuse("required", "fileUri");
        return [create("documentFile", { horseId, documentId, name, clientId, fileUri })];
      },
    onSaved: back,
  });
  const take = (picked: NamedFile | "denied" | undefined) => {
    setDenied(picked === "denied");
    if (!picked || picked === "denied") return;
    setChosen(attachFile(clinic.store.state, picked));
    if (!form.values.name) form.set("name", picked.name?.slice(0, 120) ?? t("scanned"));
  };
  return (
    <FormScreen form={form} title={words.entity("documentFile")} subtitle={horse?.name}>
      {file ? (
        <Button kind="outline" icon="tray-arrow-up" label={t("open")} onPress={() => shareAttachment(clinic, file)} />
      ) : (
        <Row>
          <Button grow kind="outline" label={t("scan")} onPress={() => photographPaper().then(take)} />
          <Button grow kind="outline" label={t("pick")} onPress={() => pickOutsideFile().then(take)} />
        </Row>
      )}
      {denied && <PermissionNotice permission="camera" />}
      {chosen && <Notice tone="good" text={t("ready")} />}
      <TextField form={form} name="name" />
      <TickField form={form} name="shared" label={t("shared")} />
      {file && (
        <MenuAction
          danger
          icon="delete-outline"
          label={t("remove")}
          onPress={() => deleteRecord("documentFile", file, t("removed"))}
        />
      )}
    </FormScreen>
  );
};

export const DocumentFileScreen = ({ fileId, ...target }: Target & { fileId?: string }) => (
  <WithRecord
    closesIfGone
    id={fileId}
    query={(read, id) => findDocumentFile(read, target.horseId, id)}
    keys={[target.horseId]}
  >
    {(file) => <FileForm {...target} file={file} />}
  </WithRecord>
);
