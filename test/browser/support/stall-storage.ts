import type { Page } from "@playwright/test";

/** Keeps all queries from SQLite's worker until the returned function is called. */
export async function stallStorage(page: Page): Promise<() => Promise<void>> {
  const resume = await page.evaluateHandle(() => {
    const { postMessage } = Worker.prototype;
    const held: (() => void)[] = [];
    Worker.prototype.postMessage = function (message) {
      held.push(() => this.postMessage(message));
    };
    return () => {
      Worker.prototype.postMessage = postMessage;
      for (const send of held) send();
    };
  });
  return () => resume.evaluate((call) => call());
}
