import sharp from "sharp";

/** A drawn stand-in for an X-ray, as a file to choose. */
export async function radiograph(name, width) {
  const bone = `<svg xmlns="http://www.w3.org/2000/svg" width="600" height="800"><rect width="600" height="800"/><rect x="${300 - width}" y="60" width="${2 * width}" height="680" rx="70" fill="#ccc"/></svg>`;
  return { name, mimeType: "image/png", buffer: await sharp(Buffer.from(bone)).png().toBuffer() };
}
