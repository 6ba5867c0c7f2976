import { mayReadEntity } from "@equine/domain/engine/access";
import type { Phrase } from "@equine/domain/language/phrases";
import type { Viewer } from "@equine/domain/model/roles";
import { isEntityName } from "@equine/domain/registry/entities";
import type { IconName } from "@/components/commons/Icon";
import type { Feature, HorseTabName } from "@/types/feature";

/** In the order shown. A section is offered to those who may read the entity that it is about. */
const TABS: Record<HorseTabName, { label: Phrase; icon: IconName; about: string }> = {
  timeline: { label: ["Historial", "History"], icon: "history", about: "serviceLine" },
  treatments: { label: ["Tratamientos", "Treatments"], icon: "pill", about: "treatment" },
  dental: { label: ["Dental", "Dental"], icon: "tooth-outline", about: "dentalFinding" },
  body: { label: ["Lesiones", "Injuries"], icon: "horse", about: "bodyMark" },
  lab: { label: ["Analítica", "Lab"], icon: "test-tube", about: "labResult" },
  imaging: { label: ["Imagen", "Imaging"], icon: "radiology-box-outline", about: "imagingStudy" },
  reproduction: { label: ["Cría", "Breeding"], icon: "gender-male-female", about: "reproEvent" },
  protocols: { label: ["Prevención", "Preventive care"], icon: "shield-check-outline", about: "protocol" },
  feeding: { label: ["Ración", "Feed"], icon: "barley", about: "feedingBoard" },
  routes: { label: ["Rutas", "Rides"], icon: "map-marker-path", about: "route" },
};

export const horseTabsFor = (features: readonly Feature[], viewer: Viewer) =>
  (Object.keys(TABS) as HorseTabName[]).flatMap((name) => {
    const { about, ...look } = TABS[name];
    const part = features.map(({ horseTabs }) => horseTabs?.[name]).find(Boolean);
    return part && isEntityName(about) && mayReadEntity(viewer, about) ? [{ name, part, ...look }] : [];
  });

export type HorseTab = ReturnType<typeof horseTabsFor>[number];
