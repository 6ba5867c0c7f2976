import { starterItemId } from "@equine/domain/clinic/starterCatalog";
import { newId } from "@equine/domain/common/ids";
import { monthOf } from "@equine/domain/common/time";
import { startWithNewHorse } from "@equine/domain/visits/starting";
import { useRef, useState } from "react";
import { ChoiceField } from "@/components/commons/forms/ChoiceField";
import { FormScreen } from "@/components/commons/forms/FormScreen";
import { TextField } from "@/components/commons/forms/TextField";
import { useClinic } from "@/context/clinic";
import { useNavigate } from "@/hooks/useNavigate";
import { useRecordForm } from "@/hooks/useRecordForm";
import { rightNow } from "@/hooks/useToday";
import { useTexts } from "@/hooks/useWords";

const TEXTS = {
  title: ["Tu primera visita", "Your first visit"],
  name: ["Nombre del caballo", "The horse's name"],
  owner: ["Nombre del propietario", "The owner's name"],
  ownerHint: ["El resto de sus datos puede esperar.", "The rest of their details can wait."],
  service: ["¿Qué le vas a hacer?", "What is it for?"],
  start: ["Empezar visita", "Start visit"],
  fluTetanus: ["Gripe y tétanos", "Flu and tetanus"],
  deworming: ["Desparasitar", "Worming"],
  floating: ["Boca", "Teeth"],
  lamenessExam: ["Cojera", "Lameness"],
  consultation: ["Consulta", "Consultation"],
  other: ["Otra cosa", "Something else"],
} as const;

const USUAL = ["fluTetanus", "deworming", "floating", "lamenessExam", "consultation"] as const;

export const FirstVisitScreen = () => {
  const t = useTexts(TEXTS);
  const { clinic, viewer } = useClinic();
  const { replace } = useNavigate();
  const [visitId] = useState(newId);
  const startedAt = useRef("");
  const form = useRecordForm({
    draft: "first-visit",
    initial: { name: "", ownerName: "", itemId: "" },
    act: (values) => (read) =>
      startWithNewHorse(read, values, { visitId, assigneeId: viewer.userId, now: (startedAt.current = rightNow()) }),
    onSaved: () => replace("Visit", { visitId, month: monthOf(startedAt.current) }),
  });
  const services = USUAL.map((key) => ({ value: starterItemId(clinic.id, key), label: t(key) }));
  return (
    <FormScreen form={form} title={t("title")} submitLabel={t("start")}>
      <TextField form={form} name="name" kind="name" label={t("name")} />
      <TextField form={form} name="ownerName" kind="name" label={t("owner")} hint={t("ownerHint")} />
      <ChoiceField
        form={form}
        name="itemId"
        label={t("service")}
        options={[...services, { value: "", label: t("other") }]}
      />
    </FormScreen>
  );
};
