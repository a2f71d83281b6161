import type { Batch, Beer, TradeItem, TradePick } from "@kratje/schemas";

/** Bottles that the user means to give. */
export interface Picked {
  beer: Beer;
  batch: Batch;
  quantity: number;
}

export const toPicks = (picked: Picked[]): TradePick[] =>
  picked.map(({ batch, quantity }) => ({ batch_id: batch.id, quantity }));

export const toItems = (picked: Picked[]): TradeItem[] =>
  picked.map(({ beer, batch, quantity }) => ({ ...beer, ...batch, quantity }));
