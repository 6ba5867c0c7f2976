import { type Problem, refuse } from "../common/refusal";
import type { Day, Instant } from "../common/time";
import type { Consequence, Transition } from "./consequences";
import type { Referable, Row } from "./declaration";
import type { EntityName, Stored } from "./entities";
import type { Reader, ServerReader } from "./reader";
import type { Viewer } from "./roles";
import type { Patch } from "./writes";

export type { Reader };

export interface RuleContext {
  read: Reader;
  /** Absent on a device, so a rule that uses it must also work without it. */
  server: ServerReader | undefined;
  viewer: Viewer;
  clinic: Stored<"clinic">;
  now: Instant;
  /** In the clinic's time zone. */
  today: Day;
  /** At "entry" the user is there to fix a problem. At "sync" the act already happened, and the server has every record. */
  moment: "entry" | "sync";
  /** The record under `check` is being brought back as it was, and is not new, although it has no `previous`. */
  isRestoring?: true;
  /** Accepts the write in spite of a problem, and puts the problem in its sender's review list. */
  flag(problem: Problem): void;
  /** The records, of any subject, that point to this one: all of them on the server, and the likely ones on a device. */
  referencesTo(target: Referable, id: string): Promise<Row[]>;
}

/** An entity's behaviour. The device runs it at entry and the server again at sync. */
export interface Rules<E extends EntityName> {
  /** Values for the fields that a new record leaves out, derived ones included. */
  defaults?(given: Partial<Stored<E>>, context: RuleContext): Promise<Patch<E>> | Patch<E>;
  /** Refuses a user's record, or returns corrections to it. */
  check?(
    next: Stored<E>,
    previous: Stored<E> | undefined,
    context: RuleContext,
    /** The fields that the sender gave, even those whose value the record already had. */
    given: Patch<E>,
  ): Promise<Patch<E> | void> | Patch<E> | void;
  checkDelete?(record: Stored<E>, context: RuleContext): Promise<void> | void;
  /** What a change to the record leads to, by name. They run in the order in which they are listed. */
  consequences?: Record<string, Consequence<Transition<E>>>;
}

export type RuleBook = { [E in EntityName]?: Rules<E> };

export type Readers = Pick<RuleContext, "read" | "server">;

/** For the rules that only the server runs. */
export function serverOf({ server }: RuleContext): ServerReader {
  if (!server) throw new Error("A rule that needs the server ran on a device");
  return server;
}

/** The default of a record that is dated when it is made. */
export const happensNow = (_: unknown, { now }: RuleContext) => ({ at: now });

/** Refuses to delete a record that others point to. */
export async function requireUnused(context: RuleContext, target: Referable, id: string): Promise<void> {
  if ((await context.referencesTo(target, id)).length > 0) refuse("in_use");
}
