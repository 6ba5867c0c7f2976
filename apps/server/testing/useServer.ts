import { afterAll, beforeAll } from "vitest";
import { startTestServer } from "./server";

/** One server for a test file. Each test makes its own clinic on it. */
export function useServer(options) {
  const server = {};
  beforeAll(
    async () =>
      void Object.assign(server, await startTestServer(typeof options === "function" ? await options() : options)),
  );
  afterAll(() => server.stop());
  return server;
}
