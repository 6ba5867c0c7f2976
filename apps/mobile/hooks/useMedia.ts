import { newId } from "@equine/domain/common/ids";
import { readFile } from "@equine/sync/files";
import { reporting } from "@equine/sync/reporting";
import { useEffect, useState } from "react";
import { useClinic } from "@/context/clinic";
import { addressOf, type LocalAddress } from "@/services/files/localFiles";

const RETRY_MS = 10_000;

/** An address at which to show an uploaded file, once it is on this device. */
export function useMedia(uri: string | undefined, size: "thumbnail" | "full"): string | undefined {
  const { store, transport } = useClinic();
  const [shown, setShown] = useState<{ uri: string; address: string }>();
  useEffect(() => {
    if (!uri) return;
    let address: LocalAddress | undefined;
    let retry: ReturnType<typeof setTimeout> | undefined;
    let current = true;
    const load = async () => {
      // There may be no signal, or the colleague who took the photo may not have sent it yet.
      const file = await readFile(store.state, transport, uri, size).catch(reporting("showing a file"));
      if (!current) return;
      if (file) setShown({ uri, address: (address = addressOf(file, newId())).uri });
      else retry = setTimeout(() => void load(), RETRY_MS);
    };
    void load();
    return () => {
      current = false;
      clearTimeout(retry);
      address?.release();
    };
  }, [store, transport, uri, size]);
  return shown && shown.uri === uri ? shown.address : undefined;
}
