import { dayOf } from "@equine/domain/common/time";
import { dotted } from "@equine/domain/language/formats";
import { dueInWords } from "@equine/domain/schedule/protocols/dueWording";
import { outstandingWork } from "@equine/domain/visits/queries";
import { Icon } from "@/components/commons/Icon";
import { ListRow } from "@/components/commons/lists/ListRow";
import { OwnerNotice } from "@/components/screens/visits/HorseNotices";
import { useStartVisit } from "@/components/screens/visits/useStartVisit";
import { useClinic, useSyncStatus } from "@/context/clinic";
import { useDayName } from "@/hooks/useDayName";
import { useMayOpen, useNavigate } from "@/hooks/useNavigate";
import { useRecords } from "@/hooks/useRecords";
import { useToday } from "@/hooks/useToday";
import { useTexts, useWords } from "@/hooks/useWords";
import { OverruledRows } from "./OverruledRows";
import { summarise } from "./stopSummary";

const TEXTS = {
  conflicts_one: ["1 conflicto espera tu decisión", "1 conflict awaits your decision"],
  conflicts_other: ["{{count}} conflictos esperan tu decisión", "{{count}} conflicts await your decision"],
  scheduled: ["Cita sin hacer", "Missed appointment"],
  in_progress: ["Visita sin terminar", "Unfinished visit"],
  recheck: ["Revisión", "Recheck"],
} as const;

const MOST_STOPS = 4;

/** The rows on Today for work that could be forgotten, such as a visit left open or a vaccination that is due. */
export const Attention = () => {
  const t = useTexts(TEXTS);
  const words = useWords();
  const { timeZone } = useClinic().clinic;
  const { open } = useNavigate();
  const mayOpen = useMayOpen();
  const { show } = useStartVisit();
  const dayName = useDayName();
  const today = useToday();
  const conflicts = useSyncStatus()?.toReview ?? 0;
  const found = useRecords(
    async (read) => {
      const work = await outstandingWork(read, today, timeZone);
      const stops = await Promise.all(work.stops.slice(0, MOST_STOPS).map((stop) => summarise(read, stop, words)));
      return { ...work, stops };
    },
    [today, words.language],
  );
  if (!found) return null;
  const { stops, ownerless, due } = found;
  const end = <Icon name="chevron-right" />;
  return (
    <>
      {conflicts > 0 && (
        <ListRow
          tint="alarm-wash"
          icon="cloud-alert-outline"
          iconTint="white"
          title={t("conflicts", { count: conflicts })}
          end={end}
          onPress={() => open("Review")}
        />
      )}
      <OverruledRows />
      {ownerless.slice(0, MOST_STOPS).map((horse) => (
        <OwnerNotice key={horse.id} horse={horse} />
      ))}
      {due.length > 0 && mayOpen("DueProtocols") && (
        <ListRow
          icon="shield-alert-outline"
          iconTint="butter"
          title={dueInWords(due, today, words.language)}
          end={end}
          onPress={() => open("DueProtocols")}
        />
      )}
      {stops.map((stop) => {
        const day = dayOf(stop.start, timeZone);
        const kind = day > today ? "recheck" : stop.status === "in_progress" ? "in_progress" : "scheduled";
        return (
          <ListRow
            key={stop.visitId}
            icon="calendar-alert"
            title={t(kind)}
            detail={dotted(stop.title, dayName(day), kind !== "recheck" && stop.reason)}
            end={end}
            onPress={() => show(stop)}
          />
        );
      })}
    </>
  );
};
