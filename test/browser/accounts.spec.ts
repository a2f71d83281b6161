import { dumpDatabase } from "../support/dump-database";
import { newAddress } from "../support/quick-sign-in";
import { expect, test } from "./support/fixtures";

test("guest data uploads, and two offline devices that each take one of six end at four", async ({
  app,
  openPhone,
}) => {
  const email = newAddress();
  await app.stock("Test Tripel", 6);
  await app.signIn(email);
  const tablet = await openPhone();
  await tablet.signIn(email);

  for (const device of [app, tablet]) {
    await device.page.goto("/");
    await device.row("Test Tripel").tap();
    await device.page.waitForLoadState("networkidle");
    await device.page.context().setOffline(true);
    await device.tap("Take out", "Take out 1 bottle");
    await expect(device.stockTotal).toHaveText("5 bottles");
  }

  await app.tap("Back");
  await app.tab("More").tap();
  await app.row("Settings").tap();
  await expect(app.text("Needs a connection")).toBeVisible();
  await expect(app.text("1 change waiting")).toBeVisible();

  // Reconnecting is all it takes.
  await app.page.context().setOffline(false);
  await expect(app.text("Up to date")).toBeVisible();
  const pushed = tablet.page.waitForResponse((answer) => answer.request().method() === "POST");
  await tablet.page.context().setOffline(false);
  await expect(tablet.stockTotal).toHaveText("4 bottles");
  await pushed;

  await app.tap("Sync now", "Back");
  await app.tab("Lists").tap();
  await expect(app.row("Test Tripel")).toHaveAccessibleName(/4 bottles/);
});

test("a second account on the same device is asked, and warned of changes never pushed", async ({
  app,
  page,
}) => {
  const [anna, bram] = [newAddress(), newAddress()];
  await app.addBeer("Orval");
  await app.signIn(anna);
  await app.row("Sign out").tap();
  await app.tap("Sign out");
  await expect(app.text("Your collection is still on this phone")).toBeVisible();
  await page.goto("/");
  await app.addBeer("Duvel");

  await page.goto("/sign-in?new=1");
  await app.enterCode(bram);
  await app.tap("Erase it from this phone");
  await expect(app.heading("Lose 1 change?")).toBeVisible();
  await app.tap("Erase collection");
  await expect(app.tab("Stock 0")).toBeVisible();
});

test("check 12: a deleted account can't sign in, and the server holds nothing of it", async ({
  app,
  backend,
}) => {
  const email = newAddress();
  await app.stock("Vanishing Vintage", 6);
  await app.signIn(email);
  const { token, user_id } = await backend.signIn(email);
  expect(await dumpDatabase(backend.db)).toContain("Vanishing Vintage");

  await app.tap("Delete account", "Delete my account");
  await expect(app.text("Type the word DELETE.")).toBeVisible();
  await app.fill({ "Type DELETE to confirm": "DELETE" });
  await app.tap("Delete my account");
  await expect(app.text("Your account has been deleted.")).toBeVisible();
  await expect(app.heading("Settings")).toBeVisible();

  const left = await dumpDatabase(backend.db);
  for (const trace of [email, user_id, "Vanishing Vintage"]) expect(left).not.toContain(trace);
  expect(
    (await backend.fetch("/sync", { headers: { Authorization: `Bearer ${token}` } })).status,
  ).toBe(401);

  await app.tap("Sign in");
  await app.enterCode(email);
  await expect(app.heading("No account yet")).toBeVisible();
  await app.page.goto("/");
  await expect(app.row("Vanishing Vintage")).toHaveAccessibleName(/6 bottles/);
});
