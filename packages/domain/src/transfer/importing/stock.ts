// What a row of the catalogue or of the kit makes.
import { dequal } from "dequal";
import { CATEGORIES } from "../../clinic/categories";
import { clinicWords } from "../../clinic/words";
import * as field from "../../common/fields";
import { parseOrRefuse } from "../../common/refusal";
import * as cells from "../cells";
import { plain } from "./identities";
import type { Matchers } from "./matchers";
import type { RowReader } from "./rowReader";

let categories: Map<string, string> | undefined;

/** A category that has no equivalent here is left out, and the item goes under "other". */
function categoryNamed(text: string | undefined): string | undefined {
  categories ??= new Map(
    CATEGORIES.flatMap((key) => [key, ...clinicWords.value[key]].map((word) => [plain(word), key] as const)),
  );
  return categories.get(plain(text));
}

export function importService(row: RowReader, { catalogItem }: Matchers): void {
  const name = row.field("service", "catalogItem", "name");
  if (!name) return;
  const prices = (["price1", "price2", "price3"] as const).map(
    (column) => row.read(column, (cell) => parseOrRefuse(field.money, cells.readNumber(cell))) ?? null,
  );
  const vatRate = row.field("vatRate", "catalogItem", "vatRate", cells.readRate);
  const fields = {
    name,
    category: categoryNamed(row.text("category")),
    vatRate,
    prices: untilLast(prices),
  };
  // A starter item with no price takes the file's rate below, so that is no difference to report.
  const isUnpriced = catalogItem.register
    .namesakesOf(fields)
    .some((other) => untilLast(other.prices as string[]).length === 0);
  const item = catalogItem.settle(row, fields, { isSubject: true, uncompared: isUnpriced ? ["vatRate"] : [] }).record;
  if (!item) return;
  // A starter item of the same name is there from the first day, and takes the prices that it lacks.
  const held = item.prices as (string | null)[];
  const merged = untilLast(prices.map((price, tier) => held[tier] ?? price));
  if (!dequal(merged, untilLast(held)))
    catalogItem.register.amend(row.place, item, {
      prices: merged,
      ...(vatRate && untilLast(held).length === 0 && { vatRate }),
    });
  if (prices.some((price, tier) => price && price !== merged[tier])) row.report({ code: "price_kept" }, "service");
}

const untilLast = (prices: (string | null)[]) => prices.slice(0, prices.findLastIndex(Boolean) + 1);

export function importMedicine(row: RowReader, { kitItem }: Matchers): void {
  const fields = {
    drug: row.field("drug", "kitItem", "drug"),
    gtin: row.field("gtin", "kitItem", "gtin", cells.readLongCode),
    batch: row.field("batch", "kitItem", "batch"),
    expiry: row.date("expiry", cells.readExpiryCell),
    qty: row.read("qty", (cell) => parseOrRefuse(field.number(4, 0, 1_000_000), cells.readNumber(cell))) || undefined,
    antibiotic: row.read("antibiotic", cells.readYesOrNo),
    fedProhibited: row.read("fedProhibited", cells.readYesOrNo),
  };
  // One unreadable cell leaves the whole row out, because stock with a wrong batch, expiry or warning is unsafe.
  if (row.isFaulty) return row.report({ code: "medicine_left_out" }, "drug", true);
  const { qty, ...identity } = fields;
  const { record, origin, isKnown } = kitItem.settle(row, identity, { isSubject: true, onlyIfNew: { qty } });
  const isNew = kitItem.register.isMadeAt(origin, row.place);
  if (record && qty && !isKnown && !isNew) row.report({ code: "stock_not_added" }, "qty");
}
