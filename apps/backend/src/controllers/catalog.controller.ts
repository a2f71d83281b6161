import { closestMatch, lookupKeys, typedBarcodeKey } from "@kratje/rules/barcodes";
import { CATALOG_MATCHES, termsOfQuery } from "@kratje/rules/catalog/search-terms";
import { type CatalogEntry, type CatalogMatches, Refusal } from "@kratje/schemas";
import type { Store } from "../store/store";

export async function findEntry(
  { catalog }: Store,
  barcode: string,
): Promise<CatalogEntry | undefined> {
  const typed = typedBarcodeKey(barcode);
  if ("problem" in typed) return undefined;
  return closestMatch(typed.key, await catalog.find(lookupKeys(typed.key)));
}

export async function lookUpEntry(store: Store, barcode: string): Promise<CatalogEntry> {
  const entry = await findEntry(store, barcode);
  if (!entry) throw new Refusal("not_found");
  return entry;
}

export async function searchCatalog({ catalog }: Store, query: string): Promise<CatalogMatches> {
  const { phrase, words } = termsOfQuery(query);
  if (words.length === 0) return { entries: [] };

  // The first few letters match much of the catalog, and these alone fill the answer then.
  const leading = await catalog.startingWith(phrase, CATALOG_MATCHES);
  if (leading.length === CATALOG_MATCHES) return { entries: leading };

  const others = (await catalog.holding(words, CATALOG_MATCHES)).filter(
    (entry) => !leading.some(({ id }) => id === entry.id),
  );
  return { entries: [...leading, ...others].slice(0, CATALOG_MATCHES) };
}
