import type { Locator, Page } from "@playwright/test";

/** Resolves once nothing on the page has changed for a few frames. */
export function untilStill(page: Page): Promise<void> {
  return page.evaluate(async () => {
    let quietFrames = 0;
    const watcher = new MutationObserver(() => (quietFrames = 0));
    watcher.observe(document.body, { subtree: true, childList: true, attributes: true });
    while (quietFrames++ < 3) await new Promise(requestAnimationFrame);
    watcher.disconnect();
  });
}

/**
 * The app ignores taps for a moment after a sheet opens or closes. Axe can't judge contrast
 * through that shield, and Playwright would wait it out in steps of half a second.
 */
export function untilUncovered(target: Locator): Promise<void> {
  return target.evaluateAll(async ([element]) => {
    element?.scrollIntoView({ block: "nearest" });
    for (let frame = 0; element && frame < 30; frame++) {
      const { x, y, width, height } = element.getBoundingClientRect();
      if (element.contains(document.elementFromPoint(x + width / 2, y + height / 2))) return;
      await new Promise(requestAnimationFrame);
    }
  });
}
