import { filterBeers } from "@kratje/rules/filters";
import type { ListedBeer } from "@kratje/rules/listing";
import { sortBeers } from "@kratje/rules/sorting";
import { useCallback } from "react";
import { useGroup } from "@/hooks/use-collection";
import { useToday } from "@/hooks/use-today";
import { useKratjeSelector } from "@/store";
import { selectIsFiltered } from "@/store/view";

interface Refinement {
  filtered: boolean;
  refine(beers: ListedBeer[]): ListedBeer[];
}

/** Applies the chosen filter and order. Plain name order leaves search results in their ranking. */
export function useRefinement(): Refinement {
  const filter = useKratjeSelector(({ view }) => view.filter);
  const order = useKratjeSelector(({ view }) => view.order);
  const memberIds = useGroup(filter.groupId ?? null).data?.beerIds;
  const today = useToday();
  const filtered = useKratjeSelector(selectIsFiltered);

  const refine = useCallback(
    (beers: ListedBeer[]) => {
      const passing = filtered
        ? filterBeers(beers, filter, { today, members: new Set(memberIds) })
        : beers;
      return order.by === "name" && !order.descending ? passing : sortBeers(passing, order);
    },
    [filter, filtered, memberIds, order, today],
  );
  return { filtered, refine };
}
