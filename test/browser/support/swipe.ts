import type { Page } from "@playwright/test";

const STEPS = 12;
const FRAME_MS = 16;

/** Draws a finger across the middle of the screen. "left" brings in the page on the right. */
export async function swipe(page: Page, direction: "left" | "right"): Promise<void> {
  const { width, height } = await page.evaluate(() => ({ width: innerWidth, height: innerHeight }));
  const [from, to] = direction === "left" ? [0.85, 0.15] : [0.15, 0.85];
  const fingerAt = (step: number): { x: number; y: number }[] => [
    { x: width * (from + ((to - from) * step) / STEPS), y: height / 2 },
  ];

  // Playwright's own touchscreen can only tap.
  const input = await page.context().newCDPSession(page);
  await input.send("Input.dispatchTouchEvent", { type: "touchStart", touchPoints: fingerAt(0) });
  for (let step = 1; step <= STEPS; step++) {
    await input.send("Input.dispatchTouchEvent", {
      type: "touchMove",
      touchPoints: fingerAt(step),
    });
    await page.waitForTimeout(FRAME_MS);
  }
  await input.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
  await input.detach();
}
