import { expect, test } from "./support/fixtures";

async function doubleTap(page, button) {
  await button.tap({ trial: true });
  const { x, y, width, height } = await button.boundingBox();
  for (const pause of [120, 400]) {
    await page.touchscreen.tap(x + width * 0.9, y + height / 2);
    await page.waitForTimeout(pause);
  }
}

test("a double tap saves once", async ({ app, page }) => {
  await app.tap("Add manually");
  await app.fill({ Name: "Orval" });
  await doubleTap(page, app.button("Save"));
  await app.tap("Add batch", "6");
  await doubleTap(page, app.button("Save"));
  await app.tap("Take out");
  await app.button("Take out 1 bottle").dblclick();
  await expect(app.stockTotal).toHaveText("5 bottles");

  const { beers, batches, consumptions } = JSON.parse(await app.exportAs("JSON"));
  expect([beers.length, batches.length, consumptions.length]).toEqual([1, 1, 1]);
});

test("a batch takes values as people type them, and remembers place and currency", async ({
  app,
}) => {
  await app.addBeer("Oude Geuze", { "ABV (%)": "6,5" });
  await app.tap("Add batch", "Currency: EUR");
  await app.radio("GBP").tap();
  await app.radio("Stash").tap();
  await app.fill({ "Price per bottle": "1,42", "Best before": "10-2041" });
  await app.tap("Save", "Add batch");
  await expect(app.radio("Stash")).toBeChecked();
  await app.fill({ "Price per bottle": "1.42" });
  await app.tap("Save");
  await expect(app.stockTotal).toHaveText("2 bottles");

  const { beers, batches } = JSON.parse(await app.exportAs("JSON"));
  const usual = { price_cents: 142, currency: "GBP", place: "stash" };
  expect(beers).toMatchObject([{ abv: 6.5 }]);
  expect(batches).toMatchObject([{ ...usual, best_before: "2041-10-31" }, usual]);
});

test("the calendar fills the date field", async ({ app }) => {
  await app.addBeer("Orval");
  await app.tap("Add batch");
  await app.fill({ "Best before": "1-3-2031" });
  await app.tap("Open calendar", "March 2031", "2033", "Next", "14");
  await expect(app.field("Best before")).toHaveValue("14/04/2033");
});

test("a calendar over a sheet hides that sheet, and leaves what was typed", async ({ app }) => {
  await app.addBeer("Orval");
  await app.tap("Add tasting note");
  await app.fill({ "How was it?": "Dry", "Tasted on": "1-3-2024" });
  await app.tap("Open calendar");
  await expect(app.button("Save")).toBeHidden();
  await app.tap("14");
  await expect(app.field("Tasted on")).toHaveValue("14/03/2024");
  await expect(app.field("How was it?")).toHaveValue("Dry");
});

test("leaving a form asks before typed text is lost", async ({ app }) => {
  await app.tap("Add manually");
  await app.fill({ Name: "Half typed" });
  await app.tap("Back", "Keep editing");
  await expect(app.field("Name")).toHaveValue("Half typed");
  await app.tap("Back", "Discard");
  await expect(app.tab("Stock 0")).toBeVisible();
});

test("Undo takes back a take-out, a deleted batch and a deleted beer", async ({ app, page }) => {
  await app.stock("Orval", 1);
  await app.tap("Take out", "Take out 1 bottle", "Move to Done");
  await expect(app.row("330 ml")).toContainText("Empty");
  await app.tap("Undo");
  await expect(app.stockTotal).toHaveText("1 bottle");

  await app.tap("Actions for 330 ml", "Delete batch");
  await expect(app.stockTotal).toHaveText("0 bottles");
  await app.tap("Undo", "More actions", "Delete");
  await expect(app.tab("Stock 0")).toBeVisible();
  await app.tap("Undo");
  await expect(app.tab("Stock 1")).toBeVisible();
  await page.reload();
  await expect(app.row("Orval")).toHaveAccessibleName(/1 bottle/);
});
