import type { TradeStore } from "@kratje/backend/store/trades.store";
import { isParty, isUndecided } from "@kratje/rules/trades/lifecycle";
import { changeWhere, type MemoryTables, removeWhere } from "./memory-tables";

export function memoryTrades({ trades }: MemoryTables): TradeStore {
  const put: TradeStore["add"] = async (deal) => void trades.set(deal.id, deal);
  const find: TradeStore["find"] = async (id) => trades.get(id);
  return {
    add: put,
    replace: put,
    find,
    lock: find,
    findByCode: async (code) => [...trades.values()].find((deal) => deal.code === code),
    lockSomeOf: async (userId, limit) =>
      [...trades.values()].filter((deal) => isParty(deal, userId)).slice(0, limit),
    cancelUndecided: async () => void changeWhere(trades, isUndecided, { state: "cancelled" }),
    removeExpired: async (by) => removeWhere(trades, ({ expiresAt }) => expiresAt <= by),
  };
}
