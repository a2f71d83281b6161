import { beAnna } from "./demo-phones";
import type { Guide } from "./guide";

export async function lists(guide: Guide): Promise<void> {
  const { app, page, t, tap, sheet, stop, peek } = guide;
  await beAnna(guide);
  await stop("lists", app.row("Chimay Grande Réserve"));
  await tap(t("lists.addBeer"));
  await peek("add", sheet(t("lists.addBeer")));
  await tap(t("sorting.ascending", { field: t("sorting.by.name") }));
  await peek("sort", sheet(t("sorting.title")));

  await tap(t("filters.title"));
  await stop("filter", sheet(t("filters.title")));
  await app.search("zzz");
  await stop("no-such-filter", t("filters.noneFound"));
  await app.search("");
  await tap(page.getByRole("checkbox", { name: t("batch.places.fridge") }));
  await stop("filtered", t("filters.clear"));

  await tap(t("lists.select"), t("lists.selectAll"));
  await stop("selection", t("lists.selected", { count: 4 }));
  await tap(t("common.delete"));
  await peek("delete-beers", t("lists.deleteEffect"));
  await tap(t("lists.stopSelecting"), app.tab(t("lists.name.wish")));
  await stop("nothing-passes", app.heading(t("filters.nothing")));
  await tap(t("filters.clear"));
  await stop("wish", app.row("Fou' Foune"));
  await tap(app.tab(t("lists.name.done")));
  await stop("done", app.row("Taras Boulba"));

  await app.search("br");
  await stop("search", t("lists.found", { count: 14 }));
  await app.search("rochfort");
  await stop("near-spelling", t("lists.foundNear", { count: 1 }));
  await app.search("Zinnebir");
  await stop("no-matches", t("lists.addAsNew"));
}
