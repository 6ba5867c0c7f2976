import { dotted } from "@equine/domain/language/formats";
import { GAITS } from "@equine/domain/sharing/rides/gaits";
import type { RouteFigures } from "@equine/domain/sharing/rides/summary";
import { View } from "react-native";
import { Card } from "@/components/commons/Card";
import { Fact } from "@/components/commons/Fact";
import { TotalTile } from "@/components/commons/figures/TotalTile";
import { Row } from "@/components/commons/Row";
import { Text } from "@/components/commons/Text";
import { useTexts, useWords } from "@/hooks/useWords";
import { GaitBar } from "./GaitBar";
import { kilometres, perHour, stopwatch } from "./rideFormats";
import { GAIT_COLOURS } from "./trackStyle";

const TEXTS = {
  duration: ["Duración", "Duration"],
  distance: ["Distancia", "Distance"],
  average: ["Velocidad media", "Average speed"],
} as const;

export const Figures = ({
  route: { durationS, distanceM, topSpeed, gaitSeconds, gaitMetres },
}: {
  route: RouteFigures;
}) => {
  const t = useTexts(TEXTS);
  const words = useWords();
  const { format } = words;
  const pace = (metres: number | undefined, seconds: number) =>
    metres && seconds ? perHour(metres / seconds, format) : undefined;
  return (
    <>
      <Row>
        <TotalTile label={t("duration")} figure={stopwatch(durationS)} />
        {distanceM !== undefined && <TotalTile label={t("distance")} figure={kilometres(distanceM, format)} />}
      </Row>
      {distanceM !== undefined && (
        <Card>
          <Fact label={t("average")} value={pace(distanceM, durationS)} />
          <Fact label={words.field("topSpeed")} value={pace(topSpeed, 1)} />
        </Card>
      )}
      {gaitSeconds && (
        <Card>
          <GaitBar seconds={gaitSeconds} />
          {GAITS.map((gait) => (
            <View key={gait} role="group" aria-label={words.value(gait)} className="flex-row items-center gap-2.5">
              <View className="h-4 w-4 rounded-full" style={{ backgroundColor: GAIT_COLOURS[gait] }} />
              <Text variant="strong">{words.value(gait)}</Text>
              <Text variant="caption" className="flex-1">
                {gaitMetres?.[gait]
                  ? dotted(kilometres(gaitMetres[gait], format), pace(gaitMetres[gait], gaitSeconds[gait]))
                  : ""}
              </Text>
              <Text variant="figure">{stopwatch(gaitSeconds[gait])}</Text>
            </View>
          ))}
        </Card>
      )}
    </>
  );
};
