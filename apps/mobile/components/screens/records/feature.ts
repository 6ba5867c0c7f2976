import type { Feature } from "@/types/feature";
import { lazyScreen } from "@/utils/route";

export const recordsFeature: Feature = {
  horseTabs: {
    dental: lazyScreen(async () => (await import("./dental/DentalTab")).DentalTab),
    body: lazyScreen(async () => (await import("./body/BodyTab")).BodyTab),
    lab: lazyScreen(async () => (await import("./lab/LabTab")).LabTab),
    imaging: lazyScreen(async () => (await import("./imaging/ImagingTab")).ImagingTab),
  },
  timeline: { vitalSigns: lazyScreen(async () => (await import("./examinations/VitalSignsRow")).VitalSignsRow) },
  horseActions: [
    {
      label: ["Constantes", "Vital signs"],
      icon: "heart-pulse",
      tint: "blush",
      to: (horseId) => ["VitalSigns", { horseId }],
    },
    {
      label: ["Examen general", "General examination"],
      icon: "clipboard-pulse-outline",
      tint: "ice",
      to: (horseId) => ["ExaminationForm", { horseId, kind: "generalExam" }],
    },
    {
      label: ["Examen de cojera", "Lameness examination"],
      icon: "horseshoe",
      tint: "ice",
      to: (horseId) => ["ExaminationForm", { horseId, kind: "lamenessExam" }],
    },
    {
      label: ["Examen precompra", "Pre-purchase examination"],
      icon: "clipboard-search-outline",
      tint: "ice",
      to: (horseId) => ["ExaminationForm", { horseId, kind: "prePurchaseExam" }],
    },
    {
      label: ["Resultado de laboratorio", "Lab result"],
      icon: "test-tube",
      tint: "lilac",
      to: (horseId) => ["LabForm", { horseId }],
    },
    {
      label: ["Exploración dental", "Dental examination"],
      icon: "tooth-outline",
      to: (horseId) => ["DentalForm", { horseId }],
    },
    { label: ["Lesión", "Injury"], icon: "horse", tint: "butter", to: (horseId) => ["MarkForm", { horseId }] },
    {
      label: ["Radiografía o ecografía", "X-ray or ultrasound"],
      icon: "radiology-box-outline",
      tint: "lilac",
      to: (horseId) => ["StudyForm", { horseId }],
    },
  ],
};
