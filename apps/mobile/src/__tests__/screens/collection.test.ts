import { stockBeer } from "@kratje/test/support/cellar-samples";
import { fireEvent, screen } from "@testing-library/react-native";
import { TAB_ROLE } from "@/lib/tab-role";
import { choose, field, fill, pause, shows, tap } from "../support/gestures";
import { launchApp } from "../support/launch-app";
import { stockedPhone } from "../support/stocked-phone";

test("a first launch says how to start, and a beer with a batch shows on Stock", async () => {
  await launchApp();
  expect(shows("Nothing here yet. Scan a bottle to start.")).toBe(true);

  await tap("Add manually");
  await fill({ Name: " Test  Tripel ", "ABV (%)": "8,5" });
  await tap("Save", "Add batch", "6", "Save", "Back");
  expect(["Test Tripel", "8.5%", "1 beer · 6 bottles"].map(shows)).toEqual([true, true, true]);
});

test("the native pager's swipe changes the list", async () => {
  const { openDatabase } = await stockedPhone({ list: "wish" });
  await launchApp({ openDatabase });
  expect(shows("Test Tripel")).toBe(false);

  fireEvent(screen.UNSAFE_getByType("RNCViewPager"), "pageSelected", {
    nativeEvent: { position: 1 },
  });
  await pause();
  expect(screen.getByRole(TAB_ROLE, { name: "Wish 1" })).toBeSelected();
  expect(shows("Test Tripel")).toBe(true);
});

test("taking out stops at the batch's count, buzzes, and may leave an empty beer in Stock", async () => {
  const { openDatabase, beerId, stored } = await stockedPhone();
  const { haptics } = await launchApp({ openDatabase, url: `/beers/${beerId}` });

  await tap("Take out");
  await fill({ Quantity: "7" });
  expect(shows("Enter a whole number from 1 to 6.")).toBe(true);
  expect(screen.getByRole("button", { name: "Take out" })).toBeDisabled();

  await fill({ Quantity: "6" });
  await tap("Take out 6 bottles", "Keep in Stock");
  expect(haptics.success).toHaveBeenCalledTimes(1);
  expect(shows("Empty")).toBe(true);
  expect(await stored()).toMatchObject({ beers: [{ list: "stock" }], batches: [{ count: 0 }] });
});

test("each value outside its limits gets a message at its field", async () => {
  const { openDatabase, beerId, batchId, stored } = await stockedPhone();
  const now = () => Date.parse("2027-06-01T12:00:00Z");
  await launchApp({ openDatabase, now, url: `/beers/${beerId}/batches/${batchId}` });

  await fill({
    Bottles: "10000",
    "Size (ml)": "0",
    Year: "2028",
    "Price per bottle": "-1",
    "Best before": "31-31-2030",
  });
  await tap("Save");
  for (const message of [
    /from 0 to 9999/,
    /from 1 to 5000/,
    /from 1900 to 2027/,
    /price of 0 or more/,
    /Enter a date/,
  ]) {
    expect(screen.getByText(message)).toBeOnTheScreen();
  }
  expect((await stored()).batches).toMatchObject([{ count: 6, size_ml: 330 }]);

  await fill({
    Bottles: "6",
    "Size (ml)": "750",
    Year: "",
    "Price per bottle": "",
    "Best before": "",
  });
  await tap("Save");
  const { batches, adjustments } = await stored();
  expect(batches).toMatchObject([{ count: 6, size_ml: 750 }]);
  expect(adjustments).toHaveLength(1);
});

test("the beer form checks name and ABV, suggests own breweries, and warns of a double", async () => {
  const { openDatabase } = await stockedPhone({
    name: "Zinnebir",
    brewery: "Brasserie de la Senne",
  });
  await launchApp({ openDatabase, url: "/beers/new" });

  await fill({ Name: "  ", "ABV (%)": "71", Brewery: "sen" });
  await tap("Save");
  expect(["Enter a name.", "Enter a number from 0 to 70."].map(shows)).toEqual([true, true]);

  await tap("Brasserie de la Senne");
  expect(field("Brewery")).toHaveDisplayValue("Brasserie de la Senne");
  await fill({ Name: "zinnebir" });
  expect(shows("6 in Stock")).toBe(true);
});

test("a beer is edited and moved, and keeps its batch", async () => {
  const { openDatabase, beerId, stored } = await stockedPhone();
  await launchApp({ openDatabase, url: `/beers/${beerId}` });

  await tap("Edit");
  await fill({ Notes: "First line\nSecond line" });
  await tap("Save", "More actions", "Move to list");
  await choose("radio", "Wish");
  expect(screen.queryByTestId("stock-total")).toBeNull();
  expect(await stored()).toMatchObject({
    beers: [{ list: "wish", notes: "First line\nSecond line" }],
    batches: [{ count: 6 }],
  });
});

test("a new group is filled from a search", async () => {
  const { openDatabase, cellar, stored } = await stockedPhone();
  const { beerId } = await stockBeer(cellar, { name: "Nøgne Ø Porter", list: "done" });
  await launchApp({ openDatabase, url: "/groups" });

  await tap("Create a group");
  await fill({ "Group name": "Dark" });
  await tap("Save", "Add beers");
  await fill({ "Search all lists": "nogne" });
  await choose("checkbox", /Porter/);
  expect(await stored()).toMatchObject({
    groups: [{ name: "Dark" }],
    group_members: [{ beer_id: beerId }],
  });
});

test("an export goes to the share sheet, and a failure there is shown", async () => {
  const { openDatabase } = await stockedPhone();
  const { shareFile } = await launchApp({ openDatabase, url: "/settings" });
  expect(shows("Version 1.2.3")).toBe(true);

  await tap(/Export as JSON/);
  expect(JSON.parse(shareFile.mock.calls[0][0].text)).toMatchObject({
    version: 1,
    beers: [{ name: "Test Tripel" }],
  });

  shareFile.mockRejectedValue(new Error("No space left"));
  await tap(/Export as CSV/);
  expect(shows(/The export couldn't be made/)).toBe(true);
});
