import { randomUUID } from "node:crypto";
import { addBatch, deleteBatches, editBatch } from "@kratje/client/edits/batches";
import { deleteBeers } from "@kratje/client/edits/beers";
import { addBottles, takeOut } from "@kratje/client/edits/bottles";
import { strikeOut } from "@kratje/client/edits/ledger";
import { readBeer } from "@kratje/client/queries/beer";
import { totalBottles } from "@kratje/rules/counts";
import { afterAll, describe, expect, it } from "vitest";
import { batchDetails, stockBeer } from "../support/cellar-samples";
import { startRealBackend } from "../support/real-backend";
import { syncAround, TestDevice } from "../support/test-device";

const YEAR = 365 * 86_400_000;

const backend = await startRealBackend();
afterAll(() => backend.stop());

const take =
  (quantity) =>
  (edit, { batchId }) =>
    takeOut(edit, batchId, quantity);
const add =
  (quantity) =>
  (edit, { batchId }) =>
    addBottles(edit, batchId, quantity);
const change =
  (fields) =>
  (edit, { batchId }) =>
    editBatch(edit, batchId, fields);
const deleteBatch = (edit, { batchId }) => deleteBatches(edit, [batchId]);
const deleteBeer = (edit, { beerId }) => deleteBeers(edit, [beerId]);
const addThree = (edit, { beerId }) => addBatch(edit, beerId, batchDetails({ count: 3 }));
const undoTakeOuts = async (edit) =>
  strikeOut(edit, await edit.db.selectFrom("consumptions").selectAll().execute());

/** From 6 bottles on devices a and b, plays steps a minute apart, and returns what both then show. */
async function play(steps, skewOfB = 0) {
  const email = `${randomUUID()}@example.com`;
  const devices = {
    a: await TestDevice.signedIn(backend, email),
    b: await TestDevice.signedIn(backend, email, skewOfB),
  };
  const { a, b } = devices;
  const ids = await stockBeer(a.cellar);

  for (const step of ["sync", ...steps, "sync"]) {
    backend.clock.advance(60_000);
    if (step === "sync") await syncAround(a, b);
    else
      for (const [name, deed] of Object.entries(step))
        await devices[name].cellar.write((edit) => deed(edit, ids));
  }
  expect(await b.records()).toEqual(await a.records());
  const { batches } = await a.cellar.read((db) => readBeer(db, ids.beerId));
  return { bottles: totalBottles(batches), batches };
}

describe("from 6 bottles, on two devices", () => {
  it.each([
    ["each takes one", 4, [{ a: take(1) }, { b: take(1) }]],
    ["both correct the count to 4", 4, [{ a: change({ count: 4 }) }, { b: change({ count: 4 }) }]],
    [
      "take out 2; both undo it",
      6,
      [{ a: take(2) }, "sync", { a: undoTakeOuts }, { b: undoTakeOuts }],
    ],
    [
      "1 left, both take it, one adds 6 before syncing",
      6,
      [{ a: take(5) }, "sync", { a: take(1) }, { b: take(1) }, { a: add(6) }],
    ],
    [
      "1 left, both take it, one adds 6 after syncing",
      6,
      [{ a: take(5) }, "sync", { a: take(1) }, { b: take(1) }, "sync", { a: add(6) }],
    ],
    [
      "one takes 1 offline; later the other counts 5",
      5,
      [{ a: take(1) }, { b: change({ count: 5 }) }],
    ],
    [
      "one counts 4; later the other takes 1 offline",
      3,
      [{ a: change({ count: 4 }) }, { b: take(1) }],
    ],
    [
      "one deletes the beer, then the other adds a batch of 3",
      3,
      [{ a: deleteBeer }, { b: addThree }],
    ],
    [
      "one adds a batch of 3, then the other deletes the beer",
      3,
      [{ b: addThree }, { a: deleteBeer }],
    ],
    [
      "one deletes the batch; the other edits its price",
      0,
      [{ a: deleteBatch }, { b: change({ price_cents: 450 }) }],
    ],
  ])("%s: ends at %i", async (_story, bottles, steps) => {
    expect((await play(steps)).bottles).toBe(bottles);
  });

  it.each([
    ["ahead", YEAR],
    ["behind", -YEAR],
  ])("a clock is a year %s: the edit really made last wins", async (_way, skew) => {
    const [earlier, later] = [change({ price_cents: 100 }), change({ price_cents: 200 })];
    expect((await play([{ b: earlier }, { a: later }], skew)).batches).toMatchObject([
      { price_cents: 200 },
    ]);
    expect((await play([{ a: earlier }, { b: later }], skew)).batches).toMatchObject([
      { price_cents: 200 },
    ]);
  });
});
