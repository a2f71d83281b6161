import { recoverFromRestore } from "@kratje/backend/controllers/restore.controller";
import { removeExpired } from "@kratje/backend/controllers/upkeep.controller";
import { MINUTE_MS } from "@kratje/rules/durations";
import { spellShareCode } from "@kratje/rules/share-codes";
import { TRADE_KEPT_MS, TRADE_LIFE_MS } from "@kratje/rules/trades/lifecycle";
import { beforeEach, describe, expect, test } from "vitest";
import { openTrade } from "../support/trading";
import { newUsers } from "../support/user";
import { stamp } from "../support/wire-samples";
import { bothBackends } from "./both-backends";

const GONE = "404 not_found";
const OWN = "409 own_trade";
const TAKEN = "409 trade_taken";
const CLOSED = "409 trade_closed";
const EARLY = "409 trade_not_accepted";
const LATE = "410 trade_expired";

/** After these steps, what the offerer, the receiver and a third holder of the code get. */
// prettier-ignore
const OUTCOMES = [
  // steps                  read                  accept                 confirm               cancel
  ["",                      [200, 200, 200],      [OWN, 200, 200],       [EARLY, GONE, GONE],  [200, 200, 200]],
  ["expire",                [LATE, LATE, LATE],   [OWN, LATE, LATE],     [LATE, GONE, GONE],   [LATE, LATE, LATE]],
  ["cancel expire",         [200, 200, 200],      [OWN, CLOSED, CLOSED], [CLOSED, GONE, GONE], [200, 200, 200]],
  ["accept",                [200, 200, GONE],     [OWN, 200, TAKEN],     [200, GONE, GONE],    [200, 200, GONE]],
  ["accept expire",         [LATE, LATE, GONE],   [OWN, LATE, TAKEN],    [LATE, GONE, GONE],   [LATE, LATE, GONE]],
  ["accept cancel",         [200, 200, GONE],     [OWN, 200, TAKEN],     [CLOSED, GONE, GONE], [200, 200, GONE]],
  ["accept confirm expire", [200, 200, GONE],     [OWN, 200, TAKEN],     [200, GONE, GONE],    [CLOSED, CLOSED, GONE]],
];

describe.each(await bothBackends())("a trade on the %s backend", (_, backend) => {
  let anna, bram, cleo, tripel, trade;
  const as = (user, step) =>
    user.ask(trade[step], step === "read" ? undefined : { code: trade.code });
  const STEPS = {
    accept: () => as(bram, "accept"),
    cancel: () => as(bram, "cancel"),
    confirm: () => as(anna, "confirm"),
    expire: () => backend.clock.advance(TRADE_LIFE_MS),
  };

  beforeEach(async () => {
    [anna, bram, cleo] = await newUsers(backend, 3);
    tripel = await anna.stock({}, { count: 100 });
    trade = await openTrade(anna, [tripel.pick(2)]);
  });

  test.each(OUTCOMES)("after '%s' answers everyone as the rules say", async (steps, ...table) => {
    const answers = [];
    for (const action of ["read", "accept", "confirm", "cancel"]) {
      answers.push([]);
      for (const user of [anna, bram, cleo]) {
        trade = await openTrade(anna, [tripel.pick(1)]);
        for (const step of steps.match(/\w+/g) ?? []) await STEPS[step]();
        answers.at(-1).push((await as(user, action)).outcome);
      }
    }
    expect(answers).toEqual(table.map((outcomes) => outcomes.map(String)));
  });

  test("is open for ten minutes, under a code that can be typed in any way", async () => {
    expect(trade).toMatchObject({ role: "offerer", expires_at: stamp(10 * MINUTE_MS) });
    backend.clock.advance(10 * MINUTE_MS - 1);
    const code = spellShareCode(trade.code).toLowerCase();
    const seen = await bram.succeed(`GET /trades/${code}%20`);
    expect(seen).toMatchObject({ state: "open", role: "receiver", check_number: null });
    expect(await bram.succeed(trade.accept, { code })).toMatchObject({ state: "accepted" });
  });

  test("shows both sides the same number, which a repeated accept leaves alone", async () => {
    const { body: accepted } = await as(bram, "accept");
    expect(accepted.check_number).toMatch(/^\d{4}$/);
    const items = [(await bram.stock()).pick(1)];
    expect(await bram.succeed(trade.accept, { code: trade.code, items })).toEqual(accepted);
    expect(await anna.succeed(trade.read)).toEqual({ ...accepted, role: "offerer" });
  });

  test("needs its code from anyone but a party", async () => {
    const { code } = await openTrade(anna, [tripel.pick(1)]);
    expect(await bram.outcome(trade.accept, { code })).toBe(GONE);
    expect(await bram.outcome(trade.cancel, { code })).toBe(GONE);
    expect(await bram.outcome(trade.cancel)).toBe(GONE);
    expect(await anna.succeed(trade.cancel)).toMatchObject({ state: "cancelled" });
  });

  test.each([
    ["cancelled", ["accept"], []],
    ["confirmed", ["accept", "confirm"], [2]],
  ])("reads as %s, without the items, once the offerer is deleted", async (state, steps, left) => {
    for (const step of steps) await STEPS[step]();
    expect(await anna.outcome("DELETE /account")).toBe("204");
    expect(await bram.succeed(trade.read)).toMatchObject({ state, items: [] });
    expect(await bram.counts()).toEqual(left);
  });

  test("is cancelled, and stays closed to others, once the receiver is deleted", async () => {
    await bram.succeed(trade.accept, { code: trade.code, items: [(await bram.stock()).pick(1)] });
    await bram.ask("DELETE /account");
    expect(await anna.succeed(trade.read)).toMatchObject({ state: "cancelled", return_items: [] });
    expect(await anna.outcome(trade.confirm)).toBe(CLOSED);
    expect(await cleo.outcome(trade.read)).toBe(GONE);
    expect(await anna.counts()).toEqual([100]);
  });

  test.each([
    ["cancelled", []],
    ["cancelled", ["accept"]],
    ["confirmed", ["accept", "confirm"]],
  ])("is %s after %j and a restore from backup", async (state, steps) => {
    for (const step of steps) await STEPS[step]();
    await recoverFromRestore(backend.services.store);
    expect(await anna.succeed(trade.read)).toMatchObject({ state });
  });

  test("is forgotten 30 days after its expiry", async () => {
    await STEPS.cancel();
    for (const [ms, outcome] of [
      [TRADE_KEPT_MS, "200"],
      [TRADE_LIFE_MS, GONE],
    ]) {
      backend.clock.advance(ms);
      await removeExpired(backend.services);
      expect(await anna.outcome(trade.read)).toBe(outcome);
    }
  });
});
