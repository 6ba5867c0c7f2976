import type { ClinicStore } from "@equine/sync/clinicStore";
import { dequal } from "dequal";
import { useEffect, useEffectEvent, useState } from "react";
import { useClinic } from "@/context/clinic";

type Key = string | number | boolean | undefined;

/**
 * Reads from the device's store, and again whenever the store changes or `keys` do. Undefined until the first answer
 * for these keys, which takes a moment and never the network.
 */
export function useRecords<T>(load: (store: ClinicStore) => Promise<T>, keys: readonly Key[] = []): T | undefined {
  const { store } = useClinic();
  const key = JSON.stringify([store.clinicId, ...keys]);
  const [answer, setAnswer] = useState<{ key: string; value: T }>();
  const loadLatest = useEffectEvent(() => load(store));

  useEffect(() => {
    let latest = 0;
    const refresh = () => {
      const turn = ++latest;
      loadLatest().then(
        // Most changes are no concern of most screens, and drawing costs far more than reading.
        (value) => turn === latest && setAnswer((shown) => (dequal(shown, { key, value }) ? shown : { key, value })),
        // Thrown while rendering, so that the screen's error boundary shows it.
        (error: unknown) =>
          setAnswer(() => {
            throw error;
          }),
      );
    };
    refresh();
    const unsubscribe = store.state.subscribe(refresh);
    return () => {
      latest = -1;
      unsubscribe();
    };
  }, [store, key]);

  return answer?.key === key ? answer.value : undefined;
}
