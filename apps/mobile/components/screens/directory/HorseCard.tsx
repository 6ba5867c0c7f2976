import type { Ring } from "@equine/domain/history/ring";
import { dotted } from "@equine/domain/language/formats";
import type { Stored } from "@equine/domain/model/entities";
import { Icon } from "@/components/commons/Icon";
import { ListRow, type ListRowProps } from "@/components/commons/lists/ListRow";
import { PendingMark } from "@/components/commons/PendingMark";
import { useNavigate } from "@/hooks/useNavigate";
import { useToday } from "@/hooks/useToday";
import { useWords } from "@/hooks/useWords";
import { pastelOf } from "@/utils/pastel";
import { HorseAvatar } from "./HorseAvatar";
import { horseFacts, SEX_ICONS } from "./horseFacts";

interface HorseCardProps extends Partial<ListRowProps> {
  horse: Stored<"horse">;
  ring: Ring;
}

export const HorseCard = ({ horse, ring, ...row }: HorseCardProps) => {
  const words = useWords();
  const today = useToday();
  const { open } = useNavigate();
  const end = (
    <>
      <PendingMark entity="horse" id={horse.id} files={[horse.photoUri]} />
      {horse.sex && <Icon name={SEX_ICONS[horse.sex]} />}
    </>
  );
  return (
    <ListRow
      title={horse.name}
      tint={pastelOf(horse.id)}
      start={<HorseAvatar horse={horse} ring={ring} />}
      end={end}
      detailLines={1}
      onPress={() => open("Horse", { horseId: horse.id })}
      {...row}
      detail={
        row.detail
          ? dotted(horse.status !== "active" && words.value(horse.status), row.detail)
          : horseFacts(horse, today, words)
      }
    />
  );
};
