import { sortBy, unique } from "../../common/lists";
import { refuse } from "../../common/refusal";
import { dotted, formats } from "../../language/formats";
import { say } from "../../language/phrases";
import type { Stored } from "../../model/entities";
import { treatingGroup } from "../../model/groups";
import type { Reader } from "../../model/rules";
import { daysOf } from "../giving/dose";
import { currentParties, prescriptionOf } from "../prescriptions/prescriptions";
import { batchInEveryVehicle, movementsOf } from "../stock/batches";
import { kitWords } from "../words";
import { type Columns, listMonths, periodOf, type Report, type ReportQuery, tabulate } from "./report";
import { withVoided } from "./voided";

type Source = Partial<Record<"supplier" | "deliveryNote", string>>;

/** Where each batch was bought, worked out once however many horses received it. */
async function sourcesOf(read: Reader, treatments: readonly Stored<"treatment">[]): Promise<Map<string, Source>> {
  const sources = new Map<string, Source>();
  for (const id of unique(treatments.flatMap(({ kitItemId }) => kitItemId ?? []))) {
    const item = await read.get("kitItem", id);
    const twins = item ? await batchInEveryVehicle(read, item) : [];
    const receipts = (await movementsOf(read, twins)).filter(({ reason }) => reason === "in");
    const all = (name: keyof Source) =>
      unique(receipts.flatMap((receipt) => receipt[name] ?? [])).join(", ") || undefined;
    sources.set(id, { supplier: all("supplier"), deliveryNote: all("deliveryNote") });
  }
  return sources;
}

async function entryOf(read: Reader, treatment: Stored<"treatment">, horse: Stored<"horse">) {
  const prescription = await prescriptionOf(read, treatment);
  const parties =
    prescription && (prescription.parties ?? (await currentParties(read, prescription, treatment.authorId)));
  const author = (await read.list("membership")).find(({ userId }) => userId === treatment.authorId);
  return {
    ...treatment,
    horse,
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
  for (const treatment of await listMonths(read, "treatment", treatingGroup, period)) {
    const horse = await read.get("horse", treatment.horseId);
    const isInPeriod = period.from <= treatment.startDate && treatment.startDate <= period.to;
    if (horse && isInPeriod && (treatment.yardId ?? horse.yardId) === yard.id)
      entries.push(await entryOf(read, treatment, horse));
  }
  const sources = await sourcesOf(read, entries);
  const rows = entries.map((entry) => ({ ...entry, ...sources.get(entry.kitItemId ?? "") }));
  const columns: Columns<Entry & Source> = [
    [["Medicamento", "Product"], ({ drug }) => drug],
    [["Lote", "Batch"], ({ batch }) => batch],
    [["Proveedor", "Supplier"], ({ supplier }) => supplier],
    [["Albarán", "Delivery note"], ({ deliveryNote }) => deliveryNote],
    [["Primera dosis", "First dose"], ({ startDate }) => format.day(startDate)],
    [
      ["Cantidad", "Quantity"],
      ({ qty, unit, dose }) => (qty && unit ? `${format.number(qty)} ${say(kitWords.value[unit], language)}` : dose),
    ],
    [["Duración (días)", "Duration (days)"], daysOf],
    [["Tiempo de espera (días)", "Withdrawal (days)"], ({ withdrawalDays }) => withdrawalDays],
    [["Caballo", "Horse"], ({ horse }) => horse.name],
    [["Identificación", "Identification"], ({ horse }) => horse.ueln ?? horse.chipNo],
    [["Veterinario", "Vet"], ({ vet }) => vet],
    [["N.º de receta", "Prescription no."], ({ number }) => number],
  ];
  return {
    title: say(["Registro de tratamientos", "Treatment register"], language),
    subject: period.inWords,
    note: await withVoided(dotted(yard.name, yard.regaCode && `REGA ${yard.regaCode}`), read, {
      period,
      language,
      belongs: ({ yardId }) => yardId === yard.id,
    }),
    ...tabulate(
      columns,
      sortBy(rows, ({ startDate, number }) => startDate + number),
      language,
    ),
  };
}
