import { addDays, readDay, readExpiry } from "@equine/domain/common/time";
import { useState } from "react";
import { View } from "react-native";
import { useIsWide } from "@/hooks/useIsWide";
import { useToday } from "@/hooks/useToday";
import { useTexts, useWords } from "@/hooks/useWords";
import { Answers } from "../controls/Answers";
import { Button } from "../controls/Button";
import { Input } from "../controls/Input";
import { Sheet } from "../layout/Sheet";
import { Row } from "../Row";
import { MonthGrid } from "./MonthGrid";

const TEXTS = {
  "-1": ["Ayer", "Yesterday"],
  "0": ["Hoy", "Today"],
  "1": ["Mañana", "Tomorrow"],
  "7": ["En 7 días", "In a week"],
  earlier: ["Un día antes", "A day earlier"],
  later: ["Un día después", "A day later"],
  calendar: ["Calendario", "Calendar"],
  shape: ["dd/mm/aaaa", "dd/mm/yyyy"],
  expiryShape: ["mm/aaaa o dd/mm/aaaa", "mm/yyyy or dd/mm/yyyy"],
} as const;

export interface DayPickerProps {
  label: string;
  /** A day, or whatever has been typed so far. The rules read both. */
  value: string;
  onChange(value: string): void;
  /** Days from today to offer as chips. With none there are no chips or arrows, which suits a date of birth. */
  shortcuts?: readonly (-1 | 0 | 1 | 7)[];
  /** A month alone is taken too, as its last day. */
  isExpiry?: boolean;
  invalid?: boolean;
}

export const DayPicker = ({ label, value, onChange, shortcuts, isExpiry, invalid }: DayPickerProps) => {
  const t = useTexts(TEXTS);
  const { format } = useWords();
  const today = useToday();
  const isWide = useIsWide();
  const [calendarOpen, setCalendarOpen] = useState(false);
  const [typed, setTyped] = useState<string>();
  const read = isExpiry ? readExpiry : readDay;
  const day = read(value);
  const type = (text: string) => {
    setTyped(text);
    onChange(read(text) ?? text);
  };
  const choose = (chosen: string) => {
    setTyped(undefined);
    setCalendarOpen(false);
    onChange(chosen);
  };
  const options = shortcuts?.map((days) => ({ value: addDays(today, days), label: t(`${days}`) }));
  return (
    <View className="gap-2">
      {options && <Answers label={label} options={options} value={day} onChange={choose} />}
      <Row>
        {options && (
          <Button
            iconOnly
            kind="field"
            repeats
            icon="chevron-left"
            label={t("earlier")}
            onPress={() => choose(addDays(day ?? today, -1))}
          />
        )}
        <View className="flex-1">
          <Input
            figures
            label={label}
            placeholder={t(isExpiry ? "expiryShape" : "shape")}
            keyboardType="numbers-and-punctuation"
            className={options && "text-center"}
            value={typed ?? (day ? format.dayInFigures(day) : value)}
            onChangeText={type}
            onBlur={() => setTyped(undefined)}
            invalid={invalid}
          />
        </View>
        {options && (
          <Button
            iconOnly
            kind="field"
            repeats
            icon="chevron-right"
            label={t("later")}
            onPress={() => choose(addDays(day ?? today, 1))}
          />
        )}
        {isWide && (
          <Button
            iconOnly
            kind="field"
            icon="calendar-month"
            label={t("calendar")}
            onPress={() => setCalendarOpen(true)}
          />
        )}
      </Row>
      {calendarOpen && (
        <Sheet title={label} onClose={() => setCalendarOpen(false)}>
          <MonthGrid value={day ?? today} onChange={choose} />
        </Sheet>
      )}
    </View>
  );
};
