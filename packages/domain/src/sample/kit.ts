// The products, doses, prices and periods here are invented, like the rest of the sample.
import { starterItemId } from "../clinic/starterCatalog";
import type { Day } from "../common/time";
import { giveMedicines, type MedicineUse } from "../kit/giving/giving";
import type { Phrase } from "../language/phrases";
import { create, type Patch, update, type Write } from "../model/writes";
import type { SampleStep, World } from "./world";

type Stocked = [name: Phrase, product: Patch<"product">, qty: number, expiresInDays: number];

export const DOSES_IN_A_PACK = 10;
const INJECTABLE = { pharmaForm: "Solución inyectable", unit: "millilitres", route: "IV" } as const;

const STOCK: Stocked[] = [
  [
    ["Flunixino de ejemplo", "Sample flunixin"],
    { ...INJECTABLE, substance: "Flunixino", strength: 50, packSize: 100, competitionClass: "fei_controlled" },
    200,
    400,
  ],
  [
    ["Penicilina de ejemplo", "Sample penicillin"],
    {
      ...INJECTABLE,
      substance: "Bencilpenicilina",
      labelledStrength: "300.000 UI/ml",
      route: "IM",
      packSize: 250,
      antibioticClass: "ema_d",
    },
    250,
    40,
  ],
  [
    ["Vacuna de gripe y tétanos de ejemplo", "Sample flu and tetanus vaccine"],
    {
      ...INJECTABLE,
      substance: "Antígenos",
      labelledStrength: "1 ml por dosis",
      route: "IM",
      unit: "doses",
      packSize: DOSES_IN_A_PACK,
      unitPrice: "14.00",
    },
    20,
    300,
  ],
  [
    ["Detomidina de ejemplo", "Sample detomidine"],
    {
      ...INJECTABLE,
      substance: "Detomidina",
      strength: 10,
      packSize: 20,
      competitionClass: "fei_controlled",
      minStock: 10,
    },
    6,
    500,
  ],
];

const VACCINE = 2;

function delivery(
  world: World,
  product: number,
  { id, qty, ...label }: { id: string; batch: string; expiry: Day; qty: number },
) {
  return [
    create("kitItem", { id, productId: world.id("product", product), ...label }),
    create("kitMovement", {
      kitItemId: id,
      qty,
      reason: "in",
      supplier: "Distribuciones Inventadas",
      deliveryNote: "A-1",
    }),
  ];
}

const stock = (world: World, [, , qty, expiresInDays]: Stocked, index: number) =>
  delivery(world, index, {
    id: world.id("batch", index),
    batch: `EJ${2401 + index}`,
    expiry: world.day(expiresInDays),
    qty,
  });

/** A pack that past vaccinations have used up. */
export const earlierVaccines = (world: World, pack: number, qty: number): Write[] =>
  delivery(world, VACCINE, {
    id: world.id("vaccinePack", pack),
    batch: `EJV${101 + pack}`,
    expiry: world.day(90),
    qty,
  });

/** The products come before any visit, and the vaccination knows which one it takes. */
export function* products(world: World): Iterable<SampleStep> {
  const prices = { unitPrice: "1.20", packCost: "30.00" };
  const usualMedicines = [{ productId: world.id("product", VACCINE), qty: 1 }];
  yield {
    at: world.at(-world.options.historyDays - 1, "09:00"),
    async act(read) {
      const vaccination = await read.get("catalogItem", starterItemId(world.options.clinicId, "fluTetanus"));
      return [
        ...STOCK.map(([name, product], index) =>
          create("product", {
            id: world.id("product", index),
            name: world.say(name),
            withdrawalDays: 0,
            foodClass: "food_allowed",
            ...prices,
            ...product,
          }),
        ),
        ...(vaccination ? [update("catalogItem", vaccination, { usualMedicines })] : []),
      ];
    },
  };
}

export function* kitChapter(world: World): Iterable<SampleStep> {
  yield { at: world.at(-20, "08:30"), act: () => STOCK.flatMap((entry, index) => stock(world, entry, index)) };
  yield { at: world.at(-19, "08:30"), act: () => [create("kitCount", { kitItemId: world.id("batch", 3), qty: 6 })] };
  const at = world.at(-6, "10:00");
  const indication = world.say(["Herida infectada", "Infected wound"]);
  const uses: MedicineUse[] = [
    { kitItemId: world.id("batch", 0), qty: "10", indication },
    { kitItemId: world.id("batch", 1), qty: "25", indication },
  ];
  const horseIds = [world.id("horse", 10 % world.options.horses)];
  yield {
    at,
    // The sample's unbilled work is told by other chapters.
    act: async (read) =>
      (await giveMedicines(read, { horseIds, at, uses })).filter(({ entity }) => entity !== "serviceLine"),
  };
}
