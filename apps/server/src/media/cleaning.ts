import { refuse } from "@equine/domain/common/refusal";
import { FILE_TYPES } from "@equine/sync/protocol";
import { fileTypeFromBuffer } from "file-type";
import sharp from "sharp";

const MOST_PIXELS = 120_000_000;
const THUMBNAIL_SIDE = 480;

export interface CleanFile {
  type: string;
  bytes: Buffer;
  thumbnail?: Buffer;
}

/** Judges a file by its content, not its name. A picture is written afresh, which drops its location and other metadata. */
export async function cleanFile(upload: Buffer): Promise<CleanFile> {
  const type = (await fileTypeFromBuffer(upload).catch(() => undefined))?.mime;
  if (!type || !FILE_TYPES.includes(type)) refuse("unsupported_file");
  if (type === "application/pdf") return { type, bytes: upload };
  // Rotating first keeps the orientation that the metadata held.
  const picture = sharp(upload, { limitInputPixels: MOST_PIXELS }).rotate();
  const full =
    type === "image/png"
      ? picture.clone().png()
      : picture.clone().toFormat(type === "image/webp" ? "webp" : "jpeg", { quality: 95 });
  const small = picture
    .clone()
    .resize(THUMBNAIL_SIDE, THUMBNAIL_SIDE, { fit: "inside", withoutEnlargement: true })
    .webp();
  const [bytes, thumbnail] = await Promise.all([full.toBuffer(), small.toBuffer()]).catch(() =>
    refuse("unsupported_file"),
  );
  return { type, bytes, thumbnail };
}
