// A barred substance keeps a horse out of the food chain for as long as the dose stands.
import { consequence, type Transition } from "../../model/consequences";
import { horseGroup } from "../../model/groups";
import type { Reader, Rules } from "../../model/rules";
import { update } from "../../model/writes";
import { isBarredFromFood } from "../products/medicine";
import type { Treatment } from "./dose";

async function isBarred(read: Reader, { productId = "", exclusionSigned }: Treatment): Promise<boolean> {
  const product = await read.get("product", productId);
  return product ? isBarredFromFood(product) : Boolean(exclusionSigned);
}

async function excluding(read: Reader, dose: Treatment) {
  const horse = (await isBarred(read, dose)) && (await read.get("horse", dose.horseId));
  if (!horse || horse.foodChain === "excluded") return [];
  return [update("horse", horse, { foodChain: "excluded", foodChainBeforeDose: horse.foodChain })];
}

async function lifting(read: Reader, undone: Treatment) {
  const horse = await read.get("horse", undone.horseId);
  if (!horse?.foodChainBeforeDose || !(undone.exclusionSigned || (await isBarred(read, undone)))) return [];
  const group = horseGroup(horse.id);
  for (const other of await read.list("treatment", group)) if (await isBarred(read, other)) return [];
  const isSignedByOwner = (await read.list("document", group)).some(
    ({ templateKey, status }) => templateKey === "food_chain" && status === "signed",
  );
  const foodChain = isSignedByOwner ? "excluded" : horse.foodChainBeforeDose;
  return [update("horse", horse, { foodChain, foodChainBeforeDose: null })];
}

export const excludeFromFoodChain = consequence({
  writes: ["horse"],
  async run({ previous, next }: Transition<"treatment">, { read }) {
    if (previous?.horseId === next?.horseId && previous?.productId === next?.productId) return [];
    return [...(previous ? await lifting(read, previous) : []), ...(next ? await excluding(read, next) : [])];
  },
});

/** A status that somebody entered is a reason of its own, even if a dose on another device had already set it. */
export const foodChainRules: Rules<"horse"> = {
  check: (_next, _previous, _context, given) => ("foodChain" in given ? { foodChainBeforeDose: null } : undefined),
};

/** An exclusion cannot be reversed, so revoking the paper does not lift it. */
const excludeOnSignature = consequence({
  writes: ["horse"],
  async run({ previous, next }: Transition<"document">, { read }) {
    const isSigned = next?.templateKey === "food_chain" && next.status === "signed" && previous?.status !== "signed";
    const horse = isSigned && (await read.get("horse", next.horseId));
    return horse ? [update("horse", horse, { foodChain: "excluded", foodChainBeforeDose: null })] : [];
  },
});

export const signedExclusionRules: Rules<"document"> = { consequences: { excludeOnSignature } };
