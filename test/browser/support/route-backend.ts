import type { Page } from "@playwright/test";
import type { FakeBackend } from "../../fake-backend/fake-backend";

/** Has the fake backend answer the page's calls to its address. */
export async function routeBackend(page: Page, backend: FakeBackend): Promise<void> {
  await page.route(`${backend.url}/**`, async (route, request) => {
    const call = { method: request.method(), headers: request.headers(), body: request.postData() };
    const answer = await backend.fetch(request.url(), call).catch(() => null);
    if (!answer) return route.abort();
    const { status, headers } = answer;
    return route.fulfill({
      status,
      headers: Object.fromEntries(headers),
      body: await answer.text(),
    });
  });
}
