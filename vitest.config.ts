import { availableParallelism } from "node:os";
import { defineConfig } from "vitest/config";

// No test mocks a module or changes a global, so a worker loads the code once for all its files.
const shared = { testTimeout: 180_000, hookTimeout: 60_000, isolate: false };
const server = { ...shared, include: ["apps/server/**/*.test.ts"] };

export default defineConfig({
  test: {
    // Vitest lets VITEST_MAX_WORKERS override this. Its own default would leave one of two cores idle.
    maxWorkers: availableParallelism(),
    projects: [
      {
        test: {
          ...shared,
          name: "rules",
          include: ["packages/**/*.test.ts", "scripts/*.test.js"],
          setupFiles: ["packages/domain/testing/seeded.ts"],
        },
      },
      { test: { ...server, name: "sqlite" } },
      ...(process.env.TEST_DATABASE_URL
        ? [{ test: { ...server, name: "postgres", env: { TEST_ON: "postgres" } } }]
        : []),
    ],
  },
});
