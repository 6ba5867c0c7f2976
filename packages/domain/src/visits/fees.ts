// A visit's fees. The sender records each one whole, and a rule keeps it shared among the horses that were seen.
import Big from "big.js";
import { dequal } from "dequal";
import { isFeeLine } from "../billing/charges/feeLines";
import type { SHARINGS } from "../billing/fields";
import { lineNet } from "../billing/totals";
import { derivedId } from "../common/ids";
import { groupBy, sortBy, unique } from "../common/lists";
import { type Money, splitMoney, sumMoney, toMoney } from "../common/money";
import { dayOf } from "../common/time";
import { type Payer, payersOn } from "../directory/ownership";
import { formats } from "../language/formats";
import { consequence, type Transition } from "../model/consequences";
import type { Stored } from "../model/entities";
import type { Reader, RuleContext } from "../model/rules";
import { asAct, create, createOrUpdate, remove, type Write } from "../model/writes";
import { findStop, membersOf, type Stop, stopOfHorse } from "../schedule/stops";
import { linesOfStop, type Occasion, readEntry, within, type WorkEntry } from "./visitWork";

type Line = Stored<"serviceLine">;
export type FeeEntry = Pick<WorkEntry, "itemId" | "tier" | "qty" | "unitPrice">;
export type Sharing = (typeof SHARINGS)[number];

/** The ids are derived, so two offline phones that finish the same visit cannot charge its fees twice. */
const feeId = (visitId: string, itemId: string, index: number) => derivedId("fee", visitId, itemId, String(index));

/** `horseId` is any horse of the visit. It holds each fee only until the rule has shared it out. */
export async function recordFees(
  read: Reader,
  { fees, sharing, horseId }: { fees: readonly FeeEntry[]; sharing: Sharing; horseId: string },
  { visitId = "", at }: Occasion,
): Promise<Write[]> {
  const writesOf = async (entry: FeeEntry) => {
    const { item, qty, unitPrice, remembering } = await readEntry(read, entry);
    const whole = { catalogItemId: item.id, tier: entry.tier, qty, unitPrice, fee: { sharing, qty } };
    const line = create("serviceLine", { ...whole, id: feeId(visitId, item.id, 0), horseId, visitId, at });
    return [...asAct(remembering), ...asAct([line])];
  };
  return (await Promise.all(fees.map((entry, index) => within("fees", index, () => writesOf(entry))))).flat();
}

/** A horse and who pays for it, or one equal part of a fee. There are no payers while the owner is unknown. */
interface Part {
  horseId: string;
  payers: Payer[];
}

const keyOf = ({ horseId, payers }: Part, by: Sharing) => (by === "byOwner" && payers[0]?.clientId) || horseId;

function partsOf(seen: readonly Part[], by: Sharing): Part[] {
  // A horse with no known owner still takes a part, which is charged once its owner is found.
  const byOwner = ({ horseId, payers }: Part): Part[] =>
    payers.length === 0
      ? [{ horseId, payers }]
      : payers.map(({ clientId }) => ({ horseId, payers: [{ clientId, percent: 100 }] }));
  const parts = groupBy(by === "byHorse" ? seen : seen.flatMap(byOwner), (part) => keyOf(part, by));
  return sortBy(parts, ([key]) => key).map(([, [first]]) => first!);
}

/**
 * The horses that had something done, or all when none did. Whoever pays for all of a horse's work, such as a buyer,
 * also pays for getting there. Otherwise its owners do.
 */
async function seenAt(stop: Stop, work: readonly Line[], { read, clinic }: RuleContext): Promise<Part[]> {
  const seen: Part[] = [];
  for (const horseId of unique((work.length > 0 ? work : membersOf(stop)).map((each) => each.horseId)).sort()) {
    const [first, ...others] = work.filter((line) => line.horseId === horseId).map(({ payers }) => payers);
    const horse = await read.get("horse", horseId);
    if (first && others.every((payers) => dequal(payers, first))) seen.push({ horseId, payers: first });
    else if (horse)
      seen.push({
        horseId,
        payers: payersOn(horse, await read.list("ownershipShare"), dayOf(stop.start, clinic.timeZone)),
      });
  }
  return seen;
}

/** How a part reads on an invoice. A fee that one payer has to themselves keeps its quantity and unit price. */
function pricedPart(name: string, qty: number, net: Money, parts: number) {
  const unitPrice = new Big(net).div(qty).round(4);
  const whole = { name, qty, unitPrice: unitPrice.eq(unitPrice.round(2)) ? toMoney(unitPrice) : unitPrice.toFixed() };
  if (parts === 1 && lineNet(whole) === net) return whole;
  const times = qty === 1 ? "" : ` × ${formats("es").number(qty)}`;
  return { name: `${name.slice(0, 90)}${times} (1/${parts})`, qty: 1, unitPrice: net };
}

const roundOf = ({ fee }: Line) => fee?.round ?? 0;

/** Shares what is not yet invoiced of one fee. The lines still add up to what they did, exactly. */
async function sharingOf(read: Reader, lines: readonly Line[], seen: readonly Part[]): Promise<Write<"serviceLine">[]> {
  const [invoiced, open] = [lines.filter(({ invoiceId }) => invoiceId), lines.filter(({ invoiceId }) => !invoiceId)];
  if (!open[0] || seen.length === 0) return [];
  const { catalogItemId = "", visitId = "", tier, vatRate, at, fee } = open[0];
  const { sharing, qty } = fee ?? { sharing: "byOwner", qty: 1 };
  const isFor = (part: Part) => (line: Line) => keyOf(line, sharing) === keyOf(part, sharing);
  const all = partsOf(seen, sharing);
  const unpaid = all.filter((part) => !invoiced.some(isFor(part)));
  const parts = unpaid.length > 0 ? unpaid : all;
  // A share from an earlier round has come back with a restored service, and the others have already absorbed it.
  const latest = Math.max(...lines.map(roundOf));
  const current = open.filter((line) => roundOf(line) === latest);
  if (current.length === 0) return open.map((line) => remove("serviceLine", line));
  const nets = splitMoney(
    sumMoney(current.map(lineNet)),
    parts.map(() => 1),
  );
  const name = (await read.get("catalogItem", catalogItemId))?.name ?? open[0].name;
  const count = invoiced.length + parts.length;

  // A payer keeps their line, since an invoice drafted with no signal may already name its charge.
  const own = parts.map((part) => open.find(isFor(part)));
  const spare = open.filter((line) => !own.includes(line));
  const freeIds = Array.from({ length: lines.length + parts.length }, (_, index) =>
    feeId(visitId, catalogItemId, index),
  ).filter((id) => !lines.some((line) => line.id === id));
  const shares = parts.map((part, index) => {
    const line = own[index] ?? spare.shift();
    return createOrUpdate("serviceLine", line, {
      id: line?.id ?? freeIds.shift(),
      ...{ catalogItemId, visitId, tier, vatRate, at, discount: null, fee: { sharing, qty, round: latest + 1 } },
      ...part,
      ...pricedPart(name, qty, nets[index]!, count),
    });
  });
  return [...spare.map((line) => remove("serviceLine", line)), ...shares];
}

/** The first release marked no line as shared, so its shares are known by their ids. */
const isShared = (line: Line, among: number): boolean =>
  line.fee !== undefined ||
  (isFeeLine(line) &&
    Array.from({ length: among }).some(
      (_, index) => line.id === feeId(line.visitId ?? "", line.catalogItemId ?? "", index),
    ));

const mayChangeParts = (previous: Line, next: Line) =>
  previous.horseId !== next.horseId || (previous.payers.length > 0 && !dequal(previous.payers, next.payers));

/** Shares a new fee, and shares a visit's fees again when a change to its work changes who takes part. */
export const shareFees = consequence({
  writes: ["serviceLine"],
  async run({ id, previous, next, restored }: Transition<"serviceLine">, context) {
    const { read } = context;
    const line = (previous ?? next)!;
    const isWholeFee = !previous && line.fee !== undefined && !line.fee.round;
    const isWork =
      !line.fee && !next?.fee && !isFeeLine(line) && (!previous || !next || mayChangeParts(previous, next));
    const own = line.visitId && (isWholeFee || isWork) && (await stopOfHorse(read, line.visitId, line.horseId));
    const stop = own && (await findStop(read, own.visitId, own.start));
    if (!stop) return [];

    const lines = await linesOfStop(read, stop);
    const shared = lines.filter((each) => isShared(each, lines.length));
    if (shared.length === 0) return [];
    const fees = groupBy(shared, ({ catalogItemId }) => catalogItemId);
    const work = lines.filter((each) => !each.fee && !isFeeLine(each));
    const seen = await seenAt(stop, work, context);
    if (isWholeFee) {
      const isChargedAlready = (fees.get(line.catalogItemId)?.length ?? 0) > 1;
      return isChargedAlready ? [remove("serviceLine", line)] : sharingOf(read, [line], seen);
    }
    const before = await seenAt(
      stop,
      [...work.filter((each) => each.id !== id), ...(previous ? [previous] : [])],
      context,
    );
    if (!restored && dequal(before, seen)) return [];
    return (await Promise.all(Array.from(fees.values(), (each) => sharingOf(read, each, seen)))).flat();
  },
});
