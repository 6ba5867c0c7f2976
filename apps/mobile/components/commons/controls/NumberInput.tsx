import { heldAsTyped, isUnanswered, readingsOf, shownAsTyped } from "@equine/domain/common/typedNumbers";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useTexts, useWords } from "@/hooks/useWords";
import { Text } from "../Text";
import { Answers } from "./Answers";
import { Input, type InputProps } from "./Input";

const TEXTS = { which: ["¿Qué número es {{typed}}?", "Which number is {{typed}}?"] } as const;

interface NumberInputProps extends InputProps {
  value: string;
  onChangeText(text: string): void;
  /** Puts the box in a row with other things. The question goes under the whole row. */
  around?(input: ReactNode): ReactNode;
}

/** The box for every typed number. It asks about one that has two readings, such as 1.850. */
export const NumberInput = ({
  value,
  onChangeText,
  inputMode = "decimal",
  around = (input) => input,
  ...rest
}: NumberInputProps) => {
  const t = useTexts(TEXTS);
  const { format } = useWords();
  const typed = shownAsTyped(value);
  const readings = isUnanswered(value) ? readingsOf(typed) : undefined;
  const options = readings?.numbers
    .map((number) => readings.sign + format.number(number))
    .map((text) => ({ value: text, label: text }));
  const question = t("which", { typed });
  return (
    <View className="gap-1.5">
      {around(
        <Input
          figures
          inputMode={inputMode}
          {...rest}
          value={typed}
          onChangeText={(text) => onChangeText(heldAsTyped(text))}
        />,
      )}
      {options && (
        <View className="gap-1.5 rounded-2xl bg-butter p-2.5">
          <Text variant="strong" role="alert">
            {question}
          </Text>
          <Answers label={question} options={options} value={undefined} onChange={onChangeText} />
        </View>
      )}
    </View>
  );
};
