// Invoicing everyone at once.
import { chunks } from "../common/lists";
import type { Money } from "../common/money";
import { type Problem, Refusal } from "../common/refusal";
import { monthOf } from "../common/time";
import { UNBILLED } from "../model/groups";
import type { Reader } from "../model/rules";
import type { Write } from "../model/writes";
import { byPayer, draftInvoice, invoiceKind } from "./drafts";
import { MOST_INVOICE_LINES } from "./fields";
import { amountsOf, termsFor } from "./taxes";

export interface PlannedInvoice {
  clientId: string;
  name: string;
  total: Money;
  drafts: Write[];
  /** Why this client has to be left out. */
  problem?: Problem;
}

/** What a run would issue for the unbilled work of one month (YYYY-MM), or of all time. */
export async function planRun(read: Reader, month?: string): Promise<PlannedInvoice[]> {
  const unbilled = (await read.list("charge", UNBILLED)).filter(({ date }) => !month || monthOf(date) === month);
  const plan: PlannedInvoice[] = [];
  for (const { clientId, charges } of byPayer(unbilled)) {
    const client = await read.get("client", clientId);
    if (!client) continue;
    const terms = await termsFor(read, clientId);
    const { total } = amountsOf(charges, terms);
    const planned = { clientId, name: client.name, total };
    try {
      invoiceKind(client, total);
      const drafts = chunks(charges, MOST_INVOICE_LINES).map((part) => draftInvoice(clientId, part, undefined, terms));
      plan.push({ ...planned, drafts });
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      plan.push({ ...planned, drafts: [], problem: error.problems[0] });
    }
  }
  return plan.sort((one, other) => one.name.localeCompare(other.name));
}
