import type { RefObject } from "react";
import type { View } from "react-native";
import { Sheet } from "../layout/Sheet";
import { MenuRows, type MenuRowsProps } from "./MenuRows";

export interface OpenMenuProps extends MenuRowsProps {
  /** What opened it. */
  anchor: RefObject<View | null>;
  onClose(): void;
}

/** On a phone a menu rises from the bottom, under the thumb. */
export const OpenMenu = ({ label, items, onChoose, onClose }: OpenMenuProps) => (
  <Sheet title={label} onClose={onClose}>
    <MenuRows label={label} items={items} onChoose={onChoose} />
  </Sheet>
);
