import { describe, expect, it } from "vitest";
import { filterBeers } from "../filters";
import { toListedBeer } from "../listing";
import { overviewOf } from "../overview";
import { searchBeers } from "../search";
import { sortBeers, usualOrder } from "../sorting";

const TODAY = "2027-01-07";

const NO_BEER = {
  list: "stock",
  brewery: null,
  style: null,
  abv: null,
  barcode: null,
  notes: null,
  created_at: "2026",
};
const NO_BATCH = {
  size_ml: 330,
  place: "stash",
  shelf: null,
  year: null,
  price_cents: null,
  currency: null,
  best_before: null,
  drink_from: null,
  note: null,
  deleted: false,
};

const beer = (name, fields, batches = [], tastings = []) =>
  toListedBeer(
    { ...NO_BEER, id: name, name, ...fields },
    batches.map((batch, id) => ({ ...NO_BATCH, id, ...batch })),
    tastings.map((tasting) => ({ note: null, deleted: false, ...tasting })),
  );

const CELLAR = [
  beer("Abyss", { brewery: "Deschutes", style: "Stout", abv: 11 }, [
    {
      count: 2,
      size_ml: 650,
      year: 2019,
      price_cents: 1500,
      currency: "USD",
      drink_from: "2026-12-20",
      shelf: "Box 2",
    },
  ]),
  beer(
    "Geuze",
    { brewery: "Boon", style: "Geuze", abv: 7, notes: "For the wedding", created_at: "2027" },
    [
      {
        count: 5,
        size_ml: 750,
        year: 2018,
        price_cents: 950,
        currency: "EUR",
        drink_from: "2027-01-08",
      },
      { count: 2, size_ml: 375, year: 2019, place: "fridge", best_before: "2027-01-07" },
      { count: 0, year: 2011, price_cents: 9900, currency: "GBP", best_before: "2020-01-01" },
    ],
    [{ rating: 4 }, { rating: 4.5 }, { rating: null }, { rating: 1, deleted: true }],
  ),
  beer("Milk", { style: "stout", abv: 5 }, [
    { count: 3, place: "fridge", price_cents: 249, currency: "EUR", best_before: "2027-01-06" },
  ]),
  beer(
    "Orval",
    { list: "done" },
    [{ count: 9, price_cents: 300, currency: "EUR" }],
    [{ rating: 5, note: "Horse blanket" }],
  ),
];

const names = (beers) => beers.map(({ name }) => name).join();

describe("the overview of a small cellar, worked out on paper", () => {
  const overview = overviewOf(CELLAR, TODAY);

  it("counts Stock alone, and keeps currencies apart", () => {
    // 2 × 650 + 5 × 750 + 2 × 375 + 3 × 330 ml, and 5 × 9.50 + 3 × 2.49 euros.
    expect(overview).toMatchObject({ beers: 3, bottles: 12, millilitres: 6790 });
    expect(overview.values).toEqual([
      { key: "EUR", bottles: 8, cents: 5497 },
      { key: "USD", bottles: 2, cents: 3000 },
    ]);
  });

  it("shares the bottles out by place, style and year", () => {
    const shares = (of) => overview[of].map(({ key, bottles }) => `${key} ${bottles}`).join(", ");
    expect(["byPlace", "byStyle", "byYear"].map(shares)).toEqual([
      "fridge 5, stash 7, rest 0",
      "Geuze 7, Stout 5",
      "2019 4, 2018 5",
    ]);
  });

  it("calls a date past only after that day has ended", () => {
    expect(Object.values(overview.timely).map(names)).toEqual(["Geuze", "Milk", "Abyss"]);
    expect(Object.values(overviewOf(CELLAR, "2027-01-08").timely).map(names)).toEqual([
      "",
      "Milk,Geuze",
      "Abyss,Geuze",
    ]);
  });

  it("averages the ratings that were given and kept", () => {
    expect(overview.topRated).toMatchObject([
      { name: "Orval", rating: 5 },
      { name: "Geuze", rating: 4.25 },
    ]);
  });
});

it.each([
  [{ place: "fridge" }, "Geuze,Milk"],
  [{ place: "stash", timing: "due_soon" }, ""],
  [{ place: "stash", timing: "ready" }, "Abyss,Orval"],
  [{ shelf: "box 2" }, "Abyss"],
  [{ style: "Stout" }, "Abyss,Milk"],
  [{ style: "Stout", abv: "medium" }, "Milk"],
  [{ brewery: "Boon" }, "Geuze"],
  [{ year: 2011 }, ""],
  [{ groupId: "favourites" }, "Orval"],
])("filters by %o", (filter, passing) => {
  expect(names(filterBeers(CELLAR, filter, { today: TODAY, members: new Set(["Orval"]) }))).toBe(
    passing,
  );
});

it.each([
  ["brewery", "Geuze,Abyss,Milk,Orval"],
  ["abv", "Abyss,Geuze,Milk,Orval"],
  ["count", "Orval,Geuze,Milk,Abyss"],
  ["year", "Geuze,Abyss,Milk,Orval"],
  ["best_before", "Milk,Geuze,Abyss,Orval"],
  ["rating", "Orval,Geuze,Abyss,Milk"],
  ["added", "Geuze,Abyss,Milk,Orval"],
])("sorts by %s, with the unknown last", (field, order) => {
  expect(names(sortBeers(CELLAR, usualOrder(field)))).toBe(order);
});

it.each([
  ["2018", "Geuze"],
  ["box 2", "Abyss"],
  ["boon wedding", "Geuze"],
  ["blanket", "Orval"],
])("finds '%s' among years, shelves and notes", (query, found) => {
  expect(names(searchBeers(CELLAR, query).rows)).toBe(found);
});
