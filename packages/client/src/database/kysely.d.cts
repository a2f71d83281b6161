import type * as kysely from "kysely" with { "resolution-mode": "import" };

export const Kysely: typeof kysely.Kysely;
export const SqliteAdapter: typeof kysely.SqliteAdapter;
export const SqliteIntrospector: typeof kysely.SqliteIntrospector;
export const SqliteQueryCompiler: typeof kysely.SqliteQueryCompiler;
export const sql: typeof kysely.sql;
