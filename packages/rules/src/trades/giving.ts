import type { Batch, TradePick } from "@kratje/schemas";
import { groupBy } from "../arrays";
import type { Holding } from "../holding";
import { labelOf } from "../labels";
import { nextStamp } from "../stamps";
import { type FiledRecord, fileRecord } from "../stored-records";
import type { Lot } from "./lifecycle";

/** Bottles that a giver really has. */
export interface CoveredPick {
  holding: Holding;
  batch: Batch;
  quantity: number;
}

/** Null unless Stock covers every pick. Picks of the same batch are added up first. */
export function coverPicks(
  picks: readonly TradePick[],
  holdings: readonly Holding[],
): CoveredPick[] | null {
  const inStock = new Map(
    holdings
      .filter(({ beer }) => beer.list === "stock")
      .flatMap((holding) => holding.batches.map((batch) => [batch.id, { holding, batch }])),
  );
  const covered: CoveredPick[] = [];
  for (const [batchId, ofBatch] of groupBy(picks, (pick) => pick.batch_id)) {
    const quantity = ofBatch.reduce((total, pick) => total + pick.quantity, 0);
    const held = inStock.get(batchId);
    if (!held || held.batch.count < quantity) return null;
    covered.push({ ...held, quantity });
  }
  return covered;
}

export function lotOf({ holding: { beer }, batch, quantity }: CoveredPick): Lot {
  const { barcode, catalog_id } = beer;
  const { size_ml, year, best_before } = batch;
  return {
    batchId: batch.id,
    item: { ...labelOf(beer), barcode, catalog_id, size_ml, year, best_before, quantity },
  };
}

export function pickOf({ batchId, item }: Lot): TradePick {
  return { batch_id: batchId, quantity: item.quantity };
}

/** The ledger entry that takes the bottles from the giver. */
export function givenAway(pick: CoveredPick, now: number, id: string): FiledRecord {
  return fileRecord("adjustments", {
    id,
    batch_id: pick.batch.id,
    kind: "delta",
    to_batch_id: null,
    quantity: -pick.quantity,
    reason: "traded",
    at: nextStamp(now, pick.holding.lastEntryAt),
    deleted: false,
  });
}
