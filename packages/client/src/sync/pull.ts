import { deviceWins, mergeRecord } from "@kratje/rules/merge";
import { recordKey } from "@kratje/rules/record-key";
import { type PullAnswer, type Records, type TableName, TABLES } from "@kratje/schemas";
import { pullChanges } from "../api/sync-calls";
import type { Edit } from "../cellar/edit";
import { anyOf } from "../database/bulk";
import { sql } from "../database/kysely.cjs";
import { type ClockReading, correctClock } from "./clock";
import { queueEverything, readQueued } from "./outbox";
import type { SyncRun } from "./run";

interface Arrival {
  page: PullAnswer;
  reading: ClockReading;
}

// A tap that writes has to wait for the commit under way.
const MOST_PAGES_PER_COMMIT = 4;

/** Only a queued record can be newer than the server's copy, so only those are compared. */
async function mergePulled(
  edit: Edit,
  table: TableName,
  pulled: readonly Records[TableName][],
): Promise<void> {
  if (pulled.length === 0) return;
  const marks = edit.db.selectFrom("outbox").select("seq").where("table_name", "=", table);
  if (!(await marks.limit(1).executeTakeFirst())) return edit.store(table, pulled);

  const merged = new Map(pulled.map((record) => [recordKey(record), record]));
  const outdated: number[] = [];
  for (const { seq, record } of await readQueued(
    edit.db,
    table,
    sql`record_key in ${anyOf(merged.keys())}`,
  )) {
    const server = merged.get(recordKey(record)) ?? record;
    merged.set(recordKey(record), mergeRecord(record, server));
    if (!deviceWins(record, server)) outdated.push(seq);
  }
  await edit.store(table, [...merged.values()]);
  await edit.db.deleteFrom("outbox").where("seq", "in", anyOf(outdated)).execute();
}

async function fetchPage({ session, deviceTime }: SyncRun, since: string | null): Promise<Arrival> {
  const sent = deviceTime();
  const page = await session.call(pullChanges(since));
  return { page, reading: { sent, received: deviceTime(), serverTime: page.server_time } };
}

/** Pages are stored together with their cursor, so a pull can stop anywhere and go on later. */
async function storePages({ session, onMoved }: SyncRun, arrivals: Arrival[]): Promise<void> {
  const last = arrivals.at(-1)?.page;
  if (!last) return;
  await session.write(async (edit) => {
    for (const { page, reading } of arrivals) {
      // First, or a wrongly dated change would beat a later one from another device.
      await correctClock(edit, reading);
      if (page.reset) await queueEverything(edit);
      for (const table of TABLES) await mergePulled(edit, table, page.changes[table] ?? []);
    }
    await edit.remember({
      cursor: last.cursor,
      ...(!last.more && { lastPulledAt: last.server_time }),
    });
  });
  onMoved("pulled", arrivals.flatMap(({ page }) => Object.values(page.changes).flat()).length);
}

/** Pages that arrive while others are being stored share the next commit, which is the dear part. */
export async function pull(run: SyncRun): Promise<void> {
  const arrived: Arrival[] = [];
  let storing = Promise.resolve();
  let busy = false;
  let { cursor } = run.cellar.state();
  try {
    for (let more = true; more;) {
      const arrival = await fetchPage(run, cursor);
      ({ cursor, more } = arrival.page);
      arrived.push(arrival);
      if (busy && arrived.length < MOST_PAGES_PER_COMMIT) continue;

      await storing;
      busy = true;
      storing = storePages(run, arrived.splice(0)).finally(() => (busy = false));
      // It may fail during the next request, and is awaited only after that.
      storing.catch(() => undefined);
    }
  } finally {
    await storing;
    await storePages(run, arrived);
  }
}
