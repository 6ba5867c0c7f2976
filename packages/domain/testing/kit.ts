import { giveMedicines } from "../src/kit/giving/giving";
import { batchGroup } from "../src/kit/groups";
import { horseGroup } from "../src/model/groups";
import { Practice } from "./practice";

export const LABEL = {
  name: "Flunixino",
  substance: "Flunixino",
  pharmaForm: "Solución inyectable",
  strength: 50,
  unit: "millilitres",
  packSize: 100,
  route: "IV",
  withdrawalDays: 10,
  unitPrice: "1.50",
  packCost: "33.00",
};

/** A practice with one horse whose paperwork is complete, and one batch of one product. */
export async function practiceWithKit({ product = {}, item = {}, horse = {} } = {}) {
  const practice = new Practice({ licenceNo: "4100987", phone: "600100200", email: "vet@example.com" });
  const { userId } = practice.viewer;
  const member = { id: userId, userId, displayName: "Lucía Prueba" };
  practice.stage({ entity: "membership", id: userId, next: member });
  const client = await practice.add("client", { name: "Marta Ruiz", phone: "600300400" });
  const yard = await practice.add("yard", { name: "Los Olivos", regaCode: "ES410000000001" });
  const home = { clientId: client.id, yardId: yard.id };
  const { id: horseId } = await practice.add("horse", { name: "Faraón", chipNo: "999010110012345", ...home, ...horse });
  const { id: productId } = await practice.add("product", { ...LABEL, ...product });
  const { id: kitItemId } = await practice.add("kitItem", {
    productId,
    batch: "L1",
    expiry: "2028-06-30",
    qty: 100,
    ...item,
  });
  return {
    practice,
    home,
    horseId,
    productId,
    kitItemId,
    stock: async () => (await practice.get("kitItem", kitItemId)).qty,
    movements: () => practice.list("kitMovement", batchGroup(kitItemId)),
    move: (reason, qty, more) => practice.add("kitMovement", { kitItemId, reason, qty, ...more }),
    ofHorse: (entity) => practice.list(entity, horseGroup(horseId)),
    give: (use, horseIds = [horseId]) =>
      practice.save(
        giveMedicines(practice, {
          horseIds,
          at: practice.now,
          uses: [use].flat().map((each) => ({ kitItemId, qty: "10", series: "K7", indication: "Cólico", ...each })),
        }),
      ),
  };
}
