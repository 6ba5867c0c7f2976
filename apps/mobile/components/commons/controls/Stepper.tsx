import { isUnanswered, numberOrZero } from "@equine/domain/common/typedNumbers";
import { View } from "react-native";
import { useTexts, useWords } from "@/hooks/useWords";
import { Row } from "../Row";
import { NumberInput } from "./NumberInput";
import { StepButton } from "./StepButton";

const TEXTS = { less: ["{{label}}: menos", "{{label}}: less"], more: ["{{label}}: más", "{{label}}: more"] } as const;

export interface StepperProps {
  label: string;
  /** As typed. The rules read and check it. */
  value: string;
  onChange(value: string): void;
  step?: number;
  min?: number;
  max?: number;
  /** What the first tap gives an empty field. */
  start?: number;
  invalid?: boolean;
}

export const Stepper = ({
  label,
  value,
  onChange,
  step = 1,
  min = 0,
  max = Infinity,
  start,
  invalid,
}: StepperProps) => {
  const t = useTexts(TEXTS);
  const { format } = useWords();
  const move = (by: number) => {
    if (isUnanswered(value)) return;
    const next = value === "" && start !== undefined ? start : numberOrZero(value) + by;
    onChange(format.number(Math.min(max, Math.max(min, next))));
  };
  return (
    <NumberInput
      selectTextOnFocus
      className="text-center"
      label={label}
      value={value}
      onChangeText={onChange}
      invalid={invalid}
      around={(input) => (
        <Row>
          <StepButton icon="minus" label={t("less", { label })} onPress={() => move(-step)} />
          <View className="flex-1">{input}</View>
          <StepButton icon="plus" label={t("more", { label })} onPress={() => move(step)} />
        </Row>
      )}
    />
  );
};
