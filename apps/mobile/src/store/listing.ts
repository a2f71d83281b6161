import type { ListingChange } from "@kratje/client/cellar/settle";
import type { ListTotal } from "@kratje/client/queries/listing";
import { idsOf } from "@kratje/rules/arrays";
import { compareListed, type ListedBeer } from "@kratje/rules/listing";
import type { Place } from "@kratje/schemas";
import {
  createSelector,
  createSlice,
  freeze,
  original,
  type PayloadAction,
} from "@reduxjs/toolkit";

interface ListingState {
  /** Every beer that shows, in name order. */
  beers: ListedBeer[];
  /** SQLite's totals, which stand in until all the beers have been read. */
  openingTotals: ListTotal[] | null;
}

const initialState: ListingState = { beers: [], openingTotals: [] };

// Frozen here, so that Immer doesn't visit every row to freeze it.
const sealed = (beers: ListedBeer[]): ListedBeer[] => freeze(beers);

function merged(beers: ListedBeer[], { listed, unlisted }: ListingChange): ListedBeer[] {
  const replaced = new Set([...unlisted, ...idsOf(listed)]);
  const arriving = [...listed].sort((a, b) => compareListed(b, a));
  const result: ListedBeer[] = [];
  let next = arriving.pop();
  for (const beer of beers) {
    if (replaced.has(beer.id)) continue;
    for (; next && compareListed(next, beer) < 0; next = arriving.pop()) result.push(next);
    result.push(beer);
  }
  return next ? result.concat(next, arriving.reverse()) : result;
}

export const listingSlice = createSlice({
  name: "listing",
  initialState,
  reducers: {
    listingOpened: (
      _state,
      { payload }: PayloadAction<{ rows: ListedBeer[]; totals: ListTotal[] }>,
    ) => ({
      beers: sealed([...payload.rows].sort(compareListed)),
      openingTotals: payload.totals,
    }),
    listingChanged(state, { payload }: PayloadAction<ListingChange>) {
      state.beers = sealed(merged((original(state) ?? state).beers, payload));
    },
    listingCompleted(state) {
      state.openingTotals = null;
    },
  },
  selectors: {
    selectBeers: (state) => state.beers,
    selectListingComplete: (state) => state.openingTotals === null,
    /** The shelf of each batch with bottles, in one place or all. */
    selectShelves: createSelector(
      [(state: ListingState) => state.beers, (_state, place?: Place) => place],
      (beers, place) =>
        beers
          .flatMap((beer) => beer.batches)
          .flatMap((batch) =>
            batch.shelf && (!place || batch.place === place) ? batch.shelf : [],
          ),
    ),
  },
});

export const { listingOpened, listingChanged, listingCompleted } = listingSlice.actions;
export const { selectBeers, selectListingComplete, selectShelves } = listingSlice.selectors;
