import { defineConfig } from "@playwright/test";
import { chromiumOptions, PHONE } from "./browser/support/chromium";

export default defineConfig({
  testDir: "browser",
  globalSetup: "./browser/support/global-setup.ts",
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 60_000,
  expect: { timeout: 10_000 },
  reporter: "list",
  use: {
    ...PHONE,
    // The global setup sets this before any worker reads this file.
    baseURL: process.env.KRATJE_APP_URL,
    launchOptions: chromiumOptions(),
    actionTimeout: 10_000,
    screenshot: "only-on-failure",
    trace: "retain-on-failure",
  },
});
