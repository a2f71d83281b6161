import { displayNameKey, type Score, type StoredProfile } from "@kratje/rules/caps";
import type { NotNull } from "kysely";
import pg from "pg";
import type { Database } from "../schema/tables";

/** A user has no profile until the first write. */
export interface ProfileStore {
  find(userId: string): Promise<StoredProfile | undefined>;
  /** False if someone else has that name, after which the transaction can only be given up. */
  put(userId: string, choices: Omit<StoredProfile, "caps">): Promise<boolean>;
  addCaps(userId: string, caps: number): Promise<void>;
  optAllOut(): Promise<void>;
  /** Of those who opted in and have a name: most Caps first, then by name. */
  best(limit: number): Promise<Score[]>;
}

const UNIQUE_VIOLATION = "23505";

export function profileStore(db: Database): ProfileStore {
  return {
    find: (userId) =>
      db
        .selectFrom("profiles")
        .select(["display_name", "on_wall", "caps"])
        .where("user_id", "=", userId)
        .executeTakeFirst(),
    async put(userId, { display_name, on_wall }) {
      const row = { display_name, on_wall, name_key: display_name && displayNameKey(display_name) };
      try {
        await db
          .insertInto("profiles")
          .values({ user_id: userId, ...row })
          .onConflict((conflict) => conflict.column("user_id").doUpdateSet(row))
          .execute();
        return true;
      } catch (error) {
        if (error instanceof pg.DatabaseError && error.code === UNIQUE_VIOLATION) return false;
        throw error;
      }
    },
    async addCaps(userId, caps) {
      await db
        .insertInto("profiles")
        .values({ user_id: userId, caps })
        .onConflict((conflict) =>
          conflict
            .column("user_id")
            .doUpdateSet((eb) => ({ caps: eb("profiles.caps", "+", caps) })),
        )
        .execute();
    },
    async optAllOut() {
      await db
        .updateTable("profiles")
        .set({ on_wall: false })
        .where("on_wall", "=", true)
        .execute();
    },
    best: (limit) =>
      db
        .selectFrom("profiles")
        .select(["display_name", "caps"])
        .where("on_wall", "=", true)
        .where("name_key", "is not", null)
        .orderBy("caps", "desc")
        .orderBy("name_key")
        .limit(limit)
        .$narrowType<{ display_name: NotNull }>()
        .execute(),
  };
}
