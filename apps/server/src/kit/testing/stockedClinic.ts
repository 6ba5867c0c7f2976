import { LABEL } from "../../../../../packages/domain/testing/kit";
import { newVet } from "../../../testing/client";

/** A vet whose horse has all its paperwork, with one batch of one product. */
export async function stockedClinic(server, { product = {}, item = {}, horse = {}, yard = {} } = {}) {
  const vet = await newVet(server);
  await vet.update("clinic", vet.clinicId, { licenceNo: "4100987", phone: "600100200", email: "vet@example.com" });
  const clientId = await vet.create("client", { name: "Marta Ruiz", phone: "600300400" });
  const yardId = await vet.create("yard", { name: "Los Olivos", regaCode: "ES410000000001", ...yard });
  const horseId = await vet.create("horse", { name: "Faraón", chipNo: "999010110012345", clientId, yardId, ...horse });
  const productId = await vet.create("product", { ...LABEL, ...product });
  const kitItemId = await vet.create("kitItem", { productId, batch: "L1", expiry: "2099-06-30", qty: 100, ...item });
  return { vet, clientId, yardId, horseId, productId, kitItemId };
}
