import { z } from "zod";
import * as field from "../common/fields";
import { declareEntity, horseAudience } from "../model/declaration";
import { agendaGroup, horseGroup } from "../model/groups";
import { CLINICIANS, type Grant } from "../team/roles";

const PLANNERS: readonly Grant[] = ["schedule", ...CLINICIANS];

/** One horse at one stop. The appointments that share a `visitId` are one card in the agenda. */
export const appointment = declareEntity(
  {
    fields: {
      horseId: field.id,
      start: field.instant,
      durationMin: field.integer(1, 1440).default(30),
      type: field.text().optional(),
      status: z.enum(["scheduled", "in_progress", "done", "cancelled"]).default("scheduled"),
      /** The id that the stop's visit has, or will have once it starts. The appointment's own id when absent. */
      visitId: field.id.optional(),
      protocolId: field.id.optional(),
    },
  },
  {
    read: [...PLANNERS, "owner", "caretaker"],
    write: PLANNERS,
    deletable: true,
    // Automatic bookings derive their ids, so two offline devices make one.
    idempotent: true,
    references: { horseId: "horse", protocolId: "protocol" },
    audience: horseAudience,
    groups: ({ start, horseId }) => [agendaGroup(start), horseGroup(horseId)],
    urgent: ({ status }) => status === "scheduled" || status === "in_progress",
  },
);

/** A stop that has begun, with any number of horses. */
export const visit = declareEntity(
  {
    fields: {
      /** The start of its appointments, so that it is filed beside them. */
      start: field.instant,
      yardId: field.id.optional(),
      startedAt: field.instant,
      finishedAt: field.instant.optional(),
    },
  },
  {
    read: PLANNERS,
    write: PLANNERS,
    idempotent: true,
    references: { yardId: "yard" },
    groups: ({ start }) => [agendaGroup(start)],
    urgent: ({ finishedAt }) => !finishedAt,
  },
);

export const protocol = declareEntity(
  {
    fields: {
      horseId: field.id,
      kind: z.enum(["vaccination", "deworming", "shoeing", "dental"]),
      intervalDays: field.integer(1, 3650),
      lastDone: field.day,
      leadDays: field.integer(0, 365).default(14),
    },
  },
  {
    read: [...PLANNERS, "documents", "owner"],
    write: PLANNERS,
    deletable: true,
    references: { horseId: "horse" },
    audience: horseAudience,
  },
);
