import { screen } from "@testing-library/react-native";
import { launchApp } from "../support/launch-app";

test("a first launch opens on an empty list that says how to start", async () => {
  await launchApp();

  expect(await screen.findByText(/Nothing here yet/)).toBeOnTheScreen();
  expect(screen.getByText(/Scan a bottle to start/)).toBeOnTheScreen();
});
