import { chunks } from "@equine/domain/common/lists";
import { DAY_MS, type Instant, toInstant } from "@equine/domain/common/time";
import { type Deletion, type Deletions, RecentDeletions } from "@equine/domain/engine/deletions";
import type { Dependent } from "@equine/domain/engine/dependents";
import type { Staging } from "@equine/domain/engine/staging";
import { upgradeRecord } from "@equine/domain/engine/upgrade";
import { type EntityName, keyOf } from "@equine/domain/model/entities";
import { ROWS_PER_STATEMENT } from "../database/connect";
import type { Database } from "../database/tables";

/** As long as a device keeps its sent ops. An undo made with no signal may arrive weeks after its delete. */
const KEPT_DAYS = 35;

/** The server's copy of what a clinic's users deleted, for one transaction. */
export class StoredDeletions implements Deletions {
  /** Those of this transaction. */
  readonly recent = new RecentDeletions();

  constructor(
    private readonly db: Database,
    private readonly clinicId: string,
    private readonly now: Instant,
  ) {}

  get oldestKept(): Instant {
    return toInstant(Date.parse(this.now) - KEPT_DAYS * DAY_MS);
  }

  async find(entity: EntityName, id: string): Promise<Deletion | undefined> {
    const recent = this.recent.find(entity, id);
    if (recent) return recent;
    const row = await this.db
      .selectFrom("deletions")
      .select("records")
      .where((is) => is.and({ clinic_id: this.clinicId, record_key: keyOf(entity, id) }))
      .where("deleted_at", ">=", this.oldestKept)
      .executeTakeFirst();
    if (!row) return undefined;
    const [record, ...parts] = (JSON.parse(row.records) as Dependent[]).map((part) => ({
      ...part,
      record: upgradeRecord(part.entity, part.record),
    }));
    return [record!, ...parts];
  }

  /** Stores this transaction's deletions, and drops the old ones and those of the records in `returned`, by key. */
  async store(staged: Staging, returned: readonly string[]): Promise<void> {
    const rows = this.recent.all.flatMap((deletion) => {
      const [{ entity, record }] = deletion;
      const change = staged.changeTo(entity, record.id);
      if (!change || change.next) return [];
      const records = JSON.stringify(deletion);
      return [{ clinic_id: this.clinicId, record_key: keyOf(entity, record.id), records, deleted_at: this.now }];
    });
    const dropping = this.db.deleteFrom("deletions").where("clinic_id", "=", this.clinicId);
    for (const keys of chunks([...returned, ...rows.map(({ record_key }) => record_key)], ROWS_PER_STATEMENT))
      await dropping.where("record_key", "in", keys).execute();
    await dropping.where("deleted_at", "<", this.oldestKept).execute();
    for (const batch of chunks(rows, ROWS_PER_STATEMENT)) await this.db.insertInto("deletions").values(batch).execute();
  }
}
