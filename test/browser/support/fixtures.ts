import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { test as base, expect } from "@playwright/test";
import { chromiumOptions } from "./chromium";
import { Collector } from "./collector";
import { fakeCamera, type FakeCamera } from "./fake-camera";
import { watchProblems } from "./watch-problems";

interface TestFixtures {
  /** The app, freshly installed and open on the lists. */
  app: Collector;
  camera: FakeCamera;
}

interface WorkerFixtures {
  cameraVideo: string;
}

export const test = base.extend<TestFixtures, WorkerFixtures>({
  cameraVideo: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from it.
    async ({}, use) => {
      const folder = await mkdtemp(join(tmpdir(), "kratje-camera-"));
      await use(join(folder, "camera.y4m"));
      await rm(folder, { recursive: true });
    },
    { scope: "worker" },
  ],
  launchOptions: [({ cameraVideo }, use) => use(chromiumOptions(cameraVideo)), { scope: "worker" }],
  context: async ({ context }, use) => {
    const problems = await watchProblems(context);
    await use(context);
    expect(problems, "uncaught errors and calls to other hosts").toEqual([]);
  },
  app: async ({ page }, use) => {
    await page.goto("/");
    await use(new Collector(page));
  },
  camera: ({ page, cameraVideo }, use) => use(fakeCamera(page, cameraVideo)),
});

export { expect };
