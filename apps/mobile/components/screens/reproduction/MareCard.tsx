import { dotted } from "@equine/domain/language/formats";
import type { BoardRow } from "@equine/domain/reproduction/board";
import { View } from "react-native";
import { ListRow } from "@/components/commons/ListRow";
import { PendingMark } from "@/components/commons/PendingMark";
import { Pill } from "@/components/commons/Pill";
import { Text } from "@/components/commons/Text";
import { useMayOpen, useNavigate } from "@/hooks/useNavigate";
import { useTexts } from "@/hooks/useWords";
import { pastelOf } from "@/utils/pastel";
import { nextEntry } from "./nextEntry";
import { useBreedingWords } from "./useBreeding";

const TEXTS = {
  twins: ["Gemelos", "Twins"],
  newbornWatch: ["Recién parida", "Just foaled"],
  ovulating: ["A punto de ovular", "About to ovulate"],
  lateFirstCheck: ["Eco tras el día 16", "Check after day 16"],
  overdue: ["Con retraso", "Overdue"],
} as const;

export const MareCard = ({ row, note }: { row: BoardRow; note?: string }) => {
  const t = useTexts(TEXTS);
  const words = useBreedingWords();
  const { open } = useNavigate();
  const { mare, summary, next, urgency } = row;
  const { last } = summary;
  const to = nextEntry(row);
  const mayOpen = useMayOpen();
  return (
    <ListRow
      title={mare.name}
      tint={pastelOf(mare.id)}
      end={<PendingMark entity="reproEvent" id={last.id} />}
      onPress={() => (mayOpen(to[0]) ? open(...to) : open("Horse", { horseId: mare.id, tab: "reproduction" }))}
    >
      <View className="flex-row flex-wrap items-center gap-x-2">
        <Text variant="figure">{words.state(row)}</Text>
        {urgency && (
          <Pill
            label={t(urgency)}
            icon="alert-outline"
            tone={urgency === "twins" || urgency === "newbornWatch" ? "alarm" : "dark"}
          />
        )}
      </View>
      <Text variant="caption" numberOfLines={2}>
        {note ?? dotted(words.when(last.at), words.findings(last, true) || words.kind(last))}
      </Text>
      {next && (
        <Text variant="caption" colour="ink">
          {`${words.when(next.at)}: ${words.t(next.task)}`}
        </Text>
      )}
    </ListRow>
  );
};
