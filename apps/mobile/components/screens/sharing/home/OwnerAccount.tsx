import { billsOfClient } from "@equine/domain/billing/invoices/bills";
import { balanceOf } from "@equine/domain/billing/payments/debtors";
import { leftOfAll } from "@equine/domain/billing/payments/openingDebts";
import { exceeds } from "@equine/domain/common/money";
import { dayOf } from "@equine/domain/common/time";
import { useState } from "react";
import { Card } from "@/components/commons/Card";
import { Button } from "@/components/commons/controls/Button";
import { Fact } from "@/components/commons/Fact";
import { Heading } from "@/components/commons/Heading";
import { RowGroup } from "@/components/commons/lists/RowGroup";
import { Notice } from "@/components/commons/Notice";
import { Text } from "@/components/commons/Text";
import { BillRow } from "@/components/screens/billing/invoices/BillRow";
import { useClinic } from "@/context/clinic";
import { useRecords } from "@/hooks/useRecords";
import { useTexts, useWords } from "@/hooks/useWords";

const TEXTS = {
  invoices: ["Tus facturas", "Your invoices"],
  owed: ["Pendiente de pago", "Left to pay"],
  transfer: ["Paga por transferencia a {{name}}:", "Pay by bank transfer to {{name}}:"],
  underWay: [
    "Hay {{amount}} en proceso de cobro. No tienes que pagarlos.",
    "{{amount}} is being collected. You need not pay it.",
  ],
  debited: ["Se cargará en tu cuenta el {{day}}.", "It will be debited from your account on {{day}}."],
  credit: ["Tienes {{amount}} a tu favor.", "You have {{amount}} in credit."],
  opening: ["Deuda anterior", "Earlier debt"],
  reference: ["Concepto", "Reference"],
  askHow: ["Pregunta a la clínica cómo pagar.", "Ask the clinic how to pay."],
  all: ["Ver las {{count}} facturas", "See all {{count}} invoices"],
} as const;

const RECENT = 3;

/** An owner's invoices, what they owe, and how to pay it. */
export const OwnerAccount = ({ clientId }: { clientId: string }) => {
  const t = useTexts(TEXTS);
  const { format } = useWords();
  const { clinic } = useClinic();
  const [showsAll, setShowsAll] = useState(false);
  const bills = useRecords((read) => billsOfClient(read, clientId), [clientId]) ?? [];
  const debt = useRecords((read) => balanceOf(read, clientId), [clientId]);
  if (!debt || (bills.length === 0 && debt.opening.length === 0)) return null;

  const { underWay, credit, debitsAt } = debt;
  const debitDays = debitsAt.map((at) => t("debited", { day: format.day(dayOf(at, clinic.timeZone)) }));
  const { invoices: unpaid, total: owed } = debt.toPay;
  const shown = bills.filter((bill, at) => showsAll || at < RECENT || unpaid.some(({ id }) => id === bill.id));
  return (
    <>
      <Heading title={t("invoices")} />
      {exceeds(owed, "0") && (
        <Card tint="butter">
          <Fact strong label={t("owed")} value={format.money(owed)} />
          {debt.opening.length > 0 && <Fact label={t("opening")} value={format.money(leftOfAll(debt.opening))} />}
          <Text variant="caption">{clinic.iban ? t("transfer", { name: clinic.name }) : t("askHow")}</Text>
          {clinic.iban && (
            <>
              <Text selectable variant="figure">
                {format.iban(clinic.iban)}
              </Text>
              {unpaid.length > 0 && (
                <Fact label={t("reference")} value={unpaid.map(({ number }) => number).join(", ")} />
              )}
            </>
          )}
        </Card>
      )}
      {exceeds(underWay, "0") && (
        <Notice text={[t("underWay", { amount: format.money(underWay) }), ...debitDays].join(" ")} />
      )}
      {exceeds(credit, "0") && <Notice text={t("credit", { amount: format.money(credit) })} />}
      <RowGroup>
        {shown.map((bill) => (
          <BillRow key={bill.id} bill={bill} />
        ))}
      </RowGroup>
      {shown.length < bills.length && (
        <Button kind="plain" label={t("all", { count: bills.length })} onPress={() => setShowsAll(true)} />
      )}
    </>
  );
};
