import { sortBy } from "@equine/domain/common/lists";
import { Refusal } from "@equine/domain/common/refusal";
import { dayOf } from "@equine/domain/common/time";
import type { EntityName } from "@equine/domain/model/entities";
import { type ImportPlan, planImport } from "@equine/domain/transfer/importPlan";
import { describeProblem } from "@equine/domain/transfer/problems";
import type { Table } from "@equine/domain/transfer/layout";
import type { ImportReport, SheetChoice } from "@equine/domain/transfer/requests";
import { changeClinic, ClinicTransaction } from "../data/clinicTransaction";
import type { Member } from "../http/guards";
import { nowOf, type Services } from "../services";

/** The plan has checked these against indexes. Their own rules search every horse for each one, which is quadratic. */
const CHECKED_BY_THE_PLAN: readonly EntityName[] = ["horse", "protocol"];

interface ImportOptions {
  dryRun: boolean;
  choices?: (SheetChoice | null)[];
  /** How many rows and problems the report lists. Its counts are always whole. */
  limit?: number;
}

async function stageImport(
  transaction: ClinicTransaction,
  tables: Table[],
  choices: ImportOptions["choices"],
): Promise<ImportPlan> {
  const { clinicId, stored, now } = transaction;
  const today = dayOf(now, (await transaction.clinic()).timeZone);
  const plan = await planImport(stored, tables, { clinicId, today, choices });
  await stored.prefetch(plan.writes.map(({ entity, data }) => ({ entity, id: data.id })));
  const writes: ImportPlan["writes"] = [];
  const refused = new Set<unknown>();
  for (const planned of plan.writes) {
    const { entity, op, data: payload, line, sheet } = planned;
    try {
      if (Object.values(payload).some((value) => refused.has(value))) throw new Refusal({ code: "missing_reference" });
      if (CHECKED_BY_THE_PLAN.includes(entity)) await transaction.writeTrusted([{ entity, op, payload }]);
      else await transaction.write({ entity, op, payload });
      writes.push(planned);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      if (op === "create") refused.add(payload.id);
      plan.problems.push({ ...error.problems[0], line, sheet, skipped: true });
    }
  }
  return { ...plan, writes };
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

/** Stores all of a file's readable rows or none. A dry run stages the same writes and drops them. */
export async function importTables(
  services: Services,
  member: Member,
  tables: Table[],
  { dryRun, choices, limit }: ImportOptions,
): Promise<ImportReport> {
  const stage = (transaction: ClinicTransaction) => stageImport(transaction, tables, choices);
  const plan = dryRun
    ? await stage(new ClinicTransaction(services.db, member.counter, member.user, member.viewer, nowOf(services)))
    : await changeClinic(services, member, stage);
  return reportOf(plan, limit);
}
