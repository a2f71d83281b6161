import { stockBeer } from "@kratje/test/support/cellar-samples";
import { act, screen } from "@testing-library/react-native";
import { AppState } from "react-native";
import { choose, field, fill, pause, shows, tap } from "../support/gestures";
import { launchApp } from "../support/launch-app";
import { EMAIL, onlinePhone, signedInPhone } from "../support/online-phone";

test("signing in survives a wrong code, a resend and a paste, and offers to create the account", async () => {
  const { backend, services } = await onlinePhone();
  const { clipboard, vault } = await launchApp({ ...services, url: "/settings" });
  await tap("Sign in", "Send code");
  expect(shows(/Enter an address/)).toBe(true);

  await fill({ "E-mail address": " Anna@Example.com " });
  await tap("Send code");
  await fill({ Code: "0000 0000" });
  expect(shows(/That code is wrong/)).toBe(true);

  await pause(31_000);
  await tap("Send a new code");
  expect(backend.mails).toHaveLength(2);
  clipboard.read.mockResolvedValue(
    `Your code is ${backend.codeFor(EMAIL)}. It works for 10 minutes.`,
  );
  await tap("Paste code", "Create account");
  expect([EMAIL, "Up to date"].map(shows)).toEqual([true, true]);
  expect(await vault.read()).toEqual(expect.any(String));
});

test("without a connection, asking for a code says so and keeps the address", async () => {
  const { backend, services } = await onlinePhone();
  backend.switches.offline = true;
  await launchApp({ ...services, url: "/sign-in" });
  await fill({ "E-mail address": EMAIL });
  await tap("Send code");
  expect(shows(/Needs a connection/)).toBe(true);
  expect(field("E-mail address")).toHaveDisplayValue(EMAIL);
});

test.each([
  ["slow", { delayMs: 11_000 }, "Needs a connection"],
  ["unreachable", { offline: true }, "Needs a connection"],
  ["refusing", { refusal: "server_error" }, "The last sync failed"],
])(
  "with a %s server changes wait, and they go on returning to the app",
  async (_how, switches, headline) => {
    const { backend, services } = await signedInPhone();
    const normal = { ...backend.switches };
    Object.assign(backend.switches, switches);
    await launchApp({ ...services, url: "/settings" });
    await pause(switches.delayMs ? 10_000 : 0);
    expect([headline, "3 changes waiting"].map(shows)).toEqual([true, true]);

    Object.assign(backend.switches, normal);
    const [, onAppState] = AppState.addEventListener.mock.lastCall;
    await act(async () => ["background", "active"].forEach(onAppState));
    await pause();
    expect(shows("Up to date")).toBe(true);
  },
);

test("a 401 signs out, says so, and keeps the lists", async () => {
  const { backend, services } = await signedInPhone();
  backend.switches.refusal = "signed_out";
  await launchApp(services);
  await pause();
  expect([/You are signed out/, "Test Tripel"].map(shows)).toEqual([true, true]);
});

test("a rejected change is named, and leads to its beer", async () => {
  const { cellar, services } = await signedInPhone();
  const { beerId } = await stockBeer(cellar, { name: "From the future" }, { year: 9000 });
  await launchApp({ ...services, url: "/settings" });
  await pause();
  await tap(/1 change was rejected/, /From the future · Batch/);
  expect(screen).toHavePathname(`/beers/${beerId}`);
});

test("deleting needs a connection, and can erase the phone too", async () => {
  const { backend, services } = await signedInPhone();
  backend.switches.offline = true;
  await launchApp({ ...services, url: "/delete-account" });
  await pause();
  expect(shows("Needs a connection")).toBe(true);

  backend.switches.offline = false;
  await tap("Retry");
  await choose("checkbox", /Also erase/);
  await fill({ "Type DELETE to confirm": "DELETE" });
  await tap("Delete my account");
  expect(["Your account has been deleted.", "Stock 0"].map(shows)).toEqual([true, true]);
});

test("an account-only screen invites a guest to sign in", async () => {
  await launchApp({ url: "/delete-account" });
  await tap("Sign in");
  expect(screen).toHavePathname("/sign-in");
});
