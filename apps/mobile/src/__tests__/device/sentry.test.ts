import * as Sentry from "@sentry/react-native";
import { NativeModules, Platform } from "react-native";
import { startCrashReporting } from "@/device/sentry";

const DSN = "https://key@localhost/1";
const BUNDLE = Platform.select({ ios: "main.jsbundle", android: "index.android.bundle" });
const PRIVATE = {
  userId: "0b9f6c1e-52a7-4c35-9d41-7e3f8a2b6c90",
  address: "anna@example.com",
  shareCode: "K7QM2XPD",
  beer: "Westvleteren",
};

// The real SDK. As it loads, it looks for its native half and starts a timer that outlasts Jest.
jest.mock("@sentry/react-native", () => {
  jest.requireActual("react-native").NativeModules.RNSentry = { initNativeSdk: jest.fn() };
  jest.useFakeTimers();
  const sdk = jest.requireActual("@sentry/react-native");
  jest.useRealTimers();
  return sdk;
});

const network = jest.fn();

/** An error with the stack that Hermes gives in a release. */
function hermesError(message) {
  const error = new TypeError(message);
  error.stack = `TypeError: ${message}\n    at saveBeer (address at ${BUNDLE}:1:4242)`;
  return error;
}

async function sentBodies() {
  await Sentry.flush();
  return network.mock.calls.map(([, request]) => request.body);
}

async function sentEvent() {
  const bodies = await sentBodies();
  expect(bodies).toHaveLength(1);
  const [, item, event, ...others] = bodies[0].split("\n").map((line) => JSON.parse(line));
  expect([item, ...others]).toEqual([{ type: "event" }]);
  return event;
}

beforeAll(() => ErrorUtils.setGlobalHandler(() => undefined));

beforeEach(() => {
  globalThis.fetch = network.mockReset().mockResolvedValue(new Response());
});

test("without a DSN, Sentry is not started", () => {
  const clientBefore = Sentry.getClient();
  startCrashReporting(undefined, "1.2.3").report(new Error("lost"));
  startCrashReporting("", "1.2.3").report(new Error("lost"));

  expect(Sentry.getClient()).toBe(clientBefore);
  expect(network).not.toHaveBeenCalled();
});

test("starting sends nothing, and leaves the native SDK off", async () => {
  startCrashReporting(DSN, "1.2.3");

  expect(await sentBodies()).toEqual([]);
  expect(NativeModules.RNSentry.initNativeSdk).not.toHaveBeenCalled();
});

test("a report says what went wrong, where, and in which version", async () => {
  startCrashReporting(DSN, "1.2.3").report(hermesError("undefined is not a function"));

  expect(await sentEvent()).toMatchObject({
    release: "kratje@1.2.3",
    contexts: { os: { name: Platform.OS } },
    sdk: { settings: { infer_ip: "never" } },
    exception: {
      values: [
        {
          type: "TypeError",
          stacktrace: {
            frames: [{ filename: `app:///${BUNDLE}`, function: "saveBeer", lineno: 1 }],
          },
        },
      ],
    },
  });
});

test("an uncaught error is reported as a crash", async () => {
  startCrashReporting(DSN, "1.2.3");
  await ErrorUtils.getGlobalHandler()(hermesError("uncaught"), true);

  expect(await sentEvent()).toMatchObject({
    level: "fatal",
    exception: { values: [{ mechanism: { handled: false } }] },
  });
});

test.each([
  ["its message", hermesError(JSON.stringify(PRIVATE))],
  ["a link in its message", hermesError(`No route\nkratje://join/${PRIVATE.shareCode}`)],
  ["a line that looks like a frame", hermesError(`Bad note\n${PRIVATE.beer}/12 at 20:15:00`)],
  ["its cause", new Error("Save failed", { cause: new Error(PRIVATE.beer) })],
  ["its name and fields", Object.assign(new Error(), PRIVATE, { name: PRIVATE.beer })],
  ["a thrown object", { ...PRIVATE, [PRIVATE.address]: true }],
  ["a thrown string", PRIVATE.address],
])("a report holds nothing private from the scope or from %s", async (_, thrown) => {
  const crashes = startCrashReporting(DSN, "1.2.3");
  Sentry.withScope((scope) => {
    scope.setUser({ id: PRIVATE.userId, email: PRIVATE.address });
    scope.setTags(PRIVATE).setExtras(PRIVATE).setContext("screen", PRIVATE);
    scope.setTransactionName(`/join/${PRIVATE.shareCode}`);
    scope.addBreadcrumb({ message: PRIVATE.beer });
    crashes.report(thrown);
  });

  const bodies = await sentBodies();
  expect(bodies).toHaveLength(1);
  for (const secret of Object.values(PRIVATE)) expect(bodies[0]).not.toContain(secret);
});

test("a report that can't be sent is dropped", async () => {
  const crashes = startCrashReporting(DSN, "1.2.3");
  network.mockRejectedValueOnce(new TypeError("Network request failed"));
  crashes.report(new RangeError("while offline"));
  expect(await sentBodies()).toHaveLength(1);

  network.mockClear();
  crashes.report(new SyntaxError("online again"));
  expect(await sentEvent()).toMatchObject({ exception: { values: [{ type: "SyntaxError" }] } });
});
