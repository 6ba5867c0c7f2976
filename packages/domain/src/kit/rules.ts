import { refuse } from "../common/refusal";
import type { RuleBook } from "../model/rules";
import { doseLineRules, doseMovementRules } from "./giving/doors";
import { foodChainRules, signedExclusionRules } from "./giving/foodChain";
import { treatmentRules } from "./giving/treatmentRules";
import { readLicence } from "./prescriptions/licence";
import { prescriptionRules } from "./prescriptions/prescriptionRules";
import { prescriberId } from "./prescriptions/prescriptions";
import { productRules } from "./products/productRules";
import { kitCountRules, kitItemRules, kitMovementRules } from "./stock/stockRules";

export const kitRules: RuleBook = {
  product: productRules,
  kitItem: kitItemRules,
  kitMovement: kitMovementRules,
  kitCount: kitCountRules,
  prescription: prescriptionRules,
  prescriber: {
    check({ id, userId, licenceNo }, previous, { viewer, clinic, moment }) {
      if (userId !== viewer.userId || id !== prescriberId(clinic.id, userId)) refuse("forbidden");
      if (!licenceNo || licenceNo === previous?.licenceNo) return {};
      // One that an older app has queued is kept, and is asked for again when a prescription is issued.
      return {
        licenceNo: readLicence(licenceNo) ?? (moment === "entry" ? refuse("invalid_licence", "licenceNo") : licenceNo),
      };
    },
  },
};

export const doseRules: RuleBook = {
  treatment: treatmentRules,
  kitMovement: doseMovementRules,
  serviceLine: doseLineRules,
  horse: foodChainRules,
  document: signedExclusionRules,
};
