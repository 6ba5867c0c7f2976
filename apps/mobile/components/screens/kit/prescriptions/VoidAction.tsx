import { type Prescription, voidPrescription } from "@equine/domain/kit/prescriptions/prescriptions";
import { useState } from "react";
import { Button } from "@/components/commons/controls/Button";
import { TextField } from "@/components/commons/forms/TextField";
import { Sheet } from "@/components/commons/layout/Sheet";
import { MenuAction } from "@/components/commons/menu/ScreenMenu";
import { Notice } from "@/components/commons/Notice";
import { Text } from "@/components/commons/Text";
import { useRecordForm } from "@/hooks/useRecordForm";
import { useToday } from "@/hooks/useToday";
import { useTexts, useWords } from "@/hooks/useWords";

const TEXTS = {
  void: ["Anular la receta", "Void the prescription"],
  voiding: [
    "No se puede deshacer. Sus tratamientos pasan a un borrador nuevo, donde podrás corregirlos. Recoge las copias en papel, y anúlala tú en la plataforma o ante quien la hayas comunicado.",
    "This cannot be undone. Its treatments go on a new draft, where you can correct them. Take back any paper copies, and void it yourself on the platform or wherever you reported it.",
  ],
  hint: [
    "Sale en los informes, y el propietario puede leerlo.",
    "It appears in the reports, and the owner can read it.",
  ],
} as const;

const VoidSheet = ({ prescription, onClose }: { prescription: Prescription; onClose(): void }) => {
  const t = useTexts(TEXTS);
  const { problem } = useWords();
  const today = useToday();
  const form = useRecordForm({
    draft: `voiding/${prescription.id}`,
    initial: { voidReason: "" },
    act: ({ voidReason }) => [voidPrescription(prescription, today, voidReason)],
    onSaved: onClose,
  });
  return (
    <Sheet title={t("void")} onClose={onClose}>
      <Text>{t("voiding")}</Text>
      <TextField form={form} name="voidReason" hint={t("hint")} />
      {form.problem && <Notice tone="alarm" text={problem(form.problem)} />}
      <Button kind="danger" label={t("void")} busy={form.busy} onPress={form.submit} />
    </Sheet>
  );
};

export const VoidAction = ({ prescription }: { prescription: Prescription }) => {
  const t = useTexts(TEXTS);
  const [asking, setAsking] = useState(false);
  return (
    <>
      <MenuAction danger icon="close-circle-outline" label={t("void")} onPress={() => setAsking(true)} />
      {asking && <VoidSheet prescription={prescription} onClose={() => setAsking(false)} />}
    </>
  );
};
