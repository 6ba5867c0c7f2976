import { refuse } from "../../common/refusal";
import { dayOf } from "../../common/time";
import { dotted, formats } from "../../language/formats";
import { say } from "../../language/phrases";
import { wordFor } from "../../language/wording";
import type { Stored } from "../../model/entities";
import { horseGroup } from "../../model/groups";
import type { Reader } from "../../model/rules";
import { signedQty, sumOf } from "../stock";
import { movementsOf } from "./register";
import { type Columns, periodOf, type Report, type ReportQuery, tabulate } from "./report";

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
  const treatment = await read.get("treatment", movement.treatmentId ?? "", horseGroup(horse.id));
  const prescription = await read.get("prescription", treatment?.prescriptionId ?? "", horseGroup(horse.id));
  return dotted(horse.name, prescription?.externalRef);
}

/** Each narcotic's balance at the start of the period, and after each movement in it. */
export async function narcoticsBalance(read: Reader, query: ReportQuery): Promise<Report> {
  const { language } = query;
  const format = formats(language);
  const period = periodOf(query);
  const { timeZone } = (await read.list("clinic"))[0] ?? refuse("not_found");
  const entries: Entry[] = [];
  for (const { id, name, unit } of (await read.list("product")).filter(({ narcotic }) => narcotic)) {
    const product = `${name} (${wordFor("value", unit, language)})`;
    const batches = (await read.list("kitItem")).filter(({ productId }) => productId === id);
    const movements = (await movementsOf(read, batches))
      .filter(({ reason }) => !reason.startsWith("transfer_"))
      .map((movement) => ({ ...movement, day: dayOf(movement.at, timeZone) }));
    let balance = sumOf(movements.filter(({ day }) => day < period.from).map(signedQty));
    entries.push({
      product,
      date: format.day(period.from),
      what: say(["Saldo inicial", "Opening"], language),
      balance,
    });
    for (const movement of movements.filter(({ day }) => period.from <= day && day <= period.to)) {
      const change = signedQty(movement);
      balance = sumOf([balance, change]);
      const what = wordFor("value", movement.reason, language);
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
    note: say(
      ["Copia de trabajo. No sustituye al libro oficial.", "A working copy. It does not replace the official book."],
      language,
    ),
    ...tabulate(COLUMNS, entries, language),
  };
}
