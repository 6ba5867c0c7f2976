import { compose } from "@equine/domain/documents/composing";
import { templatesOf } from "@equine/domain/documents/templates";
import { scribble } from "@equine/domain/sample/documents";
import { UnrestrictedReader } from "../../data/unrestrictedReader";

export const OWNER_SIGNS = {
  status: "signed",
  signature: scribble(6),
  signerName: "Marta Ruiz",
  signerTaxId: "12345678Z",
  signerCapacity: "owner",
};

/** A draft's fields as the app composes them, with every required blank filled. */
export async function draftFields({ server, clinicId }, horseId, { key = "sedation", language = "es", typed } = {}) {
  const read = new UnrestrictedReader(server.services.db, clinicId, "A test");
  const template = (await templatesOf(read)).find((each) => each.key === key);
  const [clinic, horse] = [await read.get("clinic", clinicId), await read.get("horse", horseId)];
  const filled = Object.fromEntries(template.required.map((name) => [name, `Dato de ${name}`]));
  return compose(read, { clinic, template, horse, language }, { ...filled, ...typed });
}

/** Signs a document as its template asks, and returns it as the server holds it. */
export async function signDocument(vet, horseId, options) {
  const draft = await draftFields(vet, horseId, options);
  const id = await vet.create("document", {
    ...draft,
    ...(draft.signers === "vet" ? { status: "signed" } : OWNER_SIGNS),
    ...(draft.signers !== "owner" && { vetSignature: scribble(4) }),
    ...options?.fields,
  });
  return new UnrestrictedReader(vet.server.services.db, vet.clinicId, "A test").findAnywhere("document", id);
}
