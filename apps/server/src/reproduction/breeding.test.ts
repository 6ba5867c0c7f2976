import { expect, test } from "vitest";
import { newVet } from "../../testing/client";
import { useServer } from "../../testing/useServer";

const server = useServer();

test("events with only the basic fields make a pregnancy and a foal, which the mare's owner can follow", async () => {
  const vet = await newVet(server);
  const { horseId: mareId, clientId } = await vet.treatHorse({ horse: { name: "Zambra", sex: "mare" } });
  const stallionId = await vet.create("horse", { name: "Hechicero", sex: "stallion" });
  const event = (kind, day, more) => vet.create("reproEvent", { mareId, kind, at: `${day}T08:00:00Z`, ...more });
  const phase = async (caller) => (await caller.all("mareStatus")).map(({ summary }) => summary.phase);

  // Her status goes with her only event, and must be able to come back.
  await vet.write("delete", "reproEvent", { id: await event("cycle", "2025-04-01", { result: "In heat" }) });
  expect(await phase(vet)).toEqual([]);
  await event("insemination", "2025-04-10", { method: "ai_chilled", stallionId, result: "Done" });
  await event("pregnancyCheck", "2025-04-24", { pregnancyCheck: { finding: "pregnant" } });
  const owner = await vet.invite({ role: "owner", horseIds: [mareId], clientId });
  expect(await phase(owner)).toEqual(["pregnant"]);
  expect(await phase(await vet.invite({ role: "rider", horseIds: [mareId] }))).toEqual([]);

  await event("foaling", "2026-03-16", { result: "Live colt" });
  expect(await vet.attempt("create", "reproEvent", { mareId, kind: "foaling", at: "2026-03-17T08:00:00Z" })).toBe(
    "already_foaled",
  );
  expect((await vet.all("horse")).filter(({ damId }) => damId)).toMatchObject([
    { damId: mareId, sireId: stallionId, birthDate: "2026-03-16", clientId },
  ]);
});

test("a foaling sent twice makes one foal, and what the second sender saw differently is listed for review", async () => {
  const vet = await newVet(server);
  const { horseId: mareId } = await vet.treatHorse({ horse: { name: "Zambra", sex: "mare" } });
  const foaling = { mareId, kind: "foaling", at: "2026-03-16T08:00:00Z", result: "Live colt" };
  const id = await vet.create("reproEvent", foaling);
  expect(await vet.attempt("create", "reproEvent", { ...foaling, id })).toBe("sent");
  expect(await vet.attempt("create", "reproEvent", { ...foaling, id, result: "Live colt, weak" })).toBe(
    "recorded_twice",
  );
  expect((await vet.all("horse")).filter(({ damId }) => damId)).toHaveLength(1);
});

test("two records of one mare, once merged, have one status and one set of bookings", async () => {
  const vet = await newVet(server);
  const [keptId, mergedId] = [
    await vet.create("horse", { name: "Zambra", sex: "mare" }),
    await vet.create("horse", { name: "La torda", sex: "mare" }),
  ];
  const daysAgo = (days) => new Date(Date.now() - days * 86_400_000).toISOString();
  await vet.create("reproEvent", { mareId: keptId, kind: "insemination", stallionName: "Almirante", at: daysAgo(14) });
  await vet.create("reproEvent", {
    mareId: mergedId,
    kind: "pregnancyCheck",
    pregnancyCheck: { finding: "pregnant" },
    at: daysAgo(0),
  });
  await vet.ok("POST", "/merges", { entity: "horse", keptId, mergedId });
  expect(await vet.all("mareStatus")).toMatchObject([{ horseId: keptId, summary: { phase: "pregnant" } }]);
  const booked = (await vet.all("appointment")).filter(({ status }) => status === "scheduled");
  expect(booked.filter(({ type }) => type === "Parto previsto")).toHaveLength(1);
  expect(booked).toHaveLength(9);
});
