import type { HoldingStore } from "@kratje/backend/store/holdings.store";
import { groupBy } from "@kratje/rules/arrays";
import { compareEntries } from "@kratje/rules/counts";
import { parentOf, type Stored } from "@kratje/rules/stored-records";
import type { TableName } from "@kratje/schemas";
import type { MemoryTables } from "./memory-tables";

export function memoryHoldings({ records }: MemoryTables): HoldingStore {
  const within = <T extends TableName>(userId: string, table: T): Stored[T][] =>
    [...records.values()]
      .filter((row) => row.userId === userId && row.table === table)
      .map(({ record }) => record as Stored[T]);

  function below<T extends TableName>(userId: string, table: T, parentIds: readonly string[]) {
    const parents = new Set<string | null>(parentIds);
    return within(userId, table).filter((record) => parents.has(parentOf(record)));
  }

  return {
    async countBatches(userId, beerIds) {
      const byBeer = groupBy(below(userId, "batches", beerIds), (batch) => batch.beer_id);
      return new Map(Array.from(byBeer, ([beerId, batches]) => [beerId, batches.length]));
    },
    batchIds: async (userId, beerIds) => below(userId, "batches", beerIds).map(({ id }) => id),
    batchesWithoutNotes: async (userId, beerIds) =>
      below(userId, "batches", beerIds).map((batch) => ({ ...batch, note: null })),
    async scanLedger(userId, batchIds, visit) {
      const ledger = [
        ...below(userId, "consumptions", batchIds),
        ...below(userId, "adjustments", batchIds),
      ];
      await visit(ledger.sort(compareEntries));
    },
    scanBeerNames: async (userId, visit) => visit(within(userId, "beers")),
    scanMembers: async (userId, groupId, visit) => visit(below(userId, "group_members", [groupId])),
  };
}
