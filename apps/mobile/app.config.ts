import type { ExpoConfig } from "expo/config";

const ROSE = "#C23C64";

const config: ExpoConfig = {
  name: "Equine Veterinary Clinic",
  slug: "equine-clinic",
  scheme: "equineclinic",
  version: "0.1.0",
  icon: "./assets/icon.png",
  userInterfaceStyle: "light",
  ios: {
    supportsTablet: true,
    bundleIdentifier: "org.equineclinic.app",
    infoPlist: { CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: "org.equineclinic.app",
    // Clinical records must not be copied into the phone maker's cloud.
    allowBackup: false,
    adaptiveIcon: { foregroundImage: "./assets/icon-foreground.png", backgroundColor: ROSE },
  },
  web: { output: "single", bundler: "metro" },
  locales: { es: "./assets/permissions/es.json", en: "./assets/permissions/en.json" },
  plugins: [
    ["expo-splash-screen", { image: "./assets/icon-foreground.png", imageWidth: 220, backgroundColor: ROSE }],
    "expo-font",
    "expo-image-picker",
    "expo-secure-store",
    "expo-sqlite",
  ],
};

export default config;
