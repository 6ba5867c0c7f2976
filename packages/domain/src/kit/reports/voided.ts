import { sortBy } from "../../common/lists";
import { formats } from "../../language/formats";
import { type Language, say } from "../../language/phrases";
import type { Reader } from "../../model/rules";
import { prescribedGroup } from "../groups";
import type { Prescription } from "../prescriptions/prescriptions";
import { listMonths, type Period } from "./report";

/** A report's note, followed by a line for each prescription of its period that it leaves out because it was voided. */
export async function withVoided(
  note: string,
  read: Reader,
  { period, language, belongs }: { period: Period; language: Language; belongs(prescription: Prescription): boolean },
): Promise<string> {
  const prescriptions = sortBy(await listMonths(read, "prescription", prescribedGroup, period), ({ number }) => number);
  const lines = prescriptions.flatMap((prescription) => {
    const { date, voidedOn, voidReason = "—", number, externalRef = number } = prescription;
    if (!voidedOn || date < period.from || date > period.to || !belongs(prescription)) return [];
    const day = formats(language).day(voidedOn);
    const voided = say(
      [`Receta ${externalRef} anulada el ${day}`, `Prescription ${externalRef} voided on ${day}`],
      language,
    );
    return `${voided}: ${voidReason}`;
  });
  return [note, ...lines].join("\n");
}
