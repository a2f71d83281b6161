import type { EpochStore } from "@kratje/backend/store/epoch.store";
import type { RecordStore, RevisedRecord } from "@kratje/backend/store/records.store";
import { UNSHARED } from "@kratje/rules/merge";
import type { FiledRecord, Stored } from "@kratje/rules/stored-records";
import { LIMITS, type TableName } from "@kratje/schemas";
import type { MemoryTables } from "./memory-tables";

export function memoryEpoch(tables: MemoryTables): EpochStore {
  return {
    read: async () => tables.epoch,
    async replace(epoch) {
      tables.epoch = epoch;
    },
  };
}

const sizeOf = (filed?: FiledRecord): number =>
  filed ? Buffer.byteLength(JSON.stringify(filed.record)) : 0;

export function memoryRecords({ records, users }: MemoryTables): RecordStore {
  const rowKey = (userId: string, { table, key }: FiledRecord) => `${userId}/${table}/${key}`;
  const ownedBy = (userId: string) => [...records.values()].filter((row) => row.userId === userId);
  const within = (userId: string, table: TableName) =>
    ownedBy(userId).filter((row) => row.table === table);

  function write(userId: string, written: readonly FiledRecord[]): number {
    const user = users.get(userId);
    if (!user) return 0;
    let { revision, bytes } = user;
    for (const filed of written) {
      bytes += sizeOf(filed) - sizeOf(records.get(rowKey(userId, filed)));
      records.set(rowKey(userId, filed), { ...filed, userId, revision: ++revision });
    }
    users.set(userId, { ...user, revision, bytes });
    return written.length;
  }

  return {
    async find(userId, table, keys) {
      const wanted = new Set(keys);
      const rows = within(userId, table).filter(({ key }) => wanted.has(key));
      return new Map(rows.map(({ key, record }) => [key, record as Stored[typeof table]]));
    },
    countUndeleted: async (userId, table) =>
      within(userId, table).filter(({ record }) => !record.deleted).length,
    async findShared(field, key) {
      for (const { userId, record } of records.values()) {
        if ("invite_code" in record && record[field] === key) {
          return { ownerId: userId, group: record };
        }
      }
    },
    async pageAfter(userId, revision, size) {
      const later = ownedBy(userId).filter((row) => row.revision > revision);
      const page: RevisedRecord[] = [];
      let bytes = 0;
      for (const row of later.sort((a, b) => a.revision - b.revision)) {
        page.push(row);
        bytes += sizeOf(row);
        if (page.length >= size.records || bytes >= size.bytes) break;
      }
      return page;
    },
    put: async (userId, written) => void write(userId, written),
    async addNew(userId, written) {
      if ((users.get(userId)?.bytes ?? 0) >= LIMITS.collectionBytes) return 0;
      const unknown = written.filter((filed) => !records.has(rowKey(userId, filed)));
      return write(userId, unknown);
    },
    async unshareAllGroups() {
      for (const [key, row] of records) {
        if (row.table !== "groups") continue;
        records.set(key, { ...row, record: { ...row.record, ...UNSHARED } });
      }
    },
  };
}
