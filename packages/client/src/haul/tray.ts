import { compareText } from "@kratje/rules/arrays";
import { lookupKeys } from "@kratje/rules/barcodes";
import { type Beer, type Label, LIMITS, USUAL_SIZE_ML } from "@kratje/schemas";
import type { TrayItem } from "../cellar/device-state";
import type { Edit } from "../cellar/edit";
import type { DeviceDatabase } from "../database/tables";
import type { Undo } from "../edits/undo";
import { lookUpBarcode } from "../queries/barcode";
import { readBatchesOf } from "../queries/records";

/** A tray item, with what this device knows of its barcode filled in. */
export interface TrayLine extends Pick<TrayItem, "barcode" | "count"> {
  size_ml: number;
  /** Null while it waits for a name. */
  label: Label | null;
  own: Beer | undefined;
}

/** Adds one bottle, and puts its item first. */
export function addToTray(edit: Edit, barcode: string): Promise<void> {
  const { tray } = edit.state;
  const keys = lookupKeys(barcode);
  const item = tray.find((held) => keys.includes(held.barcode)) ?? { barcode, count: 0 };
  const count = Math.min(item.count + 1, LIMITS.count);
  return edit.remember({ tray: [{ ...item, count }, ...tray.filter((other) => other !== item)] });
}

export function changeTrayItem(
  edit: Edit,
  barcode: string,
  changes: Partial<TrayItem>,
): Promise<void> {
  const tray = edit.state.tray.map((item) =>
    item.barcode === barcode ? { ...item, ...changes } : item,
  );
  return edit.remember({ tray });
}

export async function removeFromTray(edit: Edit, barcode: string): Promise<Undo> {
  const removed = edit.state.tray.filter((item) => item.barcode === barcode);
  const others = ({ state }: Edit): TrayItem[] =>
    state.tray.filter((item) => item.barcode !== barcode);
  await edit.remember({ tray: others(edit) });
  return (later) => later.remember({ tray: [...removed, ...others(later)] });
}

async function readTrayLine(
  db: DeviceDatabase,
  { barcode, count, ...chosen }: TrayItem,
): Promise<TrayLine> {
  const {
    own: [own],
    cached,
  } = await lookUpBarcode(db, barcode);
  const [latest] = (await readBatchesOf(db, own ? [own.id] : [])).sort((a, b) =>
    compareText(b.updated_at, a.updated_at),
  );
  return {
    barcode,
    count,
    own,
    label: own ?? chosen.label ?? cached,
    size_ml: chosen.size_ml ?? latest?.size_ml ?? USUAL_SIZE_ML,
  };
}

export function readTray(db: DeviceDatabase, tray: readonly TrayItem[]): Promise<TrayLine[]> {
  return Promise.all(tray.map((item) => readTrayLine(db, item)));
}
