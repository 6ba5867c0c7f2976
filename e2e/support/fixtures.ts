import { fileURLToPath } from "node:url";
import { test as base, expect } from "@playwright/test";
import { faultsOnServer } from "../../apps/server/testing/books";
import { startTestServer } from "../../apps/server/testing/server";
import { faultsInBrowser } from "./books";
import { Device } from "./device";
import { UNHURRIED } from "./pace";

export const TABLET = { viewport: { width: 1280, height: 800 } };

export const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
  server: async ({}, provide) => {
    const server = await startTestServer({ webRoot: fileURLToPath(new URL("../../dist/web", import.meta.url)) });
    await provide(server);
    const faults = await faultsOnServer(server).finally(server.stop);
    expect(faults, "the books on the server").toEqual([]);
  },

  /** Patterns of the errors that a journey causes on purpose. Each must occur. */
  // eslint-disable-next-line no-empty-pattern -- as above
  provoked: ({}, provide) => provide([]),

  /** `newDevice(user)` opens a separate browser profile, signed in if a user is given. None may report or log an error or call another host. */
  newDevice: async ({ browser, server, provoked }, provide) => {
    const contexts = [];
    const faults = [];
    await provide(async (user, options) => {
      const context = await browser.newContext({ baseURL: server.url, ...options });
      contexts.push(context);
      await context.addInitScript(UNHURRIED);
      context.on("weberror", (error) => faults.push(error.error().stack));
      context.on(
        "console",
        (message) =>
          message.type() === "error" &&
          !message.text().startsWith("Failed to load resource") &&
          faults.push(message.text()),
      );
      context.on(
        "request",
        (request) =>
          /^https?:/.test(request.url()) && !request.url().startsWith(server.url) && faults.push(request.url()),
      );
      const device = new Device(await context.newPage());
      await device.page.goto("/");
      if (user) await device.signIn(user);
      return device;
    });
    const held = await Promise.all(
      contexts.map((context) => faultsInBrowser(context, server.url).finally(() => context.close())),
    );
    expect(held.flat(), "the books on the devices").toEqual([]);
    expect(faults.filter((fault) => !provoked.some((pattern) => pattern.test(fault)))).toEqual([]);
    expect(provoked.filter((pattern) => !faults.some((fault) => pattern.test(fault)))).toEqual([]);
  },
});

export { expect };
