import { billOf } from "@equine/domain/billing/invoices/bills";
import { draftInvoice, invoiceKind, spendingCredit } from "@equine/domain/billing/invoices/drafts";
import { invoicePreview } from "@equine/domain/billing/queries";
import { newId } from "@equine/domain/common/ids";
import { groupBy, sortBy } from "@equine/domain/common/lists";
import { mayWriteEntity } from "@equine/domain/engine/access";
import type { Stored } from "@equine/domain/model/entities";
import { useRef, useState } from "react";
import { Card } from "@/components/commons/Card";
import { Button } from "@/components/commons/controls/Button";
import { RowGroup } from "@/components/commons/lists/RowGroup";
import { Notice } from "@/components/commons/Notice";
import { Text } from "@/components/commons/Text";
import { useClinic } from "@/context/clinic";
import { useMayOpen, useNavigate } from "@/hooks/useNavigate";
import { useRecords } from "@/hooks/useRecords";
import { useToday } from "@/hooks/useToday";
import { useTexts, useWords } from "@/hooks/useWords";
import { BillRow } from "./BillRow";
import { ChargeTicks } from "./ChargeTicks";
import { CreditNotice } from "./CreditNotice";
import { FiscalForm } from "./FiscalForm";
import { InvoiceLines } from "./InvoiceLines";

const TEXTS = {
  invoice: ["Facturar {{total}}", "Invoice {{total}}"],
  settle: ["Aclararlo", "Settle it"],
  byLine: ["Cambiar precios o elegir líneas", "Change prices or choose lines"],
  full: ["Poner su NIF y dirección", "Add their tax id and address"],
} as const;

/** The screen holds the unticked charges, so that each of its buttons leaves them out. */
interface Ticks {
  leftOut: string[];
  onLeftOut(chargeIds: string[]): void;
}

interface PayerCardProps extends Ticks {
  clientId: string;
  charges: Stored<"charge">[];
  leave: boolean;
}

const PayerCard = ({ clientId, charges, leave, leftOut, onLeftOut }: PayerCardProps) => {
  const t = useTexts(TEXTS);
  const words = useWords();
  const { format } = words;
  const { store, viewer } = useClinic();
  const { open, replace } = useNavigate();
  const mayOpen = useMayOpen();
  const today = useToday();
  const invoiceId = useRef("");
  const [wantsFull, setWantsFull] = useState(false);
  const chargeIds = charges.map(({ id }) => id);
  const [isByLine, setByLine] = useState(chargeIds.some((id) => leftOut.includes(id)));
  const shown = useRecords(
    (read) =>
      invoicePreview(
        read,
        clientId,
        chargeIds.filter((id) => !leftOut.includes(id)),
        today,
      ),
    chargeIds,
    [clientId, today, leftOut],
  );
  if (!shown?.client) return null;
  const { client, unbilled, lines, proposal, bills, twin, problem, takenBack, fromCredit } = shown;
  const { terms, amounts } = proposal;

  const label = t("invoice", { total: format.money(amounts.total) });
  const invoice = () => [
    ...takenBack.writes,
    spendingCredit(draftInvoice(clientId, unbilled, (invoiceId.current = newId()), terms)),
  ];
  const show = () => (leave ? replace : open)("Invoice", { clientId, invoiceId: invoiceId.current });
  const action =
    problem || wantsFull ? (
      <FiscalForm client={client} problem={problem} label={label} invoice={invoice} onIssued={show} />
    ) : (
      <>
        <Button icon="file-document-outline" label={label} onPress={() => store.save(invoice()).then(show)} />
        {invoiceKind(client) === "simplified" && mayWriteEntity(viewer, "client") && (
          <Button kind="plain" label={t("full")} onPress={() => setWantsFull(true)} />
        )}
      </>
    );
  return (
    <>
      <RowGroup>
        {bills.map((bill) => bill && <BillRow key={bill.id} bill={billOf(bill)} clientName={client.name} />)}
      </RowGroup>
      {isByLine && (
        <ChargeTicks
          charges={sortBy(
            charges.filter((charge) => !charge.invoiceId),
            ({ at, name }) => at + name,
          )}
          leftOut={leftOut}
          onChange={onLeftOut}
        />
      )}
      {unbilled.length > 0 && (
        <Card>
          <Text variant="heading">{client.name}</Text>
          <InvoiceLines lines={lines} terms={terms} />
          <CreditNotice takenBack={takenBack.amount} fromCredit={fromCredit} />
          {twin && <Notice tone="watch" text={words.problem(twin)} />}
          {twin && mayOpen("Twins") && <Button kind="outline" label={t("settle")} onPress={() => open("Twins")} />}
          {!twin && mayWriteEntity(viewer, "invoiceDraft") && action}
          {!isByLine && mayOpen("LinePrice") && (
            <Button kind="plain" label={t("byLine")} onPress={() => setByLine(true)} />
          )}
        </Card>
      )}
    </>
  );
};

/** Each payer's part of some work. Issuing cannot be undone, so the summary above its button is the confirmation. */
export const ChargesToInvoice = ({
  charges,
  leave = false,
  ...ticks
}: Ticks & {
  charges: readonly Stored<"charge">[];
  leave?: boolean;
}) =>
  Array.from(
    groupBy(charges, ({ clientId }) => clientId),
    ([clientId, own]) => <PayerCard key={clientId} clientId={clientId} charges={own} leave={leave} {...ticks} />,
  );
