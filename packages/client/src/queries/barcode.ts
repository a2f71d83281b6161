import { closestMatch, lookupKeys } from "@kratje/rules/barcodes";
import { type Beer, type CatalogEntry, LISTS } from "@kratje/schemas";
import type { DeviceDatabase } from "../database/tables";

export interface BarcodeMatches {
  /** The user's own beers with this code, Stock first. */
  own: Beer[];
  cached: CatalogEntry | null;
}

export async function readCachedEntry(
  db: DeviceDatabase,
  key: string,
): Promise<CatalogEntry | null> {
  const entries = await db
    .selectFrom("catalog_cache")
    .selectAll()
    .where("barcode", "in", lookupKeys(key))
    .execute();
  return closestMatch(key, entries) ?? null;
}

/** All that this device knows of a barcode, under either reading of an eight-digit code. */
export async function lookUpBarcode(db: DeviceDatabase, key: string): Promise<BarcodeMatches> {
  const own = await db
    .selectFrom("beers")
    .innerJoin("listings", "listings.id", "beers.id")
    .selectAll("beers")
    .where("barcode", "in", lookupKeys(key))
    .orderBy("bottles", "desc")
    .execute();
  return {
    own: own.sort((a, b) => LISTS.indexOf(a.list) - LISTS.indexOf(b.list)),
    cached: await readCachedEntry(db, key),
  };
}
