import { AxeBuilder } from "@axe-core/playwright";
import type { Page } from "@playwright/test";

const TOP_SHEET = "[role=dialog]:not([aria-hidden=true])";

export async function seriousViolations(page: Page): Promise<string[]> {
  // Loading axe takes longer than running it, so a page loads it only once.
  const axeSource = (await page.evaluate(() => "axe" in window)) ? "/* loaded */" : undefined;
  // Axe would measure the contrast of what lies dimmed behind a sheet.
  const scope = (await page.locator(TOP_SHEET).count()) > 0 ? TOP_SHEET : "html";
  const { violations } = await new AxeBuilder({ page, axeSource })
    .include(scope)
    .setLegacyMode()
    .options({ resultTypes: ["violations"] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html }) => `${id}: ${html.replace(/ (class|style)=".*?"/g, "")}`),
    );
}
