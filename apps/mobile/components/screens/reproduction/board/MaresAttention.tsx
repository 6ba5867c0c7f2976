import { dayOf } from "@equine/domain/common/time";
import { holds } from "@equine/domain/model/roles";
import { eventsLackingOutcome, openSemenOrders } from "@equine/domain/reproduction/queries";
import { ListRow } from "@/components/commons/lists/ListRow";
import { useClinic } from "@/context/clinic";
import { useNavigate } from "@/hooks/useNavigate";
import { useRecords } from "@/hooks/useRecords";
import { useToday } from "@/hooks/useToday";
import { useTexts } from "@/hooks/useWords";
import { OrderRow } from "../bank/OrderRow";
import { EventRow } from "../mares/EventRow";
import { useBoard } from "../useBreeding";
import { MareCard } from "./MareCard";

const TEXTS = {
  ovulating_one: ["{{count}} yegua a punto de ovular", "{{count}} mare about to ovulate"],
  ovulating_other: ["{{count}} yeguas a punto de ovular", "{{count}} mares about to ovulate"],
} as const;

export const MaresAttention = () => {
  const t = useTexts(TEXTS);
  const { viewer, clinic } = useClinic();
  const { openSection } = useNavigate();
  const today = useToday();
  const rows = useBoard() ?? [];
  const orders = useRecords(openSemenOrders) ?? [];
  const unsaid = useRecords(eventsLackingOutcome) ?? [];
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
      {unsaid.map(({ event, mare }) => (
        <EventRow key={event.id} record={event} mareName={mare?.name} />
      ))}
      {orders
        .filter(({ status, orderBy }) => status === "to_order" && dayOf(orderBy, clinic.timeZone) <= today)
        .map((order) => (
          <OrderRow key={order.id} order={order} />
        ))}
    </>
  );
};
