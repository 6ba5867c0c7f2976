import { View } from "react-native";
import Svg, { Circle, G, Line, Polyline, Rect, Text as SvgText } from "react-native-svg";
import { COLOURS, FONTS } from "@/constants/theme";
import { useRoom } from "@/hooks/useRoom";
import { useWords } from "@/hooks/useWords";
import { type Band, limitsOf, scaleOver } from "@/utils/scales";
import { Text } from "../Text";

const [HEIGHT, TOP, BOTTOM, SCALE, POINT] = [132, 24, 102, 36, 54];
const SMALL = { fontFamily: FONTS.figure, fontSize: 15, fill: COLOURS.muted };

export interface TrendPoint {
  /** When it was measured. */
  label: string;
  value: number;
  /** The value as it is read, where that is more than the number. */
  text?: string;
  flagged?: boolean;
}

interface TrendProps {
  title: string;
  /** Oldest first. */
  points: readonly TrendPoint[];
  band?: Band;
  /** A dashed line, such as the size at which a follicle can be induced. */
  threshold?: number;
}

/** The latest values that fit, evenly spaced so that daily ones stay legible, over their normal band. */
export const Trend = ({ title, points, band, threshold }: TrendProps) => {
  const { format } = useWords();
  const { room, isMeasured, onLayout } = useRoom();
  const marks = [...limitsOf(band), ...limitsOf({ low: threshold })];
  const left = marks.length > 0 ? SCALE : 0;
  const shown = points.slice(-Math.max(2, Math.floor((room - left) / POINT)));
  const scale = scaleOver([...shown.map(({ value }) => value), ...marks]);
  const x = (at: number) => left + ((at + 0.5) * (room - left)) / shown.length;
  const y = (value: number) => BOTTOM - scale(value) * (BOTTOM - TOP);
  const textOf = ({ text, value }: TrendPoint) => text ?? format.number(value);
  const bandTop = band?.high === undefined ? TOP - 8 : y(band.high);
  const bandBottom = band?.low === undefined ? BOTTOM + 8 : y(band.low);
  return (
    <View
      accessible
      role="img"
      aria-label={`${title}: ${shown.map(textOf).join("; ")}`}
      className="gap-1 rounded-2xl bg-white px-3.5 py-2.5"
    >
      <Text variant="label">{title}</Text>
      <View className="overflow-hidden" style={{ height: HEIGHT }} onLayout={onLayout}>
        {isMeasured && (
          <Svg width={room} height={HEIGHT}>
            {limitsOf(band).length > 0 && (
              <Rect x={left} y={bandTop} width={room - left} height={bandBottom - bandTop} rx={6} fill={COLOURS.mint} />
            )}
            {threshold !== undefined && (
              <Line
                x1={left}
                x2={room}
                y1={y(threshold)}
                y2={y(threshold)}
                stroke={COLOURS.edge}
                strokeDasharray="4 4"
              />
            )}
            {marks.map((mark, at) => (
              // Two limits that an extreme value has pressed together are written apart.
              <SvgText
                key={at}
                {...SMALL}
                x={left - 5}
                y={Math.min(y(mark), at > 0 ? y(marks[0] ?? mark) - 13 : HEIGHT) + 4}
                textAnchor="end"
              >
                {format.number(mark)}
              </SvgText>
            ))}
            <Polyline
              points={shown.map(({ value }, at) => `${x(at)},${y(value)}`).join(" ")}
              fill="none"
              stroke={COLOURS.sky}
              strokeWidth={3}
              strokeLinejoin="round"
            />
            {shown.map((point, at) => (
              <G key={at}>
                <Circle
                  cx={x(at)}
                  cy={y(point.value)}
                  r={5}
                  fill={COLOURS[point.flagged ? "alarm" : at === shown.length - 1 ? "ink" : "sky"]}
                />
                <SvgText
                  x={x(at)}
                  y={y(point.value) - 10}
                  textAnchor="middle"
                  fontFamily={FONTS.display}
                  fontSize={17}
                  fill={COLOURS[point.flagged ? "alarm-deep" : "ink"]}
                >
                  {textOf(point)}
                </SvgText>
                <SvgText {...SMALL} x={x(at)} y={HEIGHT - 4} textAnchor="middle">
                  {point.label}
                </SvgText>
              </G>
            ))}
          </Svg>
        )}
      </View>
    </View>
  );
};
