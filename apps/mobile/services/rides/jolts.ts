import { MOTION_SAMPLE_MS } from "@equine/domain/sharing/rides/motion";
import { Accelerometer } from "expo-sensors";
import type { WatchJolts } from "./types";

export const watchJolts: WatchJolts = async (onJolt) => {
  if (!(await Accelerometer.isAvailableAsync())) return () => undefined;
  Accelerometer.setUpdateInterval(MOTION_SAMPLE_MS);
  let bootedAt: number | undefined;
  // Samples reach JavaScript in bursts, so the rhythm is taken from the sensor's own clock, in seconds since boot.
  const subscription = Accelerometer.addListener(({ x, y, z, timestamp }) => {
    const implied = Date.now() - timestamp * 1000;
    // That clock stands still while the phone sleeps.
    if (bootedAt === undefined || Math.abs(implied - bootedAt) > 2000) bootedAt = implied;
    onJolt({ t: bootedAt + timestamp * 1000, g: Math.hypot(x, y, z) });
  });
  return () => subscription.remove();
};
