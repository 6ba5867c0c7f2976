import { View } from "react-native";
import { Text } from "../Text";

export interface BarPart {
  value: number;
  /** As CSS writes it. */
  colour: string;
  /** With these, the part is named under the bar. */
  label?: string;
  figure?: string;
}

interface StackedBarProps {
  parts: readonly BarPart[];
  /** What a full bar stands for, when the parts are progress towards it. */
  outOf?: number;
}

/** The parts of a whole, side by side. */
export const StackedBar = ({ parts, outOf = 0 }: StackedBarProps) => {
  const drawn = parts.filter(({ value }) => value > 0);
  const total = drawn.reduce((sum, { value }) => sum + value, 0);
  const named = parts.filter(({ label }) => label);
  const hasTrack = outOf > 0 || total === 0;
  return (
    <View className="gap-2">
      <View
        aria-hidden
        className={`flex-row gap-0.5 rounded-full ${named.length > 0 ? "h-3" : "h-2"} ${hasTrack ? "bg-rule" : "bg-transparent"}`}
      >
        {drawn.map(({ value, colour }, at) => (
          <View
            key={at}
            className="min-w-2 shrink rounded-full"
            style={{ width: `${(100 * value) / Math.max(total, outOf)}%`, backgroundColor: colour }}
          />
        ))}
      </View>
      {named.length > 0 && (
        <View className="flex-row flex-wrap gap-x-2 gap-y-1">
          {named.map(({ label, figure, colour, value }) => (
            <View key={label} className="max-w-full" style={{ flexGrow: total > 0 ? value / total : 1 }}>
              <View className="flex-row items-center gap-1">
                <View className="h-2.5 w-2.5 rounded-[3px]" style={{ backgroundColor: colour }} />
                <Text variant="tiny" colour="muted">
                  {label}
                </Text>
              </View>
              <Text variant="smallFigure">{figure}</Text>
            </View>
          ))}
        </View>
      )}
    </View>
  );
};
