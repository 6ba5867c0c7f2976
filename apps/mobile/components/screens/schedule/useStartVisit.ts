import { monthOf } from "@equine/domain/common/time";
import type { Stored } from "@equine/domain/model/entities";
import { type Stop, stopsDuring } from "@equine/domain/schedule/stops";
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

  /** Takes up the horse's open stop of today, if it has one, so that the same visit is not made twice. */
  async function startFor(horse: Stored<"horse">) {
    const stops = await stopsDuring(store, today, 1, clinic.timeZone);
    const booked = stops.find(
      ({ status, appointments }) =>
        (status === "scheduled" || status === "in_progress") &&
        appointments.some(({ horseId }) => horseId === horse.id),
    );
    if (booked) return start(booked);
    const now = rightNow();
    const { visitId, writes } = startUnbookedVisit(horse, now);
    await store.save(writes);
    show({ visitId, start: now });
  }

  return { show, start, startFor };
}
