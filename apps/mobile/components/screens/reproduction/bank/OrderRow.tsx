import { dotted } from "@equine/domain/language/formats";
import type { Stored } from "@equine/domain/model/entities";
import { ListRow } from "@/components/commons/lists/ListRow";
import { useDayName } from "@/hooks/useDayName";
import { useMayOpen, useNavigate } from "@/hooks/useNavigate";
import { useRecords } from "@/hooks/useRecords";
import { useWords } from "@/hooks/useWords";
import { useBreedingWords } from "../useBreeding";

export const OrderRow = ({ order }: { order: Stored<"semenOrder"> }) => {
  const words = useWords();
  const { when } = useBreedingWords();
  const dayName = useDayName();
  const { open } = useNavigate();
  const { horseId, status } = order;
  const mare = useRecords((read) => read.get("horse", horseId), [horseId]);
  const deadline =
    status === "to_order"
      ? `${words.field("orderBy")}: ${when(order.orderBy)}`
      : `${words.field("arrivesOn")}: ${dayName(order.arrivesOn)}`;
  return (
    <ListRow
      icon="truck-fast-outline"
      iconTint="ice"
      title={`${mare?.name ?? ""} × ${order.stallionName}`}
      detail={dotted(order.semenCentre, deadline)}
      pill={{ label: words.value(status), tone: status === "to_order" ? "watch" : "info" }}
      onPress={useMayOpen()("SemenOrderForm") && (() => open("SemenOrderForm", { horseId, orderId: order.id }))}
    />
  );
};
