import type { Label, ListName, Place } from "@kratje/schemas";

/** Moments count in days from today, so that a demo cellar never goes stale. */
export interface BatchPlan {
  place: Place;
  bought: number;
  daysAgo: number;
  ml?: number;
  euros?: number;
  /** The vintage, in years before this one. */
  age?: number;
  bestBeforeIn?: number;
  drinkFromIn?: number;
  shelf?: string;
  note?: string;
  /** How many days ago each bottle went. */
  drunk?: number[];
  gifted?: number[];
}

export interface BeerPlan extends Label {
  list: ListName;
  notes?: string;
  batches?: BatchPlan[];
  tastings?: [daysAgo: number, rating: number, note: string][];
  groups?: string[];
}

type Details = Omit<BeerPlan, keyof Label | "list">;

const onList =
  (list: ListName) =>
  (name: string, brewery: string, style: string, abv: number, details?: Details): BeerPlan => ({
    name,
    brewery,
    style,
    abv,
    list,
    ...details,
  });

export const stock = onList("stock");
export const wish = onList("wish");
export const done = onList("done");
