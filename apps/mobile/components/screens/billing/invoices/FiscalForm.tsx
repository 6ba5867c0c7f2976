import { invoiceKind } from "@equine/domain/billing/invoices/drafts";
import {
  type FiscalDetails,
  isAboutCustomer,
  isAboutIssuer,
  saveFiscalDetails,
} from "@equine/domain/billing/invoices/fiscalDetails";
import type { Problem } from "@equine/domain/common/refusal";
import { mayReadField, mayWriteEntity } from "@equine/domain/engine/access";
import type { Stored } from "@equine/domain/model/entities";
import type { Write } from "@equine/domain/model/writes";
import { View } from "react-native";
import { SubmitButton } from "@/components/commons/forms/SubmitButton";
import { TextField } from "@/components/commons/forms/TextField";
import { Heading } from "@/components/commons/Heading";
import { Notice } from "@/components/commons/Notice";
import { Text } from "@/components/commons/Text";
import { useClinic } from "@/context/clinic";
import { useRecordForm } from "@/hooks/useRecordForm";
import { useTexts, useWords } from "@/hooks/useWords";
import { textsOf } from "@/utils/formValues";

const TEXTS = {
  issuer: ["Tus datos para facturar", "Your details for invoices"],
  once: ["Solo se piden esta vez.", "You are asked only this once."],
  issuerTaxId: ["Tu NIF", "Your tax id"],
  series: ["Serie", "Series"],
  number: ["Número", "Number"],
  numbering: [
    "Si ya facturabas con otro programa, sigue su numeración o usa otra serie.",
    "If you were invoicing with another program, carry on its numbers or use another series.",
  ],
  customer: ["Datos de {{name}}", "{{name}}'s details"],
  optional: ["Sin ellos será una factura simplificada.", "Without them it will be a simplified invoice."],
  taxId: ["NIF del cliente", "Client's tax id"],
  address: ["Dirección del cliente", "Client's address"],
} as const;

interface FiscalFormProps {
  client: Stored<"client">;
  /** What the law wants and is missing. There is none when the user only prefers a full invoice. */
  problem: Problem | undefined;
  label: string;
  /** Without these, only the details are saved. */
  invoice?(): Write[];
  onIssued?(): void;
}

/** Asks for what an invoice lacks, under its lines, and saves the answers with it. */
export const FiscalForm = ({ client, problem, label, invoice, onIssued }: FiscalFormProps) => {
  const t = useTexts(TEXTS);
  const words = useWords();
  const { clinic, viewer } = useClinic();
  const form = useRecordForm<FiscalDetails>({
    draft: `fiscal/${client.id}`,
    initial: {
      issuerName: clinic.name,
      issuerTaxId: clinic.taxId ?? "",
      issuerAddress: clinic.address ?? "",
      ...textsOf(clinic, ["invoiceSeries", "nextInvoiceNo"]),
      ...textsOf(client, ["taxId", "address"]),
    },
    act: (_, changed) => [...saveFiscalDetails(clinic, client, changed), ...(invoice?.() ?? [])],
    onSaved: () => onIssued?.(),
  });
  // Issuing cannot be undone, so Enter in a field must not do it.
  const fields = { ...form, submit: () => Promise.resolve() };
  // The first fields are out of sight from the button, so their problems are repeated beside it.
  const refused =
    form.problem ??
    form.problemAt("issuerName") ??
    form.problemAt("issuerTaxId") ??
    form.problemAt("issuerAddress") ??
    form.problemAt("invoiceSeries");
  const asksIssuer = mayWriteEntity(viewer, "clinic") && !(clinic.taxId && clinic.address);
  const asksCustomer =
    mayWriteEntity(viewer, "client") && mayReadField(viewer, "client", "taxId") && invoiceKind(client) === "simplified";
  if (problem && !(isAboutIssuer(problem) ? asksIssuer : asksCustomer && isAboutCustomer(problem)))
    return <Notice tone="watch" text={words.problemWithField(problem)} />;
  return (
    <>
      {asksIssuer && (
        <>
          <Heading title={t("issuer")} />
          <Text variant="caption">{t("once")}</Text>
          {!clinic.taxId && <TextField form={fields} name="issuerName" kind="name" />}
          {!clinic.taxId && <TextField form={fields} name="issuerTaxId" kind="code" label={t("issuerTaxId")} />}
          <TextField form={fields} name="issuerAddress" />
        </>
      )}
      {asksIssuer && !clinic.taxId && (
        <>
          <View className="flex-row items-start gap-2.5">
            <View className="flex-1">
              <TextField form={fields} name="invoiceSeries" kind="code" label={t("series")} />
            </View>
            <View className="flex-1">
              <TextField form={fields} name="nextInvoiceNo" kind="digits" label={t("number")} />
            </View>
          </View>
          <Text variant="caption">{t("numbering")}</Text>
        </>
      )}
      {asksCustomer && (
        <>
          <Heading title={t("customer", client)} />
          {isAboutCustomer(problem) ? (
            <Notice tone="watch" text={words.problem(problem)} />
          ) : (
            <Text variant="caption">{t("optional")}</Text>
          )}
          <TextField form={fields} name="taxId" kind="code" label={t("taxId")} />
          <TextField form={fields} name="address" label={t("address")} />
        </>
      )}
      <SubmitButton form={{ ...form, problem: refused }} label={label} />
    </>
  );
};
