import { z } from "zod";
import { courseGaps, DISEASES, gapInDays, noticeInDays } from "../clinic/protocolKinds";
import * as field from "../common/fields";
import { declareEntity, horseAudience } from "../model/declaration";
import { agendaGroup, horseGroup } from "../model/groups";
import { CLINICIANS, type Grant } from "../model/roles";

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
      /** The due date that an automatic booking was made for. The booking goes when that date does. */
      dueOn: field.day.optional(),
      /** The catalogue items that the visit starts with. */
      plannedItemIds: z.array(field.id).max(20).optional(),
      /** The user who is to go. */
      assigneeId: field.id.optional(),
      isRecheck: z.boolean().optional(),
      /** The user whose move or cancellation gave way to the visit, until they have been told. */
      overruled: z.strictObject({ userId: field.id, change: z.enum(["moved", "cancelled"]) }).optional(),
    },
    derived: {
      /** The user who last moved or cancelled it before it began. */
      replannedBy: field.id.optional(),
    },
  },
  {
    read: [...PLANNERS, "owner", "caretaker"],
    write: PLANNERS,
    deletable: true,
    // Automatic bookings derive their ids, so two offline devices make one.
    idempotent: true,
    references: { horseId: "horse", protocolId: "protocol", plannedItemIds: "catalogItem" },
    audience: horseAudience,
    groups: ({ start, horseId }) => [agendaGroup(start), horseGroup(horseId)],
    urgent: ({ status }) => status === "scheduled" || status === "in_progress",
  },
);

/** A stop that has begun, with any number of horses. */
export const visit = declareEntity(
  {
    fields: {
      /** The start of its appointments, which puts the visit in the same month's group as them. */
      start: field.instant,
      yardId: field.id.optional(),
      startedAt: field.instant,
      finishedAt: field.instant.optional(),
      isEmergency: z.boolean().optional(),
    },
    /** Other months in which its stop has had appointments, where one that its vet never heard of may still be. */
    derived: { otherMonths: z.array(z.string()).optional() },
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
      disease: z.enum(DISEASES).optional(),
      intervalDays: gapInDays,
      /** The last dose that somebody entered. Later ones are in `doses`. */
      lastDone: field.day,
      leadDays: noticeInDays.default(14),
      /** The gaps that follow `lastDone`, one for each dose, before `intervalDays` takes over. */
      courseDays: courseGaps.optional(),
      /** No dose was given on `lastDone`. That date is only where the first gap is counted from. */
      unstarted: z.boolean().optional(),
      /** What was already overdue when it was imported is listed, and not booked. */
      importedOn: field.day.optional(),
    },
    derived: {
      /** The days after `lastDone` on which a service fulfilled it, in order. */
      doses: z.array(field.day).optional(),
    },
  },
  {
    read: [...PLANNERS, "documents", "owner"],
    write: PLANNERS,
    deletable: true,
    idempotent: true,
    references: { horseId: "horse" },
    audience: horseAudience,
    groups: ({ horseId }) => ["protocol", horseGroup(horseId)],
    urgent: () => true,
    upgrade: { former: { withdrawn: {} } },
  },
);
