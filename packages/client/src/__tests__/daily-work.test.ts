import { openTestCellar, stockBeer } from "@kratje/test/support/cellar-samples";
import { beforeEach, describe, expect, it } from "vitest";
import { deleteBatches } from "../edits/batches";
import { deleteBeers, moveBeers } from "../edits/beers";
import { takeOut } from "../edits/bottles";
import { logAdjustments } from "../edits/ledger";
import { moveBottles } from "../edits/moving";
import { undoEntries } from "../edits/undo-entries";
import { addToTray, changeTrayItem } from "../haul/tray";
import { unpackTray } from "../haul/unpack";
import { readBeer } from "../queries/beer";
import { readHistory, readTakenOut } from "../queries/history";
import { readCollection } from "../queries/records";
import { applyStockTake, tally } from "../stock-take/stock-take";

const VINTAGE = {
  place: "stash",
  year: 2018,
  price_cents: 950,
  currency: "EUR",
  best_before: "2038-10-26",
  size_ml: 750,
};
const [KNOWN, UNKNOWN] = ["5410228141785", "96385074"];

let cellar, beerId, batchId;
const shown = () => cellar.read((db) => readBeer(db, beerId));
const spread = async () => (await shown()).batches.map(({ place, count }) => `${place} ${count}`);
const chill = (quantity) =>
  cellar.write((edit) => moveBottles(edit, batchId, quantity, { place: "fridge", shelf: null }));
const history = async (scope = {}) =>
  (await cellar.read((db) => readHistory(db, scope, 50))).lines.map(({ entry }) => entry);
const undo = (entry) => cellar.write((edit) => undoEntries(edit, [entry]));

beforeEach(async () => {
  cellar = await openTestCellar(undefined, () => Date.parse("2027-01-07T12:00:00.000Z"));
  ({ beerId, batchId } = await stockBeer(cellar, { barcode: KNOWN }, VINTAGE));
});

describe("moving", () => {
  it("takes year, price and dates along, joins an equal batch, and is no drinking", async () => {
    await chill(2);
    await chill(1);
    expect((await shown()).batches).toMatchObject([
      { ...VINTAGE, place: "fridge", count: 3 },
      { count: 3 },
    ]);
    expect((await cellar.read(readCollection)).consumptions).toEqual([]);
  });

  it("changes only the place of a whole batch", async () => {
    await chill(6);
    expect([await spread(), (await history()).length]).toEqual([["fridge 6"], 1]);
  });

  it.each([0, 1])(
    "can't be undone once side %i is counted, whether that is applied or not",
    async (side) => {
      const undoMove = await chill(2);
      const { id, count } = (await shown()).batches[side];
      for (const step of [(edit) => tally(edit, id, count), applyStockTake]) {
        await cellar.write(step);
        await expect(cellar.write(undoMove)).rejects.toMatchObject({ code: "cannot_undo_move" });
      }
      expect(await spread()).toEqual(["fridge 2", "stash 4"]);
    },
  );

  it("can't be undone while a moved bottle is drunk, and leaves no trace once it can", async () => {
    const undoMove = await chill(2);
    const [chilled] = (await shown()).batches;
    const drink = await cellar.write((edit) => takeOut(edit, chilled.id, 1));
    await expect(cellar.write(undoMove)).rejects.toMatchObject({ code: "cannot_undo_move" });

    await cellar.write(drink.undo);
    await cellar.write(undoMove);
    expect(await spread()).toEqual(["stash 6"]);
  });
});

it("a stock-take changes nothing until applied, and a bottle taken out after counting stays out", async () => {
  await cellar.write((edit) => tally(edit, batchId, 4));
  await cellar.write((edit) => takeOut(edit, batchId, 1));
  expect(await spread()).toEqual(["stash 5"]);
  await cellar.write(applyStockTake);
  expect(await spread()).toEqual(["stash 3"]);
});

describe("history", () => {
  it("runs from new to old, for one beer or all", async () => {
    await cellar.write((edit) =>
      takeOut(edit, batchId, 1, { reason: "gifted", rating: null, note: null }),
    );
    await stockBeer(cellar);
    expect((await history({ beerId })).map(({ reason }) => reason)).toEqual(["gifted", "added"]);
    expect(await history()).toHaveLength(3);
  });

  it("undoes exactly the chosen entry, which then counts for no month", async () => {
    for (const quantity of [2, 1]) await cellar.write((edit) => takeOut(edit, batchId, quantity));
    await undo((await history())[1]);
    expect(await spread()).toEqual(["stash 5"]);
    expect(await cellar.read((db) => readTakenOut(db, { from: "2027-01", until: "2027-02" }))).toBe(
      1,
    );
  });

  it("spends no Undo on a deleted batch, and returns its bottles once that is back", async () => {
    await cellar.write((edit) => takeOut(edit, batchId, 6));
    await cellar.write((edit) => moveBeers(edit, [beerId], "done"));
    await cellar.write((edit) => deleteBatches(edit, [batchId]));
    const [deletion, takenOut] = await history();
    await expect(undo(takenOut)).rejects.toMatchObject({ code: "cannot_undo_deleted" });
    await undo(deletion);
    await undo(takenOut);
    expect(await shown()).toMatchObject({
      beer: { list: "stock" },
      batches: [{ count: 6, deleted: false }],
    });
  });

  it("brings a deleted beer back", async () => {
    await cellar.write((edit) => deleteBeers(edit, [beerId]));
    await undo((await history())[0]);
    expect(await shown()).toMatchObject({
      beer: { deleted: false },
      batches: [{ count: 6, deleted: false }],
    });
  });

  it("won't undo a trade", async () => {
    const [batch] = (await shown()).batches;
    const [traded] = await cellar.write((edit) =>
      logAdjustments(edit, [{ batch, kind: "delta", quantity: -2, reason: "traded" }]),
    );
    await expect(undo(traded)).rejects.toMatchObject({ code: "cannot_undo_trade" });
  });
});

describe("a haul", () => {
  const scan = (...codes) =>
    Promise.all(codes.map((code) => cellar.write((edit) => addToTray(edit, code))));
  const unpack = () => cellar.write((edit) => unpackTray(edit, "stash"));

  it("keeps new bottles apart from a dated vintage, and leaves an unknown code waiting", async () => {
    await scan(KNOWN, UNKNOWN, KNOWN);
    expect(await unpack()).toBe(2);
    await scan(KNOWN);
    await unpack();
    expect((await shown()).batches).toMatchObject([
      { year: 2018, count: 6 },
      { year: null, size_ml: 750, count: 3 },
    ]);
    expect(cellar.state().tray).toEqual([{ barcode: UNKNOWN, count: 1 }]);
  });

  it("gives a named code to the Wish beer of that name, and moves it to Stock", async () => {
    ({ beerId } = await stockBeer(
      cellar,
      { name: "Zinnebir", list: "wish" },
      { count: 0, place: "stash" },
    ));
    await scan(UNKNOWN);
    await cellar.write((edit) =>
      changeTrayItem(edit, UNKNOWN, { label: { name: "zinnebir", brewery: null } }),
    );
    await unpack();
    expect(await shown()).toMatchObject({
      beer: { list: "stock", barcode: UNKNOWN },
      batches: [{ count: 1 }],
    });
  });
});

describe("Undo of a move, after a delete", () => {
  it("leaves the beer deleted, and on its former list for when it comes back", async () => {
    const moveBack = await cellar.write((edit) => moveBeers(edit, [beerId], "done"));
    const bringBack = await cellar.write((edit) => deleteBeers(edit, [beerId]));
    await cellar.write(moveBack);
    expect(await shown()).toBeNull();
    await cellar.write(bringBack);
    expect((await shown()).beer.list).toBe("stock");
  });

  it("leaves the batch deleted", async () => {
    const moveBack = await chill(6);
    await cellar.write((edit) => deleteBatches(edit, [batchId]));
    await cellar.write(moveBack);
    expect(await spread()).toEqual([]);
  });
});
