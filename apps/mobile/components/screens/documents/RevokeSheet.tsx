import { type ClinicDocument, revoke } from "@equine/domain/documents/signing";
import { Button } from "@/components/commons/controls/Button";
import { TextField } from "@/components/commons/forms/TextField";
import { Sheet } from "@/components/commons/layout/Sheet";
import { Notice } from "@/components/commons/Notice";
import { Text } from "@/components/commons/Text";
import { useRecordForm } from "@/hooks/useRecordForm";
import { useTexts, useWords } from "@/hooks/useWords";

const TEXTS = {
  title: ["Revocar documento", "Revoke document"],
  consequence: [
    "No se puede deshacer. Quien escanee el código verá que está revocado. El motivo solo lo ven la clínica y el propietario.",
    "This cannot be undone. Whoever scans the code will see that it is revoked. Only the clinic and the owner see the reason.",
  ],
} as const;

export const RevokeSheet = ({ document, onClose }: { document: ClinicDocument; onClose(): void }) => {
  const t = useTexts(TEXTS);
  const words = useWords();
  const form = useRecordForm({
    draft: `revocation/${document.id}`,
    initial: { revocationReason: "" },
    act: ({ revocationReason }) => [revoke(document, revocationReason)],
    onSaved: onClose,
  });
  return (
    <Sheet title={t("title")} onClose={onClose}>
      <Text>{t("consequence")}</Text>
      <TextField form={form} name="revocationReason" kind="long" />
      {form.problem && <Notice tone="alarm" text={words.problem(form.problem)} />}
      <Button kind="danger" label={t("title")} busy={form.busy} onPress={form.submit} />
    </Sheet>
  );
};
