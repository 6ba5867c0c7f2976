import { reportError } from "@equine/sync/reporting";
import { loggedErrors } from "./errorLog";

interface Hermes {
  enablePromiseRejectionTracker?(options: { allRejections: true; onUnhandled(id: number, error: unknown): void }): void;
}

const LONGEST_WRITE_MS = 500;

/** Reports whatever no code caught. */
export function reportUncaughtErrors(): void {
  const handleAsBefore = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error: unknown, isFatal) => {
    reportError(error, "uncaught error");
    // React Native's handler ends the app, so the log is given a moment to reach the disk.
    const patience = new Promise((resolve) => setTimeout(resolve, LONGEST_WRITE_MS));
    void Promise.race([loggedErrors(), patience]).then(() => handleAsBefore(error, isFatal));
  });
  // React Native tracks rejected promises only in development.
  (globalThis as { HermesInternal?: Hermes }).HermesInternal?.enablePromiseRejectionTracker?.({
    allRejections: true,
    onUnhandled: (_, error) => reportError(error, "uncaught rejection"),
  });
}
