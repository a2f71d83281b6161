import { fixEntry } from "../../../support/products";
import { newUser } from "../../../support/user";
import { beAnna } from "./demo-phones";
import type { Guide } from "./guide";

export async function catalog(guide: Guide): Promise<void> {
  const { app, backend, t, tap, stop, peek, setOffline } = guide;
  await beAnna(guide, "/beers/new");
  await app.fill({ [t("beer.name")]: "Roch", [t("beer.brewery")]: "Bras" });
  await stop("suggestions", app.group(t("catalog.suggestions")));
  await tap("Rochefort 8");
  await app.fill({ [t("beer.style")]: "Dubbel" });
  const standing = app.text(t("catalog.says", { label: "Rochefort 8" }));
  await standing.waitFor();
  await tap(app.toggle(t("catalog.submit")));
  await stop("submit-to-catalog", app.toggle(t("catalog.submit")));

  const other = await newUser(backend);
  await fixEntry(other, await other.succeed("GET /catalog/5412858000081"), { abv: 9 });
  await setOffline(true);
  await tap(t("common.save"));
  await stop("submission-waits", t("catalog.waiting"));
  await setOffline(false);
  await stop("conflict", app.row(t("catalog.compare")));
  await tap(t("catalog.compare"));
  await peek("two-versions", t("catalog.which"));
}
