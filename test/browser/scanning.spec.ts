import { expect, test } from "./support/fixtures";

const LEFFE = "5410228141785";

for (const [symbology, printed, key] of [
  ["ean13", LEFFE, LEFFE],
  ["ean8", "96385074", "96385074"],
  ["upca", "083783000085", "0083783000085"],
  ["upce", "01816927", "0018200001697"],
]) {
  test(`the camera reads ${symbology} into an empty form`, async ({ app, camera }) => {
    await camera.showBarcode(symbology, printed);
    await app.tap("Scan a bottle");
    await expect(app.field("Barcode")).toHaveValue(key);
    await expect(app.field("Name")).toHaveValue("");

    // The camera saw the code many times, and only one form may have opened.
    await app.tap("Back");
    await expect(app.tab("Stock 0")).toBeVisible();
  });
}

test("scanning a beer in Stock offers to take out or add, and makes no double", async ({
  app,
  camera,
}) => {
  await app.stock("Leffe Blond", 4, { Brewery: "Leffe", Barcode: LEFFE });
  await camera.showBarcode("ean13", LEFFE);
  await app.tap("Back", "Add a beer", "Scan");
  await expect(app.heading("4 in Stock")).toBeVisible();
  await expect(app.field("Brewery")).toHaveValue("Leffe");
  await app.tap("Take out", "Take out 1 bottle");
  await expect(app.stockTotal).toHaveText("3 bottles");

  await app.tap("Back", "Add a beer", "Scan", "Add bottles", "One more", "Add 2 bottles");
  await expect(app.stockTotal).toHaveText("5 bottles");
  await app.tap("Back");
  await expect(app.text("1 beer · 5 bottles")).toBeVisible();
});

test("scanning a Wish beer and adding bottles offers the move to Stock", async ({
  app,
  camera,
}) => {
  await app.addBeer("Leffe Blond", { Barcode: LEFFE, list: "Wish" });
  await camera.showBarcode("ean13", LEFFE);
  await app.tap("Back", "Add a beer", "Scan");
  await expect(app.heading("On your Wish list")).toBeVisible();
  await app.tap("Add bottles", "6", "Save", "Move to Stock");
  await expect(app.stockTotal).toHaveText("6 bottles");
  await app.tap("Back");
  await expect(app.tab("Wish 0")).toBeVisible();
});
