import { TAX_TREATMENTS } from "@equine/domain/billing/fields";
import { settingsOf, taxProfileId, treatmentOf } from "@equine/domain/billing/taxes";
import type { Stored } from "@equine/domain/model/entities";
import { createOrUpdate } from "@equine/domain/model/writes";
import { ChoiceField } from "@/components/commons/forms/ChoiceField";
import { FormScreen } from "@/components/commons/forms/FormScreen";
import { Missing } from "@/components/commons/Missing";
import { useNavigate } from "@/hooks/useNavigate";
import { useRecordForm } from "@/hooks/useRecordForm";
import { useRecords } from "@/hooks/useRecords";
import { useTexts, useWords } from "@/hooks/useWords";

const TEXTS = {
  farmHint: [
    "El 10 % es solo para titulares de una explotación ganadera. Las zonas fiscales son Península y Baleares, Canarias, Ceuta y Melilla. Confírmalo con tu gestoría.",
    "10% is only for the holder of a livestock holding. The tax zones are the mainland with the Balearics, Canarias, Ceuta and Melilla. Confirm it with your accountant.",
  ],
  withholdsHint: [
    "Empresas y profesionales españoles. Se les descuenta el {{rate}}.",
    "Spanish businesses and professionals. {{rate}} comes off.",
  ],
  noRate: [
    "No se aplica hasta que elijas tu retención en Ajustes, en «Facturación e impuestos».",
    "It does not apply until you choose your rate in Settings, under “Invoicing and taxes”.",
  ],
  yes: ["Sí", "Yes"],
  no: ["No", "No"],
} as const;

interface Props {
  client: Stored<"client">;
  profile: Stored<"taxProfile"> | undefined;
  treatment: Stored<"taxProfile">["taxTreatment"];
  rate: string | undefined;
}

const ProfileForm = ({ client, profile, treatment, rate }: Props) => {
  const t = useTexts(TEXTS);
  const words = useWords();
  const id = taxProfileId(client.id);
  const form = useRecordForm({
    draft: `taxProfile/${id}`,
    initial: { taxTreatment: treatment, withholds: profile?.withholds ?? false },
    act: (values) => [createOrUpdate("taxProfile", profile, { ...values, id, clientId: client.id })],
    onSaved: useNavigate().back,
  });
  return (
    <FormScreen form={form} title={words.entity("taxProfile")} subtitle={client.name}>
      <ChoiceField form={form} name="taxTreatment" options={TAX_TREATMENTS} hint={t("farmHint")} />
      <ChoiceField
        form={form}
        name="withholds"
        options={[false, true].map((value) => ({ value, label: t(value ? "yes" : "no") }))}
        hint={rate ? t("withholdsHint", { rate: words.format.percent(rate) }) : t("noRate")}
      />
    </FormScreen>
  );
};

export const TaxProfileScreen = ({ clientId }: { clientId: string }) => {
  const found = useRecords(
    async (read) => ({
      client: await read.get("client", clientId),
      profile: await read.get("taxProfile", taxProfileId(clientId)),
      treatment: await treatmentOf(read, clientId),
      rate: (await settingsOf(read)).withholdingRate,
    }),
    [clientId],
  );
  return found?.client ? <ProfileForm {...found} client={found.client} /> : <Missing loaded={found} />;
};
