import { useState } from "react";

/** `found`, or once that has gone, what was last found for the same keys. It keeps a form open with what has been typed. */
export function useLastFound<Found>(found: Found | undefined, keys: readonly unknown[]): Found | undefined {
  const [last, setLast] = useState<{ asked: string; found: Found }>();
  const asked = keys.join();
  if (found && found !== last?.found) setLast({ asked, found });
  return found ?? (last?.asked === asked ? last.found : undefined);
}
