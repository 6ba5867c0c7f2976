// The three-part prescription of Annex III of Real Decreto 666/2023. The law wants it in Spanish.
import { headed, type Stationery } from "../../billing/papers/paperParts";
import { refuse } from "../../common/refusal";
import { dotted, formats } from "../../language/formats";
import { say } from "../../language/phrases";
import { patched } from "../../model/writes";
import type { Block, Paper } from "../../paper/paper";
import { isAntimicrobial, isExceptional } from "../choices";
import { amountInWords } from "../products/label";
import { kitWords } from "../words";
import {
  dateOf,
  isForHandSigning,
  packsOf,
  type PrescribedMedicine,
  type Prescription,
  validUntil,
} from "./prescriptions";

const PARTS = ["Original para el centro dispensador", "Copia para el titular del animal", "Copia para el veterinario"];
const PRUDENT_USE = "Respete la dosis, la duración y el tiempo de espera. Lea el prospecto.";

const format = formats("es");
const word = (value: keyof typeof kitWords.value) => say(kitWords.value[value], "es");
const inDays = (days: number) => `${days} ${days === 1 ? "día" : "días"}`;
const fact = (label: string, ...lines: (string | undefined)[]) => ({ label, lines });

function medicineBlocks(medicine: PrescribedMedicine): Block[] {
  const { drug, substance, pharmaForm, strength, unit, packSize, qty, batch, withdrawalDays } = medicine;
  const packs = packsOf(medicine);
  return [
    {
      type: "facts",
      facts: [
        fact(
          "Medicamento",
          drug,
          substance,
          dotted(
            pharmaForm,
            medicine.labelledStrength ?? (strength !== undefined && `${format.number(strength)} mg/${word(unit)}`),
          ),
          batch && `Lote ${batch}`,
        ),
        fact(
          "Posología",
          medicine.dose,
          dotted(`Vía ${medicine.route}`, inDays(medicine.days)),
          isExceptional(medicine) ? "Prescripción excepcional" : "Prescripción ordinaria",
          isAntimicrobial(medicine) ? `Uso ${word(medicine.antibioticUse).toLowerCase()}` : undefined,
        ),
        fact(
          "Cantidad",
          qty === undefined ? undefined : amountInWords(qty, unit),
          packs && `${packs.packs} × envase de ${amountInWords(packSize ?? 0, unit)}`,
          packs && `Se usa el ${format.number(packs.percent)} %`,
          withdrawalDays === undefined ? undefined : `Tiempo de espera: ${inDays(withdrawalDays)}`,
        ),
      ],
    },
  ];
}

function partBlocks(prescription: Prescription): Block[] {
  const { parties = {}, medicines } = prescription;
  const withdrawal = Math.max(...medicines.map(({ withdrawalDays = 0 }) => withdrawalDays));
  return [
    {
      type: "facts",
      facts: [
        fact("Titular", parties.ownerName, parties.ownerPhone, parties.ownerEmail, `REGA ${parties.regaCode}`),
        fact("Animal", parties.horseName, "Especie equina · 1 animal", parties.animalCode),
        fact("Veterinario", parties.vetName, `Colegiado n.º ${parties.licenceNo}`, parties.vetPhone, parties.vetEmail),
      ],
    },
    {
      type: "facts",
      facts: [
        fact("Tipo de dispensación", word(prescription.supply)),
        fact("Fecha de prescripción", format.day(dateOf(prescription))),
        fact("Válida hasta", format.day(validUntil(prescription))),
      ],
    },
    ...medicines.flatMap(medicineBlocks),
    {
      type: "facts",
      facts: [
        fact("Indicación", prescription.indication),
        fact("Tiempo de espera del tratamiento", inDays(withdrawal)),
        fact("Advertencias", prescription.warnings, PRUDENT_USE),
      ],
    },
    { type: "signatures", signatures: [{ label: "Firma manuscrita del veterinario", lines: [parties.vetName] }] },
  ];
}

/** Three pages for each prescription. */
export function prescriptionPaper(prescriptions: readonly Prescription[], stationery: Stationery): Paper {
  if (!prescriptions.every(isForHandSigning)) refuse("prescription_not_printable");
  const pages = prescriptions.flatMap((prescription) =>
    PARTS.map((part): Block[] => [
      { type: "heading", text: `${part} · ${prescription.number}` },
      ...partBlocks(prescription),
    ]),
  );
  return {
    // The prescriber's own licence is the only one that may appear.
    ...headed({ ...stationery, clinic: patched(stationery.clinic, { licenceNo: null }) }, "es"),
    title: "Receta veterinaria",
    reference: prescriptions.length === 1 ? prescriptions[0]?.number : undefined,
    footnote: "Sin validez hasta que la firme a mano el veterinario. Consérvese cinco años.",
    blocks: pages.flatMap((page, at): Block[] => (at > 0 ? [{ type: "pageBreak" }, ...page] : page)),
  };
}
