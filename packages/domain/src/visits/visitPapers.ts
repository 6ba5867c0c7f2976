import { isFeeLine } from "../billing/charges/feeLines";
import { sortBy } from "../common/lists";
import { addDays, type Day, wallClock } from "../common/time";
import { directoryWords } from "../directory/words";
import { dotted, formats } from "../language/formats";
import { inLanguage, type Language, say } from "../language/phrases";
import type { Stored } from "../model/entities";
import { horseGroup } from "../model/groups";
import type { Reader } from "../model/rules";
import { type Block, letterheadOf, type Paper } from "../paper/paper";
import { describeVitalSigns } from "../records/examinations/vitalSigns";
import { clinicalWords } from "../records/naming";
import { dueDate, protocolsOf, protocolName } from "../schedule/protocols/protocols";

const PHRASES = {
  report: ["Informe de visita", "Visit report"],
  referral: ["Hoja de derivación", "Referral sheet"],
  horse: ["Caballo", "Horse"],
  owner: ["Propietario", "Owner"],
  noOwner: ["Sin identificar", "Not identified"],
  to: ["Se deriva a", "Referred to"],
  reason: ["Motivo y hallazgos", "Reason and findings"],
  time: ["Hora", "Time"],
  signs: ["Constantes", "Vital signs"],
  work: ["Trabajo realizado", "Work done"],
  drug: ["Medicamento", "Medicine"],
  dose: ["Dosis", "Dose"],
  days: ["Fechas", "Dates"],
  next: ["Próximas fechas", "Next due"],
  foodChain: ["Consumo humano", "Food chain"],
} as const;

type Horse = Stored<"horse">;
interface Setting {
  clinic: Stored<"clinic">;
  visitId: string;
  day: Day;
  language: Language;
}

const table = (titles: string[], grows: number, rows: string[][]): Block[] =>
  rows.length > 0
    ? [{ type: "table", columns: titles.map((title, at) => ({ title, grow: at === grows })), sections: [{ rows }] }]
    : [];

/** What was found, done and given. It holds no prices, and no private notes. */
async function clinicalBlocks(read: Reader, horse: Horse, setting: Setting, medicinesSince: Day): Promise<Block[]> {
  const { clinic, visitId, language } = setting;
  const words = inLanguage(PHRASES, language);
  const format = formats(language);
  const group = horseGroup(horse.id);
  const ofVisit = <T extends { visitId?: string; at: string }>(records: readonly T[]) =>
    sortBy(
      records.filter((record) => record.visitId === visitId),
      ({ at }) => at,
    );
  const timeOf = ({ at }: { at: string }) => wallClock(at, clinic.timeZone).time;
  const signs = ofVisit(await read.list("vitalSigns", group));
  const lines = ofVisit(await read.list("serviceLine", group)).filter((line) => !isFeeLine(line));
  const treatments = (await read.list("treatment", group)).filter(
    ({ startDate, endDate }) => endDate >= medicinesSince && startDate <= addDays(setting.day, 1),
  );
  return [
    ...table(
      [words.time, words.signs],
      1,
      signs.map((each) => [timeOf(each), describeVitalSigns(each, language)]),
    ),
    ...table(
      [words.time, words.work],
      1,
      lines.map((line) => [timeOf(line), dotted(line.name, line.note)]),
    ),
    ...table(
      [words.drug, words.dose, words.days],
      0,
      treatments.map(({ drug, dose, route, startDate, endDate }) => [
        drug,
        dotted(dose, route && clinicalWords(language).value(route)),
        startDate === endDate ? format.day(startDate) : `${format.day(startDate)} – ${format.day(endDate)}`,
      ]),
    ),
  ];
}

/** Whether the horse's owner gets a report. They do not when somebody else, such as a buyer, pays for all its work. */
export function isForOwner({ id, clientId }: Horse, lines: readonly Stored<"serviceLine">[]): boolean {
  const payers = lines.filter(({ horseId }) => horseId === id).flatMap((line) => line.payers);
  return payers.length === 0 || payers.some((payer) => payer.clientId === clientId);
}

/** For one owner, so give it only that owner's horses. */
export async function visitReport(read: Reader, horses: readonly Horse[], setting: Setting): Promise<Paper> {
  const { clinic, day, language } = setting;
  const words = inLanguage(PHRASES, language);
  const format = formats(language);
  const blocks: Block[] = [];
  for (const horse of horses) {
    const next = sortBy(await protocolsOf(read, horse.id), dueDate).map(
      (protocol) => `${protocolName(protocol, language)} ${format.day(dueDate(protocol))}`,
    );
    blocks.push({ type: "heading", text: horse.name }, ...(await clinicalBlocks(read, horse, setting, day)));
    if (next.length > 0) blocks.push({ type: "paragraph", text: `${words.next}: ${dotted(...next)}` });
  }
  return {
    language,
    letterhead: letterheadOf(clinic, language),
    title: words.report,
    reference: format.day(day),
    blocks,
  };
}

const RECENT_MEDICINES_DAYS = 30;

export async function referralSheet(
  read: Reader,
  horse: Horse,
  { hospital, findings }: { hospital: string; findings: string },
  setting: Setting,
): Promise<Paper> {
  const { clinic, day, language } = setting;
  const words = inLanguage(PHRASES, language);
  const format = formats(language);
  const owner = await read.get("client", horse.clientId ?? "");
  const identity = [
    horse.name,
    dotted(
      horse.sex && say(directoryWords.value[horse.sex], language),
      horse.breed,
      horse.birthDate && format.day(horse.birthDate),
    ) || undefined,
    horse.weightKg ? `${format.number(horse.weightKg)} kg` : undefined,
    horse.chipNo && format.chip(horse.chipNo),
    `${words.foodChain}: ${say(directoryWords.value[horse.foodChain], language)}`,
  ];
  const facts = [
    { label: words.horse, lines: identity },
    { label: words.owner, lines: [owner?.name ?? words.noOwner, owner?.phone] },
    ...(hospital.trim() ? [{ label: words.to, lines: [hospital] }] : []),
  ];
  return {
    language,
    letterhead: letterheadOf(clinic, language),
    title: words.referral,
    reference: dotted(horse.name, format.day(day)),
    blocks: [
      { type: "facts", facts },
      { type: "heading", text: words.reason },
      { type: "paragraph", text: findings },
      ...(await clinicalBlocks(read, horse, setting, addDays(day, -RECENT_MEDICINES_DAYS))),
    ],
  };
}
