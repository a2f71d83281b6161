import { recoverFromRestore } from "@kratje/backend/controllers/restore.controller";
import { inChunks } from "@kratje/rules/arrays";
import { PULL_PAGE } from "@kratje/rules/cursor";
import { UNSHARED } from "@kratje/rules/merge";
import { LIMITS } from "@kratje/schemas";
import { beforeEach, describe, expect, test } from "vitest";
import { syncer } from "../support/calls";
import { aBatch, aBeer, aGroup, anAdjustment, aTakeOut, stamp } from "../support/wire-samples";
import { bothBackends } from "./both-backends";

describe.each(await bothBackends())("a pull from the %s backend", (_, backend) => {
  let account, device;
  beforeEach(async () => {
    account = await backend.signIn();
    device = syncer(backend, account);
  });

  test("brings only what is new, with the server's time", async () => {
    await device.push({ beers: [aBeer()] });
    const { cursor } = await device.pull();
    backend.clock.advance(7);
    expect(await device.pull(cursor)).toEqual({
      changes: {},
      cursor,
      more: false,
      reset: false,
      server_time: stamp(7),
    });

    const groups = [aGroup({ updated_at: stamp(-1e9) })];
    await device.push({ groups });
    expect((await device.pull(cursor)).changes).toEqual({ groups });
  });

  test("gives a batch the count of its beer's whole ledger, never the pushed one", async () => {
    const source = aBatch({ count: 99 });
    const target = aBatch({ beer_id: source.beer_id, count: 99 });
    const batch_id = source.id;
    await device.push({
      batches: [source],
      consumptions: [aTakeOut({ batch_id, quantity: 4 }), aTakeOut({ batch_id, deleted: true })],
      adjustments: [
        anAdjustment({ batch_id, quantity: 6 }),
        anAdjustment({ batch_id, kind: "move", to_batch_id: target.id, quantity: 5, at: stamp(2) }),
      ],
    });
    const { cursor, changes } = await device.pull();
    expect(changes.batches).toEqual([{ ...source, count: 0 }]);
    await device.push({ batches: [target] });
    expect((await device.pull(cursor)).changes).toEqual({ batches: [{ ...target, count: 2 }] });
  });

  test("comes in pages of a bounded number of records", async () => {
    const entries = Array.from({ length: 2 * PULL_PAGE.records }, () => aTakeOut());
    for (const consumptions of inChunks(entries, 1500)) await device.push({ consumptions });
    const pages = (await device.pullPages()).map(({ changes }) => changes.consumptions);
    expect(pages).toEqual(inChunks(entries, PULL_PAGE.records));
  });

  test("comes in pages of a bounded number of bytes", async () => {
    const beers = Array.from({ length: 60 }, () => aBeer({ notes: "€".repeat(LIMITS.noteLength) }));
    await device.push({ beers });
    const pages = (await device.pullPages()).map(({ changes }) => changes.beers);
    expect(pages.flat()).toEqual(beers);
    for (const page of pages) {
      expect(Buffer.byteLength(JSON.stringify(page.slice(1)))).toBeLessThan(PULL_PAGE.bytes);
    }
  });

  test.each([
    ["of another epoch", (cursor) => `x${cursor}`],
    ["ahead of the user's history", (cursor) => `${cursor}0`],
    ["that is none", () => "%00.1e99"],
  ])("starts over for a cursor %s", async (_, spoil) => {
    await device.push({ beers: [aBeer()] });
    const first = await device.pull();
    expect(first.reset).toBe(false);
    expect(await device.pull(spoil(first.cursor))).toEqual({ ...first, reset: true });
  });

  test("starts over once after a restore, with the share codes cleared", async () => {
    const { store } = backend.services;
    const group = aGroup({ invite_code: "ABCD2345", public_slug: "slug" });
    await store.records.put(account.user_id, [{ table: "groups", key: group.id, record: group }]);
    const { cursor } = await device.pull();

    await recoverFromRestore(store);
    const after = await device.pull(cursor);
    expect(after).toMatchObject({ reset: true, changes: { groups: [{ ...group, ...UNSHARED }] } });
    expect((await device.pull(after.cursor)).reset).toBe(false);
  });
});
