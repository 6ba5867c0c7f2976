import { chunks, groupBy, sortBy } from "@equine/domain/common/lists";
import { dayOf } from "@equine/domain/common/time";
import { describeProblem } from "@equine/domain/describing/importProblems";
import { type ImportPlan, planImport } from "@equine/domain/transfer/importPlan";
import type { Table } from "@equine/domain/transfer/layout";
import type { ImportReport, SheetChoice } from "@equine/domain/transfer/requests";
import { readerFor } from "../data/clinicReader";
import type { Member } from "../http/guards";
import { nowOf, type Services } from "../services";
import { ImportSteps, WRITES_PER_STEP } from "./importSteps";
import { giveWay } from "./pacing";

interface ImportOptions {
  dryRun: boolean;
  choices?: (SheetChoice | null)[];
  /** How many rows and problems the report lists. Its counts are always whole. */
  limit?: number;
  /** From 0 to 1. It is awaited between steps, when no lock is held. */
  onProgress?(done: number): unknown;
}

function reportOf({ sheets, writes, problems }: ImportPlan, limit?: number): ImportReport {
  const inFileOrder = <T extends { line: number; sheet?: string }>(items: T[]) =>
    sortBy(items, ({ line, sheet }) => sheets.findIndex(({ name }) => name === sheet) * 2 ** 21 + line).slice(0, limit);
  const counts: ImportReport["counts"] = { created: {}, updated: 0, problems: problems.length };
  for (const { entity, op } of writes) {
    if (op === "create") counts.created[entity] = (counts.created[entity] ?? 0) + 1;
    else counts.updated += 1;
  }
  return {
    sheets,
    rows: inFileOrder(writes),
    problems: inFileOrder(problems).map((problem) => ({ ...problem, message: describeProblem(problem, "en") })),
    counts,
  };
}

/** Stores a file's readable rows. A dry run puts them through the same rules and stores nothing. */
export async function importTables(
  services: Services,
  member: Member,
  tables: Table[],
  { dryRun, choices, limit, onProgress }: ImportOptions,
): Promise<ImportReport> {
  const { clinicId } = member;
  const read = readerFor(services, member);
  const { timeZone } = await read.clinic();
  const today = dayOf(nowOf(services), timeZone);
  const { sheets, writes, problems } = await planImport(read, tables, { clinicId, today, choices, pause: giveWay });

  const steps = new ImportSteps(services, member, dryRun);
  // Records are written in key order, so that each step rewrites a few pages of each index and not one page per record.
  const inKeyOrder = [...groupBy(writes, ({ entity }) => entity).values()].flatMap((ofEntity) =>
    sortBy(ofEntity, ({ data }) => data.id),
  );
  const batches = chunks(inKeyOrder, WRITES_PER_STEP);
  for (const [at, batch] of batches.entries()) {
    await onProgress?.(at / batches.length);
    await steps.write(batch);
  }
  return reportOf({ sheets, writes: steps.taken, problems: problems.concat(steps.problems) }, limit);
}
