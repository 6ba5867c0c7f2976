import { Gesture, GestureDetector, GestureHandlerRootView } from "react-native-gesture-handler";
import Animated, { clamp, useAnimatedStyle, useSharedValue } from "react-native-reanimated";
import { Button } from "@/components/commons/controls/Button";
import { Screen } from "@/components/commons/layout/Screen";
import { Row } from "@/components/commons/Row";
import { useTexts } from "@/hooks/useWords";
import { FullPicture } from "./FullPicture";

const TEXTS = { out: ["Alejar", "Zoom out"], in: ["Acercar", "Zoom in"] } as const;
const [MOST_ZOOM, ZOOM_STEP] = [8, 1.6];

/** Pinch and drag, with buttons as well, since gloves and mice do not pinch. */
export const PictureScreen = ({ uri, title }: { uri: string; title: string }) => {
  const t = useTexts(TEXTS);
  const view = useSharedValue({ zoom: 1, x: 0, y: 0 });
  const frame = useSharedValue({ width: 0, height: 0 });
  const move = (factor: number, dx: number, dy: number) => {
    "worklet";
    const { zoom: before, x, y } = view.get();
    const zoom = clamp(before * factor, 1, MOST_ZOOM);
    const within = (offset: number, side: number) => clamp(offset, (side * (1 - zoom)) / 2, (side * (zoom - 1)) / 2);
    const { width, height } = frame.get();
    view.set({ zoom, x: within((x * zoom) / before + dx, width), y: within((y * zoom) / before + dy, height) });
  };
  const gesture = Gesture.Simultaneous(
    Gesture.Pinch().onChange(({ scaleChange }) => move(scaleChange, 0, 0)),
    Gesture.Pan().onChange(({ changeX, changeY }) => move(1, changeX, changeY)),
  );
  const placed = useAnimatedStyle(() => {
    const { zoom, x, y } = view.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale: zoom }] };
  });
  const footer = (
    <Row>
      <Button
        grow
        kind="outline"
        repeats
        icon="magnify-minus-outline"
        label={t("out")}
        onPress={() => move(1 / ZOOM_STEP, 0, 0)}
      />
      <Button
        grow
        kind="outline"
        repeats
        icon="magnify-plus-outline"
        label={t("in")}
        onPress={() => move(ZOOM_STEP, 0, 0)}
      />
    </Row>
  );
  return (
    <Screen list title={title} footer={footer}>
      <GestureHandlerRootView
        style={{ flex: 1, overflow: "hidden" }}
        onLayout={({ nativeEvent }) => frame.set(nativeEvent.layout)}
      >
        <GestureDetector gesture={gesture}>
          <Animated.View style={{ flex: 1 }}>
            <Animated.View style={[{ flex: 1 }, placed]}>
              <FullPicture uri={uri} label={title} />
            </Animated.View>
          </Animated.View>
        </GestureDetector>
      </GestureHandlerRootView>
    </Screen>
  );
};
