import type { Beer, TradeItem } from "@kratje/schemas";
import { groupBy } from "../arrays";
import { beerIdentity } from "../beer-identity";
import type { Holding } from "../holding";
import { labelOf } from "../labels";
import { nextStamp } from "../stamps";
import { type FiledRecord, fileRecord } from "../stored-records";

function newBeer(item: TradeItem, now: number, id: string): Beer {
  const stamp = nextStamp(now);
  return {
    id,
    ...labelOf(item),
    barcode: item.barcode,
    catalog_id: item.catalog_id,
    list: "stock",
    notes: null,
    created_at: stamp,
    updated_at: stamp,
    deleted: false,
  };
}

/** A beer that is there already keeps its stamp, so that an edit queued on a device still wins. */
function inStock(beer: Beer, now: number): Beer {
  if (beer.list === "stock") return beer;
  return { ...beer, list: "stock", updated_at: nextStamp(now, beer.updated_at) };
}

function newBatch(item: TradeItem, beerId: string, at: string, newId: () => string): FiledRecord[] {
  const id = newId();
  return [
    fileRecord("batches", {
      id,
      beer_id: beerId,
      size_ml: item.size_ml,
      year: item.year,
      best_before: item.best_before,
      price_cents: null,
      currency: null,
      drink_from: null,
      place: "rest",
      shelf: null,
      note: null,
      count: item.quantity,
      updated_at: at,
      deleted: false,
    }),
    fileRecord("adjustments", {
      id: newId(),
      batch_id: id,
      kind: "set",
      to_batch_id: null,
      quantity: item.quantity,
      reason: "traded",
      at,
      deleted: false,
    }),
  ];
}

/** A batch for each item, under the receiver's beer of that name and brewery, or else a new one. */
export function receivedRecords(
  items: readonly TradeItem[],
  holdings: readonly Holding[],
  now: number,
  newId: () => string,
): FiledRecord[] {
  const namesakes = groupBy(holdings, ({ beer }) => beerIdentity(beer));
  const chosen = new Map<string, Beer>();

  return items.flatMap((item) => {
    const identity = beerIdentity(item);
    const own = namesakes.get(identity) ?? [];
    const held = own.find(({ beer }) => beer.list === "stock") ?? own[0];
    const known = chosen.get(identity) ?? held?.beer;
    const beer = known ? inStock(known, now) : newBeer(item, now, newId());
    chosen.set(identity, beer);

    const batch = newBatch(item, beer.id, nextStamp(now, held?.lastEntryAt), newId);
    return beer === known ? batch : [fileRecord("beers", beer), ...batch];
  });
}
