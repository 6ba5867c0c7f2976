import { creditOf } from "@equine/domain/billing/credit";
import { payableInvoices, spreadPayment } from "@equine/domain/billing/payments";
import { sumOf } from "@equine/domain/billing/totals";
import type { Money } from "@equine/domain/common/money";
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
import { typedAmount } from "../typedAmount";

const TEXTS = {
  receive: ["Cobro o entrega a cuenta", "Payment or deposit"],
  refund: ["Devolver saldo", "Refund credit"],
  spread: [
    "Paga las facturas marcadas, de la más antigua a la más nueva. Lo que sobre queda a su favor.",
    "It pays the ticked invoices, oldest first. What is left over is their credit.",
  ],
  deposit: ["Queda a su favor, para sus próximas facturas.", "It is their credit, for their next invoices."],
} as const;
const METHODS = ["transfer", "card", "cash"] as const;

interface Params {
  clientId: string;
  kind?: "refund";
}
interface Account {
  name: string | undefined;
  credit: Money;
  payable: Awaited<ReturnType<typeof payableInvoices>>;
}

const LumpSumForm = ({ clientId, kind, name, credit, payable }: Params & Account) => {
  const t = useTexts(TEXTS);
  const { format, language } = useWords();
  const suggested = kind ? credit : sumOf(payable);
  const form = useRecordForm({
    draft: `lumpSum/${clientId}/${kind}`,
    initial: {
      amount: suggested === "0.00" ? "" : typedAmount(suggested, language),
      method: "transfer" as (typeof METHODS)[number],
      providerRef: "",
      invoiceIds: payable.map(({ invoice }) => invoice.id),
    },
    act: ({ invoiceIds, ...money }) =>
      kind
        ? [create("credit", { ...money, clientId, kind })]
        : (read) => spreadPayment(read, clientId, invoiceIds, money),
    onSaved: useNavigate().back,
  });
  const invoices = payable.map(({ invoice, amount }) => ({
    value: invoice.id,
    label: dotted(invoice.number, format.money(amount)),
  }));
  return (
    <FormScreen form={form} title={t(kind ?? "receive")} subtitle={name}>
      <TextField
        form={form}
        name="amount"
        kind="decimal"
        hint={kind || invoices.length > 0 ? undefined : t("deposit")}
      />
      <ChoiceField form={form} name="method" options={METHODS} />
      <TextField form={form} name="providerRef" />
      {!kind && invoices.length > 0 && (
        <ChoiceField form={form} name="invoiceIds" options={invoices} hint={t("spread")} />
      )}
    </FormScreen>
  );
};

export const LumpSumScreen = ({ clientId, kind }: Params) => {
  const account = useRecords(
    async (read) => ({
      name: (await read.get("client", clientId))?.name,
      credit: await creditOf(read, clientId),
      payable: await payableInvoices(read, clientId),
    }),
    [clientId],
  );
  if (!account) return <Missing loaded={account} />;
  return <LumpSumForm clientId={clientId} kind={kind === "refund" ? kind : undefined} {...account} />;
};
