import { deleteBeers } from "@kratje/client/edits/beers";
import { exportCsv } from "@kratje/rules/export/csv";
import { exportJson } from "@kratje/rules/export/json";
import { ANNA, phoneOf, pickUp } from "./demo-phones";
import type { Guide } from "./guide";

export async function restoring(guide: Guide): Promise<void> {
  const { app, t, tap, stop } = guide;
  const phone = await phoneOf(guide, ANNA);
  const collection = await phone.records();
  // The backup has deleted the wishes, and the phone the Done beers.
  const now = new Date().toISOString();
  const beers = collection.beers.map((beer) =>
    beer.list === "wish" ? { ...beer, deleted: true, updated_at: now } : beer,
  );
  const backup = exportJson({ ...collection, beers }, now);
  const finished = collection.beers.filter(({ list }) => list === "done").map(({ id }) => id);
  await phone.cellar.write((edit) => deleteBeers(edit, finished));
  await pickUp(guide, phone, "/import");

  await app.chooseFile("kratje.csv", await exportCsv(collection, "en"), t("importing.choose"));
  await stop("repeats", app.group(t("importing.repeats")));
  await app.chooseFile("kratje.json", backup, t("importing.chooseAnother"));
  await stop("restore-preview", t("importing.leaving", { count: 4 }));
  await tap(app.toggle(t("importing.bringBack")));
  // The button does nothing until the preview has caught up with the switch.
  await tap(app.button(t("importing.restore")).and(app.page.locator("[aria-busy=false]")));
  await stop("restore-end", t("importing.restored"));
}
