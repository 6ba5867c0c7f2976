import { isUnpaid } from "@equine/domain/billing/fields";
import type { Bill } from "@equine/domain/billing/invoices/bills";
import { isOverdue } from "@equine/domain/billing/payments/debtors";
import { outstandingOn } from "@equine/domain/billing/payments/payments";
import { dayOf, daysBetween } from "@equine/domain/common/time";
import { dotted } from "@equine/domain/language/formats";
import { ListRow } from "@/components/commons/lists/ListRow";
import { useClinic } from "@/context/clinic";
import { useDayName } from "@/hooks/useDayName";
import { useNavigate } from "@/hooks/useNavigate";
import { useToday } from "@/hooks/useToday";
import { useTexts, useWords } from "@/hooks/useWords";

const TEXTS = {
  cancelled: ["Anulada", "Cancelled"],
  corrective: ["Rectificativa", "Corrective"],
  left: ["quedan {{amount}}", "{{amount}} left"],
  late_one: ["Vencida ayer", "1 day overdue"],
  late_other: ["{{count}} días vencida", "{{count}} days overdue"],
} as const;

const LOOKS = {
  corrective: ["file-undo-outline", "blush", "dark"],
  draft: ["cloud-off-outline", "butter", "watch"],
  issued: ["file-document-outline", "powder", "info"],
  partial: ["circle-half-full", "butter", "watch"],
  overdue: ["alert-outline", "alarm-wash", "alarm"],
  paid: ["check", "mint", "good"],
  cancelled: ["close", "ground", "dark"],
} as const;

/** What lists say about a bill. `owed` is the whole total unless a part of it has been paid or corrected. */
export function useBillFacts() {
  const t = useTexts(TEXTS);
  const words = useWords();
  const today = useToday();
  return ({ invoice, total }: Pick<Bill, "invoice" | "total">) => {
    const state = invoice?.corrects ? "corrective" : invoice?.status;
    const lateDays = invoice && isOverdue(invoice, today) ? daysBetween(invoice.dueDate ?? invoice.date, today) : 0;
    const stateName = state === "corrective" || state === "cancelled" ? t(state) : state && words.value(state);
    const [icon, tint, tone] = lateDays > 0 ? LOOKS.overdue : LOOKS[state ?? "draft"];
    return {
      icon,
      tint,
      tone,
      name: invoice?.number ?? words.entity("invoiceDraft"),
      stateName: lateDays > 0 ? t("late", { count: lateDays }) : stateName,
      owed: invoice && isUnpaid(invoice) ? outstandingOn(invoice) : total,
    };
  };
}

export const BillRow = ({
  bill,
  clientName,
  opens = "Invoice",
}: {
  bill: Bill;
  clientName?: string | undefined;
  opens?: "Invoice" | "Payment";
}) => {
  const t = useTexts(TEXTS);
  const words = useWords();
  const dayName = useDayName();
  const { timeZone } = useClinic().clinic;
  const { open } = useNavigate();
  const { id, clientId, total, at } = bill;
  const { icon, tint, tone, name, stateName, owed } = useBillFacts()(bill);
  const left = owed !== total && t("left", { amount: words.format.money(owed) });
  const isLate = tone === "alarm";
  // Beside its number there is room for the day or the state. One that is simply waiting to be paid shows its day.
  const day = dayName(dayOf(at, timeZone));
  const standing = clientName ? left || (tone === "info" ? day : stateName) : dotted(!isLate && day, left || stateName);
  return (
    <ListRow
      icon={icon}
      iconTint={tint}
      title={clientName ?? name}
      detail={dotted(clientName && name, standing)}
      detailColour={isLate ? "alarm-deep" : "muted"}
      amount={words.format.money(total)}
      onPress={() => open(opens, { clientId, invoiceId: id })}
    />
  );
};
