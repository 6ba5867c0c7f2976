import { create } from "@equine/domain/model/writes";
import { changeClinic } from "../../data/clinicTransaction";
import { publicSealKey } from "../seals";

/** Only an import, an erasure or a restore makes these records, so the sample clinic has none. */
export async function plant({ server, vet, stranger }) {
  await vet.create("openingDebt", { clientId: stranger.clientId, amount: "80.00", reference: "MARK-other-debt" });
  await vet.ok("POST", `/clients/${await vet.create("client", { name: "Leaves" })}/erasure`, {});
  const user = await vet.ok("GET", "/me");
  await changeClinic(server.services, { clinicId: vet.clinicId, user }, async (transaction) => {
    await transaction.writeTrusted([
      create("restoration", { at: transaction.now, sealKey: await publicSealKey(transaction.db) }),
    ]);
    const id = crypto.randomUUID();
    const next = { id, clinicId: vet.clinicId, authorId: user.id, invoiceJson: "MARK-other-invoice", seal: "none" };
    transaction.read.stage({ entity: "invoiceCopy", id, previous: undefined, next });
  });
}
