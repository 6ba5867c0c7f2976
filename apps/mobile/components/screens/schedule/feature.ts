import type { Feature } from "@/types/feature";
import { lazyScreen } from "@/utils/route";

export const scheduleFeature: Feature = {
  settings: [
    { label: ["Catálogo y precios", "Catalogue and prices"], icon: "tag-multiple-outline", to: ["Catalog"] },
    {
      label: ["Plazos de prevención", "Preventive care intervals"],
      icon: "shield-check-outline",
      to: ["ProtocolDefaults"],
    },
    { label: ["Horario de trabajo", "Working hours"], icon: "clock-outline", to: ["WorkingHours"] },
  ],
  actions: [
    { label: ["Cita", "Appointment"], icon: "calendar-plus", tint: "powder", to: ["AppointmentForm", {}] },
    { label: ["Prevención", "Preventive care"], icon: "shield-check-outline", tint: "mint", to: ["ProtocolApply", {}] },
  ],
  horseTabs: { protocols: lazyScreen(async () => (await import("./protocols/ProtocolsTab")).ProtocolsTab) },
  slots: {
    attention: lazyScreen(async () => (await import("./today/Attention")).Attention),
    background: lazyScreen(async () => (await import("./protocols/Planner")).Planner),
  },
};
