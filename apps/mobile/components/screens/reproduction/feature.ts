import type { Feature } from "@/types/feature";
import { lazyScreen } from "@/utils/route";

export const reproductionFeature: Feature = {
  horseTabs: { reproduction: lazyScreen(async () => (await import("./BreedingTab")).BreedingTab) },
  timeline: { reproEvent: lazyScreen(async () => (await import("./EventRow")).EventRow) },
  slots: {
    attention: lazyScreen(async () => (await import("./UrgentMares")).UrgentMares),
    horseBadges: lazyScreen(async () => (await import("./MareBadge")).MareBadge),
    visitHorse: lazyScreen(async () => (await import("./VisitStep")).VisitStep),
    background: lazyScreen(async () => (await import("./BreedingAlarms")).BreedingAlarms),
  },
};
