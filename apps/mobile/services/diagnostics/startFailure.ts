import { describeError, type ErrorDescription } from "./describeError";

/** Why the app could not start. `unknown` is for everything that the error does not clearly show. */
export type StartFailure = "full" | "blocked" | "damaged" | "unknown";

const SIGNS: [StartFailure, RegExp][] = [
  ["full", /QuotaExceededError|SQLITE_FULL|disk is full|No space left/],
  ["blocked", /SecurityError|InvalidStateError|SQLITE_CANTOPEN|unable to open database|ERR_KEY_CHAIN/],
  // While it starts, the app parses nothing but what the device has stored.
  ["damaged", /SyntaxError|SQLITE_CORRUPT|SQLITE_NOTADB|is malformed|not a database/],
];

const signsOf = ({ kind, code, cause }: ErrorDescription): string => `${kind} ${code} ${cause ? signsOf(cause) : ""}`;

export function startFailureOf(error: unknown): StartFailure {
  const signs = signsOf(describeError(error));
  return SIGNS.find(([, pattern]) => pattern.test(signs))?.[0] ?? "unknown";
}
