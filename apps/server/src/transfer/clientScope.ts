import { unique } from "@equine/domain/common/lists";
import { dayOf, type Instant, instantAt } from "@equine/domain/common/time";
import { ownedUntil } from "@equine/domain/directory/ownerAccess";
import { ownerHistoryOf } from "@equine/domain/directory/ownerHistory";
import { audienceOf } from "@equine/domain/engine/access";
import type { Row } from "@equine/domain/model/declaration";
import type { EntityName, Stored } from "@equine/domain/model/entities";
import type { Viewer } from "@equine/domain/model/roles";
import { identityOfHorse } from "@equine/domain/records/examinations/buyersRecords";
import type { ClinicReader } from "../data/clinicReader";

/** Cuts down, or leaves out, a record that the viewer's rights would show. */
export type Narrowing = (entity: EntityName, record: Row) => Row | undefined;

/**
 * A client as the viewer of their own data: their details and account, the horses that they own or share, and the
 * history of those that they sold, up to the sale.
 */
export async function scopeOfClient(read: ClinicReader, clientId: string, now: Instant) {
  const { timeZone } = await read.clinic();
  const owned = (await read.list("horse")).filter((horse) => horse.clientId === clientId);
  const shares = (await read.list("ownershipShare")).filter((share) => share.clientId === clientId);
  const horseIds = unique([...owned.map(({ id }) => id), ...shares.map(({ horseId }) => horseId)]);
  const ends = new Map<string | undefined, Instant | undefined>();
  for (const id of horseIds) {
    const history = await ownerHistoryOf(read, id);
    ends.set(id, history && ownedUntil(history, clientId, dayOf(now, timeZone), timeZone));
  }

  const narrow: Narrowing = (entity, record) => {
    const end = ends.get(audienceOf(entity, record).horseId);
    if (!end) return record;
    const { id, clinicId, authorId, at, start, startDate } = record;
    if (entity === "horse") return { id, clinicId, authorId, ...identityOfHorse(record as Stored<"horse">) };
    // A record with no date, such as a feeding board, says how the horse is kept today.
    const moment = at ?? start ?? (typeof startDate === "string" && instantAt(startDate, "23:59", timeZone));
    return typeof moment === "string" && moment < end ? record : undefined;
  };
  const member = (await read.list("membership")).find((membership) => membership.clientId === clientId);
  const viewer: Viewer = { userId: member?.userId ?? "", role: "owner", permissions: [], horseIds, clientId };
  return { viewer, narrow };
}
