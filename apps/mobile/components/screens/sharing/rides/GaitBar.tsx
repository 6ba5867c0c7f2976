import { type ByGait, GAITS } from "@equine/domain/sharing/rides/gaits";
import { View } from "react-native";
import { GAIT_COLOURS } from "./trackStyle";

/** Each gait's share of the time. */
export const GaitBar = ({ seconds }: { seconds: ByGait }) => (
  <View aria-hidden className="mt-1.5 h-2 flex-row overflow-hidden rounded-full bg-rule">
    {GAITS.map((gait) => (
      <View key={gait} style={{ flexGrow: seconds[gait], backgroundColor: GAIT_COLOURS[gait] }} />
    ))}
  </View>
);
