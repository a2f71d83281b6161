import { openMemorySqlite } from "@kratje/test/support/memory-sqlite";
import { openDatabaseAsync } from "expo-sqlite";
import { openSqlite } from "@/device/sqlite";

jest.mock("expo-sqlite", () => ({ openDatabaseAsync: jest.fn() }));

/** expo-sqlite's statements on real SQLite. As there, finalizing one that failed throws too. */
async function expoDatabase() {
  const sqlite = await openMemorySqlite();
  const unfinalized = new Set();

  async function prepareAsync(source) {
    let hasFailed = true;
    unfinalized.add(source);
    return {
      async executeAsync(parameters) {
        const rows = await sqlite.query(source, parameters);
        hasFailed = false;
        return { getAllAsync: async () => rows };
      },
      async finalizeAsync() {
        unfinalized.delete(source);
        if (hasFailed) throw new Error("Error finalizing statement");
      },
    };
  }
  return { prepareAsync, closeAsync: jest.fn(), unfinalized };
}

let database;
beforeEach(async () => {
  database = await expoDatabase();
  openDatabaseAsync.mockResolvedValue(database);
});

test("the collection's file keeps its name, or an update would seem to empty it", async () => {
  await openSqlite();

  expect(openDatabaseAsync).toHaveBeenLastCalledWith("kratje.db", { useNewConnection: true });
});

test("a query binds its parameters, gives its rows, and leaves nothing open", async () => {
  const connection = await openSqlite();
  const rows = await connection.query("select ? as name, ? as abv", ["Orval", 6.2]);
  await connection.close();

  expect(rows).toEqual([{ name: "Orval", abv: 6.2 }]);
  expect(database.unfinalized.size).toBe(0);
  expect(database.closeAsync).toHaveBeenCalled();
});

test("a failed commit reaches the caller with its own cause", async () => {
  const { query } = await openSqlite();
  await query("pragma foreign_keys = on", []);
  await query("create table beer (id primary key)", []);
  await query("create table batch (beer references beer deferrable initially deferred)", []);
  await query("begin", []);
  await query("insert into batch values (?)", ["no such beer"]);

  await expect(query("commit", [])).rejects.toThrow("FOREIGN KEY constraint failed");
  expect(database.unfinalized.size).toBe(0);
});
