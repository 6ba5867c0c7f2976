import { randomUUID } from "node:crypto";
import { giveMedicines } from "@equine/domain/kit/giving/giving";
import { labelOf } from "@equine/domain/kit/products/label";
import { afterAll, beforeEach, describe, expect, test } from "vitest";
import { newVet, op } from "../../testing/client";
import { pdfText } from "../../testing/pdf";
import { useServer } from "../../testing/useServer";
import { UnrestrictedReader } from "../data/unrestrictedReader";
import { startServiceStandIn } from "./testing/serviceStandIn";
import { stockedClinic } from "./testing/stockedClinic";

async function drafted(server, options) {
  const kit = await stockedClinic(server, options);
  const { vet, horseId, productId } = kit;
  const medicines = [{ ...labelOf(await vet.find("product", productId)), dose: "10 ml", days: 3, qty: 30 }];
  return {
    ...kit,
    id: await vet.create("prescription", { horseId, supply: "from_kit", indication: "Cólico", medicines }),
  };
}

describe("with no service", () => {
  const server = useServer();

  test("records with only the published fields follow the same rules", async () => {
    const vet = await newVet(server);
    const horseId = await vet.create("horse", { name: "Faraón" });
    const fields = { drug: "Penicilina", gtin: "09520001000010", batch: "L1", expiry: "2099-01-01", qty: 2 };
    const kitItemId = await vet.create("kitItem", { ...fields, antibiotic: true, fedProhibited: false });
    const use = (more) => vet.attempt("create", "kitMovement", { kitItemId, horseId, qty: 1, reason: "use", ...more });
    expect(await use({ qty: 3 })).toBe("not_enough_stock");
    expect(await use({ horseId: null })).toBe("antibiotic_needs_horse");
    expect(await use({ at: "2099-01-02T10:00:00Z" })).toBe("batch_expired");
    expect(await use({ qty: 0.5, userId: randomUUID() })).toBe("sent");
    expect((await vet.find("kitItem", kitItemId)).qty).toBe(1.5);
    expect((await vet.all("auditLog")).filter(({ entity }) => entity === "kitMovement")).toHaveLength(2);
    expect(await vet.all("prescription")).toMatchObject([
      { supply: "from_kit", medicines: [{ batch: "L1", qty: 0.5 }] },
    ]);
    const reply = await vet.ok("POST", "/prescriptions", { horseId, drug: "Penicilina", dose: "20 ml", duration: 5 });
    expect(await vet.ok("GET", `/prescriptions/${reply.id}`)).toMatchObject({
      status: "draft",
      medicines: [{ days: 5, antibioticClass: "ema_unchecked" }],
    });
    expect((await vet.ok("POST", "/prescriptions", { treatmentId: reply.treatmentId })).id).toBe(reply.id);
    expect(
      await vet.attempt("create", "prescription", { horseId, treatmentId: reply.treatmentId, status: "draft" }),
    ).toBe("sent");
  });

  test("when two offline phones use the last dose, only the later movement waits", async () => {
    const { vet, horseId, kitItemId } = await stockedClinic(server, { item: { qty: 1 } });
    const read = new UnrestrictedReader(server.services.db, vet.clinicId, "A test");
    const offline = (series) =>
      giveMedicines(read, {
        horseIds: [horseId],
        at: new Date().toISOString(),
        uses: [{ kitItemId, qty: "1", series }],
      });
    const send = async (writes) =>
      (await vet.push(...writes.map((write) => op(write.op, write.entity, write.payload)))).map(({ state }) => state);
    const [first, second] = [await offline("AA"), await offline("BB")];
    expect(await send(first)).toEqual(["sent", "sent", "sent", "sent"]);
    expect(await send(second)).toEqual(["sent", "conflict", "sent", "sent"]);
    expect((await vet.find("kitItem", kitItemId)).qty).toBe(0);
    expect((await vet.all("treatment")).map(({ batch }) => batch)).toEqual(["L1", "L1"]);
    expect(await vet.all("charge")).toHaveLength(2);
  });

  test("only a prescription issued for signing is printed, in three parts, and only for its owner", async () => {
    const { vet, id, horseId, clientId } = await drafted(server, {
      product: { antibioticClass: "ema_d", withdrawalDays: 0 },
    });
    expect((await vet.call("GET", `/prescriptions/${id}/pdf`)).body.code).toBe("prescription_not_printable");
    await vet.update("prescription", id, { status: "issued" });
    const owner = await vet.invite({ role: "owner", clientId, horseIds: [horseId] });
    const text = await pdfText((await owner.call("GET", `/prescriptions/${id}/pdf`)).bytes);
    for (const part of [
      "REGA ES410000000001",
      "999010110012345",
      "600300400",
      "Se usa el 30 %",
      "Tiempo de espera: 0 días",
    ])
      expect(text.split(part), part).toHaveLength(4);
    const buyer = await vet.invite({ role: "owner", horseIds: [horseId] });
    expect((await buyer.call("GET", `/prescriptions/${id}`)).status).toBe(404);
    const { date } = await vet.find("prescription", id);
    const report = await vet.call("GET", `/kit/reports/antibiotics?from=${date}&to=${date}`);
    expect(await pdfText(report.bytes)).toMatch(/no los envía.*Flunixino.*ES410000000001/);
  });
});

describe("with a service", () => {
  let service;
  const server = useServer(async () => {
    service = await startServiceStandIn();
    return { settings: { PRESCRIPTION_SERVICE_URL: service.url } };
  });
  beforeEach(() => void Object.assign(service, { mode: "issue", delay: 0, issued: [] }));
  afterAll(() => service.stop());

  test("it waits as sent, survives a silent poll, and is then issued", async () => {
    const { vet, id } = await drafted(server);
    const poll = async () => (await vet.ok("GET", `/prescriptions/${id}`)).status;
    service.delay = 2;
    expect((await vet.ok("POST", "/prescriptions", { id })).status).toBe("sent");
    expect(await vet.attempt("update", "prescription", { id, indication: "Otra" })).toBe("prescription_closed");
    service.mode = "fail";
    expect(await poll()).toBe("sent");
    service.mode = "issue";
    expect([await poll(), await poll()]).toEqual(["sent", "issued"]);
    expect((await vet.call("GET", `/prescriptions/${id}/pdf`)).body.code).toBe("prescription_not_printable");
  });

  test.each(["fail", "refuse", "loseReply"])("after %s the draft stays, and retries issue it once", async (mode) => {
    const { vet, id } = await drafted(server);
    const send = () => vet.ok("POST", "/prescriptions", { id });
    service.mode = mode;
    expect(await send()).toMatchObject({
      status: "failed",
      failure: { refused: mode === "refuse" },
      medicines: [{ qty: 30 }],
    });
    service.mode = "issue";
    await Promise.all([send(), send()]);
    expect(await send()).toMatchObject({ status: "issued", externalRef: "PRUEBA-1" });
    expect(service.issued).toHaveLength(1);
  });

  test("a script's prescription takes its label from the product of that name", async () => {
    const { vet, horseId } = await stockedClinic(server);
    const request = { horseId, drug: "flunixino", dose: "10 ml", duration: 3, qty: 30, indication: "Cólico" };
    expect(await vet.ok("POST", "/prescriptions", request)).toMatchObject({ status: "issued" });
  });

  test("an incomplete or narcotic prescription is not sent", async () => {
    for (const [options, code] of [
      [{ yard: { regaCode: null } }, "missing_rega"],
      [{ product: { narcotic: true } }, "narcotic_needs_pad"],
    ]) {
      const { vet, id } = await drafted(server, options);
      expect((await vet.call("POST", "/prescriptions", { id })).body.code).toBe(code);
    }
    expect(service.issued).toEqual([]);
  });
});
