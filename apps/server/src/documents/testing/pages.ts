// Looks at a PDF as a person with a phone would: as pictures.
import { readFileSync } from "node:fs";
import { createRequire } from "node:module";
import { getDocumentProxy, renderPageAsImage } from "unpdf";
import { prepareZXingModule, readBarcodes } from "zxing-wasm/reader";

// Left alone, the decoder fetches its code from the network.
const wasmBinary = readFileSync(createRequire(import.meta.url).resolve("zxing-wasm/reader/zxing_reader.wasm"));
prepareZXingModule({ overrides: { wasmBinary } });

/** What the QR code in a picture says. */
export const qrIn = async (png) => (await readBarcodes(new Uint8Array(png), { formats: ["QRCode"] }))[0]?.text;

/** What the QR code on the last page says, when the page is drawn at 144 dots an inch. */
export async function qrInPdf(bytes) {
  const { numPages } = await getDocumentProxy(new Uint8Array(bytes));
  const options = { scale: 2, canvasImport: () => import("@napi-rs/canvas") };
  return qrIn(await renderPageAsImage(new Uint8Array(bytes), numPages, options));
}

// pdf.js needs this to load a font, and Node 20 lacks it.
ArrayBuffer.prototype.transferToFixedLength ??= function (length = this.byteLength) {
  const copy = new Uint8Array(length);
  copy.set(new Uint8Array(this).subarray(0, length));
  return copy.buffer;
};
