import type { RateLimits } from "@kratje/rules/rate-limits";
import type { Mailer } from "./mail/mailer";
import type { Store } from "./store/store";
import type { InTurn } from "./turns";

export interface Clock {
  /** Milliseconds since 1970. */
  now(): number;
}

export type Logger = Record<"info" | "warn" | "error", (facts: object, message: string) => void>;

/** Everything that the backend needs from outside. An entry point builds it and hands it in. */
export interface Services {
  store: Store;
  mailer: Mailer;
  clock: Clock;
  logger: Logger;
  inTurn: InTurn;
  rateLimits: RateLimits;
  authSecret: string;
  publicUrl: string;
  /** How many proxies in front of the backend add to `X-Forwarded-For`. */
  trustedProxies: number;
}
