import { byId } from "@kratje/rules/arrays";
import { compareEntries, targetOf } from "@kratje/rules/counts";
import type { Batch, Beer, LedgerEntry } from "@kratje/schemas";
import { readRows } from "../database/bulk";
import { sql } from "../database/kysely.cjs";
import type { DeviceDatabase } from "../database/tables";
import { fieldsOf, readById } from "./records";
import { withBottles } from "./with-bottles";

/** From one stamp up to, but not including, another. */
export interface Period {
  from: string;
  until: string;
}

export interface HistoryScope {
  beerId?: string;
  /** Only the take-outs that count towards this period. */
  takenOutIn?: Period;
}

export interface HistoryLine {
  id: string;
  entry: LedgerEntry;
  beer: Beer;
  batch: Batch;
  /** Where a move went. */
  target: Batch | undefined;
}

const countsIn = ({ from, until }: Period) =>
  sql<boolean>`at >= ${from} and at < ${until} and not deleted`;

/** The latest entries, newest first, and whether there are older ones. */
export async function readHistory(
  db: DeviceDatabase,
  { beerId, takenOutIn }: HistoryScope,
  limit: number,
): Promise<{ lines: HistoryLine[]; more: boolean }> {
  const ofBeer = beerId
    ? sql`batch_id in (select id from batches where beer_id = ${beerId})`
    : sql`true`;
  let entries: LedgerEntry[] = [];
  for (const table of takenOutIn
    ? (["consumptions"] as const)
    : (["consumptions", "adjustments"] as const)) {
    const query = sql<LedgerEntry>`select * from ${sql.table(table)}
      where ${ofBeer} and ${takenOutIn ? countsIn(takenOutIn) : sql`true`} order by at desc limit ${limit + 1}`;
    entries = entries.concat(await readRows(db, fieldsOf(table), query));
  }

  const latest = entries.sort((a, b) => compareEntries(b, a)).slice(0, limit);
  const targets = byId(
    await readById(
      db,
      "batches",
      latest.flatMap((entry) => targetOf(entry) ?? []),
    ),
  );
  const lines = (await withBottles(db, latest)).map(({ item: entry, ...bottles }) => ({
    ...bottles,
    id: entry.id,
    entry,
    target: targets.get(targetOf(entry)),
  }));
  return { lines, more: entries.length > limit };
}

export async function readTakenOut(db: DeviceDatabase, period: Period): Promise<number> {
  const { bottles } = await db
    .selectFrom("consumptions")
    .select(({ fn }) => fn.sum<number | null>("quantity").as("bottles"))
    .where(countsIn(period))
    .executeTakeFirstOrThrow();
  return bottles ?? 0;
}
