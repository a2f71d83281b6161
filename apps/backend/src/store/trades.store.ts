import type { Deal } from "@kratje/rules/trades/lifecycle";
import type { Insertable, Selectable } from "kysely";
import type { Database, Tables } from "../schema/tables";

export interface TradeStore {
  add(deal: Deal): Promise<void>;
  find(id: string): Promise<Deal | undefined>;
  findByCode(code: string): Promise<Deal | undefined>;
  /** Reads the trade, and holds it until the transaction ends. */
  lock(id: string): Promise<Deal | undefined>;
  /** Likewise for the first trades in which the user is a party, in order of id. */
  lockSomeOf(userId: string, limit: number): Promise<Deal[]>;
  replace(deal: Deal): Promise<void>;
  /** For all users. */
  cancelUndecided(): Promise<void>;
  removeExpired(by: number): Promise<void>;
}

function dealOf(row: Selectable<Tables["trades"]>): Deal {
  return {
    id: row.id,
    code: row.code,
    state: row.state,
    offererId: row.from_user,
    receiverId: row.to_user,
    offered: row.offered,
    returned: row.returned,
    checkNumber: row.check_number,
    stockShort: row.stock_short,
    expiresAt: row.expires_at.getTime(),
  };
}

function rowOf(deal: Deal): Insertable<Tables["trades"]> {
  return {
    id: deal.id,
    code: deal.code,
    state: deal.state,
    from_user: deal.offererId,
    to_user: deal.receiverId,
    offered: JSON.stringify(deal.offered),
    returned: JSON.stringify(deal.returned),
    check_number: deal.checkNumber,
    stock_short: deal.stockShort,
    expires_at: new Date(deal.expiresAt),
  };
}

export function tradeStore(db: Database): TradeStore {
  const trades = db.selectFrom("trades").selectAll();
  const all = async (query: typeof trades) => (await query.execute()).map(dealOf);
  const one = async (query: typeof trades) => (await all(query))[0];

  return {
    async add(deal) {
      await db.insertInto("trades").values(rowOf(deal)).execute();
    },
    find: (id) => one(trades.where("id", "=", id)),
    findByCode: (code) => one(trades.where("code", "=", code)),
    lock: (id) => one(trades.where("id", "=", id).forUpdate()),
    lockSomeOf: (userId, limit) =>
      all(
        trades
          .where((eb) => eb.or({ from_user: userId, to_user: userId }))
          .orderBy("id")
          .limit(limit)
          .forUpdate(),
      ),
    async replace(deal) {
      await db.updateTable("trades").set(rowOf(deal)).where("id", "=", deal.id).execute();
    },
    async cancelUndecided() {
      await db
        .updateTable("trades")
        .set({ state: "cancelled" })
        .where("state", "in", ["open", "accepted"])
        .execute();
    },
    async removeExpired(by) {
      await db.deleteFrom("trades").where("expires_at", "<=", new Date(by)).execute();
    },
  };
}
