import { dotted } from "@equine/domain/language/formats";
import type { Stored } from "@equine/domain/model/entities";
import { ListRow } from "@/components/commons/lists/ListRow";
import { useMayOpen, useNavigate } from "@/hooks/useNavigate";
import { useRecords } from "@/hooks/useRecords";
import { useTexts, useWords } from "@/hooks/useWords";
import { useBreedingWords } from "../useBreeding";

const TEXTS = {
  of: ["Embrión de {{name}}", "{{name}}'s embryo"],
  transferred: ["Transferido a {{name}}", "Transferred to {{name}}"],
  recipient: ["una receptora", "a recipient"],
} as const;

export const EmbryoRow = ({ embryo }: { embryo: Stored<"embryo"> }) => {
  const t = useTexts(TEXTS);
  const words = useWords();
  const breeding = useBreedingWords();
  const { open } = useNavigate();
  const { horseId, id, transferId, recipientId = "", embryoDiscarded, tankPlace } = embryo;
  const donor = useRecords((read) => read.get("horse", horseId), [horseId]);
  const recipient = useRecords((read) => read.get("horse", recipientId), [recipientId]);
  return (
    <ListRow
      icon={tankPlace && !transferId ? "snowflake" : "egg-outline"}
      iconTint="lilac"
      title={t("of", { name: donor?.name ?? "" })}
      detail={dotted(
        transferId && t("transferred", { name: recipient?.name ?? t("recipient") }),
        embryoDiscarded && words.field("embryoDiscarded"),
        breeding.embryo(embryo),
      )}
      onPress={useMayOpen()("EmbryoForm") && (() => open("EmbryoForm", { horseId, embryoId: id }))}
    />
  );
};
