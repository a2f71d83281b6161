import type { Backup } from "@kratje/rules/import/files/backup";
import { countRecords, planRestore, type RestorePlan } from "@kratje/rules/import/restore-plan";
import { type Records, type TableName, TABLES } from "@kratje/schemas";
import type { Edit } from "../cellar/edit";
import { undoRemovals } from "../edits/batches";
import { readCollection } from "../queries/records";
import { inSteps, type OnProgress } from "./progress";

/** There is no Undo: the records keep their ids, so deleting them would delete the originals too. */
export async function restoreBackup(
  edit: Edit,
  { collection }: Backup,
  { bringBack = false, onProgress }: { bringBack?: boolean; onProgress?: OnProgress } = {},
): Promise<RestorePlan> {
  const plan = await planRestore(collection, await readCollection(edit.db), bringBack);
  const total = countRecords(plan.changes);
  let earlier = 0;
  for (const table of TABLES) {
    await inSteps<Records[TableName]>(
      plan.changes[table],
      (step) => edit.save(table, step),
      (done) => onProgress?.((earlier + done) / total),
    );
    earlier += plan.changes[table].length;
  }

  if (bringBack) {
    // A beer without batches has no removal that would bring it along.
    await inSteps(plan.deletedSince, (step) => edit.revise("beers", step, { deleted: false }));
    await inSteps(plan.removals, (step) => undoRemovals(edit, step));
  }
  return plan;
}
