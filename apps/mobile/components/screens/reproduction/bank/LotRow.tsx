import { dotted } from "@equine/domain/language/formats";
import type { Stored } from "@equine/domain/model/entities";
import { ListRow } from "@/components/commons/lists/ListRow";
import { useNavigate } from "@/hooks/useNavigate";
import { useRecords } from "@/hooks/useRecords";
import { useTexts } from "@/hooks/useWords";
import { useBreedingWords } from "../useBreeding";

const TEXTS = {
  doses_one: ["{{count}} dosis", "{{count}} dose"],
  doses_other: ["{{count}} dosis", "{{count}} doses"],
} as const;

export const LotRow = ({ lot, left, editing }: { lot: Stored<"semenLot">; left: number; editing?: boolean }) => {
  const t = useTexts(TEXTS);
  const breeding = useBreedingWords();
  const { open } = useNavigate();
  const owner = useRecords((read) => read.get("client", lot.clientId ?? ""), [lot.clientId]);
  return (
    <ListRow
      icon={editing ? "pencil-outline" : "snowflake"}
      iconTint="ice"
      title={dotted(lot.stallionName, lot.name)}
      detail={dotted(
        breeding.t("straws", { count: left }),
        t("doses", { count: Math.floor(left / lot.strawsPerDose) }),
        owner?.name,
        breeding.place(lot.tankPlace),
      )}
      onPress={() => open(editing ? "SemenLotForm" : "SemenLot", { lotId: lot.id })}
    />
  );
};
