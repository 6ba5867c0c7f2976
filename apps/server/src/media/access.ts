import { MEDIA_PATH } from "@equine/domain/common/fields";
import { refuse } from "@equine/domain/common/refusal";
import { mayWriteEntity, visibleTo } from "@equine/domain/engine/access";
import type { StagedChange } from "@equine/domain/engine/staging";
import type { Viewer } from "@equine/domain/model/roles";
import { declarationOf, ENTITY_NAMES, mediaOf } from "@equine/domain/registry/entities";
import { UnrestrictedReader } from "../data/unrestrictedReader";
import type { Database, Tables } from "../database/tables";

export const findMedia = (db: Database, clinicId: string, uri: string): Promise<Tables["media"] | undefined> =>
  db
    .selectFrom("media")
    .selectAll()
    .where("clinic_id", "=", clinicId)
    .where("id", "=", uri.slice(MEDIA_PATH.length))
    .executeTakeFirst();

/** The entities of the records in which the viewer sees this file; nothing at all if no record shows it. */
async function seenIn(db: Database, clinicId: string, viewer: Viewer, uri: string) {
  const reader = new UnrestrictedReader(db, clinicId, "A file in a hidden record must not pass for an unused one");
  const showing = await reader.indexedUnder(uri);
  const seen = showing.filter(({ entity, record }) =>
    mediaOf(entity, visibleTo(viewer, entity, record) ?? {}).includes(uri),
  );
  return showing.length > 0 ? seen.map(({ entity }) => entity) : undefined;
}

/** A file is read through a record. Until one shows it, it is its uploader's alone. */
export async function mayReadFile(
  db: Database,
  clinicId: string,
  viewer: Viewer,
  uri: string,
  media: Tables["media"] | undefined,
): Promise<boolean> {
  const entities = await seenIn(db, clinicId, viewer, uri);
  return entities ? entities.length > 0 : !media || media.uploaded_by === viewer.userId;
}

/** A record often arrives before its file. Only someone who could have written that record may then supply it. */
export async function mayUpload(db: Database, clinicId: string, viewer: Viewer, uri: string): Promise<boolean> {
  const entities =
    (await seenIn(db, clinicId, viewer, uri)) ?? ENTITY_NAMES.filter((entity) => declarationOf(entity).media);
  return entities.some((entity) => mayWriteEntity(viewer, entity));
}

/**
 * A record may name only files that its writer can already read. Otherwise anyone could gain access to a file by naming
 * it in a record of their own.
 */
export async function requireReadableFiles(
  db: Database,
  clinicId: string,
  viewer: Viewer,
  { entity, previous, next }: StagedChange,
): Promise<void> {
  if (viewer.role === "vet") return;
  const before = mediaOf(entity, previous ?? {});
  for (const uri of mediaOf(entity, next ?? {}).filter((named) => !before.includes(named))) {
    if (!(await mayReadFile(db, clinicId, viewer, uri, await findMedia(db, clinicId, uri)))) refuse("forbidden");
  }
}
