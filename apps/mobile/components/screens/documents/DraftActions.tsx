import {
  type ClinicDocument,
  hasVetSignature,
  ownerSigns,
  sendToOwner,
  type Signing,
  withdrawFromOwner,
} from "@equine/domain/documents/signing";
import { Button } from "@/components/commons/controls/Button";
import { MenuAction } from "@/components/commons/menu/ScreenMenu";
import { Text } from "@/components/commons/Text";
import { useClinic } from "@/context/clinic";
import { useDelete } from "@/hooks/useDelete";
import { useNavigate } from "@/hooks/useNavigate";
import { useRecords } from "@/hooks/useRecords";
import { useTexts } from "@/hooks/useWords";
import { showDone } from "@/services/toasts";

const TEXTS = {
  send: ["Enviar al propietario", "Send to the owner"],
  sent: ["Le aparecerá en sus documentos por firmar", "It will be among their documents to sign"],
  vetFirst: ["Para enviarlo, fírmalo antes como veterinario.", "To send it, first sign it as the vet."],
  noAccount: [
    "El propietario aún no usa la app. Lo verá cuando acepte una invitación.",
    "The owner does not use the app yet. They will see it once they accept an invitation.",
  ],
  withdraw: ["Retirar", "Withdraw"],
  edit: ["Editar", "Edit"],
  remove: ["Eliminar borrador", "Delete draft"],
  removed: ["Borrador eliminado.", "Draft deleted."],
} as const;

/** What the clinic can do with a document that nobody has finalised. */
export const DraftActions = ({ document, signing }: { document: ClinicDocument; signing: Signing }) => {
  const t = useTexts(TEXTS);
  const { store } = useClinic();
  const { open, back } = useNavigate();
  const deleteRecord = useDelete();
  const { id, horseId, clientId } = document;
  const hasAccount = useRecords(
    async (read) => (await read.list("membership")).some((member) => member.clientId === clientId),
    [clientId],
  );
  if (document.status === "to_sign") {
    return (
      <Button
        kind="outline"
        icon="undo"
        label={t("withdraw")}
        onPress={() => store.save([withdrawFromOwner(document)])}
      />
    );
  }
  const maySend = hasVetSignature(document, signing);
  const send = async () => {
    await store.save([sendToOwner(document, signing)]);
    showDone(t("sent"));
    back();
  };
  return (
    <>
      {ownerSigns(document) && clientId && (
        <>
          <Button kind="outline" icon="send-outline" label={t("send")} disabled={!maySend} onPress={send} />
          {(!maySend || hasAccount === false) && <Text variant="caption">{t(maySend ? "noAccount" : "vetFirst")}</Text>}
        </>
      )}
      <MenuAction
        icon="pencil-outline"
        label={t("edit")}
        onPress={() => open("DocumentForm", { horseId, documentId: id })}
      />
      <MenuAction
        danger
        icon="delete-outline"
        label={t("remove")}
        onPress={() => deleteRecord("document", document, t("removed"))}
      />
    </>
  );
};
