import type { Phrase } from "@equine/domain/language/phrases";
import type { EntityName, Stored } from "@equine/domain/model/entities";
import type { ReactNode } from "react";
import type { IconName } from "@/components/commons/Icon";
import type { Colour } from "@/constants/theme";
import type { Destination } from "@/hooks/useNavigate";
import type { LazyScreen } from "@/utils/route";

export type HorseTabName =
  | "timeline"
  | "treatments"
  | "dental"
  | "body"
  | "lab"
  | "imaging"
  | "reproduction"
  | "protocols"
  | "feeding"
  | "routes";

/** A section of a horse's record. It scrolls as one with `header`, so it puts that first in its own list or scroll view. */
export interface HorseTabProps {
  horse: Stored<"horse">;
  header: ReactNode;
  /** The user has asked for the search box, which a phone keeps in the menu. */
  isSearching?: boolean;
}

/** Offered only to those who get the screen that it leads to. */
export interface Shortcut<To> {
  label: Phrase;
  icon: IconName;
  tint?: Colour;
  to: To;
}

/** The parts that a subject draws inside other subjects' screens. */
export interface Slots {
  /** Rows under each horse of a booked or open visit. */
  visitHorse: { appointment: Stored<"appointment"> };
  /** Cards at the very top of Today, for what cannot wait until after the next stop. */
  urgent: object;
  /** Over Today's stops, for as long as a new clinic has something left to set up. */
  firstSteps: object;
  /** Tiles under Today's stops, each with one figure. */
  totals: object;
  /** Rows under those tiles, for work that could be forgotten. */
  attention: object;
  /** Pills in a horse's header. */
  horseBadges: { horse: Stored<"horse"> };
  /** Rows on the home of owners, grooms and riders. */
  home: object;
  /** Rows on a client's card. */
  client: { client: Stored<"client"> };
  /** Mounted for as long as a clinic is open, and draws nothing. */
  background: object;
}

/** What a subject adds to the shared screens, which therefore need not know every subject. */
export interface Feature {
  settings?: Shortcut<Destination>[];
  /** In the "+" sheet. */
  actions?: Shortcut<Destination>[];
  /** In a horse's "+" sheet, and in the main one after choosing the horse. */
  horseActions?: Shortcut<(horseId: string) => Destination>[];
  horseTabs?: Partial<Record<HorseTabName, LazyScreen<HorseTabProps>>>;
  /** The entities that it shows in a horse's timeline. They are in the horse's group and have an `at`. */
  timeline?: { [E in EntityName]?: LazyScreen<{ record: Stored<E> }> };
  slots?: { [Name in keyof Slots]?: LazyScreen<Slots[Name]> };
}
