import { billDetail } from "@equine/domain/billing/invoices/bills";
import { readInvoicePaper } from "@equine/domain/billing/papers/invoicePaper";
import { outstandingOn } from "@equine/domain/billing/payments/payments";
import { dotted } from "@equine/domain/language/formats";
import type { Stored } from "@equine/domain/model/entities";
import { Card } from "@/components/commons/Card";
import { Button } from "@/components/commons/controls/Button";
import { Fact } from "@/components/commons/Fact";
import { Heading } from "@/components/commons/Heading";
import { Screen } from "@/components/commons/layout/Screen";
import { RowGroup } from "@/components/commons/lists/RowGroup";
import { Missing } from "@/components/commons/Missing";
import { Notice } from "@/components/commons/Notice";
import { Pill } from "@/components/commons/Pill";
import { Row } from "@/components/commons/Row";
import { useClinic } from "@/context/clinic";
import { useMayOpen, useNavigate } from "@/hooks/useNavigate";
import { useRecords } from "@/hooks/useRecords";
import { useTexts, useWords } from "@/hooks/useWords";
import { sharePaper } from "@/services/files/papers";
import { PaymentRow } from "../payments/PaymentRow";
import { useBillFacts } from "./BillRow";
import { InvoiceActions, RelatedInvoices } from "./InvoiceActions";
import { InvoiceLines } from "./InvoiceLines";

const TEXTS = {
  draft: ["Pendiente de número", "Pending number"],
  draftHint: [
    "Aún no es una factura. Recibirá su número en cuanto haya cobertura.",
    "This is not an invoice yet. It gets its number as soon as there is signal.",
  ],
  due: ["vence el {{day}}", "due on {{day}}"],
  payments: ["Pagos", "Payments"],
  owed: ["Queda por pagar", "Left to pay"],
  pay: ["Cobrar", "Take payment"],
} as const;

export const InvoiceScreen = ({ clientId, invoiceId }: { clientId: string; invoiceId: string }) => {
  const t = useTexts(TEXTS);
  const words = useWords();
  const { format } = words;
  const { clinic, store, transport } = useClinic();
  const { open } = useNavigate();
  const mayOpen = useMayOpen();
  const factsOf = useBillFacts();
  const found = useRecords(
    async (read) => ({ bill: await billDetail(read, clientId, invoiceId) }),
    [clientId, invoiceId],
  );
  if (!found?.bill) return <Missing loaded={found} />;
  const { invoice, customerName, lines, terms, payments, payable } = found.bill;
  const { tone, stateName } = factsOf({ invoice, total: payable });
  const takesPayment = payable !== "0.00" && mayOpen("Payment");
  const owed = invoice ? outstandingOn(invoice) : payable;
  const share = async (issued: Stored<"invoice">) =>
    sharePaper(await readInvoicePaper(store, issued, clinic), transport, `/invoices/${invoiceId}/pdf`);

  const footer = (invoice ?? takesPayment) && (
    <Row>
      {takesPayment && (
        <Button grow icon="cash" label={t("pay")} onPress={() => open("Payment", { clientId, invoiceId })} />
      )}
      {invoice && (
        <Button grow={!takesPayment} kind="outline" icon="tray-arrow-up" label="PDF" onPress={() => share(invoice)} />
      )}
    </Row>
  );
  const due = invoice?.dueDate && owed !== "0.00" && t("due", { day: format.day(invoice.dueDate) });
  return (
    <Screen
      title={invoice ? `${words.value(invoice.kind)} ${invoice.number}` : t("draft")}
      subtitle={invoice && dotted(format.day(invoice.date), due)}
      footer={footer}
    >
      {!invoice && <Notice tone="watch" text={t("draftHint")} />}
      <Card>
        <Heading title={customerName}>
          {invoice && !invoice.corrects && <Pill tone={tone} label={stateName ?? ""} />}
        </Heading>
        <InvoiceLines lines={lines} terms={terms} amounts={invoice} />
        {(payments.length > 0 || invoice?.reducedBy) && <Fact label={t("owed")} value={format.money(owed)} />}
      </Card>
      {invoice && <RelatedInvoices invoice={invoice} />}
      <RowGroup title={t("payments")}>
        {payments.map((payment) => (
          <PaymentRow key={payment.id} payment={payment} />
        ))}
      </RowGroup>
      {invoice && mayOpen("Correction") && <InvoiceActions invoice={invoice} payable={payable} />}
    </Screen>
  );
};
