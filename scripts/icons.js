// Draws the app's icons from the logo. Run it after changing the logo, and commit the pictures.
import { readFileSync } from "node:fs";
import { join } from "node:path";
import sharp from "sharp";
import { APP } from "./tasks.js";

const ROSE = "#C23C64";
const logo = Buffer.from(readFileSync(join(APP, "assets/logo.svg"), "utf8").replace("currentColor", "#fff"));

const ICONS = [
  ["assets/icon.png", 1024, 0.7, ROSE],
  ["assets/icon-foreground.png", 1024, 0.5, "#0000"],
  ["public/icon-512.png", 512, 0.62, ROSE],
  ["public/icon-192.png", 192, 0.7, ROSE],
];

for (const [path, side, share, background] of ICONS) {
  const input = await sharp(logo, { density: 600 })
    .resize(Math.round(side * share))
    .toBuffer();
  await sharp({ create: { width: side, height: side, channels: 4, background } })
    .composite([{ input }])
    .png({ palette: true })
    .toFile(join(APP, path));
}
