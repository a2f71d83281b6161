import { CELLAR_SHEET, lines, UNTAPPD_CHECKINS, workbook } from "../support/import-samples";
import { newAddress } from "../support/quick-sign-in";
import { expect, test } from "./support/fixtures";

test("offline and without an account, a picked file fills the lists", async ({ app, page }) => {
  await app.tab("More").tap();
  await page.waitForLoadState("networkidle");
  await page.context().setOffline(true);
  await app.row("Settings").tap();
  await app.row("Import or restore").tap();
  await app.chooseFile("cellar.csv", Buffer.from(CELLAR_SHEET, "latin1"));
  await expect(page.getByRole("group", { name: "Bottles" })).toContainText("9");
  await app.tap("Import", "Go to your lists");

  await expect(app.row("Bière de Mars")).toHaveAccessibleName(/5 bottles/);
  await expect(app.tab("Done 1")).toBeVisible();
  await app.tap("Undo");
  await expect(app.tab("Stock 0")).toBeVisible();
});

test("an import reaches a second device, where the same file adds nothing", async ({
  app,
  openPhone,
}) => {
  const email = newAddress();
  await app.signIn(email);
  await app.row("Import or restore").tap();
  await app.chooseFile("cellar.csv", CELLAR_SHEET);
  const pushed = app.page.waitForResponse((answer) => answer.request().method() === "POST");
  await app.tap("Import");
  await pushed;

  const tablet = await openPhone();
  await tablet.signIn(email);
  await tablet.row("Import or restore").tap();
  await tablet.chooseFile("cellar.csv", CELLAR_SHEET);
  await expect(tablet.text("You already have everything in this file.")).toBeVisible();
  await tablet.page.goto("/");
  await expect(tablet.row("Mørk Porter")).toHaveAccessibleName(/4 bottles/);
});

test("check-ins lead to the Done list", async ({ app, page }) => {
  await page.goto("/import");
  await app.chooseFile("checkins.csv", UNTAPPD_CHECKINS);
  await app.tap("Import", "Go to your lists");
  await expect(app.tab("Done 2")).toHaveAttribute("aria-selected", "true");
  await expect(app.row("Night Ferry")).toBeInViewport();
});

test("a guest's export opens on a new phone", async ({ app, openPhone }) => {
  await app.stock("Test Tripel", 6);
  await app.tap("Take out", "Take out 1 bottle");
  await expect(app.stockTotal).toHaveText("5 bottles");
  const json = await app.exportAs("JSON");

  const phone = await openPhone();
  await phone.page.goto("/import");
  await phone.chooseFile("kratje.json", json);
  await phone.tap("Restore", "Go to your lists");
  await expect(phone.row("Test Tripel")).toHaveAccessibleName(/5 bottles/);
  await expect(phone.button("Undo")).toBeHidden();
});

test("a large workbook opens without a Worker or DOMParser, which Hermes lacks", async ({
  app,
  page,
}) => {
  await page.goto("/import");
  await app.button("Choose a file").waitFor();
  await page.evaluate(() => Object.assign(globalThis, { Worker: undefined, DOMParser: undefined }));
  const rows = Array.from({ length: 8000 }, (_, at) => [`Ale ${at}`, 2]);
  await app.chooseFile("cellar.xlsx", workbook({ Beers: [["Name", "Count"], ...rows] }));
  await expect(page.getByRole("group", { name: "Bottles" })).toContainText("16,000");

  await app.chooseFile("other.csv", lines("count,name", "7,Bock"));
  await expect(page.getByRole("group", { name: "Bottles" })).toHaveText("Bottles7");
});
