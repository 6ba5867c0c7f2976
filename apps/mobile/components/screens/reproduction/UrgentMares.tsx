import { dayOf } from "@equine/domain/common/time";
import { OPEN_ORDERS } from "@equine/domain/reproduction/groups";
import { holds } from "@equine/domain/team/roles";
import { ListRow } from "@/components/commons/ListRow";
import { useClinic } from "@/context/clinic";
import { useNavigate } from "@/hooks/useNavigate";
import { useRecords } from "@/hooks/useRecords";
import { useToday } from "@/hooks/useToday";
import { useTexts } from "@/hooks/useWords";
import { MareCard } from "./MareCard";
import { OrderRow } from "./OrderRow";
import { useBoard } from "./useBreeding";

const TEXTS = {
  ovulating_one: ["{{count}} yegua a punto de ovular", "{{count}} mare about to ovulate"],
  ovulating_other: ["{{count}} yeguas a punto de ovular", "{{count}} mares about to ovulate"],
} as const;

export const UrgentMares = () => {
  const t = useTexts(TEXTS);
  const { viewer, clinic } = useClinic();
  const { openSection } = useNavigate();
  const today = useToday();
  const rows = useBoard() ?? [];
  const orders = useRecords((read) => read.list("semenOrder", OPEN_ORDERS)) ?? [];
  if (!holds(viewer, ["breeding"])) return null;
  const count = rows.filter(({ urgency }) => urgency === "ovulating").length;
  return (
    <>
      {rows
        .filter(({ urgency }) => urgency === "twins" || urgency === "newbornWatch")
        .map((row) => (
          <MareCard key={row.mare.id} row={row} />
        ))}
      {count > 0 && (
        <ListRow
          tint="blush"
          icon="horse"
          iconTint="white"
          title={t("ovulating", { count })}
          onPress={() => openSection("Breeding")}
        />
      )}
      {orders
        .filter(({ status, orderBy }) => status === "to_order" && dayOf(orderBy, clinic.timeZone) <= today)
        .map((order) => (
          <OrderRow key={order.id} order={order} />
        ))}
    </>
  );
};
