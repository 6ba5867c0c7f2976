import { sortBy } from "@equine/domain/common/lists";
import { mayReadEntity } from "@equine/domain/engine/access";
import type { Phrase } from "@equine/domain/language/phrases";
import type { EntityName, Stored } from "@equine/domain/model/entities";
import type { Viewer } from "@equine/domain/model/roles";
import type { Feature, HorseTabName } from "@/types/feature";

/** In the order shown. A section is offered to those who may read the entity that it is about. */
const TABS: Record<HorseTabName, { label: Phrase; about: EntityName }> = {
  timeline: { label: ["Historial", "History"], about: "serviceLine" },
  treatments: { label: ["Tratamientos", "Treatments"], about: "treatment" },
  lab: { label: ["Analítica", "Lab"], about: "labResult" },
  imaging: { label: ["Imagen", "Imaging"], about: "imagingStudy" },
  dental: { label: ["Dental", "Dental"], about: "dentalFinding" },
  body: { label: ["Lesiones", "Injuries"], about: "bodyMark" },
  protocols: { label: ["Prevención", "Preventive care"], about: "protocol" },
  reproduction: { label: ["Cría", "Breeding"], about: "reproEvent" },
  feeding: { label: ["Ración", "Feed"], about: "feedingBoard" },
  routes: { label: ["Rutas", "Rides"], about: "route" },
};

/** Breeding comes second for any horse that may be a mare, so that it stays in view on a phone and a scan is two taps away. */
export function horseTabsFor(features: readonly Feature[], viewer: Viewer, horse?: Stored<"horse">) {
  const leading: HorseTabName[] = (horse?.sex ?? "mare") === "mare" ? ["timeline", "reproduction"] : [];
  const names = sortBy(Object.keys(TABS) as HorseTabName[], (name) => Number(!leading.includes(name)));
  return names.flatMap((name) => {
    const { about, label } = TABS[name];
    const part = features.map(({ horseTabs }) => horseTabs?.[name]).find(Boolean);
    return part && mayReadEntity(viewer, about) ? [{ name, part, label }] : [];
  });
}
