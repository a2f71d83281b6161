import { type BeerInFull, readBeer } from "@kratje/client/queries/beer";
import {
  type CountedGroup,
  type GroupInFull,
  readGroup,
  readGroups,
} from "@kratje/client/queries/groups";
import type { UseQueryResult } from "@tanstack/react-query";
import { useCellarQuery } from "./use-cellar-query";

export function useBeer(id: string | null): UseQueryResult<BeerInFull | null> {
  return useCellarQuery(["beer", id], async (db) => (id === null ? null : readBeer(db, id)));
}

export function useGroups(): UseQueryResult<CountedGroup[]> {
  return useCellarQuery(["groups"], readGroups);
}

export function useGroup(id: string | null): UseQueryResult<GroupInFull | null> {
  return useCellarQuery(["group", id], async (db) => (id === null ? null : readGroup(db, id)));
}
