import { prescriberId } from "@equine/domain/kit/prescriptions/prescriptions";
import type { Stored } from "@equine/domain/model/entities";
import { create, update } from "@equine/domain/model/writes";
import { FormScreen } from "@/components/commons/forms/FormScreen";
import { TextField } from "@/components/commons/forms/TextField";
import { useClinic } from "@/context/clinic";
import { useNavigate } from "@/hooks/useNavigate";
import { useRecordForm } from "@/hooks/useRecordForm";
import { useRecords } from "@/hooks/useRecords";
import { useTexts, useWords } from "@/hooks/useWords";
import { fieldsAsInputText } from "../fieldsAsInputText";

const TEXTS = {
  title: ["Mis datos para recetas", "My prescribing details"],
  name: [
    "Con los dos apellidos. Vacío, se usa el de tu cuenta.",
    "With both surnames. If empty, your account's is used.",
  ],
  licence: [
    "El tuyo, de siete cifras: las dos primeras son la provincia.",
    "Your own, of seven digits: the first two are the province.",
  ],
  dni: ["Solo para el informe de antibióticos.", "Only for the antibiotics report."],
  fallback: ["Vacío, se usa el de la clínica: {{value}}", "If empty, the clinic's is used: {{value}}"],
} as const;

const PrescriberForm = ({ id, mine }: { id: string; mine: Stored<"prescriber"> | undefined }) => {
  const t = useTexts(TEXTS);
  const { clinic, viewer } = useClinic();
  const form = useRecordForm({
    draft: "prescriber",
    initial: fieldsAsInputText(mine, ["displayName", "licenceNo", "phone", "email", "taxId"], useWords().language),
    act: (values, changed) => [
      mine ? update("prescriber", mine, changed) : create("prescriber", { ...values, id, userId: viewer.userId }),
    ],
    onSaved: useNavigate().back,
  });
  const fallback = (value: string | undefined) => value && t("fallback", { value });
  return (
    <FormScreen form={form} title={t("title")}>
      <TextField form={form} name="displayName" kind="name" hint={t("name")} />
      <TextField
        form={form}
        name="licenceNo"
        kind="code"
        hint={(clinic.authorId === viewer.userId && fallback(clinic.licenceNo)) || t("licence")}
      />
      <TextField form={form} name="phone" kind="phone" hint={fallback(clinic.phone)} />
      <TextField form={form} name="email" kind="email" hint={fallback(clinic.email)} />
      <TextField form={form} name="taxId" kind="code" hint={t("dni")} />
    </FormScreen>
  );
};

export const PrescriberScreen = () => {
  const { clinic, viewer } = useClinic();
  const id = prescriberId(clinic.id, viewer.userId);
  const found = useRecords(async (read) => ({ mine: await read.get("prescriber", id) }), [id]);
  return found ? <PrescriberForm id={id} {...found} /> : null;
};
