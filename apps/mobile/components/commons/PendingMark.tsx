import type { EntityName } from "@equine/domain/model/entities";
import { isUploadPending } from "@equine/sync/files";
import { useSyncExternalStore } from "react";
import { useClinic } from "@/context/clinic";
import { useTexts } from "@/hooks/useWords";
import { Pill } from "./Pill";

const TEXTS = { pending: ["Pendiente de enviar", "Waiting to be sent"] } as const;

interface PendingMarkProps {
  entity: EntityName;
  id: string;
  /** The record's uploads: it is pending until they have arrived too. */
  files?: readonly (string | undefined)[];
}

export const PendingMark = ({ entity, id, files = [] }: PendingMarkProps) => {
  const t = useTexts(TEXTS);
  const { store } = useClinic();
  const isPending = useSyncExternalStore(
    (listener) => store.state.subscribe(listener),
    () => store.isPending(entity, id) || files.some((uri) => uri && isUploadPending(store.state, uri)),
  );
  return isPending ? <Pill iconOnly icon="cloud-off-outline" tone="watch" label={t("pending")} /> : null;
};
