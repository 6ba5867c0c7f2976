import { chunks } from "@equine/domain/common/lists";
import { addDays, type Day, monthOf, weekdayOf } from "@equine/domain/common/time";
import { useState } from "react";
import { View } from "react-native";
import { useWords } from "@/hooks/useWords";
import { Tappable } from "../controls/Tappable";
import { Text } from "../Text";
import { MonthStepper } from "./MonthStepper";

/** A calendar with full-size days, which only a wide screen has room for. */
export const MonthGrid = ({ value, onChange }: { value: Day; onChange(day: Day): void }) => {
  const { format } = useWords();
  const [first, setFirst] = useState(`${monthOf(value)}-01`);
  const days = Array.from({ length: 42 }, (_, at) => addDays(first, at + 1 - weekdayOf(first)));
  return (
    <View>
      <MonthStepper value={first} onChange={setFirst} />
      <View className="flex-row">
        {days.slice(0, 7).map((day) => (
          <Text key={day} variant="caption" className="flex-1 text-center">
            {format.weekday(day)}
          </Text>
        ))}
      </View>
      {chunks(days, 7).map((week) => (
        <View key={week[0]} className="flex-row">
          {week.map((day) => (
            <Tappable
              key={day}
              aria-label={format.dayInFigures(day)}
              onPress={() => onChange(day)}
              className={`flex-1 items-center justify-center rounded-2xl ${day === value ? "bg-brand" : ""}`}
            >
              <Text
                variant="figure"
                colour={day === value ? "white" : monthOf(day) === monthOf(first) ? "ink" : "muted"}
              >
                {Number(day.slice(8))}
              </Text>
            </Tappable>
          ))}
        </View>
      ))}
    </View>
  );
};
