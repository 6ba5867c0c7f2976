import { holdersOf, readersOf, writersOf } from "@/utils/access";
import { route } from "@/utils/route";

export const sharingRoutes = {
  FeedForm: route<{ horseId: string; meal?: string; feed?: string; amount?: string }>(
    "horses/:horseId/feed",
    async () => (await import("./feeding/FeedFormScreen")).FeedFormScreen,
    writersOf("feedingBoard"),
  ),
  RouteRecorder: route<{ horseId: string }>(
    "horses/:horseId/record-route",
    async () => (await import("./rides/RecorderScreen")).RecorderScreen,
    writersOf("route"),
  ),
  RouteForm: route<{ horseId: string }>(
    "horses/:horseId/route-form",
    async () => (await import("./rides/RouteFormScreen")).RouteFormScreen,
    writersOf("route"),
  ),
  Route: route<{ routeId: string }>(
    "routes/:routeId",
    async () => (await import("./rides/RouteScreen")).RouteScreen,
    readersOf("route"),
  ),
  ChipReader: route("chip-reader", async () => (await import("./chips/ReaderScreen")).ReaderScreen, holdersOf("staff")),
  ChipNotFound: route<{ chipNo: string }>(
    "chips/:chipNo",
    async () => (await import("./chips/ChipNotFoundScreen")).ChipNotFoundScreen,
    holdersOf("staff"),
  ),
  Subscription: route(
    "subscription",
    async () => (await import("./subscription/SubscriptionScreen")).SubscriptionScreen,
    holdersOf("vet"),
  ),
};
