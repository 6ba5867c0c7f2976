import { horseGroup } from "@equine/domain/model/groups";
import { create } from "@equine/domain/model/writes";
import Fastify from "fastify";
import { beforeAll, expect, onTestFinished, test } from "vitest";
import { newVet } from "../../testing/client";
import { pdfText } from "../../testing/pdf";
import { useServer } from "../../testing/useServer";
import { guardRoutes, memberOf } from "../http/guards";
import { readerFor } from "./clinicReader";
import { changeClinic } from "./clinicTransaction";

const server = useServer();
let vet, own, other;

beforeAll(async () => {
  vet = await newVet(server);
  own = await vet.treatHorse();
  other = await vet.treatHorse({ client: { name: "Otra Persona" }, horse: { name: "Ajeno" } });
  await vet.create("timelineEntry", { horseId: own.horseId, text: "For all" });
  await vet.create("timelineEntry", { horseId: own.horseId, text: "For vets", vetOnly: true });
});

const readerWith = (rights) =>
  readerFor(server.services, {
    clinicId: vet.clinicId,
    viewer: { userId: "someone", permissions: [], horseIds: [], ...rights },
  });
const ownerRights = () => ({ role: "owner", horseIds: [own.horseId], clientId: own.clientId });
const notesOf = async (read) =>
  (await read.list("timelineEntry", horseGroup(own.horseId))).map(({ text }) => text).sort();

test("a vet's reader gives every record whole", async () => {
  const read = readerWith({ role: "vet" });
  expect(await read.require("serviceLine", other.lineId)).toMatchObject({ unitPrice: "80.00" });
  expect(await notesOf(read)).toEqual(["For all", "For vets"]);
});

test("an owner's reader gives their own records without restricted fields, and nobody else's", async () => {
  const read = readerWith(ownerRights());
  const line = await read.require("serviceLine", own.lineId);
  expect(line.name).toBe("Nivelación");
  expect(line).not.toHaveProperty("unitPrice");
  expect(await read.clinic()).not.toHaveProperty("nextInvoiceNo");
  expect(await notesOf(read)).toEqual(["For all"]);
  expect((await read.list("horse")).map(({ id }) => id)).toEqual([own.horseId]);
  expect(await read.list("catalogItem")).toEqual([]);
  expect(await read.get("client", other.clientId)).toBeUndefined();
  await expect(read.require("client", other.clientId)).rejects.toMatchObject({ problems: [{ code: "not_found" }] });
});

test("inside a transaction, the visible reader shows its writes with the user's rights", async () => {
  const assistant = await vet.invite({ role: "staff", permissions: ["records"] });
  const note = create("timelineEntry", { horseId: other.horseId, text: "New" });
  const { userId } = await vet.find("membership", assistant.membershipId);
  const actor = { clinicId: vet.clinicId, user: { id: userId, displayName: "Pablo Serrano", email: assistant.email } };
  await changeClinic(server.services, actor, async (transaction) => {
    await transaction.write(note);
    expect(await transaction.visible.require("timelineEntry", note.payload.id)).toMatchObject({ text: "New" });
    expect(await transaction.visible.require("client", own.clientId)).not.toHaveProperty("taxId");
    expect(await transaction.read.get("client", own.clientId)).toHaveProperty("taxId");
  });
});

test("a buyer's quote names a horse that is not shared with them, and is refused while it is a draft", async () => {
  const buyer = await vet.invite(ownerRights());
  const line = { horseId: other.horseId, name: "Precompra", qty: 1, unitPrice: "300.00", vatRate: "0.21" };
  const id = await vet.create("quote", { clientId: own.clientId, lines: [line] });
  const url = `/billing/clients/${own.clientId}/quote/${id}/pdf`;
  expect((await buyer.call("GET", url)).status).toBe(404);
  await vet.update("quote", id, { status: "sent" });
  expect(await pdfText((await buyer.call("GET", url)).bytes)).toContain("Ajeno");
});

test("a route that replies with a record from the transaction fails unless its caller may see all of it", async () => {
  const app = Fastify();
  onTestFinished(() => app.close());
  guardRoutes(app, server.services);
  app.get("/:entity/:id", { config: { access: "member" } }, (request) =>
    changeClinic(server.services, memberOf(request), async ({ read }) => ({
      found: [await read.findAnywhere(request.params.entity, request.params.id)],
    })),
  );
  const outcome = async ({ token, clinicId }, url) => {
    const reply = await app.inject({ url, headers: { authorization: `Bearer ${token}`, "x-clinic-id": clinicId } });
    return reply.json().code ?? reply.json().found[0].id;
  };
  const owner = await vet.invite(ownerRights());
  expect(await outcome(owner, `/client/${own.clientId}`)).toBe(own.clientId);
  expect(await outcome(owner, `/client/${other.clientId}`)).toBe("HIDDEN_RECORD_IN_REPLY");
  expect(await outcome(owner, `/serviceLine/${own.lineId}`), "it has a price").toBe("HIDDEN_RECORD_IN_REPLY");
  expect(await outcome(vet, `/serviceLine/${own.lineId}`)).toBe(own.lineId);
});
