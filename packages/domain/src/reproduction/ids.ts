import { derivedId } from "../common/ids";
import { addDays, type Day } from "../common/time";

export const statusId = (mareId: string): string => derivedId("mareStatus", mareId);

export const chargeLineId = (eventId: string): string => derivedId("breeding-charge", eventId);

/**
 * The same on every phone, even if they disagree about the day. The year turns in September, far from the foaling
 * season; `attempt` tells apart the rare two foalings in one such year.
 */
export const foalingId = (mareId: string, day: Day, attempt = 0): string =>
  derivedId("foaling", mareId, addDays(day, 122).slice(0, 4), String(attempt));
