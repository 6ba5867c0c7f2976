import { route } from "@/utils/route";

export const syncRoutes = {
  Review: route("review", async () => (await import("./ReviewScreen")).ReviewScreen),
};
