import { Refusal } from "@equine/domain/common/refusal";
import type { Answers, ImportReport, Job, SheetChoice } from "@equine/domain/transfer/requests";
import { ApiError } from "@equine/sync/transport";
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
  answers: Answers;
  dryRun: boolean;
  onProgress(progress: ImportProgress): void;
}

const LISTED = 200;
const PATIENT = { timeout: 600_000 };

const POLL_MS = { first: 150, longest: 1500 };
/** The job goes on without us, so a minute with no signal is waited out. */
const MOST_MISSED_POLLS = 40;

async function follow(caller: Caller, job: Job, onProgress: (percent: number) => void): Promise<Job> {
  for (let [wait, missed] = [POLL_MS.first, 0]; job.state === "running"; wait = Math.min(wait * 1.5, POLL_MS.longest)) {
    onProgress(job.percent);
    await new Promise((resolve) => setTimeout(resolve, wait));
    try {
      job = await send<Job>("GET", `/jobs/${job.id}`, caller);
      missed = 0;
    } catch (error) {
      if (!(error instanceof ApiError && error.status === 0) || ++missed > MOST_MISSED_POLLS) throw error;
    }
  }
  if (job.problem) throw new Refusal(job.problem);
  return job;
}

async function importFile(
  caller: Caller,
  { file, choices, answers, dryRun, onProgress }: ImportRequest,
): Promise<ImportReport> {
  const content = { bytes: file.bytes, type: "application/octet-stream" };
  const address = addressOf(content, "import");
  const stage = dryRun ? "checking" : "saving";
  const form = new FormData();
  form.append("file", formPartOf(content, address, file.name), file.name);
  const job = await send<Job>("POST", "/jobs/import", caller, form, {
    ...PATIENT,
    params: { dryRun, choices: JSON.stringify(choices), answers: JSON.stringify(answers), limit: LISTED },
    headers: { "Content-Type": "multipart/form-data" },
    onUploadProgress: ({ progress = 0 }) =>
      onProgress(progress < 1 ? { stage: "sending", percent: Math.floor(progress * 100) } : { stage, percent: 0 }),
  }).finally(address.release);
  return (await follow(caller, job, (percent) => onProgress({ stage, percent }))).report!;
}

/** Returns the path of the finished zip. */
async function exportClinic(caller: Caller, language: string, onProgress: (percent: number) => void): Promise<string> {
  const job = await send<Job>("POST", "/jobs/export", caller, {}, { params: { language } });
  return `/jobs/${(await follow(caller, job, onProgress)).id}/file`;
}

export const transferCalls = {
  importFile,
  exportClinic,
  eraseClient: (caller: Caller, id: string) => send("POST", `/clients/${id}/erasure`, caller, {}, PATIENT),
  accountData: (caller: Caller) => send("GET", "/me/export", caller),
  eraseAccount: (caller: Caller, confirmation: object) => send("POST", "/me/erasure", caller, confirmation, PATIENT),
};
