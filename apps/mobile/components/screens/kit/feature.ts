import type { Feature } from "@/types/feature";
import { lazyScreen } from "@/utils/route";

export const kitFeature: Feature = {
  settings: [
    {
      label: ["Mis datos para recetas", "My prescribing details"],
      icon: "card-account-details-outline",
      to: ["Prescriber"],
    },
  ],
  actions: [
    {
      label: ["Escanear medicamento", "Scan a pack"],
      icon: "data-matrix-scan",
      tint: "mint",
      to: ["ScanMedicine", {}],
    },
  ],
  horseActions: [
    {
      label: ["Administrar", "Give a medicine"],
      icon: "needle",
      tint: "mint",
      to: (horseId) => ["GiveMedicine", { horseId }],
    },
    { label: ["Recetar", "Prescribe"], icon: "file-sign", tint: "lilac", to: (horseId) => ["Prescribe", { horseId }] },
  ],
  horseTabs: { treatments: lazyScreen(async () => (await import("./giving/TreatmentsTab")).TreatmentsTab) },
  timeline: { prescription: lazyScreen(async () => (await import("./prescriptions/PrescriptionRow")).PrescriptionRow) },
  slots: {
    horseBadges: lazyScreen(async () => (await import("./giving/WaitPills")).HorseWaitPills),
    attention: lazyScreen(async () => (await import("./KitAttention")).KitAttention),
  },
};
