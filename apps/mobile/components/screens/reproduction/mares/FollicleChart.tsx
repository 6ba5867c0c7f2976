import { INDUCIBLE_MM } from "@equine/domain/reproduction/mares/timings";
import { Fragment, useState } from "react";
import { View } from "react-native";
import Svg, { Circle, Line, Polyline, Text as SvgText } from "react-native-svg";
import { Text } from "@/components/commons/Text";
import { COLOURS, FONTS } from "@/constants/theme";
import { useTexts } from "@/hooks/useWords";

const TEXTS = { title: ["Folículo dominante, mm", "Leading follicle, mm"] } as const;
const [HEIGHT, TOP, BOTTOM, SIDE] = [92, 22, 26, 44];
const MOST_POINTS = 5;

export const FollicleChart = ({ points }: { points: { label: string; size: number }[] }) => {
  const t = useTexts(TEXTS);
  const [width, setWidth] = useState(0);
  const shown = points.filter(({ size }) => size > 0).slice(-MOST_POINTS);
  if (shown.length < 2) return null;
  const sizes = shown.map(({ size }) => size);
  const [low, high] = [Math.min(INDUCIBLE_MM - 5, ...sizes), Math.max(INDUCIBLE_MM + 2, ...sizes)];
  const x = (at: number) => SIDE + (at * (width - 2 * SIDE)) / (shown.length - 1);
  const y = (size: number) => TOP + ((high - size) * (HEIGHT - TOP - BOTTOM)) / (high - low);
  const small = { fontFamily: FONTS.figure, fontSize: 14, fill: COLOURS.muted };
  return (
    <View
      accessible
      role="img"
      aria-label={`${t("title")}: ${sizes.join(", ")}`}
      className="rounded-2xl bg-white px-3 py-2"
    >
      <Text variant="caption">{t("title")}</Text>
      <View style={{ height: HEIGHT }} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        {width > 0 && (
          <Svg width={width} height={HEIGHT}>
            <Line
              x1={20}
              x2={width}
              y1={y(INDUCIBLE_MM)}
              y2={y(INDUCIBLE_MM)}
              stroke={COLOURS.edge}
              strokeDasharray="4 4"
            />
            <SvgText {...small} x={0} y={y(INDUCIBLE_MM) + 4}>
              {INDUCIBLE_MM}
            </SvgText>
            <Polyline
              points={sizes.map((size, at) => `${x(at)},${y(size)}`).join(" ")}
              fill="none"
              stroke={COLOURS.sky}
              strokeWidth={3}
            />
            {shown.map(({ label, size }, at) => (
              <Fragment key={at}>
                <Circle cx={x(at)} cy={y(size)} r={5} fill={at === shown.length - 1 ? COLOURS.brand : COLOURS.sky} />
                <SvgText
                  x={x(at)}
                  y={y(size) - 9}
                  textAnchor="middle"
                  fontFamily={FONTS.display}
                  fontSize={17}
                  fill={COLOURS.ink}
                >
                  {size}
                </SvgText>
                <SvgText {...small} x={x(at)} y={HEIGHT - 3} textAnchor="middle">
                  {label}
                </SvgText>
              </Fragment>
            ))}
          </Svg>
        )}
      </View>
    </View>
  );
};
