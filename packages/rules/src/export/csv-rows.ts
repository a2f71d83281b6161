import type { Batch, Beer, Collection } from "@kratje/schemas";
import { byId, compareText, groupBy } from "../arrays";
import { sortKey } from "../text";
import { batchShows, isLive, shownBeers } from "../visibility";
import type { CsvRow } from "./csv-columns";

/** Ties go by id, so that every device writes the same file. */
function sortBy<T extends { id: string }>(
  records: readonly T[],
  keyOf: (record: T) => string,
): T[] {
  return records
    .map((record) => ({ record, key: keyOf(record) }))
    .sort((a, b) => compareText(a.key, b.key) || compareText(a.record.id, b.record.id))
    .map(({ record }) => record);
}

function labelCells(beer: Beer | undefined): CsvRow {
  if (!beer) return {};
  const { name, brewery, style, abv, barcode } = beer;
  return { name, brewery, style, abv, barcode, beer_id: beer.id };
}

function batchCells(batch: Batch): CsvRow {
  return {
    count: batch.count,
    size_ml: batch.size_ml,
    year: batch.year,
    place: batch.place,
    shelf: batch.shelf,
    price: batch.price_cents,
    currency: batch.currency,
    best_before: batch.best_before,
    drink_from: batch.drink_from,
    batch_note: batch.note,
    batch_id: batch.id,
  };
}

function beerRows(beer: Beer, batches: readonly Batch[]): CsvRow[] {
  const { list, notes, catalog_id } = beer;
  const cells: CsvRow = { ...labelCells(beer), list, beer_notes: notes, catalog_id };
  const shown = sortBy(batches.filter(batchShows), (batch) => String(batch.year ?? ""));
  if (shown.length === 0) return [{ record: "beer", ...cells }];
  return shown.map((batch) => ({ record: "batch", ...cells, ...batchCells(batch) }));
}

/** History outlives the batch or beer that it is about, so it names deleted ones too. */
function historyRows(collection: Collection): CsvRow[] {
  const beers = byId(collection.beers);
  const batches = byId(collection.batches);
  const consumptions = sortBy(collection.consumptions.filter(isLive), ({ at }) => at);
  const tastings = sortBy(collection.tastings.filter(isLive), ({ at }) => at);

  const consumptionRows = consumptions.map(({ id, batch_id, at, quantity, reason }): CsvRow => {
    const batch = batches.get(batch_id);
    return {
      record: "consumption",
      ...labelCells(batch && beers.get(batch.beer_id)),
      size_ml: batch?.size_ml,
      year: batch?.year,
      at,
      quantity,
      reason,
      batch_id,
      consumption_id: id,
    };
  });
  const tastingRows = tastings.map(({ id, beer_id, at, rating, note }): CsvRow => {
    const label = labelCells(beers.get(beer_id));
    return { record: "tasting", ...label, at, rating, tasting_note: note, beer_id, tasting_id: id };
  });
  return [...consumptionRows, ...tastingRows];
}

function groupRows(collection: Collection, beers: readonly Beer[]): CsvRow[] {
  const membersByBeer = groupBy(collection.group_members.filter(isLive), ({ beer_id }) => beer_id);
  const members = beers.flatMap((beer) =>
    (membersByBeer.get(beer.id) ?? []).map(({ group_id }) => ({ group_id, beer })),
  );
  const membersByGroup = groupBy(members, ({ group_id }) => group_id);
  const groups = sortBy(collection.groups.filter(isLive), ({ name }) => sortKey(name));

  return groups.flatMap((group): CsvRow[] => {
    const cells: CsvRow = { group: group.name, group_id: group.id };
    const held = membersByGroup.get(group.id);
    if (!held) return [{ record: "group", ...cells }];
    return held.map(({ beer }) => ({ record: "group_member", ...labelCells(beer), ...cells }));
  });
}

/** Beers and their batches by name, then the history by time, then the groups by name. */
export function csvRows(collection: Collection): CsvRow[] {
  const batchesByBeer = groupBy(collection.batches, ({ beer_id }) => beer_id);
  const beers = sortBy(shownBeers(collection), ({ name }) => sortKey(name));
  return [
    ...beers.flatMap((beer) => beerRows(beer, batchesByBeer.get(beer.id) ?? [])),
    ...historyRows(collection),
    ...groupRows(collection, beers),
  ];
}
