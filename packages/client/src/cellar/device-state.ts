import type { Language, Place } from "@kratje/schemas";
import { upsertRows } from "../database/bulk";
import type { DeviceDatabase } from "../database/tables";

/** What goes when the collection parts with its account. */
interface AccountState {
  /** Whose collection this is, also while they are signed out. */
  owner: { userId: string; email: string } | null;
  /** Differs for each sign-in, and is null in between. */
  sessionId: string | null;
  cursor: string | null;
  lastPulledAt: string | null;
}

export const NO_ACCOUNT: AccountState = {
  owner: null,
  sessionId: null,
  cursor: null,
  lastPulledAt: null,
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
}

export const FRESH_DEVICE: DeviceState = {
  ...NO_ACCOUNT,
  language: null,
  theme: "system",
  lastPlace: "fridge",
  lastCurrency: null,
  clockOffset: 0,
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
