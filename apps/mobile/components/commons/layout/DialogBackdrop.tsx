import { type GestureResponderEvent, View } from "react-native";
import { usePressGuard } from "@/hooks/usePressGuard";

/** What surrounds a dialog in a browser. It is no `Tappable`, which would take the focus as the dialog opens. */
export const DialogBackdrop = ({ className = "", onClose }: { className?: string; onClose(): void }) => {
  const counts = usePressGuard();
  // Only React Native for Web has this prop.
  const onWeb = { onClick: (event: GestureResponderEvent) => counts(event) && onClose() };
  return <View aria-hidden className={`absolute inset-0 ${className}`} {...onWeb} />;
};
