// What devices and the server say to each other.
import * as field from "@equine/domain/common/fields";
import type { Problem } from "@equine/domain/common/refusal";
import type { Row } from "@equine/domain/model/declaration";
import type { Viewer } from "@equine/domain/model/roles";
import { WRITE_KINDS } from "@equine/domain/model/writes";
import { z } from "zod";

export const MOST_OPS_PER_PUSH = 1000;
/** In characters of JSON. A three-hour route is about half of this. */
export const LARGEST_OP = 2_000_000;
/** In characters of JSON. An act travels in one push, so it also has `MOST_OPS_PER_PUSH` ops at most. */
export const LARGEST_ACT = 8_000_000;
export const LARGEST_FILE_MB = 25;
export const FILE_TYPES = ["image/jpeg", "image/png", "image/webp", "application/pdf"];

/** The last `SCHEMA_VERSION` whose pulls and cursors did not state one. */
export const UNDECLARED_SCHEMA = 2;

export type Fields = Record<string, unknown>;

export const opSchema = z.object({
  id: field.text(64),
  entity: z.string().max(64),
  op: z.enum(WRITE_KINDS),
  payload: z.looseObject({ id: field.id }),
  queuedAt: z.iso.datetime({ offset: true }).optional(),
  /** The logical clock's reading when the edit was made. `queuedAt` stands in for it when absent. */
  stamp: z.number().nonnegative().optional(),
  /** The values that the sender saw before its edit. They tell a true conflict from an ordinary later edit. */
  was: z.record(z.string(), z.unknown()).optional(),
  /** The ops of one push that share it land together, or are all refused. */
  actId: field.id.nullish(),
  /** If this op is refused, the rest of its act lands without it. */
  alone: z.boolean().optional(),
  /** The `refusedAct` that this op's act takes the place of. */
  resolves: field.id.optional(),
  /** Where a device finds the record, and whom it concerns, for the review card if the op is refused. */
  about: z.object({ group: field.text(200), horseId: field.id.optional(), clientId: field.id.optional() }).optional(),
});

export type Op = z.output<typeof opSchema>;

export interface Verdict {
  id: string;
  state: "sent" | "conflict";
  /** The first problem in English, for scripts. */
  reason?: string;
  problems?: Problem[];
  /** On a conflict, true when the op was stored all the same, except for what `problems` describes. */
  applied?: true;
  /** The sender's values that lost to later ones. */
  lost?: Fields;
  /** For a lost list that is merged item by item, the list that won. It tells the sender's items from the rest. */
  lostTo?: Fields;
  /** Someone else's values that the op overwrote without its sender having seen them. */
  replaced?: Fields;
  /** The id of the `refusedAct` in which the server keeps the op. */
  keptAs?: string;
}

/** Whether nothing of the op was stored. */
export const isRefused = ({ state, applied }: Pick<Verdict, "state" | "applied">): boolean =>
  state === "conflict" && !applied;

/** An op that the server keeps for review, as one of a `refusedAct`'s items. */
export interface KeptOp extends Pick<Verdict, "applied" | "lost" | "lostTo"> {
  op: Op;
  problems: Problem[];
}

export interface Change {
  entity: string;
  id: string;
  /** Null for a record that is deleted or no longer shared. */
  data: Row | null;
  /** Groups that the record has left, from which the device must remove it. */
  left?: string[];
  /** It still exists, but is no longer the caller's to see. */
  withdrawn?: true;
}

export interface Page {
  changes: Change[];
  cursor: string;
  more: boolean;
  /** The server was restored after the given cursor, so this page starts again from nothing. */
  restored?: true;
  /** From 0 to 1, during a full download. */
  progress?: number;
  /** The clinic's subscription has lapsed, so it takes no writes. */
  lapsed?: true;
  viewer: Viewer;
  serverTime: number;
  schema: number;
}

export const groupChecksumSchema = z.object({
  entity: z.string().max(64),
  group: field.text(200),
  checksum: z.number(),
});
export const MOST_GROUPS_PER_CHECK = 50;

/** The checksum of one entity's records in one group. `/sync/verify` takes a list of them, as `shelves`. */
export type GroupChecksum = z.output<typeof groupChecksumSchema>;

export interface Repair {
  entity: string;
  group: string;
  records: Row[];
}

export interface Verification {
  /** False when the clinic changed after the cursor, so that nothing could be compared. */
  compared: boolean;
  repairs: Repair[];
}
