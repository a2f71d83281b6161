import { openTestCellar, stockBeer } from "@kratje/test/support/cellar-samples";
import { randomUUID } from "node:crypto";
import { beforeEach, describe, expect, it } from "vitest";
import { deleteBeers, editBeer } from "../edits/beers";
import { addGroup, addToGroup, deleteGroup, removeFromGroup } from "../edits/groups";
import { lookUpBarcode } from "../queries/barcode";
import { readBeer } from "../queries/beer";
import { readGroups } from "../queries/groups";
import { readListing } from "../queries/listing";

let cellar;
beforeEach(async () => {
  cellar = await openTestCellar();
});

it("pages through the listing in the order that people expect", async () => {
  for (const name of ["Rochefort 10", "Émelisse", "duvel", "Rochefort 8", "Fou' Foune", "duvel"]) {
    await stockBeer(cellar, { name });
  }
  const first = await cellar.read((db) => readListing(db, { limit: 1 }));
  const rest = await cellar.read((db) => readListing(db, { after: first[0], limit: 10 }));
  expect([...first, ...rest].map((beer) => beer.name)).toEqual([
    "duvel",
    "duvel",
    "Émelisse",
    "Fou' Foune",
    "Rochefort 8",
    "Rochefort 10",
  ]);
});

describe("barcodes", () => {
  it("finds a typed eight-digit code when it is scanned as UPC-E", async () => {
    await stockBeer(cellar, { barcode: "01810622" });
    const { own } = await cellar.read((db) => lookUpBarcode(db, "0018200001062"));
    expect(own).toMatchObject([{ name: "Test Tripel" }]);
  });

  it("ties a beer to the cached entry of its barcode, until the barcode changes", async () => {
    const entry = {
      id: randomUUID(),
      barcode: "5410228141785",
      name: "Leffe",
      version: 1,
      updated_at: "2027-01-01T00:00:00.000Z",
    };
    await cellar.write((edit) => edit.db.insertInto("catalog_cache").values(entry).execute());
    const { beerId } = await stockBeer(cellar, { barcode: entry.barcode });
    expect(await cellar.read((db) => lookUpBarcode(db, entry.barcode))).toMatchObject({
      cached: entry,
      own: [{ catalog_id: entry.id }],
    });

    await cellar.write((edit) => editBeer(edit, beerId, { barcode: null }));
    expect((await cellar.read((db) => readBeer(db, beerId))).beer.catalog_id).toBeNull();
  });
});

describe("groups", () => {
  let beerId, groupId;
  const sizes = async () => (await cellar.read(readGroups)).map((group) => group.beers);

  beforeEach(async () => {
    ({ beerId } = await stockBeer(cellar));
    groupId = await cellar.write((edit) => addGroup(edit, "Trappists"));
    await cellar.write((edit) => addToGroup(edit, groupId, [beerId]));
  });

  it("holds a beer once", async () => {
    await cellar.write((edit) => addToGroup(edit, groupId, [beerId]));
    expect(await sizes()).toEqual([1]);
  });

  it.each([
    ["removing a member", (edit) => removeFromGroup(edit, groupId, [beerId]), [0]],
    ["deleting a member", (edit) => deleteBeers(edit, [beerId]), [0]],
    ["deleting the group", (edit) => deleteGroup(edit, groupId), []],
  ])("undoes %s", async (_what, change, between) => {
    const undo = await cellar.write(change);
    expect(await sizes()).toEqual(between);
    await cellar.write(undo);
    expect(await sizes()).toEqual([1]);
    expect((await cellar.read((db) => readBeer(db, beerId))).groups).toMatchObject([
      { name: "Trappists" },
    ]);
  });
});
