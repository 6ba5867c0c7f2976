import { type Problem, Refusal } from "@equine/domain/common/refusal";
import type { Op, Page, ShelfSum, Verdict, Verification } from "./protocol";

/** Every failed call to the server. It is a `Refusal`, so forms show it as they show a rule's. */
export class ApiError extends Refusal {
  constructor(
    /** The HTTP status, or 0 when no reply came. */
    readonly status: number,
    ...problems: [Problem, ...Problem[]]
  ) {
    super(...problems);
  }

  /** Sending the same thing later may work. */
  get temporary(): boolean {
    return this.status === 0 || this.status === 408 || this.status === 429 || this.status >= 500;
  }
}

export const failedWith = (error: unknown, code: Problem["code"]): boolean =>
  error instanceof Refusal && error.problems[0].code === code;

export interface FileContent {
  bytes: Uint8Array;
  type: string;
}

/** The server, as one user in one clinic reaches it. Calls reject with an `ApiError`. */
export interface Transport {
  push(ops: Op[], cursor: string | undefined): Promise<Verdict[]>;
  pull(cursor: string | undefined): Promise<Page>;
  verify(cursor: string, shelves: ShelfSum[]): Promise<Verification>;
  upload(uri: string, file: FileContent): Promise<void>;
  download(path: string): Promise<FileContent>;
}
