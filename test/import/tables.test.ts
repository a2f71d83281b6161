import { DEFAULT_CHOICES } from "@kratje/rules/import/choices";
import { assignColumn } from "@kratje/rules/import/headers";
import { readTable } from "@kratje/rules/import/read-table";
import { expect, it } from "vitest";
import {
  CELLAR_SHEET,
  CELLARHQ,
  lines,
  UNTAPPD_CHECKINS,
  UNTAPPD_LIST,
} from "../support/import-samples";
import { draftOf, preview, tableOf } from "./support";

const batchesOf = ({ beers }) =>
  beers.flatMap(({ batches }) => batches.map(({ details }) => details));

it("makes one beer of rows with the same name and brewery, and finishes one without bottles", async () => {
  expect(await preview(CELLAR_SHEET)).toMatchObject({
    problems: [],
    beers: [
      {
        name: "Bière de Mars",
        abv: 6.5,
        list: "stock",
        batches: [
          { size_ml: 375, year: 2020, count: 5, price_cents: 425, currency: "EUR", place: "stash" },
          { size_ml: 750, count: 0, best_before: "2033-03-04", place: "fridge" },
        ],
      },
      {
        name: "Mørk Porter",
        batches: [{ count: 4, currency: null, place: "rest", shelf: "Crate 7" }],
      },
      { name: "Zomerwit", list: "done", batches: [{ count: 0 }] },
    ],
  });
});

it("turns check-ins into Done beers with tastings, and keeps no venue or friend", async () => {
  const draft = await draftOf(UNTAPPD_CHECKINS);
  expect(draft.beers).toMatchObject([
    {
      details: { name: "Night Ferry", list: "done", notes: null },
      batches: [],
      tastings: [
        { rating: 4.25, note: "Roasty,\nlong", at: new Date(2023, 4, 6, 20, 15, 42).toISOString() },
        { rating: null, note: null },
      ],
    },
    { details: { name: "#7", abv: null }, tastings: [{ rating: null }] },
  ]);
  expect(JSON.stringify(draft)).not.toMatch(/Anchor|Sam|51\.9/);
});

it("puts an Untappd list in Stock at the chosen size, or on Wish without bottles", async () => {
  expect(batchesOf(await draftOf(UNTAPPD_LIST, { size_ml: 750 }))).toMatchObject([
    {
      size_ml: 750,
      count: 3,
      year: 2017,
      best_before: "2031-08-09",
      price_cents: 875,
      shelf: null,
      note: "cask 9",
    },
    { count: 2, year: null, best_before: null },
  ]);
  expect((await draftOf(UNTAPPD_LIST, { list: "wish" })).beers[0]).toMatchObject({
    details: { list: "wish", notes: "cask 9" },
    batches: [],
    tastings: [],
  });
});

it("reads CellarHQ, and keeps a beer whose bottle is too large", async () => {
  expect(await preview(CELLARHQ)).toMatchObject({
    beers: [
      {
        batches: [
          { size_ml: 651, count: 2, year: 2019, best_before: "2029-12-31", shelf: "Rack A" },
        ],
      },
      { name: "Jeroboam", list: "stock", batches: [] },
    ],
    problems: [{ row: 3, cause: "too_high", field: "size", outcome: "no_batch" }],
  });
});

it("counts one bottle a row without a count column, and asks only what the file leaves open", async () => {
  const draft = await draftOf(lines("Beer,Size", "Pils,25 cl", "Pils,50 cl"), { place: "fridge" });
  expect(batchesOf(draft)).toMatchObject([{ count: 1, place: "fridge" }, { count: 1 }]);
  expect(draft.choicesUsed).toEqual(new Set(["list", "place"]));
});

it("counts what is in stock, not what was bought", async () => {
  expect(batchesOf(await draftOf(lines("name,quantity,stock", "Pils,24,3")))).toMatchObject([
    { count: 3 },
  ]);
});

it("reports each row that it can't take as it stands", async () => {
  const { beers, problems } = await preview(
    lines(
      "name,abv,count",
      "Bock,6.5,1",
      "Bock,7,1",
      "",
      ",5,2",
      "Wit,strong,some",
      "Pils,5,",
      "Alt,4,8,3",
    ),
  );
  expect(beers.map(({ name, abv, batches }) => [name, abv, batches.length])).toEqual([
    ["Bock", 6.5, 2],
    ["Wit", null, 0],
    ["Pils", 5, 1],
    ["Alt", 4, 1],
  ]);
  expect(problems.map(({ row, cause }) => `${row} ${cause}`)).toEqual([
    "3 disagrees",
    "5 no_name",
    "6 unreadable",
    "6 unreadable",
    "7 no_count",
    "8 extra_cells",
  ]);
});

it("takes no beer for a total", async () => {
  const { beers } = await preview(
    lines("name,brewery", "Total Eclipse,", "Total,De Molenaar", "Total:,2"),
  );
  expect(beers.map(({ name }) => name)).toEqual(["Total Eclipse", "Total"]);
});

it("takes the order of day and month from the column, and asks where that can't tell", async () => {
  const sheet = (last) => lines("name,best before", "Bock,01/02/2036", `Wit,${last}`);
  const firstDay = (draft) => batchesOf(draft)[0].best_before;
  expect(firstDay(await draftOf(sheet("13/02/2036")))).toBe("2036-02-01");
  expect(firstDay(await draftOf(sheet("02/13/2036")))).toBe("2036-01-02");

  expect(await draftOf(sheet("03/04/2036"))).toMatchObject({
    doubtfulDay: "01/02/2036",
    problems: [{ row: 2, cause: "day_order" }],
  });
  const answered = await draftOf(sheet("03/04/2036"), { dayOrder: "month-first" });
  expect([firstDay(answered), answered.problems]).toEqual(["2036-01-02", []]);
});

it("converts a column of marks out of ten, and says so once", async () => {
  const { beers, problems } = await preview(lines("Bier;Cijfer", "Bock;8,5", "Wit;4", "Alt;7"));
  expect(beers.map(({ tastings }) => tastings[0].rating)).toEqual([4.25, 2, 3.5]);
  expect(problems).toMatchObject([{ row: 2, cause: "rating_scale" }]);
});

it("reads strengths that lost their percentage format, but leaves a weak beer weak", async () => {
  const fractions = await preview(lines("name,abv", "Bock,0.065", "NaN,NaN", "Wit,0.05"));
  expect(fractions).toMatchObject({
    beers: [{ abv: 6.5 }, { abv: 5 }],
    problems: [{ row: 2, cause: "abv_fraction" }],
  });
  const { beers } = await preview(lines("name,abv", "Nul,0.05", "Bock,6.5", "Wit,５"));
  expect(beers.map(({ abv }) => abv)).toEqual([0.05, 6.5, 5]);
});

it("reads a file without a header once its columns are set", async () => {
  const { sheet, layout } = await tableOf(lines("3,Bock", "2,Wit"));
  const columns = assignColumn(assignColumn(layout.columns, 1, "name"), 0, "count");
  const draft = await readTable({ sheet, layout: { ...layout, columns } }, DEFAULT_CHOICES, 2025);
  expect(batchesOf(draft)).toMatchObject([{ count: 3 }, { count: 2 }]);
});
