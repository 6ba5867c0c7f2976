import { quoteReference } from "@equine/domain/billing/quotes/quotes";
import { dayOf } from "@equine/domain/common/time";
import { dotted } from "@equine/domain/language/formats";
import type { Stored } from "@equine/domain/model/entities";
import { ListRow } from "@/components/commons/lists/ListRow";
import { useClinic } from "@/context/clinic";
import { useDayName } from "@/hooks/useDayName";
import { useNavigate } from "@/hooks/useNavigate";
import { useTexts, useWords } from "@/hooks/useWords";

/** The vocabulary shares these words with other records, whose gender in Spanish may differ. */
export const QUOTE_STATUSES = {
  draft: ["Borrador", "Draft"],
  sent: ["Enviado", "Sent"],
  approved: ["Aprobado", "Approved"],
  rejected: ["Rechazado", "Rejected"],
  invoiced: ["Facturado", "Invoiced"],
} as const;

const LOOKS = {
  draft: ["pencil-outline", "ground"],
  sent: ["send-outline", "butter"],
  approved: ["thumb-up-outline", "mint"],
  rejected: ["thumb-down-outline", "alarm-wash"],
  invoiced: ["check", "powder"],
} as const;

export const QuoteRow = ({ quote, title }: { quote: Stored<"quote">; title?: string }) => {
  const words = useWords();
  const statusName = useTexts(QUOTE_STATUSES);
  const dayName = useDayName();
  const { timeZone } = useClinic().clinic;
  const { open } = useNavigate();
  const { id, clientId, status, total, at } = quote;
  const [icon, tint] = LOOKS[status];
  return (
    <ListRow
      icon={icon}
      iconTint={tint}
      title={title ?? words.entity("quote")}
      detail={dotted(quoteReference(quote), dayName(dayOf(at, timeZone)), statusName(status))}
      amount={words.format.money(total)}
      onPress={() => open("Quote", { clientId, quoteId: id })}
    />
  );
};
