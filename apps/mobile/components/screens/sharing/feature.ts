import type { Feature } from "@/types/feature";
import { lazyScreen } from "@/utils/route";

export const sharingFeature: Feature = {
  settings: [
    { label: ["Lector de chips", "Chip reader"], icon: "contactless-payment", to: ["ChipReader"] },
    { label: ["Suscripción", "Subscription"], icon: "card-account-details-outline", to: ["Subscription"] },
  ],
  actions: [{ label: ["Leer un chip", "Read a chip"], icon: "contactless-payment", to: ["ChipReader"] }],
  horseTabs: {
    feeding: lazyScreen(async () => (await import("./feeding/FeedingTab")).FeedingTab),
    routes: lazyScreen(async () => (await import("./rides/RoutesTab")).RoutesTab),
  },
  slots: {
    attention: lazyScreen(async () => (await import("./SharingAttention")).SharingAttention),
    background: lazyScreen(async () => (await import("./DeviceKeeper")).DeviceKeeper),
  },
};
