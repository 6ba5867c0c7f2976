import { ignoring } from "@equine/sync/reporting";
import { useEffect, useState } from "react";
import { FEATURES } from "./features";
import { ROUTES } from "./routes";
import { SECTIONS } from "./sections";

const QUIET_MS = 1000;

// Most starts end on Today, so its code loads while the store opens.
const todayLoaded = SECTIONS.Today.preload().catch(
  ignoring("The screen loads its code again, and shows and reports a second failure."),
);

function preloadScreens() {
  const parts = FEATURES.flatMap(({ horseTabs, timeline, slots }) =>
    [horseTabs, timeline, slots].flatMap((byName) => Object.values(byName ?? {})),
  );
  const screens = [...Object.values(SECTIONS), ...Object.values(ROUTES), ...parts];
  void Promise.allSettled(screens.map(({ preload }) => preload()));
}

/** False while the first screen has the processor to itself. Then the other screens load, so that no tap waits for code. */
export function useWarmUp(): boolean {
  const [isWarm, setWarm] = useState(false);
  useEffect(() => {
    const timer = todayLoaded.then(() => setTimeout(setWarm, QUIET_MS, true));
    return () => void timer.then(clearTimeout);
  }, []);
  useEffect(() => {
    if (isWarm) preloadScreens();
  }, [isWarm]);
  return isWarm;
}
