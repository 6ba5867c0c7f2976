import { SUBSECTIONS } from "@/constants/subsections";
import type { Destination } from "@/hooks/useNavigate";
import type { Feature, Shortcut } from "@/types/feature";
import { settingsGroups } from "../clinic/settingsGroups";

/** The screens that lie inside a section, and so are neither in the settings nor under "+". */
const INSIDE_SECTIONS: Shortcut<Destination>[] = [
  ...Object.values(SUBSECTIONS).flatMap(({ links }): Shortcut<Destination>[] => links),
  { label: ["Prevención pendiente", "Preventive care due"], icon: "shield-alert-outline", to: ["DueProtocols"] },
];

/** Every screen that can be opened by its name alone, of those that the user gets. */
export const placesFor = (features: readonly Feature[], mayOpen: (screen: Destination[0]) => boolean) => [
  ...[...INSIDE_SECTIONS, ...features.flatMap(({ actions = [] }) => actions)].filter(({ to }) => mayOpen(to[0])),
  ...settingsGroups(features, mayOpen).flatMap(({ links }) => links),
];
