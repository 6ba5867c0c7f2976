import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfig, type ToastConfigParams } from "react-native-toast-message";
import { useLayout } from "@/hooks/useLayout";
import { useTexts } from "@/hooks/useWords";
import { RAIL_WIDTHS } from "@/utils/layout";
import { Button } from "./controls/Button";
import { Notice } from "./Notice";

const TEXTS = { undo: ["Deshacer", "Undo"] } as const;

const ABOVE_FOOTER = 112;

const Message = ({
  type,
  text1 = "",
  props: { undo },
  isVisible,
  hide,
}: ToastConfigParams<{ undo?: () => unknown }>) => {
  const t = useTexts(TEXTS);
  const layout = useLayout();
  if (!isVisible) return null;
  // On a phone it lies over the title, clear of the way back. Beside a rail it lies low, clear of the tabs and the drawer.
  return (
    <View
      pointerEvents="box-none"
      className="w-full pr-2"
      style={{ paddingLeft: layout === "phone" ? 64 : RAIL_WIDTHS[layout] + 16 }}
    >
      <View className={`rounded-2xl shadow-lg ${layout === "phone" ? "max-w-[520px]" : "max-w-[380px]"}`}>
        <Notice tone={type === "problem" ? "alarm" : "good"} text={text1}>
          {undo && <Button kind="plain" label={t("undo")} onPress={() => (hide(), undo())} />}
        </Notice>
      </View>
    </View>
  );
};

const CONFIG: ToastConfig = { problem: (toast) => <Message {...toast} />, done: (toast) => <Message {...toast} /> };

export const Toasts = () => (
  <Toast
    config={CONFIG}
    type="done"
    position={useLayout() === "phone" ? "top" : "bottom"}
    topOffset={useSafeAreaInsets().top + 8}
    bottomOffset={ABOVE_FOOTER}
  />
);
