import { submitEntry } from "@kratje/client/api/catalog-calls";
import { getTrade } from "@kratje/client/api/trade-calls";
import { addGroup, addToGroup } from "@kratje/client/edits/groups";
import { accept } from "@kratje/client/trades/trading";
import { TestDevice } from "@kratje/test/support/test-device";
import { act, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { AccessibilityInfo } from "react-native";
import { choose, field, fill, pause, shows, tap } from "../support/gestures";
import { launchApp } from "../support/launch-app";
import { signedInPhone } from "../support/online-phone";

test("a slow catalog doesn't hold the form up, and fills only what the user left alone", async () => {
  const { account, backend, services } = await signedInPhone();
  await account
    .session()
    .call(submitEntry({ barcode: "96385074", name: "Zinnebir", brewery: "De la Senne" }));
  backend.switches.delayMs = 5000;
  await launchApp({ ...services, url: "/beers/new?barcode=96385074" });

  await fill({ Name: "My own name for it" });
  expect(shows(/Looking in the catalog/)).toBe(true);
  await pause(6000);
  await pause();
  expect(field("Name")).toHaveDisplayValue("My own name for it");
  expect(field("Brewery")).toHaveDisplayValue("De la Senne");
});

test("joining the Wall asks for a name of 3 to 20 characters", async () => {
  const { services } = await signedInPhone();
  await launchApp({ ...services, url: "/profile" });
  await choose("switch", /Show me on the Wall/);
  await fill({ "Display name": "An" });
  await tap("Save");
  expect(shows("Use 3 to 20 visible characters.")).toBe(true);
  await fill({ "Display name": "Anna" });
  await tap("Save");
  expect(shows("Anna (you)")).toBe(true);
});

test("an offer counts down, sees the acceptance within two seconds, and buzzes when confirmed", async () => {
  const { backend, services, stored } = await signedInPhone();
  const bram = await TestDevice.signedIn(backend, "bram@example.com");
  const { haptics } = await launchApp({ ...services, url: "/trades/offer" });
  await tap(/Test Tripel/, "Give 1 bottle", "Show trade code");
  await pause(2000);
  expect(shows(/^9:5\d left$/)).toBe(true);

  const code = screen.getByText(/^\w{4}-\w{4}-\w{4}$/).props.children;
  await accept(bram, await bram.account.session().call(getTrade(code)), []);
  await pause(2000);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    expect.stringMatching(/accepted/i),
  );
  await tap("Confirm");
  expect(shows("Done")).toBe(true);
  expect(haptics.success).toHaveBeenCalledTimes(1);
  expect((await stored()).batches).toMatchObject([{ count: 5 }]);
});

test("an invite is copied and shared, and its link opens the group", async () => {
  const { cellar, beerId, services } = await signedInPhone();
  const id = await cellar.write((edit) => addGroup(edit, "Tripels"));
  await cellar.write((edit) => addToGroup(edit, id, [beerId]));
  const { clipboard, shareText } = await launchApp({ ...services, url: `/groups/${id}/share` });
  await pause();
  // iOS never answers if the user picks a target and then cancels.
  shareText.mockReturnValue(new Promise(() => undefined));
  await tap("Make an invite code", "Share", "Copy", "Share");
  expect(shareText).toHaveBeenCalledTimes(2);
  const [message] = shareText.mock.lastCall;
  expect(message).toContain(clipboard.write.mock.lastCall[0]);

  act(() => router.navigate(message.split("kratje:/")[1]));
  await pause();
  expect(["Read-only · 1 beer", "Test Tripel"].map(shows)).toEqual([true, true]);
});

test.each(["/trade", "/profile", "/join/ABCDEFGH"])(
  "offline, %s needs a connection and offers Retry",
  async (url) => {
    const { backend, services } = await signedInPhone();
    backend.switches.offline = true;
    await launchApp({ ...services, url });
    await pause();
    expect(shows("Needs a connection")).toBe(true);

    backend.switches.offline = false;
    await tap("Retry");
    expect(shows("Needs a connection")).toBe(false);
  },
);
