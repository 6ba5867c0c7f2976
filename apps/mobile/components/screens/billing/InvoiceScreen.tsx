import { billDetail } from "@equine/domain/billing/bills";
import { invoicePaper } from "@equine/domain/billing/invoicePaper";
import { dayOf } from "@equine/domain/common/time";
import { dotted } from "@equine/domain/language/formats";
import { Button } from "@/components/commons/Button";
import { Card } from "@/components/commons/Card";
import { Fact } from "@/components/commons/Fact";
import { Heading } from "@/components/commons/Heading";
import { ListRow } from "@/components/commons/ListRow";
import { Missing } from "@/components/commons/Missing";
import { Notice } from "@/components/commons/Notice";
import { PendingMark } from "@/components/commons/PendingMark";
import { Pill } from "@/components/commons/Pill";
import { Row } from "@/components/commons/Row";
import { Screen } from "@/components/commons/Screen";
import { useClinic } from "@/context/clinic";
import { useDayName } from "@/hooks/useDayName";
import { useMayOpen, useNavigate } from "@/hooks/useNavigate";
import { useRecords } from "@/hooks/useRecords";
import { useTexts, useWords } from "@/hooks/useWords";
import { sharePaper } from "@/services/papers";
import { InvoiceLines } from "./InvoiceLines";

const TEXTS = {
  draft: ["Pendiente de número", "Pending number"],
  draftHint: [
    "Aún no es una factura. Recibirá su número en cuanto haya cobertura.",
    "This is not an invoice yet. It gets its number as soon as there is signal.",
  ],
  payments: ["Pagos", "Payments"],
  owed: ["Queda por pagar", "Left to pay"],
  pay: ["Cobrar", "Take payment"],
} as const;

const TONES = { issued: "info", partial: "watch", paid: "good", cancelled: "dark" } as const;

export const InvoiceScreen = ({ clientId, invoiceId }: { clientId: string; invoiceId: string }) => {
  const t = useTexts(TEXTS);
  const words = useWords();
  const { format } = words;
  const { clinic, transport } = useClinic();
  const { open } = useNavigate();
  const mayOpen = useMayOpen();
  const dayName = useDayName();
  const found = useRecords(
    async (read) => ({ bill: await billDetail(read, clientId, invoiceId) }),
    [clientId, invoiceId],
  );
  if (!found?.bill) return <Missing loaded={found} />;
  const { invoice, customerName, lines, payments, payable } = found.bill;
  const takesPayment = payable !== "0.00" && mayOpen("Payment");

  const footer = (invoice ?? takesPayment) && (
    <Row>
      {takesPayment && (
        <Button grow icon="cash" label={t("pay")} onPress={() => open("Payment", { clientId, invoiceId })} />
      )}
      {invoice && (
        <Button
          grow
          kind="outline"
          icon="tray-arrow-up"
          label="PDF"
          onPress={() => sharePaper(invoicePaper(invoice, clinic), transport, `/invoices/${invoiceId}/pdf`)}
        />
      )}
    </Row>
  );
  return (
    <Screen
      title={invoice ? `${words.value(invoice.kind)} ${invoice.number}` : t("draft")}
      subtitle={invoice && format.day(invoice.date)}
      footer={footer}
    >
      {!invoice && <Notice tone="watch" text={t("draftHint")} />}
      <Card>
        <Heading title={customerName}>
          {invoice && <Pill tone={TONES[invoice.status]} label={words.value(invoice.status)} />}
        </Heading>
        <InvoiceLines lines={lines} />
        {payments.length > 0 && <Fact label={t("owed")} value={format.money(payable)} />}
      </Card>
      {payments.length > 0 && <Heading title={t("payments")} />}
      {payments.map(({ id, method, amount, status, at }) => (
        <ListRow
          key={id}
          icon="cash-check"
          iconTint="mint"
          title={words.value(method)}
          detail={dotted(dayName(dayOf(at, clinic.timeZone)), status !== "confirmed" && words.value(status))}
          amount={format.money(amount)}
          end={<PendingMark entity="payment" id={id} />}
        />
      ))}
    </Screen>
  );
};
