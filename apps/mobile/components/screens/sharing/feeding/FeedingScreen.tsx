import { Columns } from "@/components/commons/layout/Columns";
import { SectionScreen } from "@/components/commons/layout/SectionScreen";
import { useTexts } from "@/hooks/useWords";
import { NoHorses } from "../NoHorses";
import { useHorses } from "../useHorses";
import { BoardCard } from "./BoardCard";

const TEXTS = { title: ["Raciones", "Feeding"] } as const;

/** The whole yard's board. */
export const FeedingScreen = () => {
  const t = useTexts(TEXTS);
  const horses = useHorses()?.filter(({ status }) => status !== "dead");
  return (
    <SectionScreen title={t("title")}>
      {horses?.length === 0 && <NoHorses />}
      <Columns>
        {horses?.map((horse) => (
          <BoardCard key={horse.id} horse={horse} title={horse.name} />
        ))}
      </Columns>
    </SectionScreen>
  );
};
