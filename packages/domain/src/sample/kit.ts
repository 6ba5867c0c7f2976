// The products, doses, prices and periods here are invented, like the rest of the sample.
import { giveMedicines, type MedicineUse } from "../kit/giving/giving";
import { prescriberId } from "../kit/prescriptions/prescriptions";
import type { Phrase } from "../language/phrases";
import { create, type Patch } from "../model/writes";
import type { SampleStep, World } from "./world";

type Stocked = [name: Phrase, product: Patch<"product">, qty: number, expiresInDays: number];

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
    { ...INJECTABLE, substance: "Bencilpenicilina", route: "IM", packSize: 250, antibioticClass: "ema_d" },
    250,
    40,
  ],
  [
    ["Vacuna de gripe y tétanos de ejemplo", "Sample flu and tetanus vaccine"],
    { ...INJECTABLE, substance: "Antígenos", route: "IM", unit: "doses", packSize: 10, unitPrice: "14.00" },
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

function stock(world: World, [name, product, qty, expiresInDays]: Stocked, index: number) {
  const [productId, kitItemId] = [world.id("product", index), world.id("batch", index)];
  const prices = { unitPrice: "1.20", packCost: "30.00" };
  return [
    create("product", { id: productId, name: world.say(name), withdrawalDays: 0, ...prices, ...product }),
    create("kitItem", { id: kitItemId, productId, batch: `EJ${2401 + index}`, expiry: world.day(expiresInDays) }),
    create("kitMovement", { kitItemId, qty, reason: "in", supplier: "Distribuciones Inventadas", deliveryNote: "A-1" }),
  ];
}

export function* kitChapter(world: World): Iterable<SampleStep> {
  yield { at: world.at(-20, "08:30"), act: () => STOCK.flatMap((entry, index) => stock(world, entry, index)) };
  yield {
    at: world.at(-20, "08:30"),
    act: async (read) =>
      (await read.list("membership"))
        .slice(0, 1)
        .map(({ userId, clinicId }) =>
          create("prescriber", { id: prescriberId(clinicId, userId), userId, phone: "500 100 000" }),
        ),
  };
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
