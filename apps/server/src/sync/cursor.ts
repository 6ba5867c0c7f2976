import { refuse } from "@equine/domain/common/refusal";
import { UNDECLARED_SCHEMA } from "@equine/sync/protocol";
import { z } from "zod";
import type { Tables } from "../database/tables";

const version = z.int32().nonnegative();
const schemaVersion = version.default(UNDECLARED_SCHEMA);

const cursorSchema = z.object({
  epoch: z.string(),
  /** Every change up to here has been sent, or will have been once the full download ends. */
  version,
  /** The grant under which it was sent. */
  grant: version,
  /** The oldest grant whose records the device may still hold. */
  heldSince: version.optional(),
  /** The declarations that decided what the device was sent. */
  serverSchema: schemaVersion,
  /** The declarations that the app had, which skips the entities that it does not know. */
  appSchema: schemaVersion,
  /** Where a download has got to. */
  download: z
    .object({
      place: z.string().regex(/^[\x20-\x7e]*$/),
      version,
      done: version,
      total: version,
      /** The declarations that gave the records this download order. */
      serverSchema: schemaVersion,
      /** Set when it is not a full download, but a catch-up for an app of this version. */
      catchUpTo: version.optional(),
    })
    .optional(),
});

export type Cursor = z.output<typeof cursorSchema>;

export const writeCursor = (cursor: Cursor): string => Buffer.from(JSON.stringify(cursor)).toString("base64url");

export function readCursor(text: string): Cursor {
  try {
    return cursorSchema.parse(JSON.parse(Buffer.from(text, "base64url").toString()));
  } catch {
    return refuse("invalid_value", "since");
  }
}

/**
 * A restore changes the epoch. A database file that was copied back by hand keeps its epoch, and is recognised because
 * the cursor names a version that the clinic has not reached.
 */
export const isFromBeforeRestore = (cursor: Cursor, clinic: Tables["clinics"]): boolean =>
  cursor.epoch !== clinic.epoch || cursor.version > clinic.version;
