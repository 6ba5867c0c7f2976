import { type ReactNode, useEffect, useState } from "react";
import { Platform, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue } from "react-native-reanimated";
import { Pill } from "@/components/commons/Pill";

const HOLD_MS = 350;

export interface Pull {
  /** How far down it has been dragged. */
  by: number;
  /** Where the finger is in the window. */
  y: number;
}

interface DraggableProps {
  onLift(): void;
  /** Says what a drop here would do. */
  describe(pull: Pull): string;
  /** With nothing, the drag was interrupted. */
  onDrop(pull?: Pull): void;
  children: ReactNode;
}

/** Lifts after a long press, so that a swipe that starts on it still scrolls the list. */
export const Draggable = ({ onLift, describe, onDrop, children }: DraggableProps) => {
  const offset = useSharedValue(0);
  const [label, setLabel] = useState<string>();
  const isLifted = label !== undefined;
  const following = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  // A browser would otherwise take the drag for a scroll, and cancel it.
  useEffect(() => {
    if (Platform.OS !== "web") return;
    const holdStill = (event: Event) => isLifted && event.cancelable && event.preventDefault();
    document.addEventListener("touchmove", holdStill, { passive: false });
    return () => document.removeEventListener("touchmove", holdStill);
  }, [isLifted]);

  const pan = Gesture.Pan()
    .activateAfterLongPress(HOLD_MS)
    .runOnJS(true)
    .onStart(({ absoluteY }) => {
      onLift();
      setLabel(describe({ by: 0, y: absoluteY }));
    })
    .onUpdate(({ translationY, absoluteY }) => {
      offset.set(translationY);
      setLabel(describe({ by: translationY, y: absoluteY }));
    })
    .onEnd(({ translationY, absoluteY }, completed) => {
      offset.set(0);
      setLabel(undefined);
      onDrop(completed ? { by: translationY, y: absoluteY } : undefined);
    });

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <Animated.View
        style={[
          following,
          { zIndex: isLifted ? 1 : 0, borderRadius: 16 },
          isLifted && { boxShadow: "0 6px 16px #0004" },
        ]}
      >
        {children}
        {isLifted && (
          <View pointerEvents="none" role="status" className="absolute -top-4 left-3">
            <Pill tone="dark" icon="clock-outline" label={label} />
          </View>
        )}
      </Animated.View>
    </GestureDetector>
  );
};
