import { holdersOf, writersOf } from "@/utils/access";
import { route } from "@/utils/route";

const priceSetters = holdersOf("settings", "billing");

export const startRoutes = {
  CreateClinic: route("new-clinic", async () => (await import("./CreateClinicScreen")).CreateClinicScreen),
};

export const waitingRoutes = {
  Waiting: route("waiting", async () => (await import("./WaitingScreen")).WaitingScreen),
};

export const clinicSettingsRoutes = {
  ClinicDetails: route(
    "clinic",
    async () => (await import("./ClinicDetailsScreen")).ClinicDetailsScreen,
    writersOf("clinic"),
  ),
  WorkingHours: route(
    "settings/hours",
    async () => (await import("./WorkingHoursScreen")).WorkingHoursScreen,
    holdersOf("settings"),
  ),
  Catalog: route("settings/catalogue", async () => (await import("./CatalogScreen")).CatalogScreen, priceSetters),
  CatalogItem: route<{ itemId?: string }>(
    "settings/catalogue/item",
    async () => (await import("./CatalogItemScreen")).CatalogItemScreen,
    priceSetters,
  ),
  TierNames: route(
    "settings/catalogue/tiers",
    async () => (await import("./TierNamesScreen")).TierNamesScreen,
    holdersOf("settings"),
  ),
  Reprice: route(
    "settings/catalogue/prices",
    async () => (await import("./RepriceScreen")).RepriceScreen,
    priceSetters,
  ),
};
