import type { Chart } from "@equine/domain/records/dental/dental";
import { type Quadrant, teethOf } from "@equine/domain/records/dental/teeth";
import { View } from "react-native";
import Svg from "react-native-svg";
import { Tappable } from "@/components/commons/controls/Tappable";
import { Text } from "@/components/commons/Text";
import { TARGET } from "@/constants/theme";
import { useWords } from "@/hooks/useWords";
import { ToothShape } from "./ToothShape";

const GAP = 4;

interface QuadrantTeethProps {
  quadrant: Quadrant;
  chart: Chart;
  gone: readonly number[];
  current: number | undefined;
  onTap(tooth: number): void;
}

/** One quadrant, enlarged for a gloved thumb. */
export const QuadrantTeeth = ({ quadrant, chart, gone, current, onTap }: QuadrantTeethProps) => {
  const words = useWords();
  const teeth = teethOf(quadrant);
  const tile = (tooth: number) => {
    const findings = chart[tooth]?.findings ?? [];
    const wasGone = gone.includes(tooth);
    const state = wasGone ? [words.value("missing")] : findings.map(words.value);
    return (
      <Tappable
        key={tooth}
        aria-label={[tooth, ...state].join(", ")}
        onPress={() => onTap(tooth)}
        className={`flex-1 items-center rounded-xl border-2 bg-white py-0.5 ${tooth === current ? "border-brand" : "border-rule"}`}
      >
        <Svg viewBox="-14 -14 28 28" width={36} height={36}>
          <ToothShape tooth={tooth} findings={findings} wasGone={wasGone} />
        </Svg>
        <Text variant="figure">{tooth}</Text>
      </Tappable>
    );
  };
  const widthOf = (count: number) => ({ flexBasis: count * (TARGET + GAP) - GAP });
  const row = (from: number, to: number) => (
    <View className="grow flex-row gap-1" style={widthOf(to - from)}>
      {teeth.slice(from, to).map(tile)}
    </View>
  );
  // The cheek teeth go under the front teeth, and the molars under the premolars, only when there is no room.
  return (
    <View className="flex-row flex-wrap gap-1">
      {row(0, 5)}
      <View className="max-w-full grow flex-row flex-wrap gap-1" style={widthOf(6)}>
        {row(5, 8)}
        {row(8, 11)}
      </View>
    </View>
  );
};
