import { DAY_MS } from "@kratje/rules/durations";
import { RATE_LIMITS } from "@kratje/rules/rate-limits";
import { fileRecord } from "@kratje/rules/stored-records";
import { LIMITS } from "@kratje/schemas";
import { describe, expect, test } from "vitest";
import { call } from "../support/calls";
import { shareBeers } from "../support/shared-group";
import { openTrade } from "../support/trading";
import { newUser } from "../support/user";
import { aBatch, aBeer, anAdjustment, aTakeOut, stamp } from "../support/wire-samples";
import { bothBackends } from "./both-backends";

const OFFERS = 60;
const rateLimits = { ...RATE_LIMITS, offersPerUser: { times: OFFERS, windowMs: DAY_MS } };

describe.each(await bothBackends({ rateLimits }))("on the %s backend", (_, backend) => {
  async function fill(user, table, length, make) {
    const records = Array.from({ length }, (_, index) => make(index));
    const filed = records.map((record) => fileRecord(table, record));
    await backend.services.store.records.put(user.user_id, filed);
    return records;
  }

  test("a beer takes no more batches than its limit, new or from another beer", async () => {
    const user = await newUser(backend);
    const [{ beer, batch }, other] = [await user.stock(), await user.stock()];
    const another = () => aBatch({ beer_id: beer.id });
    await fill(user, "batches", LIMITS.batchesPerBeer - 2, another);

    const surplus = [another(), { ...other.batch, beer_id: beer.id, updated_at: stamp(1) }];
    const edited = { ...batch, place: "stash", updated_at: stamp(1) };
    expect(await user.push({ batches: [another(), ...surplus, edited] })).toEqual(
      surplus.map(({ id }) => ({ table: "batches", id, code: "too_many_batches" })),
    );
    expect((await user.counts()).filter(Boolean)).toEqual([6, 6]);
  });

  test("a ledger that is read in parts is still replayed by time", async () => {
    const user = await newUser(backend);
    const batch_id = (await user.stock()).batch.id;
    await fill(user, "consumptions", 4500, (n) => aTakeOut({ batch_id, at: stamp(9000 - 2 * n) }));
    await user.push({ adjustments: [anAdjustment({ batch_id, quantity: 9000, at: stamp(1001) })] });
    expect(await user.counts()).toEqual([5000]);
  });

  test("a group past the size of a shared view is refused, also as a page", async () => {
    const user = await newUser(backend);
    const name = "€".repeat(LIMITS.nameLength);
    const beers = await fill(user, "beers", 8400, () =>
      aBeer({ name, brewery: name, style: name }),
    );
    const { invite_code: code, page } = await shareBeers(user, beers);
    expect(await user.outcome("POST /groups/join", { code })).toBe("409 group_too_large");
    expect((await call(backend, page)).text).toContain("too large to show");
  });

  test("offers are limited, and an account with many can be deleted", async () => {
    const user = await newUser(backend);
    const items = [(await user.stock()).pick(1)];
    for (let made = 0; made < OFFERS; made++) await openTrade(user, items);
    expect(await user.outcome("POST /trades", { items })).toBe("429 too_many_requests");
    expect(await user.outcome("DELETE /account")).toBe("204");
  });
});
