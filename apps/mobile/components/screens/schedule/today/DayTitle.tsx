import { readDay } from "@equine/domain/common/time";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { Button } from "@/components/commons/controls/Button";
import { Tappable } from "@/components/commons/controls/Tappable";
import { DayPicker } from "@/components/commons/dates/DayPicker";
import { Icon } from "@/components/commons/Icon";
import { Sheet } from "@/components/commons/layout/Sheet";
import { Text } from "@/components/commons/Text";
import { useTexts, useWords } from "@/hooks/useWords";
import type { Days } from "./useDays";

const TEXTS = {
  goTo: ["Ir a otro día", "Go to another day"],
  done: ["Listo", "Done"],
  stops_one: ["1 parada", "1 stop"],
  stops_other: ["{{count}} paradas", "{{count}} stops"],
} as const;

/** Puts the day in view under the greeting. A tap on either chooses another day. */
export const DayTitle = ({ days: { from, chosen, goTo, stops }, children }: { days: Days; children: ReactNode }) => {
  const t = useTexts(TEXTS);
  const dayName = useWords().format.weekdayAndDay(from);
  const [choosing, setChoosing] = useState(false);
  const count = stops?.filter(({ status }) => status !== "cancelled").length;
  const type = (typed: string) => {
    const day = readDay(typed);
    if (day) goTo(day);
  };
  return (
    <>
      <Tappable
        aria-label={`${dayName}: ${t("goTo")}`}
        onPress={() => setChoosing(true)}
        className="max-w-full justify-center self-start rounded-xl"
      >
        {children}
        <View className="flex-row items-center">
          <Text variant="label" colour={chosen ? "brand-deep" : "ink"} numberOfLines={1} className="shrink-0">
            {dayName}
          </Text>
          <Icon name="chevron-down" size={20} colour="ink" />
          {count ? (
            <Text variant="caption" numberOfLines={1}>
              {` · ${t("stops", { count })}`}
            </Text>
          ) : null}
        </View>
      </Tappable>
      {choosing && (
        <Sheet title={t("goTo")} onClose={() => setChoosing(false)}>
          <DayPicker label={t("goTo")} value={from} onChange={type} shortcuts={[0, 1, 7]} />
          <Button label={t("done")} onPress={() => setChoosing(false)} />
        </Sheet>
      )}
    </>
  );
};
