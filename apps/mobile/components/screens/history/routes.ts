import type { HorseTabName } from "@/types/feature";
import { route } from "@/utils/route";

export const historyRoutes = {
  Horse: route<{ horseId: string; tab?: HorseTabName }>(
    "horses/:horseId",
    async () => (await import("./HorseScreen")).HorseScreen,
  ),
};
