// The one correction and the one undo of a service. The rules bring along its doses, protocols, files and fee shares.
import { amendService } from "../billing/charges/serviceEntry";
import { giveMedicines, type MedicineUse } from "../kit/giving/giving";
import type { Stored } from "../model/entities";
import type { Reader } from "../model/rules";
import { asAct, type Patch, remove, type Write } from "../model/writes";

type Line = Stored<"serviceLine">;

/** Takes the values that changed, as typed. `medicines` are doses to add to the service. `moveEntry` changes its horse. */
export async function correctService(
  read: Reader,
  line: Line,
  { medicines: uses = [], ...changes }: Patch<"serviceLine"> & { tier?: number; medicines?: readonly MedicineUse[] },
): Promise<Write[]> {
  const { id, horseId, visitId, at, catalogItemId = "" } = line;
  const doses = await giveMedicines(read, {
    horseIds: [horseId],
    visitId,
    at,
    uses,
    serviceLineIds: { [horseId]: id },
  });
  // The doses are an act of their own: they were given, even if the correction is refused.
  return [...asAct(doses), ...amendService(line, await read.get("catalogItem", catalogItemId), changes)];
}

/** `restore` brings it all back. */
export const undoService = (line: Line): Write[] => [remove("serviceLine", line)];
