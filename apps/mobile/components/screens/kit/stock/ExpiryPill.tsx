import { expiresSoon, isExpired } from "@equine/domain/kit/stock/stock";
import type { Stored } from "@equine/domain/model/entities";
import { Pill, type PillProps } from "@/components/commons/Pill";
import { useToday } from "@/hooks/useToday";
import { useTexts } from "@/hooks/useWords";

const TEXTS = { expired: ["Caducado", "Expired"], soon: ["Caduca pronto", "Expires soon"] } as const;

/** Gives the warning that a batch's expiry calls for, if any. */
export function useExpiryPill() {
  const t = useTexts(TEXTS);
  const today = useToday();
  return (item: Stored<"kitItem">): PillProps | false =>
    item.qty !== 0 &&
    expiresSoon(item, today) &&
    (isExpired(item, today) ? { tone: "alarm", label: t("expired") } : { tone: "watch", label: t("soon") });
}

export const ExpiryPill = ({ item }: { item: Stored<"kitItem"> }) => {
  const pill = useExpiryPill()(item);
  return pill && <Pill {...pill} />;
};
