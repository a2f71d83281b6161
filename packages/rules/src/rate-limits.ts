import { HOUR_MS } from "./durations";

/** At most `times` within a window that opens at the first. */
export interface RateLimit {
  times: number;
  windowMs: number;
}

export const RATE_LIMITS = {
  mailsPerAddress: { times: 5, windowMs: HOUR_MS },
  wrongCodesPerAddress: { times: 10, windowMs: HOUR_MS },
  // A whole festival may share one IP address.
  mailsPerNetwork: { times: 1000, windowMs: HOUR_MS },
  triesPerNetwork: { times: 3000, windowMs: HOUR_MS },
} satisfies Record<string, RateLimit>;

export type RateLimitName = keyof typeof RATE_LIMITS;
export type RateLimits = Record<RateLimitName, RateLimit>;
