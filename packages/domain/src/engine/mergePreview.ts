// What a merge would do, worked out on the device so that the vet sees it before asking for it.
import { dequal } from "dequal";
import { differencesOf, mergedRecord } from "../directory/merging";
import type { Row } from "../model/declaration";
import type { EntityName, Stored } from "../model/entities";
import { type Mergeable, withIdsReplaced } from "../model/merging";
import { type Reader, unchecked } from "../model/reader";
import { declarationOf, ENTITY_NAMES } from "../registry/entities";
import { mergePolicyOf } from "../registry/mergeBook";
import { scheduledFor } from "../schedule/appointmentRules";
import { ownGroupOf } from "./dependents";

export interface JoinedRecord {
  entity: EntityName;
  record: Row;
  /** The twins disagree, so the vet should look at the result. */
  clashes: boolean;
}

async function recordsOf(read: Reader, entity: EntityName, target: Mergeable, id: string) {
  const { groups } = declarationOf(entity);
  const records = await unchecked(read).list(entity, groups ? ownGroupOf(target, id) : entity);
  return (groups ? records : records.filter((record) => record[`${target}Id`] === id)) as (Stored<EntityName> & Row)[];
}

/** Records that rules make, such as charges, mean nothing to the vet apart from the record that they follow from. */
const isWorthCounting = (entity: EntityName) => entity === "invoice" || declarationOf(entity).write !== "server";

/** Nothing if either record is missing. */
export async function previewMerge(read: Reader, entity: Mergeable, keptId: string, mergedId: string) {
  const [kept, duplicate] = (await Promise.all([keptId, mergedId].map((id) => read.get(entity, id)))) as (
    Row | undefined
  )[];
  if (!kept || !duplicate) return undefined;
  const moving: { entity: EntityName; count: number }[] = [];
  const joined: JoinedRecord[] = [];
  for (const name of ENTITY_NAMES.filter(isWorthCounting)) {
    const policy = mergePolicyOf(name);
    const records = policy ? await recordsOf(read, name, entity, mergedId) : [];
    const twins = policy?.twins;
    let count = records.length;
    for (const own of twins ? await recordsOf(read, name, entity, keptId) : []) {
      const twin = withIdsReplaced(records, new Map([[mergedId, keptId]])).find(
        (each) => twins!.keyOf(each) === twins!.keyOf(own),
      );
      if (!twin) continue;
      const pair = { entity: name, record: own, clashes: false };
      twins!.join(own, twin, () => (pair.clashes = true));
      joined.push(pair);
      count -= 1;
    }
    if (count > 0) moving.push({ entity: name, count });
  }

  const result = mergedRecord(entity, kept, duplicate);
  const { toChoose, settled } = differencesOf(entity, kept, duplicate);
  const booked = entity === "horse" ? await Promise.all([keptId, mergedId].map((id) => scheduledFor(read, id))) : [];
  return {
    ...{ kept, duplicate, result, toChoose, moving, joined },
    /** The fields that the kept record takes from the duplicate without a choice. */
    gained: settled.filter((field) => !dequal(result[field], kept[field])),
    /** They are cancelled if the merged horse is not active. */
    bookings: booked.flat().length,
  };
}
