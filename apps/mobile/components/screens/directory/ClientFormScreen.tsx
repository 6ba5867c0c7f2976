import { newId } from "@equine/domain/common/ids";
import { mayReadField } from "@equine/domain/engine/access";
import { LANGUAGES } from "@equine/domain/language/phrases";
import type { Stored } from "@equine/domain/model/entities";
import { create, update } from "@equine/domain/model/writes";
import { useState } from "react";
import { ChoiceField } from "@/components/commons/forms/ChoiceField";
import { FormScreen } from "@/components/commons/forms/FormScreen";
import { TextField } from "@/components/commons/forms/TextField";
import { WithRecord } from "@/components/commons/WithRecord";
import { useClinic } from "@/context/clinic";
import { useNavigate } from "@/hooks/useNavigate";
import { useRecordForm } from "@/hooks/useRecordForm";
import { useTexts } from "@/hooks/useWords";
import { textsOf } from "@/utils/formValues";

const TEXTS = {
  add: ["Nuevo cliente", "New client"],
  fiscal: ["Con NIF y dirección recibe factura completa.", "With a tax id and an address they get a full invoice."],
  country: ["Solo si no es España: FR, DE, GB…", "Only if it is not Spain: FR, DE, GB…"],
} as const;

const ClientForm = ({ client }: { client?: Stored<"client"> }) => {
  const t = useTexts(TEXTS);
  const { viewer } = useClinic();
  const { back, replace } = useNavigate();
  const [id] = useState(newId);
  const form = useRecordForm({
    draft: `client/${client?.id}`,
    initial: {
      ...textsOf(client, ["name", "phone", "email", "otherContacts", "taxId", "address", "country", "iban"]),
      language: client?.language ?? "es",
    },
    act: (values, changed) => [client ? update("client", client, changed) : create("client", { id, ...values })],
    onSaved: () => (client ? back() : replace("Client", { clientId: id })),
  });
  return (
    <FormScreen form={form} title={client?.name ?? t("add")}>
      <TextField form={form} name="name" kind="name" />
      <TextField form={form} name="phone" kind="phone" />
      <TextField form={form} name="email" kind="email" />
      {client?.otherContacts && <TextField form={form} name="otherContacts" />}
      {mayReadField(viewer, "client", "taxId") && <TextField form={form} name="taxId" kind="code" hint={t("fiscal")} />}
      <TextField form={form} name="address" />
      <TextField form={form} name="country" kind="code" hint={t("country")} />
      {mayReadField(viewer, "client", "iban") && <TextField form={form} name="iban" kind="code" />}
      <ChoiceField form={form} name="language" options={LANGUAGES} />
    </FormScreen>
  );
};

export const ClientFormScreen = ({ clientId }: { clientId?: string }) => (
  <WithRecord id={clientId} query={(read, id) => read.get("client", id)}>
    {(client) => <ClientForm client={client} />}
  </WithRecord>
);
