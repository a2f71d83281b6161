export type SqlValue = string | number | null;

/** The little that the store needs of SQLite, so that any binding can serve. */
export interface SqlConnection {
  query(statement: string, parameters: SqlValue[]): Promise<unknown[]>;
  close(): Promise<void>;
}
