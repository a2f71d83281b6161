import { recordKey } from "@kratje/rules/record-key";
import { nextStamp } from "@kratje/rules/stamps";
import { RECORD_SCHEMAS, type Records, type TableName } from "@kratje/schemas";
import { anyOf, upsertRows } from "../database/bulk";
import { sql } from "../database/kysely.cjs";
import type { DeviceDatabase, DeviceTables } from "../database/tables";
import { type DeviceState, storeDeviceState } from "./device-state";

export interface Sources {
  /** The device's own clock, in milliseconds. */
  now(): number;
  newId(): string;
}

export type DescriptionTable = Exclude<TableName, "consumptions" | "adjustments">;

/** One transaction on the collection. It notes what it writes, so that counts can follow. */
export class Edit {
  readonly db: DeviceDatabase;
  readonly newId: () => string;
  readonly touched = {
    tables: new Set<keyof DeviceTables>(),
    beerIds: new Set<string>(),
    batchIds: new Set<string>(),
  };
  wantsSync = false;
  /** What this edit deletes must leave no trace in the database's files. */
  wantsScrub = false;
  state: DeviceState;
  private readonly deviceTime: () => number;

  constructor(db: DeviceDatabase, sources: Sources, state: DeviceState) {
    this.db = db;
    this.newId = sources.newId;
    this.deviceTime = sources.now;
    this.state = state;
  }

  /** The corrected time, or just after `previous` if that is later. */
  stamp(previous?: string | null): string {
    return nextStamp(this.deviceTime() + this.state.clockOffset, previous);
  }

  /** Writes records as they are, without queueing them for a push. */
  async store<T extends TableName>(table: T, records: readonly Records[T][]): Promise<void> {
    const rows: readonly Records[TableName][] = records;
    await upsertRows<TableName>(this.db, table, rows);
    for (const record of rows) {
      this.touched.tables.add(table);
      if ("list" in record) this.touched.beerIds.add(record.id);
      else if ("place" in record || "rating" in record) this.touched.beerIds.add(record.beer_id);
      else if ("batch_id" in record) this.touched.batchIds.add(record.batch_id);
    }
  }

  /** Checks the user's records, writes them and queues them for a push. */
  async save<T extends TableName>(table: T, records: readonly Records[T][]): Promise<void> {
    if (records.length === 0) return;
    const checked = records.map((record) => RECORD_SCHEMAS[table].parse(record) as Records[T]);
    await this.store(table, checked);
    await sql`replace into outbox (table_name, record_key)
      select ${table}, value from ${anyOf(checked.map(recordKey))}`.execute(this.db);
    this.wantsSync = true;
  }

  /** Saves only the records that really change, so a stale copy never wins by being saved again. */
  revise<T extends DescriptionTable>(
    table: T,
    records: readonly Records[T][],
    changes: Partial<Records[T]>,
  ): Promise<void> {
    const fields = Object.keys(changes) as (keyof Records[T])[];
    const revised = records
      .filter((record) => fields.some((field) => record[field] !== changes[field]))
      .map((record) => ({ ...record, ...changes, updated_at: this.stamp(record.updated_at) }));
    return this.save(table, revised);
  }

  async remember(changes: Partial<DeviceState>): Promise<void> {
    await storeDeviceState(this.db, changes);
    this.state = { ...this.state, ...changes };
  }
}
