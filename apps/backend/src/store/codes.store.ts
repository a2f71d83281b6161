import type { PendingCode } from "@kratje/rules/sign-in";
import type { Database } from "../schema/tables";

export interface CodeStore {
  /** Replaces the address's earlier code. */
  put(addressHash: string, code: PendingCode): Promise<void>;
  /** Reads the code, and holds it until the transaction ends. */
  lock(addressHash: string): Promise<PendingCode | undefined>;
  remove(addressHash: string): Promise<void>;
  removeExpired(now: number): Promise<void>;
}

export function codeStore(db: Database): CodeStore {
  return {
    async put(addressHash, { hash, wrongTries, expiresAt }) {
      const code = { code_hash: hash, wrong_tries: wrongTries, expires_at: new Date(expiresAt) };
      await db
        .insertInto("sign_in_codes")
        .values({ address_hash: addressHash, ...code })
        .onConflict((conflict) => conflict.column("address_hash").doUpdateSet(code))
        .execute();
    },
    async lock(addressHash) {
      const row = await db
        .selectFrom("sign_in_codes")
        .select(["code_hash as hash", "wrong_tries as wrongTries", "expires_at as expiresAt"])
        .where("address_hash", "=", addressHash)
        .forUpdate()
        .executeTakeFirst();
      return row && { ...row, expiresAt: row.expiresAt.getTime() };
    },
    async remove(addressHash) {
      await db.deleteFrom("sign_in_codes").where("address_hash", "=", addressHash).execute();
    },
    async removeExpired(now) {
      await db.deleteFrom("sign_in_codes").where("expires_at", "<=", new Date(now)).execute();
    },
  };
}
