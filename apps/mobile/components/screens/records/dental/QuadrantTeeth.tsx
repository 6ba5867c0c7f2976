import type { Chart } from "@equine/domain/records/dental";
import { type Quadrant, teethOf } from "@equine/domain/records/teeth";
import { View } from "react-native";
import Svg from "react-native-svg";
import { Tappable } from "@/components/commons/Tappable";
import { Text } from "@/components/commons/Text";
import { useWords } from "@/hooks/useWords";
import { ToothShape } from "./ToothShape";

const FRONT_TEETH = 5;

interface QuadrantTeethProps {
  quadrant: Quadrant;
  chart: Chart;
  gone: readonly number[];
  current: number | undefined;
  onTap(tooth: number): void;
}

/** One quadrant, enlarged for a gloved thumb: the front teeth in one row and the cheek teeth in another. */
export const QuadrantTeeth = ({ quadrant, chart, gone, current, onTap }: QuadrantTeethProps) => {
  const words = useWords();
  const teeth = teethOf(quadrant);
  return [teeth.slice(0, FRONT_TEETH), teeth.slice(FRONT_TEETH)].map((row) => (
    <View key={row[0]} className="flex-row flex-wrap gap-1">
      {row.map((tooth) => {
        const findings = chart[tooth]?.findings ?? [];
        const wasGone = gone.includes(tooth);
        const state = wasGone ? [words.value("missing")] : findings.map(words.value);
        return (
          <Tappable
            key={tooth}
            aria-label={[tooth, ...state].join(", ")}
            onPress={() => onTap(tooth)}
            className={`grow basis-target items-center rounded-xl border-2 bg-white py-0.5 ${tooth === current ? "border-brand" : "border-rule"}`}
          >
            <Svg viewBox="-14 -14 28 28" width={36} height={36}>
              <ToothShape tooth={tooth} findings={findings} wasGone={wasGone} />
            </Svg>
            <Text variant="figure">{tooth}</Text>
          </Tappable>
        );
      })}
    </View>
  ));
};
