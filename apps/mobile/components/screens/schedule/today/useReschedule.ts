import { addMinutes, type Instant, wallClock } from "@equine/domain/common/time";
import { daysLater, type Move, movesBack, moveStops, runningLate } from "@equine/domain/schedule/rescheduling";
import { type Stop, stopsDuring } from "@equine/domain/schedule/stops";
import { useClinic } from "@/context/clinic";
import { useTexts, useWords } from "@/hooks/useWords";
import { showDone } from "@/services/toasts";

const TEXTS = {
  moved_one: ["Cita movida: {{when}}.", "Moved to {{when}}."],
  moved_other: ["{{count}} citas movidas.", "{{count}} appointments moved."],
} as const;

/** Every way of moving a stop. None asks first, and each offers to undo. */
export function useReschedule() {
  const t = useTexts(TEXTS);
  const { format } = useWords();
  const { store, clinic, viewer } = useClinic();
  const { timeZone } = clinic;
  const describe = (start: Instant) => {
    const { day, time } = wallClock(start, timeZone);
    return `${format.weekdayAndDay(day)}, ${time}`;
  };
  async function move(moves: Move[]) {
    if (!moves[0]) return;
    await store.save((read) => moveStops(read, moves));
    showDone(t("moved", { count: moves.length, when: describe(moves[0].start) }), () =>
      store.save((read) => moveStops(read, movesBack(moves))),
    );
  }
  return {
    describe,
    to: (stop: Stop, start: Instant) => move([{ stop, start }]),
    anHourLater: (stop: Stop) => move([{ stop, start: addMinutes(stop.start, 60) }]),
    aDayLater: (stop: Stop) => move([{ stop, start: daysLater(stop.start, 1, timeZone) }]),
    async late(stop: Stop, minutes: number) {
      const day = await stopsDuring(store, wallClock(stop.start, timeZone).day, 1, timeZone);
      await move(runningLate(day, stop, minutes, viewer.userId));
    },
  };
}
