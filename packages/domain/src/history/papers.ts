import { groupBy } from "../common/lists";
import { refuse } from "../common/refusal";
import { dayOf, type Instant } from "../common/time";
import { dotted, formats } from "../language/formats";
import { inLanguage, type Language } from "../language/phrases";
import type { Stored } from "../model/entities";
import { horseGroup } from "../model/groups";
import type { Reader } from "../model/rules";
import { type Block, letterheadOf, type Paper } from "../paper/paper";
import { dentalSessions, teethGoneBefore } from "../records/dental/dental";
import { toothRows } from "../records/dental/toothWords";
import { horseOrExamined } from "../records/examinations/buyersRecords";
import { examinationFacts } from "../records/examinations/examinations";
import { clinicalWords } from "../records/naming";
import { historyEntries } from "./printedHistory";

const PHRASES = {
  history: ["Historia clínica", "Clinical history"],
  dental: ["Informe dental", "Dental report"],
  identity: ["Identificación", "Identification"],
  owner: ["Propietario", "Owner"],
  buyer: ["Comprador", "Buyer"],
  detail: ["Detalle", "Detail"],
  item: ["Apartado", "Item"],
  result: ["Resultado", "Result"],
  remarks: ["Observaciones", "Remarks"],
  noEntries: ["No hay anotaciones.", "There are no entries."],
  sound: ["No se han encontrado alteraciones en ningún diente.", "Nothing was found on any tooth."],
  gone: ["Ausentes de exploraciones anteriores", "Missing since earlier examinations"],
  triadan: [
    "La primera cifra es el cuadrante: 1 arriba a la derecha del caballo, 2 arriba a su izquierda, 3 abajo a su izquierda y 4 abajo a su derecha. Las otras dos cuentan los dientes de delante hacia atrás.",
    "The first digit is the quadrant: 1 is the horse's upper right, 2 upper left, 3 lower left and 4 lower right. The other two count the teeth from front to back.",
  ],
  confidential: [
    "Informe confidencial para el comprador. Describe al caballo el día del examen y no es una garantía.",
    "A confidential report for the buyer. It describes the horse on the day of the examination and is no warranty.",
  ],
} as const;

export const RECORD_PAPERS = ["history", "dental", "examination"] as const;

export interface PaperRequest {
  paper: (typeof RECORD_PAPERS)[number];
  horseId: string;
  /** The examination that a report is about. */
  entryId?: string | undefined;
  language: Language;
}

interface Context extends PaperRequest {
  read: Reader;
  timeZone: string;
}

type Body = Pick<Paper, "title" | "blocks" | "footnote"> & { at?: Instant; buyerId?: string | undefined };

const remarks = (text: string | undefined, language: Language): Block[] =>
  text
    ? [
        { type: "heading", text: inLanguage(PHRASES, language).remarks },
        { type: "paragraph", text },
      ]
    : [];

async function history({ read, horseId, timeZone, language }: Context): Promise<Body> {
  const phrases = inLanguage(PHRASES, language);
  const words = clinicalWords(language);
  const rows = (await historyEntries(read, horseId, timeZone, language)).map(({ at, lines }) => [
    formats(language).day(dayOf(at, timeZone)),
    // The fonts of a PDF have no triangles.
    lines.filter(Boolean).join("\n").replaceAll("▲", "(+)").replaceAll("▼", "(−)"),
  ]);
  const sections = Array.from(
    groupBy(rows, ([day]) => day?.slice(-4)),
    ([heading, ofYear]) => ({ heading, rows: ofYear }),
  );
  const columns = [{ title: words.field("date") }, { title: phrases.detail, grow: true }];
  return {
    title: phrases.history,
    blocks: [rows.length > 0 ? { type: "table", columns, sections } : { type: "paragraph", text: phrases.noEntries }],
  };
}

async function dental({ read, horseId, entryId, timeZone, language }: Context): Promise<Body> {
  const phrases = inLanguage(PHRASES, language);
  const words = clinicalWords(language);
  const sessions = await dentalSessions(read, horseId, timeZone);
  const { at, exam, findings } = sessions.find(({ id }) => id === entryId) ?? refuse("not_found");
  const rows = toothRows(findings, language);
  const columns = [{ title: words.field("tooth") }, { title: words.field("finding"), grow: true }];
  const facts = [
    { label: words.field("mouthFindings"), lines: exam?.mouthFindings.map(words.value) ?? [] },
    { label: phrases.gone, lines: [teethGoneBefore(sessions, at).join(", ")] },
  ].filter(({ lines }) => lines.some(Boolean));
  return {
    title: phrases.dental,
    at,
    blocks: [
      rows.length > 0 ? { type: "table", columns, sections: [{ rows }] } : { type: "paragraph", text: phrases.sound },
      ...(facts.length > 0 ? [{ type: "facts" as const, facts }] : []),
      ...remarks(exam?.note, language),
      { type: "paragraph", text: phrases.triadan },
    ],
  };
}

async function examination({ read, horseId, entryId = "", language }: Context): Promise<Body> {
  const phrases = inLanguage(PHRASES, language);
  const exam = await read.get("examination", entryId, horseGroup(horseId));
  if (exam?.horseId !== horseId) refuse("not_found");
  const rows = examinationFacts(exam, language);
  const columns = [{ title: phrases.item }, { title: phrases.result, grow: true }];
  return {
    title: clinicalWords(language).value(exam.kind),
    at: exam.at,
    buyerId: exam.clientId,
    footnote: exam.clientId && phrases.confidential,
    blocks: [
      ...(rows.length > 0 ? [{ type: "table" as const, columns, sections: [{ rows }] }] : []),
      ...remarks(exam.note, language),
    ],
  };
}

/** The clinical history, a dental report or an examination's report, from what `read` shows. None holds a price. */
export async function recordPaper(read: Reader, clinic: Stored<"clinic">, request: PaperRequest): Promise<Paper> {
  const { language } = request;
  const { timeZone } = clinic;
  const [phrases, words, format] = [inLanguage(PHRASES, language), clinicalWords(language), formats(language)];
  const { paper, horseId } = request;
  const horse =
    (await (paper === "examination" ? horseOrExamined(read, horseId) : read.get("horse", horseId))) ??
    refuse("not_found");
  const { at, buyerId, blocks, ...body } = await { history, dental, examination }[paper]({
    ...request,
    read,
    timeZone,
  });
  const client = await read.get("client", buyerId ?? horse.clientId ?? "");
  const labelled = (field: string, value: string | undefined) => value && `${words.field(field)}: ${value}`;
  const facts = [
    {
      label: words.entity("horse"),
      lines: [
        dotted(horse.name, horse.status !== "active" && words.value(horse.status)),
        dotted(horse.sex && words.value(horse.sex), horse.breed, horse.coat),
        labelled("birthDate", horse.birthDate && format.day(horse.birthDate)),
        labelled("warnings", horse.warnings),
      ],
    },
    {
      label: phrases.identity,
      lines: [
        labelled("chipNo", horse.chipNo && format.chip(horse.chipNo)),
        labelled("ueln", horse.ueln),
        labelled("foodChain", words.value(horse.foodChain)),
      ],
    },
    ...(client ? [{ label: buyerId ? phrases.buyer : phrases.owner, lines: [client.name] }] : []),
  ];
  return {
    ...body,
    language,
    letterhead: letterheadOf(clinic, language),
    reference: dotted(horse.name, at && format.day(dayOf(at, timeZone))),
    blocks: [{ type: "facts", facts }, ...blocks],
  };
}
