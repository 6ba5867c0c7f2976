import type { Stored } from "@equine/domain/model/entities";
import type { BodyView } from "@equine/domain/records/zones";
import { useState } from "react";
import { type GestureResponderEvent, View } from "react-native";
import Svg, { Circle, Ellipse, G, Text } from "react-native-svg";
import { COLOURS, FONTS } from "@/constants/theme";
import { useTexts } from "@/hooks/useWords";
import { anchorOf, nearestFirst, SHEET } from "./zoneAnchors";
import { HorseDrawing } from "./HorseDrawing";

const TEXTS = {
  left: ["Caballo visto por su izquierda", "The horse from its left"],
  right: ["Caballo visto por su derecha", "The horse from its right"],
  front: ["Caballo visto de frente", "The horse from the front"],
  itsLeft: ["Su izquierda", "Its left"],
  itsRight: ["Su derecha", "Its right"],
} as const;

const SEVERITIES = [
  [COLOURS.sky, COLOURS.ink],
  [COLOURS.watch, COLOURS.ink],
  [COLOURS.alarm, COLOURS.white],
] as const;

interface BodyDiagramProps {
  view: BodyView;
  marks: readonly Pick<Stored<"bodyMark">, "zone" | "severity">[];
  /** Gets the zone nearest to a tap, so that no tap misses. */
  onZone?: ((zone: string) => void) | false;
}

export const BodyDiagram = ({ view, marks, onZone }: BodyDiagramProps) => {
  const t = useTexts(TEXTS);
  const [width, setWidth] = useState(SHEET.width);
  const pick = ({ nativeEvent: { locationX, locationY } }: GestureResponderEvent) => {
    const scale = SHEET.width / width;
    const [nearest] = nearestFirst(view, { x: locationX * scale, y: locationY * scale });
    if (onZone && nearest) onZone(nearest.zone);
  };
  const lettering = { fontFamily: FONTS.display, fontSize: 16, textAnchor: "middle" } as const;
  return (
    <View
      role="img"
      aria-label={t(view)}
      className="w-full max-w-[480px] self-center"
      style={{ aspectRatio: SHEET.width / SHEET.height }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || SHEET.width)}
      onStartShouldSetResponder={() => Boolean(onZone)}
      onResponderRelease={pick}
    >
      <Svg viewBox={`0 0 ${SHEET.width} ${SHEET.height}`} width="100%" height="100%" style={{ pointerEvents: "none" }}>
        <Ellipse cx={SHEET.width / 2} cy={320} rx={view === "front" ? 70 : 160} ry={6} fill={COLOURS.rule} />
        <HorseDrawing view={view} />
        {view === "front" &&
          (["itsRight", "itsLeft"] as const).map((side, index) => (
            <Text key={side} {...lettering} x={60 + index * 240} y={170} fill={COLOURS.muted}>
              {t(side)}
            </Text>
          ))}
        {[...marks]
          .sort((a, b) => a.severity - b.severity)
          .map(({ zone, severity }, index) => {
            const anchor = anchorOf(view, zone);
            const [fill, ink] = SEVERITIES[severity - 1] ?? SEVERITIES[0];
            return (
              anchor && (
                <G key={index} transform={`translate(${anchor.x} ${Math.min(anchor.y, SHEET.height - 12)})`}>
                  <Circle r={11} fill={fill} stroke={COLOURS.white} strokeWidth={2} />
                  <Text {...lettering} y={5} fill={ink}>
                    {severity}
                  </Text>
                </G>
              )
            );
          })}
      </Svg>
    </View>
  );
};
