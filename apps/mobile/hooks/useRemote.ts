import type { Problem } from "@equine/domain/common/refusal";
import { problemOf } from "@equine/sync/reporting";
import { useIsFocused } from "@react-navigation/native";
import { useEffect, useEffectEvent, useState } from "react";

/** For the few things that only the server knows. It asks again each time the screen comes back into view. */
export function useRemote<T>(ask: () => Promise<T>) {
  const [answer, setAnswer] = useState<{ value?: T; problem?: Problem }>({});
  const [round, setRound] = useState(0);
  const isFocused = useIsFocused();
  const askLatest = useEffectEvent(ask);
  useEffect(() => {
    if (!isFocused) return;
    let current = true;
    askLatest().then(
      (value) => current && setAnswer({ value }),
      (error: unknown) => current && setAnswer({ problem: problemOf(error, "asking the server") }),
    );
    return () => void (current = false);
  }, [round, isFocused]);
  return { ...answer, reload: () => setRound((last) => last + 1) };
}
