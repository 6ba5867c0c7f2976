import { SectionScreen } from "@/components/commons/layout/SectionScreen";
import { useTexts } from "@/hooks/useWords";
import { NoHorses } from "../NoHorses";
import { useHorses } from "../useHorses";
import { RouteList } from "./RouteList";

const TEXTS = { title: ["Rutas", "Rides"] } as const;

export const RoutesScreen = () => {
  const t = useTexts(TEXTS);
  const horses = useHorses();
  return (
    <SectionScreen list title={t("title")}>
      {horses && (horses.length > 0 ? <RouteList horses={horses} /> : <NoHorses />)}
    </SectionScreen>
  );
};
