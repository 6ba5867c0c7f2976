// The limits on cash and on simplified invoices apply to a whole job, however it is split among invoices.
import { groupBy } from "../../common/lists";
import type { Money } from "../../common/money";
import type { Stored } from "../../model/entities";
import { accountGroup } from "../../model/groups";
import type { Reader } from "../../model/rules";
import { amountsOf, type Terms } from "../taxes";
import { greater } from "../totals";

type Charge = Stored<"charge">;
interface Billed {
  clientId: string;
  /** The quote of an advance. */
  quoteId?: string | undefined;
  terms?: Terms | undefined;
}

const jobOf = ({ visitId, quoteId }: Charge) => visitId ?? quoteId;

/** The total of the largest quote or visit of which a bill holds only a part, or zero. */
export async function largestSplitJob(
  read: Reader,
  { clientId, quoteId, terms }: Billed,
  charges: readonly Charge[],
): Promise<Money> {
  if (quoteId) return (await read.get("quote", quoteId, accountGroup(clientId)))?.total ?? "0.00";
  const billed = groupBy(charges.filter(jobOf), jobOf);
  if (billed.size === 0) return "0.00";
  const jobs = groupBy(await read.list("charge", accountGroup(clientId)), jobOf);
  return Array.from(billed, ([job, part]) => {
    const whole = jobs.get(job) ?? [];
    return whole.length > part.length ? amountsOf(whole, terms).total : "0.00";
  }).reduce(greater);
}
