import { derivedId } from "../common/ids";
import { addDays, type Day } from "../common/time";

export const statusId = (mareId: string): string => derivedId("mareStatus", mareId);

/** The catalogue's services that an event may be charged besides its own. */
export const EXTRAS = ["lavage", "caslick", "twinReduction"] as const;
export type Extra = (typeof EXTRAS)[number];

export const chargeLineId = (eventId: string, extra?: Extra): string =>
  derivedId("breeding-charge", eventId, ...(extra ? [extra] : []));

/**
 * A foaling's id is derived from the mare and the year, so two phones agree on it even if they disagree about the day.
 * The year turns in September, far from the foaling season. `attempt` tells apart two foalings in one year.
 */
export const foalingId = (mareId: string, day: Day, attempt = 0): string =>
  derivedId("foaling", mareId, addDays(day, 122).slice(0, 4), String(attempt));
