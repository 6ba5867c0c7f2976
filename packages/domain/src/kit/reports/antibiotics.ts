import { formats } from "../../language/formats";
import { say } from "../../language/phrases";
import type { Reader } from "../../model/rules";
import { isAntibiotic, isExceptional } from "../choices";
import { prescribedGroup } from "../groups";
import {
  currentParties,
  dateOf,
  packsOf,
  type Parties,
  type PrescribedMedicine,
  prescriberId,
  type Prescription,
} from "../prescriptions/prescriptions";
import { kitWords } from "../words";
import { type Columns, listMonths, type Period, periodOf, type Report, type ReportQuery, tabulate } from "./report";
import { reportableAmong, reportDueOn } from "./unreported";
import { withVoided } from "./voided";

async function antibioticsIn(read: Reader, period: Period): Promise<Prescription[]> {
  const prescriptions = await listMonths(read, "prescription", prescribedGroup, period);
  return reportableAmong(prescriptions.filter(({ date }) => period.from <= date && date <= period.to));
}

type Entry = { prescription: Prescription; medicine: PrescribedMedicine; parties: Parties; dni: string | undefined };

/** The fields of Annex IV.2, with the horse, the batch and the state of the report. */
export async function antibioticReport(read: Reader, query: ReportQuery): Promise<Report> {
  const { language } = query;
  const { day } = formats(language);
  const word = (value: keyof typeof kitWords.value) => say(kitWords.value[value], language);
  const period = periodOf(query);
  const entries: Entry[] = [];
  for (const prescription of await antibioticsIn(read, period)) {
    const vetId = prescription.parties?.vetId ?? prescription.authorId;
    const parties = { ...(await currentParties(read, prescription, vetId)), ...prescription.parties };
    // The DNI is not kept on the prescription, which the horse's owner can read.
    const dni = (await read.get("prescriber", prescriberId(prescription.clinicId, vetId)))?.taxId;
    for (const medicine of prescription.medicines.filter(isAntibiotic))
      entries.push({ prescription, medicine, parties, dni });
  }
  const columns: Columns<Entry> = [
    [["Medicamento", "Product"], ({ medicine }) => medicine.drug],
    [["Principio activo", "Active substance"], ({ medicine }) => medicine.substance],
    [["Forma", "Form"], ({ medicine }) => medicine.pharmaForm],
    [
      ["Formato", "Pack size"],
      ({ medicine: { packSize, unit } }) => packSize && `${formats(language).number(packSize)} ${word(unit)}`,
    ],
    [["Envases", "Packs"], ({ medicine }) => packsOf(medicine)?.packs],
    [["% del envase", "% of pack"], ({ medicine }) => packsOf(medicine)?.percent],
    [["Lote", "Batch"], ({ medicine }) => medicine.batch],
    [["Caballo", "Horse"], ({ parties }) => parties.horseName],
    [["REGA", "REGA"], ({ parties }) => parties.regaCode],
    [["Especie", "Species"], () => say(["Équidos", "Equids"], language)],
    [["Veterinario", "Vet"], ({ parties }) => parties.vetName],
    [["DNI", "DNI"], ({ dni }) => dni],
    [["N.º de colegiado", "Licence no."], ({ parties }) => parties.licenceNo],
    [["Duración (días)", "Duration (days)"], ({ medicine }) => medicine.days],
    [["N.º de receta", "Prescription no."], ({ prescription }) => prescription.externalRef ?? prescription.number],
    [["Fecha", "Date"], ({ prescription }) => day(dateOf(prescription))],
    [
      ["Clase", "Class"],
      ({ medicine }) =>
        say(isExceptional(medicine) ? ["Excepcional", "Exceptional"] : ["Ordinaria", "Ordinary"], language),
    ],
    [["Uso", "Use"], ({ medicine }) => word(medicine.antibioticUse)],
    [["Dispensación", "Supply"], ({ prescription }) => word(prescription.supply)],
    [["Comunicar antes del", "Report by"], ({ prescription }) => day(reportDueOn(prescription))],
    [
      ["Marcada como comunicada", "Marked as reported"],
      ({ prescription: { reportedOn } }) => reportedOn && day(reportedOn),
    ],
  ];
  return {
    title: say(["Antibióticos", "Antibiotics"], language),
    subject: period.inWords,
    note: await withVoided(
      say(
        [
          "Datos para PRESVET. La aplicación no los envía: comunícalos tú a tu comunidad autónoma.",
          "Data for PRESVET. The app does not send it: report it to your region yourself.",
        ],
        language,
      ),
      read,
      { period, language, belongs: ({ medicines }) => medicines.some(isAntibiotic) },
    ),
    ...tabulate(columns, entries, language),
    prescriptions: entries.map(({ prescription }) => prescription),
  };
}
