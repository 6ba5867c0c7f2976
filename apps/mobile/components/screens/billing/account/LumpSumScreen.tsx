import { creditOf, overdrawnOf } from "@equine/domain/billing/payments/credit";
import { spreadPayment } from "@equine/domain/billing/payments/lumpSums";
import { unpaidOpeningDebts } from "@equine/domain/billing/payments/openingDebts";
import { payableBills } from "@equine/domain/billing/payments/payments";
import { findQuote } from "@equine/domain/billing/queries";
import { takeAdvanceOn } from "@equine/domain/billing/quotes/quoteMoney";
import { sumOf } from "@equine/domain/billing/totals";
import { money } from "@equine/domain/common/fields";
import { exceeds, type Money, sumMoney } from "@equine/domain/common/money";
import { dotted } from "@equine/domain/language/formats";
import type { Stored } from "@equine/domain/model/entities";
import { create } from "@equine/domain/model/writes";
import { momentOn } from "@equine/domain/records/entries";
import { Button } from "@/components/commons/controls/Button";
import { ChoiceField } from "@/components/commons/forms/ChoiceField";
import { DayField } from "@/components/commons/forms/DayField";
import { FormScreen } from "@/components/commons/forms/FormScreen";
import { TextField } from "@/components/commons/forms/TextField";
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
  receive: ["Cobro o entrega a cuenta", "Payment or deposit"],
  refund: ["Devolver saldo", "Refund credit"],
  advance: ["Cobrar un anticipo", "Take an advance"],
  spread: [
    "Paga las facturas marcadas, de la más antigua a la más nueva.",
    "It pays the ticked invoices, oldest first.",
  ],
  opening: [
    "Este cobro no paga su deuda del programa anterior. Lo cobrado de ella se anota en la propia deuda.",
    "This payment does not pay their debt from the earlier program. Record that money on the debt itself.",
  ],
  seeOpening: ["Ver las deudas anteriores", "See the opening debts"],
  rest: ["Lo que no paga ninguna factura es", "What pays no invoice is"],
  asAdvance: ["Un anticipo, con su factura", "An advance, with its invoice"],
  asCredit: ["Saldo a su favor", "Their credit"],
  advanceHint: [
    "Un pago por trabajo futuro se factura al cobrarlo. Su próxima factura lo descontará.",
    "A payment for future work is invoiced when it is taken. Their next invoice will deduct it.",
  ],
  quoteHint: [
    "Se factura ahora, a los tipos del presupuesto. La factura del presupuesto lo descontará.",
    "It is invoiced now, at the quote's rates. The quote's invoice will deduct it.",
  ],
  creditHint: [
    "Para lo pagado de más. Se puede devolver, o usar al cobrar otra factura.",
    "For money paid in excess. It can be refunded, or used when another invoice is paid.",
  ],
} as const;
const METHODS = ["transfer", "card", "bizum", "cash"] as const;

interface Params {
  clientId: string;
  kind?: "refund";
  /** The money is an advance on this quote. */
  quoteId?: string;
}
interface Account {
  name: string | undefined;
  credit: Money;
  overdrawn: Money;
  owesOpening: boolean;
  quote: Stored<"quote"> | undefined;
  payable: Awaited<ReturnType<typeof payableBills>>;
}

const LumpSumForm = ({ clientId, kind, name, credit, overdrawn, owesOpening, quote, payable }: Params & Account) => {
  const t = useTexts(TEXTS);
  const { format, language, entity } = useWords();
  const { timeZone } = useClinic().clinic;
  const today = useToday();
  const { back, open } = useNavigate();
  const suggested = kind === "refund" ? credit : sumMoney([sumOf(payable), overdrawn]);
  const form = useRecordForm({
    draft: `lumpSum/${clientId}/${quote?.id ?? kind}`,
    initial: {
      amount: suggested === "0.00" ? "" : amountAsInputText(suggested, language),
      method: "transfer" as (typeof METHODS)[number],
      providerRef: "",
      date: today,
      invoiceIds: payable.map(({ bill }) => bill.id),
      rest: (payable.length > 0 || owesOpening ? "credit" : "advance") as "credit" | "advance",
    },
    act({ invoiceIds, rest, date, ...typed }) {
      const received = { ...typed, at: momentOn(date, rightNow(), today, timeZone) };
      if (quote) return (read) => takeAdvanceOn(read, quote, received);
      return kind === "refund"
        ? [create("credit", { ...received, clientId, kind })]
        : (read) => spreadPayment(read, clientId, invoiceIds, received, rest);
    },
    onSaved: back,
  });
  const { amount: typed, invoiceIds, rest } = form.values;
  const ticked = sumMoney([sumOf(payable.filter(({ bill }) => invoiceIds.includes(bill.id))), overdrawn]);
  const hasRest = ticked === "0.00" || exceeds(money.safeParse(typed).data ?? "0", ticked);
  const invoices = payable.map(({ bill, amount }) => ({
    value: bill.id,
    label: dotted("number" in bill ? bill.number : entity("invoiceDraft"), format.money(amount)),
  }));
  return (
    <FormScreen form={form} title={t(quote ? "advance" : (kind ?? "receive"))} subtitle={name}>
      {owesOpening && (
        <Notice tone="watch" text={t("opening")}>
          <Button kind="plain" label={t("seeOpening")} onPress={() => open("OpeningDebts")} />
        </Notice>
      )}
      <TextField form={form} name="amount" kind="decimal" hint={quote && t("quoteHint")} />
      <ChoiceField form={form} name="method" options={METHODS} />
      {invoices.length > 0 && <ChoiceField form={form} name="invoiceIds" options={invoices} hint={t("spread")} />}
      {!kind && !quote && hasRest && (
        <ChoiceField
          form={form}
          name="rest"
          label={t("rest")}
          hint={t(`${rest}Hint`)}
          options={[
            { value: "advance", label: t("asAdvance") },
            { value: "credit", label: t("asCredit") },
          ]}
        />
      )}
      <TextField form={form} name="providerRef" />
      <DayField form={form} name="date" shortcuts={[-1, 0]} />
    </FormScreen>
  );
};

export const LumpSumScreen = ({ clientId, kind, quoteId }: Params) => {
  const account = useRecords(
    async (read) => ({
      name: (await read.get("client", clientId))?.name,
      credit: await creditOf(read, clientId),
      overdrawn: quoteId ? "0.00" : await overdrawnOf(read, clientId),
      owesOpening: !kind && !quoteId && (await unpaidOpeningDebts(read, clientId)).length > 0,
      quote: quoteId ? await findQuote(read, clientId, quoteId) : undefined,
      payable: kind || quoteId ? [] : await payableBills(read, clientId),
    }),
    [clientId, kind, quoteId],
  );
  if (!account || (quoteId && !account.quote)) return <Missing loaded={account} />;
  return <LumpSumForm clientId={clientId} kind={kind === "refund" ? kind : undefined} {...account} />;
};
