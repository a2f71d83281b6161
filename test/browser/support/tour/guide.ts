import { createRequire } from "node:module";
import type { Language } from "@kratje/schemas";
import { expect, type Locator, type Page } from "@playwright/test";
import type { TFunction } from "i18next";
import { createFakeBackend, type FakeBackend } from "../../../fake-backend/fake-backend";
import type { Collector } from "../collector";
import type { FakeCamera } from "../fake-camera";
import { openApp } from "../fixtures";
import { routeBackend } from "../route-backend";
import { untilStill, untilUncovered } from "../stillness";

interface Outset {
  page: Page;
  camera: FakeCamera;
  problems: string[];
}

/** What every part of the tour gets: a new phone, and a backend of its own. */
export interface Guide extends Outset {
  app: Collector;
  backend: FakeBackend;
  t: TFunction;
  /** A text stands for the button or the row of that name. */
  tap(...targets: (string | Locator)[]): Promise<void>;
  sheet(title: string): Locator;
  /** Waits for what tells this state from the one before, and has it looked at. */
  stop(name: string, landmark: string | Locator): Promise<void>;
  /** A stop at a sheet, which is then closed. */
  peek(name: string, landmark: string | Locator): Promise<void>;
  setOffline(offline: boolean): Promise<void>;
}

// The app's workspace is CommonJS to Node.
const { translatorFor } = createRequire(import.meta.url)("../../../../apps/mobile/src/locales");

export async function startTour(
  outset: Outset,
  language: Language,
  look: (name: string, landmark: Locator) => Promise<void>,
): Promise<Guide> {
  const { page } = outset;
  const backend = createFakeBackend();
  await routeBackend(page, backend);
  const app = await openApp(page, backend);
  await page.getByRole("searchbox").waitFor();

  const stop: Guide["stop"] = async (name, sought) => {
    const landmark = typeof sought === "string" ? app.text(sought).last() : sought;
    await expect(landmark, name).toBeVisible();
    await untilUncovered(landmark);
    await untilStill(page);
    await look(name, landmark);
  };

  return {
    ...outset,
    app,
    backend,
    stop,
    t: translatorFor(language).t,
    sheet: (name) => page.getByRole("dialog", { name, exact: true }),
    async tap(...targets) {
      for (const sought of targets) {
        const target = typeof sought === "string" ? app.button(sought).or(app.row(sought)) : sought;
        await target.waitFor();
        await untilUncovered(target);
        await target.tap();
      }
    },
    async peek(name, landmark) {
      await stop(name, landmark);
      await app.closeSheet();
    },
    setOffline(offline) {
      backend.switches.offline = offline;
      return page.context().setOffline(offline);
    },
  };
}
