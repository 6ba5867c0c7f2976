// Invoicing everyone at once.
import { chunks, unique } from "../../common/lists";
import type { Money } from "../../common/money";
import type { Problem } from "../../common/refusal";
import { monthOf } from "../../common/time";
import { UNBILLED } from "../../model/groups";
import type { Reader } from "../../model/rules";
import type { Write } from "../../model/writes";
import { twinProblem } from "../charges/twins";
import { MOST_INVOICE_LINES } from "../fields";
import { termsFor } from "../taxes";
import { balancesOf, draftInvoice, fiscalProblemOf, spendingCredit } from "./drafts";

export interface PlannedInvoice {
  clientId: string;
  name: string;
  total: Money;
  drafts: Write[];
  /** Why this client has to be left out. */
  problem: Problem | undefined;
}

const unbilledOf = async (read: Reader, clientId?: string) =>
  (await read.list("charge", UNBILLED)).filter((charge) => !clientId || charge.clientId === clientId);

/** The months (YYYY-MM) that have work to invoice, oldest first. */
export const unbilledMonths = async (read: Reader, clientId?: string): Promise<string[]> =>
  unique((await unbilledOf(read, clientId)).map(({ date }) => monthOf(date))).sort();

/** Separate jobs may share an invoice only if they are of one calendar month. */
export const unbilledIn = async (read: Reader, month: string, clientId?: string) =>
  (await unbilledOf(read, clientId)).filter(({ date }) => monthOf(date) === month);

/** What a run would issue for the unbilled work of one month. */
export async function planRun(read: Reader, month: string): Promise<PlannedInvoice[]> {
  const unbilled = await unbilledIn(read, month);
  const [clinic] = await read.list("clinic");
  const plan: PlannedInvoice[] = [];
  for (const { clientId, charges, total } of await balancesOf(read, unbilled)) {
    const client = await read.get("client", clientId);
    if (!clinic || !client) continue;
    const terms = await termsFor(read, clientId);
    const problem =
      (await fiscalProblemOf(read, clinic, client, { terms }, charges)) ?? (await twinProblem(read, charges));
    const drafts = problem
      ? []
      : chunks(charges, MOST_INVOICE_LINES).map((part) => spendingCredit(draftInvoice(clientId, part)));
    plan.push({ clientId, name: client.name, total, drafts, problem });
  }
  return plan.sort((one, other) => one.name.localeCompare(other.name));
}
