import type { Contribution } from "@kratje/rules/caps";
import type { NotNull } from "kysely";
import type { Database } from "../schema/tables";

export interface ContributionStore {
  add(contribution: Contribution): Promise<void>;
  /** An entry's contributions, newest first, held until the transaction ends. */
  lockAllOf(catalogId: string): Promise<Contribution[]>;
  setStatus(id: string, status: Contribution["status"]): Promise<void>;
  /** Supersedes an entry's pending contributions that were made after that moment. */
  supersede(catalogId: string, madeAfter: number): Promise<void>;
  /** Makes Caps of a user's pending contributions up to that moment, and says how many. */
  promote(userId: string, madeBy: number): Promise<number>;
  /** The users for whom `promote` has something to do. */
  usersToPromote(madeBy: number): Promise<string[]>;
  countPending(userId: string): Promise<number>;
}

export function contributionStore(db: Database): ContributionStore {
  const pending = () => db.selectFrom("contributions").where("status", "=", "pending");
  const turnPendingTo = (status: Contribution["status"]) =>
    db.updateTable("contributions").set({ status }).where("status", "=", "pending");

  return {
    async add({ catalogId, userId, createdAt, ...rest }) {
      const row = { catalog_id: catalogId, user_id: userId, created_at: new Date(createdAt) };
      await db
        .insertInto("contributions")
        .values({ ...rest, ...row })
        .execute();
    },
    async lockAllOf(catalogId) {
      const rows = await db
        .selectFrom("contributions")
        .select(["id", "user_id as userId", "version", "kind", "status", "created_at as createdAt"])
        .where("catalog_id", "=", catalogId)
        .orderBy("version", "desc")
        .forUpdate()
        .execute();
      return rows.map((row) => ({ ...row, catalogId, createdAt: row.createdAt.getTime() }));
    },
    async setStatus(id, status) {
      await db.updateTable("contributions").set({ status }).where("id", "=", id).execute();
    },
    async supersede(catalogId, madeAfter) {
      await turnPendingTo("superseded")
        .where("catalog_id", "=", catalogId)
        .where("created_at", ">", new Date(madeAfter))
        .execute();
    },
    async promote(userId, madeBy) {
      const { numUpdatedRows } = await turnPendingTo("cap")
        .where("user_id", "=", userId)
        .where("created_at", "<=", new Date(madeBy))
        .executeTakeFirstOrThrow();
      return Number(numUpdatedRows);
    },
    async usersToPromote(madeBy) {
      const rows = await pending()
        .select("user_id")
        .distinct()
        .where("user_id", "is not", null)
        .where("created_at", "<=", new Date(madeBy))
        .$narrowType<{ user_id: NotNull }>()
        .execute();
      return rows.map(({ user_id }) => user_id);
    },
    async countPending(userId) {
      const { count } = await pending()
        .select(db.fn.countAll().as("count"))
        .where("user_id", "=", userId)
        .executeTakeFirstOrThrow();
      return Number(count);
    },
  };
}
