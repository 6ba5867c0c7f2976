import { sortBy } from "../common/lists";
import type { Instant } from "../common/time";
import { horseGroup } from "../model/groups";
import type { Reader } from "../model/rules";
import { routeGroup } from "./rides/limits";

/** A route with its points, and the names of its rider and its horse. */
export async function routeWithNames(read: Reader, routeId: string) {
  const route = await read.get("route", routeId, routeGroup(routeId));
  const horseId = route?.horseId ?? "";
  const summary = await read.get("routeSummary", routeId, horseGroup(horseId));
  return { route, riderName: summary?.riderName, horse: (await read.get("horse", horseId))?.name ?? "" };
}

/** The summaries of these horses' routes, newest first. */
export async function routesOfHorses(read: Reader, horseIds: readonly string[]) {
  const lists = await Promise.all(horseIds.map((id) => read.list("routeSummary", horseGroup(id))));
  return sortBy(lists.flat(), ({ at }) => at, "desc");
}

export const findRouteStartedAt = async (read: Reader, horseId: string, start: Instant) =>
  (await routesOfHorses(read, [horseId])).find(({ at }) => at === start);
