import { holdersOf, writersOf } from "@/utils/access";
import { route } from "@/utils/route";
import type { AppointmentParams } from "./AppointmentFormScreen";

export const scheduleRoutes = {
  AppointmentForm: route<AppointmentParams>(
    "new-appointment",
    async () => (await import("./AppointmentFormScreen")).AppointmentFormScreen,
    writersOf("appointment"),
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
    holdersOf("settings"),
  ),
};
