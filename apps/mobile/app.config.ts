import { dirname, join } from "node:path";
import type { ExpoConfig } from "expo/config";
import { withAppDelegate } from "expo/config-plugins";
import english from "./assets/permissions/en.json";

const ROSE = "#C23C64";

// Notifee ships its Android library inside its package, which the workspace hoists.
const NOTIFEE_MAVEN = join(dirname(require.resolve("@notifee/react-native/package.json")), "android/libs");

/** Without it Android has no map, and the app draws the bare track. */
const androidGoogleMapsApiKey = process.env.EXPO_PUBLIC_ANDROID_MAPS_KEY;

const config: ExpoConfig = {
  name: "Equine Veterinary Clinic",
  slug: "equine-clinic",
  scheme: "equineclinic",
  version: "0.1.0",
  // Vite builds the web app.
  platforms: ["ios", "android"],
  icon: "./assets/icon.png",
  userInterfaceStyle: "light",
  ios: {
    supportsTablet: true,
    bundleIdentifier: "org.equineclinic.app",
    // Lets a newborn foal's checks ring through a Focus such as Sleep.
    entitlements: { "com.apple.developer.usernotifications.time-sensitive": true },
    // The plugins keep a text that is already here. English serves the languages that have no file of their own.
    infoPlist: { CFBundleAllowMixedLocalizations: true, ...english.ios },
  },
  android: {
    package: "org.equineclinic.app",
    // Clinical records must not be copied into the phone maker's cloud.
    allowBackup: false,
    adaptiveIcon: { foregroundImage: "./assets/icon-foreground.png", backgroundColor: ROSE },
    permissions: [
      // expo-task-manager's jobs and the reminders outlast a restart.
      "android.permission.RECEIVE_BOOT_COMPLETED",
      "android.permission.SCHEDULE_EXACT_ALARM",
      // Without it expo-sensors gives five samples a second, too few to tell a trot from a canter.
      "android.permission.HIGH_SAMPLING_RATE_SENSORS",
    ],
    // expo-sensors asks for it for the pedometer, which the app does not use.
    blockedPermissions: ["android.permission.ACTIVITY_RECOGNITION"],
  },
  locales: { es: "./assets/permissions/es.json", en: "./assets/permissions/en.json" },
  plugins: [
    ["expo-splash-screen", { image: "./assets/icon-foreground.png", imageWidth: 220, backgroundColor: ROSE }],
    ["expo-build-properties", { android: { extraMavenRepos: [NOTIFEE_MAVEN] } }],
    "expo-camera",
    "expo-font",
    "expo-image-picker",
    ["expo-location", { isIosBackgroundLocationEnabled: true, isAndroidForegroundServiceEnabled: true }],
    ["expo-secure-store", { faceIDPermission: false }],
    "expo-sensors",
    "expo-speech-recognition",
    "expo-sqlite",
    ["react-native-ble-plx", { neverForLocation: true }],
    ["react-native-maps", { androidGoogleMapsApiKey }],
  ],
};

const START_OF_APP = "return super.application(application, didFinishLaunchingWithOptions: launchOptions)";

/** What `allowBackup` does on Android. iOS has no setting for it, only a mark on the folder of the databases. */
const KEEP_OUT_OF_ICLOUD = `var stores = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
      .appendingPathComponent("SQLite", isDirectory: true)
    var storeValues = URLResourceValues()
    storeValues.isExcludedFromBackup = true
    try? FileManager.default.createDirectory(at: stores, withIntermediateDirectories: true)
    try? stores.setResourceValues(storeValues)
    `;

export default withAppDelegate(config, (project) => {
  const { modResults: source } = project;
  if (!source.contents.includes(KEEP_OUT_OF_ICLOUD))
    source.contents = source.contents.replace(START_OF_APP, KEEP_OUT_OF_ICLOUD + START_OF_APP);
  return project;
});
