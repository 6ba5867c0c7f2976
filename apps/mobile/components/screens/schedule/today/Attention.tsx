import { unbilledWork } from "@equine/domain/billing/invoices/drafts";
import { sortBy, unique } from "@equine/domain/common/lists";
import { sumMoney } from "@equine/domain/common/money";
import { addDays, dayOf } from "@equine/domain/common/time";
import { dotted } from "@equine/domain/language/formats";
import { dueProtocols } from "@equine/domain/schedule/protocols/protocols";
import { isOpen, stopsDuring } from "@equine/domain/schedule/stops";
import { ownerlessAt } from "@equine/domain/visits/unknownOwners";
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
import { summarise } from "./stopSummary";

const TEXTS = {
  due_one: ["A 1 caballo le toca una pauta", "1 horse is due a protocol"],
  due_other: ["A {{count}} caballos les toca una pauta", "{{count}} horses are due a protocol"],
  unbilled: ["Trabajo sin facturar", "Work not invoiced"],
  clients_one: ["1 cliente", "1 client"],
  clients_other: ["{{count}} clientes", "{{count}} clients"],
  conflicts_one: ["1 conflicto espera tu decisión", "1 conflict awaits your decision"],
  conflicts_other: ["{{count}} conflictos esperan tu decisión", "{{count}} conflicts await your decision"],
  scheduled: ["Cita sin hacer", "Missed appointment"],
  in_progress: ["Visita sin terminar", "Unfinished visit"],
  recheck: ["Revisión", "Recheck"],
} as const;

const DAYS_BACK = 30;
const RECHECK_DAYS_AHEAD = 3;
const MOST_STOPS = 4;

/** What would otherwise be forgotten. */
export const Attention = () => {
  const t = useTexts(TEXTS);
  const words = useWords();
  const { timeZone } = useClinic().clinic;
  const { open, openSection } = useNavigate();
  const mayOpen = useMayOpen();
  const { show } = useStartVisit();
  const dayName = useDayName();
  const today = useToday();
  const conflicts = useSyncStatus()?.toReview ?? 0;
  const found = useRecords(
    async (read) => {
      const recent = (await stopsDuring(read, addDays(today, -DAYS_BACK), DAYS_BACK + 1, timeZone)).reverse();
      const left = sortBy(
        recent.filter((stop) => isOpen(stop) && dayOf(stop.start, timeZone) < today),
        ({ status }) => Number(status === "scheduled"),
      );
      const rechecks = (await stopsDuring(read, addDays(today, 1), RECHECK_DAYS_AHEAD, timeZone)).filter(
        (stop) => isOpen(stop) && stop.appointments[0].isRecheck,
      );
      return {
        stops: await Promise.all(
          [...left, ...rechecks].slice(0, MOST_STOPS).map((stop) => summarise(read, stop, words)),
        ),
        ownerless: await ownerlessAt(read, recent),
        due: unique((await dueProtocols(read, today)).map(({ horse }) => horse.id)).length,
        unbilled: await unbilledWork(read),
      };
    },
    [today, words.language],
  );
  if (!found) return null;
  const { stops, ownerless, due, unbilled } = found;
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
      {stops.map((stop) => {
        const day = dayOf(stop.start, timeZone);
        const kind = day > today ? "recheck" : stop.status === "in_progress" ? "in_progress" : "scheduled";
        return (
          <ListRow
            key={stop.visitId}
            tint="powder"
            icon="calendar-alert"
            iconTint="white"
            title={t(kind)}
            detail={dotted(stop.title, dayName(day), kind !== "recheck" && stop.reason)}
            end={end}
            onPress={() => show(stop)}
          />
        );
      })}
      {ownerless.slice(0, MOST_STOPS).map((horse) => (
        <OwnerNotice key={horse.id} horse={horse} />
      ))}
      {due > 0 && mayOpen("DueProtocols") && (
        <ListRow
          tint="butter"
          icon="shield-alert-outline"
          iconTint="white"
          title={t("due", { count: due })}
          end={end}
          onPress={() => open("DueProtocols")}
        />
      )}
      {unbilled.length > 0 && mayOpen("Unbilled") && (
        <ListRow
          tint="mint"
          icon="currency-eur"
          iconTint="white"
          title={t("unbilled")}
          detail={dotted(
            t("clients", { count: unbilled.length }),
            words.format.money(sumMoney(unbilled.map(({ total }) => total))),
          )}
          end={end}
          onPress={() => openSection("Billing")}
        />
      )}
    </>
  );
};
