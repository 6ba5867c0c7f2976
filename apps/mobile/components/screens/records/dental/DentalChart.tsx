import type { Chart } from "@equine/domain/records/dental/dental";
import { permanentToothOf, type Quadrant, QUADRANTS, teethOf } from "@equine/domain/records/dental/teeth";
import { View } from "react-native";
import Svg, { G, Path, Rect, Text } from "react-native-svg";
import { Tappable } from "@/components/commons/controls/Tappable";
import { COLOURS, FONTS } from "@/constants/theme";
import { useTexts, useWords } from "@/hooks/useWords";
import { ToothShape } from "./ToothShape";

export const QUADRANT_TEXTS = {
  "1": ["Superior derecha", "Upper right"],
  "2": ["Superior izquierda", "Upper left"],
  "3": ["Inferior izquierda", "Lower left"],
  "4": ["Inferior derecha", "Lower right"],
  chart: ["Odontograma", "Dental chart"],
} as const;

const [WIDTH, HEIGHT] = [360, 400];
const LONGEST_LABEL = 15;

/** For positions 01 to 11 of an upper quadrant: x from the midline, y from the lips, rotation, and the label's x and y. */
const PLACES = [
  [8, 26, 8, 2, 8],
  [22, 31, 32, 32, 22],
  [32, 42, 62, 46, 40],
  [29, 61, 0, 46, 60],
  [30, 77, 0, 50, 77],
  [33, 94, -8, 58, 95],
  [37, 111.5, -8, 62, 113],
  [40, 129, -5, 64, 130],
  [42, 146.5, -2, 65, 147],
  [42, 164, 2, 65, 164],
  [41, 181.5, 6, 65, 182],
] as const;
/** The lower cheek teeth stand closer together than the upper. */
const LOWER_NARROWING = 5;

const PALATE = "M-0.3,16 C24,16 43,28 43,46 C43,56 36,62 38,72 C42,86 57,112 58,150 L58,197 L-0.3,197 Z";
const MANDIBLE =
  "M-0.3,16 C24,16 43,28 43,46 C43,56 34,62 35,72 C38,86 49,112 50,150 L51,197 L23,197 C22,140 16,96 -0.3,80 Z";
const TONGUE = "M-0.3,62 C12,62 17,76 18,100 C20,130 22,170 21,197 L-0.3,197 Z";
const RIDGES = Array.from({ length: 9 }, (_, at) => `M0,${56 + at * 15} q10,-7 ${18 + at},2`).join(" ");

interface DentalChartProps {
  chart: Chart;
  gone: readonly number[];
  selected?: Quadrant;
  onSelect?(quadrant: Quadrant): void;
}

/** Both arcades from the chewing side, laid out as the vet faces the horse: its right is on the left. */
export const DentalChart = ({ chart, gone, selected, onSelect }: DentalChartProps) => {
  const t = useTexts(QUADRANT_TEXTS);
  const words = useWords();
  const findingsAt = (place: number) =>
    Object.entries(chart).flatMap(([tooth, state]) =>
      permanentToothOf(Number(tooth)) === place ? (state?.findings ?? []) : [],
    );

  function draw(quadrant: Quadrant) {
    const isUpper = quadrant <= 2;
    const side = quadrant === 1 || quadrant === 4 ? -1 : 1;
    const [atX, atY] = [(x: number) => WIDTH / 2 + side * x, (y: number) => (isUpper ? y : HEIGHT - y)];
    const label = { fontFamily: FONTS.display, fontSize: 13, textAnchor: side < 0 ? "end" : "start" } as const;
    const teeth = teethOf(quadrant).map((tooth, index) => ({
      tooth,
      place: PLACES[index]!,
      findings: findingsAt(tooth),
    }));
    return (
      <G key={quadrant}>
        <G transform={`translate(${atX(0)} ${atY(0)}) scale(${side} ${isUpper ? 1 : -1})`}>
          {quadrant === selected && (
            <Rect x={0} y={0} width={WIDTH / 2} height={HEIGHT / 2 - 1} rx={12} fill={COLOURS.powder} />
          )}
          {!isUpper && <Path d={TONGUE} fill="#F9DFDF" />}
          <Path d={isUpper ? PALATE : MANDIBLE} fill="#F3C6C6" />
          {isUpper && <Path d={RIDGES} fill="none" stroke="#E2A5A5" strokeWidth={1.2} />}
          {teeth.map(({ tooth, place: [x, y, angle], findings }, index) => (
            <G
              key={tooth}
              transform={`translate(${isUpper || index < 3 ? x : x - LOWER_NARROWING} ${y}) rotate(${angle})`}
            >
              <ToothShape tooth={tooth} findings={findings} wasGone={gone.includes(tooth)} />
            </G>
          ))}
        </G>
        {teeth.map(({ tooth, place: [, , , x, y], findings }, index) => {
          // The first incisor's label has its neighbour's beside it, so its findings are only in the list.
          const text = index === 0 ? "" : findings.map(words.value).join(", ");
          const short = text.length > LONGEST_LABEL ? `${text.slice(0, LONGEST_LABEL - 1)}…` : text;
          return (
            <Text
              key={tooth}
              {...label}
              x={atX(x)}
              y={atY(y) + 4}
              fill={COLOURS[findings.length > 0 ? "brand-deep" : "muted"]}
            >
              {(side < 0 ? `${short} ${tooth}` : `${tooth} ${short}`).trim()}
            </Text>
          );
        })}
        <Text
          {...label}
          fontSize={12}
          textAnchor={side < 0 ? "start" : "end"}
          x={atX(WIDTH / 2 - 6)}
          y={atY(7) + 4}
          fill={COLOURS.ink}
        >
          {t(`${quadrant}`)}
        </Text>
      </G>
    );
  }

  return (
    <View className="w-full max-w-[420px] self-center" style={{ aspectRatio: WIDTH / HEIGHT }}>
      <View role="img" aria-label={t("chart")} className="flex-1">
        <Svg viewBox={`0 0 ${WIDTH} ${HEIGHT}`} width="100%" height="100%">
          {QUADRANTS.map(draw)}
        </Svg>
      </View>
      {onSelect && (
        <View role="radiogroup" aria-label={t("chart")} className="absolute inset-0 flex-row flex-wrap">
          {([1, 2, 4, 3] as const).map((quadrant) => (
            <Tappable
              key={quadrant}
              role="radio"
              aria-label={t(`${quadrant}`)}
              aria-checked={quadrant === selected}
              onPress={() => onSelect(quadrant)}
              className="h-1/2 w-1/2"
            />
          ))}
        </View>
      )}
    </View>
  );
};
