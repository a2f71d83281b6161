import { fileURLToPath } from "node:url";
import { test } from "./support/fixtures";
import { beerPage, lists, offering, overview } from "./support/tour";
import { startTour } from "./support/tour/guide";

const FOR_THE_README = ["lists", "beer", "take-out", "overview", "trade-code"];

test.use({ deviceScaleFactor: 2, contextOptions: { reducedMotion: "reduce" } });

for (const walk of [lists, beerPage, overview, offering]) {
  test(`take the README's screenshots of ${walk.name}`, async ({ page, camera, problems }) => {
    test.slow();
    async function look(name: string): Promise<void> {
      const path = fileURLToPath(new URL(`../../docs/screenshots/${name}.png`, import.meta.url));
      if (FOR_THE_README.includes(name)) await page.screenshot({ path, animations: "disabled" });
    }
    await walk(await startTour({ page, camera, problems }, "en", look));
  });
}
