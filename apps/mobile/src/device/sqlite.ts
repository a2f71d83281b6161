import type { SqlConnection } from "@kratje/client/database/connection";
import { openDatabaseAsync } from "expo-sqlite";

const DATABASE_FILE = "kratje.db";

export async function openSqlite(): Promise<SqlConnection> {
  // A cached connection could still be inside the transaction of an attempt that failed.
  const database = await openDatabaseAsync(DATABASE_FILE, { useNewConnection: true });
  return {
    // Unlike runAsync, this steps a statement to its end, so an error on any row rejects.
    query: (statement, parameters) => database.getAllAsync(statement, parameters),
    close: () => database.closeAsync(),
  };
}
