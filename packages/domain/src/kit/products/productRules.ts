import { refuse } from "../../common/refusal";
import type { Stored } from "../../model/entities";
import type { Reader, Rules } from "../../model/rules";
import { batchesOf, treatmentsWith } from "../stock/batches";
import { spreadProductCorrection } from "../stock/stockRules";
import { classesBySubstance } from "./starterProducts";

/** Stock and doses are bare numbers in the product's unit, so another unit would change what they mean. */
async function requireNothingMeasured(read: Reader, { id, name }: Stored<"product">): Promise<void> {
  const batches = await batchesOf(read, id);
  if (batches.some(({ qty }) => qty > 0) || (await treatmentsWith(read, batches)).length > 0)
    refuse("unit_in_use", "unit", { drug: name });
}

export const productRules: Rules<"product"> = {
  async check(next, previous, { read }) {
    if (!previous)
      return next.foodClass === "food_unchecked"
        ? { foodClass: classesBySubstance(next).foodClass ?? next.foodClass }
        : {};
    if (next.unit === previous.unit) return {};
    if (!previous.unitAssumed) await requireNothingMeasured(read, previous);
    return { unitAssumed: null };
  },
  consequences: { spreadProductCorrection },
};
