import { holdersOf, readersOf, writersOf } from "@/utils/access";
import { route } from "@/utils/route";
import type { AppointmentParams } from "./AppointmentFormScreen";

const settlers = holdersOf("settings");
const priceSetters = holdersOf("settings", "billing");

export const scheduleRoutes = {
  AppointmentForm: route<AppointmentParams>(
    "new-appointment",
    async () => (await import("./AppointmentFormScreen")).AppointmentFormScreen,
    writersOf("appointment"),
  ),
  Visit: route<{ month: string; visitId: string }>(
    "visits/:month/:visitId",
    async () => (await import("./VisitScreen")).VisitScreen,
    readersOf("visit"),
  ),
  Service: route<{ horseId: string; visitId?: string; itemId?: string; lineId?: string }>(
    "horses/:horseId/service",
    async () => (await import("./ServiceScreen")).ServiceScreen,
    writersOf("serviceLine"),
  ),
  Yard: route<{ yardId: string }>(
    "yards/:yardId",
    async () => (await import("./YardScreen")).YardScreen,
    readersOf("yard"),
  ),
  Emergency: route(
    "emergency",
    async () => (await import("./EmergencyScreen")).EmergencyScreen,
    writersOf("vitalSigns"),
  ),
  VitalSigns: route<{ horseId: string; visitId?: string; signsId?: string }>(
    "horses/:horseId/vital-signs",
    async () => (await import("./VitalSignsScreen")).VitalSignsScreen,
    writersOf("vitalSigns"),
  ),
  Referral: route<{ horseId: string; visitId: string }>(
    "horses/:horseId/referral/:visitId",
    async () => (await import("./ReferralScreen")).ReferralScreen,
    writersOf("timelineEntry"),
  ),
  DueProtocols: route(
    "protocols",
    async () => (await import("./protocols/DueScreen")).DueScreen,
    writersOf("protocol"),
  ),
  ProtocolApply: route<{ horseId?: string; yardId?: string }>(
    "protocols/apply",
    async () => (await import("./protocols/ApplyScreen")).ApplyScreen,
    writersOf("protocol"),
  ),
  Protocol: route<{ horseId: string; protocolId: string }>(
    "horses/:horseId/protocols/:protocolId",
    async () => (await import("./protocols/ProtocolScreen")).ProtocolScreen,
    writersOf("protocol"),
  ),
  ProtocolDefaults: route(
    "settings/protocols",
    async () => (await import("./protocols/DefaultsScreen")).DefaultsScreen,
    settlers,
  ),
  WorkingHours: route(
    "settings/hours",
    async () => (await import("../clinic/WorkingHoursScreen")).WorkingHoursScreen,
    settlers,
  ),
  Catalog: route(
    "settings/catalogue",
    async () => (await import("../clinic/CatalogScreen")).CatalogScreen,
    priceSetters,
  ),
  CatalogItem: route<{ itemId?: string }>(
    "settings/catalogue/item",
    async () => (await import("../clinic/CatalogItemScreen")).CatalogItemScreen,
    priceSetters,
  ),
  Reprice: route(
    "settings/catalogue/prices",
    async () => (await import("../clinic/RepriceScreen")).RepriceScreen,
    priceSetters,
  ),
};
