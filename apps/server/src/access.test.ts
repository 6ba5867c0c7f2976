// Generated from the entity declarations and the API's own description, so a new entity or route is tested as it is added.
import { randomUUID } from "node:crypto";
import { FREE_ROLES, PERMISSIONS } from "@equine/domain/model/roles";
import { declarationOf, ENTITY_NAMES, groupsOf } from "@equine/domain/registry/entities";
import { beforeAll, describe, expect, test } from "vitest";
import { Caller, newVet, op, sampleVet } from "../testing/client";
import { useServer } from "../testing/useServer";

const server = useServer();
const MEMBERS = [
  ...FREE_ROLES.map((role) => [role, { role }]),
  ...[[], ...PERMISSIONS.map((one) => [one])].map((permissions) => [
    `staff [${permissions}]`,
    { role: "staff", permissions },
  ]),
];
/** It becomes an invoice in the transaction that receives it. */
const NEVER_STORED = ["invoiceDraft"];
const MONEY = /"\d+\.\d\d"/;

let vet, everything, shared, routes;

beforeAll(async () => {
  vet = await sampleVet(server);
  const horse = (await vet.all("horse")).find(({ name }) => name === "Faraón");
  shared = { horseIds: [horse.id], clientId: horse.clientId };
  const stranger = await vet.treatHorse({
    client: {
      name: "MARK-other-client",
      taxId: "X1234567L",
      address: "MARK-other-address",
      iban: "ES9121000418450200051332",
    },
    horse: { name: "MARK-other-horse" },
    line: { note: "MARK-other-note" },
  });
  // The stranger pays for work on the shared horse, as a buyer would.
  const payers = [{ clientId: stranger.clientId, percent: 100 }];
  const lineId = await vet.create("serviceLine", {
    horseId: horse.id,
    name: "Precompra",
    unitPrice: "7654.32",
    vatRate: "0.21",
    payers,
    note: "MARK-clinical",
  });
  await vet.ok("POST", "/invoices", { ...stranger.request, serviceLineIds: [stranger.lineId, lineId] });
  await vet.create("timelineEntry", { horseId: horse.id, text: "MARK-vet-only", vetOnly: true });
  await vet.create("bodyMark", { horseId: horse.id, view: "left", zone: "hock", severity: 1, note: "MARK-clinical" });
  await vet.create("ownershipShare", {
    horseId: horse.id,
    clientId: stranger.clientId,
    percent: 10,
    from: "2020-01-01",
    to: "2020-02-01",
  });
  // Subjects add here their own markers, and any entity that the sample clinic cannot hold.
  for (const { plant } of Object.values(import.meta.glob("./*/testing/plant.ts", { eager: true }))) {
    await plant({ server, vet, shared, stranger });
  }
  everything = (await vet.pull()).changes;
  const { paths } = await vet.ok("GET", "/openapi.json");
  routes = Object.entries(paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, spec]) => ({
      path,
      method: method.toUpperCase(),
      access: spec["x-access"],
      spec,
    })),
  );
});

const fill = (path, id = randomUUID()) => path.replace(/{\w+}/g, id);
const bodyFor = (method, body = {}) => (method === "GET" || method === "DELETE" ? undefined : body);

test("the clinic under test holds every entity", () => {
  const present = new Set(everything.map(({ entity }) => entity));
  expect(ENTITY_NAMES.filter((entity) => !present.has(entity))).toEqual(NEVER_STORED);
});

describe.each(MEMBERS)("%s", (_, rights) => {
  const grants = [rights.role, ...(rights.permissions ?? [])];
  const granted = (needed) => needed !== "server" && needed.some((grant) => grants.includes(grant));
  let member, pulled;
  beforeAll(async () => {
    member = await vet.invite({ ...shared, ...rights });
    pulled = await member.pull();
  });

  test("pulls only the entities, fields and records that are declared for them", () => {
    for (const { entity, id, data } of pulled.changes) {
      const { read, restricted = {} } = declarationOf(entity);
      const whole = everything.find((change) => change.id === id && change.entity === entity)?.data ?? data;
      expect(granted(read), entity).toBe(true);
      expect(Object.keys(data).filter((field) => restricted[field] && !granted(restricted[field]))).toEqual([]);
      expect(groupsOf(entity, data), `${entity} is grouped by fields that they see`).toEqual(groupsOf(entity, whole));
      if (rights.role !== "staff" && data.horseId && !data.clientId)
        expect(shared.horseIds, entity).toContain(data.horseId);
    }
    expect(pulled.changes.map(({ id }) => id)).toContain(shared.horseIds[0]);
  });

  test("finds no planted marker by pulling, by asking for repairs or by any route that reads", async () => {
    const checksums = [
      ...new Map(
        everything.flatMap(({ entity, data }) =>
          groupsOf(entity, data).map((group) => [entity + group, { entity, group, checksum: 1 }]),
        ),
      ).values(),
    ];
    let { cursor } = await member.pull();
    const replies = [JSON.stringify(pulled.changes)];
    while (checksums.length > 0) {
      const batch = checksums.splice(0, 50);
      let verified;
      // The server's own background work, such as sealing a document, can move the clinic past the cursor.
      for (let attempt = 0; attempt < 10 && !verified?.compared; attempt++) {
        if (verified) ({ cursor } = await member.pull(cursor));
        verified = await member.ok("POST", "/sync/verify", { cursor, shelves: batch });
      }
      expect(verified.compared).toBe(true);
      replies.push(JSON.stringify(verified.repairs));
    }
    const marked = everything.filter(({ data }) => JSON.stringify(data).includes("MARK-other"));
    for (const { path, access } of routes.filter((route) => route.method === "GET" && route.access !== "public")) {
      for (const { id } of path.includes("{") ? marked : [{}]) {
        const { status, bytes } = await member.call("GET", fill(path, id));
        if (rights.role !== "staff" && id) expect(status, `${path} for ${access}`).not.toBe(200);
        replies.push(bytes.toString());
      }
    }
    const text = replies.join();
    const found = (pattern) => pattern.exec(text)?.[0];
    expect(found(/MARK-vet-only/)).toBeUndefined();
    if (rights.role !== "staff") expect(found(/MARK-other|7654\.32|X1234567L/)).toBeUndefined();
    if (!granted(["billing"])) expect(found(/ES9121000418450200051332/)).toBeUndefined();
    if (!granted(["records", "prescribing", "breeding", "documents", "owner"]))
      expect(found(/MARK-clinical/)).toBeUndefined();
    if (granted(["caretaker", "rider"])) expect(found(MONEY) ?? found(/"taxId"/)).toBeUndefined();
  });

  test("cannot create, change or delete what is not declared for them, or what they cannot see", async () => {
    const seen = new Set(pulled.changes.map(({ id }) => id));
    const ops = ENTITY_NAMES.flatMap((entity) => {
      const isWriter = granted(declarationOf(entity).write);
      const target = everything.find((change) => change.entity === entity && !(isWriter && seen.has(change.id)));
      const edits = target ? [op("update", entity, target.data), op("delete", entity, { id: target.id })] : [];
      return isWriter ? edits : [...edits, op("create", entity, { ...target?.data, id: randomUUID() })];
    });
    const results = await member.push(...ops);
    expect(results.map(({ problems }, at) => `${ops[at].op} ${ops[at].entity}: ${problems?.[0].code}`)).toEqual(
      ops.map((sent) => `${sent.op} ${sent.entity}: forbidden`),
    );
  });

  test("is refused by every route that needs more than they hold", async () => {
    for (const { path, method, access } of routes.filter(
      (route) => Array.isArray(route.access) && !granted(route.access),
    )) {
      expect((await member.call(method, fill(path), bodyFor(method))).status, `${method} ${path} needs ${access}`).toBe(
        403,
      );
    }
  });
});

test("no route about a clinic answers a stranger, and none but the public ones answers without a token", async () => {
  const outsider = Object.assign(await newVet(server), { clinicId: vet.clinicId });
  for (const { path, method, access } of routes.filter((route) => route.access !== "public")) {
    expect((await new Caller(server).call(method, fill(path), bodyFor(method))).status, path).toBe(401);
    if (access !== "account") expect((await outsider.call(method, fill(path), bodyFor(method))).status, path).toBe(403);
  }
});

const JUNK = [
  null,
  "",
  "\0",
  "x".repeat(5000),
  -1,
  1e308,
  [],
  [null],
  { a: {} },
  true,
  "2027-13-45",
  "9999-12-31T00:00:00Z",
  randomUUID(),
];

test("no request causes a 500", async () => {
  const caller = await newVet(server);
  for (const { path, method, spec } of routes.filter((route) => route.path !== "/auth/logout")) {
    const fields = Object.keys(spec.requestBody?.content["application/json"]?.schema.properties ?? {});
    for (const junk of JUNK) {
      const text = encodeURIComponent(String(junk).slice(0, 50));
      const query = (spec.parameters ?? []).map(({ name }) => `${name}=${text}`).join("&");
      for (const body of fields.length > 0
        ? [junk, Object.fromEntries(fields.map((field) => [field, junk]))]
        : [junk]) {
        expect(
          (await caller.call(method, `${fill(path, text)}?${query}`, bodyFor(method, body))).status,
          `${method} ${path} ${text}`,
        ).toBeLessThan(500);
      }
    }
  }
});

test("junk in any field of any entity gets a verdict that names a cause", async () => {
  const writer = await sampleVet(server);
  const examples = new Map((await writer.pull()).changes.map(({ entity, data }) => [entity, data]));
  for (const entity of ENTITY_NAMES.filter((name) => declarationOf(name).write !== "server")) {
    const example = examples.get(entity) ?? { id: randomUUID() };
    const ops = Object.keys(declarationOf(entity).schema.shape).flatMap((field) =>
      JUNK.flatMap((junk) => [
        op("create", entity, { ...example, id: randomUUID(), [field]: junk }),
        op("update", entity, { id: example.id, [field]: junk }),
      ]),
    );
    while (ops.length > 0) {
      const batch = ops.splice(0, 1000);
      const results = await writer.push(...batch);
      expect(batch.filter((_, at) => results[at].problems?.[0].code === "unexpected")).toEqual([]);
    }
  }
});
