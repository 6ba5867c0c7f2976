import { draftInvoice } from "../src/billing/invoices/drafts";
import { settingsId, taxProfileId } from "../src/billing/taxes";
import { accountGroup, UNBILLED } from "../src/model/groups";
import { Practice } from "./practice";

/** A practice with one client and their horse, and short ways to bill them. */
export async function ledger({ client: fields = {}, settings, profile, clinic } = {}) {
  const practice = new Practice(clinic);
  const client = await practice.add("client", { name: "Marta", taxId: "12345678Z", address: "Calle 2", ...fields });
  const horse = await practice.add("horse", { name: "Faraón", clientId: client.id });
  const clientId = client.id;
  if (settings) await practice.add("billingSettings", { id: settingsId(practice.clinicId), ...settings });
  if (profile) await practice.add("taxProfile", { id: taxProfileId(clientId), clientId, ...profile });

  const work = (unitPrice, more) =>
    practice.add("serviceLine", { horseId: horse.id, name: "Consulta", unitPrice, vatRate: "0.21", ...more });
  async function invoice(payer = clientId) {
    const charges = (await practice.list("charge", UNBILLED)).filter((charge) => charge.clientId === payer);
    const draft = draftInvoice(payer, charges);
    await practice.save([draft]);
    return practice.findAnywhere("invoice", draft.payload.id);
  }
  return {
    practice,
    client,
    clientId,
    horse,
    work,
    invoice,
    bill: async (unitPrice, more) => (await work(unitPrice, more), invoice()),
    now: ({ id }) => practice.findAnywhere("invoice", id),
    pay: ({ id, clientId }, amount, more) =>
      practice.add("payment", { invoiceId: id, clientId, amount, method: "card", ...more }),
    all: (entity) => practice.list(entity, accountGroup(clientId)),
    async raise({ id: invoiceId, lines }, amount) {
      const increases = [{ chargeId: lines[0].chargeId, amount }];
      const { id } = await practice.add("correction", { clientId, invoiceId, reason: "Error", increases });
      return practice.findAnywhere("invoice", id);
    },
    async correct({ id: invoiceId, clientId }, reductions) {
      const { id } = await practice.add("correction", { clientId, invoiceId, reason: "Error", reductions });
      return practice.findAnywhere("invoice", id);
    },
  };
}
