import type { ListedBeer } from "@kratje/rules/listing";
import { CELLAR_SHEET } from "../../support/import-samples";
import type { Tour } from "./tour-online";

export async function emptyStops({ camera, open, stop }: Tour): Promise<void> {
  await camera.deny();
  for (const path of [
    "",
    "overview",
    "groups",
    "trade",
    "history",
    "scan",
    "settings",
    "privacy",
    "import",
    "nowhere",
  ]) {
    await open(`/${path}`);
    await stop(`first-${path || "lists"}`);
  }
}

export async function collectionStops(
  { app, t, open, stop }: Tour,
  beer: ListedBeer,
): Promise<void> {
  const peek = async (name: string, ...taps: (string | RegExp)[]): Promise<void> => {
    await app.tap(...taps);
    await stop(name);
    await app.closeSheet();
  };

  await stop("lists");
  await peek("add", t("lists.addBeer"));
  await peek("sort", t("sorting.ascending", { field: t("sorting.by.name") }));
  await app.tap(t("filters.title"));
  await stop("filter");
  await app.page.getByRole("checkbox", { name: t("batch.places.fridge") }).tap();
  await stop("filtered");
  await app.tap(t("lists.select"), t("lists.selectAll"));
  await stop("selection");
  await app.tap(t("lists.stopSelecting"), t("filters.clear"));
  await app.tab(t("lists.name.done")).tap();
  await stop("done");
  await app.search("br");
  await stop("search");

  await open(`/beers/${beer.id}`);
  await stop("beer");
  await peek("take-out", t("takeOut.title"));
  await peek("occasion", t("takeOut.title"), t("takeOut.occasion"));
  await peek("list-choice", t("common.moreActions"), t("beer.moveToList"));
  await app
    .button(new RegExp(`^${t("batch.actionsFor", { batch: "" })}`))
    .last()
    .tap();
  await peek("move", t("batch.move"));
  await peek("tasting", t("tasting.add"));
  await peek("group-choice", t("groups.addTo"));
  await stop("beer-end");
  await app.tap(t("batch.add"));
  await app.fill({ [t("batch.year")]: "1850" });
  await app.tap(t("common.save"), t("batch.moreDetails"));
  await stop("batch-form");

  await open("/beers/new");
  await app.fill({ [t("beer.name")]: beer.name, [t("beer.brewery")]: beer.brewery ?? "" });
  await stop("beer-form");
}

export async function dailyStops({ app, camera, t, open, stop }: Tour): Promise<void> {
  await open("/overview");
  await stop("overview");
  await app.group(t("overview.perMonth")).scrollIntoViewIfNeeded();
  await stop("charts");

  await app.tab(t("more.title")).tap();
  await stop("more");
  await app.row(t("history.title")).tap();
  await stop("history");
  await app.tap(t("common.back"));
  await app.row(t("stockTake.title")).tap();
  await stop("stock-take-start");
  await app.page.getByRole("button").last().tap();
  await app
    .button(new RegExp(t("stockTake.correct", { name: ".+" })))
    .first()
    .tap();
  await app.tap(t("form.fewer"), t("common.save"));
  await stop("stock-take");
  await app.tap(t("stockTake.review"));
  await stop("differences");

  await camera.showBarcode("ean13", "5410228141785");
  await open("/haul");
  await app.text(t("haul.unknown")).waitFor();
  await stop("haul");
  await app.tap(t("haul.review", { count: 1 }));
  await stop("tray");
  await app.row(t("haul.unknown")).tap();
  await stop("tray-item");

  await open("/import");
  await app.chooseFile("cellar.csv", CELLAR_SHEET, t("importing.choose"));
  await stop("import-preview");
}
