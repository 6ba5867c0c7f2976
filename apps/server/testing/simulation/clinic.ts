// The small clinic that every story starts from. With so few records, colleagues often touch the same one.
import { starterItemId } from "@equine/domain/clinic/starterCatalog";
import { derivedId, idSource, newId } from "@equine/domain/common/ids";
import { LABEL } from "../../../../packages/domain/testing/kit";
import { CLINIC, op, signUp } from "../client";

export const OPENING = Date.parse("2027-04-05T07:00:00Z");
export const TIME_ZONE = "Europe/Madrid";
export const STAFF_PERMISSIONS = ["schedule", "records", "prescribing", "kit", "billing", "breeding"];

const PRICES = {
  callOut: "30",
  consultation: "45",
  fluTetanus: "25",
  deworming: "12",
  reproScan: "35",
  lavage: "40",
  insemination: "90",
  embryoFlush: "200",
};

const PRODUCTS = [
  LABEL,
  { ...LABEL, name: "Vacuna", unit: "units", packSize: 10, withdrawalDays: 0, unitPrice: "18" },
  { ...LABEL, name: "Fenilbutazona", foodClass: "food_barred" },
];

/** The accounts are made once, and join each story's clinic. */
export async function signUpEveryone(server) {
  let made = 0;
  idSource.next = () => derivedId("account", String(made++));
  server.services.time = () => OPENING;
  const callers = [];
  for (const name of ["Ana", "Bruno", "Carla", "Olga"])
    callers.push(Object.assign(await signUp(server, name), { name }));
  return callers;
}

async function join(vet, caller, rights) {
  const { code } = await vet.ok("POST", "/invitations", rights);
  caller.membershipId = (await caller.ok("POST", "/invitations/accept", { code })).id;
  caller.clinicId = vet.clinicId;
}

/** Ana and Bruno are vets, Carla is staff, and Olga owns horses. */
export async function openClinic([ana, bruno, carla, olga]) {
  const clinicId = (await ana.ok("POST", "/clinics", { ...CLINIC, licenceNo: "4100987" })).id;
  ana.clinicId = clinicId;
  const ops = [];
  const add = (entity, fields) => ops.push(op("create", entity, { id: newId(), ...fields })) && ops.at(-1).payload.id;
  const address = "Calle Inventada 2, Sevilla";
  const [ownerId, otherId] = [
    add("client", { name: "Olga", taxId: "12345678Z", address }),
    add("client", { name: "Pedro", taxId: "87654321X", address }),
    add("client", { name: "Quique", taxId: "11111111H", address }),
  ];
  const [yardId] = ["Los Olivos", "El Pino"].map((name) => add("yard", { name }));
  const horseIds = [
    add("horse", { name: "Uno", sex: "mare", clientId: ownerId, yardId }),
    add("horse", { name: "Dos", sex: "mare", clientId: otherId, yardId }),
    add("horse", { name: "Tres", sex: "mare", clientId: ownerId, yardId }),
  ];
  const productIds = PRODUCTS.map((product) => add("product", product));
  for (const productId of productIds) add("kitItem", { productId, batch: "L1", qty: 30 });
  const setItem = (key, fields) =>
    ops.push(op("update", "catalogItem", { id: starterItemId(clinicId, key), ...fields }));
  for (const [key, price] of Object.entries(PRICES)) setItem(key, { prices: [price] });
  setItem("fluTetanus", { usualMedicines: [{ productId: productIds[1], qty: 1 }] });
  const refused = (await ana.push(...ops)).find(({ state }) => state !== "sent");
  if (refused) throw new Error(refused.reason);

  await join(ana, bruno, { role: "vet" });
  await join(ana, carla, { role: "staff", permissions: STAFF_PERMISSIONS });
  await join(ana, olga, { role: "owner", horseIds: [horseIds[0], horseIds[2]], clientId: ownerId });
  return clinicId;
}
