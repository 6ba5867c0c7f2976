import { randomUUID } from "node:crypto";

/** A refused act, which only its sender and the vets may read. */
export async function plant({ vet, shared }) {
  const note = { horseId: shared.horseIds[0], text: "MARK-vet-only", surprise: true };
  await vet.attempt("create", "timelineEntry", note, { actId: randomUUID() });
}
