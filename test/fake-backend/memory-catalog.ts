import type { CatalogStore } from "@kratje/backend/store/catalog.store";
import type { VersionStore } from "@kratje/backend/store/versions.store";
import { compareText } from "@kratje/rules/arrays";
import { type SearchTerms, termsOfLabel } from "@kratje/rules/catalog/search-terms";
import type { CatalogEntry } from "@kratje/schemas";
import { changeWhere, type MemoryTables, removeWhere } from "./memory-tables";

export function memoryCatalog({ catalog }: MemoryTables): CatalogStore {
  const find: CatalogStore["find"] = async (barcodes) =>
    barcodes.flatMap((barcode) => catalog.get(barcode) ?? []);

  async function search(limit: number, matches: (terms: SearchTerms) => boolean) {
    return Array.from(catalog.values(), (entry) => ({ entry, ...termsOfLabel(entry) }))
      .filter(matches)
      .sort(
        (a, b) => compareText(a.phrase, b.phrase) || compareText(a.entry.barcode, b.entry.barcode),
      )
      .slice(0, limit)
      .map(({ entry }) => entry);
  }

  return {
    find,
    lock: find,
    startingWith: (start, limit) => search(limit, ({ phrase }) => phrase.startsWith(start)),
    holding: (starts, limit) =>
      search(limit, ({ words }) =>
        starts.every((start) => words.some((word) => word.startsWith(start))),
      ),
    async addNew(entries) {
      const added = entries.filter(({ barcode }) => !catalog.has(barcode));
      for (const entry of added) catalog.set(entry.barcode, entry);
      return added;
    },
    replace: async (entry) => void catalog.set(entry.barcode, entry),
    remove: async (id) => removeWhere(catalog, (entry) => entry.id === id),
  };
}

export function memoryVersions({ versions }: MemoryTables): VersionStore {
  const rowKey = ({ id, version }: CatalogEntry) => `${id}/${version}`;
  const standing = () => [...versions.values()].filter((version) => version.standing);
  return {
    async add(added) {
      for (const version of added) versions.set(rowKey(version.entry), version);
    },
    authorOf: async (entry) => versions.get(rowKey(entry))?.updatedBy ?? null,
    standingOf: async (catalogId) =>
      standing()
        .filter(({ entry }) => entry.id === catalogId)
        .reverse(),
    async barcodesBy(userId) {
      const own = standing().filter(({ updatedBy }) => updatedBy === userId);
      return [...new Set(own.map(({ entry }) => entry.barcode))];
    },
    async markUndone(catalogId, numbers) {
      changeWhere(
        versions,
        ({ entry }) => entry.id === catalogId && numbers.includes(entry.version),
        { standing: false },
      );
    },
  };
}
