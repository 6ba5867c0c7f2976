import { expiresSoon, isExpired } from "@equine/domain/kit/stock/stock";
import type { Stored } from "@equine/domain/model/entities";
import { Pill } from "@/components/commons/Pill";
import { useToday } from "@/hooks/useToday";
import { useTexts } from "@/hooks/useWords";

const TEXTS = { expired: ["Caducado", "Expired"], soon: ["Caduca pronto", "Expires soon"] } as const;

export const ExpiryPill = ({ item }: { item: Stored<"kitItem"> }) => {
  const t = useTexts(TEXTS);
  const today = useToday();
  if (item.qty === 0 || !expiresSoon(item, today)) return null;
  return isExpired(item, today) ? <Pill tone="alarm" label={t("expired")} /> : <Pill tone="watch" label={t("soon")} />;
};
