import { dotted } from "@equine/domain/language/formats";
import type { Stored } from "@equine/domain/model/entities";
import { View } from "react-native";
import { Card } from "@/components/commons/Card";
import { Icon } from "@/components/commons/Icon";
import { PendingMark } from "@/components/commons/PendingMark";
import { Pill } from "@/components/commons/Pill";
import { Slot } from "@/components/commons/Slot";
import { Text } from "@/components/commons/Text";
import { useToday } from "@/hooks/useToday";
import { useWords } from "@/hooks/useWords";
import type { HorseTabName } from "@/types/feature";
import { pastelOf } from "@/utils/pastel";
import { HorseAvatar } from "./HorseAvatar";
import { horseFacts, SEX_ICONS } from "./horseFacts";
import { RingReasons } from "./RingReasons";
import { useRings } from "./useRings";

export const HorseHeader = ({ horse, onTab }: { horse: Stored<"horse">; onTab(name: HorseTabName): void }) => {
  const words = useWords();
  const facts = dotted(horseFacts(horse, useToday(), words));
  const ring = useRings()(horse);
  return (
    <Card tint={pastelOf(horse.id)}>
      <View className="flex-row items-center gap-4">
        <HorseAvatar horse={horse} ring={ring} size={78} />
        <View className="flex-1">
          <View className="flex-row flex-wrap items-center gap-x-2">
            <Text variant="title" role="heading" className="shrink">
              {horse.name}
            </Text>
            {horse.sex && <Icon name={SEX_ICONS[horse.sex]} />}
            {horse.competition && <Pill tone="dark" label="FEI" />}
            <PendingMark entity="horse" id={horse.id} files={[horse.photoUri]} />
          </View>
          {facts ? <Text variant="caption">{facts}</Text> : null}
          {horse.chipNo && (
            <Text variant="figure" colour="muted">
              {words.format.chip(horse.chipNo)}
            </Text>
          )}
        </View>
      </View>
      <View className="flex-row flex-wrap gap-1.5">
        <Slot name="horseBadges" horse={horse} />
      </View>
      <RingReasons horseId={horse.id} onTab={onTab} />
    </Card>
  );
};
