import { ListRow } from "@/components/commons/lists/ListRow";
import { useMayOpen, useNavigate } from "@/hooks/useNavigate";
import { useRecords } from "@/hooks/useRecords";
import { useTexts } from "@/hooks/useWords";

const TEXTS = {
  twice: ["{{name}} parece estar dos veces", "{{name}} seems to be here twice"],
  why: [
    "Dos fichas llegaron con el mismo microchip. Toca para fusionarlas.",
    "Two records came with one microchip. Tap to merge them.",
  ],
} as const;

/** The horses that two offline phones both created. */
export const DuplicatesAttention = () => {
  const t = useTexts(TEXTS);
  const { open } = useNavigate();
  const mayMerge = useMayOpen()("Merge");
  const duplicates = useRecords(async (read) =>
    (await read.list("horse")).filter(({ duplicateOfId }) => duplicateOfId),
  );
  return (
    mayMerge &&
    duplicates?.map(({ id, name }) => (
      <ListRow
        key={id}
        icon="call-merge"
        iconTint="butter"
        title={t("twice", { name })}
        detail={t("why")}
        onPress={() => open("Merge", { entity: "horse", id })}
      />
    ))
  );
};
