import { beAnna } from "./demo-phones";
import type { Guide } from "./guide";

export async function beerPage(guide: Guide): Promise<void> {
  const { app, t, tap, sheet, stop, peek } = guide;
  const batchMenu = app.button(new RegExp(`^${t("batch.actionsFor", { batch: "" })}`)).first();
  await beAnna(guide);
  await tap("Orval");
  await stop("beer", app.heading("Orval"));
  await tap(t("takeOut.title"));
  await stop("take-out", sheet(t("takeOut.title")));
  await tap(t("takeOut.occasion"));
  await app.fill({ [t("batch.quantity")]: "40" });
  await peek("occasion", t("tasting.starAdvice"));

  await tap(t("common.moreActions"));
  await stop("beer-menu", sheet("Orval"));
  await tap(t("beer.moveToList"));
  await peek("list-choice", t("beer.batchesStay"));
  await tap(batchMenu);
  await stop("batch-menu", t("batch.delete"));
  await tap(t("addBottles.title"));
  await peek("add-bottles", sheet(t("addBottles.title")));
  await tap(batchMenu, t("batch.move"), app.radio(t("batch.places.fridge")), t("batch.moveNow"));
  await peek("move", t("errors.same_spot"));

  await tap(app.button(/Young and floral/));
  await peek("tasting", app.button(t("common.delete")));
  await tap(t("tasting.add"), t("common.save"));
  await peek("blank-tasting", t("tasting.blank"));
  await stop("beer-end", app.row(t("history.title")));
  await tap(t("groups.addTo"));
  await peek("group-choice", sheet(t("groups.addTo")));

  const name = "Saison Dupont";
  await tap(t("common.back"));
  await app.search(name);
  await tap(name, t("takeOut.title"), t("takeOut.confirm", { count: 1 }));
  await stop("move-to-done", t("beer.moveReason.done", { name }));
  await tap(t("beer.moveTo", { list: t("lists.name.done") }));
  await stop("undo-notice", t("takeOut.done", { count: 1 }));
  await tap(t("batch.add"), t("common.save"));
  await stop("move-to-stock", t("beer.moveReason.stock", { name }));
}
