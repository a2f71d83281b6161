import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    include: ["packages/*/src/**/*.test.ts", "bench/__tests__/*.test.ts"],
    setupFiles: ["test/support/seed-property-tests.ts"],
  },
});
