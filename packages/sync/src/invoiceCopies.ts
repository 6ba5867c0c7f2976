import { newId } from "@equine/domain/common/ids";
import { sortBy } from "@equine/domain/common/lists";
import { addDays, type Instant, monthsSpanning } from "@equine/domain/common/time";
import { accountGroup, booksGroup } from "@equine/domain/model/groups";
import type { QueuedOp } from "./queuedOp";
import type { Replica } from "./replica";

export type Resent = Pick<QueuedOp, "op" | "group">;

const COPIED_DAYS = 92;
/** The entities whose records the server turns into an invoice with the same id. */
const ISSUING = ["invoiceDraft", "correction"];

/**
 * The logged ops, with a sealed copy of each recent invoice and its tax records in place of the draft that asked for
 * it. A copy goes after the work that it bills and before its payments.
 */
export async function withInvoiceCopies(replica: Replica, logged: readonly Resent[], now: Instant): Promise<Resent[]> {
  const today = now.slice(0, 10);
  const copies: { id: string; issuedAt: string; resent: Resent }[] = [];
  for (const group of monthsSpanning(addDays(today, -COPIED_DAYS), addDays(today, 1)).map(booksGroup)) {
    const seals = await replica.records("invoiceSeal", group);
    for (const [id, invoice] of await replica.records("invoice", group)) {
      const taxRecords = [...(await replica.records("taxRecord", accountGroup(String(invoice.clientId)))).values()]
        .filter((record) => record.invoiceId === id && seals.has(record.id))
        .map((record) => ({ json: JSON.stringify(record), seal: seals.get(record.id)?.seal }));
      const payload = { id: newId(), invoiceJson: JSON.stringify(invoice), seal: seals.get(id)?.seal, taxRecords };
      const op = { id: newId(), entity: "invoiceCopy", op: "create", payload, queuedAt: now } as const;
      if (payload.seal) copies.push({ id, issuedAt: String(invoice.issuedAt), resent: { op, group: op.entity } });
    }
  }
  const waiting = new Map(sortBy(copies, ({ issuedAt }) => issuedAt).map(({ id, resent }) => [id, resent]));
  const copied = new Set(waiting.keys());
  const ordered: Resent[] = [];
  for (const sent of logged) {
    const { entity, payload } = sent.op;
    for (const id of Object.values(payload).flat() as string[]) {
      if (waiting.has(id)) ordered.push(waiting.get(id)!);
      waiting.delete(id);
    }
    if (!ISSUING.includes(entity) || !copied.has(payload.id)) ordered.push(sent);
  }
  return [...ordered, ...waiting.values()];
}
