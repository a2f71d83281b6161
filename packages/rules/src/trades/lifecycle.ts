import { Refusal, type Trade, type TradeItem } from "@kratje/schemas";
import { DAY_MS, MINUTE_MS } from "../durations";

export const TRADE_LIFE_MS = 10 * MINUTE_MS;
/** How long after its expiry a phone that was switched off can still learn how a trade ended. */
export const TRADE_KEPT_MS = 30 * DAY_MS;

/** Bottles that one side gives. Only the item is ever shown. */
export interface Lot {
  batchId: string;
  item: TradeItem;
}

/** A trade as the server keeps it. The id and the lots of a deleted account are wiped from it. */
export interface Deal {
  id: string;
  code: string;
  /** Expiry is not stored: it follows from the clock. */
  state: Exclude<Trade["state"], "expired">;
  offererId: string | null;
  receiverId: string | null;
  offered: Lot[];
  returned: Lot[];
  /** Null until someone accepts. */
  checkNumber: string | null;
  stockShort: boolean;
  expiresAt: number;
}

export function isParty(deal: Deal, userId: string): boolean {
  return userId === deal.offererId || userId === deal.receiverId;
}

/** Once a trade is accepted, its code is of no use to a third person. */
export function isTakenFrom(deal: Deal, userId: string): boolean {
  return deal.checkNumber !== null && !isParty(deal, userId);
}

export function isUndecided({ state }: Deal): boolean {
  return state === "open" || state === "accepted";
}

export function refuseIfExpired(deal: Deal, now: number): void {
  if (isUndecided(deal) && now >= deal.expiresAt) throw new Refusal("trade_expired");
}

/** Whether accepting is still to be done: false for the winner's retry. Refuses if it can't be. */
export function awaitsAcceptance(deal: Deal, userId: string, now: number): boolean {
  if (userId === deal.offererId) throw new Refusal("own_trade");
  if (isTakenFrom(deal, userId)) throw new Refusal("trade_taken");
  refuseIfExpired(deal, now);
  if (userId === deal.receiverId) return false;
  if (deal.state !== "open") throw new Refusal("trade_closed");
  return true;
}

/** Whether confirming is still to be done: false for a retry. Refuses if it can't be. */
export function awaitsConfirmation(deal: Deal, userId: string, now: number): boolean {
  if (userId !== deal.offererId) throw new Refusal("not_found");
  refuseIfExpired(deal, now);
  if (deal.stockShort) throw new Refusal("stock_short");
  if (deal.state === "cancelled") throw new Refusal("trade_closed");
  if (deal.state === "open") throw new Refusal("trade_not_accepted");
  return deal.state === "accepted";
}

export function cancelledBy(deal: Deal, userId: string, now: number): Deal {
  if (isTakenFrom(deal, userId)) throw new Refusal("not_found");
  refuseIfExpired(deal, now);
  if (deal.state === "confirmed") throw new Refusal("trade_closed");
  return { ...deal, state: "cancelled" };
}

/** What is left for the other side when an account is deleted: the outcome, and their own half. */
export function withoutParty(deal: Deal, userId: string): Deal {
  const state = isUndecided(deal) ? "cancelled" : deal.state;
  return userId === deal.offererId
    ? { ...deal, state, offererId: null, offered: [] }
    : { ...deal, state, receiverId: null, returned: [] };
}

export function tradeSeenBy(deal: Deal, userId: string): Trade {
  return {
    id: deal.id,
    code: deal.code,
    state: deal.state,
    role: userId === deal.offererId ? "offerer" : "receiver",
    items: deal.offered.map(({ item }) => item),
    return_items: deal.returned.map(({ item }) => item),
    check_number: deal.checkNumber,
    stock_short: deal.stockShort,
    expires_at: new Date(deal.expiresAt).toISOString(),
  };
}
