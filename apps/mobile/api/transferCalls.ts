import type { ImportReport, SheetChoice } from "@equine/domain/transfer/requests";
import { addressOf, formPartOf } from "@/services/files/localFiles";
import { type Caller, send } from "./http";

export interface PickedFile {
  name: string;
  bytes: Uint8Array;
}

export interface ImportProgress {
  stage: "sending" | "checking" | "saving";
  percent: number;
}

export interface ImportRequest {
  file: PickedFile;
  choices: (SheetChoice | null)[];
  dryRun: boolean;
  onProgress(progress: ImportProgress): void;
}

const LISTED = 200;
const PATIENT = { timeout: 600_000 };

async function importFile(caller: Caller, { file, choices, dryRun, onProgress }: ImportRequest): Promise<ImportReport> {
  const content = { bytes: file.bytes, type: "application/octet-stream" };
  const address = addressOf(content, "import");
  const stage = dryRun ? "checking" : "saving";
  const form = new FormData();
  form.append("file", formPartOf(content, address, file.name), file.name);
  return send<ImportReport>("POST", "/imports", caller, form, {
    ...PATIENT,
    params: { dryRun, choices: JSON.stringify(choices), limit: LISTED, progress: true },
    headers: { "Content-Type": "multipart/form-data" },
    onUploadProgress: ({ progress = 0 }) =>
      onProgress(progress < 1 ? { stage: "sending", percent: Math.floor(progress * 100) } : { stage, percent: 0 }),
    // The reply begins with a space for each percent that the server has done.
    onDownloadProgress: ({ loaded }) => onProgress({ stage, percent: Math.min(loaded, 100) }),
  }).finally(address.release);
}

export const transferCalls = {
  importFile,
  eraseClient: (caller: Caller, id: string) => send("POST", `/clients/${id}/erasure`, caller, {}, PATIENT),
  accountData: (caller: Caller) => send("GET", "/me/export", caller),
  eraseAccount: (caller: Caller, confirmation: object) => send("POST", "/me/erasure", caller, confirmation, PATIENT),
};
