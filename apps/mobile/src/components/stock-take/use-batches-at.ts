import type { CountedSpot } from "@kratje/client/cellar/device-state";
import { filterBeers } from "@kratje/rules/filters";
import type { ListedBeer } from "@kratje/rules/listing";
import type { Batch } from "@kratje/schemas";
import { useMemo } from "react";
import { useToday } from "@/hooks/use-today";
import { useKratjeSelector } from "@/store";
import { selectBeers } from "@/store/listing";

export interface BatchToCount {
  id: string;
  beer: ListedBeer;
  batch: Batch;
}

/** Every batch with bottles at a spot, whichever list its beer is on. */
export function useBatchesAt(spot: CountedSpot): BatchToCount[] {
  const beers = useKratjeSelector(selectBeers);
  const today = useToday();
  return useMemo(
    () =>
      filterBeers(beers, spot, { today }).flatMap((beer) =>
        beer.batches.map((batch) => ({ id: batch.id, beer, batch })),
      ),
    [beers, spot, today],
  );
}
