import { lines, workbook } from "../../../support/import-samples";
import { stallStorage } from "../stall-storage";
import type { Guide } from "./guide";

const UNTIDY = workbook({
  Kelder: [
    ["Name", "Brewery", "ABV", "Count", "Price", "Best before", "Bought at"],
    ["Bière de Mars", "Brasserie Noël", 6.5, 5, 4.25, "03/04/2033", "De Bierkoning"],
    ["Mørk Porter", "Søby Bryghus", 80, 4, "cheap"],
    ["Zomerwit", "De Molenaar", 5, "some"],
    ["", "De Molenaar", 7, 2],
    ["Kerstbok", "De Molenaar", 7.5, 6],
    ["Total", "", "", 17],
  ],
  Wensen: [
    ["Name", "Brewery"],
    ["Zwanze", "Cantillon"],
  ],
});

export async function importing({ app, page, t, tap, sheet, stop, peek }: Guide): Promise<void> {
  const another = t("importing.chooseAnother");
  await tap(t("lists.import"));
  await stop("import", t("importing.intro"));
  await app.chooseFile("cellar.xlsx", UNTIDY.slice(0, 200), t("importing.choose"));
  await stop("file-refused", t("fileFaults.damaged.title"));
  await app.chooseFile("numbers.csv", lines("abv,count", "6.5,4"), another);
  await stop("no-name-column", t("fileFaults.no_name_column.title"));

  await app.chooseFile("cellar.xlsx", UNTIDY, another);
  await stop("import-preview", t("importing.dayQuestion", { text: "03/04/2033" }));
  await tap(app.radio("2033").first(), t("importing.columns"));
  await stop("columns", app.row("Bought at"));
  await tap("Bought at");
  await peek("column-choice", sheet("Bought at"));
  const problems = app.group(t("importing.problems", { count: 4 }));
  await stop("row-problems", problems);
  await stop("import-choices", app.group(t("importing.silent")));
  await tap(app.group(t("importing.toAdd")).getByRole("button"));
  await peek("all-to-add", sheet(t("importing.toAdd")));

  const resume = await stallStorage(page);
  await tap(t("importing.confirm"));
  await stop("import-progress", t("importing.storingAdvice"));
  await resume();
  await stop("import-end", t("importing.imported"));
}
