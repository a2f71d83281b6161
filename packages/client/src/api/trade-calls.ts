import { type Trade, type TradePick, tradeSchema } from "@kratje/schemas";
import type { ServerCall } from "./server";

const post = (url: string, data: object): ServerCall<Trade> => ({
  method: "POST",
  url,
  data,
  answer: tradeSchema,
});

export const getTrade = (code: string): ServerCall<Trade> => ({
  method: "GET",
  url: `/trades/${encodeURIComponent(code)}`,
  answer: tradeSchema,
});

export const offerTrade = (items: TradePick[]): ServerCall<Trade> => post("/trades", { items });

export const acceptTrade = ({ id, code }: Trade, items: TradePick[]): ServerCall<Trade> =>
  post(`/trades/${id}/accept`, { code, items });

export const confirmTrade = ({ id }: Trade): ServerCall<Trade> => post(`/trades/${id}/confirm`, {});

export const cancelTrade = ({ id, code }: Trade): ServerCall<Trade> =>
  post(`/trades/${id}/cancel`, { code });
