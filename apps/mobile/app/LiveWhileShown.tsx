import { ScreenQueries } from "@equine/sync/live/liveQuery";
import { type ReactNode, useLayoutEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import { ScreenQueriesContext } from "@/context/screenQueries";

const STYLES = StyleSheet.create({
  current: { flex: 1 },
  behind: { flex: 1, opacity: 0, pointerEvents: "none" },
});

/**
 * Pauses a screen's queries while another screen covers it. If the records changed meanwhile, the screen can be
 * neither seen nor tapped until it has caught up. It stays mounted, and so keeps what was typed and how far it scrolled.
 */
export const LiveWhileShown = ({ isShown, children }: { isShown: boolean; children: ReactNode }) => {
  const [queries] = useState(() => new ScreenQueries());
  const [isBehind, setBehind] = useState(false);

  // A layout effect runs before the screen is painted.
  useLayoutEffect(() => {
    if (!isShown) return;
    let isCurrent = true;
    const caughtUp = queries.show();
    setBehind(caughtUp !== undefined);
    void caughtUp?.then(() => isCurrent && setBehind(false));
    return () => {
      isCurrent = false;
      queries.hide();
    };
  }, [queries, isShown]);

  return (
    <View collapsable={false} style={isBehind ? STYLES.behind : STYLES.current}>
      <ScreenQueriesContext value={queries}>{children}</ScreenQueriesContext>
    </View>
  );
};
