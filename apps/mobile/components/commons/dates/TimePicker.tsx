import { addMinutes, readTime } from "@equine/domain/common/time";
import { View } from "react-native";
import { useTexts } from "@/hooks/useWords";
import { Button } from "../controls/Button";
import { Input } from "../controls/Input";
import { StepButton } from "../controls/StepButton";
import { Row } from "../Row";

const TEXTS = {
  earlier: ["15 minutos antes", "15 minutes earlier"],
  later: ["15 minutos después", "15 minutes later"],
} as const;

interface TimePickerProps {
  label: string;
  value: string;
  onChange(value: string): void;
  invalid?: boolean;
}

export const TimePicker = ({ label, value, onChange, invalid }: TimePickerProps) => {
  const t = useTexts(TEXTS);
  const move = (minutes: number) =>
    onChange(addMinutes(`2000-01-01T${readTime(value) ?? "09:00"}:00Z`, minutes).slice(11, 16));
  return (
    <Row>
      <StepButton icon="minus" label={t("earlier")} onPress={() => move(-15)} />
      <View className="flex-1">
        <Input
          figures
          selectTextOnFocus
          keyboardType="numbers-and-punctuation"
          className="text-center"
          label={label}
          value={value}
          onChangeText={onChange}
          onBlur={() => onChange(readTime(value) ?? value)}
          invalid={invalid}
        />
      </View>
      <StepButton icon="plus" label={t("later")} onPress={() => move(15)} />
      <Button kind="field" label="+1 h" onPress={() => move(60)} />
    </Row>
  );
};
