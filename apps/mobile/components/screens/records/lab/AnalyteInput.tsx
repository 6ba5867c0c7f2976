import { isUnanswered } from "@equine/domain/common/typedNumbers";
import { outOfRange } from "@equine/domain/records/alerts";
import { analyteName } from "@equine/domain/records/lab/analytes";
import { type Range, readLabValue, writtenRange } from "@equine/domain/records/lab/lab";
import { View } from "react-native";
import { NumberInput } from "@/components/commons/controls/NumberInput";
import { Tappable } from "@/components/commons/controls/Tappable";
import { Icon } from "@/components/commons/Icon";
import { Row } from "@/components/commons/Row";
import { Text } from "@/components/commons/Text";
import { useTexts, useWords } from "@/hooks/useWords";

const TEXTS = {
  range: ["Cambiar el rango de {{name}}", "Change the range of {{name}}"],
  sign: ["{{name}}: menor o mayor que", "{{name}}: less or more than"],
} as const;

const NEXT_SIGN: Record<string, string> = { "": "<", "<": ">", ">": "" };

interface AnalyteInputProps {
  range: Range;
  typed: string;
  onChange(typed: string): void;
  onEditRange: (() => void) | undefined;
  /** Set once a save has been refused. Until then a half-typed value is no error. */
  strict: boolean;
}

export const AnalyteInput = ({ range, typed, onChange, onEditRange, strict }: AnalyteInputProps) => {
  const t = useTexts(TEXTS);
  const words = useWords();
  const name = analyteName(range.analyte, words.language);
  const value = readLabValue(typed);
  const side = value && outOfRange({ ...range, ...value });
  const invalid = strict && typed.trim() !== "" && !value && !isUnanswered(typed);
  const sign = /^[<>]/.exec(typed)?.[0] ?? "";
  return (
    <View>
      <NumberInput
        label={name}
        className="text-right"
        value={typed}
        onChangeText={onChange}
        invalid={invalid || Boolean(side)}
        before={
          // The number pad has no "<" or ">".
          <Tappable
            aria-label={t("sign", { name })}
            tabIndex={-1}
            repeats
            onPress={() => onChange(`${NEXT_SIGN[sign]}${typed.slice(sign.length)}`)}
            className="items-center justify-center"
          >
            <Icon name="code-tags" size={20} colour="edge" />
          </Tappable>
        }
        around={(input) => (
          <Row>
            <Tappable
              aria-label={t("range", { name })}
              disabled={!onEditRange}
              onPress={onEditRange}
              className="flex-1 justify-center"
            >
              <Text variant="strong" colour={side ? "alarm" : "ink"}>
                {name}
              </Text>
              <Text variant="caption">
                {writtenRange(range, words.language)} {onEditRange && <Icon name="pencil-outline" size={14} />}
              </Text>
            </Tappable>
            {side && <Icon name={side === "high" ? "arrow-up-bold" : "arrow-down-bold"} colour="alarm" />}
            <View className="w-[164px]">{input}</View>
          </Row>
        )}
      />
      {invalid && (
        <Text variant="caption" colour="alarm" role="alert" className="text-right">
          {words.problem({ code: "invalid_lab_value" })}
        </Text>
      )}
    </View>
  );
};
