import { readdirSync, readFileSync, writeFileSync } from "node:fs";
import { gunzipSync } from "node:zlib";
import { expect, onTestFinished, test } from "vitest";
import { newVet, sampleVet } from "../../testing/client";
import { useCommand } from "../../testing/processes";
import { ON_POSTGRES, scratchInstallation } from "../../testing/server";
import { openConfigured } from "../installation";
import { embeddedPathOf, readSettings } from "../settings";

const command = useCommand();

async function installation() {
  const { environment, remove } = await scratchInstallation();
  onTestFinished(remove);
  return environment;
}

test("check passes every sound clinic while the server writes, and names a fault in any of them", async () => {
  const environment = await installation();
  const server = await command.serve(environment);
  await sampleVet(server);
  const vet = await newVet(server);
  const kitItemId = await vet.create("kitItem", { drug: "Flunixino", batch: "L1", qty: 100 });

  let isChecking = true;
  const checking = command.run(environment, "check").finally(() => (isChecking = false));
  while (isChecking) await vet.ok("POST", "/invoices", (await vet.treatHorse()).request);
  const sound = await checking;
  expect([sound.code, sound.stderr, sound.stdout.trim().split("\n").sort()]).toEqual([
    0,
    "",
    ["Equinos de Prueba: the books agree", "Equinos del Sur: the books agree"],
  ]);

  const db = openConfigured(readSettings(environment));
  const data = JSON.stringify({ ...(await vet.find("kitItem", kitItemId)), qty: 90 });
  await db.updateTable("records").set({ data }).where("id", "=", kitItemId).execute();
  await db.destroy();
  expect(await command.run(environment, "check")).toMatchObject({
    code: 1,
    stdout: expect.stringContaining(
      "Equinos de Prueba: 1 fault\n" +
        `  Rule 2: Batch L1 of Flunixino holds 90, but its movements add up to 100. (kitItem/${kitItemId})\n`,
    ),
  });
  await server.kill("SIGTERM");
});

const FORMATS = new URL("../../testing/formats/", import.meta.url);

test.skipIf(ON_POSTGRES).each(readdirSync(FORMATS))(
  "the database of version %s passes, and is left as it was",
  async (version) => {
    const environment = await installation();
    const path = embeddedPathOf(readSettings(environment));
    const released = gunzipSync(readFileSync(new URL(`${version}/clinic.sqlite.gz`, FORMATS)));
    writeFileSync(path, released);
    expect(await command.run(environment, "check")).toMatchObject({
      code: 0,
      stdout: expect.stringMatching(/^(.*: the books agree\n)+$/),
    });
    expect(readFileSync(path).equals(released)).toBe(true);
  },
);
