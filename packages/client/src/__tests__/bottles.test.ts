import { batchDetails, openTestCellar, stockBeer } from "@kratje/test/support/cellar-samples";
import fc from "fast-check";
import { beforeEach, describe, expect, it } from "vitest";
import { addBatch, deleteBatches, editBatch } from "../edits/batches";
import { deleteBeers, moveBeers } from "../edits/beers";
import { addBottles, takeOut } from "../edits/bottles";
import { readBeer } from "../queries/beer";
import { readListTotals } from "../queries/listing";
import { readCollection } from "../queries/records";

let cellar, beerId, batchId, time;
const shown = () => cellar.read((db) => readBeer(db, beerId));
const counts = async () => (await shown()).batches.map((batch) => batch.count);
const stored = () => cellar.read(readCollection);
const take = (quantity) => cellar.write((edit) => takeOut(edit, batchId, quantity));

beforeEach(async () => {
  time = Date.parse("2027-01-07T12:00:00.000Z");
  cellar = await openTestCellar(undefined, () => time);
  ({ beerId, batchId } = await stockBeer(cellar));
});

describe("taking out", () => {
  it("lowers the count and writes one consumption", async () => {
    expect((await take(2)).bottlesLeft).toBe(4);
    expect(await counts()).toEqual([4]);
    expect((await stored()).consumptions).toMatchObject([{ batch_id: batchId, quantity: 2 }]);
    expect(await cellar.read(readListTotals)).toEqual([{ list: "stock", beers: 1, bottles: 4 }]);
  });

  it("refuses more than the batch holds, also when two requests race", async () => {
    const results = await Promise.allSettled([take(4), take(4)]);
    expect(results[1].reason.code).toBe("not_enough_bottles");
    expect(await counts()).toEqual([2]);
  });

  it.each([0, -1, 1.5])("refuses a quantity of %s", async (quantity) => {
    await expect(take(quantity)).rejects.toThrow();
    expect(await counts()).toEqual([6]);
  });

  it("counts even if the clock was set back", async () => {
    time -= 365 * 86_400_000;
    await take(1);
    expect(await counts()).toEqual([5]);
  });

  it("is undone by striking the entry out, once", async () => {
    const { undo } = await take(2);
    await cellar.write(undo);
    await cellar.write(undo);
    expect(await counts()).toEqual([6]);
    expect((await stored()).consumptions).toMatchObject([{ deleted: true }]);
  });

  it("brings a beer back from Done when its last bottle is undone", async () => {
    const { undo } = await take(6);
    await cellar.write((edit) => moveBeers(edit, [beerId], "done"));
    await cellar.write(undo);
    expect(await shown()).toMatchObject({ beer: { list: "stock" }, batches: [{ count: 6 }] });
  });
});

describe("editing a batch", () => {
  it("leaves the ledger alone unless the count was changed", async () => {
    await cellar.write((edit) => editBatch(edit, batchId, { price_cents: 350, currency: "EUR" }));
    expect((await stored()).adjustments).toHaveLength(1);
  });

  it("leaves the description's stamp alone if only the count was changed", async () => {
    time += 5000;
    await cellar.write((edit) => editBatch(edit, batchId, { count: 4 }));
    expect((await stored()).batches).toMatchObject([
      { count: 4, updated_at: "2027-01-07T12:00:00.000Z" },
    ]);
  });

  it("refuses to add past 9999", async () => {
    await expect(cellar.write((edit) => addBottles(edit, batchId, 9994))).rejects.toMatchObject({
      code: "too_many_bottles",
    });
  });
});

describe("deleting", () => {
  it("keeps tombstones, and Undo restores only the batches that went with the beer", async () => {
    const older = await cellar.write((edit) => addBatch(edit, beerId, batchDetails({ count: 3 })));
    await cellar.write((edit) => deleteBatches(edit, [older]));
    const undo = await cellar.write((edit) => deleteBeers(edit, [beerId]));
    expect(await shown()).toBeNull();
    expect(await cellar.read(readListTotals)).toEqual([]);
    expect((await stored()).beers).toMatchObject([{ deleted: true }]);

    await cellar.write(undo);
    expect(await counts()).toEqual([6]);
  });
});

it("keeps the batches of a beer that moves to another list", async () => {
  await cellar.write((edit) => moveBeers(edit, [beerId], "wish"));
  expect(await counts()).toEqual([6]);
});

it("agrees with plain arithmetic after any steps, whatever the clock does", async () => {
  const step = fc.record({
    kind: fc.constantFrom("take", "add", "count"),
    quantity: fc.integer({ min: 1, max: 8 }),
    jump: fc.integer({ min: -100_000, max: 100_000 }),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(step), async (steps) => {
      ({ beerId, batchId } = await stockBeer(cellar));
      let expected = 6;
      for (const { kind, quantity, jump } of steps) {
        time += jump;
        if (kind === "count") {
          await cellar.write((edit) => editBatch(edit, batchId, { count: quantity }));
          expected = quantity;
        } else if (kind === "add") {
          await cellar.write((edit) => addBottles(edit, batchId, quantity));
          expected += quantity;
        } else if (quantity <= expected) {
          await take(quantity);
          expected -= quantity;
        }
      }
      expect(await counts()).toEqual([expected]);
    }),
    { numRuns: 30 },
  );
});
