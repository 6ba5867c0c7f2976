import type { BoardRow } from "@equine/domain/reproduction/board";
import { isHourCheck, isPregnancyCheck } from "@equine/domain/reproduction/plan";
import type { Destination } from "@/hooks/useNavigate";

/** The screen on which a mare's next step is done. */
export function nextEntry({ mare, next, due, phase, summary }: BoardRow): Destination {
  const horseId = mare.id;
  const task = due ? next?.task : undefined;
  if (!task) return ["Horse", { horseId, tab: "reproduction" }];
  if (summary.last.kind === "foaling" && (isHourCheck(task) || task === "newborn")) {
    return ["Birth", { horseId, eventId: summary.last.id }];
  }
  if (isPregnancyCheck(task)) return ["BreedingEntry", { horseId, kind: "pregnancyCheck" }];
  if (task === "flushDue") return ["BreedingEntry", { horseId, kind: "flush" }];
  if (task === "nextScan" || task === "foalHeat") {
    return ["BreedingEntry", { horseId, kind: phase === "pregnant" ? "pregnancyCheck" : "cycle" }];
  }
  return ["Horse", { horseId: next?.horseId ?? horseId, tab: "reproduction" }];
}
