import { type Collection, EXPORT_VERSION, exportFileSchema, TABLES } from "@kratje/schemas";
import { UNSHARED } from "../../merge";
import { forEachPaced } from "../../pace";
import { FileRefusal } from "../problems";

/** Kratje's own JSON export. */
export interface Backup {
  exportedAt: string;
  collection: Collection;
}

const headSchema = exportFileSchema.pick({ version: true, exported_at: true });

export async function readBackup(json: Record<string, unknown>): Promise<Backup> {
  if (Number(json.version) > EXPORT_VERSION) throw new FileRefusal("newer_export");
  const head = headSchema.safeParse(json);
  if (!head.success) throw new FileRefusal("damaged");

  // Record by record, since checking a large file in one go would freeze the screen.
  const tables: Record<string, object[]> = {};
  for (const table of TABLES) {
    const records = json[table];
    if (!Array.isArray(records)) throw new FileRefusal("damaged");
    const checked: object[] = (tables[table] = []);
    await forEachPaced(records, (record) => {
      const { data } = exportFileSchema.shape[table].element.safeParse(record);
      if (!data) throw new FileRefusal("damaged");
      checked.push(table === "groups" ? { ...data, ...UNSHARED } : data);
    });
  }
  return { exportedAt: head.data.exported_at, collection: tables as Collection };
}
