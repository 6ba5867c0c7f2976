import { isUnpaid } from "@equine/domain/billing/fields";
import type { Bill } from "@equine/domain/billing/invoices/bills";
import { outstandingOn } from "@equine/domain/billing/payments/payments";
import { dayOf } from "@equine/domain/common/time";
import { dotted } from "@equine/domain/language/formats";
import { ListRow } from "@/components/commons/lists/ListRow";
import { useClinic } from "@/context/clinic";
import { useDayName } from "@/hooks/useDayName";
import { useNavigate } from "@/hooks/useNavigate";
import { useTexts, useWords } from "@/hooks/useWords";

const TEXTS = {
  cancelled: ["Anulada", "Cancelled"],
  corrective: ["Rectificativa", "Corrective"],
  left: ["quedan {{amount}}", "{{amount}} left"],
} as const;

const LOOKS = {
  corrective: ["file-undo-outline", "blush"],
  draft: ["cloud-off-outline", "butter"],
  issued: ["file-document-outline", "powder"],
  partial: ["circle-half-full", "butter"],
  paid: ["check", "mint"],
  cancelled: ["close", "ground"],
} as const;

export const BillRow = ({
  bill: { id, clientId, total, at, invoice },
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
  const state = invoice?.corrects ? "corrective" : invoice?.status;
  const stateName = state === "corrective" || state === "cancelled" ? t(state) : state && words.value(state);
  const [icon, tint] = LOOKS[state ?? "draft"];
  const name = invoice?.number ?? words.entity("invoiceDraft");
  const owed = invoice && isUnpaid(invoice) ? outstandingOn(invoice) : total;
  const left = owed !== total && t("left", { amount: words.format.money(owed) });
  return (
    <ListRow
      icon={icon}
      iconTint={tint}
      title={clientName ?? name}
      detail={dotted(clientName && name, dayName(dayOf(at, timeZone)), left || stateName)}
      amount={words.format.money(total)}
      onPress={() => open(opens, { clientId, invoiceId: id })}
    />
  );
};
