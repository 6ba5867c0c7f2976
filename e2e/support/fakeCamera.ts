import { mkdtempSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import bwip from "bwip-js";
import sharp from "sharp";

const [WIDTH, HEIGHT] = [640, 480];

async function cameraShowing(text, bcid) {
  const code = await bwip.toBuffer({ bcid, text, scale: 6, backgroundcolor: "FFFFFF", padding: 4 });
  const frame = await sharp({ create: { width: WIDTH, height: HEIGHT, channels: 3, background: "#ddd" } })
    .composite([{ input: code }])
    .png()
    .toBuffer();
  const brightness = await sharp(frame).extractChannel(0).raw().toBuffer();
  const noColour = Buffer.alloc((WIDTH * HEIGHT) / 2, 128);
  const file = join(mkdtempSync(join(tmpdir(), "equine-camera-")), "pack.y4m");
  const header = `YUV4MPEG2 W${WIDTH} H${HEIGHT} F10:1 Ip A1:1 C420jpeg\nFRAME\n`;
  writeFileSync(file, Buffer.concat([Buffer.from(header), brightness, noColour]));
  return [
    "--use-fake-device-for-media-stream",
    `--use-file-for-fake-video-capture=${file}`,
    // The headless shell refuses the camera without this, whatever permission the page has.
    "--use-fake-ui-for-media-stream",
  ];
}

/** Fixtures for a browser whose camera shows this text as a GS1 DataMatrix, or as another of bwip's symbols. */
export const filming = (text, bcid = "gs1datamatrix") => ({
  launchOptions: [
    async ({ launchOptions }, provide) =>
      provide({ ...launchOptions, args: [...launchOptions.args, ...(await cameraShowing(text, bcid))] }),
    { scope: "worker" },
  ],
});
