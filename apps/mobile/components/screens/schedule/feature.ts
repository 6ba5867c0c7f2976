import type { Feature } from "@/types/feature";

export const scheduleFeature: Feature = {
  actions: [{ label: ["Cita", "Appointment"], icon: "calendar-plus", tint: "powder", to: ["AppointmentForm", {}] }],
};
