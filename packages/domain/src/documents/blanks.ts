// What the vet fills in on a document. Facts about the horse, its owner and its yard come from their records.
import type { Phrase } from "../language/phrases";

export interface Blank {
  label: Phrase;
  /** Printed as a paragraph under its own heading. Short ones are printed side by side. */
  long?: true;
}

export const BLANKS = {
  procedure: { label: ["Procedimiento", "Procedure"] },
  estimate: { label: ["Coste estimado", "Estimated cost"] },
  grounds: { label: ["Motivo", "Reason"], long: true },
  medicine: { label: ["Medicamento que la motiva", "Medicine that requires it"] },
  remarks: { label: ["Observaciones", "Remarks"], long: true },
  species: { label: ["Especie", "Species"] },
  birthplace: { label: ["Lugar de nacimiento", "Place of birth"] },
  chipSite: { label: ["Lugar del microchip", "Microchip site"] },
  head: { label: ["Reseña: cabeza", "Markings: head"], long: true },
  leftFore: { label: ["Anterior izquierdo", "Left fore"] },
  rightFore: { label: ["Anterior derecho", "Right fore"] },
  leftHind: { label: ["Posterior izquierdo", "Left hind"] },
  rightHind: { label: ["Posterior derecho", "Right hind"] },
  body: {
    label: ["Reseña: cuerpo, remolinos, hierros y cicatrices", "Markings: body, whorls, brands and scars"],
    long: true,
  },
  use: { label: ["Uso (ocio, deporte, pastos)", "Use (leisure, sport, grazing)"] },
  tmeNumber: { label: ["N.º de la TME anterior", "Previous TME number"] },
  examinedOn: { label: ["Fecha de la exploración", "Date of examination"] },
  purpose: { label: ["Finalidad", "Purpose"] },
  findings: { label: ["Resultado de la exploración", "Findings"], long: true },
  otherVaccines: { label: ["Otras vacunas, según el pasaporte", "Other vaccinations, from the passport"], long: true },
  servedOn: { label: ["Fecha de la inseminación o cubrición", "Date of insemination or cover"] },
  stallion: { label: ["Semental", "Stallion"] },
  technique: { label: ["Método", "Method"] },
  foaledOn: { label: ["Fecha del parto", "Date of foaling"] },
  foal: { label: ["Potro (nombre, sexo y capa)", "Foal (name, sex and coat)"] },
  geneticDam: { label: ["Madre genética, si es otra", "Genetic dam, if another"] },
  fromSeason: { label: ["Desde la temporada", "From the season"] },
  attendingVet: { label: ["Veterinario", "Vet"] },
  licence: { label: ["N.º de colegiado", "Licence number"] },
} as const satisfies Record<string, Blank>;

export type BlankName = keyof typeof BLANKS;
export type BlankValues = Partial<Record<BlankName, string>>;

export const blankOf = (name: BlankName): Blank => BLANKS[name];
