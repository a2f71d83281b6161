import { TRADE_KEPT_MS } from "@kratje/rules/trades/lifecycle";
import { describeFault } from "../describe-fault";
import type { Services } from "../services";

export async function databaseAnswers({ store, logger }: Services): Promise<boolean> {
  try {
    await store.epoch.read();
    return true;
  } catch (error) {
    logger.error({ fault: describeFault(error) }, "database does not answer");
    return false;
  }
}

export async function removeExpired({ store, clock }: Services): Promise<void> {
  for (const subject of [store.codes, store.sessions, store.counters]) {
    await subject.removeExpired(clock.now());
  }
  await store.trades.removeExpired(clock.now() - TRADE_KEPT_MS);
}
