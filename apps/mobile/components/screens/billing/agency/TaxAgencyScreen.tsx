import { CHAIN_FAULTS, type ChainReport } from "@equine/domain/billing/invoices/verification";
import { taxSendingState } from "@equine/domain/billing/queries";
import { dayOf } from "@equine/domain/common/time";
import { dotted } from "@equine/domain/language/formats";
import { useState } from "react";
import { billingCalls } from "@/api/billingCalls";
import { Card } from "@/components/commons/Card";
import { Button } from "@/components/commons/controls/Button";
import { Heading } from "@/components/commons/Heading";
import { Screen } from "@/components/commons/layout/Screen";
import { ListRow } from "@/components/commons/lists/ListRow";
import { LongList } from "@/components/commons/lists/LongList";
import { Notice } from "@/components/commons/Notice";
import { Text } from "@/components/commons/Text";
import { useClinic } from "@/context/clinic";
import { useNavigate } from "@/hooks/useNavigate";
import { useRecords } from "@/hooks/useRecords";
import { useTexts, useWords } from "@/hooks/useWords";
import { SendingSetup } from "./SendingSetup";
import { TAX_COUNTS } from "./TaxAlert";

const TEXTS = {
  ...TAX_COUNTS,
  ...CHAIN_FAULTS,
  title: ["Hacienda y VERI*FACTU", "Tax agency and VERI*FACTU"],
  off: [
    "No se está enviando nada a Hacienda, y tus facturas no llevan el código QR tributario.",
    "Nothing is being sent to the tax agency, and your invoices carry no tax QR code.",
  ],
  on: [
    "Las facturas se comunican a Hacienda desde el {{day}}.",
    "Invoices have been reported to the tax agency since {{day}}.",
  ],
  retrying: [
    "Hacienda no responde ({{text}}). Sigue facturando: se reintenta al menos cada hora.",
    "The agency does not answer ({{text}}). Keep invoicing: it is retried at least hourly.",
  ],
  stopped: [
    "El envío está parado ({{text}}). Revisa el nombre y el NIF de la clínica, o vuelve a añadir el certificado.",
    "Sending has stopped ({{text}}). Check the clinic's name and tax id, or add the certificate again.",
  ],
  retry: ["Reintentar", "Retry"],
  chains: ["Cadena de facturas", "Chain of invoices"],
  chainsHint: [
    "Cada factura lleva la huella de la anterior, así que se nota si alguna cambia o falta.",
    "Each invoice carries the hash of the one before, so it shows if one changes or goes missing.",
  ],
  verify: ["Comprobar", "Verify"],
  sound: [
    "Todo cuadra. Facturas: {{invoices}}. Registros: {{records}}.",
    "Everything agrees. Invoices: {{invoices}}. Records: {{records}}.",
  ],
} as const;

const MOST_FAULTS_SHOWN = 20;

const ChainCheck = () => {
  const t = useTexts(TEXTS);
  const { caller } = useClinic();
  const [report, setReport] = useState<ChainReport>();
  return (
    <Card>
      <Heading title={t("chains")} />
      <Text variant="caption">{t("chainsHint")}</Text>
      {report?.faults.length === 0 && <Notice tone="good" text={t("sound", { ...report })} />}
      {report?.faults.slice(0, MOST_FAULTS_SHOWN).map(({ fault, number }) => (
        <Notice key={fault + number} tone="alarm" text={t(fault, { number })} />
      ))}
      <Button
        kind="outline"
        icon="link-variant"
        label={t("verify")}
        onPress={() => billingCalls.verify(caller).then(setReport)}
      />
    </Card>
  );
};

export const TaxAgencyScreen = () => {
  const t = useTexts(TEXTS);
  const words = useWords();
  const { clinic, viewer, caller, syncNow } = useClinic();
  const { open } = useNavigate();
  const state = useRecords(taxSendingState);
  const { ledger, queued = [], faulty = [] } = state ?? {};
  const { sendingSince, sendFault } = ledger ?? {};

  const header = state && (
    <>
      {sendingSince ? (
        <Notice tone="good" text={t("on", { day: words.format.day(dayOf(sendingSince, clinic.timeZone)) })} />
      ) : (
        <Notice tone="watch" text={clinic.sample ? words.problem({ code: "sample_never_sends" }) : t("off")} />
      )}
      {sendFault && (
        <Notice tone="alarm" text={t(sendFault.stopped ? "stopped" : "retrying", sendFault)}>
          {sendFault.stopped && (
            <Button kind="plain" label={t("retry")} onPress={() => billingCalls.resumeSending(caller).then(syncNow)} />
          )}
        </Notice>
      )}
      {faulty.length + queued.length > 0 && (
        <Heading
          title={dotted(
            faulty.length > 0 && t("faulty", { count: faulty.length }),
            queued.length > 0 && t("unsent", { count: queued.length }),
          )}
        />
      )}
    </>
  );
  const footer = (
    <>
      {viewer.role === "vet" && !clinic.sample && <SendingSetup ledger={ledger} />}
      <ChainCheck />
    </>
  );
  return (
    <Screen list title={t("title")} subtitle={dotted(clinic.name, clinic.taxId)}>
      <LongList
        header={header}
        footer={footer}
        items={[...faulty, ...queued]}
        keyOf={({ id }) => id}
        renderItem={({ number, delivery, agencyReply, clientId, invoiceId }) => (
          <ListRow
            icon={delivery === "queued" ? "clock-outline" : "alert-outline"}
            iconTint={delivery === "queued" ? "butter" : "alarm-wash"}
            title={number}
            detail={dotted(words.value(delivery), agencyReply?.text)}
            onPress={() => open("TaxRecord", { clientId, invoiceId })}
          />
        )}
      />
    </Screen>
  );
};
