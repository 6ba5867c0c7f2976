import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { useTexts } from "@/hooks/useWords";
import { Button } from "../controls/Button";
import { Text } from "../Text";

const TEXTS = { close: ["Cerrar", "Close"] } as const;

export interface SheetProps {
  title: string;
  onClose(): void;
  /** Takes most of the screen and leaves scrolling to its content, for a long list. */
  tall?: boolean;
  children: ReactNode;
}

export const SheetBody = ({ title, onClose, tall, children }: SheetProps) => (
  <>
    <View className="flex-row items-center py-1 pl-4 pr-1">
      <Text variant="heading" role="heading" className="flex-1">
        {title}
      </Text>
      <Button iconOnly kind="plain" icon="close" label={useTexts(TEXTS)("close")} onPress={onClose} />
    </View>
    {tall ? (
      <View className="flex-1 gap-2.5 px-4">{children}</View>
    ) : (
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-2.5 px-4 pb-4">
        {children}
      </ScrollView>
    )}
  </>
);
