import { refuse } from "@equine/domain/common/refusal";
import type { Instant } from "@equine/domain/common/time";
import {
  applyTrusted,
  applyWrite,
  type Circumstances,
  type Outcome,
  type Reconcile,
} from "@equine/domain/engine/apply";
import { ServerStaging } from "@equine/domain/engine/staging";
import { keyOf, type Stored } from "@equine/domain/model/entities";
import type { Viewer } from "@equine/domain/model/roles";
import type { RuleBook } from "@equine/domain/model/rules";
import type { Write } from "@equine/domain/model/writes";
import { sharedRules } from "@equine/domain/registry/rulebook";
import type { Account } from "@equine/domain/team/requests";
import type { Stamps } from "@equine/sync/merge";
import type { Database, Tables } from "../database/tables";
import { nowOf, type Services } from "../services";
import { auditOf } from "./audit";
import { ClinicReader } from "./clinicReader";
import { StoredDeletions } from "./deletions";
import { noteWholeRecord } from "./disclosure";
import { currentGrant } from "./grants";
import { recordsBeside, type ServerSubject } from "./serverSubject";
import { storeChanges } from "./storeChanges";
import { UnrestrictedReader } from "./unrestrictedReader";

export interface Actor {
  clinicId: string;
  user: Account;
  /** The call comes from a device that its user has disconnected. */
  disconnected?: true;
}

/** The only way in which a clinic's records change. Writes are staged in memory, audited, and stored together. */
export class ClinicTransaction {
  /** The records as they were when the transaction began. */
  readonly stored: UnrestrictedReader;
  /** Every record, with this transaction's writes, for working out a change. It ignores the user's rights. */
  readonly read: ServerStaging;
  /** The same as the user may see them. Whatever goes into a reply is read from here. */
  readonly visible: ClinicReader;
  /** New field stamps, by record key. */
  readonly stamps = new Map<string, Stamps>();
  private readonly rules: readonly RuleBook[];
  readonly deletions: StoredDeletions;

  constructor(
    readonly db: Database,
    readonly subjects: readonly ServerSubject[],
    readonly counter: Tables["clinics"],
    readonly user: Account,
    readonly viewer: Viewer,
    readonly now: Instant,
  ) {
    this.stored = new UnrestrictedReader(db, counter.id, "Rules must see every record");
    this.read = new ServerStaging(this.stored);
    this.visible = new ClinicReader(this.read, { clinicId: counter.id, viewer });
    this.deletions = new StoredDeletions(db, counter.id, now);
    this.rules = [...sharedRules, ...subjects.flatMap(({ rules = [] }) => rules)];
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
    for (const subject of this.subjects) await subject.checkWrite?.(outcome.changes, this);
    this.stage(outcome, this.now);
    this.deletions.recent.note(write, outcome.changes);
    return outcome;
  }

  /** Writes that the server makes on the user's behalf, once the calling code has checked their rights. */
  async writeTrusted(writes: readonly Write[], at: Instant = this.now, author = this.user): Promise<void> {
    const circumstances = { ...this.circumstances(at), viewer: { ...this.viewer, userId: author.id } };
    const outcome = await applyTrusted(this.read, writes, circumstances);
    this.stage(outcome, at, author);
    this.deletions.recent.noteRevivable(outcome.changes);
  }

  /** Takes the next number of the clinic's counter for a change that is not a record, such as a member's new rights. */
  nextVersion(): number {
    return ++this.counter.version;
  }

  async finish(): Promise<void> {
    for (const subject of this.subjects) await subject.beforeStoring?.(this);
    const staged = this.read.changes;
    const changes = [...staged, ...(await recordsBeside(this.subjects, staged, this.db, this.stored))];
    const version = await storeChanges(this.db, this.stored, this.counter.version, changes, this.stamps);
    const returned: string[] = [];
    for (const { entity, id, previous, next } of staged)
      if (!previous && next && (await this.stored.find(entity, id))) returned.push(keyOf(entity, id));
    await this.deletions.store(this.read, returned);
    await this.db
      .updateTable("clinics")
      .set({ version, refresh_at: this.counter.refresh_at })
      .where("id", "=", this.clinicId)
      .execute();
  }

  private circumstances(now: Instant): Circumstances {
    const { clinicId, viewer, rules, deletions } = this;
    return { clinicId, viewer, now, moment: "sync", rules, deletions };
  }

  private stage({ changes }: Outcome, at: Instant, author = this.user): void {
    for (const change of changes.flatMap((made) => [made, ...auditOf(made, author, at)])) {
      noteWholeRecord(change.entity, change.next);
      this.read.stage(change);
    }
  }
}

/**
 * Raises the clinic's counter, which locks its row until the transaction ends. Every writer does this first, so a
 * clinic's changes are committed in the order of their versions, even by several servers.
 */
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
    const transaction = new ClinicTransaction(db, services.subjects, counter, user, viewer, nowOf(services));
    const result = await work(transaction);
    await transaction.finish();
    return { result, changes: transaction.read.changes };
  });
  services.events.emit("committed", clinicId, changes);
  return result;
}
