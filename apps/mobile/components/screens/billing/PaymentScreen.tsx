import { type BillDetail, billDetail } from "@equine/domain/billing/bills";
import { dotted } from "@equine/domain/language/formats";
import { create } from "@equine/domain/model/writes";
import { ChoiceField } from "@/components/commons/forms/ChoiceField";
import { FormScreen } from "@/components/commons/forms/FormScreen";
import { TextField } from "@/components/commons/forms/TextField";
import { Missing } from "@/components/commons/Missing";
import { useNavigate } from "@/hooks/useNavigate";
import { useRecordForm } from "@/hooks/useRecordForm";
import { useRecords } from "@/hooks/useRecords";
import { useTexts, useWords } from "@/hooks/useWords";

const TEXTS = {
  title: ["Cobrar", "Take payment"],
  save: ["Registrar el pago", "Record the payment"],
  owed: ["Queda por pagar: {{amount}}", "Left to pay: {{amount}}"],
} as const;
const METHODS = ["cash", "card", "transfer"] as const;

const PaymentForm = ({ bill: { id, clientId, customerName, invoice, payable } }: { bill: BillDetail }) => {
  const t = useTexts(TEXTS);
  const { format, language } = useWords();
  const form = useRecordForm({
    draft: `payment/${id}`,
    initial: {
      amount: language === "es" ? payable.replace(".", ",") : payable,
      method: "cash" as (typeof METHODS)[number],
    },
    act: (values) => [create("payment", { ...values, invoiceId: id, clientId })],
    onSaved: useNavigate().back,
  });
  return (
    <FormScreen form={form} title={t("title")} subtitle={dotted(customerName, invoice?.number)} submitLabel={t("save")}>
      <TextField form={form} name="amount" kind="decimal" hint={t("owed", { amount: format.money(payable) })} />
      <ChoiceField form={form} name="method" options={METHODS} />
    </FormScreen>
  );
};

export const PaymentScreen = ({ clientId, invoiceId }: { clientId: string; invoiceId: string }) => {
  const found = useRecords(
    async (read) => ({ bill: await billDetail(read, clientId, invoiceId) }),
    [clientId, invoiceId],
  );
  return found?.bill ? <PaymentForm bill={found.bill} /> : <Missing loaded={found} />;
};
