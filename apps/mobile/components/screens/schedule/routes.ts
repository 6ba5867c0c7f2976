import { readersOf, writersOf } from "@/utils/access";
import { route } from "@/utils/route";

export const scheduleRoutes = {
  AppointmentForm: route<{ horseId?: string; day?: string }>(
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
};
