import { defineConfig } from "vitest/config";

export default defineConfig({
  // Compiling both bundles takes minutes on a small machine.
  test: { hookTimeout: 15 * 60_000 },
});
