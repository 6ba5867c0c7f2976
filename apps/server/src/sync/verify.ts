import { mayReadEntity, visibleTo } from "@equine/domain/model/access";
import { isEntityName } from "@equine/domain/model/entities";
import { checksumOf } from "@equine/sync/checksum";
import type { Repair, ShelfSum, Verification } from "@equine/sync/protocol";
import { ClinicReader } from "../data/clinicReader";
import type { Member } from "../http/guards";
import type { Services } from "../services";
import { readCursor } from "./cursor";

/** Compares a device's checksums with the caller's view, and returns in full each shelf that differs. */
export async function verify(
  { db }: Services,
  member: Member,
  since: string,
  shelves: readonly ShelfSum[],
): Promise<Verification> {
  const { clinicId, viewer, counter, grantVersion } = member;
  const { epoch, version, grant, download } = readCursor(since);
  const incomparable = { compared: false, repairs: [] };
  if (download || epoch !== counter.epoch || version !== counter.version || grant !== grantVersion) return incomparable;

  const reader = new ClinicReader(db, clinicId);
  const repairs: Repair[] = [];
  for (const { entity, group, checksum } of shelves) {
    if (!isEntityName(entity)) continue;
    const filed = mayReadEntity(viewer, entity) ? await reader.list(entity, group) : [];
    const records = filed.flatMap((record) => visibleTo(viewer, entity, record) ?? []);
    if (checksumOf(records) !== checksum) repairs.push({ entity, group, records });
  }
  const after = await db.selectFrom("clinics").select("version").where("id", "=", clinicId).executeTakeFirst();
  return after?.version === version ? { compared: true, repairs } : incomparable;
}
