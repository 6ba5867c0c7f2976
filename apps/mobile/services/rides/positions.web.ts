import { refuse } from "@equine/domain/common/refusal";
import { ignoring } from "@equine/sync/reporting";
import { addSamples, useJournal } from "./journal";
import type { Positions } from "./types";

let watch: number | undefined;
let awake: Promise<WakeLockSentinel | undefined> | undefined;

// A browser gives no positions to a page that is out of sight, so the screen is kept on. Hiding the page ends the lock.
function stayAwake() {
  if (!document.hidden)
    awake = navigator.wakeLock
      ?.request("screen")
      .catch(ignoring("A browser refuses when its battery is low, and the ride goes on."));
}

export const positions: Positions = {
  // A browser asks its user only once the watch starts, so a "no" can also come later.
  async askPermission() {
    const permission = await navigator.permissions?.query({ name: "geolocation" });
    if (!navigator.geolocation || permission?.state === "denied") refuse("permission_denied");
  },
  async start() {
    await positions.stop();
    watch = navigator.geolocation.watchPosition(
      ({ timestamp, coords: { latitude, longitude, speed, accuracy } }) =>
        void addSamples("fixes", [{ lat: latitude, lng: longitude, t: timestamp, speed, accuracy }]),
      ({ code, PERMISSION_DENIED }) => code === PERMISSION_DENIED && useJournal.setState({ isDenied: true }),
      { enableHighAccuracy: true, maximumAge: 0 },
    );
    stayAwake();
    document.addEventListener("visibilitychange", stayAwake);
  },
  async stop() {
    if (watch !== undefined) navigator.geolocation.clearWatch(watch);
    watch = undefined;
    document.removeEventListener("visibilitychange", stayAwake);
    void awake?.then((lock) => lock?.release());
  },
};
