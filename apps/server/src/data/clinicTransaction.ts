import { refuse } from "@equine/domain/common/refusal";
import type { Instant } from "@equine/domain/common/time";
import { applyTrusted, applyWrite, type Circumstances, type Outcome, type Reconcile } from "@equine/domain/model/apply";
import type { Stored } from "@equine/domain/model/entities";
import { Staging } from "@equine/domain/model/staging";
import type { Write } from "@equine/domain/model/writes";
import type { Account } from "@equine/domain/team/requests";
import type { Viewer } from "@equine/domain/team/roles";
import type { Stamps } from "@equine/sync/merge";
import { requireOwnSeries } from "../billing/series";
import type { Database, Tables } from "../database/tables";
import { requireReadableFiles } from "../media/access";
import { refreshRings } from "../records/rings";
import { endSellersAccess } from "../records/sharedHorses";
import { nowOf, type Services } from "../services";
import { currentGrant } from "../team/grants";
import { auditOf } from "./audit";
import { ClinicReader } from "./clinicReader";
import { serverRules } from "./serverRules";
import { storeChanges } from "./storeChanges";

export interface Actor {
  clinicId: string;
  user: Account;
}

/** The only way in which a clinic's records change. Writes are staged in memory, audited, and stored together. */
export class ClinicTransaction {
  /** The records as they were when the transaction began. */
  readonly stored: ClinicReader;
  /** The records with this transaction's writes. */
  readonly read: Staging;
  /** New field stamps, by record key. */
  readonly stamps = new Map<string, Stamps>();

  constructor(
    readonly db: Database,
    readonly counter: Tables["clinics"],
    readonly user: Account,
    readonly viewer: Viewer,
    readonly now: Instant,
  ) {
    this.stored = new ClinicReader(db, counter.id);
    this.read = new Staging(this.stored);
  }

  get clinicId(): string {
    return this.counter.id;
  }

  async clinic(): Promise<Stored<"clinic">> {
    return (await this.read.get("clinic", this.clinicId)) ?? refuse("not_found");
  }

  /** A write by the user, checked against their rights and the rules. If it is refused, nothing of it is staged. */
  async write(write: Write, reconcile?: Reconcile): Promise<Outcome> {
    const outcome = await applyWrite(this.read, write, this.circumstances(this.now), reconcile);
    if (outcome.changes[0]) await requireReadableFiles(this.db, this.stored, this.viewer, outcome.changes[0]);
    await requireOwnSeries(this.db, this.counter, outcome.changes);
    this.stage(outcome, this.now);
    return outcome;
  }

  /** Writes that the server makes on the user's behalf, once the calling code has checked their rights. */
  async writeTrusted(writes: readonly Write[], at: Instant = this.now): Promise<void> {
    this.stage(await applyTrusted(this.read, writes, this.circumstances(at)), at);
  }

  /** Takes a version for a change that is not a record. */
  nextVersion(): number {
    return ++this.counter.version;
  }

  async finish(): Promise<void> {
    await endSellersAccess(this);
    await refreshRings(this);
    const version = await storeChanges(this.db, this.stored, this.counter.version, this.read.changes, this.stamps);
    await this.db
      .updateTable("clinics")
      .set({ version, refresh_at: this.counter.refresh_at })
      .where("id", "=", this.clinicId)
      .execute();
  }

  private circumstances(now: Instant): Circumstances {
    return { clinicId: this.clinicId, viewer: this.viewer, now, moment: "sync", rules: serverRules };
  }

  private stage({ changes }: Outcome, at: Instant): void {
    for (const change of changes.flatMap((made) => [made, ...auditOf(made, this.user, at)])) this.read.stage(change);
  }
}

/** Raises the clinic's counter. As the first statement of a transaction it makes writers take turns, on any server. */
export async function lockClinic(db: Database, clinicId: string): Promise<Tables["clinics"]> {
  const counter = await db
    .updateTable("clinics")
    .set((column) => ({ version: column("version", "+", 1) }))
    .where("id", "=", clinicId)
    .returningAll()
    .executeTakeFirst();
  return counter ?? refuse("unknown_membership");
}

/**
 * Runs `work` under the clinic's lock, with the rights that the user holds at that moment, or with `as` for someone
 * who is not a member yet. Inside, use only `transaction.db` and make no network calls.
 */
export async function changeClinic<T>(
  services: Services,
  { clinicId, user, as }: Actor & { as?: Viewer },
  work: (transaction: ClinicTransaction) => Promise<T>,
): Promise<T> {
  const { result, changes } = await services.db.transaction().execute(async (db) => {
    const counter = await lockClinic(db, clinicId);
    const viewer = as ?? (await currentGrant(db, clinicId, user.id))?.viewer ?? refuse("not_a_member");
    const transaction = new ClinicTransaction(db, counter, user, viewer, nowOf(services));
    const result = await work(transaction);
    await transaction.finish();
    return { result, changes: transaction.read.changes };
  });
  services.events.emit("committed", clinicId, changes);
  return result;
}
