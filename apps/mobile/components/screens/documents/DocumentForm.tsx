import { newId } from "@equine/domain/common/ids";
import { blankOf, type BlankValues } from "@equine/domain/documents/blanks";
import { compose, missingFacts } from "@equine/domain/documents/composing";
import { todaysVisitOf } from "@equine/domain/documents/prefill";
import type { ClinicDocument } from "@equine/domain/documents/signing";
import type { Template } from "@equine/domain/documents/templates";
import { type Language, LANGUAGES, say } from "@equine/domain/language/phrases";
import type { Stored } from "@equine/domain/model/entities";
import { create, update } from "@equine/domain/model/writes";
import { useState } from "react";
import { Button } from "@/components/commons/controls/Button";
import { ChoiceField } from "@/components/commons/forms/ChoiceField";
import { FormScreen } from "@/components/commons/forms/FormScreen";
import { TextField } from "@/components/commons/forms/TextField";
import { Notice } from "@/components/commons/Notice";
import { useClinic } from "@/context/clinic";
import { useMayOpen, useNavigate } from "@/hooks/useNavigate";
import { useRecordForm } from "@/hooks/useRecordForm";
import { useToday } from "@/hooks/useToday";
import { useTexts, useWords } from "@/hooks/useWords";
import { textsOf } from "@/utils/formValues";

const TEXTS = {
  next: ["Leer y firmar", "Read and sign"],
  optional: ["Opcional", "Optional"],
  missing: ["Falta en la ficha del caballo: {{facts}}.", "Missing from the horse's record: {{facts}}."],
  complete: ["Completar", "Fill in"],
  unfilled: ["Falta rellenar: {{blanks}}.", "Still to fill in: {{blanks}}."],
} as const;

interface DocumentFormProps {
  horse: Stored<"horse">;
  template: Template;
  typed: BlankValues;
  language: Language;
  draft: ClinicDocument | undefined;
  replacesId: string | undefined;
  refId: string | undefined;
}

export const DocumentForm = ({ horse, template, typed, language, draft, replacesId, refId }: DocumentFormProps) => {
  const t = useTexts(TEXTS);
  const words = useWords();
  const { clinic } = useClinic();
  const { back, open, replace } = useNavigate();
  const mayOpen = useMayOpen();
  const today = useToday();
  const [id] = useState(newId);
  const horseId = horse.id;
  const form = useRecordForm({
    draft: `document/${draft?.id ?? replacesId ?? refId ?? horseId}/${template.key}`,
    initial: { ...textsOf(typed, template.blanks), language },
    act: (values) => async (read) => {
      const composed = await compose(read, { clinic, template, horse, language: values.language }, values);
      if (draft) return [update("document", draft, composed)];
      const { visitId } = await todaysVisitOf(read, horseId, { clinic, today });
      return [create("document", { ...composed, id, visitId, replacesId })];
    },
    onSaved: () => (draft ? back() : replace("Document", { horseId, documentId: id })),
  });
  const labelOf = (name: Template["blanks"][number]) => say(blankOf(name).label, words.language);
  const missing = missingFacts(template, horse).map((fact) => words.field(fact));
  const unfilled = template.blanks.filter((name) => form.problemAt(name)?.code === "required").map(labelOf);
  return (
    <FormScreen
      form={form}
      title={say(template.label, words.language)}
      subtitle={horse.name}
      submitLabel={t("next")}
      summary={unfilled.length > 0 && <Notice tone="alarm" text={t("unfilled", { blanks: unfilled.join(", ") })} />}
    >
      {missing.length > 0 && (
        <Notice tone="watch" text={t("missing", { facts: missing.join(", ") })}>
          {mayOpen("HorseForm") && (
            <Button kind="plain" label={t("complete")} onPress={() => open("HorseForm", { horseId })} />
          )}
        </Notice>
      )}
      {template.blanks.map((name) => (
        <TextField
          key={name}
          form={form}
          name={name}
          label={labelOf(name)}
          kind={blankOf(name).long ? "long" : "text"}
          hint={template.required.includes(name) ? undefined : t("optional")}
        />
      ))}
      <ChoiceField form={form} name="language" options={LANGUAGES} />
    </FormScreen>
  );
};
