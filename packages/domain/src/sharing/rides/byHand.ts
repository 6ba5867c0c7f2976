import { z } from "zod";
import * as field from "../../common/fields";
import { parseOrRefuse, refuse } from "../../common/refusal";
import { type Day, instantAt } from "../../common/time";
import { create, type Write } from "../../model/writes";
import { FASTEST_HORSE, LONGEST_ROUTE_S } from "./limits";

const typedRoute = z.object({
  date: field.day,
  minutes: field.integer(1, LONGEST_ROUTE_S / 60),
  kilometres: field.number(2, 0.01, 1000),
});

/** A route with no track and no gaits, for when the location is denied or the phone stayed in the tack room. */
export function routeByHand(horseId: string, typed: z.input<typeof typedRoute>, today: Day, timeZone: string): Write {
  const { date, minutes, kilometres } = parseOrRefuse(typedRoute, typed);
  const [durationS, distanceM] = [minutes * 60, Math.round(kilometres * 1000)];
  if (date > today) refuse("future_date", "date");
  if (distanceM > durationS * FASTEST_HORSE) refuse("route_too_fast", "kilometres");
  return create("route", { horseId, at: instantAt(date, "12:00", timeZone), durationS, distanceM });
}
