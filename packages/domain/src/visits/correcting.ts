// The one correction and the one undo of a service. The rules bring along its doses, protocols, files and fee shares.
import { amendService } from "../billing/charges/serviceEntry";
import { refuse } from "../common/refusal";
import { dayOf, type Instant } from "../common/time";
import { giveMedicines, type MedicineUse } from "../kit/giving/giving";
import type { Stored } from "../model/entities";
import type { Reader } from "../model/rules";
import { asAct, type Patch, remove, type Write } from "../model/writes";
import { momentOn } from "../records/entries";

type Line = Stored<"serviceLine">;
type Correction = Patch<"serviceLine"> & { tier?: number; date?: string; medicines?: readonly MedicineUse[] };

/** Takes the values that changed, as typed. `medicines` are doses to add to the service. `moveEntry` changes its horse. */
export async function correctService(
  read: Reader,
  line: Line,
  { medicines: uses = [], date, ...changes }: Correction,
  now: Instant,
): Promise<Write[]> {
  const { id, horseId, visitId, catalogItemId = "" } = line;
  const { timeZone } = (await read.list("clinic"))[0] ?? refuse("not_found");
  const at = date === undefined ? line.at : momentOn(date, line.at, dayOf(now, timeZone), timeZone);
  const doses = await giveMedicines(read, {
    horseIds: [horseId],
    visitId,
    at,
    uses,
    serviceLineIds: { [horseId]: id },
  });
  // The doses are an act of their own: they were given, even if the correction is refused.
  return [...asAct(doses), ...amendService(line, await read.get("catalogItem", catalogItemId), { ...changes, at })];
}

/** `restore` brings it all back. */
export const undoService = (line: Line): Write[] => [remove("serviceLine", line)];
