import { extentOf, type Stretch } from "@equine/domain/sharing/rides/drawing";
import type { Place } from "@equine/domain/sharing/rides/track";
import Svg, { Circle, Polyline } from "react-native-svg";
import { COLOURS } from "@/constants/theme";
import { GAIT_COLOURS, MAP_HEIGHT } from "./trackStyle";

const WIDTH = 340;
const MARGIN = 22;

/** The track's shape with north up and no map under it. It needs no network. */
export const BareTrack = ({ stretches }: { stretches: Stretch[] }) => {
  const places = stretches.flatMap((stretch) => stretch.places);
  const { centre, span } = extentOf(places);
  const narrowing = Math.cos((centre.lat * Math.PI) / 180);
  const scale = Math.min((WIDTH - 2 * MARGIN) / (span.lng * narrowing), (MAP_HEIGHT - 2 * MARGIN) / span.lat);
  const xyOf = ({ lat, lng }: Place) => [
    (WIDTH / 2 + (lng - centre.lng) * narrowing * scale).toFixed(1),
    (MAP_HEIGHT / 2 - (lat - centre.lat) * scale).toFixed(1),
  ];
  const [cx, cy] = xyOf(places[0]!);
  return (
    <Svg width="100%" height={MAP_HEIGHT} viewBox={`0 0 ${WIDTH} ${MAP_HEIGHT}`}>
      {stretches.map((stretch, at) => (
        <Polyline
          key={at}
          points={stretch.places.map(xyOf).join(" ")}
          fill="none"
          stroke={GAIT_COLOURS[stretch.gait]}
          strokeWidth={5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      ))}
      <Circle cx={cx} cy={cy} r={6} fill={COLOURS.white} stroke={COLOURS.ink} strokeWidth={3} />
    </Svg>
  );
};
