import { sortBy } from "../../common/lists";
import { refuse } from "../../common/refusal";
import { dayOf } from "../../common/time";
import { dotted, formats } from "../../language/formats";
import { say } from "../../language/phrases";
import type { Reader } from "../../model/rules";
import { batchInEveryVehicle, movementsOf, treatmentsWith } from "../stock/batches";
import { isGiving } from "../stock/stock";
import { type Cell, type Report, type ReportQuery } from "./report";

const COLUMNS = [
  ["Caballo", "Horse"],
  ["Fecha", "Date"],
  ["Cantidad", "Quantity"],
  ["Propietario", "Owner"],
  ["Teléfono", "Phone"],
  ["Cuadra", "Yard"],
] as const;

/** Every horse that received a batch, from any vehicle. */
export async function recallReport(read: Reader, { kitItemId, language }: ReportQuery): Promise<Report> {
  const item = (await read.get("kitItem", kitItemId ?? refuse("required", "kitItemId"))) ?? refuse("not_found");
  const { timeZone } = (await read.list("clinic"))[0] ?? refuse("not_found");
  const twins = await batchInEveryVehicle(read, item);
  // A treatment is kept even when its movement waits for review, and the first release stored API movements with none.
  const treatments = await treatmentsWith(read, twins);
  const movements = await movementsOf(read, twins);
  const accounted = new Set([
    ...treatments.map(({ id }) => id),
    ...movements.flatMap(({ reversesId }) => reversesId ?? []),
  ]);
  const doses = [
    ...treatments.map(({ horseId, startDate, qty }) => ({ horseId, day: startDate, qty })),
    ...movements
      .filter(
        (movement) => isGiving(movement) && !accounted.has(movement.id) && !accounted.has(movement.treatmentId ?? ""),
      )
      .map(({ horseId, at, qty }) => ({ horseId, day: dayOf(at, timeZone), qty })),
  ];
  const rows: Cell[][] = [];
  for (const { horseId = "", day, qty } of sortBy(doses, (dose) => dose.day)) {
    const horse = await read.get("horse", horseId);
    const owner = await read.get("client", horse?.clientId ?? "");
    const yard = await read.get("yard", horse?.yardId ?? "");
    rows.push([horse?.name, formats(language).day(day), qty, owner?.name, owner?.phone, yard?.name]);
  }
  return {
    title: say(["Trazabilidad del lote", "Batch recall"], language),
    subject: item.batch ?? "",
    note: dotted(item.drug, say(["caballos que han recibido este lote", "horses that received this batch"], language)),
    columns: COLUMNS.map((title) => say(title, language)),
    rows,
  };
}
