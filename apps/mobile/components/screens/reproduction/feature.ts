import type { Feature } from "@/types/feature";
import { lazyScreen } from "@/utils/route";

export const reproductionFeature: Feature = {
  horseTabs: { reproduction: lazyScreen(async () => (await import("./BreedingTab")).BreedingTab) },
  timeline: { reproEvent: lazyScreen(async () => (await import("./mares/EventRow")).EventRow) },
  slots: {
    attention: lazyScreen(async () => (await import("./board/MaresAttention")).MaresAttention),
    horseBadges: lazyScreen(async () => (await import("./mares/MareBadge")).MareBadge),
    visitHorse: lazyScreen(async () => (await import("./board/VisitStep")).VisitStep),
    background: lazyScreen(async () => (await import("./board/BreedingAlarms")).BreedingAlarms),
  },
};
