import { useEffect, useState } from "react";
import { Keyboard, Platform } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

/** How much of the screen's foot the keyboard covers. Neither system makes room for it by itself. */
export function useKeyboardHeight(): number {
  const { bottom } = useSafeAreaInsets();
  const [height, setHeight] = useState(0);
  const isAndroid = Platform.OS === "android";
  useEffect(() => {
    // Android tells only afterwards.
    const when = isAndroid ? "Did" : "Will";
    const subscriptions = [
      Keyboard.addListener(`keyboard${when}Show`, ({ endCoordinates }) => setHeight(endCoordinates.height)),
      Keyboard.addListener(`keyboard${when}Hide`, () => setHeight(0)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, [isAndroid]);
  // Android's figure leaves out the navigation bar under the keyboard.
  return height && height + (isAndroid ? bottom : 0);
}
