import { CREDIT_GONE } from "@equine/domain/billing/payments/credit";
import {
  HANDED_BACK,
  markAwaited,
  markCollected,
  markFailed,
  reinstatePayment,
} from "@equine/domain/billing/payments/payments";
import { type Batch, BATCH_WITHDRAWN, RETURN_REASONS } from "@equine/domain/billing/sepa/batches";
import { dayOf } from "@equine/domain/common/time";
import { mayWriteEntity } from "@equine/domain/engine/access";
import { dotted } from "@equine/domain/language/formats";
import { inLanguage } from "@equine/domain/language/phrases";
import type { Stored } from "@equine/domain/model/entities";
import type { Write } from "@equine/domain/model/writes";
import { useState } from "react";
import { Answers } from "@/components/commons/controls/Answers";
import { Button } from "@/components/commons/controls/Button";
import { Sheet } from "@/components/commons/layout/Sheet";
import { ListRow } from "@/components/commons/lists/ListRow";
import { PendingMark } from "@/components/commons/PendingMark";
import { Text } from "@/components/commons/Text";
import { useClinic } from "@/context/clinic";
import { useDayName } from "@/hooks/useDayName";
import { rightNow } from "@/hooks/useToday";
import { useTexts, useWords } from "@/hooks/useWords";
import { useClientPaper } from "../useClientPaper";

const TEXTS = {
  receipt: ["Recibo", "Receipt"],
  confirm: ["Marcar como cobrado", "Mark as collected"],
  reverse: ["Anular el pago", "Reverse the payment"],
  returned: ["Marcar como devuelto", "Mark as returned"],
  reinstate: ["Deshacer: el pago sigue en pie", "Undo: the payment stands"],
  awaited: ["Aún no se ha cobrado", "It has not been collected yet"],
  bounced: ["Devuelto", "Returned"],
  void: ["Anulado", "Reversed"],
  why: [
    "Si no se ha cobrado, elige el motivo. El pago queda anotado y la factura vuelve a deberse.",
    "If it was not collected, choose the reason. The payment stays on record and the invoice is owed again.",
  ],
} as const;

const MISTAKES = {
  mistake: ["Anotado por error", "Entered by mistake"],
  unpaid: ["No llegó", "Never arrived"],
  [HANDED_BACK]: ["Devuelto al cliente", "Handed back"],
} as const;

/** Reasons that the rules give, and nobody chooses. */
const OWN_REASONS = {
  [CREDIT_GONE]: ["El saldo ya no existe", "The credit is no longer there"],
  [BATCH_WITHDRAWN]: ["Remesa anulada", "Batch withdrawn"],
} as const;

const LOOKS = {
  confirmed: ["cash-check", "mint"],
  pending: ["clock-outline", "butter"],
  failed: ["cash-remove", "alarm-wash"],
} as const;

/** A payment, which opens its receipt and the ways to confirm it, reverse it, or undo either. */
export const PaymentRow = ({ payment, debit }: { payment: Stored<"payment">; debit?: Batch["debits"][number] }) => {
  const t = useTexts(TEXTS);
  const words = useWords();
  const { clinic, store, viewer } = useClinic();
  const dayName = useDayName();
  const { id, clientId, method, amount, status, at, providerRef, failureReason } = payment;
  const share = useClientPaper(clientId);
  const [isOpen, setOpen] = useState(false);
  const [reason, setReason] = useState<string>();
  const reasons: Record<string, string> = inLanguage(method === "sepa" ? RETURN_REASONS : MISTAKES, words.language);
  const known: Record<string, string> = { ...reasons, ...inLanguage(OWN_REASONS, words.language) };
  const mayChange = mayWriteEntity(viewer, "payment");
  const [icon, tint] = LOOKS[status];
  const save = (writes: Write[]) => store.save(writes).then(() => setOpen(false));

  return (
    <>
      <ListRow
        icon={icon}
        iconTint={tint}
        title={debit?.debtorName ?? words.value(method)}
        detail={dotted(
          debit?.number ?? dayName(dayOf(at, clinic.timeZone)),
          providerRef,
          status === "pending" && words.value(status),
          status === "failed" && t(method === "sepa" && failureReason !== BATCH_WITHDRAWN ? "bounced" : "void"),
          failureReason && (Object.hasOwn(known, failureReason) ? known[failureReason] : failureReason),
        )}
        amount={words.format.money(amount)}
        end={<PendingMark entity="payment" id={id} />}
        onPress={(status === "confirmed" || mayChange) && (() => setOpen(true))}
      />
      {isOpen && (
        <Sheet title={dotted(words.value(method), words.format.money(amount))} onClose={() => setOpen(false)}>
          {status === "confirmed" && (
            <Button icon="tray-arrow-up" label={t("receipt")} onPress={() => share("receipt", id)} />
          )}
          {status === "pending" && (
            <Button icon="check" label={t("confirm")} onPress={() => save(markCollected([payment], rightNow()))} />
          )}
          {status === "failed" && <Button label={t("reinstate")} onPress={() => save([reinstatePayment(payment)])} />}
          {mayChange && status === "confirmed" && (method === "sepa" || method === "transfer") && (
            <Button kind="outline" label={t("awaited")} onPress={() => save(markAwaited([payment]))} />
          )}
          {mayChange && status !== "failed" && (
            <>
              <Text variant="caption">{t("why")}</Text>
              <Answers
                label={words.field("failureReason")}
                value={reason}
                onChange={setReason}
                options={Object.entries(reasons).map(([value, label]) => ({ value, label }))}
              />
              <Button
                kind="danger"
                disabled={!reason}
                label={t(method === "sepa" ? "returned" : "reverse")}
                onPress={() => reason && save([markFailed(payment, reason, rightNow())])}
              />
            </>
          )}
        </Sheet>
      )}
    </>
  );
};
