import type { Trade, TradePick } from "@kratje/schemas";
import type { User } from "./user";

/** A trade with the route of each next step. */
export type TradeRoutes = Trade & Record<"read" | "accept" | "confirm" | "cancel", string>;

export async function openTrade(offerer: User, items: TradePick[]): Promise<TradeRoutes> {
  const trade: Trade = await offerer.succeed("POST /trades", { items });
  return {
    ...trade,
    read: `GET /trades/${trade.code}`,
    accept: `POST /trades/${trade.id}/accept`,
    confirm: `POST /trades/${trade.id}/confirm`,
    cancel: `POST /trades/${trade.id}/cancel`,
  };
}

export async function acceptedTrade(
  offerer: User,
  items: TradePick[],
  receiver: User,
  inReturn?: TradePick[],
): Promise<TradeRoutes> {
  const trade = await openTrade(offerer, items);
  const acceptance = { code: trade.code, items: inReturn };
  return { ...trade, ...(await receiver.succeed(trade.accept, acceptance)) };
}
