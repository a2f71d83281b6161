import type { SqlConnection } from "../database/connection";
import { sql } from "../database/kysely.cjs";
import { openDeviceDatabase } from "../database/open";
import type { DeviceDatabase, DeviceTables } from "../database/tables";
import { type DeviceState, readDeviceState } from "./device-state";
import { Edit, type Sources } from "./edit";
import { type ListingChange, settle } from "./settle";

interface CellarChange extends ListingChange {
  tables: ReadonlySet<keyof DeviceTables>;
  /** Whether there is something new to tell or ask the server. */
  wantsSync: boolean;
}

/** The collection on this device. */
export interface Cellar {
  state(): DeviceState;
  /** The device's clock, corrected by what the server last said. */
  now(): number;
  /** No write comes between the queries of one read. */
  read<T>(query: (db: DeviceDatabase) => Promise<T>): Promise<T>;
  /** Resolves once the change is on disk. If it rejects, nothing has changed. */
  write<T>(change: (edit: Edit) => Promise<T>): Promise<T>;
  subscribe(listener: (change: CellarChange) => void): () => void;
  close(): Promise<void>;
}

/** Deleted rows stay readable in the file and its write-ahead log until a checkpoint. */
async function scrub(db: DeviceDatabase): Promise<void> {
  // The write is committed, so it must not be reported as failed.
  await sql`pragma wal_checkpoint(truncate)`.execute(db).catch(() => undefined);
}

export async function openCellar(sqlite: SqlConnection, sources: Sources): Promise<Cellar> {
  const db = await openDeviceDatabase(sqlite);
  const listeners = new Set<(change: CellarChange) => void>();
  let state = await readDeviceState(db);

  return {
    state: () => state,
    now: () => sources.now() + state.clockOffset,
    read: (query) => db.connection().execute(query),
    // The connection is held past the commit, so the next write starts from this one's state.
    write: (change) =>
      db.connection().execute(async (connection) => {
        const { edit, result, listing } = await connection
          .transaction()
          .execute(async (transaction) => {
            const edit = new Edit(transaction, sources, state);
            const result = await change(edit);
            return { edit, result, listing: await settle(transaction, edit.touched) };
          });
        state = edit.state;
        if (edit.wantsScrub) await scrub(connection);
        const news = { ...listing, tables: edit.touched.tables, wantsSync: edit.wantsSync };
        for (const listener of listeners) listener(news);
        return result;
      }),
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    close: () => db.destroy(),
  };
}
