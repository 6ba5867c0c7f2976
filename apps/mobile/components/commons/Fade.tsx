import { useEffect, useState } from "react";
import { Animated, Platform, StyleSheet, View } from "react-native";
import { TRANSITION_MS } from "@/constants/theme";
import { useReducedMotion } from "@/context/reducedMotion";

/** A layer under a control's label, such as a tab's underline, which comes and goes gently. */
export const Fade = ({ shown, className }: { shown: boolean; className: string }) => {
  const toValue = Number(shown);
  const [opacity] = useState(() => new Animated.Value(toValue));
  const isStill = useReducedMotion();
  useEffect(() => {
    if (isStill) return opacity.setValue(toValue);
    const fading = Animated.timing(opacity, {
      toValue,
      duration: TRANSITION_MS,
      useNativeDriver: Platform.OS !== "web",
    });
    fading.start();
    return () => fading.stop();
  }, [opacity, toValue, isStill]);
  return (
    <Animated.View style={[StyleSheet.absoluteFill, { opacity }]}>
      <View className={`absolute ${className}`} />
    </Animated.View>
  );
};
