import { ScrollView } from "react-native";
import { useWords } from "@/hooks/useWords";
import type { HorseTabProps } from "@/types/feature";
import { BoardCard } from "./BoardCard";

export const FeedingTab = ({ horse, header }: HorseTabProps) => (
  <ScrollView contentContainerClassName="gap-2.5 px-4 pb-6">
    {header}
    <BoardCard horse={horse} title={useWords().entity("feedingBoard")} />
  </ScrollView>
);
