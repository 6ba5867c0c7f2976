import { sendingRequest } from "@equine/domain/billing/agency/requests";
import { parseOrRefuse } from "@equine/domain/common/refusal";
import type { Stored } from "@equine/domain/model/entities";
import { useState } from "react";
import { billingCalls } from "@/api/billingCalls";
import { Card } from "@/components/commons/Card";
import { Button } from "@/components/commons/controls/Button";
import { SubmitButton } from "@/components/commons/forms/SubmitButton";
import { TextField } from "@/components/commons/forms/TextField";
import { Heading } from "@/components/commons/Heading";
import { Sheet } from "@/components/commons/layout/Sheet";
import { Notice } from "@/components/commons/Notice";
import { Text } from "@/components/commons/Text";
import { useClinic } from "@/context/clinic";
import { useForm } from "@/hooks/useForm";
import { useTexts, useWords } from "@/hooks/useWords";
import { pickFile } from "../pickFile";

const TEXTS = {
  none: [
    "Hace falta el certificado electrónico del titular de la clínica, en un archivo .p12 o .pfx. Se guarda cifrado.",
    "It takes the electronic certificate of the clinic's holder, as a .p12 or .pfx file. It is stored encrypted.",
  ],
  held: ["{{holder}}, válido hasta el {{day}}.", "{{holder}}, valid until {{day}}."],
  add: ["Añadir el certificado", "Add the certificate"],
  renew: ["Cambiar el certificado", "Replace the certificate"],
  save: ["Guardar", "Save"],
  turnOn: ["Activar el envío", "Turn sending on"],
  oneWay: [
    "No se puede deshacer. Desde ahora cada factura de {{name}} ({{taxId}}) se comunicará a Hacienda y llevará su código QR. Las anteriores no se envían.",
    "This cannot be undone. From now on each invoice of {{name}} ({{taxId}}) is reported to the tax agency and carries its QR code. Earlier ones are not sent.",
  ],
  confirm: ["Activar para siempre", "Turn on for good"],
} as const;

type Picked = NonNullable<Awaited<ReturnType<typeof pickFile>>>;

const CertificateSheet = ({ file, onDone }: { file: Picked; onDone(): void }) => {
  const t = useTexts(TEXTS);
  const { caller } = useClinic();
  const form = useForm({ certificatePassword: "" }, ({ certificatePassword }) =>
    billingCalls.setCertificate(caller, file.bytes, certificatePassword).then(onDone),
  );
  return (
    <Sheet title={file.name} onClose={onDone}>
      <TextField form={form} name="certificatePassword" kind="password" />
      <SubmitButton form={form} label={t("save")} />
    </Sheet>
  );
};

const TurnOnSheet = ({ onDone }: { onDone(): void }) => {
  const t = useTexts(TEXTS);
  const words = useWords();
  const { caller, clinic } = useClinic();
  const form = useForm({ fiscalPostcode: /\b\d{5}\b/.exec(clinic.address ?? "")?.[0] ?? "" }, (values) =>
    billingCalls.startSending(caller, parseOrRefuse(sendingRequest, values)).then(onDone),
  );
  return (
    <Sheet title={t("turnOn")} onClose={onDone}>
      <Text>{t("oneWay", clinic)}</Text>
      <TextField form={form} name="fiscalPostcode" kind="numericCode" />
      {form.problem && <Notice tone="alarm" text={words.problemWithField(form.problem)} />}
      <Button kind="danger" label={t("confirm")} busy={form.busy} onPress={form.submit} />
    </Sheet>
  );
};

export const SendingSetup = ({ ledger }: { ledger: Stored<"taxLedger"> | undefined }) => {
  const t = useTexts(TEXTS);
  const words = useWords();
  const { syncNow } = useClinic();
  const [step, setStep] = useState<Picked | "turnOn">();
  const { certificateHolder: holder, certificateUntil: until, sendingSince } = ledger ?? {};
  function done() {
    setStep(undefined);
    syncNow();
  }
  return (
    <Card>
      <Heading title={words.field("certificate")} />
      <Text variant="caption">{until ? t("held", { holder, day: words.format.day(until) }) : t("none")}</Text>
      <Button
        kind="outline"
        icon="certificate-outline"
        label={t(until ? "renew" : "add")}
        onPress={() => pickFile().then(setStep)}
      />
      {until && !sendingSince && <Button label={t("turnOn")} onPress={() => setStep("turnOn")} />}
      {step === "turnOn" ? <TurnOnSheet onDone={done} /> : step && <CertificateSheet file={step} onDone={done} />}
    </Card>
  );
};
