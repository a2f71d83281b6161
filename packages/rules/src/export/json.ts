import { type Collection, EXPORT_FORMAT, EXPORT_VERSION, type ExportFile } from "@kratje/schemas";

/** The whole collection with its ledger and tombstones, and without share codes. */
export function exportJson(collection: Collection, exportedAt: string): string {
  const file: ExportFile = {
    format: EXPORT_FORMAT,
    version: EXPORT_VERSION,
    exported_at: exportedAt,
    beers: collection.beers,
    batches: collection.batches,
    consumptions: collection.consumptions,
    adjustments: collection.adjustments,
    tastings: collection.tastings,
    groups: collection.groups.map(({ id, name, updated_at, deleted }) => ({
      id,
      name,
      updated_at,
      deleted,
    })),
    group_members: collection.group_members,
  };
  return `${JSON.stringify(file, null, 2)}\n`;
}
