import { View } from "react-native";
import { useAction } from "@/hooks/useAction";
import { useRoom } from "@/hooks/useRoom";
import { fitAnswers } from "@/utils/fitting";
import { Icon } from "../Icon";
import { Text } from "../Text";
import type { OptionsProps, OptionValue } from "./option";
import { Tappable } from "./Tappable";

interface AnswersProps<T> extends Omit<OptionsProps<T>, "value"> {
  /** A list makes it a set of tick boxes, and `onChange` gets the one that was tapped. */
  value: T | T[] | null | undefined;
}

/** The answers to one question, as joined cells. Long or many answers take more rows. */
export const Answers = <T extends OptionValue>({ label, options, value, onChange }: AnswersProps<T>) => {
  const many = Array.isArray(value);
  const { run } = useAction();
  const { room, fontScale, onLayout } = useRoom();
  const { columns, shares } = fitAnswers(
    options.map((option) => option.label),
    room,
    fontScale,
  );
  const rows = Math.ceil(options.length / columns);
  if (options.length === 0) return null;
  return (
    <View
      role={many ? "group" : "radiogroup"}
      aria-label={label}
      onLayout={onLayout}
      className="flex-row flex-wrap overflow-hidden rounded-[14px] border border-edge bg-white"
    >
      {options.map((option, at) => {
        const isChosen = many ? value.includes(option.value) : value === option.value;
        const [row, column] = [Math.floor(at / columns), at % columns];
        const [isLeft, isRight] = [column === 0, column === columns - 1 || at === options.length - 1];
        const corner = (isThere: boolean) => (isThere ? 13 : 0);
        return (
          <Tappable
            key={String(option.value)}
            role={many ? "checkbox" : "radio"}
            aria-label={option.name ?? option.label}
            aria-checked={isChosen}
            onPress={() => void run(() => onChange(option.value))}
            // Slightly under an equal share, so that rounding never sends a cell to the next row.
            style={{
              flexBasis: `${99 * (shares[at] ?? 1)}%`,
              borderTopWidth: row > 0 ? 1 : 0,
              borderLeftWidth: isLeft ? 0 : 1,
            }}
            className={`grow flex-row items-center justify-center gap-0.5 border-edge px-1 py-1.5 ${isChosen ? "bg-blush" : "bg-white"}`}
          >
            {isChosen && (
              <View
                className="absolute inset-0 border-2 border-brand"
                style={{
                  borderTopLeftRadius: corner(row === 0 && isLeft),
                  borderTopRightRadius: corner(row === 0 && isRight),
                  borderBottomLeftRadius: corner(row === rows - 1 && isLeft),
                  borderBottomRightRadius: corner(row === rows - 1 && isRight),
                }}
              />
            )}
            {isChosen && <Icon name="check-bold" size={16} colour="brand-deep" />}
            <Text
              variant={/^[<>+−-]?[\d.,+−-]*$/.test(option.label) ? "figure" : "label"}
              colour={isChosen ? "brand-deep" : "ink"}
              className="text-center"
            >
              {option.label}
              {option.detail && (
                <Text variant="figure" colour={isChosen ? "brand-deep" : "ink"}>{`\n${option.detail}`}</Text>
              )}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
};
