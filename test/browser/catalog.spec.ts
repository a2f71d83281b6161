import { newAddress } from "../support/quick-sign-in";
import { expect, test } from "./support/fixtures";

const DAY = 86_400_000;

async function contribute(backend, entry) {
  const { token } = await backend.signIn();
  const headers = { Authorization: `Bearer ${token}`, "Content-Type": "application/json" };
  expect(
    (await backend.fetch("/catalog", { method: "POST", headers, body: JSON.stringify(entry) })).ok,
  ).toBe(true);
}

test("check 6: a scanned barcode that is in the catalog fills the form", async ({
  app,
  page,
  backend,
  camera,
}) => {
  const barcode = "5411681014005";
  await contribute(backend, {
    barcode,
    name: "Duvel",
    brewery: "Moortgat",
    style: "Strong blond",
    abv: 8.5,
  });
  await app.signIn(newAddress());
  await camera.showBarcode("ean13", barcode);
  await page.goto("/scan");

  for (const [label, text] of Object.entries({
    Name: "Duvel",
    Brewery: "Moortgat",
    Style: "Strong blond",
    "ABV (%)": "8.5",
  })) {
    await expect(app.field(label)).toHaveValue(text);
  }
  await expect(app.toggle("Submit to catalog")).toBeHidden();
  await app.fill({ Style: "Golden ale" });
  await expect(app.toggle("Submit to catalog")).not.toBeChecked();
});

test("check 7: an entry that stands for 30 days earns a Cap", async ({ app, page, backend }) => {
  await app.signIn(newAddress());
  await page.goto("/beers/new");
  await app.fill({ Name: "Westmalle Tripel", Barcode: "5412343201337" });
  await app.toggle("Submit to catalog").tap();
  await Promise.all([page.waitForResponse(/\/catalog$/), app.tap("Save")]);

  await page.goto("/profile");
  await expect(app.group("Your Caps")).toContainText("0");
  await expect(app.group("Pending")).toContainText("1");
  backend.clock.advance(30 * DAY);
  await page.reload();
  await expect(app.group("Your Caps")).toContainText("1");
  await expect(app.group("Pending")).toContainText("0");
});

test("check 8: the Wall of Fame lists a user only after they join with a name", async ({
  app,
  page,
}) => {
  await app.signIn(newAddress());
  await page.goto("/profile");
  await app.row("Display name").tap();
  await app.fill({ "Display name": "Hopdokter" });
  await app.tap("Save");
  await expect(app.row("Display name")).toContainText("Hopdokter");
  await expect(app.group("Wall of Fame")).not.toContainText("Hopdokter");

  await app.toggle("Show me on the Wall of Fame").tap();
  await expect(app.group("Wall of Fame")).toContainText("Hopdokter (you)");
});

test("a suggestion fills the form, and a fix made offline that conflicts shows both versions", async ({
  app,
  page,
  context,
  backend,
}) => {
  const entry = { barcode: "96385074", name: "Zinnebir", brewery: "De la Senne", abv: 6 };
  await contribute(backend, entry);
  await app.signIn(newAddress());
  await page.goto("/beers/new");
  await app.fill({ Name: "zinne" });
  await app.row("Zinnebir").tap();
  await expect(app.field("Barcode")).toHaveValue(entry.barcode);
  await expect(app.toggle("Submit to catalog")).toBeHidden();

  await context.setOffline(true);
  await app.fill({ "ABV (%)": "5.8" });
  await app.toggle("Submit to catalog").tap();
  await app.tap("Save");
  await expect(app.text("Waiting to go to the catalog")).toBeVisible();
  await contribute(backend, { ...entry, abv: 5.5, base_version: 1 });
  await context.setOffline(false);

  await app.row("Compare two versions").tap();
  await expect(app.group("In the catalog")).toContainText("5.5%");
  await expect(app.group("Your version")).toContainText("5.8%");
  const [answer] = await Promise.all([page.waitForResponse(/\/catalog$/), app.tap("Submit mine")]);
  expect(await answer.json()).toMatchObject({ abv: 5.8, version: 3 });
});
