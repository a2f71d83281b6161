import "@kratje/test/support/seed-property-tests";
import { LISTS } from "@kratje/schemas";
import fc from "fast-check";
import { splitByList } from "@/components/lists/split-by-list";
import { makeStore } from "@/store";
import { listingChanged, listingCompleted, listingOpened, selectBeers } from "@/store/listing";

// Few ids and names, so that changes often hit a listed beer and names often tie.
const id = fc.constantFrom(..."abcdefghijkl");
const beer = fc.record({
  id,
  sort_key: fc.constantFrom(..."wxyz"),
  list: fc.constantFrom(...LISTS),
  bottles: fc.nat(24),
});
const beers = fc.uniqueArray(beer, { selector: (row) => row.id });
const change = fc.tuple(beers, fc.uniqueArray(id)).map(([listed, ids]) => ({
  listed,
  unlisted: ids.filter((gone) => !listed.some((row) => row.id === gone)),
}));

const sorted = (rows) => [...rows].sort((a, b) => (a.sort_key + a.id < b.sort_key + b.id ? -1 : 1));

it("merges any run of changes to what a plain sort gives", () => {
  fc.assert(
    fc.property(beers, fc.array(change), (rows, changes) => {
      const { dispatch, getState } = makeStore();
      const expected = new Map(rows.map((row) => [row.id, row]));
      dispatch(listingOpened({ rows, totals: [] }));

      for (const { listed, unlisted } of changes) {
        dispatch(listingChanged({ listed, unlisted }));
        for (const row of listed) expected.set(row.id, row);
        for (const gone of unlisted) expected.delete(gone);
        expect(selectBeers(getState())).toEqual(sorted(expected.values()));
      }
    }),
  );
});

it("shows the database's totals until every beer is read, and then counts for itself", () => {
  const { dispatch, getState } = makeStore();
  const rows = [{ id: "a", sort_key: "w", list: "stock", batches: [{ count: 6 }] }];
  const stock = ({ listing }) => splitByList(listing.beers, listing.openingTotals).stock;

  dispatch(listingOpened({ rows, totals: [{ list: "stock", beers: 900, bottles: 4000 }] }));
  expect(stock(getState())).toEqual({ rows, beers: 900, bottles: 4000 });

  dispatch(listingCompleted());
  expect(stock(getState())).toEqual({ rows, beers: 1, bottles: 6 });
});
