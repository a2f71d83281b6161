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

/** Each page is stored together with its cursor, so a pull can stop anywhere and go on later. */
export async function pull({ cellar, session, deviceTime, onMoved }: SyncRun): Promise<void> {
  function request(since: string | null): Promise<{ page: PullAnswer; reading: ClockReading }> {
    const sent = deviceTime();
    const answer = session.call(pullChanges(since)).then((page) => ({
      page,
      reading: { sent, received: deviceTime(), serverTime: page.server_time },
    }));
    // It may fail while the page before it is still being stored, and is awaited only after that.
    answer.catch(() => undefined);
    return answer;
  }

  let next = request(cellar.state().cursor);
  for (let more = true; more;) {
    const { page, reading } = await next;
    more = page.more;
    if (more) next = request(page.cursor);

    await session.write(async (edit) => {
      // First, or a wrongly dated change would beat a later one from another device.
      await correctClock(edit, reading);
      if (page.reset) await queueEverything(edit);
      for (const table of TABLES) await mergePulled(edit, table, page.changes[table] ?? []);
      await edit.remember({
        cursor: page.cursor,
        ...(!page.more && { lastPulledAt: page.server_time }),
      });
    });
    onMoved("pulled", Object.values(page.changes).flat().length);
  }
}
