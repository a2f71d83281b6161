import { recoverFromRestore } from "@kratje/backend/controllers/restore.controller";
import { UNSHARED } from "@kratje/rules/merge";
import { beforeEach, describe, expect, test } from "vitest";
import { call } from "../support/calls";
import { shareBeers } from "../support/shared-group";
import { newUsers } from "../support/user";
import { aBatch, aBeer, aCollection, aGroup, anAdjustment, stamp } from "../support/wire-samples";
import { bothBackends } from "./both-backends";

const GONE = "404 not_found";
const AS_THE_APP = { headers: { accept: "application/json, text/plain, */*" } };

describe.each(await bothBackends())("a shared group on the %s backend", (_, backend) => {
  let anna, bram, collection, shared;
  beforeEach(async () => {
    [anna, bram] = await newUsers(backend, 2);
    collection = aCollection();
    await anna.push(collection);
    shared = await shareBeers(anna, collection.beers);
  });

  const bothWays = () =>
    Promise.all([
      bram.ask("POST /groups/join", { code: ` ${shared.invite_code.toLowerCase()}-` }),
      call(backend, shared.page, AS_THE_APP),
    ]);
  const outcomes = async () => (await bothWays()).map(({ outcome }) => outcome);
  async function view() {
    const [joined, linked] = await bothWays();
    expect(linked.text).toBe(joined.text);
    return joined.body;
  }
  const pulled = async () => (await anna.held("groups")).find(({ id }) => id === shared.group.id);

  test("shows labels and lists, and amounts only while the owner says so", async () => {
    const { name, brewery, style, abv } = collection.beers[0];
    const label = { name, brewery, style, abv, list: "stock" };
    expect(await view()).toEqual({ name: "Trappists", beers: [label] });

    await anna.succeed(shared.share, { show_amounts: true });
    const batch = { size_ml: 330, year: 2019, count: 5, price_cents: 999_999_999, currency: "EUR" };
    expect(await view()).toEqual({ name: "Trappists", beers: [{ ...label, batches: [batch] }] });

    await anna.succeed(shared.share, { show_amounts: false });
    expect((await view()).beers).toEqual([label]);
  });

  test("holds the members that show, by list and then by name", async () => {
    const beers = [
      aBeer({ name: "Left the group" }),
      aBeer({ name: "Deleted", deleted: true }),
      aBeer({ name: "Abt", list: "done" }),
      aBeer({ name: "Bock", list: "wish" }),
      aBeer({ name: "Rochefort 10" }),
      aBeer({ name: "rochefort 8" }),
    ];
    await anna.push({ beers });
    const { beer } = await anna.stock({ name: "Deleted, with bottles", deleted: true });
    const { beer: notHers } = await bram.stock({ name: "Bram's" });
    shared = await shareBeers(anna, [...beers, beer, notHers]);
    await anna.push({
      group_members: [{ ...shared.members[0], deleted: true, updated_at: stamp(1) }],
    });
    const names = (await view()).beers.map(({ name }) => name);
    expect(names).toEqual(["Deleted, with bottles", "rochefort 8", "Rochefort 10", "Bock", "Abt"]);
  });

  test("adds up batches that differ only in place, and leaves out empty ones", async () => {
    const { beer } = await anna.stock();
    const stashed = aBatch({ beer_id: beer.id, place: "stash" });
    await anna.push({
      batches: [stashed, aBatch({ beer_id: beer.id, year: 2001 })],
      adjustments: [anAdjustment({ batch_id: stashed.id, quantity: 2 })],
    });
    shared = await shareBeers(anna, [beer], { show_amounts: true });
    expect((await view()).beers[0].batches).toMatchObject([{ year: null, count: 8 }]);
  });

  test("reaches the owner's devices without a new stamp, so a queued rename wins", async () => {
    const { cursor } = await anna.pull();
    backend.clock.advance(5000);
    const sharing = await anna.succeed(shared.share, { invite: true, show_amounts: true });
    expect(shared).toMatchObject({ ...sharing, show_amounts: false });
    expect((await anna.pull(cursor)).changes).toEqual({
      groups: [{ ...shared.group, ...sharing }],
    });

    await anna.push({ groups: [{ ...shared.group, name: "Renamed", updated_at: stamp(1) }] });
    expect(await pulled()).toMatchObject({ name: "Renamed", ...sharing });
  });

  test("is revoked at once, and stays so after a stale device syncs", async () => {
    const stale = { ...(await pulled()), show_amounts: true, updated_at: stamp(9) };
    await anna.succeed(shared.share, { invite: false });
    expect(await outcomes()).toEqual([GONE, "200"]);
    expect(await anna.succeed(shared.share, { link: false })).toEqual(UNSHARED);
    expect(await outcomes()).toEqual([GONE, GONE]);

    await anna.push({ groups: [stale] });
    expect(await pulled()).toMatchObject(UNSHARED);
    await anna.succeed(shared.share, { invite: true, link: true });
    expect(await outcomes()).toEqual([GONE, GONE]);
  });

  test("is revoked by deleting the group, and undeleting doesn't share it again", async () => {
    const group = await pulled();
    await anna.push({ groups: [{ ...group, deleted: true, updated_at: stamp(1) }] });
    expect(await outcomes()).toEqual([GONE, GONE]);
    expect(await anna.outcome(shared.share, { link: true })).toBe(GONE);
    await anna.push({ groups: [{ ...group, updated_at: stamp(2) }] });
    expect(await outcomes()).toEqual([GONE, GONE]);
  });

  test.each([
    ["deleting the account", () => anna.ask("DELETE /account")],
    ["a restore from backup", () => recoverFromRestore(backend.services.store)],
  ])("is revoked by %s", async (_, act) => {
    await act();
    expect(await outcomes()).toEqual([GONE, GONE]);
  });

  test("can't be taken over by pushing a group with its codes", async () => {
    const { invite_code, public_slug } = shared;
    await bram.push({ groups: [aGroup({ name: "Mine", invite_code, public_slug })] });
    expect(await bram.held("groups")).toMatchObject([UNSHARED]);
    expect((await view()).name).toBe("Trappists");
  });
});
