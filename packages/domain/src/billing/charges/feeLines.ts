import { starterItemId } from "../../clinic/starterCatalog";
import type { Stored } from "../../model/entities";

/** What a stop costs, whichever horses are seen. */
export const FEE_KEYS = ["callOut", "mileage", "outOfHours"] as const;

// A history asks this of each of its lines, and deriving an id takes a hash.
const feeItemIds = new Map<string, string[]>();

/** Whether a line is a fee and not clinical work. It needs no catalogue, which an owner cannot read. */
export function isFeeLine({ fee, clinicId, catalogItemId = "" }: Stored<"serviceLine">): boolean {
  if (!feeItemIds.has(clinicId))
    feeItemIds.set(
      clinicId,
      FEE_KEYS.map((key) => starterItemId(clinicId, key)),
    );
  return fee !== undefined || feeItemIds.get(clinicId)!.includes(catalogItemId);
}
