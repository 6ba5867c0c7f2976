import { problemOf } from "@equine/sync/reporting";
import { useRef, useState } from "react";
import { showProblem } from "@/services/toasts";

/** Runs something for a tap: one at a time, so a double tap does it once, and any failure is shown. */
export function useAction() {
  const [busy, setBusy] = useState(false);
  const running = useRef(false);
  async function run(action: () => unknown): Promise<void> {
    if (running.current) return;
    running.current = true;
    try {
      const result = action();
      if (!(result instanceof Promise)) return;
      setBusy(true);
      await result;
    } catch (error) {
      showProblem(problemOf(error, "tap"));
    } finally {
      running.current = false;
      setBusy(false);
    }
  }
  return { busy, run };
}
