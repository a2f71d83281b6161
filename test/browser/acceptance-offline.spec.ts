import { expect, test } from "./support/fixtures";
import { swipe } from "./support/swipe";

test("check 1: a fresh install, offline, keeps a beer with 6 bottles in Stock", async ({
  app,
  page,
  context,
}) => {
  await expect(app.heading("Nothing here yet. Scan a bottle to start.")).toBeVisible();
  await page.waitForLoadState("networkidle");
  await context.setOffline(true);

  await app.addBeer("Test Tripel");
  await app.addBatch(6, { "Size (ml)": "330", place: "Fridge" });
  await expect(page.getByRole("group", { name: "Fridge" })).toContainText("330 ml");
  await app.tap("Back");
  await expect(app.row("Test Tripel")).toHaveAccessibleName(/6 bottles/);

  await context.setOffline(false);
  await page.reload();
  await expect(app.tab("Stock 1")).toHaveAttribute("aria-selected", "true");
  await expect(app.row("Test Tripel")).toHaveAccessibleName(/6 bottles/);
});

test("check 2: taking out 2 of 6 leaves 4 and one consumption", async ({ app }) => {
  await app.stock("Test Tripel", 6);
  await app.tap("Take out", "One more", "Take out 2 bottles");
  await expect(app.stockTotal).toHaveText("4 bottles");

  expect(JSON.parse(await app.exportAs("JSON"))).toMatchObject({
    batches: [{ count: 4 }],
    consumptions: [{ quantity: 2, deleted: false }],
  });
});

test("check 3: the last bottle takes the beer to Done", async ({ app, page }) => {
  await app.stock("Test Tripel", 1);
  await app.tap("Take out", "Take out 1 bottle");
  await expect(app.heading("Move to Done?")).toBeVisible();
  await app.tap("Move to Done", "Back");
  await expect(app.tab("Stock 0")).toBeVisible();

  await swipe(page, "left");
  await expect(app.tab("Wish 0")).toHaveAttribute("aria-selected", "true");
  await swipe(page, "left");
  await expect(app.tab("Done 1")).toHaveAttribute("aria-selected", "true");
  await expect(app.row("Test Tripel")).toBeInViewport({ ratio: 0.9 });
  await expect(app.row("Test Tripel")).not.toHaveAccessibleName(/bottle/);
});

test("check 4: searching from Stock finds a Wish beer, with a blue chip", async ({ app }) => {
  for (const [name, list] of [
    ["Orval", "Stock"],
    ["Westvleteren 12", "Wish"],
    ["Duvel", "Done"],
  ]) {
    await app.addBeer(name, { list });
    await app.tap("Back");
  }
  await expect(app.tab("Stock 1")).toHaveAttribute("aria-selected", "true");

  await app.search("vlete");
  const chip = app.row("Westvleteren 12").getByRole("img", { name: "Wish" });
  await expect(chip).toHaveCSS("background-color", "rgb(227, 239, 252)");
  await expect(chip.getByText("Wish")).toHaveCSS("color", "rgb(20, 80, 143)");
  await expect(app.row("Orval")).toBeHidden();

  await app.search("WESTVLETREN");
  await expect(app.text("1 beer with a similar spelling")).toBeVisible();
});

test("check 5: a denied camera is explained, with Settings and a barcode field", async ({
  app,
  camera,
}) => {
  await camera.deny();
  await app.tap("Add a beer", "Scan");
  await expect(app.heading("Kratje needs the camera to scan")).toBeVisible();
  await expect(app.button("Open Settings")).toBeVisible();

  await app.fill({ "Or type the barcode": "083783000086" });
  await app.tap("Look up");
  await expect(app.text("One of these digits is wrong")).toBeVisible();
  await app.fill({ "Or type the barcode": "0 83783 00008 5" });
  await app.tap("Look up");
  await expect(app.field("Barcode")).toHaveValue("0083783000085");
});
