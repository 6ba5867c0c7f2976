import { billsIn } from "@equine/domain/billing/bills";
import { byPayer, draftInvoice, type PayerBalance } from "@equine/domain/billing/drafts";
import { invoiceLines } from "@equine/domain/billing/issuing";
import { amountsOf, termsFor } from "@equine/domain/billing/taxes";
import { newId } from "@equine/domain/common/ids";
import { mayWriteEntity } from "@equine/domain/model/access";
import type { Stored } from "@equine/domain/model/entities";
import { accountGroup } from "@equine/domain/model/groups";
import { Button } from "@/components/commons/Button";
import { Card } from "@/components/commons/Card";
import { Text } from "@/components/commons/Text";
import { useClinic } from "@/context/clinic";
import { useNavigate } from "@/hooks/useNavigate";
import { useRecords } from "@/hooks/useRecords";
import { useTexts, useWords } from "@/hooks/useWords";
import { BillRow } from "./BillRow";
import { InvoiceLines } from "./InvoiceLines";

const TEXTS = { invoice: ["Facturar {{total}}", "Invoice {{total}}"] } as const;

const PayerCard = ({ balance: { clientId, charges: all }, leave }: { balance: PayerBalance; leave: boolean }) => {
  const t = useTexts(TEXTS);
  const { format } = useWords();
  const { store, viewer } = useClinic();
  const { open, replace } = useNavigate();
  const shown = useRecords(
    async (read) => {
      const ids = new Set(all.map(({ id }) => id));
      const charges = (await read.list("charge", accountGroup(clientId))).filter(({ id }) => ids.has(id));
      const [unbilled] = byPayer(charges.filter(({ invoiceId }) => !invoiceId));
      return {
        name: (await read.get("client", clientId))?.name,
        unbilled,
        terms: await termsFor(read, clientId),
        lines: await invoiceLines(read, unbilled?.charges ?? []),
        bills: (await billsIn(read, accountGroup(clientId))).filter(({ id }) =>
          charges.some(({ invoiceId }) => invoiceId === id),
        ),
      };
    },
    all.map(({ id }) => id),
  );
  if (!shown) return null;
  const { name, unbilled, lines, terms, bills } = shown;

  const invoice = async (charges: readonly Stored<"charge">[]) => {
    const invoiceId = newId();
    await store.save([draftInvoice(clientId, charges, invoiceId, terms)]);
    (leave ? replace : open)("Invoice", { clientId, invoiceId });
  };
  return (
    <>
      {bills.map((bill) => (
        <BillRow key={bill.id} bill={bill} clientName={name} />
      ))}
      {unbilled && (
        <Card>
          <Text variant="heading">{name}</Text>
          <InvoiceLines lines={lines} terms={terms} />
          {mayWriteEntity(viewer, "invoiceDraft") && (
            <Button
              icon="file-document-outline"
              label={t("invoice", { total: format.money(amountsOf(lines, terms).total) })}
              onPress={() => invoice(unbilled.charges)}
            />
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
}: {
  charges: readonly Stored<"charge">[];
  leave?: boolean;
}) => byPayer(charges).map((balance) => <PayerCard key={balance.clientId} balance={balance} leave={leave} />);
