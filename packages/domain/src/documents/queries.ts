import { byId, sortBy } from "../common/lists";
import type { Stored } from "../model/entities";
import { horseGroup } from "../model/groups";
import type { GroupOf, Reader } from "../model/reader";
import { papersGroup, UNSIGNED } from "./groups";
import { type Occasion, prefill, typedIn } from "./prefill";
import { templatesOf } from "./templates";

export const findDocument = (read: Reader, horseId: string, id: string) =>
  read.get("document", id, horseGroup(horseId));

export const findDocumentFile = (read: Reader, horseId: string, id: string) =>
  read.get("documentFile", id, horseGroup(horseId));

export const countUnsignedDocuments = async (read: Reader) => (await read.list("document", UNSIGNED)).length;

async function withHorseNames(read: Reader, group: GroupOf<"document">) {
  const horses = byId(await read.list("horse"));
  const documents = sortBy(await read.list("document", group), ({ at }) => at, "desc");
  return documents.map((record) => ({ record, horseName: horses.get(record.horseId)?.name }));
}

/** Drafts and documents that wait for a signature, newest first, each with its horse's name. */
export const unsignedDocuments = (read: Reader) => withHorseNames(read, UNSIGNED);

/** The signed and revoked documents of one month, newest first, each with its horse's name. */
export const signedDocumentsOfMonth = (read: Reader, month: string) => withHorseNames(read, papersGroup(month));

/** The document that replaces this one, the one that it replaced, and its attached files. */
export async function linkedToDocument(read: Reader, { id, horseId, replacesId }: Stored<"document">) {
  const documents = await read.list("document", horseGroup(horseId));
  return {
    replacement: documents.find((other) => other.replacesId === id),
    replaced: documents.find((other) => other.id === replacesId),
    files: (await read.list("documentFile", horseGroup(horseId))).filter(({ documentId }) => documentId === id),
  };
}

interface DocumentSource {
  horseId: string;
  /** The template's key. Without it, the template is that of the draft or of the replaced document. */
  template?: string;
  /** The draft being edited. */
  documentId?: string;
  replacesId?: string;
}

/**
 * What a document's form opens with. Blanks are filled from the horse's records, and then with what was typed in the
 * draft or the replaced document. The language is that document's, or else the owner's.
 */
export async function documentFormContext(
  read: Reader,
  { horseId, template: key, documentId, replacesId }: DocumentSource,
  occasion: Omit<Occasion, "language">,
) {
  const [horse, templates] = [await read.get("horse", horseId), await templatesOf(read)];
  const earlier = await findDocument(read, horseId, documentId ?? replacesId ?? "");
  const template = templates.find((each) => each.key === (key ?? earlier?.templateKey));
  const language = earlier?.language ?? (await read.get("client", horse?.clientId ?? ""))?.language ?? "es";
  const typed = template && {
    ...(await prefill(read, template, horseId, { ...occasion, language })),
    ...typedIn(earlier),
  };
  return { horse, templates, template, language, typed, draft: documentId ? earlier : undefined };
}
