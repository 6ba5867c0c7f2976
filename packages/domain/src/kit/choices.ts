// The closed lists of the kit's records.
import { CLINICIANS, type Grant } from "../model/roles";

export const KIT_USERS: readonly Grant[] = ["kit", ...CLINICIANS];

export const UNITS = ["millilitres", "grams", "doses", "tablets", "sachets", "units"] as const;
/** The European Medicines Agency's categories, from first choice (D) to avoid (A). */
export const ANTIBIOTIC_CLASSES = ["not_antibiotic", "ema_d", "ema_c", "ema_b", "ema_a", "ema_unchecked"] as const;
export const COMPETITION_CLASSES = ["fei_unchecked", "fei_unlisted", "fei_controlled", "fei_banned"] as const;
export const FOOD_CLASSES = ["food_unchecked", "food_allowed", "food_essential", "food_barred"] as const;
export const ANTIBIOTIC_USES = ["therapeutic", "prophylactic", "metaphylactic"] as const;
export const SUPPLIES = ["from_pharmacy", "from_kit", "from_leftovers"] as const;

export const INWARD_REASONS = ["in", "count_up", "transfer_in", "undo_out"] as const;
export const MOVEMENT_REASONS = [
  ...INWARD_REASONS,
  "use",
  "handed_over",
  "waste",
  "count_down",
  "transfer_out",
  "undo_in",
] as const;

export const isAntibiotic = ({ antibioticClass }: { antibioticClass: string }): boolean =>
  antibioticClass !== "not_antibiotic";

/** Antibiotics, and also medicines against protozoa, fungi and viruses. */
export const isAntimicrobial = (label: { antibioticClass: string; antimicrobial?: boolean | undefined }): boolean =>
  isAntibiotic(label) || Boolean(label.antimicrobial);

/** No category A antibiotic has a label for horses, so its prescription is always exceptional. */
export const isExceptional = ({ offLabel, antibioticClass }: { offLabel: boolean; antibioticClass: string }): boolean =>
  offLabel || antibioticClass === "ema_a";

/** Whether a prescription can still change. */
export const isUnissued = ({ status }: { status: string }): boolean => status === "draft" || status === "failed";
