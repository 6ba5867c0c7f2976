import { Piscina } from "piscina";
import type { PdfLayout } from "./pdfLayout";

/** Drawing a PDF holds a core for far longer than a sync does. Meanwhile the main thread goes on answering devices. */
export const pdfPool = new Piscina<PdfLayout, Uint8Array>({
  filename: new URL("./pdfWorker.js", import.meta.url).href,
  minThreads: 0,
  maxThreads: 2,
  idleTimeout: 60_000,
  execArgv: [],
});
