import { View } from "react-native";
import { EmptyState } from "@/components/commons/EmptyState";
import { useTexts } from "@/hooks/useWords";

const TEXTS = {
  hint: ["Elige algo de la lista para verlo aquí.", "Choose something from the list to see it here."],
} as const;

export const NothingOpen = () => (
  <View className="flex-1 justify-center bg-ground">
    <EmptyState hint={useTexts(TEXTS)("hint")} />
  </View>
);
