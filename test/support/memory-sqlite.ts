import type { SqlConnection } from "@kratje/client/database/connection";
import initSqlJs from "sql.js";

export interface MemorySqlite extends SqlConnection {
  toFile(): Uint8Array;
  load(dump: string): void;
  /** Frees its memory, which is outside the reach of the garbage collector. */
  discard(): void;
}

const engine = initSqlJs();

/** Real SQLite in memory. Closing keeps the data, so opening it again is a restart of the app. */
export async function openMemorySqlite(file?: Uint8Array): Promise<MemorySqlite> {
  const database = new (await engine).Database(file);
  return {
    async query(statement, parameters) {
      const prepared = database.prepare(statement, parameters);
      try {
        const rows = [];
        while (prepared.step()) rows.push(prepared.getAsObject());
        return rows;
      } finally {
        prepared.free();
      }
    },
    close: () => Promise.resolve(),
    toFile: () => database.export(),
    load: (dump) => void database.exec(dump),
    discard: () => database.close(),
  };
}
