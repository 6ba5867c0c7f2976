// The one way out for an error that the code did not plan for. The app decides where reports are kept.
import { type Problem, Refusal } from "@equine/domain/common/refusal";
import { ApiError } from "./transport";

/** `where` names the work that failed. It is kept, so it is fixed text and never holds an id or a user's words. */
type Listener = (error: unknown, where: string) => void;

const SERVER_UNAVAILABLE = 503;

const listeners = new Set<Listener>();
const reported = new WeakSet<Error>();

export function onErrorReported(listener: Listener): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

/** A rule's refusal, a lack of signal and a server that is restarting are part of normal use. */
function isExpected(error: unknown): boolean {
  if (!(error instanceof Refusal)) return false;
  if (error instanceof ApiError && error.status === SERVER_UNAVAILABLE) return true;
  // A refusal with a cause stands for a failure underneath, such as a full disk.
  return error.cause === undefined && error.problems[0].code !== "unexpected";
}

/** Takes any caught error. It drops those that are part of normal use, and one that has been reported already. */
export function reportError(error: unknown, where: string): void {
  if (isExpected(error)) return;
  if (error instanceof Error) {
    if (reported.has(error)) return;
    reported.add(error);
  }
  if (listeners.size === 0) console.error(`Unexpected error in ${where}`, error);
  for (const listener of listeners) listener(error, where);
}

/** For `.catch(…)`, where the work goes on without the result. */
export const reporting =
  (where: string) =>
  (error: unknown): undefined =>
    void reportError(error, where);

/** For `.catch(…)`, where failing is normal or the same failure is reported elsewhere. `_reason` says which. */
export const ignoring = (_reason: string) => (): undefined => undefined;

/** Reports a caught error, and returns what to tell the user about it. */
export function problemsOf(error: unknown, where: string): [Problem, ...Problem[]] {
  reportError(error, where);
  return error instanceof Refusal ? error.problems : [{ code: "unexpected" }];
}

export const problemOf = (error: unknown, where: string): Problem => problemsOf(error, where)[0];
