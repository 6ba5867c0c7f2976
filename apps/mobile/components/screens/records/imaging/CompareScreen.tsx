import { dayOf } from "@equine/domain/common/time";
import { beforeAndAfter, studiesOf } from "@equine/domain/records/imaging";
import { useState } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector, GestureHandlerRootView } from "react-native-gesture-handler";
import Animated, { clamp, useAnimatedStyle, useSharedValue } from "react-native-reanimated";
import { Button } from "@/components/commons/controls/Button";
import { Icon } from "@/components/commons/Icon";
import { Screen } from "@/components/commons/layout/Screen";
import { Missing } from "@/components/commons/Missing";
import { Row } from "@/components/commons/Row";
import { Text } from "@/components/commons/Text";
import { useClinic } from "@/context/clinic";
import { useRecords } from "@/hooks/useRecords";
import { useTexts, useWords } from "@/hooks/useWords";
import { FullPicture } from "./FullPicture";

const TEXTS = {
  title: ["Antes y después", "Before and after"],
  before: ["Antes", "Before"],
  after: ["Después", "After"],
  moreBefore: ["Más del antes", "More of before"],
  moreAfter: ["Más del después", "More of after"],
} as const;

const STEP = 0.25;
const FULL_HEIGHT = { position: "absolute", top: 0, bottom: 0, left: 0 } as const;

/** The earlier image lies over the later one, as far as the divider. */
export const CompareScreen = ({ horseId, first, second }: { horseId: string; first: string; second: string }) => {
  const t = useTexts(TEXTS);
  const { format } = useWords();
  const { timeZone } = useClinic().clinic;
  const pair = useRecords(
    async (read) => beforeAndAfter(await studiesOf(read, horseId), [first, second]),
    [horseId, first, second],
  );
  const [width, setWidth] = useState(0);
  const divider = useSharedValue(0.5);
  const slideTo = (fraction: number) => {
    "worklet";
    divider.set(clamp(fraction, 0, 1));
  };
  const drag = Gesture.Pan()
    .onBegin(({ x }) => slideTo(x / width))
    .onUpdate(({ x }) => slideTo(x / width));
  const curtain = useAnimatedStyle(() => ({ width: divider.get() * width }));
  const handle = useAnimatedStyle(() => ({ transform: [{ translateX: divider.get() * width - 28 }] }));
  const [before, after] = pair ?? [];
  if (!before || !after) return <Missing loaded={pair} />;

  const footer = (
    <Row>
      <Button
        iconOnly
        kind="outline"
        repeats
        icon="chevron-left"
        label={t("moreAfter")}
        onPress={() => slideTo(divider.get() - STEP)}
      />
      {[before, after].map(({ study }, index) => (
        <View key={index} className={`flex-1 ${index === 0 ? "" : "items-end"}`}>
          <Text variant="strong">{t(index === 0 ? "before" : "after")}</Text>
          <Text variant="caption" numberOfLines={2} className={index === 0 ? "" : "text-right"}>
            {`${format.day(dayOf(study.at, timeZone))}\n${study.region}`}
          </Text>
        </View>
      ))}
      <Button
        iconOnly
        kind="outline"
        repeats
        icon="chevron-right"
        label={t("moreBefore")}
        onPress={() => slideTo(divider.get() + STEP)}
      />
    </Row>
  );
  return (
    <Screen list title={t("title")} footer={footer}>
      <GestureHandlerRootView
        style={{ flex: 1, overflow: "hidden" }}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        <GestureDetector gesture={drag}>
          <Animated.View style={{ flex: 1 }}>
            <FullPicture uri={after.uri} label={t("after")} />
            <Animated.View testID="curtain" style={[FULL_HEIGHT, { overflow: "hidden" }, curtain]}>
              <View className="h-full" style={{ width }}>
                <FullPicture uri={before.uri} label={t("before")} />
              </View>
            </Animated.View>
            <Animated.View style={[FULL_HEIGHT, { alignItems: "center", justifyContent: "center" }, handle]}>
              <View className="absolute h-full w-0.5 bg-white" />
              <View className="h-target w-target items-center justify-center rounded-full border-2 border-white bg-brand">
                <Icon name="arrow-left-right" colour="white" />
              </View>
            </Animated.View>
          </Animated.View>
        </GestureDetector>
      </GestureHandlerRootView>
    </Screen>
  );
};
