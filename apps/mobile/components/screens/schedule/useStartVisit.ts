import { monthOf } from "@equine/domain/common/time";
import type { Stored } from "@equine/domain/model/entities";
import { isOpen, membersOf, type Stop, stopsDuring } from "@equine/domain/schedule/stops";
import { startUnbookedVisit, startVisit } from "@equine/domain/schedule/visits";
import { useClinic } from "@/context/clinic";
import { useNavigate } from "@/hooks/useNavigate";
import { rightNow, useToday } from "@/hooks/useToday";

export function useStartVisit() {
  const { store, clinic } = useClinic();
  const { open } = useNavigate();
  const today = useToday();
  const show = ({ visitId, start }: Pick<Stop, "visitId" | "start">) =>
    open("Visit", { month: monthOf(start), visitId });

  async function start(stop: Stop) {
    if (stop.status === "scheduled") await store.save((read) => startVisit(read, stop, rightNow()));
    show(stop);
  }

  /** Takes up an open stop of today with any of these horses, so that the same visit is not made twice. */
  async function startAt(horses: readonly Stored<"horse">[]) {
    const stops = await stopsDuring(store, today, 1, clinic.timeZone);
    const booked = stops.find(
      (stop) => isOpen(stop) && membersOf(stop).some(({ horseId }) => horses.some(({ id }) => id === horseId)),
    );
    if (booked) return start(booked);
    const now = rightNow();
    const { visitId, writes } = startUnbookedVisit(horses, now);
    await store.save(writes);
    show({ visitId, start: now });
  }

  return { show, start, startAt, startFor: (horse: Stored<"horse">) => startAt([horse]) };
}
