import { Refusal } from "@kratje/schemas";
import type { Cellar } from "../cellar/cellar";
import type { SyncEngine } from "./engine";

const AFTER_CHANGE_MS = 800;
const WHILE_IDLE_MS = 60_000;
const FIRST_RETRY_MS = 4000;
const LONGEST_RETRY_MS = 300_000;

export interface SyncSchedule {
  /** Syncs at once: the network or the user has come back. */
  wake(): void;
  stop(): void;
}

/** Spread out, so that devices don't all return at once to a server that was down. */
function retryDelay(failures: number): number {
  return (
    Math.min(FIRST_RETRY_MS * 2 ** (failures - 1), LONGEST_RETRY_MS) * (0.5 + Math.random() / 2)
  );
}

/** Syncs now, shortly after each change and now and then, and backs off while that fails. */
export function keepInSync(
  cellar: Cellar,
  engine: SyncEngine,
  onFault: (error: unknown) => void,
): SyncSchedule {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;
  let stopped = false;

  async function attempt(): Promise<void> {
    try {
      await engine.sync();
      failures = 0;
    } catch (error) {
      failures += 1;
      if (!(error instanceof Refusal)) onFault(error);
    }
    // A change in the meantime has planned an earlier one.
    if (timer === undefined) plan(failures === 0 ? WHILE_IDLE_MS : retryDelay(failures));
  }

  function plan(delay: number): void {
    clearTimeout(timer);
    if (stopped) return;
    timer = setTimeout(() => {
      timer = undefined;
      void attempt();
    }, delay);
  }

  function planForQueue(delay: number): void {
    engine.reportQueue().catch(onFault);
    plan(delay);
  }

  const unsubscribe = cellar.subscribe(({ wantsSync }) => {
    if (wantsSync) planForQueue(AFTER_CHANGE_MS);
  });
  planForQueue(0);

  return {
    wake() {
      failures = 0;
      plan(0);
    },
    stop() {
      stopped = true;
      clearTimeout(timer);
      unsubscribe();
    },
  };
}
