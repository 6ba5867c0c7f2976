import { starterItemId } from "@equine/domain/clinic/starterCatalog";
import { type BoardRow, eventKindOf } from "@equine/domain/reproduction/board/board";
import { SERVICE_OF_TASK, type Step } from "@equine/domain/reproduction/board/plan";
import { isHourCheck } from "@equine/domain/reproduction/foals/firstHours";
import type { Destination } from "@/hooks/useNavigate";

export const breedingTabOf = (horseId: string): Destination => ["Horse", { horseId, tab: "reproduction" }];

/** The screen on which a step is done. */
export function entryFor({ mare, phase, summary }: BoardRow, { task, horseId }: Step): Destination {
  if (summary.last.kind === "foaling" && (isHourCheck(task) || task === "newborn")) {
    return ["Birth", { horseId: mare.id, eventId: summary.last.id }];
  }
  const [kind, service] = [eventKindOf(task, phase), SERVICE_OF_TASK[task]];
  if (kind) return ["BreedingEntry", { horseId, kind }];
  if (service) return ["Service", { horseId, itemId: starterItemId(mare.clinicId, service) }];
  return breedingTabOf(horseId);
}

/** Her next step if it is due, and otherwise her record. */
export const nextEntry = (row: BoardRow): Destination =>
  row.due && row.next ? entryFor(row, row.next) : breedingTabOf(row.mare.id);
