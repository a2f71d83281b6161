import { AxeBuilder } from "@axe-core/playwright";
import { cutOffTexts, enlargeText } from "./support/cut-off";
import { expect, test } from "./support/fixtures";
import { tourApp } from "./support/tour";

const SMALL = { width: 320, height: 640 };

async function seriousViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ["violations"] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html }) => `${id}: ${html.replace(/ (class|style)=".*?"/g, "")}`),
    );
}

for (const [title, language, textScale, options] of [
  ["in English and light", "en", 1, { colorScheme: "light" }],
  [
    "in Dutch and dark, at 320 wide with large text",
    "nl",
    1.3,
    { colorScheme: "dark", locale: "nl-NL", viewport: SMALL },
  ],
]) {
  test.describe(() => {
    test.use(options);

    test(`every screen passes axe and has nothing cut off, ${title}`, async ({
      app,
      page,
      backend,
      camera,
    }, info) => {
      test.setTimeout(600_000);
      const findings = [];
      let stops = 0;
      async function look(name) {
        if (textScale > 1) await enlargeText(page, textScale);
        await page.screenshot({
          path: info.outputPath(`${String(++stops).padStart(2, "0")}-${name}.png`),
        });
        const cutOff = (await cutOffTexts(page)).map((text) => `cut off: ${text}`);
        findings.push(
          ...[...cutOff, ...(await seriousViolations(page))].map(
            (finding) => `${name}: ${finding}`,
          ),
        );
      }
      await tourApp({ app, backend, camera, language, look });
      expect(findings).toEqual([]);
    });
  });
}
