import { derivedId } from "../common/ids";
import { addDays, type Day } from "../common/time";

export const statusId = (mareId: string): string => derivedId("mareStatus", mareId);

/** The catalogue's services that an event may be charged besides its own. */
export const EXTRAS = ["lavage", "caslick", "twinReduction"] as const;
export type Extra = (typeof EXTRAS)[number];

export const chargeLineId = (eventId: string, extra?: Extra): string =>
  derivedId("breeding-charge", eventId, ...(extra ? [extra] : []));

/**
 * The same on every phone, even if they disagree about the day. The year turns in September, far from the foaling
 * season; `attempt` tells apart the rare two foalings in one such year.
 */
export const foalingId = (mareId: string, day: Day, attempt = 0): string =>
  derivedId("foaling", mareId, addDays(day, 122).slice(0, 4), String(attempt));
