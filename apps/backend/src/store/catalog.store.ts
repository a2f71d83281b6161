import { type SearchTerms, termsOfLabel } from "@kratje/rules/catalog/search-terms";
import { type CatalogEntry, catalogEntrySchema } from "@kratje/schemas";
import { sql } from "kysely";
import type { Database, EntryRow } from "../schema/tables";
import { anyOf } from "./any-of";

/** The current version of each entry. */
export interface CatalogStore {
  find(barcodes: readonly string[]): Promise<CatalogEntry[]>;
  /** Reads the entries, and holds them until the transaction ends. */
  lock(barcodes: readonly string[]): Promise<CatalogEntry[]>;
  /** In order of phrase. */
  startingWith(phrase: string, limit: number): Promise<CatalogEntry[]>;
  /** Entries in which each of these begins a word, in order of phrase. */
  holding(words: SearchTerms["words"], limit: number): Promise<CatalogEntry[]>;
  /** Writes and returns only the entries whose barcode is new. */
  addNew(entries: readonly CatalogEntry[]): Promise<CatalogEntry[]>;
  replace(entry: CatalogEntry): Promise<void>;
  remove(id: string): Promise<void>;
}

const COLUMNS = catalogEntrySchema.keyof().options;

export function entryOf(row: EntryRow): CatalogEntry {
  return { ...row, updated_at: row.updated_at.toISOString() };
}

export function rowOf(entry: CatalogEntry): EntryRow {
  return { ...entry, updated_at: new Date(entry.updated_at) };
}

function searchableRowOf(entry: CatalogEntry) {
  const { phrase, words } = termsOfLabel(entry);
  return { ...rowOf(entry), phrase, words: sql<string>`array_to_tsvector(${words})` };
}

export function catalogStore(db: Database): CatalogStore {
  const entries = db.selectFrom("catalog_entries").select(COLUMNS);
  const read = async (query: typeof entries) => (await query.execute()).map(entryOf);
  const withBarcodes = (barcodes: readonly string[]) =>
    entries.where("barcode", "=", anyOf(barcodes));
  const first = (limit: number) => entries.orderBy("phrase").orderBy("barcode").limit(limit);

  return {
    find: (barcodes) => read(withBarcodes(barcodes)),
    lock: (barcodes) => read(withBarcodes(barcodes).orderBy("barcode").forUpdate()),
    // Folded words hold no quote, backslash or wildcard, so neither pattern needs escaping.
    startingWith: (phrase, limit) => read(first(limit).where("phrase", "like", `${phrase}%`)),
    holding(words, limit) {
      const query = words.map((word) => `'${word}':*`).join(" & ");
      return read(first(limit).where("words", "@@", sql<string>`${query}::tsquery`));
    },
    async addNew(added) {
      if (added.length === 0) return [];
      const rows = await db
        .insertInto("catalog_entries")
        .values(added.map(searchableRowOf))
        .onConflict((conflict) => conflict.column("barcode").doNothing())
        .returning(COLUMNS)
        .execute();
      return rows.map(entryOf);
    },
    async replace(entry) {
      await db
        .updateTable("catalog_entries")
        .set(searchableRowOf(entry))
        .where("id", "=", entry.id)
        .execute();
    },
    async remove(id) {
      await db.deleteFrom("catalog_entries").where("id", "=", id).execute();
    },
  };
}
