import type { WatchJolts } from "./types";

const GRAVITY = 9.80665;

export const watchJolts: WatchJolts = async (onJolt) => {
  const listener = ({ accelerationIncludingGravity: felt }: DeviceMotionEvent) => {
    // A computer with no sensor sends one event full of nulls.
    if (typeof felt?.x === "number")
      onJolt({ t: Date.now(), g: Math.hypot(felt.x, felt.y ?? 0, felt.z ?? 0) / GRAVITY });
  };
  addEventListener("devicemotion", listener);
  return () => removeEventListener("devicemotion", listener);
};
