import { holdersOf } from "@/utils/access";
import { route } from "@/utils/route";

const vets = holdersOf("vet");

export const transferRoutes = {
  Import: route("import", async () => (await import("./ImportScreen")).ImportScreen, vets),
  Export: route("export", async () => (await import("./ExportScreen")).ExportScreen, vets),
  MyDetails: route("account/details", async () => (await import("./MyDetailsScreen")).MyDetailsScreen),
  ClientData: route<{ clientId: string }>(
    "personal-data/:clientId",
    async () => (await import("./ClientDataScreen")).ClientDataScreen,
    vets,
  ),
};
