import { dotted } from "@equine/domain/language/formats";
import type { Stored } from "@equine/domain/model/entities";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Icon } from "@/components/commons/Icon";
import { Header } from "@/components/commons/layout/Header";
import type { MenuItems } from "@/components/commons/menu/Menu";
import { PendingMark } from "@/components/commons/PendingMark";
import { Pill } from "@/components/commons/Pill";
import { Slot } from "@/components/commons/Slot";
import { Text } from "@/components/commons/Text";
import { HorseAvatar } from "@/components/screens/directory/HorseAvatar";
import { horseFacts, SEX_ICONS } from "@/components/screens/directory/horseFacts";
import { COLOURS } from "@/constants/theme";
import { useLayout } from "@/hooks/useLayout";
import { useToday } from "@/hooks/useToday";
import { useTexts, useWords } from "@/hooks/useWords";
import { pastelOf } from "@/utils/pastel";
import { useRings } from "./useRings";

const TEXTS = {
  included: ["Apto para consumo", "In the food chain"],
  excluded: ["No apto para consumo", "Out of the food chain"],
} as const;

const SHORT_NAME = 14;

interface HorseHeaderProps {
  horse: Stored<"horse">;
  /** Its owner and yard, where the screen shows them nowhere else. */
  keepers?: string;
  actions?: ReactNode;
  menu: MenuItems;
}

/** The horse's pastel card, which is also the screen's header. */
export const HorseHeader = ({ horse, keepers, actions, menu }: HorseHeaderProps) => {
  const t = useTexts(TEXTS);
  const words = useWords();
  const isPhone = useLayout() === "phone";
  const facts = horseFacts(horse, useToday(), words);
  const ring = useRings()(horse);
  const chip = horse.chipNo && (
    <Text variant="digits" colour="muted" selectable>
      {words.format.chip(horse.chipNo)}
    </Text>
  );
  // Being out of the food chain restricts no medicine, so a phone spares the room.
  const pills = (
    <>
      {horse.warnings && <Pill tone="dark" icon="alert" label={horse.warnings} />}
      {(horse.foodChain === "included" || (horse.foodChain === "excluded" && !isPhone)) && (
        <Pill tone="info" icon="silverware-fork-knife" label={t(horse.foodChain)} />
      )}
      <Slot name="horseBadges" horse={horse} />
    </>
  );
  return (
    <View
      className={isPhone ? "rounded-b-3xl pt-1" : "mx-4 mt-3 rounded-3xl py-1.5 pr-1"}
      style={{ backgroundColor: COLOURS[pastelOf(horse.id)] }}
    >
      <Header actions={actions} menu={menu}>
        <View className={`flex-1 flex-row items-center ${isPhone ? "-ml-2 gap-2.5" : "gap-4 pr-3"}`}>
          <HorseAvatar horse={horse} ring={ring} size={isPhone ? 52 : 68} />
          <View className="flex-1">
            <View className={`flex-row items-center gap-x-1.5 ${isPhone ? "" : "flex-wrap gap-y-1"}`}>
              <Text
                variant={isPhone || horse.name.length > SHORT_NAME ? "heading" : "title"}
                role="heading"
                numberOfLines={2}
              >
                {horse.name}
              </Text>
              {horse.sex && <Icon name={SEX_ICONS[horse.sex]} size={20} />}
              {horse.competition && <Pill tone="dark" label="FEI" />}
              <PendingMark entity="horse" id={horse.id} files={[horse.photoUri]} />
              {!isPhone && pills}
            </View>
            <View className={isPhone ? "" : "flex-row flex-wrap items-baseline gap-x-3"}>
              {facts || keepers ? (
                <Text variant="caption" numberOfLines={1}>
                  {dotted(facts, keepers)}
                </Text>
              ) : null}
              {chip}
            </View>
          </View>
        </View>
      </Header>
      {isPhone && <View className="-mt-1 flex-row flex-wrap gap-1 px-4 pb-2">{pills}</View>}
    </View>
  );
};
