// What the clinic already knows, offered as a document's first values.
import { sortBy, unique } from "../common/lists";
import { type Day, dayOf } from "../common/time";
import { licenceOf } from "../kit/prescriptions/licence";
import { formats } from "../language/formats";
import { inLanguage, type Language } from "../language/phrases";
import type { Stored } from "../model/entities";
import { horseGroup } from "../model/groups";
import type { Reader } from "../model/rules";
import type { BlankValues } from "./blanks";
import { certificateValues } from "./breedingCertificates";
import type { Template } from "./templates";

const USUAL = {
  species: ["Caballo", "Horse"],
  chipSite: ["Lado izquierdo del cuello", "Left side of the neck"],
} as const;

export interface Occasion {
  clinic: Stored<"clinic">;
  userId: string;
  today: Day;
  language: Language;
  /** The breeding event that a certificate is about. The mare's latest, when absent. */
  refId?: string | undefined;
}

/** Today's visit to the horse, with the work done or booked for it. */
export async function todaysVisitOf(
  read: Reader,
  horseId: string,
  { clinic, today }: Pick<Occasion, "clinic" | "today">,
) {
  const isToday = (at: string) => dayOf(at, clinic.timeZone) === today;
  const lines = (await read.list("serviceLine", horseGroup(horseId))).filter(({ at }) => isToday(at));
  const booked = (await read.list("appointment", horseGroup(horseId))).find(
    ({ start, status }) => status !== "cancelled" && isToday(start),
  );
  return {
    visitId: booked && (booked.visitId ?? booked.id),
    work: (booked?.type ?? unique(lines.map(({ name }) => name)).join(", ")).slice(0, 200),
  };
}

/** The user or, for an assistant, the first vet. Each signs under their own licence number. */
async function attendingVet(read: Reader, { clinic, userId }: Occasion): Promise<BlankValues> {
  const vets = (await read.list("membership")).filter(({ role }) => role === "vet");
  const vet = vets.find((each) => each.userId === userId) ?? vets[0];
  const own = (await read.list("prescriber")).find((each) => each.userId === vet?.userId);
  const licence = await licenceOf(read, clinic, vet?.userId ?? userId);
  return { attendingVet: own?.displayName ?? vet?.displayName, licence };
}

/** A horse's markings do not change, so its last identification sheet is the best start for the next. */
async function lastMarkings(read: Reader, horseId: string): Promise<BlankValues> {
  const sheets = (await read.list("document", horseGroup(horseId))).filter(({ template }) => template === "die");
  const { remarks: _, attendingVet: __, licence: ___, ...markings } = typedIn(sortBy(sheets, ({ at }) => at).at(-1));
  return markings;
}

/** What was typed on a document, to edit it or to replace it. */
export const typedIn = (document: Stored<"document"> | undefined): BlankValues =>
  Object.fromEntries(Object.entries(document?.fields ?? {}).filter(([, value]) => typeof value === "string"));

export async function prefill(
  read: Reader,
  template: Template,
  horseId: string,
  occasion: Occasion,
): Promise<BlankValues> {
  const { clinic, today, language } = occasion;
  return {
    ...inLanguage(USUAL, language),
    procedure: (await todaysVisitOf(read, horseId, occasion)).work,
    examinedOn: formats(language).day(today),
    ...(await attendingVet(read, occasion)),
    ...(template.kind === "die" && (await lastMarkings(read, horseId))),
    ...(await certificateValues(read, horseId, { ...occasion, templateKey: template.key, timeZone: clinic.timeZone })),
  };
}
