import type { Feature } from "@/types/feature";

export const visitsFeature: Feature = {
  actions: [{ label: ["Urgencia", "Emergency"], icon: "alarm-light-outline", tint: "alarm-wash", to: ["Emergency"] }],
};
