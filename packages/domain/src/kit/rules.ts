import { Refusal, refuse } from "../common/refusal";
import type { RuleBook } from "../model/rules";
import { requirePlausibleSpan } from "./giving/treatmentRules";
import { prescriptionRules } from "./prescriptions/prescriptionRules";
import { prescriberId } from "./prescriptions/prescriptions";
import { clinicalProblem } from "./products/medicine";
import { kitItemRules, kitMovementRules, spreadProductCorrection } from "./stock/stockRules";

export const kitRules: RuleBook = {
  product: { consequences: { spreadProductCorrection } },
  kitItem: kitItemRules,
  kitMovement: kitMovementRules,
  prescription: prescriptionRules,
  prescriber: {
    check({ id, userId }, _, { viewer, clinic }) {
      if (userId !== viewer.userId || id !== prescriberId(clinic.id, userId)) refuse("forbidden");
    },
  },
  treatment: {
    async check(next, previous, context) {
      requirePlausibleSpan(next);
      const product = !previous && next.productId && (await context.read.get("product", next.productId));
      const horse = product && (await context.read.get("horse", next.horseId));
      const problem = product && horse && clinicalProblem(product, horse, next.justification);
      if (!problem) return;
      if (context.moment === "entry") throw new Refusal(problem);
      // The dose was given, so its record stays.
      context.flag(problem);
    },
  },
};
