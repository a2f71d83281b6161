import type { Database } from "../schema/tables";

export interface User {
  id: string;
  email: string;
  /** The last revision given to one of the user's records. */
  revision: number;
  /** The size of all the user's records together. */
  bytes: number;
}

export interface UserStore {
  add(id: string, email: string): Promise<void>;
  find(id: string): Promise<User | undefined>;
  idOf(email: string): Promise<string | undefined>;
  /** Reads the user's row, and holds it until the transaction ends. */
  lock(id: string): Promise<User | undefined>;
  /** Takes the user's sessions, records and profile along, and anonymises their contributions. */
  remove(id: string): Promise<void>;
}

export function userStore(db: Database): UserStore {
  const users = db.selectFrom("users");
  const withId = (id: string) => users.selectAll().where("id", "=", id);
  async function read(query: ReturnType<typeof withId>): Promise<User | undefined> {
    const row = await query.executeTakeFirst();
    return row && { ...row, revision: Number(row.revision) };
  }

  return {
    async add(id, email) {
      await db.insertInto("users").values({ id, email }).execute();
    },
    find: (id) => read(withId(id)),
    async idOf(email) {
      return (await users.select("id").where("email", "=", email).executeTakeFirst())?.id;
    },
    lock: (id) => read(withId(id).forNoKeyUpdate()),
    async remove(id) {
      await db.deleteFrom("users").where("id", "=", id).execute();
    },
  };
}
