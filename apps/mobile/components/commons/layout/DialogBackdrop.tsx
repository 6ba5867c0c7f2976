import { useEffect, useEffectEvent } from "react";
import { type GestureResponderEvent, View } from "react-native";
import { usePressGuard } from "@/hooks/usePressGuard";

/** What surrounds a dialog in a browser. It is no `Tappable`, which would take the focus as the dialog opens. */
export const DialogBackdrop = ({ className = "", onClose }: { className?: string; onClose(): void }) => {
  const counts = usePressGuard();
  // A section stays mounted when the browser goes back from it, so its dialog would lie over the next screen.
  const close = useEffectEvent(onClose);
  useEffect(() => {
    const openedAt = location.href;
    const onMove = () => location.href !== openedAt && close();
    addEventListener("popstate", onMove);
    return () => removeEventListener("popstate", onMove);
  }, []);
  // Only React Native for Web has this prop.
  const onWeb = { onClick: (event: GestureResponderEvent) => counts(event) && onClose() };
  return <View aria-hidden className={`absolute inset-0 ${className}`} {...onWeb} />;
};
