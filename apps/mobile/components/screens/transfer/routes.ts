import { holdersOf, writersOf } from "@/utils/access";
import { route } from "@/utils/route";

const vets = holdersOf("vet");

export const transferRoutes = {
  Import: route("import", async () => (await import("./ImportScreen")).ImportScreen, vets),
  Export: route("export", async () => (await import("./ExportScreen")).ExportScreen, vets),
  OpeningDebts: route(
    "billing/opening-debts",
    async () => (await import("./OpeningDebts")).OpeningDebtsScreen,
    writersOf("openingDebt"),
  ),
  MyDetails: route("account/details", async () => (await import("./MyDetailsScreen")).MyDetailsScreen),
  ClientData: route<{ clientId: string }>(
    "personal-data/:clientId",
    async () => (await import("./ClientDataScreen")).ClientDataScreen,
    vets,
  ),
};
