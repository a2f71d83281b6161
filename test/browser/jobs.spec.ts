import { addBatch } from "@kratje/client/edits/batches";
import { readCollection } from "@kratje/client/queries/records";
import { typedBarcodeKey } from "@kratje/rules/barcodes";
import { batchDetails, openTestCellar, stockBeer } from "../support/cellar-samples";
import { PHONE } from "./support/chromium";
import { expect, test } from "./support/fixtures";
import { seedCollection } from "./support/seed-collection";

/** From the phone's today, which may not be this machine's. Swedish writes dates as ISO does. */
const inDays = (days) => {
  const today = new Date().toLocaleDateString("sv", { timeZone: PHONE.timezoneId });
  return new Date(Date.parse(today) + days * 86_400_000).toISOString().slice(0, 10);
};

const CELLAR = [
  [
    { name: "Orval", abv: 6.2 },
    { place: "stash", year: 2021, price_cents: 350, currency: "EUR", best_before: "2036-05-01" },
  ],
  [
    { name: "Taras Boulba", abv: 4.5 },
    { place: "stash", count: 4, best_before: inDays(2) },
    { count: 2, size_ml: 750, best_before: inDays(200) },
    { count: 3, best_before: inDays(9) },
  ],
  [{ name: "Westmalle", abv: 9.5 }, { count: 1 }],
];

/** Returns a function that tells how many taps the page has had since it was last asked. */
async function startWith(page, beers) {
  const cellar = await openTestCellar();
  for (const [beer, first, ...others] of beers) {
    const { beerId } = await stockBeer(cellar, beer, first);
    for (const batch of others)
      await cellar.write((edit) => addBatch(edit, beerId, batchDetails(batch)));
  }
  let taps = 0;
  await page.exposeFunction("countTap", () => taps++);
  await page.addInitScript(() => addEventListener("touchstart", () => window.countTap(), true));
  await seedCollection(page, await cellar.read(readCollection));
  return () => [taps, (taps = 0)][0];
}

const rowTitles = (page) => page.getByRole("button", { name: /bottles?$/ });

test("job: unpack a haul of 24 known bottles with 24 scans and at most 5 taps", async ({
  app,
  page,
  camera,
}) => {
  test.slow();
  const codes = Array.from(
    { length: 230 },
    (_, n) => `5400000000${String(n).padStart(3, "0")}`,
  ).filter((code) => "key" in typedBarcodeKey(code));
  const taps = await startWith(
    page,
    codes.map((barcode, n) => [{ name: `Beer ${n}`, barcode }, { count: 1 }]),
  );
  await camera.showBarcode("ean13", codes[0]);
  await app.tap("Add a beer", /Unpack a haul/);

  // The first stays in view for a while, and its twin comes last.
  await expect(app.button("Review 1 bottle")).toBeVisible();
  await page.waitForTimeout(2500);
  for (const [n, code] of [...codes, codes[0]].entries()) {
    await camera.swapBarcode("ean13", code);
    await expect(app.button(new RegExp(`^Review ${n + 1} bottle`))).toBeVisible();
  }
  await app.tap("Review 24 bottles");
  await expect(app.heading("Your tray")).toBeVisible();
  await page.reload();
  await app.tap("Put 24 bottles in Stock");
  await expect(app.text("23 beers · 47 bottles")).toBeVisible();
  expect(taps()).toBe(4);
});

test("job: drink one in 2 taps, from the fridge batch that is due first", async ({ app, page }) => {
  const taps = await startWith(page, CELLAR);
  await app.tap("Take out Taras Boulba", "Take out 1 bottle");
  await expect(app.row("Taras Boulba")).toHaveAccessibleName(/8 bottles/);
  expect(taps()).toBe(2);

  await app.tap("Take out Orval", "Reason, rating, note", "2 stars");
  await app.radio("Poured out").tap();
  await app.fill({ "How was it?": "Flat" });
  await app.tap("Take out 1 bottle");
  await expect(app.row("Orval")).toHaveAccessibleName(/5 bottles/);
  expect(JSON.parse(await app.exportAs("JSON"))).toMatchObject({
    batches: [5, 4, 2, 2, 1].map((count) => ({ count })),
    consumptions: [{ reason: "drunk" }, { reason: "poured_out" }],
    tastings: [{ rating: 2, note: "Flat" }],
  });
});

test("job: pick tonight's beer, seeing the fridge in 2 taps", async ({ app, page }) => {
  const taps = await startWith(page, CELLAR);
  await app.tap("Filter");
  await page.getByRole("checkbox", { name: "Fridge" }).tap();
  await expect(app.text("2 beers · 6 bottles")).toBeVisible();
  await expect(app.row("Taras Boulba")).toHaveAccessibleName(/5 of 9 bottles/);
  expect(taps()).toBe(2);

  await app.tap(/Sorted by Name/);
  await app.radio("ABV").tap();
  const topOf = async (name) => (await app.row(name).boundingBox()).y;
  await expect(async () =>
    expect(await topOf("Westmalle")).toBeLessThan(await topOf("Taras Boulba")),
  ).toPass();
  await app.search("2021");
  await expect(app.heading("No beers match these filters")).toBeVisible();
  await app.tap("Clear filters");
  await expect(rowTitles(page)).toHaveText([/Orval/]);
});

test("job: chill two of six in 4 taps from the beer", async ({ app, page }) => {
  const taps = await startWith(page, CELLAR);
  await app.row("Orval").tap();
  await expect(app.stockTotal).toHaveText("6 bottles");
  taps();
  await app.tap(/^Actions for/, "Move bottles", "2", "Move");
  await expect(app.group("Fridge")).toContainText(/2021.*€3\.50.*1 May 2036.*2/);
  await expect(app.group("Stash").getByRole("img")).toHaveAccessibleName("4 bottles");
  await expect(app.stockTotal).toHaveText("6 bottles");
  expect(taps()).toBe(4);
});

test("job: count the stash with 1 tap for a right batch, pausing half-way", async ({
  app,
  page,
}) => {
  const taps = await startWith(page, CELLAR);
  await page.goto("/stock-take");
  await app.tap("Count 2 batches");
  await expect(app.text("0 of 2 counted")).toBeVisible();
  taps();
  await page.getByRole("checkbox", { name: "Orval" }).tap();
  await expect(app.text("1 of 2 counted")).toBeVisible();
  expect(taps()).toBe(1);

  await page.goto("/more");
  await app.row("Paused at Stash").tap();
  await app.tap("Correct Taras Boulba", "One fewer", "Save", "See differences");
  await expect(app.text("Expected 4, counted 3")).toBeVisible();
  await app.tap("Apply");
  await expect(app.text("Stock-take applied")).toBeVisible();
  expect(JSON.parse(await app.exportAs("JSON")).batches.map(({ count }) => count)).toEqual([
    6, 3, 2, 3, 1,
  ]);
});

test("job: mend a mistake from History, also one that went to Done", async ({ app, page }) => {
  const taps = await startWith(page, CELLAR);
  await app.tap(
    "Take out Westmalle",
    "Take out 1 bottle",
    "Move to Done",
    "Take out Orval",
    "Take out 1 bottle",
  );
  await expect(app.text("2 beers · 14 bottles")).toBeVisible();
  taps();
  await app.tab("More").tap();
  await app.row("History").tap();
  await app.tap("Undo: Took out 1 · Westmalle", "Undo");
  await expect(app.text("Undone")).toBeVisible();
  expect(taps()).toBe(4);
  await page.goto("/");
  await expect(app.text("3 beers · 15 bottles")).toBeVisible();
});

test("job: remember a beer with dated notes, and see the average on Done", async ({
  app,
  page,
}) => {
  const taps = await startWith(page, [[{ name: "Orval", list: "done" }, { count: 0 }]]);
  await app.tab("Done").tap();
  await app.row("Orval").tap();
  await app.tap("Add tasting note", "5 stars", "Save");
  await expect(app.group("Tasting notes").getByRole("img")).toHaveAccessibleName("5 out of 5");
  expect(taps()).toBe(5);

  await app.tap("Add tasting note", "4 stars");
  await app.fill({ "How was it?": "Still young", "Tasted on": "1-6-2025" });
  await app.tap("Save");
  await app.row("1 Jun 2025").tap();
  await app.tap("4 stars", "Save", "Back");
  await expect(app.row("Orval")).toHaveAccessibleName(/4.25 out of 5/);
});

test("job: tidy up many beers at once", async ({ app, page }) => {
  const taps = await startWith(page, CELLAR);
  await app.tap("Select beers");
  for (const name of ["Orval", "Westmalle"]) await page.getByRole("checkbox", { name }).tap();
  await app.tap("Move to list");
  await app.radio("Wish").tap();
  await expect(app.tab("Wish 2")).toBeVisible();
  expect(taps()).toBe(5);

  await app.tab("Wish").tap();
  await app.tap("Select beers", "Select all", "Add to group", "New group");
  await app.fill({ "Group name": "Trappists" });
  await app.tap("Save", "Select beers", "Select all", "Delete", "Delete");
  await expect(app.tab("Wish 0")).toBeVisible();
  await app.tap("Undo");
  await app.tab("Groups").tap();
  await expect(app.row("Trappists")).toContainText("2 beers");
});

test("the overview adds up, and a figure opens the beers behind it", async ({ app, page }) => {
  await startWith(page, CELLAR);
  await app.tap("Take out Orval", "Take out 1 bottle");
  await app.tab("Overview").tap();
  // 13 × 330 ml and 2 × 750 ml; five priced at 3.50.
  for (const figure of [
    "Bottles 15 3 beers",
    "Litres 5.8 in Stock",
    "Value €17.50 of 5 priced bottles",
  ]) {
    await expect(app.button(figure)).toBeVisible();
  }
  await expect(app.group("Drink soon")).toContainText(/Taras Boulba.*7 bottles.*2 days/);

  await app.tap(/: 1 bottle$/);
  await expect(app.text("Took out 1 · Orval")).toBeVisible();
  await app.tap("Back", "Stash 9 bottles");
  await expect(app.text("2 beers · 9 bottles")).toBeVisible();
});
