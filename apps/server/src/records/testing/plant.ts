import { randomUUID } from "node:crypto";

export async function plant({ vet, shared, stranger }) {
  const [horseId] = shared.horseIds;
  const file = () => ({ fileUri: `/media/${randomUUID()}`, fileType: "image/png" });
  const noteId = await vet.create("timelineEntry", { horseId, text: "MARK-vet-only", vetOnly: true });
  await vet.update("timelineEntry", noteId, { text: "MARK-vet-only, corrected" });
  await vet.create("attachment", { horseId, entryId: noteId, name: "MARK-vet-only", ...file() });
  const exam = { horseId, kind: "prePurchaseExam", clientId: stranger.clientId, note: "MARK-other-note" };
  await vet.create("attachment", {
    horseId,
    entryId: await vet.create("examination", exam),
    name: "MARK-other-note",
    ...file(),
  });
  await vet.create("imagingStudy", { horseId, modality: "xray", region: "MARK-clinical", forOwners: true });
  await vet.create("imagingStudy", { horseId, modality: "xray", region: "MARK-other-note" });
  await vet.create("labRange", { analyte: "platelets", low: 100, high: 350 });
  const mergedId = await vet.create("horse", { name: "MARK-other-horse" });
  await vet.ok("POST", "/merges", { entity: "horse", keptId: stranger.horseId, mergedId });
}
