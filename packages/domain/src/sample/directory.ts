// Every name, address and number here is invented.
import { type StarterKey, starterItemId } from "../clinic/starterCatalog";
import type { Phrase } from "../language/phrases";
import { create, update, type Write } from "../model/writes";
import type { Reader } from "../model/rules";
import { nth, type SampleStep, type World } from "./world";

const HORSES = [
  ["Faraón", "stallion"],
  ["Duquesa", "mare"],
  ["Lucero", "gelding"],
  ["Canela", "mare"],
  ["Bandolero", "gelding"],
  ["Triana", "mare"],
  ["Zafiro", "gelding"],
  ["Zambra", "mare"],
  ["Hechicero", "stallion"],
  ["Candela", "mare"],
  ["Romero", "gelding"],
  ["Alondra", "mare"],
  ["Jaleo", "gelding"],
  ["Marisma", "mare"],
  ["Capote", "gelding"],
  ["Azahara", "mare"],
] as const;
const STUDS = ["", "del Río", "de la Vega", "del Pinar", "de Albero", "del Sur", "de Oro", "de la Jara"];
const BREEDS = ["PRE", "PRE", "CDE", "Hispano-árabe", "Lusitano", "Anglo-árabe", "KWPN"];
const COATS: Phrase[] = [
  ["Torda", "Grey"],
  ["Castaña", "Bay"],
  ["Alazana", "Chestnut"],
  ["Negra", "Black"],
];
const FIRST_NAMES = [
  "Marta",
  "Pablo",
  "Ana",
  "Javier",
  "Carmen",
  "Íñigo",
  "Elena",
  "Rocío",
  "Andrés",
  "Nuria",
  "Tomás",
];
const SURNAMES = [
  "Ruiz",
  "Serrano",
  "Vidal",
  "Montes",
  "Ibáñez",
  "Lara",
  "Campos",
  "Prieto",
  "Roldán",
  "Salas",
  "Peña",
  "Mora",
  "Cano",
];
/** The towns are real, so that the distances are believable. The yards are not there. */
const YARDS = [
  ["Hípica Los Olivos", "Bollullos de la Mitación", "37.3260, -6.1560"],
  ["Yeguada El Pino", "Aznalcázar", "37.2870, -6.2280"],
  ["Finca La Encina", "Sanlúcar la Mayor", "37.4120, -6.1890"],
  ["Club Las Adelfas", "Coria del Río", "37.2960, -6.0810"],
  ["Cortijo El Almendral", "Carmona", "37.4480, -5.6870"],
] as const;

const TIER_NAMES: Phrase[] = [
  ["Particular", "Private"],
  ["Cuadra", "Yard"],
  ["Yeguada", "Stud"],
];

export const SAMPLE_PRICES = {
  callOut: ["40", "30", "20"],
  consultation: ["50", "42", "35"],
  recheck: ["30", "25"],
  emergency: ["110"],
  fluTetanus: ["45", "38", "32"],
  deworming: ["22", "18"],
  floating: ["95", "80", "70"],
  lamenessExam: ["120", "100"],
  radiograph: ["35", "30"],
  bloodCount: ["38"],
  sedation: ["28"],
  dressing: ["32"],
  colic: ["140"],
  reproScan: ["40", "32", "25"],
  pregnancyCheck: ["45", "38"],
} satisfies Partial<Record<StarterKey, string[]>>;

const HORSES_PER_CLIENT = 2;
const HORSES_PER_YARD = 6;

const numbered = (name: string, round: number) => (round === 0 ? name : `${name} ${round + 1}`);

export const clientIndexOf = (horse: number): number => Math.floor(horse / HORSES_PER_CLIENT);

function client(world: World, index: number): Write {
  const digits = 10_000_000 + index;
  return create("client", {
    id: world.id("client", index),
    name: `${nth(FIRST_NAMES, index)} ${nth(SURNAMES, index)}${index < 143 ? "" : ` ${nth(SURNAMES, Math.floor(index / 143))}`}`,
    // Spain gives out no numbers that start with 5 and zeros, so a tap on "call" reaches nobody.
    phone: `500 ${String(index)
      .padStart(6, "0")
      .replace(/(\d{3})/, "$1 ")}`,
    email: `cliente${index + 1}@example.com`,
    address: `Calle Inventada ${index + 1}, 41000 Sevilla`,
    taxId: `${digits}${"TRWAGMYFPDXBNJZSQVHLCKE"[digits % 23]}`,
    language: world.options.language,
  });
}

function yard(world: World, index: number): Write {
  const [name, town, pin] = nth(YARDS, index);
  return create("yard", {
    town,
    pin,
    id: world.id("yard", index),
    name: numbered(name, Math.floor(index / YARDS.length)),
    address: `Camino Inventado, km ${index + 2}`,
    regaCode: `ES41000${String(index + 1).padStart(7, "0")}`,
  });
}

function horse(world: World, index: number): Write {
  const [name, sex] = nth(HORSES, index);
  const round = Math.floor(index / HORSES.length);
  return create("horse", {
    id: world.id("horse", index),
    name: numbered(`${name} ${nth(STUDS, round)}`.trim(), Math.floor(round / STUDS.length)),
    sex,
    clientId: world.id("client", clientIndexOf(index)),
    yardId: world.id("yard", Math.floor(index / HORSES_PER_YARD)),
    // 999 is the prefix kept for test chips.
    chipNo: `9990101${String(10_012_345 + index * 37)}`,
    birthDate: world.day(-1500 - world.roll(4500)),
    breed: nth(BREEDS, index),
    coat: world.say(world.pick(COATS)),
    weightKg: 440 + world.roll(14) * 10,
    competition: index % 5 === 0,
  });
}

async function prices(world: World, read: Reader): Promise<Write[]> {
  const tierNames = TIER_NAMES.map((name) => world.say(name));
  const writes: Write[] = (await read.list("clinic")).map((clinic) => update("clinic", clinic, { tierNames }));
  for (const [key, tiers] of Object.entries(SAMPLE_PRICES)) {
    const item = await read.get("catalogItem", starterItemId(world.options.clinicId, key as StarterKey));
    if (item) writes.push(update("catalogItem", item, { prices: tiers.map((price) => `${price}.00`) }));
  }
  return writes;
}

export function* directory(world: World): Iterable<SampleStep> {
  const { horses, historyDays } = world.options;
  const at = world.at(-historyDays - 1, "09:00");
  const many = (count: number, make: (world: World, index: number) => Write) =>
    Array.from({ length: Math.ceil(count) }, (_, index) => make(world, index));
  yield { at, act: (read) => prices(world, read) };
  yield {
    at,
    act: () => [
      ...many(horses / HORSES_PER_CLIENT, client),
      ...many(horses / HORSES_PER_YARD, yard),
      ...many(horses, horse),
    ],
  };
}
