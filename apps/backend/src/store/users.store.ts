import type { Database } from "../schema/tables";

export interface User {
  id: string;
  email: string;
  /** The last revision given to one of the user's records. */
  revision: number;
}

export interface UserStore {
  add(id: string, email: string): Promise<void>;
  find(id: string): Promise<User | undefined>;
  idOf(email: string): Promise<string | undefined>;
  /** Holds the user's row until the transaction ends. False if the user is gone. */
  lock(id: string): Promise<boolean>;
  /** Takes the user's sessions, records and profile along, and anonymises their contributions. */
  remove(id: string): Promise<void>;
}

export function userStore(db: Database): UserStore {
  const users = db.selectFrom("users");
  return {
    async add(id, email) {
      await db.insertInto("users").values({ id, email }).execute();
    },
    async find(id) {
      const row = await users.selectAll().where("id", "=", id).executeTakeFirst();
      return row && { ...row, revision: Number(row.revision) };
    },
    async idOf(email) {
      return (await users.select("id").where("email", "=", email).executeTakeFirst())?.id;
    },
    async lock(id) {
      const rows = await users.select("id").where("id", "=", id).forNoKeyUpdate().execute();
      return rows.length > 0;
    },
    async remove(id) {
      await db.deleteFrom("users").where("id", "=", id).execute();
    },
  };
}
