import type { Batch } from "@kratje/schemas";
import { spellingKey } from "./spelling-key";

export type Spot = Pick<Batch, "place" | "shelf">;

const TRAITS = [
  "size_ml",
  "year",
  "price_cents",
  "currency",
  "best_before",
  "drink_from",
  "note",
] as const;
type Bottles = Spot & Pick<Batch, (typeof TRAITS)[number]>;

export function sameSpot(a: Spot, b: Spot): boolean {
  return a.place === b.place && spellingKey(a.shelf ?? "") === spellingKey(b.shelf ?? "");
}

/** Whether nothing tells the two apart, so that they can be one batch. */
export function sameBottles(a: Bottles, b: Bottles): boolean {
  return sameSpot(a, b) && TRAITS.every((trait) => a[trait] === b[trait]);
}
