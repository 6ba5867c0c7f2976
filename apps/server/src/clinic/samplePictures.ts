import { FILM, pictureId, RADIOGRAPHS } from "@equine/domain/sample/radiographs";
import type { CleanFile } from "../media/cleaning";
import { storeFile } from "../media/storing";
import type { Services } from "../services";

async function paintPictures(): Promise<[name: string, file: CleanFile][]> {
  // Loaded when first used, so that the server starts without the image libraries.
  const [{ default: sharp }, { cleanFile }] = await Promise.all([import("sharp"), import("../media/cleaning")]);
  const noise = { type: "gaussian", mean: 128, sigma: 14 } as const;
  const grain = await sharp({ create: { width: 256, height: 256, channels: 3, background: "grey", noise } })
    .greyscale()
    .png()
    .toBuffer();
  return Promise.all(
    Object.entries(RADIOGRAPHS).map(async ([name, { soft, hard }]) => {
      const layers = [{ input: Buffer.from(hard) }, { input: grain, tile: true, blend: "overlay" as const }];
      const pixels = await sharp(Buffer.from(soft)).blur(7).composite(layers).raw().toBuffer();
      const picture = await sharp(pixels, { raw: { ...FILM, channels: 4 } })
        .removeAlpha()
        .blur()
        .jpeg()
        .toBuffer();
      return [name, await cleanFile(picture)];
    }),
  );
}

/** Every sample has the same pictures, so a server paints them once. */
let painted: Awaited<ReturnType<typeof paintPictures>> | undefined;

export async function storeSamplePictures(services: Services, clinicId: string, userId: string): Promise<void> {
  painted ??= await paintPictures();
  for (const [name, file] of painted)
    await storeFile(services, { clinicId, id: pictureId(clinicId, name), userId }, file);
}
