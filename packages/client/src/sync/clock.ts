import { idsOf } from "@kratje/rules/arrays";
import { compareEntries } from "@kratje/rules/counts";
import { type LedgerEntry, TABLES } from "@kratje/schemas";
import type { Edit } from "../cellar/edit";
import { sql } from "../database/kysely.cjs";
import { ledgerStamper, saveEntries } from "../edits/ledger";
import { readById } from "../queries/records";
import { readQueued } from "./outbox";

/** One request by the device's own clock, and the server's time somewhere in between. */
export interface ClockReading {
  sent: number;
  received: number;
  serverTime: string;
}

const DRIFT_MS = 250;

/** Moves the queued records dated after `limit` to now, keeping each beer's ledger in order. */
export async function redateQueued(edit: Edit, limit: string): Promise<void> {
  const entries: LedgerEntry[] = [];
  for (const table of TABLES) {
    const column = table === "consumptions" || table === "adjustments" ? "at" : "updated_at";
    const future = (await readQueued(edit.db, table, sql`${sql.ref(column)} > ${limit}`)).map(
      ({ record }) => record,
    );
    for (const record of future) if ("batch_id" in record) entries.push(record);

    const now = edit.stamp();
    const atLatestNow = (stamp: string): string => (stamp > now ? now : stamp);
    const descriptions = future
      .filter((record) => "updated_at" in record)
      .map((record) => ({
        ...record,
        ...("created_at" in record && { created_at: atLatestNow(record.created_at) }),
        ...("at" in record && { at: atLatestNow(record.at) }),
        updated_at: now,
      }));
    await edit.save(table, descriptions);
  }

  const batches = await readById(
    edit.db,
    "batches",
    entries.map((entry) => entry.batch_id),
  );
  const stampFor = await ledgerStamper(edit, batches, new Set(idsOf(entries)));
  entries.sort(compareEntries);
  await saveEntries(
    edit,
    entries.map((entry) => ({ ...entry, at: stampFor(entry.batch_id) })),
  );
}

/** Keeps the offset unless the server's time disproves it, so that a slow answer doesn't shift it. */
export async function correctClock(
  edit: Edit,
  { sent, received, serverTime }: ClockReading,
): Promise<void> {
  const server = Date.parse(serverTime);
  const { clockOffset } = edit.state;
  const wasAhead = sent + clockOffset > server + DRIFT_MS;
  const wasBehind = received + clockOffset < server - DRIFT_MS;
  if (!wasAhead && !wasBehind) return;

  await edit.remember({ clockOffset: Math.round(server - (sent + received) / 2) });
  if (wasAhead) await redateQueued(edit, edit.stamp());
}
