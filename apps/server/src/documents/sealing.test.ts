import { expect, test } from "vitest";
import { sampleVet } from "../../testing/client";
import { startTestServer } from "../../testing/server";

test("a sample clinic deleted while its documents are being sealed logs no error and leaves no file", async () => {
  const logs = [];
  const server = await startTestServer({ logStream: { write: (line) => logs.push(line) } });
  const { files } = server.services;
  const [put, removeFolder] = [files.put.bind(files), files.removeFolder.bind(files)];
  const steps = [];
  let reached, release;
  const [storing, deleted] = [new Promise((done) => (reached = done)), new Promise((done) => (release = done))];
  files.put = async (key, bytes) => {
    if (!key.includes("/document-")) return put(key, bytes);
    reached();
    await deleted;
    await put(key, bytes);
    steps.push("stored");
  };
  files.removeFolder = (folder) => removeFolder(folder).then(() => steps.push("removed"));

  const vet = await sampleVet(server);
  await storing;
  await vet.ok("DELETE", `/clinics/${vet.clinicId}`);
  release();
  await server.stop();
  expect(logs).toEqual([]);
  expect(steps).toContain("stored");
  expect(steps.at(-1)).toBe("removed");
});
