import { useLayoutEffect, useState } from "react";
import { Modal, ScrollView, useWindowDimensions } from "react-native";
import { TARGET } from "@/constants/theme";
import { DialogBackdrop } from "../layout/DialogBackdrop";
import { MenuRows } from "./MenuRows";
import type * as phone from "./OpenMenu";

const [WIDTH, MARGIN] = [288, 8];

/** In a browser a menu hangs from its button. It holds the focus, and Escape or a click outside closes it. */
export const OpenMenu: typeof phone.OpenMenu = ({ anchor, label, items, onChoose, onClose }) => {
  const { width, height } = useWindowDimensions();
  const [button, setButton] = useState<{ right: number; bottom: number }>();
  useLayoutEffect(() => setButton(anchor.current?.getBoundingClientRect()), [anchor, width, height]);
  if (!button) return <></>;
  const left = Math.max(MARGIN, Math.min(button.right, width - MARGIN) - WIDTH);
  const top = Math.max(MARGIN, Math.min(button.bottom, height - MARGIN - items.length * TARGET));
  return (
    <Modal transparent aria-label={label} onRequestClose={onClose}>
      <DialogBackdrop onClose={onClose} />
      <ScrollView
        className="absolute rounded-2xl border border-rule bg-white shadow-xl"
        style={{ left, top, width: WIDTH, maxHeight: height - top - MARGIN }}
      >
        <MenuRows label={label} items={items} onChoose={onChoose} />
      </ScrollView>
    </Modal>
  );
};
