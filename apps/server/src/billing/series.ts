import { refuse } from "@equine/domain/common/refusal";
import type { StagedChange } from "@equine/domain/engine/staging";
import type { Stored } from "@equine/domain/model/entities";
import { UnrestrictedReader } from "../data/unrestrictedReader";
import type { Database, Tables } from "../database/tables";

/** One taxpayer may not use a number twice, so the first of an account's clinics to issue in a series keeps it. */
export async function requireOwnSeries(
  db: Database,
  counter: Tables["clinics"],
  changes: readonly StagedChange[],
): Promise<void> {
  const change = changes.find(({ entity }) => entity === "clinic");
  const [previous, next] = [change?.previous, change?.next] as (Stored<"clinic"> | undefined)[];
  if (!previous || !next || next.sample) return;
  const opened = Object.keys(next.lastSerials ?? {}).filter((series) => !previous.lastSerials?.[series]);
  const isMoved = next.invoiceSeries !== previous.invoiceSeries || next.taxId !== previous.taxId;
  const wanted = isMoved ? [...opened, next.invoiceSeries] : opened;
  if (wanted.length === 0) return;

  const siblings = await db
    .selectFrom("clinics")
    .select("id")
    .where("created_by", "=", counter.created_by)
    .where("id", "!=", counter.id)
    .execute();
  for (const { id } of siblings) {
    const other = await new UnrestrictedReader(db, id, "Compares series with the founder's other clinics").get(
      "clinic",
      id,
    );
    if (other && !other.sample && other.taxId === next.taxId && wanted.some((series) => other.lastSerials?.[series])) {
      refuse("series_taken", "invoiceSeries", { name: other.name });
    }
  }
}
