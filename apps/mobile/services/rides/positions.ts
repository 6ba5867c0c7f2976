import { refuse } from "@equine/domain/common/refusal";
import { ignoring } from "@equine/sync/reporting";
import * as Location from "expo-location";
import { defineTask } from "expo-task-manager";
import { COLOURS } from "@/constants/theme";
import { addSamples } from "./journal";
import type { Positions } from "./types";

const TASK = "record-route";

defineTask<{ locations?: Location.LocationObject[] } | null>(TASK, async ({ data }) => {
  const fixes = (data?.locations ?? []).map(({ timestamp, coords: { latitude, longitude, speed, accuracy } }) => ({
    lat: latitude,
    lng: longitude,
    t: timestamp,
    speed,
    accuracy,
  }));
  if (!(await addSamples("fixes", fixes))) await positions.stop();
});

// Started from the screen, the updates go on with the phone locked under the "while in use" permission alone.
export const positions: Positions = {
  async askPermission() {
    const { granted, android, ios } = await Location.requestForegroundPermissionsAsync();
    if (!granted) refuse("permission_denied");
    // An approximate location is off by kilometres, so every fix of the ride would be dropped.
    if (android?.accuracy === "coarse" || ios?.accuracy === "reduced") refuse("location_approximate");
    if (!(await Location.hasServicesEnabledAsync())) refuse("location_off");
  },
  start: ({ title, body }) =>
    Location.startLocationUpdatesAsync(TASK, {
      accuracy: Location.Accuracy.BestForNavigation,
      timeInterval: 1000,
      distanceInterval: 0,
      activityType: Location.ActivityType.Fitness,
      // iOS would not start again after a halt.
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: { notificationTitle: title, notificationBody: body, notificationColor: COLOURS.brand },
    }),
  stop: () => Location.stopLocationUpdatesAsync(TASK).catch(ignoring("It rejects when the task is not running.")),
};
