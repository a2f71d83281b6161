import type { CompiledQuery, DatabaseConnection, Dialect, Driver, QueryResult } from "kysely";
import type { SqlConnection, SqlValue } from "./connection";
import { SqliteAdapter, SqliteIntrospector, SqliteQueryCompiler } from "./kysely.cjs";
import { BOOLEAN_COLUMNS } from "./tables";

const toSqlValue = (value: unknown): SqlValue =>
  typeof value === "boolean" ? Number(value) : (value as SqlValue);

function queryRunner(sqlite: SqlConnection): DatabaseConnection {
  return {
    async executeQuery<Row>({ sql, parameters }: CompiledQuery): Promise<QueryResult<Row>> {
      const rows = (await sqlite.query(sql, parameters.map(toSqlValue))) as Record<
        string,
        unknown
      >[];
      for (const column of BOOLEAN_COLUMNS) {
        if (rows[0] && column in rows[0]) for (const row of rows) row[column] = row[column] === 1;
      }
      return { rows: rows as Row[] };
    },
    streamQuery() {
      throw new Error("The device database does not stream rows.");
    },
  };
}

/** Lends the one connection to one caller at a time, so that transactions never interleave. */
function turnTakingDriver(sqlite: SqlConnection): Driver {
  const runner = queryRunner(sqlite);
  const waiting: (() => void)[] = [];
  let lent = false;
  const run = async (statement: string): Promise<void> => void (await sqlite.query(statement, []));

  return {
    init: () => Promise.resolve(),
    async acquireConnection() {
      if (lent) await new Promise<void>((resolve) => waiting.push(resolve));
      lent = true;
      return runner;
    },
    async releaseConnection() {
      lent = waiting.length > 0;
      waiting.shift()?.();
    },
    beginTransaction: () => run("begin immediate"),
    commitTransaction: () => run("commit"),
    // On a full disk SQLite has rolled back already, and saying so would hide the real error.
    rollbackTransaction: () => run("rollback").catch(() => undefined),
    destroy: () => sqlite.close(),
  };
}

export function deviceDialect(sqlite: SqlConnection): Dialect {
  return {
    createAdapter: () => new SqliteAdapter(),
    createDriver: () => turnTakingDriver(sqlite),
    createIntrospector: (db) => new SqliteIntrospector(db),
    createQueryCompiler: () => new SqliteQueryCompiler(),
  };
}
