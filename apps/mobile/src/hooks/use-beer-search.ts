import type { ListedBeer } from "@kratje/rules/listing";
import { searchBeers } from "@kratje/rules/search";
import { useMemo } from "react";
import { useKratjeSelector } from "@/store";
import { selectBeers, selectListingComplete } from "@/store/listing";

export interface BeerSearch {
  query: string;
  rows: ListedBeer[];
  /** Whether a word was taken for a near spelling. */
  corrected: boolean;
  /** False for a moment after launch, while the beers are still being read. */
  complete: boolean;
}

/** Searches all three lists. An empty query finds every beer. */
export function useBeerSearch(typed: string): BeerSearch {
  const beers = useKratjeSelector(selectBeers);
  const complete = useKratjeSelector(selectListingComplete);
  const query = typed.trim();
  return useMemo(
    () => ({
      query,
      complete,
      ...(query ? searchBeers(beers, query) : { rows: beers, corrected: false }),
    }),
    [beers, complete, query],
  );
}
