import { refuse } from "../../common/refusal";
import { dayOf } from "../../common/time";
import { dotted, formats } from "../../language/formats";
import { say } from "../../language/phrases";
import type { Stored } from "../../model/entities";
import type { Reader } from "../../model/rules";
import { batchGroup } from "../groups";
import { hasNarcotic, prescriptionOf } from "../prescriptions/prescriptions";
import { batchesOf, movementsOf } from "../stock/batches";
import { signedQty, sumQty } from "../stock/stock";
import { kitWords } from "../words";
import { type Columns, periodOf, type Report, type ReportQuery, tabulate } from "./report";
import { withVoided } from "./voided";

interface Entry {
  product: string;
  date: string;
  what: string | undefined;
  detail?: string;
  change?: number;
  balance: number;
}

const COLUMNS: Columns<Entry> = [
  [["Producto", "Product"], ({ product }) => product],
  [["Fecha", "Date"], ({ date }) => date],
  [["Movimiento", "Movement"], ({ what }) => what],
  [["Origen o destino", "From or to"], ({ detail }) => detail || undefined],
  [["Cantidad", "Quantity"], ({ change }) => change],
  [["Saldo", "Balance"], ({ balance }) => balance],
];

async function detailOf(read: Reader, movement: Stored<"kitMovement">): Promise<string> {
  const horse = await read.get("horse", movement.horseId ?? "");
  if (!horse) return dotted(movement.supplier, movement.deliveryNote, movement.note);
  const treatment = await read.get("treatment", movement.treatmentId ?? "", batchGroup(movement.kitItemId));
  const prescription = treatment && (await prescriptionOf(read, treatment));
  return dotted(horse.name, prescription?.externalRef);
}

/** A corrected dose is listed once, as it really was. The batch's own ledger keeps the mistake and its undo. */
function withoutUndone(movements: readonly Stored<"kitMovement">[]) {
  const undone = new Set(movements.map(({ reversesId }) => reversesId));
  return movements.filter(({ id, reversesId }) => !reversesId && !undone.has(id));
}

/** Each narcotic's balance at the start of the period, and after each movement in it. */
export async function narcoticsBalance(read: Reader, query: ReportQuery): Promise<Report> {
  const { language } = query;
  const format = formats(language);
  const period = periodOf(query);
  const { timeZone } = (await read.list("clinic"))[0] ?? refuse("not_found");
  const entries: Entry[] = [];
  for (const { id, name, unit } of (await read.list("product")).filter(({ narcotic }) => narcotic)) {
    const product = `${name} (${say(kitWords.value[unit], language)})`;
    // A batch that ran out before the period adds nothing to it or to its opening balance.
    const batches = (await batchesOf(read, id)).filter(
      ({ qty, movedAt }) => qty > 0 || !movedAt || dayOf(movedAt, timeZone) >= period.from,
    );
    const ledger = withoutUndone(await movementsOf(read, batches));
    const movements = ledger.map((one) => ({ ...one, day: dayOf(one.at, timeZone) }));
    let balance = sumQty(movements.filter(({ day }) => day < period.from).map(signedQty));
    entries.push({
      product,
      date: format.day(period.from),
      what: say(["Saldo inicial", "Opening"], language),
      balance,
    });
    for (const movement of movements.filter(({ day }) => period.from <= day && day <= period.to)) {
      if (movement.reason.startsWith("transfer_")) continue;
      const change = signedQty(movement);
      balance = sumQty([balance, change]);
      const what = say(kitWords.value[movement.reason], language);
      entries.push({
        product,
        date: format.day(movement.day),
        what,
        detail: await detailOf(read, movement),
        change,
        balance,
      });
    }
  }
  return {
    title: say(["Estupefacientes", "Narcotics"], language),
    subject: period.inWords,
    note: await withVoided(
      say(
        ["Copia de trabajo. No sustituye al libro oficial.", "A working copy. It does not replace the official book."],
        language,
      ),
      read,
      { period, language, belongs: hasNarcotic },
    ),
    ...tabulate(COLUMNS, entries, language),
  };
}
