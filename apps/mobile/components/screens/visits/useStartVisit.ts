import { monthOf } from "@equine/domain/common/time";
import type { Stored } from "@equine/domain/model/entities";
import type { Stop } from "@equine/domain/schedule/stops";
import { startVisit, visitHorses } from "@equine/domain/visits/starting";
import { useClinic } from "@/context/clinic";
import { useNavigate } from "@/hooks/useNavigate";
import { rightNow } from "@/hooks/useToday";

export function useStartVisit() {
  const { store, clinic, viewer } = useClinic();
  const { open } = useNavigate();
  const { timeZone } = clinic;
  const show = ({ visitId, start }: Pick<Stop, "visitId" | "start">) =>
    open("Visit", { month: monthOf(start), visitId });

  /** For a stop of today. */
  async function start(stop: Stop) {
    if (stop.status === "scheduled") await store.save((read) => startVisit(read, stop, rightNow(), timeZone));
    show(stop);
  }

  async function startAt(horses: readonly Stored<"horse">[]) {
    const visit = await visitHorses(store, horses, { now: rightNow(), timeZone, userId: viewer.userId });
    if (visit.writes.length > 0) await store.save(visit.writes);
    show(visit);
  }

  return { show, start, startAt, startFor: (horse: Stored<"horse">) => startAt([horse]) };
}
