import { expect, test } from "./support/fixtures";

test("language and theme change at once, and stay after a restart", async ({ app, page }) => {
  await app.addBeer("Orval", { "ABV (%)": "6.2" });
  await app.addBatch(2, { "Price per bottle": "3.5", "Best before": "26/10/2038" });
  await page.goto("/settings");
  await app.radio("Dark").tap();
  await expect(app.radio("Dark")).toBeChecked();
  await app.radio("Nederlands").tap();
  await expect(app.heading("Instellingen")).toBeVisible();

  await page.goto("/");
  await expect(app.text("1 bier · 2 flessen")).toBeVisible();
  await app.row("Orval").tap();
  await expect(app.heading("Orval")).toHaveCSS("color", "rgb(226, 228, 224)");
  await expect(app.text("6,2%")).toBeVisible();
  await expect(app.row("330 ml")).toContainText(/€\s3,50.*Houdbaar tot 26 okt\.? 2038/);
});

test.describe("on a Flemish phone", () => {
  test.use({ locale: "nl-BE" });

  test("the app starts in Dutch", async ({ app }) => {
    await expect(app.tab("Voorraad 0")).toBeVisible();
  });
});

test("the CSV export keeps accents, and formulas and barcodes as text", async ({ app }) => {
  await app.stock("=1+1", 6, { Brewery: "Cuvée Brouwerij", Barcode: "083783000085" });
  const csv = await app.exportAs("CSV");
  expect(csv).toMatch(/^\uFEFFrecord,/);
  for (const cell of ["'=1+1", "Cuvée Brouwerij", "'0083783000085"]) expect(csv).toContain(cell);
});

test("a link to nothing says so, and leads home", async ({ app, page }) => {
  await page.goto("/beers/no-such-beer");
  await expect(app.heading("This isn't here")).toBeVisible();
  await app.tap("Go to your lists");
  await expect(app.tab("Stock 0")).toBeVisible();
});
