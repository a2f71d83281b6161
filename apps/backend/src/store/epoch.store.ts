import type { Database } from "../schema/tables";

export interface EpochStore {
  read(): Promise<string>;
  replace(epoch: string): Promise<void>;
}

export function epochStore(db: Database): EpochStore {
  return {
    async read() {
      return (await db.selectFrom("sync_epoch").select("epoch").executeTakeFirstOrThrow()).epoch;
    },
    async replace(epoch) {
      await db.updateTable("sync_epoch").set({ epoch }).execute();
    },
  };
}
