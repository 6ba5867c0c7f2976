import { sortBy, unique } from "../../common/lists";
import { refuse } from "../../common/refusal";
import { daysBetween } from "../../common/time";
import { dotted, formats } from "../../language/formats";
import { say } from "../../language/phrases";
import { wordFor } from "../../language/wording";
import type { Stored } from "../../model/entities";
import { horseGroup, treatingGroup } from "../../model/groups";
import type { Reader } from "../../model/rules";
import { batchGroup } from "../groups";
import { currentParties } from "../prescriptions";
import { type Columns, listMonths, periodOf, type Report, type ReportQuery, tabulate } from "./report";

/** The same batch in every vehicle. */
export async function twinsOf(read: Reader, item: Stored<"kitItem">): Promise<Stored<"kitItem">[]> {
  const isTwin = (other: Stored<"kitItem">) =>
    other.batch === item.batch && (item.productId ? other.productId === item.productId : other.drug === item.drug);
  return item.batch ? (await read.list("kitItem")).filter(isTwin) : [item];
}

export async function movementsOf(read: Reader, items: readonly Stored<"kitItem">[]): Promise<Stored<"kitMovement">[]> {
  const lists = await Promise.all(items.map(({ id }) => read.list("kitMovement", batchGroup(id))));
  return sortBy(lists.flat(), ({ at }) => at);
}

async function entryOf(read: Reader, treatment: Stored<"treatment">, horse: Stored<"horse">) {
  const item = await read.get("kitItem", treatment.kitItemId ?? "");
  const receipts = item
    ? (await movementsOf(read, await twinsOf(read, item))).filter(({ reason }) => reason === "in")
    : [];
  const all = (name: "supplier" | "deliveryNote") =>
    unique(receipts.flatMap((receipt) => receipt[name] ?? [])).join(", ");
  const prescription = await read.get("prescription", treatment.prescriptionId ?? "", horseGroup(horse.id));
  const parties =
    prescription && (prescription.parties ?? (await currentParties(read, prescription, treatment.authorId)));
  const author = (await read.list("membership")).find(({ userId }) => userId === treatment.authorId);
  return {
    ...treatment,
    horse,
    supplier: all("supplier") || undefined,
    deliveryNote: all("deliveryNote") || undefined,
    vet: parties?.vetName ?? author?.displayName,
    number: prescription?.externalRef ?? prescription?.number,
  };
}

type Entry = Awaited<ReturnType<typeof entryOf>>;

/** The treatments begun at a holding, with the fields of article 108 of Regulation (EU) 2019/6. */
export async function treatmentRegister(read: Reader, query: ReportQuery): Promise<Report> {
  const { language } = query;
  const format = formats(language);
  const period = periodOf(query);
  const yard = (await read.get("yard", query.yardId ?? refuse("required", "yardId"))) ?? refuse("not_found");
  const entries: Entry[] = [];
  for (const treatment of sortBy(
    await listMonths(read, "treatment", treatingGroup, period),
    (each) => each.startDate,
  )) {
    const horse = await read.get("horse", treatment.horseId);
    const isInPeriod = period.from <= treatment.startDate && treatment.startDate <= period.to;
    if (horse && isInPeriod && (treatment.yardId ?? horse.yardId) === yard.id)
      entries.push(await entryOf(read, treatment, horse));
  }
  const columns: Columns<Entry> = [
    [["Medicamento", "Product"], ({ drug }) => drug],
    [["Primera dosis", "First dose"], ({ startDate }) => format.day(startDate)],
    [["Caballo", "Horse"], ({ horse }) => horse.name],
    [["Identificación", "Identification"], ({ horse }) => horse.ueln ?? horse.chipNo],
    [
      ["Cantidad", "Quantity"],
      ({ qty, unit, dose }) => (qty && unit ? `${format.number(qty)} ${wordFor("value", unit, language)}` : dose),
    ],
    [["Duración (días)", "Duration (days)"], ({ startDate, endDate }) => daysBetween(startDate, endDate) + 1],
    [["Tiempo de espera (días)", "Withdrawal (days)"], ({ withdrawalDays }) => withdrawalDays],
    [["Lote", "Batch"], ({ batch }) => batch],
    [["Proveedor", "Supplier"], ({ supplier }) => supplier],
    [["Albarán", "Delivery note"], ({ deliveryNote }) => deliveryNote],
    [["Veterinario", "Vet"], ({ vet }) => vet],
    [["N.º de receta", "Prescription no."], ({ number }) => number],
  ];
  return {
    title: say(["Registro de tratamientos", "Treatment register"], language),
    subject: period.inWords,
    note: dotted(yard.name, yard.regaCode && `REGA ${yard.regaCode}`),
    ...tabulate(columns, entries, language),
  };
}
