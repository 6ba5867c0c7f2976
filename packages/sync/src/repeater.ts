import { reportError } from "./reporting";

const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 60_000;

/** Doubles with each failure. The jitter keeps every device from returning in the same second after an outage. */
export const retryDelay = (failures: number, random: number): number =>
  Math.min(FIRST_RETRY_MS * 2 ** (failures - 1), LONGEST_RETRY_MS) * (0.5 + random / 2);

export interface Repeater {
  /** Runs the job now, or straight after the run that is under way. */
  nudge(): void;
  /** Resolves once no run is under way. */
  stop(): Promise<void>;
}

/**
 * Runs a job now, again after `pause()` (never, if that gives nothing), and with backoff while it fails.
 * An unexpected failure is reported under `name`.
 */
export function repeat(name: string, job: () => Promise<void>, pause: () => number | undefined): Repeater {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let running: Promise<void> | undefined;
  let again = false;
  let stopped = false;
  let failures = 0;

  async function run() {
    again = false;
    try {
      await job();
      failures = 0;
    } catch (error) {
      reportError(error, name);
      failures += 1;
    }
    running = undefined;
    const delay = again ? 0 : failures > 0 ? retryDelay(failures, Math.random()) : pause();
    if (!stopped && delay !== undefined) timer = setTimeout(nudge, delay);
  }

  function nudge() {
    clearTimeout(timer);
    if (running) again = true;
    else if (!stopped) running = run();
  }

  nudge();
  return {
    nudge,
    async stop() {
      stopped = true;
      clearTimeout(timer);
      await running;
    },
  };
}
