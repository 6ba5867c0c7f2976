import { type ClientPaper, clientPaper } from "@equine/domain/billing/papers/clientPapers";
import { stationeryOf } from "@equine/domain/billing/papers/paperParts";
import { refuse } from "@equine/domain/common/refusal";
import { useClinic } from "@/context/clinic";
import { rightNow } from "@/hooks/useToday";
import { sharePaper } from "@/services/files/papers";

/** Shares one of a client's papers. While anything is unsent the server's copy could be out of date, so the device draws it. */
export function useClientPaper(clientId: string) {
  const { store, clinic, transport } = useClinic();
  return async (kind: ClientPaper, id = clientId) => {
    const client = (await store.get("client", clientId)) ?? refuse("not_found");
    const desk = { ...(await stationeryOf(store, clinic)), read: store, client, now: rightNow() };
    const isCurrent = store.state.queue.items.length === 0;
    const path = isCurrent ? `/billing/clients/${clientId}/${kind}/${id}/pdf` : undefined;
    await sharePaper(await clientPaper(kind, desk, id), transport, path);
  };
}
