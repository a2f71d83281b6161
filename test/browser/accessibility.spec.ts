import { seriousViolations } from "./support/axe";
import { cutOffTexts, enlargeText, splitWords } from "./support/cut-off";
import { expect, test } from "./support/fixtures";
import { smallTargets } from "./support/small-targets";
import { untilStill } from "./support/stillness";
import * as tour from "./support/tour";
import { startTour } from "./support/tour/guide";

const SMALL = { width: 320, height: 640 };
const CHECKS = {
  axe: seriousViolations,
  "cut off": cutOffTexts,
  "split word": splitWords,
  "small target": smallTargets,
};

// Each stop leaves a picture, and a trace on top of that would double the time.
test.use({ trace: "off", contextOptions: { reducedMotion: "reduce" } });

for (const [title, language, textScale, options] of [
  ["English, light", "en", 1, { colorScheme: "light" }],
  [
    "Dutch, dark, 320 wide, large text",
    "nl",
    1.3,
    { colorScheme: "dark", locale: "nl-NL", viewport: SMALL },
  ],
]) {
  test.describe(() => {
    test.use(options);

    for (const [subject, walk] of Object.entries(tour)) {
      test(`${subject} is accessible in ${title}`, async ({ page, camera, problems }, info) => {
        test.slow();
        const findings = [];
        let stops = 0;

        async function look(name, landmark) {
          if (textScale > 1) await enlargeText(page, textScale).then(() => untilStill(page));
          await landmark.evaluateAll(([shown]) => shown?.scrollIntoView({ block: "nearest" }));
          await page.screenshot({
            animations: "disabled",
            path: info.outputPath(`${String(++stops).padStart(2, "0")}-${name}.png`),
          });
          for (const [kind, check] of Object.entries(CHECKS)) {
            findings.push(...(await check(page)).map((found) => `${name}, ${kind}: ${found}`));
          }
        }

        await walk(await startTour({ page, camera, problems }, language, look));
        expect(findings).toEqual([]);
      });
    }
  });
}
