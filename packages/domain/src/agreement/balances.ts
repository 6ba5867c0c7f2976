import { balanceOf, debtorsByAge } from "../billing/payments/debtors";
import { leftOfAll } from "../billing/payments/openingDebts";
import { dueOf } from "../billing/taxes";
import { sumOf } from "../billing/totals";
import { type Money, subtractMoney, sumMoney } from "../common/money";
import type { Day } from "../common/time";
import { accountGroup } from "../model/groups";
import type { Reader } from "../model/reader";
import { type Finding, finding } from "./faults";
import { seenBy, type Snapshot } from "./snapshot";

/** Only the age of a debt depends on the day, and ages are not compared. */
const ANY_DAY: Day = "2000-01-01";

/**
 * Compares what the screens show. The account, the statement, the reminder and the owner's screen all print
 * `balanceOf`, and the cash flow prints `debtorsByAge`. It holds on a device with unsent work too.
 */
export async function screensShowOneBalance(read: Reader): Promise<Finding[]> {
  const inCashFlow = new Map((await debtorsByAge(read, ANY_DAY)).debtors.map((debt) => [debt.clientId, debt.total]));
  const findings: Finding[] = [];
  for (const client of await read.list("client")) {
    const [{ total }, listed = "0.00"] = [await balanceOf(read, client.id), inCashFlow.get(client.id)];
    if (total !== listed)
      findings.push(
        finding(`${client.name} owes ${total} on the account, but ${listed} in the cash flow.`, { client }),
      );
  }
  return findings;
}

async function accountOf(books: Snapshot, clientId: string) {
  const group = accountGroup(clientId);
  const [invoice, payment, credit, openingDebt] = await Promise.all([
    books.list("invoice", group),
    books.list("payment", group),
    books.list("credit", group),
    books.list("openingDebt", group),
  ]);
  return { invoice, payment, credit, openingDebt };
}

type Account = Awaited<ReturnType<typeof accountOf>>;

/** What was invoiced less the money that changed hands. It reads none of the totals that rules keep on invoices. */
function invoicedLessReceived({ invoice, payment, credit, openingDebt }: Account): Money {
  const received = [
    ...payment.filter(({ status, method }) => status === "confirmed" && method !== "credit"),
    ...credit.filter(({ kind }) => kind === "deposit"),
  ];
  const refunded = sumOf(credit.filter(({ kind }) => kind === "refund"));
  return subtractMoney(sumMoney([...invoice.map(dueOf), leftOfAll(openingDebt), refunded]), sumOf(received));
}

function asItsOwnerHoldsIt(account: Account, clientId: string): Snapshot {
  const records = (["invoice", "payment", "credit", "openingDebt"] as const).flatMap((entity) =>
    account[entity].map((data) => ({ entity, data })),
  );
  return seenBy({ userId: "", role: "owner", permissions: [], horseIds: [], clientId }, records);
}

const netBalance = async (read: Reader, clientId: string) => {
  const { total, credit } = await balanceOf(read, clientId);
  return subtractMoney(total, credit);
};

export async function clientsHaveOneBalance(books: Snapshot): Promise<Finding[]> {
  const findings = await screensShowOneBalance(books);
  for (const client of books.all("client")) {
    const account = await accountOf(books, client.id);
    const shown = await netBalance(books, client.id);
    const others = {
      "their invoices less their payments come to": invoicedLessReceived(account),
      "their own screen shows": await netBalance(asItsOwnerHoldsIt(account, client.id), client.id),
    };
    for (const [where, amount] of Object.entries(others))
      if (amount !== shown)
        findings.push(finding(`The account of ${client.name} shows ${shown}, but ${where} ${amount}.`, { client }));
  }
  return findings;
}
