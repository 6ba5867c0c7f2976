import { newId } from "@equine/domain/common/ids";
import { fold } from "@equine/domain/common/search";
import { monthOf } from "@equine/domain/common/time";
import { say } from "@equine/domain/language/phrases";
import { startEmergency } from "@equine/domain/visits/starting";
import { useRef, useState } from "react";
import { ChoiceField } from "@/components/commons/forms/ChoiceField";
import { FormScreen } from "@/components/commons/forms/FormScreen";
import { RecordField } from "@/components/commons/forms/RecordField";
import { TextField } from "@/components/commons/forms/TextField";
import { ListRow } from "@/components/commons/lists/ListRow";
import { RowGroup } from "@/components/commons/lists/RowGroup";
import { useDirectory } from "@/components/screens/directory/DirectorySearch";
import { useClinic } from "@/context/clinic";
import { useNavigate } from "@/hooks/useNavigate";
import { useRecordForm } from "@/hooks/useRecordForm";
import { rightNow } from "@/hooks/useToday";
import { useTexts, useWords } from "@/hooks/useWords";

const TEXTS = {
  name: ["Nombre del caballo", "The horse's name"],
  nameHint: [
    "Con esto basta. El propietario se puede añadir después.",
    "This is enough. The owner can be added later.",
  ],
  known: ["O un caballo de la clínica", "Or one of the clinic's horses"],
  isIt: ["¿Es {{title}}?", "Is it {{title}}?"],
  start: ["Empezar urgencia", "Start emergency"],
} as const;

const MOST_NAMESAKES = 3;

const REASONS = [
  ["Cólico", "Colic"],
  ["Herida", "Wound"],
  ["Cojera aguda", "Acute lameness"],
  ["Fiebre", "Fever"],
  ["Parto", "Foaling"],
  ["Ojo", "Eye"],
] as const;

export const EmergencyScreen = () => {
  const t = useTexts(TEXTS);
  const words = useWords();
  const { clinic, viewer } = useClinic();
  const { replace } = useNavigate();
  const [visitId] = useState(newId);
  const startedAt = useRef("");
  const form = useRecordForm({
    draft: "emergency",
    initial: { name: "", horseId: "", type: "" },
    act: (values) => (read) =>
      startEmergency(
        read,
        clinic.id,
        { ...values, visitId, assigneeId: viewer.userId },
        (startedAt.current = rightNow()),
      ),
    onSaved: () => replace("Visit", { visitId, month: monthOf(startedAt.current) }),
  });
  // A horse that the clinic already has must not get a second record because its name was typed.
  const { name, horseId } = form.values;
  const namesakes = useDirectory(name)
    ?.filter(
      ({ horse, key }) => !horseId && name.trim() && horse?.status === "active" && key.startsWith(fold(name.trim())),
    )
    .slice(0, MOST_NAMESAKES);
  const reasons = REASONS.map((reason) => say(reason, words.language)).map((label) => ({ value: label, label }));
  return (
    <FormScreen form={form} title={words.field("isEmergency")} submitLabel={t("start")}>
      {!horseId && <TextField form={form} name="name" kind="name" label={t("name")} hint={t("nameHint")} />}
      <RowGroup>
        {namesakes?.map(({ id, name: title, detail }) => (
          <ListRow
            key={id}
            icon="horse-variant"
            title={t("isIt", { title })}
            detail={detail}
            onPress={() => form.set("horseId", id)}
          />
        ))}
      </RowGroup>
      <RecordField optional form={form} name="horseId" entity="horse" label={t("known")} />
      <ChoiceField form={form} name="type" options={reasons} />
    </FormScreen>
  );
};
