import { DAY_MS } from "@kratje/rules/durations";
import { LIMITS } from "@kratje/schemas";
import { describe, expect, test } from "vitest";
import { aProduct, newBarcode } from "../support/products";
import { newUser, newUsers } from "../support/user";
import { stamp } from "../support/wire-samples";
import { bothBackends } from "./both-backends";

const SUBMIT = "POST /catalog";

describe.each(await bothBackends())("the %s backend's catalog", (_, backend) => {
  test("gives one user's entry to another, and does not say whose it is", async () => {
    const [anna, bram] = await newUsers(backend, 2);
    const product = aProduct();
    const entry = await anna.succeed(SUBMIT, { ...product, name: " Test \n Tripel " });
    expect(entry).toEqual({ ...product, id: expect.any(String), version: 1, updated_at: stamp() });
    expect(await bram.succeed(`GET /catalog/${product.barcode}`)).toEqual(entry);
  });

  test.each([newBarcode(), "5410228141267", "beer", "%00"])("has nothing for %s", async (code) => {
    const anna = await newUser(backend);
    expect(await anna.outcome(`GET /catalog/${code}`)).toBe("404 not_found");
  });

  test.each([
    ["0 83783-00008 5", "0083783000085", "083783000085"],
    ["01816927", "0018200001697", "018200001697"],
    ["01810622", "01810622", "0018200001062"],
  ])("keeps %s as %s, and knows %s for the same bottle", async (typed, key, other) => {
    const anna = await newUser(backend);
    const entry = await anna.succeed(SUBMIT, aProduct({ barcode: typed }));
    expect(entry.barcode).toBe(key);
    expect(await anna.succeed(`GET /catalog/${other}`)).toEqual(entry);
    expect(await anna.succeed(SUBMIT, aProduct({ barcode: other }))).toEqual(entry);
  });

  test.each([{ barcode: "5410228141267" }, { name: "  " }, { abv: 71 }, { base_version: 0 }])(
    "refuses %o and names the field",
    async (wrong) => {
      const answer = await (await newUser(backend)).ask(SUBMIT, { ...aProduct(), ...wrong });
      expect(answer.outcome).toBe("400 invalid_request");
      expect(Object.keys(answer.body.error.fields)).toEqual(Object.keys(wrong));
    },
  );

  test.each([1, null, 9])("answers a fix of version %s with the current entry", async (base) => {
    const [anna, bram, cleo] = await newUsers(backend, 3);
    const product = aProduct();
    await anna.succeed(SUBMIT, product);
    const fixed = await bram.succeed(SUBMIT, { ...product, abv: 9, base_version: 1 });
    expect(fixed).toMatchObject({ abv: 9, version: 2 });

    const late = await cleo.ask(SUBMIT, { ...product, abv: 7, base_version: base });
    expect(late).toMatchObject({ outcome: "409 catalog_conflict", body: { entry: fixed } });
    expect(await cleo.succeed(SUBMIT, { ...product, abv: 9, base_version: base })).toEqual(fixed);
  });

  test("lets one of eight win who add a barcode at once, and again when they fix it", async () => {
    const users = await newUsers(backend, 8);
    const product = aProduct();
    for (const base_version of [null, 1]) {
      const answers = await Promise.all(
        users.map((user, n) =>
          user.ask(SUBMIT, { ...product, name: `Beer ${n} on ${base_version}`, base_version }),
        ),
      );
      const [won, ...lost] = answers.sort((a, b) => a.outcome.localeCompare(b.outcome));
      expect(won.outcome).toBe("200");
      expect(lost.map(({ body }) => body.entry)).toEqual(Array(7).fill(won.body));
    }
  });

  test("finds entries by the starts of words in name and brewery, names first", async () => {
    const anna = await newUser(backend);
    for (const [name, brewery] of [
      ["Aardbei Weiße", "Nøgne Ø"],
      ["Weisse Lupus", "Brasserie d’Orval"],
      ["Lupus 10", null],
    ]) {
      await anna.succeed(SUBMIT, aProduct({ name, brewery, style: "Saison" }));
    }
    const found = async (query) => {
      const { entries } = await anna.succeed(`GET /catalog?q=${encodeURIComponent(query)}`);
      return entries.map(({ name }) => name);
    };

    expect(await found("WEISS")).toEqual(["Weisse Lupus", "Aardbei Weiße"]);
    expect(await found("nogne aard")).toEqual(["Aardbei Weiße"]);
    expect(await found("orval")).toEqual(["Weisse Lupus"]);
    expect(await found("d'orv")).toEqual(["Weisse Lupus"]);
    expect(await found("10 lupus!")).toEqual(["Lupus 10"]);
    for (const query of [
      "",
      "saison",
      "upus",
      "%",
      "_",
      "\\",
      "' | !x:*",
      "\0",
      "㌖".repeat(200),
    ]) {
      expect(await found(query), query).toEqual([]);
    }
  });

  test("finds a corrected entry by its new name only, however long that folds", async () => {
    const anna = await newUser(backend);
    const product = aProduct({ name: "Misspelt" });
    await anna.succeed(SUBMIT, product);
    const name = `Respelt ${"㌖".repeat(190)}`;
    const fixed = await anna.succeed(SUBMIT, { ...product, name, base_version: 1 });
    expect(await anna.succeed("GET /catalog?q=misspelt")).toEqual({ entries: [] });
    expect(await anna.succeed("GET /catalog?q=respelt")).toEqual({ entries: [fixed] });
  });

  test("takes 500 contributions a day from a user, and suggests 20 of them", async () => {
    const anna = await newUser(backend);
    const products = Array.from({ length: LIMITS.contributionsPerDay }, () => aProduct());
    for (const product of products) await anna.succeed(SUBMIT, product);
    expect((await anna.succeed("GET /catalog?q=proef")).entries).toHaveLength(20);

    const extra = aProduct();
    expect(await anna.outcome(SUBMIT, extra)).toBe("429 too_many_contributions");
    expect(await anna.outcome(`GET /catalog/${extra.barcode}`)).toBe("404 not_found");
    expect(await anna.outcome(SUBMIT, products[0])).toBe("200");
    backend.clock.advance(DAY_MS);
    expect(await anna.outcome(SUBMIT, extra)).toBe("200");
  });
});
