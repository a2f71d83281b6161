import { awardAllCaps } from "@kratje/backend/controllers/caps.controller";
import { DAY_MS } from "@kratje/rules/durations";
import { describe, expect, test } from "vitest";
import { aProduct, fixEntry, scoreOf } from "../support/products";
import { newUsers } from "../support/user";
import { bothBackends } from "./both-backends";

describe.each(await bothBackends())("Caps on the %s backend", (_, backend) => {
  const { clock } = backend;

  async function annasEntry() {
    const [anna, bram] = await newUsers(backend, 2);
    return { anna, bram, entry: await anna.succeed("POST /catalog", aProduct()) };
  }

  test("a contribution becomes a Cap after exactly 30 days, once", async () => {
    const { anna } = await annasEntry();
    clock.advance(30 * DAY_MS - 1);
    expect(await scoreOf(anna)).toEqual({ caps: 0, pending: 1 });
    clock.advance(1);
    expect(await scoreOf(anna)).toEqual({ caps: 1, pending: 0 });
    clock.advance(60 * DAY_MS);
    await awardAllCaps(backend.services);
    expect(await scoreOf(anna)).toEqual({ caps: 1, pending: 0 });
  });

  test.each([
    ["just within 30 days takes the Cap away", 30 * DAY_MS - 1, 0],
    ["after 30 days leaves a Cap that was not yet counted", 30 * DAY_MS, 1],
  ])("a correction %s", async (_, after, caps) => {
    const { anna, bram, entry } = await annasEntry();
    clock.advance(after);
    await fixEntry(bram, entry, { abv: 9 });
    clock.advance(30 * DAY_MS);
    expect(await scoreOf(anna)).toEqual({ caps, pending: 0 });
    expect(await scoreOf(bram)).toEqual({ caps: 1, pending: 0 });
  });

  test("a change in spaces is no contribution, and supersedes none", async () => {
    const { anna, bram, entry } = await annasEntry();
    expect(await fixEntry(bram, entry, { name: "TestTri pel" })).toEqual(entry);
    expect(await scoreOf(anna)).toEqual({ caps: 0, pending: 1 });
    expect(await scoreOf(bram)).toEqual({ caps: 0, pending: 0 });
  });

  test("editing your own version earns nothing more, before or after its Cap", async () => {
    const { anna, entry } = await annasEntry();
    const second = await fixEntry(anna, entry, { abv: 9 });
    clock.advance(30 * DAY_MS);
    expect(await fixEntry(anna, second, { abv: 10 })).toMatchObject({ version: 3, abv: 10 });
    clock.advance(30 * DAY_MS);
    expect(await scoreOf(anna)).toEqual({ caps: 1, pending: 0 });
  });

  test("two users who correct each other in turn have one contribution between them", async () => {
    const { anna, bram, entry } = await annasEntry();
    let latest = entry;
    for (const [abv, user] of [bram, anna, bram, anna].entries()) {
      latest = await fixEntry(user, latest, { abv });
    }
    expect(await scoreOf(anna)).toEqual({ caps: 0, pending: 1 });
    expect(await scoreOf(bram)).toEqual({ caps: 0, pending: 0 });
  });

  test("the entry of a deleted account stays, and can be corrected", async () => {
    const { anna, bram, entry } = await annasEntry();
    await anna.ask("DELETE /account");
    clock.advance(30 * DAY_MS);
    await awardAllCaps(backend.services);
    expect(await fixEntry(bram, entry, { abv: 9 })).toMatchObject({ id: entry.id, version: 2 });
    expect(await scoreOf(bram)).toEqual({ caps: 0, pending: 1 });
  });
});
