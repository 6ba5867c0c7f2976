import { type Language, type Phrase, say } from "../language/phrases";

export const VIEWS = ["left", "right", "front"] as const;
export type BodyView = (typeof VIEWS)[number];

const ZONES = {
  poll: ["Nuca", "Poll"],
  ear: ["Oreja", "Ear"],
  eye: ["Ojo", "Eye"],
  face: ["Cara", "Face"],
  nostrils: ["Ollares", "Nostrils"],
  mouth: ["Boca", "Mouth"],
  jaw: ["Mandíbula", "Jaw"],
  throat: ["Garganta", "Throat"],
  neck: ["Cuello", "Neck"],
  withers: ["Cruz", "Withers"],
  back: ["Dorso", "Back"],
  loin: ["Lomo", "Loin"],
  croup: ["Grupa", "Croup"],
  tail: ["Cola", "Tail"],
  chest: ["Pecho", "Chest"],
  girth: ["Cinchera", "Girth"],
  ribs: ["Costillar", "Ribs"],
  flank: ["Ijar", "Flank"],
  belly: ["Vientre", "Belly"],
  groin: ["Prepucio o ubre", "Sheath or udder"],
  perineum: ["Periné", "Perineum"],
  shoulder: ["Espalda", "Shoulder"],
  upperArm: ["Brazo", "Upper arm"],
  elbow: ["Codo", "Elbow"],
  forearm: ["Antebrazo", "Forearm"],
  knee: ["Carpo", "Knee"],
  hip: ["Cadera", "Hip"],
  thigh: ["Muslo", "Thigh"],
  stifle: ["Babilla", "Stifle"],
  gaskin: ["Pierna", "Gaskin"],
  hock: ["Corvejón", "Hock"],
  cannon: ["Caña", "Cannon"],
  tendons: ["Tendones flexores", "Flexor tendons"],
  suspensory: ["Suspensor", "Suspensory"],
  fetlock: ["Menudillo", "Fetlock"],
  pastern: ["Cuartilla", "Pastern"],
  coronet: ["Corona", "Coronet"],
  hoof: ["Casco", "Hoof"],
  heels: ["Talones", "Heels"],
  sole: ["Palma", "Sole"],
  frog: ["Ranilla", "Frog"],
} as const satisfies Record<string, Phrase>;

const QUALIFIERS = {
  LF: ["mano izquierda", "left fore"],
  RF: ["mano derecha", "right fore"],
  LH: ["pie izquierdo", "left hind"],
  RH: ["pie derecho", "right hind"],
  L: ["lado izquierdo", "left side"],
  R: ["lado derecho", "right side"],
} as const satisfies Record<string, Phrase>;

export type Part = keyof typeof ZONES;
export type Qualifier = keyof typeof QUALIFIERS;

/** A zone is a part, with its limb or side where the view alone does not tell: "neck", "fetlock.LF". */
export const zoneOf = (part: Part, qualifier?: Qualifier): string => (qualifier ? `${part}.${qualifier}` : part);

const isKeyOf = <T extends object>(table: T, key: string | undefined): key is keyof T & string =>
  key !== undefined && Object.hasOwn(table, key);

export function readZone(zone: string): { part: Part; qualifier?: Qualifier } | undefined {
  const [part, qualifier] = zone.split(".");
  return isKeyOf(ZONES, part) ? { part, qualifier: isKeyOf(QUALIFIERS, qualifier) ? qualifier : undefined } : undefined;
}

/** "Menudillo, mano izquierda". A zone that an API client made up is shown as it came. */
export function zoneName(zone: string, language: Language): string {
  const read = readZone(zone);
  if (!read) return zone;
  return [ZONES[read.part], ...(read.qualifier ? [QUALIFIERS[read.qualifier]] : [])]
    .map((p) => say(p, language))
    .join(", ");
}

const MIDLINE: readonly Part[] = ["poll", "mouth", "withers", "back", "loin", "tail", "belly", "groin", "perineum"];

/** The zone's name, with the side that its view implies. */
export function markName({ zone, view }: { zone: string; view: BodyView }, language: Language): string {
  const read = readZone(zone);
  const needsSide = read && !read.qualifier && view !== "front" && !MIDLINE.includes(read.part);
  return zoneName(needsSide ? zoneOf(read.part, view === "left" ? "L" : "R") : zone, language);
}
