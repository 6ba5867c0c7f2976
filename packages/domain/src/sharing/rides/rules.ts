import { refuse } from "../../common/refusal";
import { dayOf, toInstant } from "../../common/time";
import { eventsBefore, ownerHistoryOf } from "../../directory/ownerHistory";
import { consequence, type Transition } from "../../model/consequences";
import type { Stored } from "../../model/entities";
import { horseGroup } from "../../model/groups";
import { isFreeRole, type Viewer } from "../../model/roles";
import type { RuleContext, Rules } from "../../model/rules";
import { create } from "../../model/writes";
import { memberName } from "../members";
import { totalOf } from "./gaits";
import { routeGroup } from "./limits";
import { epochOf } from "./track";

/** Owners, grooms and riders answer for their own routes alone. */
export const mayChangeRoute = (viewer: Viewer, { riderId }: Pick<Stored<"route">, "riderId">): boolean =>
  !isFreeRole(viewer.role) || riderId === viewer.userId;

/** Lists read a route's summary, so that they need not load its track. */
const summariseRoute = consequence({
  writes: ["routeSummary"],
  async run({ id, previous, next }: Transition<"route">, { read }) {
    if (previous) {
      const op = next ? "update" : "delete";
      const payload = { id, horseId: next?.horseId, beforeSale: next?.beforeSale };
      return [{ entity: "routeSummary", op, payload, group: horseGroup(previous.horseId) }];
    }
    const { points: _, ...figures } = next!;
    return [create("routeSummary", { ...figures, riderName: await memberName(read, figures.riderId) })];
  },
});

/** For a route that a sale did not find, because it was on a phone with no signal or had been deleted. */
async function predatesSale({ horseId, at }: Stored<"route">, { server, clinic, isRestoring }: RuleContext) {
  const day = dayOf(at, clinic.timeZone);
  const events = (await server?.list("lifeEvent", horseGroup(horseId))) ?? [];
  // A new ride on the day of the sale may well be the buyer's own.
  return events.some(({ kind, date }) => kind === "horseSold" && (isRestoring ? day <= date : day < date));
}

export const routeRules: Rules<"route"> = {
  defaults({ points = [], gaitSeconds }, { viewer, now }) {
    const [first, last] = [points[0], points.at(-1)].map((point) => point && epochOf(point.t));
    return {
      riderId: viewer.userId,
      at: first ? toInstant(first) : now,
      durationS: gaitSeconds ? totalOf(gaitSeconds) : ((last ?? 0) - (first ?? 0)) / 1000,
    };
  },
  async check(route, previous, context) {
    if (!mayChangeRoute(context.viewer, route)) refuse("forbidden");
    if (route.gaitSeconds && Math.abs(totalOf(route.gaitSeconds) - route.durationS) >= 1)
      refuse("gaits_do_not_sum", "gaitSeconds");
    return !previous && (await predatesSale(route, context)) ? { beforeSale: true } : undefined;
  },
  checkDelete(route, { viewer }) {
    if (!mayChangeRoute(viewer, route)) refuse("forbidden");
  },
  consequences: { summariseRoute },
};

/** A sale marks the horse's routes so far, which the buyer may not see. Undoing it gives them back. */
export const markRoutesBeforeSale = consequence({
  writes: ["route"],
  async run(change: Transition<"lifeEvent">, { read, moment }) {
    // Left to the server, since a device would have to read every track for a change that it does not show.
    const history = moment === "sync" && (await ownerHistoryOf(read, (change.next ?? change.previous)!.horseId));
    if (!history) return [];
    const [was, is] = [eventsBefore(history, change), history.events].map((events) =>
      events.findLast(({ kind }) => kind === "horseSold"),
    );
    if (was?.id === is?.id) return [];
    const isBeforeSale = (at: string) => is !== undefined && (is.id === change.id || at < is.at);
    return (await read.list("routeSummary", horseGroup(history.horse.id)))
      .filter(({ at, beforeSale = false }) => beforeSale !== isBeforeSale(at))
      .map(({ id, beforeSale }) => {
        const payload = { id, beforeSale: beforeSale ? null : true };
        return { entity: "route", op: "update", payload, group: routeGroup(id) };
      });
  },
});
