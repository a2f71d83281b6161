import { beAnna } from "./demo-phones";
import type { Guide } from "./guide";

export async function overview(guide: Guide): Promise<void> {
  const { app, t, tap, stop } = guide;
  await beAnna(guide, "/overview");
  await app.group(t("overview.perMonth")).waitFor();
  await stop("overview", t("overview.litres"));
  await stop("charts", app.heading(t("overview.topRated")));
  await tap(app.group(t("overview.perMonth")).getByRole("button").nth(-2));
  const undo = app.button(new RegExp(`^${t("history.undoThis", { what: "" })}`)).first();
  await stop("month-history", undo);

  await tap(t("common.back"), app.tab(t("more.title")), t("history.title"), undo);
  await stop("undo-question", t("history.undoQuestion"));
  await tap(t("common.undo"));
  await stop("history", t("history.undone"));
}
