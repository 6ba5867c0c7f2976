// An import is stored in short transactions, so that others can write in between. Repeating one that was cut short is safe.
import { Refusal, refuse } from "@equine/domain/common/refusal";
import type { EntityName } from "@equine/domain/model/entities";
import type { PlannedWrite } from "@equine/domain/transfer/importing/register";
import type { ImportProblem } from "@equine/domain/transfer/requests";
import { changeClinic, ClinicTransaction } from "../data/clinicTransaction";
import type { Member } from "../http/guards";
import { nowOf, type Services } from "../services";

export const WRITES_PER_STEP = 200;

/**
 * These skip their rules' checks, which the import plan has already made with indexes. The rules would search every
 * horse for each row, which takes quadratic time.
 */
const CHECKED_BY_THE_PLAN: readonly EntityName[] = ["horse", "protocol"];

export class ImportSteps {
  /** The planned writes that the rules took. */
  readonly taken: PlannedWrite[] = [];
  readonly problems: ImportProblem[] = [];
  private readonly refused = new Set<unknown>();
  /** The chips that have been given to a horse since the plan was made. */
  private readonly newChips = new Set<unknown>();
  private seenVersion: number;
  /** A dry run stages every step here, and stores none. */
  private readonly rehearsal: ClinicTransaction | undefined;

  constructor(
    private readonly services: Services,
    private readonly member: Member,
    dryRun: boolean,
  ) {
    const { counter, user, viewer } = member;
    this.seenVersion = counter.version;
    if (dryRun)
      this.rehearsal = new ClinicTransaction(services.db, services.subjects, counter, user, viewer, nowOf(services));
  }

  write(batch: readonly PlannedWrite[]): Promise<void> {
    return this.step(async (transaction) => {
      const { stored } = transaction;
      const horses = (await this.changesSinceLastStep(transaction)).filter(({ entity }) => entity === "horse");
      await stored.prefetch([...horses, ...batch.map(({ entity, data }) => ({ entity, id: data.id }))]);
      for (const { id } of horses) {
        const chipNo = (await stored.get("horse", id))?.chipNo;
        if (chipNo) this.newChips.add(chipNo);
      }
      for (const planned of batch) await this.attempt(transaction, planned);
    });
  }

  private step<T>(work: (transaction: ClinicTransaction) => Promise<T>): Promise<T> {
    if (this.rehearsal) return work(this.rehearsal);
    return changeClinic(this.services, this.member, (transaction) => {
      if (transaction.viewer.role !== "vet") refuse("forbidden");
      return work(transaction);
    });
  }

  private async changesSinceLastStep({ db, clinicId, counter }: ClinicTransaction) {
    const rows = await db
      .selectFrom("records")
      .select(["entity", "id"])
      .where("clinic_id", "=", clinicId)
      .where("version", ">", this.seenVersion)
      .execute();
    this.seenVersion = counter.version;
    return rows as { entity: EntityName; id: string }[];
  }

  private async attempt(transaction: ClinicTransaction, planned: PlannedWrite): Promise<void> {
    const { entity, op, data: payload, line, sheet } = planned;
    // The same file is being imported twice at once, and the other import got here first.
    if (op === "create" && (await transaction.stored.findAnywhere(entity, payload.id))) return;
    try {
      if (Object.values(payload).some((value) => this.refused.has(value))) refuse("missing_reference");
      if (CHECKED_BY_THE_PLAN.includes(entity) && !this.newChips.has(payload.chipNo))
        await transaction.writeTrusted([{ entity, op, payload }]);
      else {
        const { flags } = await transaction.write({ entity, op, payload });
        this.problems.push(...flags.map((flag) => ({ ...flag, line, sheet })));
      }
      this.taken.push(planned);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      if (op === "create") this.refused.add(payload.id);
      this.problems.push({ ...error.problems[0], line, sheet, skipped: true });
    }
  }
}
