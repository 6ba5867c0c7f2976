import { filterKeys, unique } from "@equine/domain/common/lists";
import { refuse } from "@equine/domain/common/refusal";
import type { Row } from "@equine/domain/model/declaration";
import type { Stored } from "@equine/domain/model/entities";
import { accountGroup } from "@equine/domain/model/groups";
import { retiredIds } from "@equine/domain/model/merging";
import { isFreeRole } from "@equine/domain/model/roles";
import { patched } from "@equine/domain/model/writes";
import { ENTRY_ENTITIES, idOfText, textOfEntry } from "@equine/domain/records/entries";
import { namesAnyOf, personalValuesOf } from "@equine/domain/transfer/naming";
import { ERASED, mustBeKept, withoutValues } from "@equine/domain/transfer/retention";
import { type Actor, changeClinic, type ClinicTransaction } from "../data/clinicTransaction";
import { fileKey } from "../media/storing";
import type { Services } from "../services";
import { removeMember } from "../team/memberships";
import { recordPages } from "./recordPages";
import { forgetUnstored, forgetUser, holding, mentioning, recordErasure, rewrite, scrubAudit } from "./scrubbing";
import { dropUnshownFiles, forgetDeletedFiles } from "./unshownFiles";

type Client = Stored<"client">;

const BARE = ["id", "clinicId", "authorId", "language"];
const bare = (record: Record<string, unknown>) => filterKeys(record, (field) => BARE.includes(field)) as Row;

/** Empties the merges that the client came out of, and returns the duplicates that those held. */
async function forgetDuplicates(transaction: ClinicTransaction, { id, language }: Client): Promise<Client[]> {
  const retired = await retiredIds(transaction.read);
  const merges = (await transaction.read.list("recordMerge")).filter(({ mergedId }) => retired.get(mergedId) === id);
  for (const merge of merges) {
    await scrubAudit(transaction, merge.id);
    rewrite(transaction, "recordMerge", merge, {
      ...merge,
      name: ERASED[language],
      mergedRecord: bare(merge.mergedRecord),
    });
  }
  return merges.map(({ mergedRecord }) => mergedRecord as Client);
}

/** Removes the accounts that are or were linked to the client, and a groom's or rider's that has their email. */
async function forgetAccounts(transaction: ClinicTransaction, cards: readonly Client[]): Promise<string[]> {
  const { db, read, clinicId } = transaction;
  const userIds: string[] = [];
  for (const { id } of cards) {
    await db.deleteFrom("invitations").where("clinic_id", "=", clinicId).where(holding("rights", id)).execute();
    const grants = db.selectFrom("grants").select("user_id").where("clinic_id", "=", clinicId);
    userIds.push(...(await grants.where(holding("rights", id)).execute()).map(({ user_id }) => user_id));
  }
  const staying: string[] = [];
  for (const membership of await read.list("membership")) {
    const { userId, role, clientId, email } = membership;
    const isTheirs = cards.some((card) => (clientId ? card.id === clientId : card.email === email));
    if (isFreeRole(role) && isTheirs) {
      await removeMember(transaction, membership);
      userIds.push(userId);
    } else staying.push(userId);
  }
  const gone = unique(userIds).filter((userId) => !staying.includes(userId));
  for (const userId of gone) await forgetUser(transaction, userId);
  return gone;
}

/** Lists the entries whose text names the client, and deletes the earlier texts that do, which nobody could reword. */
async function entriesNaming({ db, clinicId, read }: ClinicTransaction, cards: readonly Client[]) {
  const namesThem = namesAnyOf(cards);
  const namedIn: NonNullable<Stored<"erasure">["namedIn"]> = [];
  for (const entity of [...ENTRY_ENTITIES, "textRevision"] as const) {
    for await (const page of recordPages(db, clinicId, entity)) {
      for (const stored of page) {
        // This erasure may have rewritten it already.
        const record = (read.changeTo(entity, stored.id)?.next ?? stored) as Stored<"timelineEntry">;
        const [{ id, horseId }, text] = [record, textOfEntry(record)];
        if (!text || !namesThem(text)) continue;
        if (entity === "textRevision") read.stage({ entity, id, previous: stored, next: undefined });
        else namedIn.push({ entity, id, horseId, textId: idOfText(id, text) });
      }
    }
  }
  return namedIn;
}

/** Leaves the client as a nameless payer of what the law makes the clinic keep. Returns the ids of the files to delete. */
async function eraseRecords(transaction: ClinicTransaction, id: string): Promise<string[]> {
  const { db, read, clinicId } = transaction;
  const client = (await read.get("client", id)) ?? refuse("not_found");
  if (await read.get("erasure", id)) return [];
  if ((await read.list("charge", accountGroup(id))).some(({ invoiceId }) => !invoiceId))
    refuse("erasure_before_billing");

  const deletedFileIds = await forgetDeletedFiles(transaction, id);
  const cards = [client, ...(await forgetDuplicates(transaction, client))];
  const userIds = await forgetAccounts(transaction, cards);
  const personal = unique(cards.flatMap(personalValuesOf));
  for (const card of cards) {
    await scrubAudit(transaction, card.id);
    await forgetUnstored(transaction, card.id);
    for (const { entity, record } of await mentioning(transaction, card.id))
      if (entity !== "client" && !mustBeKept(entity, record))
        rewrite(transaction, entity, record, withoutValues(record, personal));
    for (const yard of await read.list("yard")) {
      if (yard.contactName === card.name)
        rewrite(transaction, "yard", yard, patched(yard, { contactName: null, phone: null }));
    }
  }
  rewrite(transaction, "client", client, { ...bare(client), name: ERASED[client.language] });

  // Stored verdicts are scrubbed too, because they repeat the values that lost a conflict.
  for (const value of personal) {
    await db
      .updateTable("ops")
      .set({ verdict: JSON.stringify({ state: "sent" }) })
      .where("clinic_id", "=", clinicId)
      .where(holding("verdict", JSON.stringify(value)))
      .execute();
  }
  await recordErasure(transaction, { id, clientId: id, namedIn: await entriesNaming(transaction, cards) });
  return dropUnshownFiles(transaction, { deletedFileIds, userIds });
}

export async function eraseClient(services: Services, actor: Actor, id: string): Promise<void> {
  const fileIds = await changeClinic(services, actor, (transaction) => eraseRecords(transaction, id));
  for (const fileId of fileIds)
    for (const isThumbnail of [false, true]) await services.files.remove(fileKey(actor.clinicId, fileId, isThumbnail));
}
