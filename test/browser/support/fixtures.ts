import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { test as base, expect, type Page } from "@playwright/test";
import { type RealBackend, startRealBackend } from "../../support/real-backend";
import type { TestBackend } from "../../support/test-backend";
import { chromiumOptions } from "./chromium";
import { Collector } from "./collector";
import { fakeCamera, type FakeCamera } from "./fake-camera";
import { watchProblems } from "./watch-problems";

interface TestFixtures {
  /** The app, freshly installed and open on the lists. */
  app: Collector;
  /** The same on another phone. All phones' cameras see the same picture. */
  openPhone(): Promise<Collector>;
  camera: FakeCamera;
  /** Crashes and calls to other hosts. Any that are left in it at the end fail the test. */
  problems: string[];
}

interface WorkerFixtures {
  backend: RealBackend;
  cameraVideo: string;
}

const PROBLEMS = "uncaught errors and calls to other hosts";

export async function openApp(page: Page, backend: TestBackend): Promise<Collector> {
  await page.addInitScript((url) => {
    if (location.protocol === "http:") localStorage.setItem("kratje-api-url", url);
  }, backend.url);
  await page.goto("/");
  return new Collector(page, backend.codeFor);
}

export const test = base.extend<TestFixtures, WorkerFixtures>({
  backend: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from it.
    async ({}, use) => {
      const backend = await startRealBackend();
      await use(backend);
      await backend.stop();
    },
    { scope: "worker" },
  ],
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
  problems: [
    async ({ context }, use) => {
      const problems = await watchProblems(context);
      await use(problems);
      expect(problems, PROBLEMS).toEqual([]);
    },
    { auto: true },
  ],
  app: async ({ page, backend }, use) => use(await openApp(page, backend)),
  openPhone: async ({ browser, backend }, use) => {
    const phones: { page: Page; problems: string[] }[] = [];
    await use(async () => {
      const context = await browser.newContext({ permissions: ["camera"] });
      const phone = { problems: await watchProblems(context), page: await context.newPage() };
      phones.push(phone);
      return openApp(phone.page, backend);
    });
    for (const { page } of phones) await page.context().close();
    expect(
      phones.flatMap(({ problems }) => problems),
      PROBLEMS,
    ).toEqual([]);
  },
  camera: ({ page, cameraVideo }, use) => use(fakeCamera(page, cameraVideo)),
});

export { expect };
