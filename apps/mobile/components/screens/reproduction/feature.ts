import type { Feature } from "@/types/feature";
import { lazyScreen } from "@/utils/route";

export const reproductionFeature: Feature = {
  horseTabs: { reproduction: lazyScreen(async () => (await import("./BreedingTab")).BreedingTab) },
  timeline: { reproEvent: lazyScreen(async () => (await import("./mares/EventRow")).EventRow) },
  slots: {
    totals: lazyScreen(async () => (await import("./board/MaresAttention")).MaresTotal),
    urgent: lazyScreen(async () => (await import("./board/MaresAttention")).UrgentMares),
    attention: lazyScreen(async () => (await import("./board/MaresAttention")).MaresAttention),
    horseBadges: lazyScreen(async () => (await import("./mares/MareBadge")).MareBadge),
    visitHorse: lazyScreen(async () => (await import("./board/VisitStep")).VisitStep),
    background: lazyScreen(async () => (await import("./board/BreedingAlarms")).BreedingAlarms),
  },
};
