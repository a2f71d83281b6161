import { createRequire } from "node:module";
import { ANNAS_CELLAR } from "@kratje/dev/demo/anna";
import { buildCellar } from "@kratje/dev/demo/build-cellar";
import type { Language } from "@kratje/schemas";
import { newAddress } from "../../support/quick-sign-in";
import type { RealBackend } from "../../support/real-backend";
import type { Collector } from "./collector";
import type { FakeCamera } from "./fake-camera";
import { seedCollection } from "./seed-collection";
import { accountStops, type Tour } from "./tour-online";
import { collectionStops, dailyStops, emptyStops } from "./tour-offline";

interface Plan {
  app: Collector;
  backend: RealBackend;
  camera: FakeCamera;
  language: Language;
  /** Called on each screen and sheet, once it stands still. */
  look(name: string): Promise<void>;
}

// The app's workspace is CommonJS to Node.
const { translatorFor } = createRequire(import.meta.url)("../../../apps/mobile/src/locales");

const SETTLING_MS = 450;

/** Walks past every screen of the app, with a demo cellar, in either language. */
export async function tourApp({ look, language, ...plan }: Plan): Promise<void> {
  const { page } = plan.app;
  const stop = (name: string) => page.waitForTimeout(SETTLING_MS).then(() => look(name));
  const open = async (path: string): Promise<void> => {
    await page.goto(path);
    await page.getByRole("button").first().waitFor();
  };
  const tour: Tour = { ...plan, t: translatorFor(language).t, stop, open };

  await emptyStops(tour);
  const beers = await seedCollection(page, buildCellar(ANNAS_CELLAR, Date.now()), "save");
  const beer = beers.reduce((fullest, other) =>
    other.batches.length > fullest.batches.length ? other : fullest,
  );
  await collectionStops(tour, beer);
  await dailyStops(tour);
  await accountStops(tour, beer, newAddress());
}
