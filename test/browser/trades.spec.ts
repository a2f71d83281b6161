import { newAddress } from "../support/quick-sign-in";
import { expect, test } from "./support/fixtures";

/** Offers 2 of 6 priced bottles, and holds the QR code up to the cameras. */
async function offerTwo(offerer, camera) {
  await offerer.addBeer("Oude Geuze");
  await offerer.addBatch(6, { "Price per bottle": "9,50", Year: "2021" });
  await offerer.signIn(newAddress());
  await offerer.page.goto("/trade");
  await offerer.row("Offer bottles").tap();
  await offerer.row("Oude Geuze").tap();
  await offerer.tap("One more", "Give 2 bottles", "Show trade code");
  await expect(offerer.heading("Waiting for other side")).toBeVisible();
  await camera.showPicture(await offerer.page.screenshot());
  return offerer.text(/^\w{4}-\w{4}-\w{4}$/).textContent();
}

async function scan(receiver) {
  await receiver.signIn(newAddress());
  await receiver.page.goto("/trade");
  await receiver.row("Receive bottles").tap();
}

async function expectStock(collector, name, bottles) {
  await collector.tab("Lists").tap();
  await expect(collector.row(name)).toHaveAccessibleName(new RegExp(`${bottles} bottle`));
}

test("check 9: A offers 2 bottles, B scans and accepts, A confirms", async ({
  app: a,
  openPhone,
  camera,
}) => {
  await offerTwo(a, camera);
  const b = await openPhone();
  await scan(b);
  await expect(b.group("You get")).toContainText("Oude Geuze");
  await b.tap("Accept");
  await expect(b.heading("Waiting for other side")).toBeVisible();
  await expect(a.text(/^\d{4}$/)).toHaveText(await b.text(/^\d{4}$/).textContent());

  await a.tap("Confirm");
  for (const [side, bottles] of [
    [a, 4],
    [b, 2],
  ]) {
    await expect(side.heading("Done")).toBeVisible();
    await side.tap("OK");
    await expectStock(side, "Oude Geuze", bottles);
  }
  expect(JSON.parse(await b.exportAs("JSON"))).toMatchObject({
    beers: [{ list: "stock" }],
    batches: [{ count: 2, year: 2021, place: "rest", price_cents: null, currency: null }],
  });
});

test("check 10: a code older than 10 minutes is expired, and nothing moves", async ({
  app: a,
  openPhone,
  camera,
  backend,
}) => {
  await offerTwo(a, camera);
  backend.clock.advance(601_000);
  const b = await openPhone();
  await scan(b);

  for (const side of [a, b]) await expect(side.heading("Trade expired")).toBeVisible();
  expect(JSON.parse(await a.exportAs("JSON")).batches).toMatchObject([{ count: 6 }]);
  expect(JSON.parse(await b.exportAs("JSON")).beers).toEqual([]);
});

test("a swap by typed code goes both ways, and survives a restart on either side", async ({
  app: a,
  openPhone,
  camera,
}) => {
  const code = await offerTwo(a, camera);
  await camera.showNothing();
  const b = await openPhone();
  await b.stock("Orval", 3);
  await scan(b);
  await b.fill({ "Or type the trade code": code.toLowerCase() });
  await b.tap("Look up", "Give bottles in return");
  await b.row("Orval").tap();
  await b.tap("Give 1 bottle", "OK", "Accept");
  await expect(b.heading("Waiting for other side")).toBeVisible();

  for (const side of [a, b]) {
    await side.page.goto("/trade");
    await side.row("Back to your trade").tap();
  }
  await expect(a.group("You get")).toContainText("Orval");
  await a.tap("Confirm", "OK");
  await b.tap("OK");
  await expectStock(a, "Orval", 1);
  await expectStock(b, "Orval", 2);
  await expectStock(b, "Oude Geuze", 2);
});

test("your own code is refused, and a rejection reaches both screens", async ({
  app: a,
  openPhone,
  camera,
}) => {
  await offerTwo(a, camera);
  await a.tap("Back");
  await a.row("Receive bottles").tap();
  await expect(a.heading("This is your own code")).toBeVisible();
  await a.tap("Back to your trade");
  await expect(a.heading("Waiting for other side")).toBeVisible();

  const b = await openPhone();
  await scan(b);
  await b.tap("Reject");
  for (const side of [a, b]) await expect(side.heading("Cancelled")).toBeVisible();
});
