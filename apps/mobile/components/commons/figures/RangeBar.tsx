import { View } from "react-native";
import { type Band, placeInRange } from "@/utils/scales";

/** A value against its normal range. It repeats what the text beside it says, so screen readers skip it. */
export const RangeBar = ({ value, flagged, ...band }: Band & { value: number; flagged: boolean }) => {
  const { from, to, at } = placeInRange(value, band);
  return (
    <View aria-hidden className="h-4 justify-center">
      <View className="h-2 overflow-hidden rounded-full bg-rule">
        <View className="h-2 bg-good/40" style={{ marginLeft: `${from * 100}%`, width: `${(to - from) * 100}%` }} />
      </View>
      <View
        className={`absolute -ml-[8px] h-[16px] w-[16px] rounded-full border-2 border-white ${flagged ? "bg-alarm" : "bg-ink"}`}
        style={{ left: `${at * 100}%` }}
      />
    </View>
  );
};
