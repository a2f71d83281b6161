import type { EpochStore } from "@kratje/backend/store/epoch.store";
import type { RecordStore, RevisedRecord } from "@kratje/backend/store/records.store";
import { UNSHARED } from "@kratje/rules/merge";
import { type FiledRecord, parentOf, type Stored } from "@kratje/rules/stored-records";
import type { TableName } from "@kratje/schemas";
import type { MemoryTables } from "./memory-tables";

export function memoryEpoch(tables: MemoryTables): EpochStore {
  return {
    read: async () => tables.epoch,
    async replace(epoch) {
      tables.epoch = epoch;
    },
  };
}

export function memoryRecords({ records, users }: MemoryTables): RecordStore {
  const rowKey = (userId: string, { table, key }: FiledRecord) => `${userId}/${table}/${key}`;
  const ownedBy = (userId: string) => [...records.values()].filter((row) => row.userId === userId);
  const within = (userId: string, table: TableName) =>
    ownedBy(userId).filter((row) => row.table === table);

  function below(userId: string, table: TableName, parentIds: readonly string[]): FiledRecord[] {
    const parents = new Set<string | null>(parentIds);
    return within(userId, table).filter(({ record }) => parents.has(parentOf(record)));
  }

  function write(userId: string, written: readonly FiledRecord[]): number {
    const user = users.get(userId);
    if (!user) return 0;
    let { revision } = user;
    for (const filed of written) {
      records.set(rowKey(userId, filed), { ...filed, userId, revision: ++revision });
    }
    users.set(userId, { ...user, revision });
    return written.length;
  }

  return {
    async find(userId, table, keys) {
      const wanted = new Set(keys);
      const rows = within(userId, table).filter(({ key }) => wanted.has(key));
      return new Map(rows.map(({ key, record }) => [key, record as Stored[typeof table]]));
    },
    childrenOf: async (userId, table, parentIds) =>
      below(userId, table, parentIds).map(({ record }) => record as Stored[typeof table]),
    childKeysOf: async (userId, table, parentIds) =>
      below(userId, table, parentIds).map(({ key }) => key),
    countUndeleted: async (userId, table) =>
      within(userId, table).filter(({ record }) => !record.deleted).length,
    beerNames: async (userId) =>
      within(userId, "beers").map(({ record }) => record as Stored["beers"]),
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
        bytes += Buffer.byteLength(JSON.stringify(row.record));
        if (page.length >= size.records || bytes >= size.bytes) break;
      }
      return page;
    },
    put: async (userId, written) => void write(userId, written),
    async addNew(userId, written) {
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
