import type { StagedChange } from "@equine/domain/engine/staging";
import type { EntityName } from "@equine/domain/model/entities";
import type { RuleBook } from "@equine/domain/model/rules";
import type { Op } from "@equine/sync/protocol";
import type { Database, Tables } from "../database/tables";
import type { Services } from "../services";
import type { Actor, ClinicTransaction } from "./clinicTransaction";
import type { UnrestrictedReader } from "./unrestrictedReader";

/**
 * What a subject adds to the server's handling of a change, listed in the order in which the steps run. Each subject
 * declares one in its `rules.ts`, and `subjects.ts` gathers them. A step stops a write by throwing a `Refusal`.
 */
export interface ServerSubject {
  /** Whether the clinic takes no writes for now. Its members can still read. */
  suspendsWrites?(services: Services, clinic: Tables["clinics"]): Promise<boolean>;
  /** Checks a pushed op before the clinic is locked, so it may wait for a file store or another service. */
  checkOp?(op: Op & { entity: EntityName }, services: Services, actor: Actor): Promise<void>;
  /** Rules that only the server may run. They run after those that devices run too. */
  rules?: readonly RuleBook[];
  /**
   * Checks a user's write against what rules cannot read, such as another table or another clinic. The first change is
   * the record written, and the rest followed from it. Nothing of the write is staged yet.
   */
  checkWrite?(changes: readonly StagedChange[], transaction: ClinicTransaction): Promise<void>;
  /** Whether the server must keep no copy of this refused op for review. */
  forbidsKeeping?(op: Op, transaction: ClinicTransaction): Promise<boolean>;
  /** Runs once at the end of every transaction, even an empty one, and may stage more writes. */
  beforeStoring?(transaction: ClinicTransaction): Promise<void>;
  /** Records worked out from the final form of the changes. They are stored with them, with no rules and no audit. */
  storedBeside?(changes: readonly StagedChange[], db: Database, stored: UnrestrictedReader): Promise<StagedChange[]>;
  /** Runs once when an earlier release's clinic is upgraded, to put right what that release let it store. */
  afterUpgrade?(transaction: ClinicTransaction): Promise<void>;
}

export async function areWritesSuspended(services: Services, clinic: Tables["clinics"]): Promise<boolean> {
  for (const subject of services.subjects) if (await subject.suspendsWrites?.(services, clinic)) return true;
  return false;
}

export async function recordsBeside(
  subjects: readonly ServerSubject[],
  changes: readonly StagedChange[],
  db: Database,
  stored: UnrestrictedReader,
): Promise<StagedChange[]> {
  const found: StagedChange[][] = [];
  for (const subject of subjects) found.push((await subject.storedBeside?.(changes, db, stored)) ?? []);
  return found.flat();
}
