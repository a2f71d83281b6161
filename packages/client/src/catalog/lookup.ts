import { lookupKeys } from "@kratje/rules/barcodes";
import { searchText } from "@kratje/rules/search";
import { type CatalogEntry, catalogEntrySchema, isRefusal } from "@kratje/schemas";
import type { Session } from "../account/session";
import { getEntry } from "../api/catalog-calls";
import type { Edit } from "../cellar/edit";
import { readRows, upsertRows } from "../database/bulk";
import type { DeviceDatabase } from "../database/tables";

export function cacheEntry({ db, touched }: Edit, entry: CatalogEntry): Promise<void> {
  touched.tables.add("catalog_cache");
  return upsertRows(db, "catalog_cache", [entry]);
}

/** Asks the server, and brings the cache in line with its answer. The user's own beers stay as they are. */
export async function refreshEntry(
  session: Session,
  barcode: string,
): Promise<CatalogEntry | null> {
  try {
    const entry = await session.call(getEntry(barcode));
    await session.write((edit) => cacheEntry(edit, entry));
    return entry;
  } catch (error) {
    if (!isRefusal(error, "not_found")) throw error;
    await session.write(({ db }) =>
      db.deleteFrom("catalog_cache").where("barcode", "in", lookupKeys(barcode)).execute(),
    );
    return null;
  }
}

export async function readSearchableCache(
  db: DeviceDatabase,
): Promise<{ entry: CatalogEntry; searchText: string }[]> {
  const entries = await readRows(
    db,
    Object.keys(catalogEntrySchema.shape),
    db.selectFrom("catalog_cache").selectAll(),
  );
  return entries.map((entry) => ({ entry, searchText: searchText([entry.name, entry.brewery]) }));
}
