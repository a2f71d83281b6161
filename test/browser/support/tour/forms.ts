import type { Guide } from "./guide";

export async function forms({ app, t, tap, sheet, stop, peek }: Guide): Promise<void> {
  const label = { [t("beer.name")]: "Oude Geuze", [t("beer.brewery")]: "Brouwerij 3 Fonteinen" };
  await tap(t("lists.addManually"));
  await stop("beer-form", app.heading(t("beer.new")));
  await app.fill({ [t("beer.abv")]: "80", [t("beer.barcode")]: "5410228141786" });
  await tap(t("common.save"));
  await stop("beer-errors", t("form.barcode.check_digit"));
  await tap(t("common.back"));
  await peek("discard", t("form.discardText"));
  await app.fill({ ...label, [t("beer.abv")]: "6", [t("beer.barcode")]: "5410228141785" });
  await tap(t("common.save"));
  await stop("no-bottles", t("batch.none"));

  await tap(t("batch.add"));
  await stop("batch-form", app.heading(t("batch.new")));
  await tap(`${t("form.currency")}: EUR`);
  await peek("currency", sheet(t("form.currency")));
  const [year, day, price] = [t("batch.year"), t("batch.bestBefore"), t("batch.price")];
  await app.fill({ [day]: "14-9-2031" });
  await tap(t("form.openCalendar"));
  await stop("calendar", app.button(/september 2031/i));
  await tap(app.button(/september 2031/i));
  await peek("calendar-years", app.button("2032"));
  await app.fill({ [year]: "1850", [day]: "31-2-2031", [price]: "-1" });
  await tap(t("common.save"), t("batch.moreDetails"));
  await stop("batch-errors", t("form.price"));
  await app.fill({ [year]: "", [day]: "", [price]: "" });
  await stop("batch-details", app.field(t("batch.note")));
  await tap(t("common.save"));
  await tap(t("common.edit"));
  await stop("edit-beer", app.heading(t("beer.edit")));
  await tap(t("common.back"), "330 ml");
  await stop("edit-batch", app.heading(t("batch.edit")));
  await tap(t("common.back"));
  await app.stockTotal.waitFor();

  await tap(t("common.back"), t("lists.addBeer"), t("lists.addManually"));
  await app.fill(label);
  await stop("already-owned", t("beer.owned.stock", { count: 1 }));
}
