import { useEffect, useState } from "react";
import { rememberFocus } from "@/services/keyboard/keyboard";
import { Modal, View } from "react-native";
import { useIsWide } from "@/hooks/useIsWide";
import { DialogBackdrop } from "./DialogBackdrop";
import type * as phone from "./Sheet";
import { SheetBody, type SheetProps } from "./SheetBody";

export const SheetHost: typeof phone.SheetHost = ({ children }) => <>{children}</>;

/** A real dialog, which the phones' sheet is not in a browser: it holds the focus, and Escape closes it. */
export const Sheet: typeof phone.Sheet = (props: SheetProps) => {
  const isWide = useIsWide();
  // The modal gives the focus back by itself, but not when a field in it took the focus first.
  const [restoreFocus] = useState(rememberFocus);
  useEffect(() => restoreFocus, [restoreFocus]);
  return (
    <Modal transparent aria-label={props.title} onRequestClose={props.onClose}>
      <View className={`flex-1 items-center ${isWide ? "justify-center" : "justify-end"}`}>
        <DialogBackdrop className="bg-black/40" onClose={props.onClose} />
        <View
          className={`max-h-[88%] w-full max-w-[520px] overflow-hidden bg-ground pt-1 ${isWide ? "rounded-3xl" : "rounded-t-3xl"} ${props.tall ? "h-[88%]" : ""}`}
        >
          <SheetBody {...props} />
        </View>
      </View>
    </Modal>
  );
};
