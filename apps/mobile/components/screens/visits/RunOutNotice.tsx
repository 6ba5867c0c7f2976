import { usualMedicinesRunOut } from "@equine/domain/kit/queries";
import type { Stored } from "@equine/domain/model/entities";
import { Notice } from "@/components/commons/Notice";
import { useRecords } from "@/hooks/useRecords";
import { useToday } from "@/hooks/useToday";
import { useTexts } from "@/hooks/useWords";

const TEXTS = {
  runOut: [
    "No queda {{names}} en el botiquín, así que no se anotará su lote.",
    "The kit has no {{names}} left, so no batch will be recorded.",
  ],
} as const;

/** Says which of a service's usual medicines could not be filled in. */
export const RunOutNotice = ({ item }: { item: Stored<"catalogItem"> }) => {
  const t = useTexts(TEXTS);
  const today = useToday();
  const names = useRecords((read) => usualMedicinesRunOut(read, item, today), [item.id, today], [item])?.join(", ");
  return names ? <Notice tone="watch" text={t("runOut", { names })} /> : null;
};
