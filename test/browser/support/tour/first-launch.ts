import type { Guide } from "./guide";

export async function firstLaunch({ app, page, camera, t, tap, stop }: Guide): Promise<void> {
  const back = t("common.back");
  await stop("first-lists", app.heading(t("lists.empty")));
  await camera.deny();
  await tap(t("lists.scanBottle"));
  await stop("camera-denied", t("scan.denied"));
  await tap(back, app.tab(t("overview.title")));
  await stop("first-overview", t("overview.empty"));
  await tap(app.tab(t("trade.title")));
  await stop("account-needed", t("account.needed"));
  await tap(t("signIn.signUp"));
  await stop("sign-up", t("signIn.haveAccount"));

  await tap(back, app.tab(t("more.title")));
  await stop("more", t("history.summary"));
  await tap(t("history.title"));
  await stop("first-history", t("history.empty"));
  await tap(back, t("stockTake.title"));
  await stop("first-stock-take", t("stockTake.nothingHere"));
  await tap(back, t("settings.title"));
  await stop("guest-settings", t("account.benefit"));
  await tap(t("privacy.title"));
  await stop("privacy", t("privacy.intro"));

  await tap(back, back, app.tab(t("groups.title")));
  await stop("first-groups", t("groups.none"));
  await tap(t("groups.createFirst"), t("common.save"));
  await stop("group-name-missing", t("form.nameMissing"));
  await app.fill({ [t("groups.name")]: "Winter" });
  await tap(t("common.save"));
  await stop("empty-group", t("groups.empty"));
  await tap(t("groups.addBeers"));
  await stop("no-beers-to-add", t("groups.noBeers"));

  await page.goto("/nowhere");
  await stop("wrong-link", t("common.missing"));
}
