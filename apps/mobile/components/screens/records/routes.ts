import type { HorseTabName } from "@/types/feature";
import { readersOf, writersOf } from "@/utils/access";
import { route } from "@/utils/route";
import { entryRoutes } from "./entryRoutes";

export const recordsRoutes = {
  Horse: route<{ horseId: string; tab?: HorseTabName }>(
    "horses/:horseId",
    async () => (await import("./HorseScreen")).HorseScreen,
  ),
  HorseForm: route<{ horseId?: string; clientId?: string; chipNo?: string }>(
    "horse-form",
    async () => (await import("./HorseFormScreen")).HorseFormScreen,
    writersOf("horse"),
  ),
  ...entryRoutes,
  Client: route<{ clientId: string }>(
    "clients/:clientId",
    async () => (await import("./ClientScreen")).ClientScreen,
    readersOf("client"),
  ),
  ClientForm: route<{ clientId?: string }>(
    "client-form",
    async () => (await import("./ClientFormScreen")).ClientFormScreen,
    writersOf("client"),
  ),
  YardForm: route<{ yardId?: string }>(
    "yard-form",
    async () => (await import("./YardFormScreen")).YardFormScreen,
    writersOf("yard"),
  ),
};
