import {
  loadProducts,
  revertAccount,
  revertEntry,
} from "@kratje/backend/controllers/curation.controller";
import { CAP_AFTER_MS } from "@kratje/rules/caps";
import { beforeEach, describe, expect, test } from "vitest";
import { aProduct, fixEntry, scoreOf } from "../support/products";
import { newUsers } from "../support/user";
import { bothBackends } from "./both-backends";

describe.each(await bothBackends())("the operator of the %s backend", (_, backend) => {
  const { store, clock } = backend.services;
  let anna, bram, vandal;
  beforeEach(async () => {
    [anna, bram, vandal] = await newUsers(backend, 3);
  });

  const add = (user, fields?) => user.succeed("POST /catalog", aProduct(fields));
  const spoil = (entry, name = "Spoilt") => fixEntry(vandal, entry, { name });
  const lookUp = async ({ barcode }) => (await anna.ask(`GET /catalog/${barcode}`)).body;
  const revert = async ({ barcode }) => (await revertEntry(store, barcode, clock.now())).after;
  async function capsInTheEnd() {
    backend.clock.advance(CAP_AFTER_MS);
    return (await Promise.all([anna, bram, vandal].map(scoreOf))).map(({ caps }) => caps);
  }

  test("loads only barcodes that the catalog lacks under either key", async () => {
    const annas = await add(anna, { barcode: "01810622" });
    const products = [aProduct(), aProduct({ barcode: "0018200001062", name: "Loaded" })];
    expect(await loadProducts(store, products, clock.now())).toBe(1);
    expect(await lookUp(products[1])).toEqual(annas);

    const fixed = await fixEntry(bram, await lookUp(products[0]), { abv: 9 });
    expect(await loadProducts(store, products, clock.now())).toBe(0);
    expect(await lookUp(products[0])).toEqual(fixed);
    expect(await capsInTheEnd()).toEqual([1, 1, 0]);
  });

  test("reverts all the edits of an entry's last author, and gives the Cap back", async () => {
    const entry = await add(anna);
    const spoilt = await spoil(await spoil(entry), "Spoilt again");
    await revert(entry);
    expect(await lookUp(entry)).toEqual({ ...entry, version: 4 });
    await expect(fixEntry(bram, spoilt, { abv: 9 })).rejects.toThrow("409 catalog_conflict");
    expect(await capsInTheEnd()).toEqual([1, 0, 0]);
  });

  test("goes one author further back with each revert, until the entry is gone", async () => {
    const product = aProduct();
    await loadProducts(store, [product], clock.now());
    await spoil(await fixEntry(anna, await lookUp(product), { name: "Anna's" }));
    expect(await revert(product)).toMatchObject({ name: "Anna's" });
    expect(await revert(product)).toMatchObject(product);
    expect(await revert(product)).toBeNull();
    await expect(revert(product)).rejects.toThrow("no such barcode");

    expect(await add(bram, product)).toMatchObject({ version: 1 });
    expect(await capsInTheEnd()).toEqual([0, 1, 0]);
  });

  test("opens no way to a second Cap for an author whose version comes back", async () => {
    const entry = await add(anna);
    expect(await capsInTheEnd()).toEqual([1, 0, 0]);
    const edited = await fixEntry(anna, await revert(await spoil(entry)), { abv: 9 });
    expect(await revert(await spoil(edited))).toMatchObject({ name: entry.name, abv: 9 });
    expect(await capsInTheEnd()).toEqual([1, 0, 0]);
  });

  test("reverts a whole account, except what others have corrected since", async () => {
    const invented = await add(vandal);
    const spoilt = await spoil(await add(anna));
    const mended = await fixEntry(bram, await spoil(await add(anna)), { name: "Mended" });

    expect(await revertAccount(store, vandal.user_id, clock.now())).toHaveLength(2);
    expect(await revertAccount(store, vandal.user_id, clock.now())).toEqual([]);
    expect(await lookUp(invented)).toMatchObject({ error: { code: "not_found" } });
    expect(await lookUp(spoilt)).toMatchObject({ name: "Test Tripel" });
    expect(await lookUp(mended)).toEqual(mended);
    expect(await capsInTheEnd()).toEqual([1, 1, 0]);
    expect(await revert(mended)).toMatchObject({ name: "Test Tripel" });
  });

  test("takes no earned Cap away", async () => {
    const entry = await add(anna);
    backend.clock.advance(CAP_AFTER_MS);
    await revert(entry);
    expect(await capsInTheEnd()).toEqual([1, 0, 0]);
  });
});
