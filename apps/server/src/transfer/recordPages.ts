import type { Row } from "@equine/domain/model/declaration";
import type { EntityName } from "@equine/domain/model/entities";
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
