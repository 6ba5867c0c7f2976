import { chunks, groupBy, sortBy } from "@equine/domain/common/lists";
import { dayOf } from "@equine/domain/common/time";
import { describeProblem } from "@equine/domain/describing/importProblems";
import { type ImportPlan, planImport } from "@equine/domain/transfer/importing/importPlan";
import type { Table } from "@equine/domain/transfer/layout";
import type { Answers, ImportProblem, ImportReport, SheetChoice } from "@equine/domain/transfer/requests";
import { readerFor } from "../data/clinicReader";
import type { Member } from "../http/guards";
import { nowOf, type Services } from "../services";
import { pastOf, storeMarks } from "./importMarks";
import { ImportSteps, WRITES_PER_STEP } from "./importSteps";
import { giveWay } from "./pacing";

interface ImportOptions {
  dryRun: boolean;
  choices?: (SheetChoice | null)[];
  answers?: Answers;
  /** How many rows and problems the report lists. Its counts are always whole. */
  limit?: number;
  /** From 0 to 1. Between the steps that write it is awaited, with no lock held. */
  onProgress?(done: number): unknown;
}

/** The share of an import's time that reading its rows takes. */
const PLANNING = 0.3;

function reportOf({ sheets, writes, problems, remarks }: ImportPlan, limit?: number): ImportReport {
  const inFileOrder = <T extends { line: number; sheet?: string }>(items: T[]) =>
    sortBy(items, ({ line, sheet }) => sheets.findIndex(({ name }) => name === sheet) * 2 ** 21 + line);
  const worded = (lines: ImportProblem[]) =>
    lines.slice(0, limit).map((line) => ({ ...line, message: describeProblem(line, "en") }));
  // A list that is cut short keeps the questions, since only those that are shown can be answered.
  const isCut = problems.length > (limit ?? Infinity);
  const counts: ImportReport["counts"] = {
    created: {},
    updated: 0,
    problems: problems.length,
    remarks: remarks.length,
  };
  for (const { entity, op } of writes) {
    if (op === "create") counts.created[entity] = (counts.created[entity] ?? 0) + 1;
    else counts.updated += 1;
  }
  return {
    sheets,
    rows: inFileOrder(writes).slice(0, limit),
    problems: worded(sortBy(inFileOrder(problems), ({ question }) => Number(isCut && !question))),
    remarks: worded(inFileOrder(remarks)),
    counts,
  };
}

/** Stores a file's readable rows. A dry run puts them through the same rules and stores nothing. */
export async function importTables(
  services: Services,
  member: Member,
  tables: Table[],
  { dryRun, choices, answers, limit, onProgress }: ImportOptions,
): Promise<ImportReport> {
  const { clinicId } = member;
  const read = readerFor(services, member);
  const { timeZone } = await read.clinic();
  const today = dayOf(nowOf(services), timeZone);
  const plan = await planImport(read, tables, {
    clinicId,
    today,
    timeZone,
    choices,
    answers,
    past: await pastOf(services.db, clinicId),
    pause: giveWay,
    onProgress: (done) => void onProgress?.(done * PLANNING),
  });
  const { writes, problems } = plan;

  // A mark whose record was never stored is ignored, so marks can go first and an interrupted import loses none.
  if (!dryRun) await storeMarks(services.db, clinicId, plan.marks);
  const steps = new ImportSteps(services, member, dryRun);
  // Records are written in key order, so that each step rewrites a few pages of each index and not one page per record.
  const inKeyOrder = [...groupBy(writes, ({ entity }) => entity).values()].flatMap((ofEntity) =>
    sortBy(ofEntity, ({ data }) => data.id),
  );
  const batches = chunks(inKeyOrder, WRITES_PER_STEP);
  for (const [at, batch] of batches.entries()) {
    await onProgress?.(PLANNING + ((1 - PLANNING) * at) / batches.length);
    await steps.write(batch);
  }
  return reportOf({ ...plan, writes: steps.taken, problems: problems.concat(steps.problems) }, limit);
}
