import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    include: [
      "packages/*/src/**/*.test.ts",
      "apps/backend/src/tests/*.test.ts",
      "test/{contract,import,fake-backend,stored,sync}/*.test.ts",
      "bench/__tests__/*.test.ts",
    ],
    setupFiles: ["test/support/seed-property-tests.ts"],
    // Generous, because no test is about speed and some fill a database.
    testTimeout: 120_000,
    hookTimeout: 120_000,
    // Each backend holds up to ten connections, and PostgreSQL allows a hundred by default.
    maxWorkers: 4,
  },
});
