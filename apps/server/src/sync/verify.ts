import { unchecked } from "@equine/domain/model/reader";
import { isEntityName } from "@equine/domain/registry/entities";
import { checksumOf } from "@equine/sync/checksum";
import type { GroupChecksum, Repair, Verification } from "@equine/sync/protocol";
import { readerFor } from "../data/clinicReader";
import type { Member } from "../http/guards";
import type { Services } from "../services";
import { readCursor } from "./cursor";

/** Compares a device's checksums with the caller's view, and returns an entity's records in each group where they differ. */
export async function verify(
  { db }: Services,
  member: Member,
  since: string,
  checksums: readonly GroupChecksum[],
): Promise<Verification> {
  const { clinicId, counter, grantVersion } = member;
  const { epoch, version, grant, download } = readCursor(since);
  const incomparable = { compared: false, repairs: [] };
  if (download || epoch !== counter.epoch || version !== counter.version || grant !== grantVersion) return incomparable;

  const reader = unchecked(readerFor({ db }, member));
  const repairs: Repair[] = [];
  for (const { entity, group, checksum } of checksums) {
    if (!isEntityName(entity)) continue;
    const records = [...(await reader.list(entity, group))];
    if (checksumOf(records) !== checksum) repairs.push({ entity, group, records });
  }
  const after = await db.selectFrom("clinics").select("version").where("id", "=", clinicId).executeTakeFirst();
  return after?.version === version ? { compared: true, repairs } : incomparable;
}
