import { refuse } from "../common/refusal";
import type { RuleBook } from "../model/rules";
import { doseLineRules, doseMovementRules } from "./giving/doors";
import { foodChainRules } from "./giving/foodChain";
import { treatmentRules } from "./giving/treatmentRules";
import { prescriptionRules } from "./prescriptions/prescriptionRules";
import { prescriberId } from "./prescriptions/prescriptions";
import { kitCountRules, kitItemRules, kitMovementRules, spreadProductCorrection } from "./stock/stockRules";

export const kitRules: RuleBook = {
  product: { consequences: { spreadProductCorrection } },
  kitItem: kitItemRules,
  kitMovement: kitMovementRules,
  kitCount: kitCountRules,
  prescription: prescriptionRules,
  prescriber: {
    check({ id, userId }, _, { viewer, clinic }) {
      if (userId !== viewer.userId || id !== prescriberId(clinic.id, userId)) refuse("forbidden");
    },
  },
};

export const doseRules: RuleBook = {
  treatment: treatmentRules,
  kitMovement: doseMovementRules,
  serviceLine: doseLineRules,
  horse: foodChainRules,
};
