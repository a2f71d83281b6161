import { recoverFromRestore } from "@kratje/backend/controllers/restore.controller";
import { requestCode } from "@kratje/client/api/account-calls";
import { serverAt } from "@kratje/client/api/server";
import { editBatch } from "@kratje/client/edits/batches";
import { addBeer, editBeer } from "@kratje/client/edits/beers";
import { takeOut } from "@kratje/client/edits/bottles";
import { addGroup, addToGroup } from "@kratje/client/edits/groups";
import { readRejected } from "@kratje/client/queries/rejections";
import { keepInSync } from "@kratje/client/sync/schedule";
import { afterEach, beforeEach, describe, expect, it, vi } from "vitest";
import { createFakeBackend } from "../fake-backend/fake-backend";
import { beerDetails, stockBeer } from "../support/cellar-samples";
import { OFFLINE, RELIABLE, syncAround, TestDevice } from "../support/test-device";

const EMAIL = "anna@example.com";

let backend, phone, requests;
beforeEach(async () => {
  backend = createFakeBackend();
  phone = await TestDevice.signedIn(backend, EMAIL);
  requests = [];
  phone.network = (deliver, { method }) => (requests.push(method), deliver());
});
afterEach(() => vi.useRealTimers());

it("moves a collection of many pages, and goes on where a broken sync stopped", async () => {
  await phone.cellar.write(async (edit) => {
    const ids = [];
    for (let n = 0; n < 600; n++)
      ids.push(await addBeer(edit, beerDetails({ notes: "é".repeat(10_000) })));
    await addToGroup(edit, await addGroup(edit, "All"), ids);
  });
  let allowed = 3;
  phone.network = (deliver) => (allowed-- > 0 ? deliver() : OFFLINE());
  await expect(phone.sync()).rejects.toMatchObject({ code: "unreachable" });
  expect(phone.status.waiting).toBeLessThan(1201);

  phone.network = RELIABLE;
  await phone.restart();
  await phone.sync();
  const tablet = await TestDevice.signedIn(backend, EMAIL);
  expect((await tablet.records()).group_members).toHaveLength(600);
  expect(await tablet.records()).toEqual(await phone.records());
}, 30_000);

it("gets through a signal too weak for a full page, by trying smaller ones", async () => {
  for (let n = 0; n < 30; n++) await stockBeer(phone.cellar, { notes: "n".repeat(10_000) });
  phone.network = async (deliver, request) =>
    (await request.clone().text()).length > 100_000 ? OFFLINE() : deliver();
  await expect(phone.sync()).rejects.toMatchObject({ code: "unreachable" });
  await phone.sync();
  expect(phone.status).toMatchObject({ waiting: 0, failure: null });
});

it("runs one sync at a time", async () => {
  await stockBeer(phone.cellar);
  await Promise.all([phone.sync(), phone.sync(), phone.sync()]);
  expect(requests).toEqual(["GET", "POST"]);
});

it("keeps a rejected record, says which it is, and lets the rest through", async () => {
  const { beerId, batchId } = await stockBeer(phone.cellar, { name: "Orval" }, { year: 9000 });
  await syncAround(phone);
  expect(requests).toEqual(["GET", "POST", "GET"]);
  expect(phone.status).toMatchObject({ waiting: 0, rejected: 1, failure: null });
  expect(await phone.cellar.read((db) => readRejected(db, 9))).toMatchObject([
    { table: "batches", code: "invalid_record", subject: { id: beerId, name: "Orval" } },
  ]);

  await phone.cellar.write((edit) => editBatch(edit, batchId, { year: 2020 }));
  await phone.sync();
  expect((await (await TestDevice.signedIn(backend, EMAIL)).records()).batches).toMatchObject([
    { year: 2020, count: 6 },
  ]);
});

it("re-dates what was done while the clock was briefly a year ahead", async () => {
  phone.skew = 365 * 86_400_000;
  const { batchId } = await stockBeer(phone.cellar);
  await phone.cellar.write((edit) => takeOut(edit, batchId, 2));
  phone.skew = 0;
  await phone.sync();

  const { beers, batches } = await (await TestDevice.signedIn(backend, EMAIL)).records();
  expect(batches).toMatchObject([{ count: 4 }]);
  expect(Date.parse(beers[0].created_at)).toBeLessThanOrEqual(backend.clock.now());
});

it("puts back what a restored server lacks", async () => {
  const { beerId, batchId } = await stockBeer(phone.cellar);
  await syncAround(phone);
  await phone.cellar.write((edit) => takeOut(edit, batchId, 2));
  await phone.cellar.write((edit) => editBeer(edit, beerId, { style: "Tripel" }));
  // Acknowledged, but gone with the restore.
  const acknowledgement = { rejected: [], server_time: new Date().toISOString() };
  phone.network = async (deliver, { method }) =>
    method === "POST" ? Response.json(acknowledgement) : deliver();
  await phone.sync();
  await recoverFromRestore(backend.services.store);

  phone.network = RELIABLE;
  await phone.sync();
  expect(await (await TestDevice.signedIn(backend, EMAIL)).records()).toMatchObject({
    beers: [{ style: "Tripel" }],
    batches: [{ count: 4 }],
  });
});

it("takes a Wi-Fi portal's page for no connection, and keeps the queue", async () => {
  await stockBeer(phone.cellar);
  phone.network = async (deliver, { method }) =>
    method === "POST" ? new Response("<h1>Welcome</h1>") : deliver();
  await expect(phone.sync()).rejects.toThrow();
  expect(phone.status).toMatchObject({ waiting: 3, failure: "unreachable" });
});

it("gives up on a server that takes over 10 seconds", async () => {
  vi.useFakeTimers();
  backend.switches.delayMs = 10_500;
  const server = serverAt({
    baseURL: backend.url,
    adapter: "fetch",
    env: { fetch: backend.fetch },
  });
  const outcome = vi.fn();
  server(requestCode(EMAIL, "en")).catch(outcome);
  await vi.advanceTimersByTimeAsync(9900);
  expect(outcome).not.toHaveBeenCalled();
  await vi.advanceTimersByTimeAsync(200);
  expect(outcome).toHaveBeenCalledWith(expect.objectContaining({ code: "unreachable" }));
});

describe("the schedule", () => {
  it("syncs after a change, backs off while that fails, and wakes at once", async () => {
    vi.useFakeTimers();
    const schedule = keepInSync(phone.cellar, phone.engine, expect.unreachable);
    await vi.advanceTimersByTimeAsync(100);
    await stockBeer(phone.cellar);
    await vi.advanceTimersByTimeAsync(1000);
    expect(requests.splice(0)).toEqual(["GET", "GET", "POST"]);

    backend.switches.offline = true;
    await stockBeer(phone.cellar);
    await vi.advanceTimersByTimeAsync(600_000);
    expect(requests.length).toBeGreaterThanOrEqual(8);
    expect(requests.length).toBeLessThanOrEqual(10);

    backend.switches.offline = false;
    schedule.wake();
    await vi.advanceTimersByTimeAsync(100);
    expect(phone.status).toMatchObject({ waiting: 0, failure: null });

    schedule.stop();
    requests.length = 0;
    await vi.advanceTimersByTimeAsync(600_000);
    expect(requests).toEqual([]);
  });
});
