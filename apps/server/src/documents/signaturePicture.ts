import { LEAST_SPAN } from "@equine/domain/documents/signature";
import sharp from "sharp";

/** The ink in an uploaded signature, cropped, as a data URI. Nothing for a blank picture, a dot or another kind of file. */
export async function inkIn(file: Buffer): Promise<string | undefined> {
  try {
    const onWhite = await sharp(file).flatten({ background: "#fff" }).png().toBuffer();
    if ((await sharp(onWhite).stats()).channels.every(({ min, max }) => max - min < 32)) return undefined;
    const { data, info } = await sharp(onWhite).trim().toBuffer({ resolveWithObject: true });
    if (Math.max(info.width, info.height) < LEAST_SPAN) return undefined;
    const small = await sharp(data).resize(800, 240, { fit: "inside", withoutEnlargement: true }).png().toBuffer();
    return `data:image/png;base64,${small.toString("base64")}`;
  } catch {
    return undefined;
  }
}
