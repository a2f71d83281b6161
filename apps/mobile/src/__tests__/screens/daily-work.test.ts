import { act, fireEvent, screen } from "@testing-library/react-native";
import { BackHandler, Platform } from "react-native";
import { TAB_ROLE } from "@/lib/tab-role";
import { choose, field, fill, pause, shows, tap } from "../support/gestures";
import { launchApp } from "../support/launch-app";
import { stockedPhone } from "../support/stocked-phone";

jest.mock("expo-camera", () => jest.requireActual("../support/camera-mock"));

test("a haul ticks for each bottle, counts one in view once, and waits for an unknown code's name", async () => {
  const { openDatabase, stored } = await stockedPhone();
  const { haptics } = await launchApp({ openDatabase, url: "/haul" });
  for (const gap of [100, 100, 100, 2000, 100, 100]) {
    fireEvent(screen.getByTestId("camera"), "barcodeScanned", { type: "ean8", data: "96385074" });
    await pause(gap);
  }
  expect(haptics.tick).toHaveBeenCalledTimes(2);

  await tap("Review 2 bottles", /Needs a name/);
  await fill({ Name: "Zinnebir" });
  await tap("750", "Save", "Put 2 bottles in Stock");
  expect(await stored()).toMatchObject({
    beers: [{}, { name: "Zinnebir", barcode: "96385074" }],
    batches: [{}, { count: 2, size_ml: 750 }],
  });
});

test("a move shows in the overview and the history", async () => {
  const { openDatabase } = await stockedPhone();
  await launchApp({ openDatabase });
  await tap(/^Test Tripel/, /^Actions for/, "Move bottles", "4", "Move", "History");
  expect(shows("Added 6")).toBe(true);
  await tap("Back", "Back");
  await choose(TAB_ROLE, "Overview");
  await tap(/Stash/);
  expect(shows("1 beer · 4 bottles")).toBe(true);
});

test("a tap beside a tasting note asks before its text is lost", async () => {
  const { openDatabase, beerId } = await stockedPhone();
  await launchApp({ openDatabase, url: `/beers/${beerId}` });
  await tap("Add tasting note", "Save");
  expect(shows("Give a rating or write a note.")).toBe(true);
  await fill({ "How was it?": "Banana and clove" });
  await tap("Close", "Keep editing");
  expect(field("How was it?")).toHaveDisplayValue("Banana and clove");
});

if (Platform.OS === "android") {
  test("the back button closes a sheet first, and then ends a selection", async () => {
    const handlers = [];
    jest.spyOn(BackHandler, "addEventListener").mockImplementation((_event, handler) => {
      handlers.push(handler);
      return { remove: () => handlers.splice(handlers.indexOf(handler), 1) };
    });
    const back = () => act(async () => void handlers.at(-1)());
    await launchApp({ openDatabase: (await stockedPhone()).openDatabase });

    fireEvent(screen.getByText("Test Tripel"), "longPress");
    await tap("Delete");
    await back();
    expect(["Delete 1 beer?", "1 selected"].map(shows)).toEqual([false, true]);
    await back();
    expect(shows("1 selected")).toBe(false);
  });
}
