import decoderUrl from "zxing-wasm/reader/zxing_reader.wasm?url";
import type * as phone from "./codeDecoder";

const OVERRIDES = { locateFile: () => decoderUrl };

/** Left alone, the camera fetches its decoder from a public CDN, and with no signal it would never scan. */
export const prepareDecoder: typeof phone.prepareDecoder = async () => {
  const { prepareZXingModule, BarcodeDetector } = await import("barcode-detector/ponyfill");
  await prepareZXingModule({ overrides: OVERRIDES, fireImmediately: true });
  // The camera uses the global one, and a browser's own may not read DataMatrix.
  Object.assign(globalThis, { BarcodeDetector });
};
