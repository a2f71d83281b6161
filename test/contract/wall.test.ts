import { awardAllCaps } from "@kratje/backend/controllers/caps.controller";
import { recoverFromRestore } from "@kratje/backend/controllers/restore.controller";
import { CAP_AFTER_MS } from "@kratje/rules/caps";
import { describe, expect, onTestFinished, test } from "vitest";
import { aProduct } from "../support/products";
import { newUser } from "../support/user";
import { bothBackends } from "./both-backends";

const CHANGE = "PATCH /profile";

describe.each(await bothBackends())("the %s backend's Wall of Fame", (_, backend) => {
  async function member(choices = {}, caps = 0) {
    const user = await newUser(backend);
    onTestFinished(() => user.ask("DELETE /account"));
    await user.succeed(CHANGE, choices);
    await backend.services.store.profiles.addCaps(user.user_id, caps);
    return user;
  }
  const wall = async () => (await (await newUser(backend)).succeed("GET /wall")).entries;

  test("is empty after a restore, since anyone may have left it since the backup", async () => {
    await member({ display_name: "Anna", on_wall: true });
    await recoverFromRestore(backend.services.store);
    expect(await wall()).toEqual([]);
  });

  test("lists a user only while they opt in and have a name", async () => {
    const anna = await member();
    const blank = { display_name: null, on_wall: false, caps: 0, pending: 0 };
    expect(await anna.succeed("GET /profile")).toEqual(blank);

    const listed = [{ rank: 1, display_name: "Anna B", caps: 0 }];
    for (const [change, entries] of [
      [{ display_name: " Anna  B " }, []],
      [{ on_wall: true }, listed],
      [{ display_name: null }, []],
      [{ display_name: "Anna B" }, listed],
      [{ on_wall: false }, []],
    ]) {
      const profile = await anna.succeed(CHANGE, { ...change, caps: 99 });
      expect(await anna.succeed("GET /profile")).toEqual(profile);
      expect(await wall(), JSON.stringify(change)).toEqual(entries);
    }
  });

  test("shows a Cap to others once the job has run", async () => {
    const anna = await member({ display_name: "Anna", on_wall: true });
    await anna.succeed("POST /catalog", aProduct());
    backend.clock.advance(CAP_AFTER_MS);
    await awardAllCaps(backend.services);
    expect(await wall()).toEqual([{ rank: 1, display_name: "Anna", caps: 1 }]);
  });

  test("holds the best hundred, and ties share a rank", async () => {
    for (const [n, caps] of [5, 9, 5, 2, ...Array(98).fill(1)].entries()) {
      await member({ display_name: `User ${100 + n}`, on_wall: true }, caps);
    }
    const entries = await wall();
    expect(entries.map(({ rank }) => rank)).toEqual([1, 2, 2, 4, ...Array(96).fill(5)]);
    expect(entries.slice(0, 3).map(({ display_name }) => display_name)).toEqual([
      "User 101",
      "User 100",
      "User 102",
    ]);
  });

  test("gives a name to one user in any letter case, until that account is deleted", async () => {
    const [anna, bram] = [await member({ display_name: "Émile Weiß" }), await member()];
    const wanted = { display_name: "éMILE WEISS", on_wall: true };
    expect(await bram.outcome(CHANGE, wanted)).toBe("409 name_taken");
    expect(await bram.succeed("GET /profile")).toMatchObject({ on_wall: false });
    expect(await anna.succeed(CHANGE, wanted)).toMatchObject(wanted);

    await anna.ask("DELETE /account");
    expect(await wall()).toEqual([]);
    expect(await bram.outcome(CHANGE, wanted)).toBe("200");
  });

  test("gives a name that two ask for at once to one", async () => {
    const users = [await member(), await member()];
    const outcomes = users.map((user) => user.outcome(CHANGE, { display_name: "Hop" }));
    expect((await Promise.all(outcomes)).sort()).toEqual(["200", "409 name_taken"]);
  });

  test.each(["ab", " ab ", "x".repeat(21), "An\u200bna", "An\0na"])(
    "refuses the name %j",
    async (display_name) => {
      expect(await (await member()).outcome(CHANGE, { display_name })).toBe("400 invalid_request");
    },
  );
});
