import { wallClock } from "@equine/domain/common/time";
import { wordFor } from "@equine/domain/registry/vocabulary";
import type { CalendarEvent } from "@equine/domain/schedule/queries";
import { View } from "react-native";
import { Text } from "@/components/commons/Text";
import { useClinic } from "@/context/clinic";
import { useDayName } from "@/hooks/useDayName";
import { useWords } from "@/hooks/useWords";

export const EventCard = ({ event: { stop, horseNames, reasons } }: { event: CalendarEvent }) => {
  const words = useWords();
  const dayName = useDayName();
  const { day, time } = wallClock(stop.start, useClinic().clinic.timeZone);
  // An automatic booking gives its protocol's kind as the reason.
  const reason = reasons.map((text) => wordFor("value", text, words.language) ?? text).join(", ");
  return (
    <View className="min-h-target flex-row items-center gap-4 rounded-2xl border-l-[6px] border-sky bg-white px-3.5 py-3">
      <View className="min-w-16">
        <Text variant="caption">{dayName(day)}</Text>
        <Text variant="heading">{time}</Text>
      </View>
      <View className="flex-1">
        <Text variant="strong">{horseNames.join(", ")}</Text>
        <Text variant="caption">{reason || words.entity("visit")}</Text>
      </View>
    </View>
  );
};
