import { act, fireEvent, screen } from "@testing-library/react-native";
import { AppState, Platform } from "react-native";
import { system } from "../support/camera-mock";
import { field, pause, shows, tap } from "../support/gestures";
import { launchApp } from "../support/launch-app";
import { stockedPhone } from "../support/stocked-phone";

jest.mock("expo-camera", () => jest.requireActual("../support/camera-mock"));

const UPC_A = { type: Platform.OS === "ios" ? "ean13" : "upc_a", data: "083783000085" };

async function see(...reads) {
  const camera = screen.getByTestId("camera");
  await act(async () => reads.forEach((read) => camera.props.onBarcodeScanned(read)));
  await pause();
}

beforeEach(() => {
  system.permission = { granted: true, canAskAgain: true };
});

test("a misread is passed over, and the camera stops once a code has opened the form", async () => {
  const { haptics } = await launchApp({ url: "/scan" });
  await see({ type: "ean13", data: "5410228141785" }, UPC_A, UPC_A, UPC_A, UPC_A);

  expect(field("Barcode")).toHaveDisplayValue("0083783000085");
  expect(haptics.tick).toHaveBeenCalledTimes(1);
  expect(screen.queryByTestId("camera", { includeHiddenElements: true })).toBeNull();
});

test("a guest's scan is filled in from the catalog cache", async () => {
  const { openDatabase, cellar, stored } = await stockedPhone();
  const label = {
    name: "Pale Ale",
    brewery: "Sierra Nevada",
    style: "APA",
    abv: 5.6,
    barcode: "0083783000085",
  };
  const entry = {
    ...label,
    id: "0b0e7a52-5d2c-4f0b-9c53-0f4f4d0f8a11",
    version: 1,
    updated_at: "2027-01-01T00:00:00.000Z",
  };
  await cellar.write(({ db }) => db.insertInto("catalog_cache").values(entry).execute());

  await launchApp({ openDatabase, url: "/scan" });
  await see(UPC_A, UPC_A);
  await tap("Save");
  expect((await stored()).beers[1]).toMatchObject({ ...label, catalog_id: entry.id });
});

test("the torch goes on and off", async () => {
  await launchApp({ url: "/scan" });
  await tap("Turn the torch on");
  expect(screen.getByTestId("camera")).toHaveProp("enableTorch", true);
  fireEvent.press(screen.getByRole("button", { name: "Turn the torch off" }));
  expect(screen.getByTestId("camera")).toHaveProp("enableTorch", false);
});

test("a denied camera leads to Settings, and starts on coming back with it allowed", async () => {
  system.permission = { granted: false, canAskAgain: false };
  const { openSystemSettings } = await launchApp({ url: "/scan" });
  expect(shows("Ask again")).toBe(false);
  await tap("Open Settings");
  expect(openSystemSettings).toHaveBeenCalledTimes(1);

  system.permission = { granted: true, canAskAgain: true };
  await act(async () =>
    AppState.addEventListener.mock.calls.forEach(([, listener]) => listener("active")),
  );
  expect(screen.getByTestId("camera")).toBeOnTheScreen();
});
