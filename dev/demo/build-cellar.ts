import { dayOf } from "@kratje/rules/days";
import { DAY_MS } from "@kratje/rules/durations";
import { UNSHARED } from "@kratje/rules/merge";
import { type Collection, USUAL_SIZE_ML } from "@kratje/schemas";
import { randomUUID } from "node:crypto";
import type { BatchPlan, BeerPlan } from "./cellar-plan";
import { emptyCollection } from "./empty-collection";

/** The records that a collector who followed the plans would have at `now`. */
export function buildCellar(plans: readonly BeerPlan[], now: number): Collection {
  const cellar = emptyCollection();
  const ago = (days: number): string => new Date(now - days * DAY_MS).toISOString();
  const dayIn = (days?: number): string | null =>
    days === undefined ? null : dayOf(now + days * DAY_MS);
  const fresh = () => ({ id: randomUUID(), deleted: false });

  function addBatch(beer_id: string, plan: BatchPlan): void {
    const { drunk = [], gifted = [] } = plan;
    const batch = fresh();
    const at = ago(plan.daysAgo);
    cellar.batches.push({
      ...batch,
      beer_id,
      size_ml: plan.ml ?? USUAL_SIZE_ML,
      year: plan.age === undefined ? null : new Date(now).getFullYear() - plan.age,
      price_cents: plan.euros === undefined ? null : Math.round(plan.euros * 100),
      currency: plan.euros === undefined ? null : "EUR",
      best_before: dayIn(plan.bestBeforeIn),
      drink_from: dayIn(plan.drinkFromIn),
      place: plan.place,
      shelf: plan.shelf ?? null,
      note: plan.note ?? null,
      count: plan.bought - drunk.length - gifted.length,
      updated_at: at,
    });

    const entry = (quantity: number) => ({ ...fresh(), batch_id: batch.id, quantity });
    cellar.adjustments.push({
      ...entry(plan.bought),
      kind: "set",
      to_batch_id: null,
      reason: "added",
      at,
    });
    for (const reason of ["drunk", "gifted"] as const) {
      for (const days of plan[reason] ?? []) {
        cellar.consumptions.push({ ...entry(1), reason, at: ago(days) });
      }
    }
  }

  function addToGroup(beer_id: string, name: string, updated_at: string): void {
    const known = cellar.groups.find((group) => group.name === name);
    const group = known ?? { ...fresh(), name, ...UNSHARED, updated_at };
    if (!known) cellar.groups.push(group);
    cellar.group_members.push({ group_id: group.id, beer_id, updated_at, deleted: false });
  }

  for (const { batches = [], tastings = [], groups = [], notes = null, ...label } of plans) {
    const beer = { ...fresh(), ...label, notes, catalog_id: null, barcode: null };
    const added = ago(Math.max(7, ...batches.map(({ daysAgo }) => daysAgo)));
    cellar.beers.push({ ...beer, created_at: added, updated_at: added });
    for (const batch of batches) addBatch(beer.id, batch);
    for (const name of groups) addToGroup(beer.id, name, added);
    for (const [days, rating, note] of tastings) {
      const at = ago(days);
      cellar.tastings.push({ ...fresh(), beer_id: beer.id, rating, note, at, updated_at: at });
    }
  }
  return cellar;
}
