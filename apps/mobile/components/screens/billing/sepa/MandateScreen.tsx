import { bankReference, MANDATE_PHRASES, mandateInForce, needsAddress } from "@equine/domain/billing/sepa/mandates";
import { settingsOf } from "@equine/domain/billing/taxes";
import { dayOf } from "@equine/domain/common/time";
import { dotted } from "@equine/domain/language/formats";
import type { Stored } from "@equine/domain/model/entities";
import { create, update } from "@equine/domain/model/writes";
import type { Signature } from "@equine/domain/paper/signature";
import { Card } from "@/components/commons/Card";
import { Button } from "@/components/commons/controls/Button";
import { SignaturePad } from "@/components/commons/controls/SignaturePad";
import { Field } from "@/components/commons/forms/Field";
import { FormScreen } from "@/components/commons/forms/FormScreen";
import { TextField } from "@/components/commons/forms/TextField";
import { Screen } from "@/components/commons/layout/Screen";
import { MenuAction } from "@/components/commons/menu/ScreenMenu";
import { Missing } from "@/components/commons/Missing";
import { Text } from "@/components/commons/Text";
import { useClinic } from "@/context/clinic";
import { useNavigate } from "@/hooks/useNavigate";
import { useRecordForm } from "@/hooks/useRecordForm";
import { useRecords } from "@/hooks/useRecords";
import { useToday } from "@/hooks/useToday";
import { useTexts, useWords } from "@/hooks/useWords";
import { useClientPaper } from "../useClientPaper";
import { SepaSetupNotice } from "./SepaSetupNotice";

const TEXTS = {
  ...MANDATE_PHRASES,
  sign: ["Firmar la orden", "Sign the mandate"],
  country: ["Dos letras: GB, CH, ES…", "Two letters: GB, CH, ES…"],
  signedOn: ["Firmada el {{day}}", "Signed on {{day}}"],
  revoke: ["Revocar", "Revoke"],
  revokeHint: [
    "No se harán más adeudos en esta cuenta. Para cambiar de cuenta, revócala y firma otra.",
    "No more debits will be made on this account. To change account, revoke it and sign another.",
  ],
} as const;

const MandateForm = ({ client, creditorId }: { client: Stored<"client">; creditorId: string | undefined }) => {
  const t = useTexts(TEXTS);
  const words = useWords();
  const { clinic } = useClinic();
  const { id: clientId, name, iban, address = "" } = client;
  const form = useRecordForm({
    draft: `mandate/${clientId}`,
    initial: {
      debtorName: name,
      iban: iban ? words.format.iban(iban) : "",
      address,
      debtorTown: "",
      debtorCountry: client.country ?? "",
      signedPlace: "",
      signature: [] as Signature,
    },
    act: ({ debtorTown, debtorCountry, ...values }) => [
      create("mandate", { ...values, clientId, ...(needsAddress(values.iban) && { debtorTown, debtorCountry }) }),
    ],
    onSaved: useNavigate().back,
  });
  return (
    <FormScreen form={form} title={words.entity("mandate")} subtitle={name} submitLabel={t("sign")}>
      <SepaSetupNotice />
      <TextField form={form} name="debtorName" kind="name" />
      <TextField form={form} name="iban" kind="code" />
      <TextField form={form} name="address" />
      {needsAddress(form.values.iban) && (
        <>
          <TextField form={form} name="debtorTown" kind="name" />
          <TextField form={form} name="debtorCountry" kind="code" hint={t("country")} />
        </>
      )}
      <TextField form={form} name="signedPlace" kind="name" />
      <Card>
        <Text variant="strong">{`${t("creditor")}: ${dotted(clinic.name, creditorId)}`}</Text>
        <Text variant="caption">{t("wording")}</Text>
        <Text variant="caption">{`${t("kind")}: ${t("recurrent")}`}</Text>
      </Card>
      <Field label={t("signature")} problem={form.problemAt("signature")}>
        <SignaturePad value={form.values.signature} onChange={(signature) => form.set("signature", signature)} />
      </Field>
    </FormScreen>
  );
};

const SignedMandate = ({ mandate }: { mandate: Stored<"mandate"> }) => {
  const t = useTexts(TEXTS);
  const words = useWords();
  const { store, clinic } = useClinic();
  const share = useClientPaper(mandate.clientId);
  return (
    <Screen
      title={words.entity("mandate")}
      subtitle={t("signedOn", { day: words.format.day(dayOf(mandate.at, clinic.timeZone)) })}
      footer={<Button icon="tray-arrow-up" label="PDF" onPress={() => share("mandate", mandate.id)} />}
    >
      <Card>
        <Text variant="heading">{mandate.debtorName}</Text>
        <Text variant="figure">{words.format.iban(mandate.iban)}</Text>
        <Text variant="caption">{`${t("reference")}: ${bankReference(mandate.id)}`}</Text>
      </Card>
      <MenuAction
        danger
        icon="close-circle-outline"
        label={t("revoke")}
        consequence={t("revokeHint")}
        onPress={() => store.save([update("mandate", mandate, { revoked: true })])}
      />
    </Screen>
  );
};

export const MandateScreen = ({ clientId }: { clientId: string }) => {
  const today = useToday();
  const found = useRecords(
    async (read) => ({
      client: await read.get("client", clientId),
      mandate: await mandateInForce(read, clientId, today),
      creditorId: (await settingsOf(read)).creditorId,
    }),
    [clientId, today],
  );
  if (!found?.client) return <Missing loaded={found} />;
  return found.mandate ? (
    <SignedMandate mandate={found.mandate} />
  ) : (
    <MandateForm client={found.client} creditorId={found.creditorId} />
  );
};
