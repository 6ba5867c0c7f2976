import { orderedId } from "@equine/domain/common/ids";
import type { Instant } from "@equine/domain/common/time";
import { titleOf } from "@equine/domain/describing/titles";
import type { StagedChange } from "@equine/domain/engine/staging";
import type { Stored } from "@equine/domain/model/entities";
import { changedFields } from "@equine/domain/model/writes";
import { declarationOf } from "@equine/domain/registry/entities";
import type { Account } from "@equine/domain/team/requests";

/** The audit entry for a change, if its entity is audited. An update keeps only the fields that changed. */
export function auditOf({ entity, id, previous, next }: StagedChange, user: Account, at: Instant): StagedChange[] {
  const record = next ?? previous;
  if (!record || !declarationOf(entity).audited) return [];
  const entry: Stored<"auditLog"> = {
    id: orderedId(Date.parse(at)),
    clinicId: record.clinicId,
    authorId: user.id,
    userId: user.id,
    userName: user.displayName,
    entity,
    entityId: id,
    title: titleOf(record),
    action: !previous ? "create" : next ? "update" : "delete",
    before: previous && next ? changedFields(next, previous) : previous,
    after: previous && next ? changedFields(previous, next) : next,
    at,
  };
  return [{ entity: "auditLog", id: entry.id, previous: undefined, next: entry }];
}
