import { type Problem, Refusal } from "@equine/domain/common/refusal";
import type { GroupChecksum, Op, Page, Verdict, Verification } from "./protocol";

/** Every failed call to the server. It is a `Refusal`, so forms show it as they show a rule's. */
export class ApiError extends Refusal {
  constructor(
    /** The HTTP status, or 0 when no reply came. */
    readonly status: number,
    ...problems: [Problem, ...Problem[]]
  ) {
    super(...problems);
  }

  /** Sending the same thing later may work. A 402 lasts until the subscription is renewed. */
  get temporary(): boolean {
    return [0, 402, 408, 429].includes(this.status) || this.status >= 500;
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
  verify(cursor: string, checksums: GroupChecksum[]): Promise<Verification>;
  upload(uri: string, file: FileContent): Promise<void>;
  download(path: string): Promise<FileContent>;
}
