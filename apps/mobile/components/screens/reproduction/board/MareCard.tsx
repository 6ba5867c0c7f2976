import { dotted } from "@equine/domain/language/formats";
import type { BoardRow } from "@equine/domain/reproduction/board/board";
import { View } from "react-native";
import { ListRow } from "@/components/commons/lists/ListRow";
import { PendingMark } from "@/components/commons/PendingMark";
import { Pill } from "@/components/commons/Pill";
import { Text } from "@/components/commons/Text";
import { type Destination, useMayOpen, useNavigate } from "@/hooks/useNavigate";
import { useTexts } from "@/hooks/useWords";
import { pastelOf } from "@/utils/pastel";
import { breedingTabOf, nextEntry } from "../entries/nextEntry";
import { useBreedingWords } from "../useBreeding";

const TEXTS = {
  twins: ["Gemelos", "Twins"],
  newbornWatch: ["Recién parida", "Just foaled"],
  ovulating: ["A punto de ovular", "About to ovulate"],
  lateFirstCheck: ["Eco tras el día 16", "Check after day 16"],
  overdue: ["Con retraso", "Overdue"],
} as const;

interface MareCardProps {
  row: BoardRow;
  /** In place of her last finding. */
  note?: string;
  to?: Destination;
}

export const MareCard = ({ row, note, to = nextEntry(row) }: MareCardProps) => {
  const t = useTexts(TEXTS);
  const breeding = useBreedingWords();
  const { open } = useNavigate();
  const { mare, summary, next, urgency } = row;
  const { last } = summary;
  const mayOpen = useMayOpen();
  return (
    <ListRow
      title={mare.name}
      tint={pastelOf(mare.id)}
      end={<PendingMark entity="reproEvent" id={last.id} />}
      onPress={() => open(...(mayOpen(to[0]) ? to : breedingTabOf(mare.id)))}
    >
      <View className="flex-row flex-wrap items-center gap-x-2">
        <Text variant="figure">{breeding.state(row)}</Text>
        {urgency && (
          <Pill
            label={t(urgency)}
            icon="alert-outline"
            tone={urgency === "twins" || urgency === "newbornWatch" ? "alarm" : "dark"}
          />
        )}
      </View>
      <Text variant="caption" numberOfLines={2}>
        {note ?? dotted(breeding.when(last.at), breeding.findings(last, true) || breeding.kind(last))}
      </Text>
      {next && (
        <Text variant="caption" colour="ink">
          {`${breeding.when(next.at)}: ${breeding.t(next.task)}`}
        </Text>
      )}
    </ListRow>
  );
};
