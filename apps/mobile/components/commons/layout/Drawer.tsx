import { type ReactNode, useEffect, useLayoutEffect, useRef, useState } from "react";
import { View } from "react-native";
import { useKeys } from "@/hooks/useKeys";
import { useTexts } from "@/hooks/useWords";
import { moveFocusTo, rememberFocus, setOutOfReach } from "@/services/keyboard/keyboard";
import type { Placement } from "@/utils/layout";

const TEXTS = { detail: ["Detalle", "Detail"] } as const;

const PANEL = "w-[480px] max-w-full bg-ground shadow-xl web:outline-none web:motion-safe:animate-drawer";

interface DrawerProps {
  /** Anywhere else than in the drawer, the same views fill the page, so that a screen keeps its state when a tablet turns. */
  placement: Placement;
  /** Escape goes back one screen. */
  onBack(): void;
  /** A tap on the page behind closes the drawer. */
  onClose(): void;
  children: ReactNode;
}

/** A panel at the right edge, over the page. It takes the focus, and gives it back when it closes. */
export const Drawer = ({ placement, onBack, onClose, children }: DrawerProps) => {
  const t = useTexts(TEXTS);
  const panel = useRef<View>(null);
  const [restoreFocus] = useState(rememberFocus);
  const isOpen = placement === "drawer";

  useLayoutEffect(() => setOutOfReach(panel.current, placement === "behind"), [placement]);
  useEffect(() => {
    if (!isOpen) return;
    // After the drawer that lay over this one has given the focus back.
    const timer = setTimeout(() => moveFocusTo(panel.current));
    return () => clearTimeout(timer);
  }, [isOpen]);
  useEffect(() => restoreFocus, [restoreFocus]);
  useKeys(({ key, isInSheet }) => {
    if (!isOpen || isInSheet || key !== "Escape") return false;
    onBack();
    return true;
  });

  return (
    <View className="flex-1 flex-row justify-end overflow-hidden">
      {isOpen && (
        <View
          aria-hidden
          className="absolute inset-0 bg-ink/10"
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
        />
      )}
      <View
        ref={panel}
        {...(isOpen && { role: "dialog", "aria-label": t("detail"), tabIndex: -1 })}
        className={isOpen ? PANEL : "flex-1 bg-ground shadow-none"}
      >
        {children}
      </View>
    </View>
  );
};
