import { type ErrorCode, LIMITS } from "@kratje/schemas";
import { DAY_MS, HOUR_MS } from "./durations";

/** At most `times` within a window that opens at the first. */
export interface RateLimit {
  times: number;
  windowMs: number;
  /** The refusal, where the limit has one of its own. */
  code?: ErrorCode;
}

export const RATE_LIMITS = {
  mailsPerAddress: { times: 5, windowMs: HOUR_MS },
  wrongCodesPerAddress: { times: 10, windowMs: HOUR_MS },
  // A whole festival may share one IP address.
  mailsPerNetwork: { times: 1000, windowMs: HOUR_MS },
  triesPerNetwork: { times: 3000, windowMs: HOUR_MS },
  wrongGuessesPerNetwork: { times: 1000, windowMs: HOUR_MS },
  wrongGuessesPerUser: { times: 30, windowMs: HOUR_MS },
  offersPerUser: { times: 1000, windowMs: DAY_MS },
  contributionsPerUser: {
    times: LIMITS.contributionsPerDay,
    windowMs: DAY_MS,
    code: "too_many_contributions",
  },
} satisfies Record<string, RateLimit>;

export type RateLimitName = keyof typeof RATE_LIMITS;
export type RateLimits = Record<RateLimitName, RateLimit>;
