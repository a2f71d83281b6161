import { TRADE_LIFE_MS } from "@kratje/rules/trades/lifecycle";
import { call, overHttp } from "@kratje/test/support/calls";
import { dumpDatabase } from "@kratje/test/support/dump-database";
import { acceptedTrade, openTrade } from "@kratje/test/support/trading";
import { newUsers } from "@kratje/test/support/user";
import { aTakeOut } from "@kratje/test/support/wire-samples";
import { beforeEach, expect, test, vi } from "vitest";
import { backendForFile, queueBehind } from "./backend-for-file";

const backend = await backendForFile();

let anna, bram, cleo, tripel, stout;
beforeEach(async () => {
  [anna, bram, cleo] = await newUsers(backend, 3);
  // Named after their owners, so that a search for an id finds their beers too.
  tripel = await anna.stock({ name: `Tripel of ${anna.user_id}` });
  stout = await bram.stock({ name: `Stout of ${bram.user_id}` });
});

const counts = () => Promise.all([anna, bram, cleo].map((user) => user.counts()));
const swap = () => acceptedTrade(anna, [tripel.pick(2)], bram, [stout.pick(1)]);
const UNMOVED = [[6], [6], []];
const SWAPPED = [[4, 1], [5, 2], []];

function behindUser({ user_id }, calls, meanwhile?) {
  return queueBehind(backend, ({ users }) => users.lock(user_id), calls, meanwhile);
}

function behindTrade({ id }, calls, meanwhile?) {
  return queueBehind(backend, ({ trades }) => trades.lock(id), calls, meanwhile);
}

test("of two who accept at once, one gets the bottles", async () => {
  const trade = await openTrade(anna, [tripel.pick(2)]);
  const accepts = [cleo, bram].map(
    (user) => () => user.outcome(trade.accept, { code: trade.code }),
  );
  expect(await behindTrade(trade, accepts)).toEqual(["200", "409 trade_taken"]);
  await anna.succeed(trade.confirm);
  expect(await counts()).toEqual([[4], [6], [2]]);
});

test("a double confirm moves the bottles once", async () => {
  const trade = await swap();
  const confirm = () => anna.outcome(trade.confirm);
  expect(await behindTrade(trade, [confirm, confirm])).toEqual(["200", "200"]);
  expect(await counts()).toEqual(SWAPPED);
});

test("a confirm whose answer is lost can be repeated, even after expiry", async () => {
  const trade = await swap();
  const line = new AbortController();
  const confirm = () =>
    fetch(`${backend.url}/trades/${trade.id}/confirm`, {
      method: "POST",
      headers: { authorization: `Bearer ${anna.token}` },
      signal: line.signal,
    }).catch(({ name }) => name);
  expect(await behindTrade(trade, [confirm], () => line.abort())).toEqual(["AbortError"]);
  await vi.waitUntil(async () => (await bram.succeed(trade.read)).state === "confirmed", 30_000);

  backend.clock.advance(TRADE_LIFE_MS);
  expect(await anna.succeed(trade.confirm)).toMatchObject({ state: "confirmed" });
  expect(await counts()).toEqual(SWAPPED);
});

test("the same bottles in two trades go to one receiver", async () => {
  const first = await acceptedTrade(anna, [tripel.pick(4)], cleo);
  const second = await acceptedTrade(anna, [tripel.pick(4)], bram, [stout.pick(1)]);
  const confirms = [first, second].map((trade) => () => anna.outcome(trade.confirm));
  expect(await behindUser(anna, confirms)).toEqual(["200", "409 stock_short"]);
  expect(await counts()).toEqual([[2], [6], [4]]);
});

test("a take-out that lands just before the confirm is counted", async () => {
  const trade = await swap();
  const consumptions = [aTakeOut({ batch_id: stout.batch.id, quantity: 6 })];
  const calls = [() => bram.push({ consumptions }), () => anna.outcome(trade.confirm)];
  expect(await behindUser(bram, calls)).toEqual([[], "409 stock_short"]);
  expect(await counts()).toEqual([[6], [0], []]);
});

test("two opposite trades both go through, without a deadlock", async () => {
  const annas = await acceptedTrade(anna, [tripel.pick(2)], bram);
  const brams = await acceptedTrade(bram, [stout.pick(1)], anna);
  const confirms = [() => anna.outcome(annas.confirm), () => bram.outcome(brams.confirm)];
  expect(await behindUser(anna, confirms)).toEqual(["200", "200"]);
  expect(await counts()).toEqual(SWAPPED);
});

test("a trade that expires while its confirm waits moves nothing", async () => {
  const trade = await swap();
  const expire = () => backend.clock.advance(TRADE_LIFE_MS);
  const outcomes = await behindTrade(trade, [() => anna.outcome(trade.confirm)], expire);
  expect(outcomes).toEqual(["410 trade_expired"]);
  expect(await counts()).toEqual(UNMOVED);
});

test.each([
  ["confirm", "cancel", SWAPPED],
  ["cancel", "confirm", UNMOVED],
])("a %s wins from a %s that comes just after it", async (first, second, expected) => {
  const trade = await swap();
  const steps = {
    confirm: () => anna.outcome(trade.confirm),
    cancel: () => call(overHttp(backend.url), trade.cancel, bram).then(({ outcome }) => outcome),
  };
  const outcomes = await behindTrade(trade, [steps[first], steps[second]]);
  expect(outcomes).toEqual(["200", "409 trade_closed"]);
  expect(await counts()).toEqual(expected);
});

test.each([
  ["offerer", "before", ["204", "404 not_found"], "cancelled", UNMOVED[1]],
  ["offerer", "after", ["200", "204"], "confirmed", SWAPPED[1]],
  ["receiver", "before", ["204", "409 trade_closed"], "cancelled", UNMOVED[0]],
  ["receiver", "after", ["200", "204"], "confirmed", SWAPPED[0]],
])("the %s is deleted just %s the confirm", async (side, when, outcomes, state, left) => {
  const trade = await swap();
  const [leaver, other] = side === "offerer" ? [anna, bram] : [bram, anna];
  const calls = [() => leaver.outcome("DELETE /account"), () => anna.outcome(trade.confirm)];
  expect(await behindTrade(trade, when === "before" ? calls : calls.reverse())).toEqual(outcomes);

  expect(await other.succeed(trade.read)).toMatchObject({ state });
  expect(await other.counts()).toEqual(left);
  const traces = (await dumpDatabase(backend.db))
    .split("\n")
    .filter((row) => row.includes(leaver.user_id) && !row.startsWith(`records (${other.user_id}`));
  expect(traces).toEqual([]);
});

test("an account that is being deleted can't offer or accept", async () => {
  const trade = await openTrade(anna, [tripel.pick(2)]);
  const outcomes = await behindUser(bram, [
    () => bram.outcome("DELETE /account"),
    () => bram.outcome(trade.accept, { code: trade.code }),
    () => bram.outcome("POST /trades", { items: [stout.pick(1)] }),
  ]);
  expect(outcomes).toEqual(["204", "401 signed_out", "401 signed_out"]);
  expect(await anna.succeed(trade.read)).toMatchObject({ state: "open" });
});

test("both parties of two opposite trades are deleted at once", async () => {
  const trades = [await swap(), await acceptedTrade(bram, [stout.pick(1)], anna)];
  const deletions = [anna, bram].map((user) => () => user.outcome("DELETE /account"));
  expect(await behindTrade(trades[1], deletions)).toEqual(["204", "204"]);
  expect(await dumpDatabase(backend.db)).not.toMatch(new RegExp(`${anna.user_id}|${bram.user_id}`));
});
