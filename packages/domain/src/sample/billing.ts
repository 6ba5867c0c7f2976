import { creditorIdFor } from "../billing/fields";
import { completedLine } from "../billing/quotes/quotes";
import { settingsId } from "../billing/taxes";
import { starterItemId, type StarterKey } from "../clinic/starterCatalog";
import type { Reader } from "../model/rules";
import { create, update } from "../model/writes";
import { clientIndexOf } from "./directory";
import type { SampleStep, World } from "./world";

/** Accounts at a bank that does not exist. */
const IBANS = { clinic: "ES3899990000100000000000", client: "ES1099990001410000000002" };
const SIGNATURE = [[10, 60, 30, 15, 45, 62, 62, 25, 80, 58, 110, 35, 135, 55, 190, 30]];

export function* billingChapter(world: World): Iterable<SampleStep> {
  const { clinicId } = world.options;
  async function quote(read: Reader, horse: number, status: "sent" | "approved", services: StarterKey[]) {
    const [clientId, horseId] = [world.id("client", clientIndexOf(horse)), world.id("horse", horse)];
    const lines = await Promise.all(
      services.map((key) =>
        completedLine(read, clientId, { horseId, catalogItemId: starterItemId(clinicId, key), tier: 1, qty: 1 }),
      ),
    );
    return create("quote", { id: world.id("quote", horse), clientId, status, lines });
  }
  yield {
    at: world.at(-3, "18:00"),
    act: async (read) => [
      create("billingSettings", { id: settingsId(clinicId), creditorId: creditorIdFor("B00000000") }),
      await quote(read, 0, "sent", ["callOut", "lamenessExam"]),
      await quote(read, 5, "approved", ["callOut", "floating"]),
    ],
  };

  yield {
    at: world.at(-3, "18:30"),
    async act(read) {
      const [clinic, client] = [await read.get("clinic", clinicId), await read.get("client", world.id("client", 3))];
      if (!clinic || !client) return [];
      const holder = { clientId: client.id, debtorName: client.name, address: client.address, iban: IBANS.client };
      return [
        update("clinic", clinic, { iban: clinic.iban ?? IBANS.clinic }),
        create("mandate", { ...holder, signedPlace: "Sevilla", signature: SIGNATURE }),
      ];
    },
  };

  // A discount after the event, which leaves its client with some credit.
  yield {
    at: world.at(-19, "18:00"),
    async act(read) {
      const invoice = await read.findAnywhere("invoice", world.id("invoice", 0));
      const chargeId = invoice?.lines[0]?.chargeId;
      if (!invoice || !chargeId) return [];
      const reason = world.say(["Desplazamiento compartido", "Shared call-out"]);
      const reductions = [{ chargeId, amount: "10.00" }];
      return [create("correction", { clientId: invoice.clientId, invoiceId: invoice.id, reason, reductions })];
    },
  };
}
