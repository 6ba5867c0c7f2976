import type { Feature } from "@/types/feature";
import { lazyScreen } from "@/utils/route";

export const historyFeature: Feature = {
  horseTabs: {
    timeline: lazyScreen(async () => (await import("./TimelineTab")).TimelineTab),
  },
};
