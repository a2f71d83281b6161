import { addDemoAccounts } from "@kratje/dev/demo/accounts";
import { TestDevice } from "../../../support/test-device";
import { pickUp } from "./demo-phones";
import type { Guide } from "./guide";

export async function profile(guide: Guide): Promise<void> {
  const { app, page, backend, t, tap, stop, setOffline } = guide;
  const reopen = () => tap(t("common.back"), t("profile.title"));
  await pickUp(guide, await TestDevice.signedIn(backend, "eva@kratje.test"), "/more");
  const neverAnswer = (): void => undefined;
  await page.route(`${backend.url}/wall`, neverAnswer, { times: 1 });
  await tap(t("profile.title"));
  await stop("loading", page.getByRole("progressbar").locator("svg"));
  await setOffline(true);
  await reopen();
  await stop("offline", t("sync.offlineAdvice"));
  backend.switches.refusal = "server_error";
  await setOffline(false);
  await stop("server-trouble", t("errors.server_error"));

  backend.switches.refusal = null;
  await page.reload();
  await stop("empty-wall", t("profile.emptyWallAdvice"));
  await addDemoAccounts(backend.services);
  await tap(app.toggle(t("profile.optIn")));
  await app.fill({ [t("profile.displayName")]: "Anna" });
  await tap(t("common.save"));
  await stop("name-taken", t("errors.name_taken"));
  await app.fill({ [t("profile.displayName")]: "Eva van de Kelder" });
  await tap(t("common.save"));
  await stop("wall-of-fame", app.group(t("profile.wall")));
}
