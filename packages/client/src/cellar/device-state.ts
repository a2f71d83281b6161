import type {
  CatalogEntry,
  CatalogSubmission,
  ErrorCode,
  Label,
  Language,
  Place,
} from "@kratje/schemas";
import type { GroupKey } from "../api/sharing-calls";
import { upsertRows } from "../database/bulk";
import type { DeviceDatabase } from "../database/tables";

export interface WaitingSubmission {
  mine: CatalogSubmission;
  /** The entry that got there first. The user decides between the two. */
  theirs?: CatalogEntry | null;
  refusal?: ErrorCode;
}

export type JoinedGroup = GroupKey & { name: string };

/** Scanned bottles that are not in Stock yet, with whatever the user has said of them. */
export interface TrayItem {
  barcode: string;
  count: number;
  label?: Label;
  size_ml?: number;
}

/** Without a shelf, the whole place. */
export interface CountedSpot {
  place: Place;
  shelf?: string;
}

/** What goes when the collection parts with its account. */
interface AccountState {
  /** Whose collection this is, also while they are signed out. */
  owner: { userId: string; email: string } | null;
  /** Differs for each sign-in, and is null in between. */
  sessionId: string | null;
  cursor: string | null;
  lastPulledAt: string | null;
  submissions: WaitingSubmission[];
  /** The trade whose end the user has not seen yet, and the batches that they give in it. */
  liveTrade: { code: string; batchIds: string[] } | null;
  joinedGroups: JoinedGroup[];
}

export const NO_ACCOUNT: AccountState = {
  owner: null,
  sessionId: null,
  cursor: null,
  lastPulledAt: null,
  submissions: [],
  liveTrade: null,
  joinedGroups: [],
};

/** What this device remembers for itself. None of it is synced or exported. */
export interface DeviceState extends AccountState {
  /** Null follows the device. */
  language: Language | null;
  theme: "system" | "light" | "dark";
  lastPlace: Place;
  /** Null follows the device's region. */
  lastCurrency: string | null;
  /** Milliseconds to add to the device's clock to get the server's. */
  clockOffset: number;
  tray: TrayItem[];
  /** Where a stock-take is under way. */
  stockTake: CountedSpot | null;
}

export const FRESH_DEVICE: DeviceState = {
  ...NO_ACCOUNT,
  language: null,
  theme: "system",
  lastPlace: "fridge",
  lastCurrency: null,
  clockOffset: 0,
  tray: [],
  stockTake: null,
};

export async function readDeviceState(db: DeviceDatabase): Promise<DeviceState> {
  const rows = await db.selectFrom("device_state").selectAll().execute();
  return {
    ...FRESH_DEVICE,
    ...Object.fromEntries(rows.map((row) => [row.key, JSON.parse(row.json)])),
  };
}

export function storeDeviceState(db: DeviceDatabase, state: Partial<DeviceState>): Promise<void> {
  const rows = Object.entries(state).map(([key, value]) => ({ key, json: JSON.stringify(value) }));
  return upsertRows(db, "device_state", rows);
}
