import type { SqlConnection, SqlValue } from "@kratje/client/database/connection";
import { openDatabaseAsync } from "expo-sqlite";

const DATABASE_FILE = "kratje.db";

export async function openSqlite(): Promise<SqlConnection> {
  // Android closes a shared connection as soon as one of its users is garbage-collected.
  const database = await openDatabaseAsync(DATABASE_FILE, { useNewConnection: true });

  // Not database.getAllAsync: finalizing a failed statement throws too, and would hide the cause.
  async function query(source: string, parameters: SqlValue[]): Promise<unknown[]> {
    const statement = await database.prepareAsync(source);
    let rows: unknown[];
    try {
      const result = await statement.executeAsync(parameters);
      rows = await result.getAllAsync();
    } catch (cause) {
      await statement.finalizeAsync().catch(() => undefined);
      throw cause;
    }
    await statement.finalizeAsync();
    return rows;
  }

  return { query, close: () => database.closeAsync() };
}
