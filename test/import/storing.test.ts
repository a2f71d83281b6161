import { deleteBatches, editBatch } from "@kratje/client/edits/batches";
import { moveBeers } from "@kratje/client/edits/beers";
import { takeOut } from "@kratje/client/edits/bottles";
import { importDraft } from "@kratje/client/import/import-draft";
import { readCollection } from "@kratje/client/queries/records";
import { planImport, tally } from "@kratje/rules/import/import-plan";
import { planRestore } from "@kratje/rules/import/restore-plan";
import { LIMITS } from "@kratje/schemas";
import { beforeEach, expect, it } from "vitest";
import { openTestCellar, stockBeer } from "../support/cellar-samples";
import { CELLAR_SHEET, lines, UNTAPPD_CHECKINS, UNTAPPD_LIST } from "../support/import-samples";
import { draftOf, importInto, listsOf } from "./support";

let cellar;
const stored = () => cellar.read(readCollection);
beforeEach(async () => {
  cellar = await openTestCellar();
});

it.each(
  Object.entries({
    CELLAR_SHEET,
    UNTAPPD_CHECKINS,
    UNTAPPD_LIST,
    GROUPED: lines("name,group", "Bock,Winter", "Bock,Winter"),
  }),
)("a second import of %s changes nothing, even with other choices", async (_, file) => {
  await importInto(cellar, file, { size_ml: 750, place: "fridge" });
  const first = await stored();
  await importInto(cellar, file);
  expect(await stored()).toEqual(first);
});

it("brings no bottles back that were drunk, moved or cleared away since", async () => {
  await importInto(cellar, CELLAR_SHEET);
  const [mars, porter] = (await stored()).batches
    .filter(({ count }) => count > 0)
    .sort((a, b) => b.count - a.count);
  await cellar.write((edit) => takeOut(edit, mars.id, 2));
  await cellar.write((edit) => editBatch(edit, mars.id, { place: "fridge", price_cents: 1 }));
  await cellar.write((edit) => takeOut(edit, porter.id, 4));
  await cellar.write((edit) => deleteBatches(edit, [porter.id]));
  await cellar.write((edit) => moveBeers(edit, [porter.beer_id], "done"));

  await importInto(cellar, CELLAR_SHEET);
  expect(await listsOf(cellar)).toEqual([
    "Bière de Mars stock 3",
    "Mørk Porter done 0",
    "Zomerwit done 0",
  ]);
});

it("adds a new vintage, and what it has already only when told to", async () => {
  await importInto(cellar, CELLAR_SHEET);
  const { plan } = await importInto(cellar, `${CELLAR_SHEET}zomerwit,DE MOLENAAR,5,330,2024,6,,,`);
  expect(tally(plan.repeats).batches).toBe(4);
  expect(await listsOf(cellar)).toEqual([
    "Bière de Mars stock 5",
    "Mørk Porter stock 4",
    "Zomerwit stock 6",
  ]);

  await importInto(cellar, CELLAR_SHEET, { addRepeats: true });
  expect(await listsOf(cellar)).toEqual([
    "Bière de Mars stock 10",
    "Mørk Porter stock 8",
    "Zomerwit stock 6",
  ]);
});

it("keeps near names apart, and never moves a Stock beer to Done", async () => {
  await stockBeer(cellar, { name: "Oude Geuze" });
  await stockBeer(cellar, { name: "Night Ferry", brewery: "Harbour Ales" });
  await importInto(cellar, lines("name,year,count", "Oude Geuze,2015,0", "Oude Geuze Vintage,,1"));
  await importInto(cellar, UNTAPPD_CHECKINS);
  expect(await listsOf(cellar)).toEqual([
    "#7 done 0",
    "Night Ferry stock 6",
    "Oude Geuze stock 6",
    "Oude Geuze Vintage stock 1",
  ]);
});

it("undoes what it added and no more, after which the file imports again", async () => {
  await stockBeer(cellar, { name: "Bock" });
  await stockBeer(cellar, { name: "Wit", list: "wish" }, { count: 0 });
  const before = await listsOf(cellar);
  const file = lines(
    "name,year,count,rating,group",
    "Bock,2020,1,4,Party",
    "Wit,2020,2,,",
    "Alt,,3,,Party",
  );

  const { undo } = await importInto(cellar, file);
  await cellar.write(undo);
  expect(await listsOf(cellar)).toEqual(before);
  const { tastings, groups, group_members } = await stored();
  expect([...tastings, ...groups, ...group_members].map(({ deleted }) => deleted)).toEqual([
    true,
    true,
    true,
    true,
  ]);

  await importInto(cellar, file);
  expect(await listsOf(cellar)).toEqual(["Alt stock 3", "Bock stock 7", "Wit stock 2"]);
});

it("stores nothing if it fails halfway", async () => {
  const draft = await draftOf(
    lines("name", ...Array.from({ length: 2000 }, (_, at) => `Ale ${at}`)),
  );
  const onProgress = (share) => {
    if (share > 0.6) throw new Error("disk full");
  };
  await expect(cellar.write((edit) => importDraft(edit, draft, { onProgress }))).rejects.toThrow(
    "disk full",
  );
  expect((await stored()).beers).toEqual([]);
});

it("fills a collection to the limit, and refuses one beer more", async () => {
  await stockBeer(cellar);
  const one = await stored();
  const full = {
    ...one,
    beers: Array.from({ length: LIMITS.beers }, (_, at) => ({ ...one.beers[0], id: `${at}` })),
  };
  const draft = await draftOf(lines("name", "Bock"));

  expect(
    (await planImport(draft, { ...full, beers: full.beers.slice(1) }, false)).additions,
  ).toHaveLength(1);
  await expect(planImport(draft, full, false)).rejects.toMatchObject({ code: "too_many_beers" });
  await expect(planRestore(one, full, false)).rejects.toMatchObject({ code: "too_many_beers" });
});
