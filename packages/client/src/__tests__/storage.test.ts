import {
  batchDetails,
  beerDetails,
  openTestCellar,
  stockBeer,
} from "@kratje/test/support/cellar-samples";
import { openMemorySqlite } from "@kratje/test/support/memory-sqlite";
import { expect, it } from "vitest";
import { addBatch } from "../edits/batches";
import { addBeer, editBeer } from "../edits/beers";
import { readBeer } from "../queries/beer";
import { readListing } from "../queries/listing";
import { readCollection } from "../queries/records";

const outbox = (sqlite) => sqlite.query("select seq, table_name from outbox order by seq", []);

it("has everything again after a restart", async () => {
  const sqlite = await openMemorySqlite();
  const before = await openTestCellar(sqlite);
  await stockBeer(
    before,
    { name: "Cuvée 'René' \"🍺\"; --", abv: 5.5 },
    { best_before: "2038-10-26" },
  );
  await before.write((edit) => edit.remember({ language: "nl" }));

  const after = await openTestCellar(sqlite);
  expect(await after.read(readCollection)).toMatchObject({
    beers: [{ name: "Cuvée 'René' \"🍺\"; --", abv: 5.5, deleted: false }],
    batches: [{ best_before: "2038-10-26", count: 6 }],
  });
  expect(after.state().language).toBe("nl");
});

it("queues each record once, and anew when it changes again", async () => {
  const sqlite = await openMemorySqlite();
  const cellar = await openTestCellar(sqlite);
  const { beerId } = await stockBeer(cellar);
  await cellar.write((edit) => editBeer(edit, beerId, { style: "Tripel" }));
  await cellar.write((edit) => editBeer(edit, beerId, { style: "Tripel" }));
  expect(await outbox(sqlite)).toEqual([
    { seq: 2, table_name: "batches" },
    { seq: 3, table_name: "adjustments" },
    { seq: 4, table_name: "beers" },
  ]);
});

it("changes nothing and tells nobody when the disk is full, and works again after", async () => {
  const sqlite = await openMemorySqlite();
  const cellar = await openTestCellar(sqlite);
  const changes = [];
  cellar.subscribe((change) => changes.push(change));
  const save = () =>
    cellar.write(async (edit) => {
      await edit.remember({ lastPlace: "stash" });
      await addBatch(
        edit,
        await addBeer(edit, beerDetails()),
        batchDetails({ note: "€".repeat(10_000) }),
      );
    });

  await sqlite.query("pragma max_page_count = 1", []);
  await expect(save()).rejects.toThrow("full");
  expect((await cellar.read(readCollection)).beers).toEqual([]);
  expect([await outbox(sqlite), changes, cellar.state().lastPlace]).toEqual([[], [], "fridge"]);

  await sqlite.query("pragma max_page_count = 1000", []);
  await save();
  expect(changes).toMatchObject([{ listed: [{ name: "Test Tripel", bottles: 6 }] }]);
});

it("leaves a database from a newer version as it is", async () => {
  const sqlite = await openMemorySqlite();
  await stockBeer(await openTestCellar(sqlite));
  await sqlite.query("pragma user_version = 99", []);
  await expect(openTestCellar(sqlite)).rejects.toMatchObject({ code: "database_too_new" });
  expect(await sqlite.query("select name from beers", [])).toEqual([{ name: "Test Tripel" }]);
});

it("refuses a file that is no database", async () => {
  const sqlite = await openMemorySqlite(new Uint8Array(4096).fill(7));
  await expect(openTestCellar(sqlite)).rejects.toThrow("not a database");
});

it("migrates whole after being stopped in mid-migration", async () => {
  const sqlite = await openMemorySqlite();
  const stopping = {
    ...sqlite,
    query: (statement, parameters) =>
      statement.includes("table listings")
        ? Promise.reject(new Error("stopped"))
        : sqlite.query(statement, parameters),
  };
  await expect(openTestCellar(stopping)).rejects.toThrow("stopped");
  expect(await stockBeer(await openTestCellar(sqlite))).toHaveProperty("beerId");
});

it("keeps children that come before their parent, and shows them with it", async () => {
  const source = await openTestCellar();
  const { beerId } = await stockBeer(source);
  const records = await source.read(readCollection);

  const cellar = await openTestCellar();
  await cellar.write((edit) => edit.store("adjustments", records.adjustments));
  await cellar.write((edit) => edit.store("batches", [{ ...records.batches[0], count: 999 }]));
  expect(await cellar.read((db) => readListing(db, { limit: 5 }))).toEqual([]);
  await cellar.write((edit) => edit.store("beers", records.beers));
  expect((await cellar.read((db) => readBeer(db, beerId))).batches).toMatchObject([{ count: 6 }]);
});

it("refuses the 50,001st beer", async () => {
  const sqlite = await openMemorySqlite();
  const cellar = await openTestCellar(sqlite);
  await sqlite.query(
    `with recursive n(i) as (select 1 union all select i + 1 from n where i < 49999)
     insert into listings (id, list, sort_key, bottles) select i, 'done', i, 0 from n`,
    [],
  );
  await stockBeer(cellar);
  await expect(stockBeer(cellar)).rejects.toMatchObject({ code: "too_many_beers" });
});
