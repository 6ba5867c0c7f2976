import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfig, type ToastConfigParams } from "react-native-toast-message";
import { useTexts } from "@/hooks/useWords";
import { Button } from "./Button";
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
  if (!isVisible) return null;
  return (
    <View className="w-full max-w-[520px] px-3">
      <View className="rounded-2xl shadow-lg">
        <Notice tone={type === "problem" ? "alarm" : "good"} text={text1}>
          {undo && <Button kind="plain" label={t("undo")} onPress={() => (hide(), undo())} />}
        </Notice>
      </View>
    </View>
  );
};

const CONFIG: ToastConfig = { problem: (toast) => <Message {...toast} />, done: (toast) => <Message {...toast} /> };

export const Toasts = () => <Toast config={CONFIG} type="done" topOffset={useSafeAreaInsets().top + 8} />;
