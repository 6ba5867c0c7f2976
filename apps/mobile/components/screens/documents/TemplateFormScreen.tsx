import { PLACEHOLDERS } from "@equine/domain/documents/placeholders";
import { type Template, templatesOf } from "@equine/domain/documents/templates";
import { say } from "@equine/domain/language/phrases";
import { create, update } from "@equine/domain/model/writes";
import type { FieldValues } from "react-hook-form";
import { Input } from "@/components/commons/controls/Input";
import { Field, type FieldProps, useField } from "@/components/commons/forms/Field";
import { FormScreen } from "@/components/commons/forms/FormScreen";
import { TextField } from "@/components/commons/forms/TextField";
import { TickField } from "@/components/commons/forms/TickField";
import { MenuAction } from "@/components/commons/menu/ScreenMenu";
import { Missing } from "@/components/commons/Missing";
import { useDelete } from "@/hooks/useDelete";
import { useNavigate } from "@/hooks/useNavigate";
import { useRecordForm } from "@/hooks/useRecordForm";
import { useRecords } from "@/hooks/useRecords";
import { useTexts, useWords } from "@/hooks/useWords";
import { textsOf } from "@/utils/formValues";

const TEXTS = {
  hint: [
    "Empieza una línea con # y un espacio para hacer un título. Se rellenan solos: {{placeholders}}.",
    "Start a line with # and a space to make a heading. These fill themselves in: {{placeholders}}.",
  ],
  english: ["Si lo dejas vacío se usa el texto en español.", "If left empty, the Spanish text is used."],
  restore: ["Volver al texto original", "Go back to the original wording"],
  remove: ["Eliminar plantilla", "Delete template"],
  removed: [
    "Texto de la clínica eliminado. Los documentos ya hechos no cambian.",
    "The clinic's wording is deleted. Documents already made do not change.",
  ],
} as const;

/** A wording runs to a page, which the usual box would show through a slit. */
const WordingField = <Values extends FieldValues>(field: FieldProps<Values>) => {
  const { frame, control } = useField<string>(field);
  const { onChange, ...shown } = control;
  return (
    <Field {...frame}>
      <Input {...shown} multiline onChangeText={onChange} className="h-96" />
    </Field>
  );
};

const TemplateForm = ({ template }: { template: Template | undefined }) => {
  const t = useTexts(TEXTS);
  const words = useWords();
  const { back } = useNavigate();
  const deleteRecord = useDelete();
  const own = template?.own;
  const builtIn = template && {
    name: template.title[0],
    nameEn: template.title[1],
    wordingEs: template.wording[0],
    wordingEn: template.wording[1],
  };
  const form = useRecordForm({
    draft: `documentTemplate/${template?.key ?? "new"}`,
    initial: {
      ...textsOf(own ?? builtIn, ["name", "wordingEs", "nameEn", "wordingEn"]),
      vetSignsToo: template?.signers === "owner_and_vet",
    },
    act: (values, changed) => [
      own
        ? update("documentTemplate", own, changed)
        : create("documentTemplate", { ...values, templateKey: template?.key }),
    ],
    onSaved: back,
  });
  const placeholders = Object.values(PLACEHOLDERS).map((phrase) => `{${say(phrase, words.language)}}`);
  return (
    <FormScreen form={form} title={template ? say(template.label, words.language) : words.entity("documentTemplate")}>
      <TextField form={form} name="name" />
      <WordingField form={form} name="wordingEs" hint={t("hint", { placeholders: placeholders.join(", ") })} />
      <TextField form={form} name="nameEn" />
      <WordingField form={form} name="wordingEn" hint={t("english")} />
      {(template?.kind ?? "consent") === "consent" && <TickField form={form} name="vetSignsToo" />}
      {own && (
        <MenuAction
          danger
          icon="delete-outline"
          label={t(own.templateKey ? "restore" : "remove")}
          onPress={() => deleteRecord("documentTemplate", own, t("removed"))}
        />
      )}
    </FormScreen>
  );
};

export const TemplateFormScreen = ({ template: key }: { template?: string }) => {
  const templates = useRecords(templatesOf);
  const template = templates?.find((each) => each.key === key);
  return key && !template ? <Missing loaded={templates} /> : <TemplateForm template={template} />;
};
