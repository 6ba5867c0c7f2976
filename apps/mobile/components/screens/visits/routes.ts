import { holdersOf, readersOf, writersOf } from "@/utils/access";
import { route } from "@/utils/route";

export const visitsRoutes = {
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
  Twins: route("services/twice", async () => (await import("./TwinsScreen")).TwinsScreen, writersOf("serviceLine")),
  FirstVisit: route(
    "first-visit",
    async () => (await import("./FirstVisitScreen")).FirstVisitScreen,
    holdersOf("records"),
  ),
  Emergency: route(
    "emergency",
    async () => (await import("./EmergencyScreen")).EmergencyScreen,
    writersOf("vitalSigns"),
  ),
  Referral: route<{ horseId: string; visitId: string }>(
    "horses/:horseId/referral/:visitId",
    async () => (await import("./ReferralScreen")).ReferralScreen,
    writersOf("timelineEntry"),
  ),
};
