import type { Phrase } from "@equine/domain/language/phrases";
import type { IconName } from "@/components/commons/Icon";
import type { Route } from "./route";

export interface Section extends Route<undefined> {
  label: Phrase;
  icon: IconName;
  /** Left out of a phone's bottom bar, where the avatar leads to it. */
  railOnly?: true;
}

export const section = (label: Phrase, icon: IconName, screen: Route<undefined>): Section => ({
  label,
  icon,
  ...screen,
});
