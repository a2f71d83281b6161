import type { Clock } from "@kratje/backend/services";

export interface TestClock extends Clock {
  /** Stops the clock at that moment. */
  set(moment: number | string | Date): void;
  advance(ms: number): void;
}

/** Runs with the real time until it is set. */
export function createTestClock(): TestClock {
  let stoppedAt: number | undefined;
  let ahead = 0;
  return {
    now: () => (stoppedAt ?? Date.now()) + ahead,
    set(moment) {
      stoppedAt = new Date(moment).getTime();
      ahead = 0;
    },
    advance(ms) {
      ahead += ms;
    },
  };
}
