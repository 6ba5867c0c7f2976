import { randomUUID } from "node:crypto";
import { chunks } from "@equine/domain/common/lists";
import { afterAll, expect, test } from "vitest";
import { THOROUGH } from "../../../../packages/domain/testing/thorough";
import { Caller, newVet, op } from "../../testing/client";
import { useCommand } from "../../testing/processes";
import { scratchInstallation } from "../../testing/server";
import { openServices } from "../server";
import { readSettings } from "../settings";

const command = useCommand();
const { environment, remove } = await scratchInstallation();
afterAll(remove);

const JOBS = THOROUGH ? 250 : 50;

test(`${4 * JOBS} concurrent and repeated requests to two servers leave no gap, duplicate or broken chain`, async () => {
  const servers = [await command.serve(environment), await command.serve(environment)];
  const vet = await newVet(servers[0]);
  const { clientId, horseId } = await vet.treatHorse();
  const line = () =>
    op("create", "serviceLine", { id: randomUUID(), horseId, name: "Cura", unitPrice: "10", vatRate: "0.21" });
  const lines = Array.from({ length: JOBS }, line);
  await vet.push(...lines);

  // Two devices each try to invoice every job, and each sends its request to both servers.
  const requests = lines.flatMap(({ payload }) =>
    [randomUUID(), randomUUID()].flatMap((id) =>
      servers.map((server) => ({ server, body: { id, clientId, serviceLineIds: [payload.id] } })),
    ),
  );
  const send = ({ server, body }) =>
    new Caller(server, { token: vet.token, clinicId: vet.clinicId }).call("POST", "/invoices", body);
  const replies = [];
  for (const wave of chunks(requests, 100)) replies.push(...(await Promise.all(wave.map(send))));

  for (const job of chunks(replies, 4)) {
    const [won, lost] = [200, 409].map((status) => job.filter((reply) => reply.status === status));
    expect([won.length, lost.length]).toEqual([2, 2]);
    expect(won[0].body).toEqual(won[1].body);
  }
  const serials = (await vet.all("invoice")).map(({ serial }) => serial).sort((a, b) => a - b);
  expect(serials).toEqual(Array.from({ length: JOBS }, (_, at) => at + 1));
  await Promise.all(servers.map((server) => server.kill("SIGTERM")));
  expect(await command.run(environment, "verify-invoices")).toMatchObject({
    code: 0,
    stdout: `Equinos de Prueba: ${JOBS} invoices, ${JOBS} tax records, 0 faults\n`,
  });

  const { db } = await openServices(readSettings(environment));
  const invoice = replies.find(({ status }) => status === 200).body;
  const data = JSON.stringify({ ...invoice, total: "1.00" });
  await db.updateTable("records").set({ data }).where("entity", "=", "invoice").where("id", "=", invoice.id).execute();
  await db.destroy();
  expect(await command.run(environment, "verify-invoices")).toMatchObject({
    code: 1,
    stdout: expect.stringContaining(`Invoice ${invoice.number} has changed`),
  });
}, 600_000);
