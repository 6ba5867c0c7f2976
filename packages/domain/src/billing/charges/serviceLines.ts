import { dequal } from "dequal";
import { priceAt } from "../../clinic/catalog";
import { derivedId } from "../../common/ids";
import { unique } from "../../common/lists";
import { type Money, splitMoney, subtractMoney, sumMoney } from "../../common/money";
import { refuse } from "../../common/refusal";
import { dayOf } from "../../common/time";
import { payersOn, sharesAreWhole } from "../../directory/ownership";
import { consequence, type Transition } from "../../model/consequences";
import type { Stored } from "../../model/entities";
import { accountGroup, horseGroup, UNBILLED } from "../../model/groups";
import { horseKeptBy } from "../../model/merging";
import type { Reader, RuleContext, Rules } from "../../model/rules";
import { changedFields, createOrUpdate, remove, update } from "../../model/writes";
import { lineNet } from "../totals";

type Line = Stored<"serviceLine">;

export const chargeId = (serviceLineId: string, clientId: string): string =>
  derivedId("charge", serviceLineId, clientId);

/** Looks among the unbilled charges first, so that finishing a visit does not load the client's whole account. */
export const findCharge = async (read: Reader, clientId: string, id: string) =>
  (await read.get("charge", id, UNBILLED)) ?? read.get("charge", id, accountGroup(clientId));

export async function chargesOfLine(read: Reader, line: Line): Promise<Stored<"charge">[]> {
  const charges = await Promise.all(
    line.payers.map(({ clientId }) => findCharge(read, clientId, chargeId(line.id, clientId))),
  );
  return charges.filter((charge) => charge !== undefined);
}

/** The payer's share of the line, before the correctives of a cancelled invoice changed it. */
export const uncorrectedNet = ({ net, correctedBy = "0" }: Stored<"charge">): Money => subtractMoney(net, correctedBy);

export async function payersOf(horseId: string, at: string, { read, clinic }: RuleContext) {
  const horse = (await read.get("horse", horseId)) ?? refuse("missing_reference", "horseId");
  return payersOn(horse, await read.list("ownershipShare"), dayOf(at, clinic.timeZone));
}

const FREE_AFTER_INVOICING = ["note", "visitId", "twinOfId", "ownerChanged"];

/** A service makes one charge for each of its payers, and keeps those charges up to date. */
const chargeEachPayer = consequence({
  writes: ["charge"],
  async run({ previous, next }: Transition<"serviceLine">, { read, clinic }) {
    // A charge copies neither of these fields, and they change most often, so the charges need not be read.
    const changed = previous && next && Object.keys(changedFields(previous, next));
    if (changed?.every((field) => field === "note" || field === "invoiceId")) return [];
    const existing = previous ? await chargesOfLine(read, previous) : [];
    const dropped = existing.filter((charge) => !next?.payers.some(({ clientId }) => clientId === charge.clientId));
    const removals = dropped.map((charge) => remove("charge", charge));
    if (!next || next.payers.length === 0) return removals;

    const { horseId, name, qty, unitPrice, discount, vatRate, at, visitId, quoteId } = next;
    const work = { serviceLineId: next.id, horseId, name, qty, unitPrice, discount, vatRate, at, visitId, quoteId };
    const shares = next.payers.map(({ percent }) => percent);
    const nets = splitMoney(lineNet(next), shares);
    // A corrected amount stands until the line is priced again, whoever pays it.
    const isCorrected =
      previous && lineNet(previous) === lineNet(next) && existing.some(({ correctedBy }) => correctedBy);
    const corrected = isCorrected ? splitMoney(sumMoney(existing.map(({ net }) => net)), shares) : nets;
    const isSharedAsBefore = dequal(previous?.payers, next.payers);
    const charges = next.payers.map((payer, index) => {
      const id = chargeId(next.id, payer.clientId);
      const charge = existing.find((one) => one.id === id);
      const [priced = "0.00", net = priced] = [nets[index], corrected[index]];
      const stands = isSharedAsBefore && charge && uncorrectedNet(charge) === priced;
      const amount = stands ? {} : { net, correctedBy: net === priced ? null : subtractMoney(net, priced) };
      return createOrUpdate("charge", charge, { id, ...work, ...payer, ...amount, date: dayOf(at, clinic.timeZone) });
    });
    return [...removals, ...charges];
  },
});

/** Work that turns out to have been done before a sale is the seller's debt. Anybody else who was paying still does. */
const chargeOwnersOfTheDay = consequence({
  writes: ["serviceLine"],
  async run({ previous, next }: Transition<"serviceLine">, context) {
    if (!previous || !next || next.fee || previous.at === next.at || !dequal(previous.payers, next.payers)) return [];
    const wasOwners = dequal(previous.payers, await payersOf(next.horseId, previous.at, context));
    return wasOwners ? [update("serviceLine", next, { payers: await payersOf(next.horseId, next.at, context) })] : [];
  },
});

export const serviceLineRules: Rules<"serviceLine"> = {
  async defaults({ horseId, catalogItemId, tier = 1, unitPrice, at, payers }, context) {
    const item = catalogItemId
      ? ((await context.read.get("catalogItem", catalogItemId)) ?? refuse("missing_reference", "catalogItemId"))
      : undefined;
    return {
      at: context.now,
      name: item?.name,
      vatRate: item?.vatRate,
      unitPrice: unitPrice ?? (item && (priceAt(item, tier) ?? refuse("tier_without_price", "tier"))),
      payers: payers ?? (horseId ? await payersOf(horseId, at ?? context.now, context) : []),
    };
  },

  async check(next, previous, context) {
    const { read } = context;
    const changed = Object.keys(changedFields(previous ?? {}, next));
    const frozen = previous?.invoiceId && changed.find((field) => !FREE_AFTER_INVOICING.includes(field));
    if (frozen) refuse("already_invoiced", frozen);
    if (previous && changed.includes("horseId") && !changed.includes("payers"))
      return { payers: await payersOf(next.horseId, next.at, context) };
    if (!changed.includes("payers") || next.payers.length === 0) return;
    const clientIds = unique(next.payers.map(({ clientId }) => clientId));
    if (!sharesAreWhole(next.payers) || clientIds.length < next.payers.length) refuse("shares_not_whole", "payers");
    for (const clientId of clientIds) if (!(await read.get("client", clientId))) refuse("missing_reference", "payers");
  },

  checkDelete({ invoiceId }) {
    if (invoiceId) refuse("already_invoiced");
  },

  consequences: { chargeEachPayer, chargeOwnersOfTheDay },
};

async function chargeUnownedWork(horseId: string, context: RuleContext) {
  const lines = await context.read.list("serviceLine", horseGroup(horseId));
  const unowned = lines.filter(({ payers }) => payers.length === 0);
  return Promise.all(
    unowned.map(async (line) => update("serviceLine", line, { payers: await payersOf(horseId, line.at, context) })),
  );
}

/** Work done before the owner was known is charged once they are. */
export const chargeFoundOwner = consequence({
  writes: ["serviceLine"],
  run: ({ previous, next }: Transition<"horse">, context) =>
    previous && !previous.clientId && next?.clientId ? chargeUnownedWork(next.id, context) : [],
});

/** The owner may also be found by merging an emergency's horse with its own record. */
export const chargeMergedOwner = consequence({
  writes: ["serviceLine"],
  async run(change: Transition<"recordMerge">, context) {
    const horse = await horseKeptBy(change, context.read);
    return horse?.clientId ? chargeUnownedWork(horse.id, context) : [];
  },
});
