import { type BillDetail, billDetail } from "@equine/domain/billing/invoices/bills";
import { creditOf } from "@equine/domain/billing/payments/credit";
import { lesser } from "@equine/domain/billing/totals";
import { exceeds, type Money } from "@equine/domain/common/money";
import { dotted } from "@equine/domain/language/formats";
import type { Stored } from "@equine/domain/model/entities";
import { create } from "@equine/domain/model/writes";
import { momentOn } from "@equine/domain/records/entries";
import { Button } from "@/components/commons/controls/Button";
import { ChoiceField } from "@/components/commons/forms/ChoiceField";
import { DayField } from "@/components/commons/forms/DayField";
import { FormScreen } from "@/components/commons/forms/FormScreen";
import { TextField } from "@/components/commons/forms/TextField";
import { TickField } from "@/components/commons/forms/TickField";
import { Missing } from "@/components/commons/Missing";
import { Notice } from "@/components/commons/Notice";
import { useClinic } from "@/context/clinic";
import { useNavigate } from "@/hooks/useNavigate";
import { useRecordForm } from "@/hooks/useRecordForm";
import { useRecords } from "@/hooks/useRecords";
import { rightNow, useToday } from "@/hooks/useToday";
import { useTexts, useWords } from "@/hooks/useWords";
import { amountAsInputText } from "../amountAsInputText";

const TEXTS = {
  title: ["Cobrar", "Take payment"],
  save: ["Registrar el pago", "Record the payment"],
  owed: ["Queda por pagar: {{amount}}", "Left to pay: {{amount}}"],
  credit: ["Tiene {{amount}} a su favor.", "They have {{amount}} in credit."],
  held: [
    "Lo que queda ya está en un cobro pendiente o en una remesa. Anúlalo antes en la factura.",
    "What is left is already in a pending payment or a batch. First reverse that on the invoice.",
  ],
  use: ["Usarlo", "Use it"],
  awaited: ["Aún no ha llegado", "It has not arrived yet"],
} as const;
const METHODS = ["cash", "card", "bizum", "transfer"] as const;

const PaymentForm = ({ bill, credit }: { bill: BillDetail; credit: Money }) => {
  const { id, clientId, customerName, invoice, payable, payments } = bill;
  const t = useTexts(TEXTS);
  const { format, language } = useWords();
  const { timeZone } = useClinic().clinic;
  const today = useToday();
  const form = useRecordForm({
    draft: `payment/${id}`,
    initial: {
      amount: amountAsInputText(payable, language),
      method: "cash" as Stored<"payment">["method"],
      providerRef: "",
      date: today,
      awaited: false,
    },
    act: ({ awaited, date, ...values }) => {
      const status = awaited && values.method === "transfer" ? "pending" : "confirmed";
      const at = momentOn(date, rightNow(), today, timeZone);
      return [create("payment", { ...values, status, at, invoiceId: id, clientId })];
    },
    onSaved: useNavigate().back,
  });
  const { method } = form.values;
  const hasCredit = exceeds(credit, "0");
  const spendCredit = () => {
    form.set("method", "credit");
    form.set("amount", amountAsInputText(lesser(credit, payable), language));
  };
  return (
    <FormScreen form={form} title={t("title")} subtitle={dotted(customerName, invoice?.number)} submitLabel={t("save")}>
      {payable === "0.00" && payments.some(({ status }) => status === "pending") && (
        <Notice tone="watch" text={t("held")} />
      )}
      {hasCredit && (
        <Notice tone="good" text={t("credit", { amount: format.money(credit) })}>
          <Button kind="plain" label={t("use")} onPress={spendCredit} />
        </Notice>
      )}
      <TextField form={form} name="amount" kind="decimal" hint={t("owed", { amount: format.money(payable) })} />
      <ChoiceField form={form} name="method" options={hasCredit ? [...METHODS, "credit"] : METHODS} />
      {method !== "cash" && method !== "credit" && <TextField form={form} name="providerRef" />}
      {method === "transfer" && <TickField form={form} name="awaited" label={t("awaited")} />}
      <DayField form={form} name="date" shortcuts={[-1, 0]} />
    </FormScreen>
  );
};

export const PaymentScreen = ({ clientId, invoiceId }: { clientId: string; invoiceId: string }) => {
  const found = useRecords(
    async (read) => ({ bill: await billDetail(read, clientId, invoiceId), credit: await creditOf(read, clientId) }),
    [clientId, invoiceId],
  );
  return found?.bill ? <PaymentForm bill={found.bill} credit={found.credit} /> : <Missing loaded={found} />;
};
