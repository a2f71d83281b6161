import type { CatalogVersion } from "@kratje/rules/catalog/history";
import type { CatalogEntry } from "@kratje/schemas";
import type { Database } from "../schema/tables";
import { anyOf } from "./any-of";
import { entryOf, rowOf } from "./catalog.store";

/** Every version that a catalog entry has had. */
export interface VersionStore {
  add(versions: readonly CatalogVersion[]): Promise<void>;
  authorOf(entry: CatalogEntry): Promise<string | null>;
  /** Newest first. */
  standingOf(catalogId: string): Promise<CatalogVersion[]>;
  /** The barcodes that have a standing version by this user. */
  barcodesBy(userId: string): Promise<string[]>;
  markUndone(catalogId: string, versions: readonly number[]): Promise<void>;
}

export function versionStore(db: Database): VersionStore {
  const standing = () => db.selectFrom("catalog_versions").where("standing", "=", true);
  return {
    async add(versions) {
      if (versions.length === 0) return;
      const rows = versions.map(({ entry, updatedBy, standing }) => ({
        ...rowOf(entry),
        updated_by: updatedBy,
        standing,
      }));
      await db.insertInto("catalog_versions").values(rows).execute();
    },
    async authorOf({ id, version }) {
      const row = await db
        .selectFrom("catalog_versions")
        .select("updated_by")
        .where("id", "=", id)
        .where("version", "=", version)
        .executeTakeFirstOrThrow();
      return row.updated_by;
    },
    async standingOf(catalogId) {
      const rows = await standing()
        .selectAll()
        .where("id", "=", catalogId)
        .orderBy("version", "desc")
        .execute();
      return rows.map(({ updated_by, standing, ...row }) => ({
        entry: entryOf(row),
        updatedBy: updated_by,
        standing,
      }));
    },
    async barcodesBy(userId) {
      const query = standing().select("barcode").distinct().where("updated_by", "=", userId);
      return (await query.execute()).map(({ barcode }) => barcode);
    },
    async markUndone(catalogId, versions) {
      await db
        .updateTable("catalog_versions")
        .set({ standing: false })
        .where("id", "=", catalogId)
        .where("version", "=", anyOf(versions))
        .execute();
    },
  };
}
