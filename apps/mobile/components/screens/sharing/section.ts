import { mayReadEntity } from "@equine/domain/engine/access";
import type { EntityName } from "@equine/domain/model/entities";
import { isFreeRole, type Viewer } from "@equine/domain/model/roles";
import { route } from "@/utils/route";
import { section } from "@/utils/section";

const guestsReading = (entity: EntityName) => (viewer: Viewer) =>
  isFreeRole(viewer.role) && mayReadEntity(viewer, entity);

/** The tabs of owners, grooms and riders. */
export const sharingSections = {
  Home: section(
    ["Caballos", "Horses"],
    "horse-variant",
    route("home", async () => (await import("./home/HomeScreen")).HomeScreen, guestsReading("horse")),
  ),
  Calendar: section(
    ["Calendario", "Calendar"],
    "calendar-month-outline",
    route("calendar", async () => (await import("./home/CalendarScreen")).CalendarScreen, guestsReading("appointment")),
  ),
  Feeding: section(
    ["Raciones", "Feeding"],
    "barley",
    route(
      "feeding",
      async () => (await import("./feeding/FeedingScreen")).FeedingScreen,
      guestsReading("feedingBoard"),
    ),
  ),
  Routes: section(
    ["Rutas", "Rides"],
    "map-marker-path",
    route("routes", async () => (await import("./rides/RoutesScreen")).RoutesScreen, guestsReading("route")),
  ),
};
