// A horse's owners may be in one cell, in a column of co-owners, or on a row each.
import Big from "big.js";
import * as field from "../../common/fields";
import { filterKeys, unique } from "../../common/lists";
import { parseOrRefuse } from "../../common/refusal";
import { SINCE_ALWAYS } from "../../directory/ownerHistory";
import { readNumber } from "../cells";
import type { TableCell } from "../layout";
import { compare, type Fields, plain } from "./identities";
import type { Settled } from "./matcher";
import type { Matchers } from "./matchers";
import type { RowReader } from "./rowReader";

const PERCENT = /\(?\s*(\d{1,3}(?:[.,]\d+)?)\s*%\s*\)?/;
const percent = field.number(2, 0.01, 100);

/** A spreadsheet stores 50 % as 0.5. */
export function readShare(cell: TableCell): number {
  const share = new Big(readNumber(cell));
  return parseOrRefuse(percent, (share.lte(1) && !String(cell).includes("%") ? share.times(100) : share).toFixed(2));
}

/** "Ana Gil 60 %, Luis Paz (40 %)". With no percentages only a semicolon or a slash divides, as a name may hold "y". */
export function readOwners(cell: TableCell): { name: string; percent?: number }[] {
  const parts = String(cell).split(/\s*;\s*|\s+\/\s+|(?<=\p{L}.*%\)?)\s*(?:[,/+&-]|\b(?:y|e|and)\b)\s*/u);
  return parts.filter(Boolean).map((part) => {
    const share = PERCENT.exec(part)?.[1];
    const name = part.replace(PERCENT, " ").replace(/^[\s:-]+|[\s:-]+$/g, "");
    return { name, percent: share ? readShare(`${share}%`) : undefined };
  });
}

export interface Owner {
  client: Settled | undefined;
  percent?: number | undefined;
}

interface Holding {
  row: RowReader;
  horse: Settled;
  owners: Owner[];
}

const givenOf = (owners: readonly Owner[]) => owners.reduce((sum, owner) => sum.plus(owner.percent ?? 0), new Big(0));

/** Gathers each horse's owners while a file is read, and plans their shares at its end. */
export class CoOwners {
  private readonly holdings: Holding[] = [];
  private readonly latestByName = new Map<string, Holding>();

  constructor(
    private readonly matchers: Matchers,
    /** The horses that have shares already. */
    private readonly shared: ReadonlySet<string>,
  ) {}

  note(row: RowReader, horse: Settled, owners: Owner[]): void {
    if (owners.length === 1 && (owners[0]!.percent ?? 100) === 100) return;
    const holding = { row, horse, owners };
    this.holdings.push(holding);
    this.latestByName.set(plain(row.text("horse")), holding);
  }

  /** The horse of an earlier row whose missing share this row's owner holds. */
  joinedBy(row: RowReader, { name, ...fields }: Fields, owners: Owner[]): Settled | undefined {
    const holding = this.latestByName.get(plain(name));
    const all = [...(holding?.owners ?? []), ...owners];
    if (!holding?.horse.record || all.some((owner) => !owner.percent) || givenOf(all).gt(100)) return undefined;
    const given = Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== undefined));
    const { record, isKnown } = holding.horse;
    const { register } = this.matchers.horse;
    const holders = (register.identity.codes ?? []).flatMap((code) => register.holdersOf(code, given));
    if (holders.some(({ id }) => id !== record.id)) return undefined;
    if (!isKnown) {
      if (compare(given, record).differing.length > 0) return undefined;
      const lacking = filterKeys(given, (field) => record[field] === undefined);
      register.amend(row.place, record, lacking);
    }
    holding.owners = all;
    const about = { entity: "horse" as const, other: holding.row.place, differences: [] };
    row.remark({ code: "co_owner_row", params: { name: String(name) }, about });
    return holding.horse;
  }

  planShares(): void {
    for (const holding of this.holdings) this.plan(holding);
  }

  private plan({ row, horse, owners }: Holding): void {
    const { id, name, clientId } = horse.record!;
    const params = { name: String(name) };
    const clientIds = unique(owners.flatMap(({ client }) => client?.record?.id ?? []));
    const { ownershipShare } = this.matchers;
    if (this.shared.has(id) || (clientId && clientIds[0] && !clientIds.includes(clientId as string))) {
      const held = clientIds.every((each) => ownershipShare.register.namesakesOf({ horseId: id, clientId: each })[0]);
      if (!held || !horse.isKnown) row.tell({ code: "owners_stand", params });
      return;
    }
    const open = owners.filter((owner) => !owner.percent);
    const rest = new Big(100).minus(givenOf(owners));
    const each = rest.div(open.length || 1).round(2, Big.roundDown);
    if (clientIds.length < owners.length || (open.length > 0 ? each.lte(0) : !rest.eq(0)))
      return row.tell({ code: "shares_left_out", params });
    if (open.length > 1) row.tell({ code: "shares_assumed", params });
    for (const owner of owners) {
      const share = owner.percent ?? (owner === open[0] ? rest.minus(each.times(open.length - 1)) : each).toNumber();
      const links = { horseId: horse, clientId: owner.client };
      ownershipShare.settle(row, {}, { links, onlyIfNew: { percent: share, from: SINCE_ALWAYS } });
    }
  }
}
