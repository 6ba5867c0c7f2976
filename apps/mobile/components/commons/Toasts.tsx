import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfig, type ToastConfigParams } from "react-native-toast-message";
import { useIsWide } from "@/hooks/useIsWide";
import { useTexts } from "@/hooks/useWords";
import { Button } from "./controls/Button";
import { Notice } from "./Notice";

const TEXTS = { undo: ["Deshacer", "Undo"] } as const;

const Message = ({
  type,
  text1 = "",
  props: { undo },
  isVisible,
  hide,
}: ToastConfigParams<{ undo?: () => unknown }>) => {
  const t = useTexts(TEXTS);
  const isWide = useIsWide();
  if (!isVisible) return null;
  // It lies over a title, clear of the way back: the list's title on a wide screen, and the screen's own on a phone.
  return (
    <View pointerEvents="box-none" className={`w-full pr-2 ${isWide ? "pl-[216px]" : "pl-16"}`}>
      <View className={`rounded-2xl shadow-lg ${isWide ? "max-w-[324px]" : "max-w-[520px]"}`}>
        <Notice tone={type === "problem" ? "alarm" : "good"} text={text1}>
          {undo && <Button kind="plain" label={t("undo")} onPress={() => (hide(), undo())} />}
        </Notice>
      </View>
    </View>
  );
};

const CONFIG: ToastConfig = { problem: (toast) => <Message {...toast} />, done: (toast) => <Message {...toast} /> };

export const Toasts = () => <Toast config={CONFIG} type="done" topOffset={useSafeAreaInsets().top + 8} />;
