import type { Feature } from "@/types/feature";
import { lazyScreen } from "@/utils/route";

export const recordsFeature: Feature = {
  horseTabs: {
    timeline: lazyScreen(async () => (await import("./TimelineTab")).TimelineTab),
  },
};
