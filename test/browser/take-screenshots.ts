import { fileURLToPath } from "node:url";
import { test } from "./support/fixtures";
import { tourApp } from "./support/tour";

const FOR_THE_README = ["lists", "beer", "take-out", "overview", "trade-code"];

test.use({ deviceScaleFactor: 2 });

test("take the README's screenshots", ({ app, page, backend, camera }) => {
  test.slow();
  async function look(name: string): Promise<void> {
    const path = fileURLToPath(new URL(`../../docs/screenshots/${name}.png`, import.meta.url));
    if (FOR_THE_README.includes(name)) await page.screenshot({ path });
  }
  return tourApp({ app, backend, camera, language: "en", look });
});
