import type { Batch, Beer, Collection, ListName } from "@kratje/schemas";
import { groupBy } from "../arrays";
import { beerIdentity } from "../beer-identity";
import { forEachPaced } from "../pace";
import { batchShows, isLive, shownBeers } from "../visibility";
import { checkRoom } from "./check-room";
import type { Draft, DraftBatch, DraftBeer, DraftTasting } from "./drafts";
import { type PlannedGroup, planGroups } from "./group-plan";
import { BATCH_LIKENESSES, takeMatches, TASTING_LIKENESSES } from "./likeness";

export interface PlannedBeer {
  draft: DraftBeer;
  /** The same beer in the collection, which keeps its own description. */
  held: Beer | null;
  /** Where it is after the import. */
  list: ListName;
  batches: DraftBatch[];
  tastings: DraftTasting[];
}

export interface ImportPlan {
  /** Beers that are new or gain something, with what they gain. */
  additions: PlannedBeer[];
  /** Beers with the batches and tastings of theirs that the collection has already. */
  repeats: PlannedBeer[];
  groups: PlannedGroup[];
}

/** A batch that was drunk and then cleared away must not come back full. */
function batchesHad({ batches, consumptions }: Collection): Batch[] {
  const drunkFrom = new Set(consumptions.filter(isLive).map((entry) => entry.batch_id));
  return batches.filter((batch) => batchShows(batch) || drunkFrom.has(batch.id));
}

/** New bottles bring a beer to Stock. Nothing else moves one. */
function listAfter({ details }: DraftBeer, held: Beer, added: DraftBatch[]): ListName {
  const stocked = details.list === "stock" && added.some((batch) => batch.details.count > 0);
  return stocked ? "stock" : held.list;
}

/** What a draft adds to a collection. With `addRepeats`, that includes what it has already. */
export async function planImport(
  { beers, groups }: Draft,
  collection: Collection,
  addRepeats: boolean,
): Promise<ImportPlan> {
  const shown = shownBeers(collection);
  const identities = new Map<string, string>();
  await forEachPaced(shown, (beer) => identities.set(beer.id, beerIdentity(beer)));
  // By identity, not by beer, since a collection can hold two beers of one name and brewery.
  const byIdentity = <T extends { beer_id: string }>(records: T[]) =>
    groupBy(records, (record) => identities.get(record.beer_id));
  const namesakes = groupBy(shown, (beer) => identities.get(beer.id));
  const heldBatches = byIdentity(batchesHad(collection));
  const heldTastings = byIdentity(collection.tastings.filter(isLive));

  const additions: PlannedBeer[] = [];
  const repeats: PlannedBeer[] = [];
  const heldIds = new Map<DraftBeer, string>();
  await forEachPaced(beers, (draft) => {
    const { batches, tastings, formerId = "" } = draft;
    const identity = identities.get(formerId) ?? draft.identity;
    const candidates = namesakes.get(identity) ?? [];
    const held = candidates.find(({ id }) => id === formerId) ?? candidates[0];
    if (!held)
      return void additions.push({
        draft,
        held: null,
        list: draft.details.list,
        batches,
        tastings,
      });

    heldIds.set(draft, held.id);
    const matched = new Set<DraftBatch | DraftTasting>([
      ...takeMatches(batches, heldBatches.get(identity), BATCH_LIKENESSES),
      ...takeMatches(tastings, heldTastings.get(identity), TASTING_LIKENESSES),
    ]);
    const planWith = (wanted: (part: DraftBatch | DraftTasting) => boolean): PlannedBeer => ({
      draft,
      held,
      list: held.list,
      batches: batches.filter(wanted),
      tastings: tastings.filter(wanted),
    });
    const gain = planWith((part) => addRepeats || !matched.has(part));
    const gains = gain.batches.length + gain.tastings.length > 0;
    if (gains) additions.push({ ...gain, list: listAfter(draft, held, gain.batches) });
    if (!gains || matched.size > 0) repeats.push(planWith((part) => matched.has(part)));
  });

  checkRoom(shown.length, shown.length + beers.length - heldIds.size);
  return { additions, repeats, groups: planGroups(groups, collection, { heldIds, identities }) };
}

export interface Tally {
  /** Only the new ones. */
  beers: number;
  batches: number;
  bottles: number;
  tastings: number;
}

export function tally(beers: readonly PlannedBeer[]): Tally {
  const sum: Tally = { beers: 0, batches: 0, bottles: 0, tastings: 0 };
  for (const { held, batches, tastings } of beers) {
    if (!held) sum.beers++;
    sum.batches += batches.length;
    sum.tastings += tastings.length;
    for (const { details } of batches) sum.bottles += details.count;
  }
  return sum;
}

/** The list that gains the most beers. */
export function mainList({ additions }: ImportPlan): ListName | undefined {
  const byList = [...groupBy(additions, ({ list }) => list)];
  return byList.sort(([, a], [, b]) => b.length - a.length)[0]?.[0];
}
