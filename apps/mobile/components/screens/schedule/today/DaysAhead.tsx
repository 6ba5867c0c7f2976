import { groupBy } from "@equine/domain/common/lists";
import { addDays, dayOf, wallClock } from "@equine/domain/common/time";
import { isOpen, mayFallToVet, stopsDuring } from "@equine/domain/schedule/stops";
import { View } from "react-native";
import { Tappable } from "@/components/commons/controls/Tappable";
import { Heading } from "@/components/commons/Heading";
import { Text } from "@/components/commons/Text";
import { useClinic } from "@/context/clinic";
import { useRecords } from "@/hooks/useRecords";
import { useTexts, useWords } from "@/hooks/useWords";
import { summarise } from "./stopSummary";
import type { Days } from "./useDays";

const TEXTS = {
  ahead: ["Próximos días", "Coming days"],
  nothing: ["Nada citado", "Nothing booked"],
  more: ["y {{count}} más", "and {{count}} more"],
} as const;

const DAYS = 6;
const MOST_NAMED = 3;

/** The rest of the week at a glance, for a desk. A tap on a day opens it. */
export const DaysAhead = ({ days: { from, vet, goTo } }: { days: Days }) => {
  const t = useTexts(TEXTS);
  const words = useWords();
  const { timeZone } = useClinic().clinic;
  const week = useRecords(
    async (read) => {
      const stops = await stopsDuring(read, addDays(from, 1), DAYS, timeZone);
      const booked = stops.filter((stop) => isOpen(stop) && (!vet || mayFallToVet(stop, vet)));
      const byDay = groupBy(booked, ({ start }) => dayOf(start, timeZone));
      return Promise.all(
        Array.from({ length: DAYS }, async (_, at) => {
          const day = addDays(from, at + 1);
          const ofDay = byDay.get(day) ?? [];
          const named = await Promise.all(ofDay.slice(0, MOST_NAMED).map((stop) => summarise(read, stop, words)));
          return { day, named, more: ofDay.length - named.length };
        }),
      );
    },
    [from, vet, words.language],
  );
  return (
    <>
      <Heading title={t("ahead")} />
      <View className="-m-1 flex-row flex-wrap">
        {week?.map(({ day, named, more }) => (
          <View key={day} className="w-1/3 p-1">
            <Tappable onPress={() => goTo(day)} className="min-h-28 grow gap-0.5 rounded-2xl bg-white px-3.5 py-2.5">
              <Text variant="label">{words.format.weekdayAndDay(day)}</Text>
              {named.map(({ visitId, start, title }) => (
                <View key={visitId} className="flex-row items-center gap-2">
                  <View className="h-4 w-1 rounded-full bg-sky" />
                  <Text variant="digits" className="shrink-0">
                    {wallClock(start, timeZone).time}
                  </Text>
                  <Text variant="caption" numberOfLines={1}>
                    {title}
                  </Text>
                </View>
              ))}
              {named.length === 0 && <Text variant="caption">{t("nothing")}</Text>}
              {more > 0 && <Text variant="caption">{t("more", { count: more })}</Text>}
            </Tappable>
          </View>
        ))}
      </View>
    </>
  );
};
