import { afterEach, expect, test, vi } from "vitest";
import { syncer } from "../support/calls";
import { aBeer, NOW } from "../support/wire-samples";
import { createFakeBackend } from "./fake-backend";

afterEach(() => vi.useRealTimers());

test("offline or refusing, it stores nothing", async () => {
  const backend = createFakeBackend();
  backend.clock.set(NOW);
  const device = syncer(backend, await backend.signIn());

  backend.switches.offline = true;
  await expect(device.push({ beers: [aBeer()] })).rejects.toThrow(TypeError);
  backend.switches.offline = false;
  backend.switches.refusal = "server_error";
  await expect(device.push({ beers: [aBeer()] })).rejects.toThrow("500 server_error");
  backend.switches.refusal = null;
  expect((await device.pull()).changes).toEqual({});
});

test("a delayed answer waits for its time, or for the caller to give up", async () => {
  vi.useFakeTimers({ toFake: ["setTimeout", "clearTimeout"] });
  const backend = createFakeBackend();
  backend.switches.delayMs = 11_000;
  const [patient, impatient] = [vi.fn(), vi.fn()];
  const patience = new AbortController();
  void backend.fetch("/health").then(patient);
  void backend.fetch("/health", { signal: patience.signal }).catch(impatient);

  await vi.advanceTimersByTimeAsync(10_000);
  patience.abort("too slow");
  await vi.advanceTimersByTimeAsync(999);
  expect(impatient).toHaveBeenCalledWith("too slow");
  expect(patient).not.toHaveBeenCalled();
  await vi.advanceTimersByTimeAsync(1);
  expect(patient).toHaveBeenCalledOnce();
});
