import { addBatch, deleteBatches } from "@kratje/client/edits/batches";
import { addBeer, deleteBeers, editBeer } from "@kratje/client/edits/beers";
import { takeOut } from "@kratje/client/edits/bottles";
import { readCollection } from "@kratje/client/queries/records";
import { exportCsv } from "@kratje/rules/export/csv";
import { csvRows } from "@kratje/rules/export/csv-rows";
import { exportJson } from "@kratje/rules/export/json";
import { countRecords } from "@kratje/rules/import/restore-plan";
import { LANGUAGES, LIMITS, TABLES } from "@kratje/schemas";
import fc from "fast-check";
import { expect, it } from "vitest";
import { batchDetails, beerDetails, openTestCellar, stockBeer } from "../support/cellar-samples";
import { anyCollection } from "./any-collection";
import { importInto, listsOf, preview, restoreInto } from "./support";

const stored = (cellar) => cellar.read(readCollection);
const backUp = async (cellar) => exportJson(await stored(cellar), new Date().toISOString());

/** Runs `check` on a collection as a device holds it, and an empty device. */
const onNewDevice =
  (check) =>
  async (collection, ...rest) => {
    const [old, fresh] = [await openTestCellar(), await openTestCellar()];
    await old.write(async (edit) => {
      for (const table of TABLES) await edit.store(table, collection[table]);
    });
    await check(await stored(old), fresh, ...rest);
    await Promise.all([old.close(), fresh.close()]);
  };

it("any collection, exported and restored, is equal and queued for a push", async () => {
  const check = onNewDevice(async (original, fresh) => {
    const json = exportJson(original, new Date().toISOString());
    await restoreInto(fresh, json);
    expect(await stored(fresh)).toEqual(original);
    const queued = await fresh.read((db) => db.selectFrom("outbox").selectAll().execute());
    expect(queued).toHaveLength(countRecords(original));
    expect(countRecords((await restoreInto(fresh, json)).changes)).toBe(0);
  });
  await fc.assert(fc.asyncProperty(anyCollection, check));
});

const beersBatchesAndGroups = (collection) =>
  csvRows(collection)
    .filter(({ record }) => record !== "consumption" && record !== "tasting")
    .map(({ beer_id, batch_id, group_id, ...cells }) => JSON.stringify(cells))
    .sort();

it("any collection's CSV comes back with the same beers, batches and groups, once", async () => {
  const check = onNewDevice(async (original, fresh, language) => {
    const expected = beersBatchesAndGroups(original);
    fc.pre(expected.length > 0);
    for (let round = 0; round < 2; round++) {
      await importInto(fresh, await exportCsv(original, language));
      expect(beersBatchesAndGroups(await stored(fresh))).toEqual(expected);
    }
  });
  await fc.assert(fc.asyncProperty(anyCollection, fc.constantFrom(...LANGUAGES), check));
});

it("reads its CSV the same after Excel has saved it", async () => {
  const cellar = await openTestCellar();
  await stockBeer(
    cellar,
    { name: "Crème", abv: 6.5, barcode: "0083783000085" },
    { price_cents: 350, currency: "EUR", best_before: "2038-10-26" },
  );
  const csv = await exportCsv(await stored(cellar), "nl");
  const saved = csv
    .slice(1)
    .replace("2038-10-26", "26-10-2038")
    .replace("3,50", "3,5")
    .replaceAll('"', "");
  expect(await preview(Buffer.from(saved, "latin1"))).toEqual(await preview(csv));
});

it("keeps what was done after the export, and takes no count from the file", async () => {
  const [cellar, other] = [await openTestCellar(), await openTestCellar()];
  const { beerId, batchId } = await stockBeer(cellar);
  const json = (await backUp(cellar)).replace('"count": 6', '"count": 99');
  await cellar.write((edit) => takeOut(edit, batchId, 2));
  await cellar.write((edit) => editBeer(edit, beerId, { name: "Renamed" }));

  await restoreInto(cellar, json);
  expect(await listsOf(cellar)).toEqual(["Renamed stock 4"]);
  await restoreInto(other, json);
  expect(await listsOf(other)).toEqual(["Test Tripel stock 6"]);
  await restoreInto(other, await backUp(cellar));
  expect(await listsOf(other)).toEqual(["Renamed stock 4"]);
});

it("brings beers back only when asked, as they were when deleted", async () => {
  const cellar = await openTestCellar();
  const { beerId, batchId } = await stockBeer(cellar);
  const wishId = await cellar.write((edit) =>
    addBeer(edit, beerDetails({ name: "Wanted", list: "wish" })),
  );
  const mistake = await cellar.write((edit) =>
    addBatch(edit, beerId, batchDetails({ count: 100 })),
  );
  await cellar.write((edit) => deleteBatches(edit, [mistake]));
  const json = await backUp(cellar);
  await cellar.write((edit) => takeOut(edit, batchId, 1));
  await cellar.write((edit) => addBatch(edit, beerId, batchDetails({ count: 10 })));
  await cellar.write((edit) => deleteBeers(edit, [beerId, wishId]));

  expect((await restoreInto(cellar, json)).deletedSince).toHaveLength(2);
  expect(await listsOf(cellar)).toEqual([]);
  await restoreInto(cellar, json, true);
  expect(await listsOf(cellar)).toEqual(["Test Tripel stock 15", "Wanted wish 0"]);
});

it("restores its own export past the size limit", async () => {
  const [cellar, fresh] = [await openTestCellar(), await openTestCellar()];
  await stockBeer(cellar);
  await restoreInto(fresh, (await backUp(cellar)).padEnd(LIMITS.fileBytes + 1));
  expect(await listsOf(fresh)).toEqual(["Test Tripel stock 6"]);
});

it("refuses an export with a record that breaks the rules", async () => {
  const cellar = await openTestCellar();
  await stockBeer(cellar);
  const json = (await backUp(cellar)).replace('"size_ml": 330', '"size_ml": 0');
  await expect(restoreInto(cellar, json)).rejects.toMatchObject({ code: "damaged" });
});
