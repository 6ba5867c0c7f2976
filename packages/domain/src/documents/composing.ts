// Turns a template, the records and what the vet typed into the text that is read and signed.
import { z } from "zod";
import * as field from "../common/fields";
import { chunks, filterKeys } from "../common/lists";
import { parseOrRefuse, Refusal, refuse } from "../common/refusal";
import { directoryWords } from "../directory/words";
import { dotted, formats } from "../language/formats";
import { inLanguage, type Language, say } from "../language/phrases";
import type { Stored } from "../model/entities";
import type { Reader } from "../model/rules";
import { isBlank, type Patch } from "../model/writes";
import { blankOf, BLANKS, type BlankName, type BlankValues } from "./blanks";
import { reportWording } from "./breedingReport";
import { fillPlaceholders } from "./placeholders";
import type { ClinicDocument } from "./signing";
import type { HorseFact, Template } from "./templates";
import { vaccinationsOf } from "./vaccinations";

export type Wording = NonNullable<ClinicDocument["wording"]>;

const LONGEST_LINE = 200;
const MOST_FIELDS = 100;

const PHRASES = {
  horse: ["Caballo", "Horse"],
  owner: ["Propietario", "Owner"],
  yard: ["Cuadra", "Yard"],
  born: ["Nacimiento", "Born"],
  taxId: ["NIF", "Tax id"],
  foodChain: ["Consumo humano", "Food chain"],
  vaccinations: ["Historial de vacunación", "Vaccination history"],
  noVaccinations: ["No consta ninguna vacunación en esta clínica.", "This clinic has no vaccination on record."],
  day: ["Fecha", "Date"],
  vaccine: ["Vacuna", "Vaccine"],
  theOwner: ["el propietario", "the owner"],
  theVet: ["el veterinario", "the vet"],
} as const;

const present = (...lines: (string | undefined)[]) => lines.filter((line): line is string => Boolean(line));

export const missingFacts = (template: Template, horse: Stored<"horse">): HorseFact[] =>
  template.needs.filter((fact) => !horse[fact]);

async function identityOf(read: Reader, horse: Stored<"horse">, language: Language) {
  const [words, format] = [inLanguage(PHRASES, language), formats(language)];
  const owner = horse.clientId ? await read.get("client", horse.clientId) : undefined;
  const yard = horse.yardId ? await read.get("yard", horse.yardId) : undefined;
  const facts = [
    {
      label: words.horse,
      lines: present(
        horse.name,
        dotted(horse.sex && say(directoryWords.value[horse.sex], language), horse.breed, horse.coat),
        horse.birthDate && `${words.born}: ${format.day(horse.birthDate)}`,
        horse.chipNo && `Microchip ${format.chip(horse.chipNo)}`,
        horse.ueln && `UELN ${horse.ueln}`,
        `${words.foodChain}: ${say(directoryWords.value[horse.foodChain], language).toLowerCase()}`,
      ),
    },
    {
      label: words.owner,
      lines: present(owner?.name, owner?.taxId && `${words.taxId} ${owner.taxId}`, owner?.address),
    },
    { label: words.yard, lines: present(yard?.name, yard?.address, yard?.regaCode && `REGA ${yard.regaCode}`) },
  ];
  return { ownerName: owner?.name, facts: facts.filter(({ lines }) => lines.length > 0) };
}

interface Entry {
  label: string;
  text: string;
  long?: boolean;
}

/** In order, with neighbouring short entries side by side. */
function entryBlocks(entries: Entry[]): Wording {
  const firstLong = entries.findIndex(({ long }) => long);
  const short = firstLong < 0 ? entries : entries.slice(0, firstLong);
  const rows = chunks(short, short.length === 4 ? 2 : 3).map((row) => ({
    type: "facts" as const,
    facts: row.map(({ label, text }) => ({ label, lines: [text] })),
  }));
  const long = entries[firstLong];
  if (!long) return rows;
  const rest = entryBlocks(entries.slice(firstLong + 1));
  return [...rows, { type: "heading", text: long.label }, { type: "paragraph", text: long.text }, ...rest];
}

async function vaccinationBlocks(
  read: Reader,
  horseId: string,
  timeZone: string,
  language: Language,
): Promise<Wording> {
  const words = inLanguage(PHRASES, language);
  const rows = (await vaccinationsOf(read, horseId, timeZone, language)).map(({ day, name }) => [
    formats(language).day(day),
    name,
  ]);
  const columns = [{ title: words.day }, { title: words.vaccine, grow: true }];
  return [
    { type: "heading", text: words.vaccinations },
    rows.length > 0
      ? { type: "table", columns, sections: [{ rows }] }
      : { type: "paragraph", text: words.noVaccinations },
  ];
}

export interface Composition {
  clinic: Stored<"clinic">;
  template: Template;
  horse: Stored<"horse">;
  language: Language;
}

async function wordingOf(
  read: Reader,
  {
    clinic,
    template,
    horse,
    language,
  }: Omit<Composition, "template"> & { template: Pick<Template, "kind" | "wording"> },
  entries: Entry[],
  typed: BlankValues,
): Promise<Wording> {
  const { timeZone } = clinic;
  const fromSeason = Number(typed.fromSeason ?? 0);
  const words = inLanguage(PHRASES, language);
  const { facts, ownerName } = await identityOf(read, horse, language);
  const names = {
    horse: horse.name,
    owner: ownerName ?? words.theOwner,
    vet: typed.attendingVet ?? words.theVet,
    clinic: clinic.name,
  };
  // The wording is split into lines before the names are filled in, so that a name containing "# " cannot become a
  // heading.
  const clauses = present(...say(template.wording, language).split(/\s*\n\s*/)).map((line): Wording[number] => {
    const text = fillPlaceholders(line.replace(/^#\s+/, ""), names);
    return { type: /^#\s/.test(line) && text.length <= LONGEST_LINE ? "heading" : "paragraph", text };
  });
  return [
    { type: "facts", facts },
    ...entryBlocks(entries),
    ...(template.kind === "health_cert" ? await vaccinationBlocks(read, horse.id, timeZone, language) : []),
    ...(template.kind === "breeding_report"
      ? await reportWording(read, horse.id, { fromSeason, language, timeZone })
      : []),
    ...clauses,
  ];
}

function checkedBlanks({ blanks, required }: Template, typed: BlankValues): BlankValues {
  const shape = blanks.map((name) => {
    const text = blankOf(name).long ? field.longText : field.text(LONGEST_LINE);
    const schema = name === "fromSeason" ? field.matching("invalid_value", /^\d{4}$/) : text;
    return [name, required.includes(name) ? schema : schema.optional()] as const;
  });
  const given = blanks.filter((name) => !isBlank(typed[name])).map((name) => [name, typed[name]] as const);
  return parseOrRefuse(z.object(Object.fromEntries(shape)), Object.fromEntries(given));
}

const entriesOf = (fields: BlankValues, language: Language): Entry[] =>
  (Object.keys(fields) as BlankName[]).map((name) => ({
    ...blankOf(name),
    label: say(blankOf(name).label, language),
    text: fields[name] ?? "",
  }));

/** An unsigned document's text for the horse's present owner. With no template, only the owner's details are replaced. */
export async function wordingForOwner(
  read: Reader,
  { clinic, horse, template }: Pick<Composition, "clinic" | "horse"> & { template: Template | undefined },
  { wording, language, clientId = "" }: ClinicDocument,
  typed: BlankValues,
): Promise<Wording | undefined> {
  if (!wording) return undefined;
  if (template) {
    const fields = filterKeys(typed, (name) => Object.hasOwn(BLANKS, name));
    return wordingOf(read, { clinic, horse, template, language }, entriesOf(fields, language), fields);
  }
  const { facts, ownerName = say(PHRASES.theOwner, language) } = await identityOf(read, horse, language);
  const seller = (await read.get("client", clientId))?.name;
  return wording.map((block, at) => {
    if (block.type === "facts" && at === 0) return { ...block, facts };
    return "text" in block && seller ? { ...block, text: block.text.split(seller).join(ownerName) } : block;
  });
}

/** The fields of a draft that is ready to be read. It names everything that is missing, before anyone signs. */
export async function compose(read: Reader, composition: Composition, typed: BlankValues): Promise<Patch<"document">> {
  const { template, horse, language } = composition;
  const fields = checkedBlanks(template, typed);
  const [first, ...rest] = missingFacts(template, horse).map((fact) => ({ code: "required" as const, field: fact }));
  if (first) throw new Refusal(first, ...rest);
  return {
    horseId: horse.id,
    clientId: horse.clientId,
    template: template.kind,
    templateKey: template.key,
    name: say(template.title, language),
    signers: template.signers,
    language,
    fields,
    wording: await wordingOf(read, composition, entriesOf(fields, language), fields),
  };
}

/** For a document that came as bare fields. It gets none of our clauses, since its signer did not read them. */
export async function wordingFromFields(
  read: Reader,
  clinic: Stored<"clinic">,
  document: ClinicDocument,
): Promise<Wording> {
  const { horseId, template: kind, language, fields } = document;
  const horse = (await read.get("horse", horseId)) ?? refuse("missing_reference", "horseId");
  if (Object.keys(fields).length > MOST_FIELDS) refuse("too_long", "fields", { limit: MOST_FIELDS });
  const entries = Object.entries(fields).map(([name, value]) => {
    const text = typeof value === "string" ? value : JSON.stringify(value);
    const label = Object.hasOwn(BLANKS, name) ? say(blankOf(name as BlankName).label, language) : name;
    return { label, text, long: text.length > LONGEST_LINE };
  });
  return wordingOf(read, { clinic, horse, language, template: { kind, wording: ["", ""] } }, entries, {});
}
