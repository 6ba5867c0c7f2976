import { LiveQuery, type Query } from "@equine/sync/live/liveQuery";
import { dequal } from "dequal";
import { useContext, useEffect, useEffectEvent, useRef, useState } from "react";
import { useClinic } from "@/context/clinic";
import { ScreenQueriesContext } from "@/context/screenQueries";
import { useLanguage } from "./useWords";

type Key = string | number | boolean | undefined;

/**
 * Reads from the device's store, and again when something that `load` read through its argument changes. On a hidden
 * screen it waits until the screen is shown.
 *
 * `keys` say what is being asked: the result is undefined until the first answer for them, which takes a moment and
 * never the network. `inputs` are the other values that `load` uses and that may change, such as a record from another
 * query. When they change it reads again, and keeps the last answer meanwhile. The clinic, the viewer and the
 * language always count. ESLint checks that nothing else is left out.
 */
export function useRecords<T>(
  load: Query<T>,
  keys: readonly Key[] = [],
  inputs: readonly unknown[] = [],
): T | undefined {
  const { store, clinic, viewer } = useClinic();
  const screen = useContext(ScreenQueriesContext);
  const key = JSON.stringify([store.clinicId, ...keys]);
  const [answer, setAnswer] = useState<{ key: string; value: T }>();
  const running = useRef<{ query: LiveQuery<T>; used: unknown }>(undefined);
  const used = [clinic, viewer, useLanguage(), inputs];
  const usedNow = useEffectEvent(() => used);
  const loadLatest = useEffectEvent(load);

  useEffect(() => {
    const query = new LiveQuery<T>(store, {
      screen,
      load: (read) => loadLatest(read),
      // An equal answer keeps the old object, because drawing costs far more than reading.
      onAnswer: (value) => setAnswer((shown) => (dequal(shown, { key, value }) ? shown : { key, value })),
      // Thrown while rendering, so that the screen's error boundary shows and reports it.
      onError: (error) =>
        setAnswer(() => {
          throw error;
        }),
    });
    running.current = { query, used: usedNow() };
    return () => query.stop();
  }, [store, screen, key]);

  useEffect(() => {
    if (!running.current || dequal(running.current.used, used)) return;
    running.current.used = used;
    running.current.query.runAgain();
  });

  return answer?.key === key ? answer.value : undefined;
}
