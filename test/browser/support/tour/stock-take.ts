import { beAnna } from "./demo-phones";
import type { Guide } from "./guide";

export async function stockTake(guide: Guide): Promise<void> {
  const { app, page, t, tap, sheet, stop, peek } = guide;
  await beAnna(guide, "/stock-take");
  await stop("stock-take-start", t("stockTake.start", { count: 7 }));
  await tap(t("stockTake.start", { count: 7 }), page.getByRole("checkbox", { name: "Kriek" }));
  await tap(t("stockTake.review"));
  await peek("no-differences", t("stockTake.allRight"));
  await tap(t("stockTake.correct", { name: "Geuze Mariage Parfait" }));
  await stop("correction", sheet(t("stockTake.howMany")));
  await tap(t("form.fewer"), t("common.save"));
  await stop(
    "stock-take",
    page.getByRole("checkbox", { name: t("stockTake.expected", { count: 5 }) }),
  );
  await tap(t("stockTake.review"));
  await peek("differences", t("stockTake.difference", { expected: 5, counted: 4 }));
  await tap(t("stockTake.discard"));
  await peek("discard-stock-take", t("stockTake.discardEffect"));
  await tap(t("common.back"), app.tab(t("more.title")));
  await stop("paused", t("stockTake.paused", { spot: t("batch.places.stash") }));
}
