import { defineConfig } from "vitest/config";

const patient = { testTimeout: 180_000, hookTimeout: 60_000 };
const server = { ...patient, include: ["apps/server/**/*.test.ts"] };

export default defineConfig({
  test: {
    projects: [
      {
        test: {
          ...patient,
          name: "rules",
          include: ["packages/**/*.test.ts"],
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
