import { recordsOf } from "@equine/domain/billing/agency/records";
import { billOf } from "@equine/domain/billing/invoices/bills";
import { waitingCorrections } from "@equine/domain/billing/invoices/corrections";
import { correctivesOf } from "@equine/domain/billing/invoices/differences";
import { findInvoice } from "@equine/domain/billing/queries";
import { mandateInForce } from "@equine/domain/billing/sepa/mandates";
import type { Money } from "@equine/domain/common/money";
import type { Stored } from "@equine/domain/model/entities";
import { billingCalls } from "@/api/billingCalls";
import { ListRow } from "@/components/commons/lists/ListRow";
import { RowGroup } from "@/components/commons/lists/RowGroup";
import { MenuAction } from "@/components/commons/menu/ScreenMenu";
import { Notice } from "@/components/commons/Notice";
import { useClinic } from "@/context/clinic";
import { useNavigate } from "@/hooks/useNavigate";
import { useRecords } from "@/hooks/useRecords";
import { useToday } from "@/hooks/useToday";
import { useTexts, useWords } from "@/hooks/useWords";
import { showDone } from "@/services/toasts";
import { BillRow } from "./BillRow";

const TEXTS = {
  waiting: [
    "La factura rectificativa recibirá su número en cuanto haya cobertura.",
    "The corrective invoice gets its number as soon as there is signal.",
  ],
  correctives: ["Rectificativas", "Corrective invoices"],
  more: ["Más", "More"],
  sepa: ["Domiciliar", "Collect by direct debit"],
  signFirst: ["Antes tiene que firmar la orden", "They have to sign the mandate first"],
  mail: ["Enviar por correo", "Send by mail"],
  mailed: ["Enviada a {{to}}.", "Sent to {{to}}."],
  correct: ["Rectificar o anular", "Correct or cancel"],
} as const;

type Invoice = Stored<"invoice">;

/** An invoice's correctives, or a corrective's original. */
export const RelatedInvoices = ({ invoice }: { invoice: Invoice }) => {
  const t = useTexts(TEXTS);
  const words = useWords();
  const { id, clientId, corrects } = invoice;
  const related = useRecords(
    async (read) => {
      const original = corrects && (await findInvoice(read, clientId, corrects.id));
      const waiting = await waitingCorrections(read, clientId, id);
      return { invoices: original ? [original] : await correctivesOf(read, invoice), isWaiting: waiting.length > 0 };
    },
    [id],
    [invoice],
  );
  return (
    <>
      {related?.isWaiting && <Notice tone="watch" text={t("waiting")} />}
      {corrects && <Notice text={`${words.field("reason")}: ${corrects.reason}`} />}
      <RowGroup title={corrects ? words.field("corrects") : t("correctives")}>
        {related?.invoices.map((one) => (
          <BillRow key={one.id} bill={billOf(one)} />
        ))}
      </RowGroup>
    </>
  );
};

export const InvoiceActions = ({ invoice, payable }: { invoice: Invoice; payable: Money }) => {
  const t = useTexts(TEXTS);
  const words = useWords();
  const { caller } = useClinic();
  const { open } = useNavigate();
  const today = useToday();
  const { id: invoiceId, clientId } = invoice;
  const known = useRecords(
    async (read) => ({
      email: (await read.get("client", clientId))?.email,
      mandate: await mandateInForce(read, clientId, today),
      record: (await recordsOf(read, invoice)).at(-1),
    }),
    [invoiceId, today],
    [invoice],
  );
  if (!known) return null;
  const { email, mandate, record } = known;
  return (
    <>
      <RowGroup title={t("more")}>
        {payable !== "0.00" && (
          <ListRow
            icon="bank-outline"
            iconTint="ice"
            title={t("sepa")}
            detail={mandate ? words.format.iban(mandate.iban) : t("signFirst")}
            onPress={() => (mandate ? open("NewBatch", { invoiceId }) : open("Mandate", { clientId }))}
          />
        )}
        <ListRow
          icon="email-outline"
          iconTint="powder"
          title={t("mail")}
          detail={email}
          onPress={async () => showDone(t("mailed", await billingCalls.mailInvoice(caller, invoiceId)))}
        />
        {!invoice.corrects && invoice.status !== "cancelled" && (
          <MenuAction
            icon="file-undo-outline"
            label={t("correct")}
            onPress={() => open("Correction", { clientId, invoiceId })}
          />
        )}
        {record && record.delivery !== "notSent" && (
          <ListRow
            icon="shield-check-outline"
            iconTint="lilac"
            title={words.entity("taxRecord")}
            detail={words.value(record.delivery)}
            onPress={() => open("TaxRecord", { clientId, invoiceId })}
          />
        )}
      </RowGroup>
    </>
  );
};
