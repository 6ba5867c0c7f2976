// Reads xls and ods files with SheetJS. It cannot pause, and a tiny file can ask it for billions of cells, so it runs
// in a thread with limited memory and time.
import { once } from "node:events";
import { createRequire } from "node:module";
import { Worker } from "node:worker_threads";

const LIMITS = { megabytes: 1024, ms: 60_000 };

const THREAD = `
const { parentPort, workerData: { library, bytes } } = require("node:worker_threads");
const { SheetNames, Sheets } = require(library).read(bytes, { dense: true, cellDates: true, UTC: true, cellFormula: false });
const valueOf = (cell) => (cell?.t === "e" ? cell.w : cell?.v) ?? null;
const rowsOf = (sheet) => Array.from(sheet["!data"] ?? [], (row) => Array.from(row ?? [], valueOf));
parentPort.postMessage(SheetNames.map((sheet) => ({ sheet, data: rowsOf(Sheets[sheet]) })));
`;

interface SheetValues {
  sheet: string;
  data: unknown[][];
}

/** Nothing if the workbook is too large to read. */
export async function otherWorkbookSheets(bytes: Buffer): Promise<SheetValues[] | undefined> {
  const worker = new Worker(THREAD, {
    eval: true,
    execArgv: [],
    workerData: { library: createRequire(import.meta.url).resolve("@e965/xlsx"), bytes },
    resourceLimits: { maxOldGenerationSizeMb: LIMITS.megabytes },
  });
  try {
    const [sheets] = (await once(worker, "message", { signal: AbortSignal.timeout(LIMITS.ms) })) as [SheetValues[]];
    return sheets;
  } catch (error) {
    if (["ERR_WORKER_OUT_OF_MEMORY", "ABORT_ERR"].includes((error as { code?: string }).code ?? "")) return undefined;
    throw error;
  } finally {
    await worker.terminate();
  }
}
