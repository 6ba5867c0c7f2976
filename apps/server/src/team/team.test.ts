import { DAY_MS } from "@equine/domain/common/time";
import { expect, test } from "vitest";
import { newVet, signUp } from "../../testing/client";
import { useServer } from "../../testing/useServer";

const server = useServer();
const accept = async (code) => (await (await signUp(server)).call("POST", "/invitations/accept", { code })).status;

test("an invitation works once, however it is typed, and not after a week or a withdrawal", async () => {
  const vet = await newVet(server);
  const invite = () => vet.ok("POST", "/invitations", { role: "rider", horseIds: [] });
  const { code, link } = await invite();
  expect((await Promise.all([accept(code.toLowerCase().replaceAll("-", " ")), accept(link)])).sort()).toEqual([
    200, 404,
  ]);
  const withdrawn = await invite();
  await vet.ok("DELETE", `/invitations/${(await vet.ok("GET", "/invitations"))[0].id}`);
  expect(await accept(withdrawn.code)).toBe(404);
  const stale = await invite();
  server.clock.offset += 8 * DAY_MS;
  expect(await accept(stale.code)).toBe(404);
});

test("nobody grants, changes or removes more than they hold", async () => {
  const vet = await newVet(server);
  const { clientId } = await vet.treatHorse();
  const manager = await vet.invite({ role: "staff", permissions: ["team", "schedule", "records"] });
  const [{ id: vetMembership }] = await vet.ok("GET", "/me/memberships");
  for (const [method, url, body] of [
    ["POST", "/invitations", { role: "vet" }],
    ["POST", "/invitations", { role: "staff", permissions: ["billing"] }],
    ["POST", "/invitations", { role: "owner", clientId }],
    ["PUT", `/memberships/${manager.membershipId}`, { role: "staff", permissions: ["team", "billing"] }],
    ["PUT", `/memberships/${vetMembership}`, { role: "rider" }],
    ["DELETE", `/memberships/${vetMembership}`],
  ]) {
    expect((await manager.call(method, url, body)).body.code).toBe("grant_exceeds_own");
  }
  const { code } = await manager.ok("POST", "/invitations", { role: "staff", permissions: ["records"] });
  await vet.ok("DELETE", `/memberships/${manager.membershipId}`);
  expect(await accept(code), "a removed member's invitation").toBe(404);
});

test("the last vet can neither leave nor step down, and a real clinic cannot be deleted", async () => {
  const vet = await newVet(server);
  const url = `/memberships/${(await vet.ok("GET", "/me/memberships"))[0].id}`;
  expect([
    (await vet.call("DELETE", url)).body.code,
    (await vet.call("PUT", url, { role: "staff" })).body.code,
  ]).toEqual(["last_vet", "last_vet"]);
  expect((await vet.call("DELETE", `/clinics/${vet.clinicId}`)).body.code).toBe("not_a_sample");
  await vet.invite({ role: "vet" });
  await vet.ok("DELETE", url);
  expect((await vet.call("GET", "/sync/pull")).status).toBe(403);
});

test("roles, invoices and payments are audited with who did it; a refused change is not, and the log cannot be changed", async () => {
  const vet = await newVet(server);
  const { request } = await vet.treatHorse();
  const clerk = await vet.invite({ role: "staff", permissions: ["billing"] }, "Ana Vidal");
  await clerk.ok("POST", "/invoices", request);
  await clerk.create("payment", { invoiceId: request.id, amount: "40", method: "cash" });
  expect(await clerk.attempt("create", "payment", { invoiceId: request.id, amount: "400", method: "cash" })).toBe(
    "overpayment",
  );
  const log = (await vet.all("auditLog")).filter(({ userName }) => userName === "Ana Vidal");
  expect(log.map(({ entity, action }) => `${action} ${entity}`).sort()).toEqual([
    "create invoice",
    "create membership",
    "create payment",
    "update invoice",
  ]);
  expect(log.find(({ action }) => action === "update")).toMatchObject({
    title: "A-0001",
    before: { paid: "0.00" },
    after: { paid: "40.00" },
  });
  expect(await vet.attempt("delete", "auditLog", { id: log[0].id })).toBe("forbidden");
});
