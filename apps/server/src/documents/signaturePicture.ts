// An API client signs with an uploaded picture, where the app sends its strokes.
import { refuse } from "@equine/domain/common/refusal";
import { LEAST_SPAN } from "@equine/domain/paper/signature";
import type { Fields } from "@equine/sync/protocol";
import type { Actor } from "../data/clinicTransaction";
import { currentGrant } from "../data/grants";
import { findMedia, mayReadFile } from "../media/access";
import type { Services } from "../services";

/** sharp throws when asked to trim a picture with a shorter side. */
const SMALLEST_TRIMMABLE = 3;

/** The ink in a picture, cropped, as a data URI. Nothing for a blank picture or a dot. */
async function inkIn(file: Buffer): Promise<string | undefined> {
  const { default: sharp } = await import("sharp");
  const onWhite = await sharp(file).flatten({ background: "#fff" }).png().toBuffer();
  if ((await sharp(onWhite).stats()).channels.every(({ min, max }) => max - min < 32)) return undefined;
  const { width, height } = await sharp(onWhite).metadata();
  if (Math.min(width, height) < SMALLEST_TRIMMABLE) return undefined;
  const { data, info } = await sharp(onWhite).trim().toBuffer({ resolveWithObject: true });
  if (Math.max(info.width, info.height) < LEAST_SPAN) return undefined;
  const small = await sharp(data).resize(800, 240, { fit: "inside", withoutEnlargement: true }).png().toBuffer();
  return `data:image/png;base64,${small.toString("base64")}`;
}

/** The signature at `uri`, if it is a picture with ink that the signer may read: naming a file must not disclose it. */
export async function signaturePicture({ db, files }: Services, clinicId: string, signerId: string, uri: string) {
  const media = await findMedia(db, clinicId, uri);
  if (!media?.type.startsWith("image/")) return undefined;
  const signer = (await currentGrant(db, clinicId, signerId))?.viewer;
  const isTheirs = media.uploaded_by === signerId || (signer && (await mayReadFile(db, clinicId, signer, uri, media)));
  const file = isTheirs ? await files.get(`${clinicId}/${media.id}`) : undefined;
  return file && inkIn(file);
}

/** Runs before the clinic's lock is taken, since the file may be in another service. */
export async function requireInkedSignature(services: Services, { clinicId, user }: Actor, document: Fields) {
  const uri = document.signatureUri;
  if (typeof uri === "string" && uri && !(await signaturePicture(services, clinicId, user.id, uri))) {
    refuse("blank_signature_picture", "signatureUri");
  }
}
