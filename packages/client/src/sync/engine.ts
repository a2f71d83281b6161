import { type ErrorCode, Refusal } from "@kratje/schemas";
import type { Account } from "../account/account";
import { sendSubmissions } from "../catalog/submissions";
import type { Cellar } from "../cellar/cellar";
import { type QueueSize, readQueueSize } from "./outbox";
import { pull } from "./pull";
import { push } from "./push";
import type { SyncRun } from "./run";

export interface SyncStatus extends QueueSize {
  /** The records that the sync under way has moved so far. Null if there is none. */
  progress: { pulled: number; pushed: number } | null;
  /** Why the last sync failed, until the next begins. "device" is a fault on this side, such as full storage. */
  failure: ErrorCode | "device" | null;
}

export interface SyncEngine {
  /** Resolves after a whole pull and push that began after this call. */
  sync(): Promise<void>;
  /** The same, and offers rejected records again. */
  syncAll(): Promise<void>;
  reportQueue(): Promise<QueueSize>;
}

interface Parts {
  cellar: Cellar;
  account: Account;
  deviceTime(): number;
  onStatus(change: Partial<SyncStatus>): void;
}

/** Runs `work` one at a time. All calls made during a run share the one run after it. */
function coalesced(work: () => Promise<void>): () => Promise<void> {
  let previous: Promise<unknown> = Promise.resolve();
  let next: Promise<void> | null = null;
  return () => {
    next ??= previous.then(() => {
      next = null;
      return work();
    });
    previous = next.catch(() => undefined);
    return next;
  };
}

export function syncEngine({ cellar, account, deviceTime, onStatus }: Parts): SyncEngine {
  let failure: SyncStatus["failure"] = null;

  async function reportQueue(): Promise<QueueSize> {
    const size = await cellar.read(readQueueSize);
    onStatus(size);
    return size;
  }

  async function pullThenPush(): Promise<void> {
    let progress = { pulled: 0, pushed: 0 };
    const run: SyncRun = {
      cellar,
      deviceTime,
      session: account.session(),
      afterSilence: failure === "unreachable",
      onMoved(direction, records) {
        progress = { ...progress, [direction]: progress[direction] + records };
        onStatus({ progress });
      },
    };
    onStatus({ progress, failure: null });
    await pull(run);
    const { waiting, rejected } = await reportQueue();
    if (waiting + rejected > 0) await push(run).finally(reportQueue);
    await sendSubmissions(run);
  }

  const sync = coalesced(async () => {
    try {
      await pullThenPush();
      failure = null;
    } catch (error) {
      failure = error instanceof Refusal ? error.code : "device";
      throw error;
    } finally {
      onStatus({ progress: null, failure });
    }
  });

  async function syncAll(): Promise<void> {
    await cellar.write(({ db }) =>
      db
        .updateTable("outbox")
        .set({ rejection: null })
        .where("rejection", "is not", null)
        .execute(),
    );
    await sync();
  }

  return { sync, syncAll, reportQueue };
}
