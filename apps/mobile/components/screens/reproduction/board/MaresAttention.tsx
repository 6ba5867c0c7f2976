import { dayOf } from "@equine/domain/common/time";
import { dotted } from "@equine/domain/language/formats";
import { holds } from "@equine/domain/model/roles";
import { eventsLackingOutcome, openSemenOrders } from "@equine/domain/reproduction/queries";
import { TotalTile } from "@/components/commons/figures/TotalTile";
import { Icon } from "@/components/commons/Icon";
import { ListRow } from "@/components/commons/lists/ListRow";
import { useClinic } from "@/context/clinic";
import { useNavigate } from "@/hooks/useNavigate";
import { useRecords } from "@/hooks/useRecords";
import { useToday } from "@/hooks/useToday";
import { useTexts } from "@/hooks/useWords";
import { OrderRow } from "../bank/OrderRow";
import { EventRow } from "../mares/EventRow";
import { useBoard } from "../useBreeding";
import { useMareFacts } from "./MareCard";

const TEXTS = {
  due: ["Yeguas por ver", "Mares to see"],
  of: ["de {{count}} en seguimiento", "of {{count}} followed"],
  ovulating_one: ["{{count}} yegua a punto de ovular", "{{count}} mare about to ovulate"],
  ovulating_other: ["{{count}} yeguas a punto de ovular", "{{count}} mares about to ovulate"],
} as const;

const MOST_NAMED = 4;

export const MaresTotal = () => {
  const t = useTexts(TEXTS);
  const { viewer } = useClinic();
  const { openSection } = useNavigate();
  const rows = useBoard() ?? [];
  if (rows.length === 0 || !holds(viewer, ["breeding"])) return null;
  return (
    <TotalTile
      tint="lilac"
      label={t("due")}
      figure={String(rows.filter(({ due }) => due).length)}
      detail={t("of", { count: rows.length })}
      onPress={() => openSection("Breeding")}
    />
  );
};

/** Twins, newborns, mares about to ovulate and semen to order, none of which can wait until tomorrow. */
export const UrgentMares = () => {
  const t = useTexts(TEXTS);
  const { viewer, clinic } = useClinic();
  const { openSection } = useNavigate();
  const facts = useMareFacts();
  const today = useToday();
  const rows = useBoard() ?? [];
  const orders = useRecords(openSemenOrders) ?? [];
  if (!holds(viewer, ["breeding"])) return null;
  const ovulating = rows.filter(({ urgency }) => urgency === "ovulating").map(({ mare }) => mare.name);
  return (
    <>
      {rows
        .filter(({ urgency }) => urgency === "twins" || urgency === "newbornWatch")
        .map((row) => (
          <ListRow
            key={row.mare.id}
            tint="alarm-wash"
            icon="alert-outline"
            iconTint="white"
            title={dotted(row.mare.name, facts.pill(row)?.label)}
            detail={dotted(facts.next(row)?.what, facts.next(row)?.when)}
            end={<Icon name="chevron-right" />}
            onPress={() => facts.open(row)}
          />
        ))}
      {ovulating.length > 0 && (
        <ListRow
          tint="lilac"
          icon="horse"
          iconTint="white"
          title={t("ovulating", { count: ovulating.length })}
          detail={ovulating.slice(0, MOST_NAMED).join(", ") + (ovulating.length > MOST_NAMED ? "…" : "")}
          end={<Icon name="chevron-right" />}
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

/** Breeding records that do not say how they came out. */
export const MaresAttention = () => {
  const { viewer } = useClinic();
  const unsaid = useRecords(eventsLackingOutcome) ?? [];
  if (!holds(viewer, ["breeding"])) return null;
  return unsaid.map(({ event, mare }) => <EventRow key={event.id} record={event} mareName={mare?.name} />);
};
