import { problemOf } from "@equine/sync/reporting";
import { useRef, useState } from "react";
import { watchForSave } from "@/services/feelSaves";
import { haptic } from "@/services/haptics";
import { showProblem } from "@/services/toasts";

/** Runs something for a tap: one at a time, so a double tap does it once. A save is felt, and any failure is shown. */
export function useAction() {
  const [busy, setBusy] = useState(false);
  const running = useRef(false);
  async function run(action: () => unknown): Promise<void> {
    if (running.current) return;
    running.current = true;
    const feelAnySave = watchForSave();
    try {
      const result = action();
      if (!(result instanceof Promise)) return;
      setBusy(true);
      await result;
      feelAnySave();
    } catch (error) {
      haptic("refused");
      showProblem(problemOf(error, "tap"));
    } finally {
      running.current = false;
      setBusy(false);
    }
  }
  return { busy, run };
}
