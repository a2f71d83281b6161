import type { Records } from "@kratje/schemas";
import type { DescriptionTable, Edit } from "../cellar/edit";
import { readById } from "../queries/records";

/** Changes these fields alone, on the records as they are now. */
export async function reviseById<T extends Exclude<DescriptionTable, "group_members">>(
  edit: Edit,
  table: T,
  ids: readonly string[],
  changes: Partial<Records[T]>,
): Promise<void> {
  await edit.revise(table, await readById(edit.db, table, ids), changes);
}
