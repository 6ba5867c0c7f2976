import type * as phone from "./haptics";

/** In milliseconds, buzzing and resting in turn. */
const PATTERNS = { step: [8], scan: [40], saved: [15, 60, 15], refused: [60, 60, 60] };

/** Only Android's browsers vibrate, and they log an error if asked to before the page has been touched. */
export const haptic: typeof phone.haptic = (event) => {
  if ("vibrate" in navigator && navigator.userActivation?.hasBeenActive) navigator.vibrate(PATTERNS[event]);
};
