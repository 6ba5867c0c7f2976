import type { Destination } from "@/hooks/useNavigate";
import type { Feature, Shortcut } from "@/types/feature";
import { settingsGroups } from "../clinic/settingsGroups";

/** The screens that lie inside a section, and so are neither in the settings nor under "+". */
const INSIDE_SECTIONS: Shortcut<Destination>[] = [
  { label: ["Tesorería", "Cash flow"], icon: "chart-bar", to: ["CashFlow"] },
  { label: ["Remesas", "Direct debits"], icon: "bank-outline", to: ["Batches"] },
  { label: ["Gestoría", "Accountant"], icon: "folder-zip-outline", to: ["Accountant"] },
  { label: ["Recetas", "Prescriptions"], icon: "file-sign", to: ["Prescriptions"] },
  { label: ["Informes del botiquín", "Kit reports"], icon: "table", to: ["KitReport", {}] },
  { label: ["Semen y embriones", "Semen and embryos"], icon: "snowflake", to: ["Tank"] },
  { label: ["Temporada de cría", "Breeding season"], icon: "chart-bar", to: ["SeasonFigures"] },
  { label: ["Prevención pendiente", "Preventive care due"], icon: "shield-alert-outline", to: ["DueProtocols"] },
];

/** Every screen that can be opened by its name alone, of those that the user gets. */
export const placesFor = (features: readonly Feature[], mayOpen: (screen: Destination[0]) => boolean) => [
  ...[...INSIDE_SECTIONS, ...features.flatMap(({ actions = [] }) => actions)].filter(({ to }) => mayOpen(to[0])),
  ...settingsGroups(features, mayOpen).flatMap(({ links }) => links),
];
