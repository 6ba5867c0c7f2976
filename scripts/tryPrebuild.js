// Generates the iOS and Android projects in a scratch copy of the app, and checks the permissions that they declare.
import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { cpSync, existsSync, mkdirSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { fileURLToPath } from "node:url";

const root = fileURLToPath(new URL("..", import.meta.url));
const scratch = mkdtempSync(join(tmpdir(), "equine-prebuild-"));
const app = join(scratch, "app");
const ANDROID_PERMISSIONS = [
  "CAMERA",
  "RECORD_AUDIO",
  "ACCESS_FINE_LOCATION",
  "FOREGROUND_SERVICE_LOCATION",
  "BLUETOOTH_SCAN",
  "BLUETOOTH_CONNECT",
  "SCHEDULE_EXACT_ALARM",
  "HIGH_SAMPLING_RATE_SENSORS",
];

function generated(ending) {
  const path = readdirSync(app, { recursive: true }).find(
    (file) => /^(ios|android)/.test(file) && file.endsWith(ending),
  );
  assert.ok(path, `${ending} was not generated`);
  return readFileSync(join(app, path), "utf8");
}

try {
  // Prebuild rewrites package.json, so it does not run in the checkout.
  mkdirSync(app);
  for (const name of ["app.config.ts", "package.json", "assets"])
    cpSync(join(root, "apps/mobile", name), join(app, name), { recursive: true });
  symlinkSync(join(root, "node_modules"), join(scratch, "node_modules"));
  const nested = join(root, "apps/mobile/node_modules");
  if (existsSync(nested)) symlinkSync(nested, join(app, "node_modules"));
  execFileSync(process.execPath, [join(root, "node_modules/expo/bin/cli"), "prebuild", "--no-install"], {
    cwd: app,
    env: { ...process.env, CI: "1", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
    stdio: "inherit",
  });

  const plist = generated("/Info.plist");
  const keys = plist.match(/NS\w+UsageDescription/g);
  for (const language of ["es", "en"]) {
    const texts = generated(`${language}.lproj/InfoPlist.strings`);
    for (const key of keys) assert.ok(texts.includes(key), `${key} has no text in "${language}"`);
  }
  assert.match(plist, /<string>location<\/string>/, "iOS would stop recording a route once locked");
  assert.match(generated("/AppDelegate.swift"), /isExcludedFromBackup/, "iOS would copy the records to iCloud");
  const manifest = generated("src/main/AndroidManifest.xml");
  for (const name of ANDROID_PERMISSIONS) assert.ok(manifest.includes(`permission.${name}"`), `Android lacks ${name}`);
  assert.match(generated("gradle.properties"), /@notifee\/react-native\/android\/libs/);
  console.log(`${keys.length} iOS permission texts, each in Spanish and English`);
} finally {
  rmSync(scratch, { recursive: true, force: true });
}
