import { groupBy } from "@equine/domain/common/lists";
import type { Row } from "@equine/domain/model/declaration";
import type { EntityName } from "@equine/domain/model/entities";
import { isFreeRole, type Viewer } from "@equine/domain/model/roles";
import { reachesOf } from "../data/filing";
import type { Database } from "../database/tables";

const PAGE = { rows: 2000, characters: 2_000_000 };

/** Every record of an entity, a bounded page at a time and with nothing remembered. */
export async function* recordPages(db: Database, clinic_id: string, entity: EntityName): AsyncGenerator<Row[]> {
  for (let after = ""; ;) {
    const rest = db
      .selectFrom("records")
      .where((is) => is.and({ clinic_id, entity }))
      .where("id", ">", after)
      .orderBy("id");
    let characters = 0;
    const sizes = await rest.select(["id", "size"]).limit(PAGE.rows).execute();
    const last = sizes.find(({ size }) => (characters += size) > PAGE.characters) ?? sizes.at(-1);
    if (!last) return;
    const rows = await rest.select("data").where("id", "<=", last.id).execute();
    yield rows.flatMap(({ data }) => (data ? [JSON.parse(data) as Row] : []));
    after = last.id;
  }
}

export type PagesOf = (entity: EntityName) => AsyncIterable<Row[]> | Iterable<Row[]>;

/** The records that may be this viewer's to see. A guest's few are fetched at once, without walking the clinic's many. */
export async function recordsInReach(db: Database, clinicId: string, viewer: Viewer): Promise<PagesOf> {
  if (!isFreeRole(viewer.role)) return (entity) => recordPages(db, clinicId, entity);
  const rows = await db
    .selectFrom("records")
    .select(["entity", "data"])
    .where("clinic_id", "=", clinicId)
    .where("reach", "in", reachesOf(viewer))
    .where("data", "is not", null)
    .execute();
  const byEntity = groupBy(rows, ({ entity }) => entity);
  return (entity) => [(byEntity.get(entity) ?? []).map(({ data }) => JSON.parse(data!) as Row)];
}
