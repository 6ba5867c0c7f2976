import { z } from "zod";
import * as field from "../common/fields";
import { declareEntity, horseAudience } from "../model/declaration";
import { horseGroup } from "../model/groups";
import { CLINICIANS, FREE_ROLES, type Grant } from "../model/roles";
import { feedRows } from "./feeding/rows";
import { GAITS } from "./rides/gaits";
import { LONGEST_ROUTE_S, MOST_POINTS, routeGroup } from "./rides/limits";

const FEEDERS: readonly Grant[] = [...CLINICIANS, "caretaker"];
const RIDERS: readonly Grant[] = [...CLINICIANS, ...FREE_ROLES];

export const feedingBoard = declareEntity(
  {
    fields: {
      horseId: field.id,
      rows: feedRows,
    },
    derived: { updatedBy: field.id, updatedByName: field.text().optional(), updatedAt: field.instant },
  },
  {
    read: [...FEEDERS, "owner"],
    write: FEEDERS,
    deletable: true,
    references: { horseId: "horse" },
    audience: horseAudience,
  },
);

const seconds = z.number().min(0).max(LONGEST_ROUTE_S);
const byGait = (measure: z.ZodNumber) => z.strictObject({ walk: measure, trot: measure, canter: measure });
const metres = z.number().min(0).max(1_000_000);
const speed = z.number().min(0).max(100);

const figures = {
  horseId: field.id,
  riderId: field.id,
  at: field.instant,
  durationS: seconds,
  /** Absent when there was no GPS fix, which is not the same as standing still. */
  distanceM: metres.optional(),
  gaitSeconds: byGait(seconds).optional(),
  gaitMetres: byGait(metres).optional(),
  topSpeed: speed.optional(),
};

/** A track shows where the horse lived and who rode it, which is not for its next owners to know. */
const derived = { beforeSale: z.literal(true).optional() };
const rideAudience = (ride: { horseId: string; beforeSale?: true }) => (ride.beforeSale ? {} : horseAudience(ride));

const point = z.strictObject({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
  /** Milliseconds since 1970, or an instant. */
  t: z.union([z.number().min(0).max(7e12), field.instant]),
  speed: speed.nullish(),
  gait: z.enum(GAITS).optional(),
  /** It begins a new segment: the way to it was not ridden. */
  resumes: z.literal(true).optional(),
});

/** A track can weigh a megabyte, so each is a group of its own, read only when it is opened. */
export const route = declareEntity(
  { fields: { ...figures, points: z.array(point).max(MOST_POINTS).default([]) }, derived },
  {
    read: RIDERS,
    write: RIDERS,
    editable: ["horseId"],
    deletable: true,
    references: { horseId: "horse" },
    audience: rideAudience,
    groups: ({ id }) => [routeGroup(id)],
  },
);

/** A route without its track, for lists. It has the route's id. */
export const routeSummary = declareEntity(
  { fields: { ...figures, riderName: field.text().optional() }, derived },
  {
    read: RIDERS,
    write: "server",
    references: { horseId: "horse" },
    audience: rideAudience,
    groups: ({ horseId }) => [horseGroup(horseId)],
  },
);
