import { dequal } from "dequal";
import { visibleTo } from "../engine/access";
import { tidyRights, type Viewer } from "../model/roles";
import { type Finding, finding, theRecord } from "./faults";
import { partsWithEntries } from "./links";
import type { Snapshot } from "./snapshot";

/** What the server would hand to the wrong person. `grants` are the rights that it checks requests against. */
export function* rightsAreAsShown(books: Snapshot, grants: readonly Viewer[]): Iterable<Finding> {
  const members = new Map(books.all("membership").map((membership) => [membership.userId, membership]));
  for (const grant of grants) {
    const membership = members.get(grant.userId);
    if (!membership) yield finding(`The user ${grant.userId} has rights here, but is not in the team.`, {});
    else if (!dequal(tidyRights(grant), tidyRights(membership)))
      yield finding(`${membership.displayName} has other rights than the team's list shows.`, { membership });
  }
  for (const { entity, part, entry } of partsWithEntries(books)) {
    // Owners read files, but not earlier texts, so only a file has to name the buyer that its entry is for.
    const isBuyers = entity === "attachment" && entry?.clientId && entry.clientId !== part.clientId;
    if (isBuyers || (entry?.vetOnly && !part.vetOnly))
      yield finding(`${theRecord(entity, part)} can be read by people who may not read its entry.`, { [entity]: part });
  }
}

/** What a device holds beyond its user's rights. */
export function* holdsOnlyWhatIsGiven(held: Snapshot, viewer: Viewer): Iterable<Finding> {
  for (const { entity, data } of held) {
    const visible = visibleTo(viewer, entity, data);
    const hidden = Object.keys(data).filter((field) => visible && !(field in visible));
    const where = `${theRecord(entity, data)} is on the device of a member (${viewer.role})`;
    if (!visible) yield finding(`${where} who may not read it.`, { [entity]: data });
    else if (hidden.length > 0)
      yield finding(`${where} who may not read its ${hidden.join(", ")}.`, { [entity]: data });
  }
}
