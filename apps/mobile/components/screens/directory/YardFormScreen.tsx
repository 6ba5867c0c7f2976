import type { Stored } from "@equine/domain/model/entities";
import { createOrUpdate } from "@equine/domain/model/writes";
import { FormScreen } from "@/components/commons/forms/FormScreen";
import { TextField } from "@/components/commons/forms/TextField";
import { WithRecord } from "@/components/commons/WithRecord";
import { useNavigate } from "@/hooks/useNavigate";
import { useRecordForm } from "@/hooks/useRecordForm";
import { useTexts } from "@/hooks/useWords";
import { textsOf } from "@/utils/formValues";

const TEXTS = {
  add: ["Nueva cuadra", "New yard"],
  pin: [
    "Cópialas de tu app de mapas. «Cómo llegar» te llevará a ese punto.",
    "Copy them from your maps app. Directions will lead to that spot.",
  ],
} as const;

const YardForm = ({ yard }: { yard?: Stored<"yard"> }) => {
  const t = useTexts(TEXTS);
  const form = useRecordForm({
    draft: `yard/${yard?.id}`,
    initial: textsOf(yard, ["name", "address", "town", "pin", "contactName", "phone", "regaCode"]),
    act: (_, changed) => [createOrUpdate("yard", yard, changed)],
    onSaved: useNavigate().back,
  });
  return (
    <FormScreen form={form} title={yard?.name ?? t("add")}>
      <TextField form={form} name="name" kind="name" />
      <TextField form={form} name="address" />
      <TextField form={form} name="town" kind="name" />
      <TextField form={form} name="pin" hint={t("pin")} />
      <TextField form={form} name="contactName" kind="name" />
      <TextField form={form} name="phone" kind="phone" />
      <TextField form={form} name="regaCode" kind="code" />
    </FormScreen>
  );
};

export const YardFormScreen = ({ yardId }: { yardId?: string }) => (
  <WithRecord id={yardId} query={(read, id) => read.get("yard", id)}>
    {(yard) => <YardForm yard={yard} />}
  </WithRecord>
);
