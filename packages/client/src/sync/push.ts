import { groupBy } from "@kratje/rules/arrays";
import { recordKey } from "@kratje/rules/record-key";
import { nextStamp } from "@kratje/rules/stamps";
import { LIMITS, type Rejection } from "@kratje/schemas";
import { pushChanges } from "../api/sync-calls";
import type { Edit } from "../cellar/edit";
import { anyOf } from "../database/bulk";
import { sql } from "../database/kysely.cjs";
import type { DeviceDatabase } from "../database/tables";
import { redateQueued } from "./clock";
import { type Queued, readQueued } from "./outbox";
import type { SyncRun } from "./run";

// Far below the server's limits, so that a page gets through a weak signal within the time-out.
const PAGE_RECORDS = 1000;
const PAGE_CHARACTERS = 300_000;
// Still room for the largest record there can be.
const SMALL_PAGE_CHARACTERS = 65_000;

// A stamp may be a little ahead for a good reason: it follows one from another device.
const TOO_FAR_AHEAD_MS = LIMITS.stampAheadMs / 2;

async function readPage(db: DeviceDatabase, afterSeq: number, room: number): Promise<Queued[]> {
  const marks = await db
    .selectFrom("outbox")
    .select(["table_name", "record_key"])
    .where("seq", ">", afterSeq)
    .where((eb) => eb("rejection", "is", null).or("rejection", "=", "stamp_in_future"))
    .orderBy("seq")
    .limit(PAGE_RECORDS)
    .execute();

  const page: Queued[] = [];
  for (const [table, ofTable] of groupBy(marks, (mark) => mark.table_name)) {
    page.push(
      ...(await readQueued(
        db,
        table,
        sql`record_key in ${anyOf(ofTable.map((mark) => mark.record_key))}`,
      )),
    );
  }
  let characters = 0;
  return page
    .sort((a, b) => a.seq - b.seq)
    .filter(({ record }) => (characters += JSON.stringify(record).length) <= room);
}

/** Goes by `seq`, so a record that changed while it was on its way stays queued. */
async function clearMarks({ db }: Edit, page: Queued[], rejected: Rejection[]): Promise<void> {
  const codes = new Map(rejected.map(({ table, id, code }) => [`${table} ${id}`, code]));
  for (const [rejection, sent] of groupBy(page, ({ table, record }) =>
    codes.get(`${table} ${recordKey(record)}`),
  )) {
    const seqs = anyOf(sent.map(({ seq }) => seq));
    if (rejection)
      await db.updateTable("outbox").set({ rejection }).where("seq", "in", seqs).execute();
    else await db.deleteFrom("outbox").where("seq", "in", seqs).execute();
  }
}

export async function push({ cellar, session, afterSilence, onMoved }: SyncRun): Promise<void> {
  const room = afterSilence ? SMALL_PAGE_CHARACTERS : PAGE_CHARACTERS;
  await session.write((edit) => redateQueued(edit, nextStamp(cellar.now() + TOO_FAR_AHEAD_MS)));

  for (let afterSeq = 0; ;) {
    const page = await cellar.read((db) => readPage(db, afterSeq, room));
    const last = page.at(-1);
    if (!last) return;

    const tables = [...groupBy(page, ({ table }) => table)];
    const changes = Object.fromEntries(
      tables.map(([table, queued]) => [table, queued.map(({ record }) => record)]),
    );
    const { rejected } = await session.call(pushChanges(changes));
    await session.write((edit) => clearMarks(edit, page, rejected));
    onMoved("pushed", page.length);
    afterSeq = last.seq;
  }
}
