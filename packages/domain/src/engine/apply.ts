// The one path by which a record changes, on a device and on the server.
import { dequal } from "dequal";
import { type Problem, refuse } from "../common/refusal";
import { dayOf, type Instant } from "../common/time";
import type { Row } from "../model/declaration";
import type { EntityName } from "../model/entities";
import { forKeptRecords, withRetiredIdsReplaced } from "../model/merging";
import type { Reader, ServerReader } from "../model/reader";
import type { Viewer } from "../model/roles";
import type { RuleBook, RuleContext } from "../model/rules";
import { clearedValue, parseFields, parseRecord, senderFields } from "../model/validation";
import { changedFields, patched, type Write } from "../model/writes";
import { declarationOf, isEntityName } from "../registry/entities";
import { audienceOf, mayReadField, maySee, mayWriteEntity } from "./access";
import { consequencesOf, type NamedConsequence, writesOf } from "./consequences";
import type { Deletion, Deletions } from "./deletions";
import { type Dependent, dependentsOnDevice, dependentsOnServer } from "./dependents";
import { findTarget, findTwin } from "./finding";
import { type StagedChange, type Staging, stagingOver } from "./staging";

export interface Circumstances extends Pick<RuleContext, "moment"> {
  clinicId: string;
  viewer: Viewer;
  now: Instant;
  rules: readonly RuleBook[];
  deletions?: Deletions;
}

export interface Outcome {
  /** The record written and every record that followed from it. */
  changes: StagedChange[];
  flags: Problem[];
  /** A user's new or edited record as its checks left it, before any consequence changed it further. */
  written?: Row | undefined;
}

type Fields = Record<string, unknown>;

/** Settles an update or a delete against edits that its sender had not seen, and returns the values to apply. */
export type Reconcile = (current: Row, given: Fields) => Fields;

/** `Rules` with the record type erased. */
interface AnyRules {
  defaults?(given: Fields, context: RuleContext): Promise<Fields> | Fields;
  check?(
    next: Row,
    previous: Row | undefined,
    context: RuleContext,
    given: Fields,
  ): Promise<Fields | void> | Fields | void;
  checkDelete?(record: Row, context: RuleContext): Promise<void> | void;
}

interface Run extends RuleContext, Pick<Circumstances, "deletions"> {
  read: Staging;
  rulesOf(entity: EntityName): AnyRules[];
  consequencesOf(entity: EntityName): readonly NamedConsequence[];
}

async function run(base: Reader, at: Circumstances, work: (run: Run) => Promise<Row | void>): Promise<Outcome> {
  const { viewer, now, moment } = at;
  const clinic = (await base.get("clinic", at.clinicId)) ?? refuse("not_found");
  const { read, server } = stagingOver(base, moment);
  const flags: Problem[] = [];
  const written = await work({
    read,
    server,
    clinic,
    viewer,
    now,
    moment,
    deletions: at.deletions,
    // Worked out only when a rule asks, since time zones are slow.
    get today() {
      return dayOf(now, clinic.timeZone);
    },
    flag: (problem) => void flags.push(problem),
    referencesTo: (target, id) =>
      server
        ? dependentsOnServer(server, target, id)
        : dependentsOnDevice(read, target, id, dayOf(now, clinic.timeZone)),
    consequencesOf: (entity) => consequencesOf(at.rules, entity),
    rulesOf: (entity) =>
      at.rules.map((book) => book[entity] as AnyRules | undefined).filter((rules) => rules !== undefined),
  });
  return { changes: read.changes, flags, written: written ?? undefined };
}

/** Works out what a user's write changes, or throws a `Refusal`. Nothing is stored. */
export const applyWrite = (base: Reader, write: Write, at: Circumstances, reconcile?: Reconcile): Promise<Outcome> =>
  run(base, at, (context) => applyAsUser(write, context, reconcile));

/** The same for writes that the server itself makes, which need no rights and skip the checks. */
export const applyTrusted = (base: Reader, writes: readonly Write[], at: Circumstances): Promise<Outcome> =>
  run(base, at, async (context) => {
    for (const write of writes) await applyUnchecked(write, context);
  });

async function applyAsUser(
  write: Write,
  context: Run,
  reconcile: Reconcile = (_, given) => given,
): Promise<Row | void> {
  const { entity, op, payload } = write;
  const { viewer, clinic } = context;
  const declaration = declarationOf(entity);

  if (!mayWriteEntity(viewer, entity)) refuse("forbidden");
  if (payload.clinicId && payload.clinicId !== clinic.id) refuse("wrong_clinic");
  const previous = await findTarget(write, context);
  if (previous) requireSight(viewer, entity, previous);

  if (op === "delete") {
    if (!declaration.deletable) refuse("unchangeable");
    if (!previous) return;
    reconcile(previous, {});
    for (const rules of context.rulesOf(entity)) await rules.checkDelete?.(previous, context);
    return commit({ entity, id: payload.id, previous, next: undefined }, context);
  }

  if (op === "restore") {
    if (!declaration.deletable) refuse("unchangeable");
    // It is back already, after a double tap or a colleague's own undo.
    if (previous) return;
    const deletion = await deletionFor(write, context);
    if (deletion) return restoreAsUser(deletion, context);
    // Nothing was kept of it, so the sender's copy is entered as a new record is.
  }

  const given = parseFields(declaration, senderFields(declaration, payload));
  for (const [field, value] of Object.entries(given)) {
    if ((value !== null || op === "update") && !mayReadField(viewer, entity, field)) refuse("forbidden", field);
  }
  if (op === "create" && previous) return createdAgain(entity, previous, given, context);

  if (op === "update" && !previous) refuse("not_found");
  const next = previous ? edited(entity, previous, reconcile(previous, given)) : await created(entity, given, context);
  const twin = !previous && (await findTwin(entity, next, context));
  if (twin) return createdAgain(entity, twin, given, context);
  const written = await checked(entity, next, previous, context);
  await commit({ entity, id: payload.id, previous, next: written }, context);
  return written;
}

function requireSight(viewer: Viewer, entity: EntityName, record: Row): void {
  if (!maySee(viewer, entity, audienceOf(entity, record))) refuse("forbidden");
}

/** Refuses a user's record, or returns it with the rules' corrections. */
async function checked(entity: EntityName, given: Row, previous: Row | undefined, context: Run): Promise<Row> {
  const { viewer } = context;
  let next = given;
  requireSight(viewer, entity, next);
  if (context.server) await checkReferences(entity, changedFields(previous ?? {}, next), context.server, viewer);
  for (const rules of context.rulesOf(entity)) {
    const corrections = await rules.check?.(next, previous, context, given);
    if (corrections) next = patched(next, corrections);
  }
  return next;
}

/** What the delete took. The server knows, and a device that has forgotten has at least the record that it showed. */
async function deletionFor({ entity, payload, seen }: Write, context: Run): Promise<Deletion | undefined> {
  const kept = (await context.deletions?.find(entity, payload.id)) ?? (seen && [{ entity, record: seen }]);
  if (!kept) return undefined;
  const deletion: Dependent[] = [];
  for (const part of declarationOf(entity).rebuildsParts ? kept.slice(0, 1) : kept) {
    const record = await withRetiredIdsReplaced(context.read, part.record);
    // A record that rules make may have the merged id in its own, as a charge does. Its rule makes it again instead.
    const isOutdated =
      deletion.length > 0 && declarationOf(part.entity).write === "server" && !dequal(record, part.record);
    if (!isOutdated) deletion.push({ ...part, record });
  }
  return [deletion[0]!, ...deletion.slice(1)];
}

/** Whoever may delete a record may restore it, if the rules would still accept it. */
async function restoreAsUser([{ entity, record }, ...parts]: Deletion, context: Run): Promise<void> {
  requireSight(context.viewer, entity, record);
  // The right to delete may depend on the parts, such as a service's doses, so it is judged with them in place.
  const takeOutParts = context.read.savepoint();
  await stageMissing(parts, context);
  for (const rules of context.rulesOf(entity)) await rules.checkDelete?.(record, context);
  takeOutParts();
  context.isRestoring = true;
  const next = await checked(entity, record, undefined, context);
  await putBack([{ entity, record: next }, ...parts], context);
}

async function stageMissing(deletion: readonly Dependent[], context: Run): Promise<StagedChange[]> {
  const changes: StagedChange[] = [];
  for (const { entity, record } of deletion) {
    if (await findTarget({ entity, op: "restore", payload: record, seen: record }, context)) continue;
    changes.push({ entity, id: record.id, previous: undefined, next: record, restored: true });
  }
  for (const change of changes) context.read.stage(change);
  return changes;
}

/** Stages every record first, so that each one's consequences find the others in place and make no second copy. */
async function putBack(deletion: readonly Dependent[], context: Run, causes: readonly NamedConsequence[] = []) {
  for (const change of await stageMissing(deletion, context)) {
    // An earlier record's consequences may have changed this one, or found that it no longer belongs.
    const next = context.read.changeTo(change.entity, change.id)?.next;
    if (next) await runConsequences({ ...change, next }, context, causes);
  }
}

/** The first record stands. Sending the same values again is harmless, as after a double tap. */
function createdAgain(entity: EntityName, first: Row, given: Fields, { moment, flag }: Run): void {
  const { idempotent } = declarationOf(entity);
  const differing = Object.keys(given).filter((field) => given[field] !== null && !dequal(given[field], first[field]));
  if (differing.length === 0 || idempotent === true) return;
  // A device keeps no flags, so it refuses instead of dropping what the user has just observed.
  if (!idempotent || moment === "entry") refuse("already_exists");
  for (const field of differing) flag({ code: "recorded_twice", field });
}

async function created(entity: EntityName, given: Fields, context: Run): Promise<Row> {
  let record = patched<Fields>({ clinicId: context.clinic.id, authorId: context.viewer.userId }, given);
  for (const rules of context.rulesOf(entity)) {
    if (rules.defaults) record = patched(await rules.defaults(record, context), record);
  }
  return parseRecord(declarationOf(entity), record);
}

function edited(entity: EntityName, previous: Row, given: Fields): Row {
  const { editable } = declarationOf(entity);
  const values = Object.entries(given).map(([field, value]) => [
    field,
    value ?? clearedValue(declarationOf(entity), field),
  ]);
  const next = patched(previous, Object.fromEntries(values) as Fields);
  const frozen = editable && Object.keys(changedFields(previous, next)).find((field) => !editable.includes(field));
  return frozen ? refuse("unchangeable", frozen) : next;
}

async function checkReferences(
  entity: EntityName,
  changed: Fields,
  server: ServerReader,
  viewer: Viewer,
): Promise<void> {
  for (const [field, target] of Object.entries(declarationOf(entity).references ?? {})) {
    if (!isEntityName(target)) throw new Error(`${entity}.${field} refers to an unknown entity`);
    for (const id of [changed[field] ?? []].flat() as string[]) {
      const record = (await server.findAnywhere(target, id)) as Row | undefined;
      if (!record || !maySee(viewer, target, audienceOf(target, record))) refuse("missing_reference", field);
    }
  }
}

async function applyUnchecked(made: Write, context: Run, causes: readonly NamedConsequence[] = []): Promise<void> {
  const write = context.server ? await forKeptRecords(context.server, made) : made;
  if (!write) return;
  const { entity, op, payload } = write;
  const previous = await findTarget(write, context);
  if (op === "restore") return putBack(previous ? [] : ((await deletionFor(write, context)) ?? []), context, causes);
  if (op === "create" && previous && declarationOf(entity).idempotent) return;
  const next =
    op === "create"
      ? await created(entity, previous ? { ...payload, authorId: previous.authorId } : payload, context)
      : op === "update"
        ? previous && patched(previous, payload)
        : undefined;
  if (op === "create" && next && declarationOf(entity).idempotent && (await findTwin(entity, next, context))) return;
  await commit({ entity, id: payload.id, previous, next }, context, causes);
}

async function commit(change: StagedChange, context: Run, causes: readonly NamedConsequence[] = []): Promise<void> {
  if (dequal(change.previous, change.next)) return;
  context.read.stage(change);
  if (change.entity === "clinic" && change.next) context.clinic = change.next as RuleContext["clinic"];
  await runConsequences(change, context, causes);
}

/** Depth first: each write is followed to its end before the next is applied. */
async function runConsequences(change: StagedChange, context: Run, causes: readonly NamedConsequence[]): Promise<void> {
  for (const consequence of context.consequencesOf(change.entity)) {
    for (const write of await writesOf(consequence, causes, change, context))
      await applyUnchecked(write, context, [...causes, consequence]);
  }
}
