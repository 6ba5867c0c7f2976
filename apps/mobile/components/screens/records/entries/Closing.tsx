import { mayWriteEntity } from "@equine/domain/engine/access";
import type { Stored } from "@equine/domain/model/entities";
import { update } from "@equine/domain/model/writes";
import { Button } from "@/components/commons/controls/Button";
import { Notice } from "@/components/commons/Notice";
import { useClinic } from "@/context/clinic";
import { rightNow } from "@/hooks/useToday";
import { useTexts } from "@/hooks/useWords";
import { useSignature } from "./useSignature";

const TEXTS = {
  labResult: ["Cerrar la alerta", "Close the alert"],
  bodyMark: ["Marcar como resuelta", "Mark as resolved"],
  labResultClosed: ["Alerta cerrada el {{when}}", "Alert closed on {{when}}"],
  bodyMarkClosed: ["Resuelta el {{when}}", "Resolved on {{when}}"],
  reopen: ["Reabrir", "Reopen"],
} as const;

/** Closes a lab alert or a body mark, or says who closed it and when. */
export const Closing = <E extends "labResult" | "bodyMark">({ entity, record }: { entity: E; record: Stored<E> }) => {
  const t = useTexts(TEXTS);
  const { store, viewer } = useClinic();
  const signature = useSignature();
  const kind: "labResult" | "bodyMark" = entity;
  const mayWrite = mayWriteEntity(viewer, kind);
  const close = (closedAt: string | null) => store.save([update(kind, record, { closedAt })]);
  if (!record.closedAt) return mayWrite && <Button icon="check" label={t(kind)} onPress={() => close(rightNow())} />;
  return (
    <Notice tone="good" text={t(`${kind}Closed`, { when: signature(record.closedAt, record.closedBy) })}>
      {mayWrite && <Button kind="plain" label={t("reopen")} onPress={() => close(null)} />}
    </Notice>
  );
};
