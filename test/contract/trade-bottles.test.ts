import { fileRecord } from "@kratje/rules/stored-records";
import { LIMITS, pullAnswerSchema, tradeSchema } from "@kratje/schemas";
import { randomUUID } from "node:crypto";
import { beforeEach, describe, expect, test } from "vitest";
import { acceptedTrade, openTrade } from "../support/trading";
import { newUsers } from "../support/user";
import { aBatch, aBeer, anAdjustment, aTakeOut, stamp } from "../support/wire-samples";
import { bothBackends } from "./both-backends";

const SHORT = "409 stock_short";
const LABEL = { name: "Cuvée René", brewery: "Lindemans", style: "Gueuze", abv: 6 };
const KNOWN_AS = { ...LABEL, barcode: "0083783000085", catalog_id: randomUUID() };
const BOTTLE = { size_ml: 750, year: 2019, best_before: "2030-01-01" };
const PRIVATE = {
  price_cents: 987654321,
  currency: "EUR",
  place: "stash",
  shelf: "Secret shelf",
  note: "Secret note",
  drink_from: "2027-02-02",
};

describe.each(await bothBackends())("the bottles of a trade on the %s backend", (_, backend) => {
  let anna, bram, geuze;
  beforeEach(async () => {
    [anna, bram] = await newUsers(backend, 2);
    geuze = await anna.stock({ ...KNOWN_AS, notes: "Secret notes" }, { ...BOTTLE, ...PRIVATE });
  });
  const give = async (items, inReturn?) =>
    anna.succeed((await acceptedTrade(anna, items, bram, inReturn)).confirm);

  test("move only at the confirmation, into a new batch in Rest", async () => {
    const trade = await acceptedTrade(anna, [geuze.pick(2)], bram);
    expect([await anna.counts(), await bram.counts()]).toEqual([[6], []]);
    expect(await anna.succeed(trade.confirm)).toMatchObject({ state: "confirmed" });

    expect(await anna.counts()).toEqual([4]);
    const { beers, batches, adjustments } = pullAnswerSchema.parse(await bram.pull()).changes;
    const id = expect.any(String);
    expect(beers).toEqual([aBeer({ ...KNOWN_AS, id })]);
    expect(batches).toEqual([
      aBatch({ ...BOTTLE, id, beer_id: beers[0].id, place: "rest", count: 2 }),
    ]);
    expect(adjustments).toMatchObject([{ quantity: 2, reason: "traded" }]);
  });

  test("take no price, note, place or id along in any answer", async () => {
    const trade = await openTrade(anna, [geuze.pick(2)]);
    const answers = [
      await bram.ask(trade.read),
      await bram.ask(trade.accept, { code: trade.code }),
    ];
    await anna.succeed(trade.confirm);
    answers.push(await bram.ask(trade.read));
    for (const { body } of answers) {
      expect(body).toEqual(tradeSchema.parse(body));
      expect(body.items).toEqual([{ ...KNOWN_AS, ...BOTTLE, quantity: 2 }]);
    }

    const seen = [...answers, await bram.ask("GET /sync")].map(({ text }) => text).join();
    const ids = [anna.user_id, anna.email, geuze.beer.id, geuze.batch.id];
    for (const secret of [...Object.values(PRIVATE), "Secret notes", ...ids]) {
      expect(seen).not.toContain(JSON.stringify(secret));
    }
  });

  test("go both ways in a swap, and the offerer sees them first", async () => {
    const stout = await bram.stock({ name: "Stout" }, PRIVATE);
    const trade = await acceptedTrade(anna, [geuze.pick(2)], bram, [stout.pick(5)]);
    const { body, text } = await anna.ask(trade.read);
    expect(body.return_items).toMatchObject([{ name: "Stout", quantity: 5 }]);
    expect(text).not.toMatch(new RegExp(`price|Secret|${stout.batch.id}|${bram.user_id}`));

    await anna.succeed(trade.confirm);
    expect(await anna.counts()).toEqual([4, 5]);
    expect(await bram.counts()).toEqual([1, 2]);
  });

  test.each(["offerer", "receiver"])("all stay if the %s's have gone meanwhile", async (side) => {
    const stout = await bram.stock();
    const trade = await acceptedTrade(anna, [geuze.pick(6)], bram, [stout.pick(6)]);
    const [drinker, other, { batch }] =
      side === "offerer" ? [anna, bram, geuze] : [bram, anna, stout];
    await drinker.push({ consumptions: [aTakeOut({ batch_id: batch.id })] });

    expect(await anna.outcome(trade.confirm)).toBe(SHORT);
    expect(await anna.outcome(trade.confirm)).toBe(SHORT);
    expect(await bram.succeed(trade.read)).toMatchObject({ state: "cancelled", stock_short: true });
    expect([await drinker.counts(), await other.counts()]).toEqual([[5], [6]]);
  });

  test("must be in the giver's own Stock, counting a batch named twice once", async () => {
    const wished = await anna.stock({ list: "wish" });
    const brams = await bram.stock();
    const twice = [geuze.pick(4), geuze.pick(3)];
    for (const items of [[geuze.pick(7)], twice, [wished.pick(1)], [brams.pick(1)]]) {
      expect(await anna.outcome("POST /trades", { items })).toBe(SHORT);
    }
    for (const items of [[], [geuze.pick(0)], [geuze.pick(-1)], [geuze.pick(1.5)]]) {
      expect(await anna.outcome("POST /trades", { items })).toBe("400 invalid_request");
    }
    expect((await give([geuze.pick(4), geuze.pick(2)])).items).toMatchObject([{ quantity: 6 }]);
    expect([await anna.counts(), await bram.counts()]).toEqual([
      [0, 6],
      [6, 6],
    ]);
  });

  test("that a receiver lacks leave the offer open", async () => {
    const trade = await openTrade(anna, [geuze.pick(1)]);
    const items = [geuze.pick(1)];
    expect(await bram.outcome(trade.accept, { code: trade.code, items })).toBe(SHORT);
    expect(await anna.succeed(trade.read)).toMatchObject({ state: "open" });
  });

  test("join the receiver's beer of that name and brewery, which moves to Stock", async () => {
    const own = { name: "cuvee  rene", brewery: "LINDEMANS", notes: "Mine" };
    const wish = aBeer({ ...own, list: "wish", updated_at: stamp(5000) });
    const namesake = aBeer({ ...LABEL, brewery: "Another" });
    await bram.push({ beers: [wish, namesake] });
    await give([geuze.pick(2)]);
    const moved = { ...wish, list: "stock", updated_at: stamp(5001) };
    expect(await bram.held("beers")).toEqual([namesake, moved]);
    expect(await bram.held("batches")).toMatchObject([{ beer_id: wish.id, count: 2 }]);
  });

  test("of two batches make one new beer, and bring no deleted beer back", async () => {
    await bram.push({ beers: [aBeer({ ...LABEL, deleted: true })] });
    await give([geuze.pick(2), (await anna.stock(LABEL)).pick(1)]);
    const beers = await bram.held("beers");
    expect(beers.map(({ deleted }) => deleted)).toEqual([true, false]);
    expect(await bram.held("batches")).toMatchObject(Array(2).fill({ beer_id: beers[1].id }));
  });

  test("are not restored by a recount from a clock that runs ahead", async () => {
    const recount = anAdjustment({ batch_id: geuze.batch.id, quantity: 5, at: stamp(50_000) });
    await anna.push({ adjustments: [recount] });
    await give([geuze.pick(2)]);
    expect(await anna.counts()).toEqual([3]);
  });

  test("are not restored by a stale device that edits the price", async () => {
    await give([geuze.pick(2)]);
    await anna.push({ batches: [{ ...geuze.batch, price_cents: 100, updated_at: stamp(9) }] });
    expect(await anna.held("batches")).toMatchObject([{ count: 4, price_cents: 100 }]);
  });

  test("stay where they are if the receiver's collection is full", async () => {
    const beers = Array.from({ length: LIMITS.beers }, () => fileRecord("beers", aBeer()));
    await backend.services.store.records.put(bram.user_id, beers);
    const trade = await acceptedTrade(anna, [geuze.pick(2)], bram);
    expect(await anna.outcome(trade.confirm)).toBe("409 too_many_beers");
    expect(await anna.counts()).toEqual([6]);
  });
});
