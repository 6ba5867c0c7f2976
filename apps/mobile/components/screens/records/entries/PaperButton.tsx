import { type PaperRequest, recordPaper } from "@equine/domain/history/papers";
import { Button } from "@/components/commons/controls/Button";
import { useClinic, useSyncStatus } from "@/context/clinic";
import { useLanguage } from "@/hooks/useWords";
import { sharePaper } from "@/services/files/papers";

interface PaperButtonProps extends Omit<PaperRequest, "language"> {
  label: string;
  /** The client who will read it. The horse's owner when absent. */
  clientId?: string | undefined;
}

/** Shares a history or a report, in its reader's language. */
export const PaperButton = ({ label, clientId, ...request }: PaperButtonProps) => {
  const { store, transport, clinic } = useClinic();
  const ownLanguage = useLanguage();
  const unsent = useSyncStatus()?.unsent;
  async function share() {
    const { paper, horseId, entryId } = request;
    const reader = await store.get("client", clientId ?? (await store.get("horse", horseId))?.clientId ?? "");
    const language = reader?.language ?? ownLanguage;
    const path = `/horses/${horseId}/pdf?paper=${paper}&language=${language}${entryId ? `&entryId=${entryId}` : ""}`;
    // The server's copy would lack whatever has not been sent yet.
    await sharePaper(await recordPaper(store, clinic, { ...request, language }), transport, unsent ? undefined : path);
  }
  return <Button kind="outline" icon="file-pdf-box" label={label} onPress={share} />;
};
