import { dayOf } from "@equine/domain/common/time";
import { outOfRange } from "@equine/domain/records/alerts";
import { type trendOf, typedValue } from "@equine/domain/records/lab/lab";
import { View } from "react-native";
import Svg, { Circle, G, Polyline, Rect, Text } from "react-native-svg";
import { COLOURS, FONTS } from "@/constants/theme";
import { useClinic } from "@/context/clinic";
import { useWords } from "@/hooks/useWords";

const [WIDTH, HEIGHT, LEFT, RIGHT, TOP, BOTTOM] = [340, 190, 44, 330, 26, 156];
const MOST_POINTS = 6;
const LABEL = { fontFamily: FONTS.display, fontSize: 15, textAnchor: "middle", fill: COLOURS.muted } as const;

/** The latest results, evenly spaced so that daily ones stay legible, over the band of the newest one's range. */
export const TrendChart = ({ trend, label }: { trend: ReturnType<typeof trendOf>; label: string }) => {
  const { format, language } = useWords();
  const { timeZone } = useClinic().clinic;
  const points = trend.slice(-MOST_POINTS);
  const { low, high } = points.at(-1) ?? {};
  const limits = [low, high].filter((limit) => limit !== undefined);
  const all = [...points.map(({ value }) => value), ...limits];
  const [least, most] = [Math.min(...all), Math.max(...all)];
  const x = (index: number) => LEFT + ((index + 0.5) * (RIGHT - LEFT)) / points.length;
  const y = (value: number) => BOTTOM - ((value - least) / (most - least || 1)) * (BOTTOM - TOP);
  const [bandTop, bandBottom] = [high === undefined ? TOP : y(high), low === undefined ? BOTTOM + 8 : y(low)];
  return (
    <View role="img" aria-label={label} className="w-full" style={{ aspectRatio: WIDTH / HEIGHT }}>
      <Svg viewBox={`0 0 ${WIDTH} ${HEIGHT}`} width="100%" height="100%">
        <Rect x={LEFT} y={bandTop} width={RIGHT - LEFT} height={bandBottom - bandTop} rx={6} fill={COLOURS.mint} />
        {limits.map((limit, index) => (
          <Text key={index} {...LABEL} x={LEFT - 6} y={y(limit) + 5} textAnchor="end">
            {format.number(limit)}
          </Text>
        ))}
        <Polyline
          points={points.map(({ value }, index) => `${x(index)},${y(value)}`).join(" ")}
          fill="none"
          stroke={COLOURS.sky}
          strokeWidth={3}
        />
        {points.map((point, index) => {
          const fill = COLOURS[outOfRange(point) ? "alarm" : "ink"];
          return (
            <G key={index}>
              <Circle cx={x(index)} cy={y(point.value)} r={5} fill={fill} />
              <Text {...LABEL} x={x(index)} y={y(point.value) - 10} fill={fill} fontSize={17}>
                {typedValue(point, language)}
              </Text>
              <Text {...LABEL} x={x(index)} y={HEIGHT - 6}>
                {format.dayAndMonth(dayOf(point.at, timeZone))}
              </Text>
            </G>
          );
        })}
      </Svg>
    </View>
  );
};
