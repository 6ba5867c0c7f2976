import { setImmediate as letOthersRun } from "node:timers/promises";
import { ledgerOf } from "@equine/domain/billing/agency/records";
import { type ChainReport, invoiceLink, recordLink, verifyChains } from "@equine/domain/billing/invoices/verification";
import { chunks } from "@equine/domain/common/lists";
import { refuse } from "@equine/domain/common/refusal";
import type { EntityName, Stored } from "@equine/domain/model/entities";
import { UnrestrictedReader } from "../data/unrestrictedReader";
import type { Database } from "../database/tables";
import { recordPages } from "../transfer/recordPages";

const HASHES_PER_TURN = 200;

async function linksOf<E extends EntityName, Link>(
  db: Database,
  clinicId: string,
  entity: E,
  linkOf: (record: Stored<E>) => Link,
) {
  const links: Link[] = [];
  for await (const page of recordPages(db, clinicId, entity)) {
    for (const some of chunks(page as Stored<E>[], HASHES_PER_TURN)) {
      links.push(...some.map(linkOf));
      await letOthersRun();
    }
  }
  return links;
}

async function headsOf(db: Database, clinicId: string) {
  const read = new UnrestrictedReader(db, clinicId, "The chains are checked whole, and only the faults are reported");
  const [clinic, ledger] = [(await read.get("clinic", clinicId)) ?? refuse("not_found"), await ledgerOf(read)];
  return { clinic, ledger, mark: `${clinic.lastInvoiceHash} ${ledger?.head?.hash}` };
}

/** It takes no lock. An invoice issued meanwhile looks like a break, so faults count only if neither chain has moved. */
export async function verifyClinic(db: Database, clinicId: string): Promise<ChainReport & { name: string }> {
  const { clinic, ledger, mark } = await headsOf(db, clinicId);
  const invoices = await linksOf(db, clinicId, "invoice", invoiceLink);
  const report = verifyChains(clinic, ledger, invoices, await linksOf(db, clinicId, "taxRecord", recordLink));
  const isInDoubt = report.faults.length > 0 && (await headsOf(db, clinicId)).mark !== mark;
  return isInDoubt ? verifyClinic(db, clinicId) : { name: clinic.name, ...report };
}
