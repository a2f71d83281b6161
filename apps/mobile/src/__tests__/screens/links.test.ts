import { act } from "@testing-library/react-native";
import { Linking } from "react-native";
import { pause, shows } from "../support/gestures";
import { launchApp } from "../support/launch-app";
import { stockedPhone } from "../support/stocked-phone";

const expoLinking = jest.requireMock("expo-linking");
const INVITE = "kratje://join/ABCD2345";

/** Like expo-linking, the system keeps its latest link until it is told to forget it. */
function systemWith(link) {
  jest.spyOn(expoLinking, "getLinkingURL").mockImplementation(() => link);
  jest.spyOn(expoLinking, "clearInitialURL").mockImplementation(() => (link = null));
  // On Android, React Native's own answer comes too late, or never.
  jest.spyOn(Linking, "getInitialURL").mockReturnValue(new Promise(() => undefined));
}

// It has to come first: after any launch, the navigator counts as ready.
test("a link that arrives while the database opens is followed once it is open", async () => {
  systemWith(null);
  const listening = jest.spyOn(expoLinking, "addEventListener");
  const phone = await stockedPhone();
  const slowly = () => new Promise((resolve) => setTimeout(resolve, 1000));
  await launchApp({ url: null, openDatabase: () => slowly().then(phone.openDatabase) });

  act(() => listening.mock.calls.forEach(([, listener]) => listener({ url: INVITE })));
  await pause(2000);
  expect(shows("Join group")).toBe(true);
});

test("a link that starts the app opens its screen", async () => {
  systemWith(INVITE);
  await launchApp({ url: null });
  await pause();
  expect(shows("Join group")).toBe(true);
});

test("without a link the app opens on the lists", async () => {
  systemWith(null);
  await launchApp({ url: null });
  await pause();
  expect([shows(/Nothing here yet/), shows("Join group")]).toEqual([true, false]);
});
