import type { Bill } from "@equine/domain/billing/bills";
import { dayOf } from "@equine/domain/common/time";
import { dotted } from "@equine/domain/language/formats";
import { ListRow } from "@/components/commons/ListRow";
import { useClinic } from "@/context/clinic";
import { useDayName } from "@/hooks/useDayName";
import { useNavigate } from "@/hooks/useNavigate";
import { useWords } from "@/hooks/useWords";

const LOOKS = {
  draft: ["cloud-off-outline", "butter"],
  issued: ["file-document-outline", "powder"],
  partial: ["circle-half-full", "butter"],
  paid: ["check", "mint"],
  cancelled: ["close", "ground"],
} as const;

export const BillRow = ({
  bill: { id, clientId, total, at, invoice },
  clientName,
}: {
  bill: Bill;
  clientName?: string;
}) => {
  const words = useWords();
  const dayName = useDayName();
  const { timeZone } = useClinic().clinic;
  const { open } = useNavigate();
  const [icon, tint] = LOOKS[invoice?.status ?? "draft"];
  const name = invoice?.number ?? words.entity("invoiceDraft");
  return (
    <ListRow
      icon={icon}
      iconTint={tint}
      title={clientName ?? name}
      detail={dotted(clientName && name, dayName(dayOf(at, timeZone)), invoice && words.value(invoice.status))}
      amount={words.format.money(total)}
      onPress={() => open("Invoice", { clientId, invoiceId: id })}
    />
  );
};
