import { creditorIdFor, SEPA_VERSIONS, TAX_NAMES } from "@equine/domain/billing/fields";
import { type BillingSettings, saveSettings, settingsOf } from "@equine/domain/billing/taxes";
import { Image } from "expo-image";
import { billingCalls } from "@/api/billingCalls";
import { Button } from "@/components/commons/controls/Button";
import { ChoiceField } from "@/components/commons/forms/ChoiceField";
import { FormScreen } from "@/components/commons/forms/FormScreen";
import { StepperField } from "@/components/commons/forms/StepperField";
import { TextField } from "@/components/commons/forms/TextField";
import { Heading } from "@/components/commons/Heading";
import { Missing } from "@/components/commons/Missing";
import { Notice } from "@/components/commons/Notice";
import { Row } from "@/components/commons/Row";
import { useClinic } from "@/context/clinic";
import { useNavigate } from "@/hooks/useNavigate";
import { useRecordForm } from "@/hooks/useRecordForm";
import { useRecords } from "@/hooks/useRecords";
import { useTexts, useWords } from "@/hooks/useWords";
import { pickPhoto } from "@/services/files/photos";

const TEXTS = {
  taxHint: ["IGIC en Canarias; IPSI en Ceuta y Melilla.", "IGIC in the Canaries; IPSI in Ceuta and Melilla."],
  rateHint: [
    "Confírmalo con tu gestoría. El catálogo pasa a este tipo.",
    "Confirm it with your accountant. The catalogue moves to this rate.",
  ],
  none: ["Ninguna", "None"],
  withholdingHint: [
    "Solo si facturas como autónomo, y solo a los clientes que marques en su cuenta.",
    "Only if you are self-employed, and only for the clients that you mark in their account.",
  ],
  paper: ["La factura", "The invoice"],
  pickLogo: ["Elegir logotipo", "Choose a logo"],
  removeLogo: ["Quitar el logotipo", "Remove the logo"],
  debits: ["Domiciliaciones", "Direct debits"],
  creditorHint: [
    "Te lo da tu banco. Con tu NIF suele ser {{id}}.",
    "Your bank gives it to you. With your tax id it is usually {{id}}.",
  ],
  versionHint: ["Usa el .02 solo si tu banco lo pide.", "Use .02 only if your bank asks for it."],
  noIban: ["Falta el IBAN de la clínica.", "The clinic's IBAN is missing."],
  add: ["Ponerlo", "Add it"],
} as const;

const WITHHOLDING_RATES = ["0.07", "0.15"];

const SettingsForm = ({ settings }: { settings: BillingSettings }) => {
  const t = useTexts(TEXTS);
  const words = useWords();
  const { clinic, caller, syncNow } = useClinic();
  const { back, open } = useNavigate();
  const { taxName, localRate, withholdingRate = "", invoiceNote = "", creditorId = "", sepaVersion, logo } = settings;
  const form = useRecordForm({
    draft: "billingSettings",
    initial: {
      taxName,
      localRate: localRate ? words.format.number(Number(localRate) * 100) : "",
      withholdingRate,
      paymentDays: String(settings.paymentDays),
      invoiceNote,
      creditorId,
      sepaVersion,
    },
    act: (values) => (read) => saveSettings(read, clinic.id, values),
    onSaved: back,
  });
  const setLogo = (picture: Uint8Array | null) => billingCalls.setLogo(caller, picture).then(syncNow);
  const rates = WITHHOLDING_RATES.map((value) => ({ value, label: words.format.percent(value) }));

  return (
    <FormScreen form={form} title={words.entity("billingSettings")}>
      <ChoiceField form={form} name="taxName" options={TAX_NAMES} hint={t("taxHint")} />
      {form.values.taxName !== "iva" && <TextField form={form} name="localRate" kind="decimal" hint={t("rateHint")} />}
      <ChoiceField
        form={form}
        name="withholdingRate"
        options={[{ value: "", label: t("none") }, ...rates]}
        hint={t("withholdingHint")}
      />
      <Heading title={t("paper")} />
      <Row>
        {logo && (
          <Image
            source={logo}
            accessibilityLabel={words.field("logo")}
            contentFit="contain"
            style={{ width: 72, height: 56 }}
          />
        )}
        <Button
          grow
          kind="outline"
          icon="image-outline"
          label={t("pickLogo")}
          onPress={() => pickPhoto().then((photo) => photo && setLogo(photo.bytes))}
        />
        {logo && (
          <Button iconOnly kind="plain" icon="delete-outline" label={t("removeLogo")} onPress={() => setLogo(null)} />
        )}
      </Row>
      <StepperField form={form} name="paymentDays" step={15} min={0} max={365} />
      <TextField form={form} name="invoiceNote" kind="long" />
      <Heading title={t("debits")} />
      {!clinic.iban && (
        <Notice tone="watch" text={t("noIban")}>
          <Button kind="plain" label={t("add")} onPress={() => open("ClinicDetails")} />
        </Notice>
      )}
      <TextField
        form={form}
        name="creditorId"
        kind="code"
        hint={clinic.taxId && t("creditorHint", { id: creditorIdFor(clinic.taxId) })}
      />
      <ChoiceField form={form} name="sepaVersion" options={SEPA_VERSIONS} hint={t("versionHint")} />
    </FormScreen>
  );
};

export const BillingSettingsScreen = () => {
  const settings = useRecords(settingsOf);
  return settings ? <SettingsForm settings={settings} /> : <Missing loaded={settings} />;
};
