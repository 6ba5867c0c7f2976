import type { Feature } from "@/types/feature";
import { lazyScreen } from "@/utils/route";

export const visitsFeature: Feature = {
  actions: [{ label: ["Urgencia", "Emergency"], icon: "alarm-light-outline", tint: "alarm-wash", to: ["Emergency"] }],
  slots: {
    firstSteps: lazyScreen(async () => (await import("./FirstStepsAttention")).FirstStepsAttention),
    attention: lazyScreen(async () => (await import("./TwinsAttention")).TwinsAttention),
  },
};
