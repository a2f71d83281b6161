import { UNSHARED } from "@kratje/rules/merge";
import { fileRecord } from "@kratje/rules/stored-records";
import { LIMITS } from "@kratje/schemas";
import { beforeEach, describe, expect, test } from "vitest";
import { syncer } from "../support/calls";
import { aBatch, aBeer, aCollection, aGroup, aTakeOut, stamp } from "../support/wire-samples";
import { bothBackends } from "./both-backends";

describe.each(await bothBackends())("a push to the %s backend", (_, backend) => {
  const { records } = backend.services.store;
  let account, device;
  beforeEach(async () => {
    account = await backend.signIn();
    device = syncer(backend, account);
  });
  const held = async (since?) => (await device.pull(since)).changes;

  test("comes back field for field, also when it is sent twice", async () => {
    const collection = aCollection();
    expect([await device.push(collection), await device.push(collection)]).toEqual([[], []]);
    expect(await held()).toEqual(collection);
  });

  test("may leave out optional fields and tables, and unknown fields are dropped", async () => {
    const beer = aBeer();
    const { id, name, list, created_at, updated_at } = beer;
    await device.push({
      beers: [{ id, name, list, created_at, updated_at, mood: 1 }],
      groups: null,
    });
    expect(await held()).toEqual({ beers: [beer] });
  });

  test("may give null for a default, ids in upper case and a barcode as it is printed", async () => {
    const beer = aBeer({ barcode: "0083783000085" });
    const [batch, entry, group] = [aBatch({ beer_id: beer.id }), aTakeOut(), aGroup()];
    const rejected = await device.push({
      beers: [{ ...beer, id: beer.id.toUpperCase(), barcode: "083783000085", deleted: null }],
      batches: [{ ...batch, beer_id: beer.id.toUpperCase(), count: null }],
      consumptions: [{ ...entry, reason: null }],
      groups: [{ ...group, show_amounts: null }],
    });
    expect(rejected).toEqual([]);
    expect(await held()).toEqual({
      beers: [beer],
      batches: [batch],
      consumptions: [entry],
      groups: [group],
    });
  });

  test.each([
    [1, "Second"],
    [0, "First"],
    [-1, "First"],
  ])("stamped %i ms later leaves “%s”, which the pusher pulls again", async (ms, name) => {
    const beer = aBeer({ name: "First" });
    await device.push({ beers: [beer] });
    const { cursor } = await device.pull();
    await device.push({ beers: [{ ...beer, name: "Second", updated_at: stamp(ms) }] });
    expect((await held(cursor)).beers).toMatchObject([{ name }]);
  });

  test("can strike a ledger entry out, and change nothing else of it", async () => {
    const [entry, next] = [aTakeOut(), aTakeOut()];
    await device.push({ consumptions: [entry] });
    await device.push({ consumptions: [{ ...entry, quantity: 3, deleted: true }, next] });
    await device.push({ consumptions: [{ ...entry, at: stamp(9) }] });
    expect(await held()).toEqual({ consumptions: [next, { ...entry, deleted: true }] });
  });

  test("with the same key twice merges the two", async () => {
    const [beer, entry] = [aBeer({ updated_at: stamp(5) }), aTakeOut({ deleted: true })];
    await device.push({ beers: [beer, { ...beer, name: "Older", updated_at: stamp() }] });
    await device.push({ consumptions: [{ ...entry, deleted: false }, entry] });
    expect(await held()).toEqual({ beers: [beer], consumptions: [entry] });
  });

  test("has each bad record rejected by itself", async () => {
    const good = aBeer({ updated_at: stamp(60_000) });
    const early = aTakeOut({ at: stamp(60_001) });
    const bad = [
      { name: "" },
      { name: "a\0b" },
      { notes: "\ud83c" },
      { abv: 71 },
      { id: "7" },
      { updated_at: "2026-02-30T00:00:00.000Z" },
    ].map(aBeer);
    const rejected = await device.push({
      beers: [...bad, good],
      consumptions: [early],
      tastings: [null],
      group_members: [{ group_id: "a", beer_id: "b" }],
    });
    expect(rejected).toEqual([
      ...bad.map(({ id }) => ({ table: "beers", id, code: "invalid_record" })),
      { table: "consumptions", id: early.id, code: "stamp_in_future" },
      { table: "tastings", id: "", code: "invalid_record" },
      { table: "group_members", id: "a:b", code: "invalid_record" },
    ]);
    expect(await held()).toEqual({ beers: [good] });
  });

  test("may name a year once it has begun somewhere", async () => {
    const batches = [aBatch({ year: 2027 })];
    backend.clock.set("2026-12-31T09:59:59.999Z");
    device = syncer(backend, await backend.signIn());
    expect(await device.push({ batches })).toMatchObject([{ code: "invalid_record" }]);
    backend.clock.advance(1);
    expect(await device.push({ batches })).toEqual([]);
  });

  test("can neither share a group nor change its sharing, but deleting it revokes", async () => {
    const shared = { invite_code: "ABCD2345", public_slug: "slug", show_amounts: true };
    const group = aGroup(shared);
    await device.push({ groups: [group] });
    expect((await held()).groups).toMatchObject([UNSHARED]);

    await records.put(account.user_id, [{ table: "groups", key: group.id, record: group }]);
    await device.push({ groups: [{ ...group, ...UNSHARED, name: "New", updated_at: stamp(1) }] });
    expect((await held()).groups).toMatchObject([{ ...shared, name: "New" }]);

    await device.push({ groups: [{ ...group, deleted: true, updated_at: stamp(2) }] });
    expect((await held()).groups).toMatchObject([{ ...UNSHARED, deleted: true }]);
  });

  test("of over 2,000 records changes nothing", async () => {
    const beers = Array.from({ length: LIMITS.pushRecords }, () => aBeer());
    await expect(device.push({ beers, groups: [aGroup()] })).rejects.toThrow(
      "413 too_many_records",
    );
    expect(await held()).toEqual({});
    expect(await device.push({ beers })).toEqual([]);
  });

  test("into a full collection can edit and delete, and add only what fits", async () => {
    const owned = Array.from({ length: LIMITS.beers - 1 }, () => aBeer());
    await records.put(
      account.user_id,
      owned.map((beer) => fileRecord("beers", beer)),
    );
    const edited = { ...owned[0], name: "Edited", updated_at: stamp(1) };
    const surplus = aBeer();

    expect(await device.push({ beers: [aBeer(), surplus, edited] })).toEqual([
      { table: "beers", id: surplus.id, code: "too_many_beers" },
    ]);
    const deleted = { ...edited, deleted: true, updated_at: stamp(2) };
    expect(await device.push({ beers: [surplus, deleted] })).toEqual([]);
    const undeleted = { ...edited, updated_at: stamp(3) };
    expect(await device.push({ beers: [undeleted] })).toMatchObject([{ code: "too_many_beers" }]);
  });
});
