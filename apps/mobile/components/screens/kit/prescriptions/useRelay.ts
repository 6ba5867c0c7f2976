import { refuse } from "@equine/domain/common/refusal";
import type { Prescription } from "@equine/domain/kit/prescriptions/prescriptions";
import type { ClinicStore } from "@equine/sync/clinicStore";
import { reporting } from "@equine/sync/reporting";
import { useEffect, useEffectEvent } from "react";
import { prescriptionCalls } from "@/api/prescriptionCalls";
import { useClinic } from "@/context/clinic";
import { useRemote } from "@/hooks/useRemote";

const POLL_MS = 2000;
const SYNC_PATIENCE_MS = 10_000;
const SYNC_CHECK_MS = 100;

async function whenQueueIsSent({ state }: ClinicStore): Promise<void> {
  for (let waited = 0; state.unsent.length > 0; waited += SYNC_CHECK_MS) {
    if (waited > SYNC_PATIENCE_MS) refuse("unreachable");
    await new Promise((resolve) => setTimeout(resolve, SYNC_CHECK_MS));
  }
}

/** Sends a prescription to the server's service, if it has one, and polls while it waits. */
export function useRelay({ id, status }: Prescription) {
  const { store, caller, syncNow } = useClinic();
  const service = useRemote(() => prescriptionCalls.service(caller));
  const poll = useEffectEvent(() =>
    prescriptionCalls.poll(caller, id).then(
      (latest) => latest.status !== "sent" && syncNow(),
      // With no signal the next round asks again.
      reporting("polling a prescription"),
    ),
  );
  useEffect(() => {
    if (status !== "sent") return;
    const timer = setInterval(() => void poll(), POLL_MS);
    return () => clearInterval(timer);
  }, [status]);

  const send = async () => {
    // The server sends its own copy, so it must first have the draft and whatever was just filled in.
    syncNow();
    await whenQueueIsSent(store);
    await prescriptionCalls.send(caller, id).finally(syncNow);
  };
  return { configured: service.value?.configured ?? false, send };
}
