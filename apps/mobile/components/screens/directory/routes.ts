import type { Stored } from "@equine/domain/model/entities";
import { holdersOf, readersOf, writersOf } from "@/utils/access";
import { route } from "@/utils/route";

export const directoryRoutes = {
  HorseForm: route<{ horseId?: string; clientId?: string; chipNo?: string }>(
    "horse-form",
    async () => (await import("./HorseFormScreen")).HorseFormScreen,
    writersOf("horse"),
  ),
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
  Yard: route<{ yardId: string }>(
    "yards/:yardId",
    async () => (await import("./YardScreen")).YardScreen,
    readersOf("yard"),
  ),
  Life: route<{ horseId: string }>(
    "horses/:horseId/life",
    async () => (await import("./life/LifeScreen")).LifeScreen,
    readersOf("ownershipShare"),
  ),
  LifeEventForm: route<{ horseId: string; kind: Stored<"lifeEvent">["kind"]; eventId?: string }>(
    "horses/:horseId/life/:kind",
    async () => (await import("./life/LifeEventFormScreen")).LifeEventFormScreen,
    writersOf("lifeEvent"),
  ),
  Merge: route<{ entity: "horse" | "client"; id: string }>(
    "merge/:entity/:id",
    async () => (await import("./life/MergeScreen")).MergeScreen,
    holdersOf("vet"),
  ),
};
