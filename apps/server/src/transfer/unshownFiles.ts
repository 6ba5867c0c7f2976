// An upload that no record shows cannot be looked at by anyone, so an erasure deletes it unseen.
import { MEDIA_PATH } from "@equine/domain/common/fields";
import { chunks } from "@equine/domain/common/lists";
import { horsesOwnedBy } from "@equine/domain/directory/ownership";
import type { ClinicTransaction } from "../data/clinicTransaction";
import { ROWS_PER_STATEMENT } from "../database/connect";
import { holding } from "./scrubbing";

const FILE_URI = new RegExp(`${MEDIA_PATH}([0-9a-f-]{36})`, "g");
const fileIdsIn = (json: string | null) => Array.from(json?.matchAll(FILE_URI) ?? [], ([, id]) => id!);

const deletionsWithFiles = ({ db, clinicId }: ClinicTransaction) =>
  db
    .selectFrom("deletions")
    .selectAll()
    .where("clinic_id", "=", clinicId)
    .where(holding("records", MEDIA_PATH))
    .execute();

/** Ends the chance to undo the deletion of the client's files and their horses', and returns those files' ids. */
export async function forgetDeletedFiles(transaction: ClinicTransaction, clientId: string): Promise<string[]> {
  const { db, read, clinicId, now } = transaction;
  const shares = (await read.list("ownershipShare")).filter((share) => share.clientId === clientId);
  const horses = await horsesOwnedBy(read, clientId, now.slice(0, 10));
  const ids = [clientId, ...horses.map(({ id }) => id), ...shares.map(({ horseId }) => horseId)];
  const theirs = (await deletionsWithFiles(transaction)).filter(({ records }) =>
    ids.some((id) => records.includes(id)),
  );
  for (const { record_key } of theirs)
    await db
      .deleteFrom("deletions")
      .where((is) => is.and({ clinic_id: clinicId, record_key }))
      .execute();
  return theirs.flatMap(({ records }) => fileIdsIn(records));
}

/**
 * Drops the rows of the files that nothing shows, and returns their ids. A recent upload stays unless it is the erased
 * person's, because its record may still be waiting on a device.
 */
export async function dropUnshownFiles(
  transaction: ClinicTransaction,
  { deletedFileIds, userIds }: { deletedFileIds: readonly string[]; userIds: readonly string[] },
): Promise<string[]> {
  const { db, clinicId, deletions } = transaction;
  const showing = await db
    .selectFrom("records")
    .select("data")
    .where("clinic_id", "=", clinicId)
    .where("entity", "!=", "auditLog")
    .where(holding("data", MEDIA_PATH))
    .execute();
  const restorable = (await deletionsWithFiles(transaction)).filter(
    ({ deleted_at }) => deleted_at >= deletions.oldestKept,
  );
  const shown = new Set(
    [...showing.map(({ data }) => data), ...restorable.map(({ records }) => records)].flatMap(fileIdsIn),
  );
  const files = await db.selectFrom("media").selectAll().where("clinic_id", "=", clinicId).execute();
  const unshown = files
    .filter(({ id }) => !shown.has(id))
    .filter(
      ({ id, uploaded_by, created_at }) =>
        deletedFileIds.includes(id) || userIds.includes(uploaded_by) || created_at < deletions.oldestKept,
    )
    .map(({ id }) => id);
  for (const ids of chunks(unshown, ROWS_PER_STATEMENT))
    await db.deleteFrom("media").where("clinic_id", "=", clinicId).where("id", "in", ids).execute();
  return unshown;
}
