import type { RateLimitName } from "@kratje/rules/rate-limits";
import { keyedHash } from "../secrets";
import type { Services } from "../services";
import type { Counter } from "../store/counters.store";
import type { Queries } from "../store/store";
import { LimitReached } from "./refusals";

/** What one address, network or user has left under a rate limit. */
export interface Allowance {
  /** Counts one use, and refuses it if it is one too many. */
  spend(): Promise<void>;
  /** Refuses if nothing is left, and counts nothing. */
  check(): Promise<void>;
  refund(): Promise<void>;
  forget(): Promise<void>;
}

export function allowance(
  services: Services,
  name: RateLimitName,
  subject: string,
  { counters }: Queries = services.store,
): Allowance {
  const { times, windowMs, code } = services.rateLimits[name];
  const key = keyedHash(services.authSecret, name, subject);
  const now = services.clock.now();
  const add = (count: number): Promise<Counter> =>
    counters.add(key, { count, expiresAt: now + windowMs }, now);

  return {
    async spend() {
      const counter = await add(1);
      if (counter.count > times) throw new LimitReached(counter.expiresAt - now, code);
    },
    async check() {
      const counter = await counters.findRunning(key, now);
      if (counter && counter.count >= times) throw new LimitReached(counter.expiresAt - now, code);
    },
    async refund() {
      await add(-1);
    },
    forget: () => counters.remove(key),
  };
}
