import type { Collection } from "@kratje/schemas";

export function emptyCollection(): Collection {
  return {
    beers: [],
    batches: [],
    consumptions: [],
    adjustments: [],
    tastings: [],
    groups: [],
    group_members: [],
  };
}
