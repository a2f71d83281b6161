import { UNSHARED } from "@kratje/rules/merge";
import type { Adjustment, Batch, Beer, Collection, Consumption, Group } from "@kratje/schemas";
import { randomUUID } from "node:crypto";
import { batchDetails, beerDetails } from "./cellar-samples";

export const NOW: number = Date.parse("2026-06-15T12:00:00.000Z");

/** The stamp of that many milliseconds after `NOW`. */
export const stamp = (ms: number = 0): string => new Date(NOW + ms).toISOString();

const fresh = () => ({ id: randomUUID(), deleted: false });

export const aBeer = (fields?: Partial<Beer>): Beer => ({
  ...fresh(),
  ...beerDetails(),
  catalog_id: null,
  created_at: stamp(),
  updated_at: stamp(),
  ...fields,
});

export const aBatch = (fields?: Partial<Batch>): Batch => ({
  ...fresh(),
  ...batchDetails({ count: 0 }),
  beer_id: randomUUID(),
  updated_at: stamp(),
  ...fields,
});

export const aTakeOut = (fields?: Partial<Consumption>): Consumption => ({
  ...fresh(),
  batch_id: randomUUID(),
  quantity: 1,
  reason: "drunk",
  at: stamp(1),
  ...fields,
});

/** Sets a batch to six, unless told otherwise. */
export const anAdjustment = (fields?: Partial<Adjustment>): Adjustment => ({
  ...fresh(),
  batch_id: randomUUID(),
  kind: "set",
  to_batch_id: null,
  quantity: 6,
  reason: "added",
  at: stamp(),
  ...fields,
});

export const aGroup = (fields?: Partial<Group>): Group => ({
  ...fresh(),
  name: "Trappists",
  ...UNSHARED,
  updated_at: stamp(),
  ...fields,
});

/** One record of each kind, with awkward values in the optional fields. */
export function aCollection(): Collection {
  const beer = aBeer({
    name: "Fou' Foune 🍑",
    brewery: "Nøgne Ø",
    style: '<b>"Lambic"</b>',
    abv: 5.55,
    barcode: "0083783000085",
    catalog_id: randomUUID(),
    notes: "Two lines,\na back\\slash and \\u0000",
  });
  const batch = aBatch({
    beer_id: beer.id,
    year: 2019,
    price_cents: 999_999_999,
    currency: "EUR",
    best_before: "2030-01-01",
    drink_from: "2026-10-25",
    shelf: "Box {3}",
    note: "null",
    count: 5,
  });
  const group = aGroup();
  const ofBeer = { beer_id: beer.id, updated_at: stamp(), deleted: false };
  return {
    beers: [beer],
    batches: [batch],
    consumptions: [aTakeOut({ batch_id: batch.id })],
    adjustments: [anAdjustment({ batch_id: batch.id })],
    tastings: [{ ...ofBeer, id: randomUUID(), rating: 4.25, note: "Apricot", at: stamp() }],
    groups: [group],
    group_members: [{ ...ofBeer, group_id: group.id }],
  };
}
