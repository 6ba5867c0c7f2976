import { availableParallelism } from "node:os";
import { defineConfig } from "@playwright/test";

const LONG = /season-week\.spec/;
const PATIENCE = Number(process.env.E2E_PATIENCE ?? 15_000);

export default defineConfig({
  testDir: "e2e",
  // Tests start in this order. A long one started last would run on with the other worker idle.
  projects: [{ testMatch: LONG }, { testIgnore: LONG }],
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: Number(process.env.E2E_WORKERS ?? Math.min(Math.max(availableParallelism() - 1, 2), 4)),
  timeout: 120_000,
  expect: { timeout: PATIENCE },
  reporter: "list",
  use: {
    viewport: { width: 390, height: 844 },
    locale: "es-ES",
    timezoneId: "Europe/Madrid",
    actionTimeout: PATIENCE,
    screenshot: "only-on-failure",
    launchOptions: {
      executablePath: process.env.CHROME_PATH,
      args: [
        "--disable-quic",
        "--disable-background-networking",
        "--disable-component-update",
        "--disable-sync",
        // Each test has a new profile, so compiling the whole app ahead for its next start would be wasted.
        "--v8-cache-options=none",
      ],
    },
  },
});
