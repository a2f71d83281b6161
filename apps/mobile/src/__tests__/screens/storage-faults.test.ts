import { field, fill, shows, tap } from "../support/gestures";
import { launchApp } from "../support/launch-app";
import { stockedPhone } from "../support/stocked-phone";

test("with full storage, a save says that it failed and keeps what was typed", async () => {
  const { openDatabase, sqlite, stored } = await stockedPhone();
  await launchApp({ openDatabase, url: "/beers/new" });
  await sqlite.query("pragma max_page_count = 1", []);

  await fill({ Name: "Orval", Notes: "€".repeat(10_000) });
  await tap("Save");
  expect(shows(/That wasn't saved/)).toBe(true);
  expect(field("Name")).toHaveDisplayValue("Orval");

  await sqlite.query("pragma max_page_count = 1000", []);
  await tap("Save");
  expect((await stored()).beers.map((beer) => beer.name)).toEqual(["Test Tripel", "Orval"]);
});

test("a database that won't open is reported, and opens whole on Retry", async () => {
  const { sqlite } = await stockedPhone();
  const locked = new Error("database is locked");
  const openDatabase = jest.fn().mockRejectedValueOnce(locked).mockResolvedValue(sqlite);
  const { crashes } = await launchApp({ openDatabase, crashes: { report: jest.fn() } });
  expect(shows("Your collection won't open")).toBe(true);
  expect(crashes.report).toHaveBeenCalledWith(locked);

  await tap("Retry");
  expect(shows("Test Tripel")).toBe(true);
});

test("a database from a newer version asks for an update", async () => {
  const { openDatabase, sqlite } = await stockedPhone();
  await sqlite.query("pragma user_version = 99", []);
  await launchApp({ openDatabase });
  expect(shows(/update the app/)).toBe(true);
});
