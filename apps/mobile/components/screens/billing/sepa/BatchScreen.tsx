import { markAwaited, markCollected, markFailed } from "@equine/domain/billing/payments/payments";
import { findSepaBatch } from "@equine/domain/billing/queries";
import { type Batch, BATCH_WITHDRAWN, paymentsOfBatch, revokedDebits } from "@equine/domain/billing/sepa/batches";
import { applyReturns, batchFileName, debitFile } from "@equine/domain/billing/sepa/files";
import { dotted } from "@equine/domain/language/formats";
import { separately } from "@equine/domain/model/writes";
import { Button } from "@/components/commons/controls/Button";
import { Screen } from "@/components/commons/layout/Screen";
import { LongList } from "@/components/commons/lists/LongList";
import { MenuAction } from "@/components/commons/menu/ScreenMenu";
import { Missing } from "@/components/commons/Missing";
import { Notice } from "@/components/commons/Notice";
import { useClinic } from "@/context/clinic";
import { useRecords } from "@/hooks/useRecords";
import { rightNow } from "@/hooks/useToday";
import { useTexts, useWords } from "@/hooks/useWords";
import { shareFile } from "@/services/files/localFiles";
import { showDone } from "@/services/toasts";
import { PaymentRow } from "../payments/PaymentRow";
import { pickFile } from "../pickFile";

const TEXTS = {
  how: [
    "Sube el fichero a tu banca en línea. Cuando veas el ingreso, márcala como cobrada. Toca un adeudo para anotar su devolución.",
    "Upload the file to your online banking. When you see the money, mark it as collected. Tap a debit to record its return.",
  ],
  file: ["Fichero para el banco", "File for the bank"],
  collected: ["Marcar como cobrada", "Mark as collected"],
  awaited: ["Aún no se ha cobrado", "It has not been collected yet"],
  returns: ["Leer fichero de devoluciones", "Read a returns file"],
  withdraw: ["Anular la remesa", "Withdraw the batch"],
  withdrawHint: [
    "Solo si el banco no tiene el fichero. Sus facturas podrán cobrarse de otra forma o en otra remesa.",
    "Only if the bank does not have the file. Its invoices can then be collected another way or in another batch.",
  ],
  revoked: [
    "Se ha revocado la orden de: {{names}}. Si el banco aún no tiene el fichero, anula la remesa y crea otra. Si lo tiene, pídele que retire esos adeudos.",
    "The mandate was revoked for: {{names}}. If the bank does not have the file yet, withdraw the batch and create another. If it does, ask it to stop those debits.",
  ],
  returned_one: ["1 devolución anotada.", "1 return recorded."],
  returned_other: ["{{count}} devoluciones anotadas.", "{{count}} returns recorded."],
} as const;

const BatchDetail = ({ batch }: { batch: Batch }) => {
  const t = useTexts(TEXTS);
  const words = useWords();
  const { store, clinic } = useClinic();
  const payments = useRecords((read) => paymentsOfBatch(read, batch), [batch.id], [batch]);
  const revoked = useRecords((read) => revokedDebits(read, batch), [batch.id], [batch]) ?? [];
  const names = revoked.map(({ debtorName, number }) => `${debtorName} (${number})`).join(", ");
  const debits = new Map(batch.debits.map((debit) => [debit.paymentId, debit]));
  const pending = payments?.filter(({ status }) => status === "pending") ?? [];
  const awaitedAgain = markAwaited(payments ?? []);

  const share = () =>
    shareFile(
      { bytes: new TextEncoder().encode(debitFile(batch, clinic.timeZone)), type: "application/xml" },
      batchFileName(batch),
    );
  async function readReturns() {
    const file = await pickFile();
    if (!file) return;
    const writes = await applyReturns(store, batch, new TextDecoder().decode(file.bytes));
    await store.save(separately(writes));
    showDone(t("returned", { count: writes.length }));
  }

  const footer = pending.length > 0 && (
    <>
      <Button icon="tray-arrow-up" label={t("file")} onPress={share} />
      <Button
        kind="outline"
        icon="check"
        label={t("collected")}
        onPress={() => store.save(separately(markCollected(pending, rightNow())))}
      />
    </>
  );
  return (
    <Screen
      list
      title={words.entity("sepaBatch")}
      subtitle={dotted(words.format.day(batch.collectionDate), words.format.money(batch.total))}
      footer={footer}
    >
      <LongList
        header={
          pending.length > 0 &&
          (names ? <Notice tone="alarm" text={t("revoked", { names })} /> : <Notice text={t("how")} />)
        }
        items={payments}
        keyOf={({ id }) => id}
        renderItem={(payment) => <PaymentRow key={payment.id} payment={payment} debit={debits.get(payment.id)} />}
      />
      <MenuAction icon="file-undo-outline" label={t("returns")} onPress={readReturns} />
      {awaitedAgain.length > 0 && (
        <MenuAction icon="clock-outline" label={t("awaited")} onPress={() => store.save(separately(awaitedAgain))} />
      )}
      {pending.length > 0 && (
        <MenuAction
          danger
          icon="close-circle-outline"
          label={t("withdraw")}
          consequence={t("withdrawHint")}
          onPress={() => store.save(separately(pending.map((payment) => markFailed(payment, BATCH_WITHDRAWN))))}
        />
      )}
    </Screen>
  );
};

export const BatchScreen = ({ month, batchId }: { month: string; batchId: string }) => {
  // A new batch is made on the server, so for a moment it is on its way here and not missing.
  const batch = useRecords((read) => findSepaBatch(read, month, batchId), [month, batchId]);
  return batch ? <BatchDetail batch={batch} /> : <Missing loaded={batch} />;
};
