// A last check on replies, for a route that returns a record from `transaction.read` or an `UnrestrictedReader`.
import { visibleTo } from "@equine/domain/engine/access";
import type { Row } from "@equine/domain/model/declaration";
import type { EntityName } from "@equine/domain/model/entities";
import type { Viewer } from "@equine/domain/model/roles";
import { dequal } from "dequal";

const entityOfRecord = new WeakMap<object, EntityName>();

/** Remembers which entity this object is a whole record of, since nothing in the record says so. */
export function noteWholeRecord(entity: EntityName, record: Row | undefined): void {
  if (record) entityOfRecord.set(record, entity);
}

/**
 * Throws if the reply holds, at any depth, a whole record that the viewer may not see in full. It is a fault in the
 * route and not a refusal. A route that means to disclose something copies just those fields into its reply.
 */
export function assertNothingHidden(reply: unknown, viewer: Viewer): void {
  if (typeof reply !== "object" || reply === null) return;
  const entity = entityOfRecord.get(reply);
  if (!entity) return Object.values(reply).forEach((part) => assertNothingHidden(part, viewer));
  if (!dequal(visibleTo(viewer, entity, reply as Row), reply))
    throw Object.assign(new Error(`The reply holds a hidden ${entity}`), { code: "HIDDEN_RECORD_IN_REPLY" });
}
