import type { Stored } from "@equine/domain/model/entities";
import { View } from "react-native";
import { Card } from "@/components/commons/Card";
import { Button } from "@/components/commons/controls/Button";
import { Icon } from "@/components/commons/Icon";
import { PendingMark } from "@/components/commons/PendingMark";
import { Pill } from "@/components/commons/Pill";
import { Slot } from "@/components/commons/Slot";
import { Text } from "@/components/commons/Text";
import { HorseAvatar } from "@/components/screens/directory/HorseAvatar";
import { horseFacts, SEX_ICONS } from "@/components/screens/directory/horseFacts";
import { useMayOpen, useNavigate } from "@/hooks/useNavigate";
import { useToday } from "@/hooks/useToday";
import { useTexts, useWords } from "@/hooks/useWords";
import type { HorseTabName } from "@/types/feature";
import { pastelOf } from "@/utils/pastel";
import { RingReasons } from "./RingReasons";
import { useRings } from "./useRings";

const TEXTS = {
  life: ["Propiedad e historia", "Ownership and history"],
  included: ["Apto para consumo", "In the food chain"],
  excluded: ["No apto para consumo", "Out of the food chain"],
} as const;

const SHORT_NAME = 14;

export const HorseHeader = ({ horse, onTab }: { horse: Stored<"horse">; onTab(name: HorseTabName): void }) => {
  const t = useTexts(TEXTS);
  const { open } = useNavigate();
  const mayOpen = useMayOpen();
  const words = useWords();
  const facts = horseFacts(horse, useToday(), words);
  const ring = useRings()(horse);
  return (
    <Card tint={pastelOf(horse.id)}>
      <View className="flex-row items-center gap-3">
        <HorseAvatar horse={horse} ring={ring} size={72} />
        <View className="flex-1">
          <View className="flex-row flex-wrap items-center gap-x-2 pr-8">
            <Text variant={horse.name.length > SHORT_NAME ? "heading" : "title"} role="heading" className="shrink">
              {horse.name}
            </Text>
            {horse.sex && <Icon name={SEX_ICONS[horse.sex]} />}
            {horse.competition && <Pill tone="dark" label="FEI" />}
            <PendingMark entity="horse" id={horse.id} files={[horse.photoUri]} />
          </View>
          {facts ? <Text variant="caption">{facts}</Text> : null}
          {horse.chipNo && (
            <Text variant="figure" colour="muted" selectable>
              {words.format.chip(horse.chipNo)}
            </Text>
          )}
        </View>
        {mayOpen("Life") && (
          <View className="absolute -right-3.5 -top-3.5">
            <Button
              iconOnly
              kind="plain"
              icon="book-account-outline"
              label={t("life")}
              onPress={() => open("Life", { horseId: horse.id })}
            />
          </View>
        )}
      </View>
      <View className="flex-row flex-wrap gap-1.5">
        {horse.warnings && <Pill tone="dark" icon="alert" label={horse.warnings} />}
        {horse.foodChain !== "unknown" && <Pill tone="info" icon="silverware-fork-knife" label={t(horse.foodChain)} />}
        <Slot name="horseBadges" horse={horse} />
      </View>
      <RingReasons horseId={horse.id} onTab={onTab} />
    </Card>
  );
};
