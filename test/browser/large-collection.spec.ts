import { makeCollection } from "@kratje/bench/collection";
import { expect, test } from "./support/fixtures";
import { seedCollection } from "./support/seed-collection";

test("a large collection scrolls to its last row, and search finds a late beer", async ({
  app,
  page,
}) => {
  const collection = makeCollection(3000, 1);
  const stock = collection.beers.filter(({ list }) => list === "stock");
  const done = collection.beers.filter(({ list }) => list === "done");
  stock[0].name = "Zzz Nightcap";
  done[0].name = "Zzz Last Orders";
  await seedCollection(page, collection);

  await expect(app.tab("Stock")).toHaveText(`Stock ${stock.length.toLocaleString("en")}`);
  await expect(app.row("Zzz Nightcap")).toHaveCount(0);

  await page.mouse.move(150, 400);
  // The list grows as its beers are read and its rows measured.
  await expect(async () => {
    await page.mouse.wheel(0, 200_000);
    await expect(app.row("Zzz Nightcap")).toBeInViewport({ ratio: 1, timeout: 500 });
  }).toPass();
  expect(await page.getByRole("button").count(), "rows drawn").toBeLessThan(100);

  await app.search("zzz last orders");
  await expect(app.text("1 beer found")).toBeVisible();
  await app.row("Zzz Last Orders").tap();
  await expect(app.heading("Zzz Last Orders")).toBeVisible();
});

test("a list keeps its place and draws few rows after a visit to a beer", async ({ app, page }) => {
  const listing = await seedCollection(page, makeCollection(3000, 1));
  const { name } = listing.filter(({ list }) => list === "stock")[30];
  const drawn = page.getByRole("button", { includeHidden: true });

  await page.mouse.move(150, 400);
  await expect(async () => {
    await page.mouse.wheel(0, 400);
    await expect(app.row(name)).toBeInViewport({ ratio: 1, timeout: 500 });
  }).toPass({ intervals: [0] });

  for (let visit = 0; visit < 3; visit++) {
    await app.row(name).tap();
    await app.tap("Add batch", "Save");
    await expect(app.button("Save")).toBeHidden();
    await page.goBack();
    await expect(app.row(name)).toBeInViewport();
    expect(await drawn.count(), "rows drawn").toBeLessThan(200);
  }
});
