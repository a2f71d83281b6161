import { buildApp } from "@kratje/backend/app";
import type { Mail } from "@kratje/backend/mail/mailer";
import type { Api } from "@kratje/backend/routes/api";
import type { Services } from "@kratje/backend/services";
import { takingTurns } from "@kratje/backend/turns";
import { faultsOnly } from "@kratje/dev/backend/faults-only";
import { latestCode } from "@kratje/dev/backend/mailed-code";
import { HOUR_MS } from "@kratje/rules/durations";
import { RATE_LIMITS, type RateLimits } from "@kratje/rules/rate-limits";
import { quickSignIn, type TestAccount } from "./quick-sign-in";
import { createTestClock, type TestClock } from "./test-clock";

/** What the real and the fake backend both offer a test. */
export interface TestBackend {
  url: string;
  /** Calls the backend within this process. A path will do for an address. */
  fetch(input: string | URL | Request, init?: RequestInit): Promise<Response>;
  clock: TestClock;
  /** Newest first. */
  mails: readonly Mail[];
  /** The latest code mailed to an address. Throws if there is none. */
  codeFor(email: string): string;
  /** A session without the mail, for a new user unless the address has an account. */
  signIn(email?: string): Promise<TestAccount>;
  app: Api;
  services: Services;
}

export type Overrides = Partial<Omit<Services, "clock">>;

const ORIGIN = "https://kratje.test";
const PLENTY = { times: 1_000_000, windowMs: HOUR_MS };

/** Every test calls from the same IP address. */
const TEST_LIMITS: RateLimits = {
  ...RATE_LIMITS,
  mailsPerNetwork: PLENTY,
  triesPerNetwork: PLENTY,
  wrongGuessesPerNetwork: PLENTY,
};

export function assembleBackend(
  parts: Overrides & Pick<Services, "store" | "mailer">,
  mails: readonly Mail[],
): TestBackend {
  const clock = createTestClock();
  const services: Services = {
    clock,
    logger: faultsOnly,
    inTurn: takingTurns(),
    rateLimits: TEST_LIMITS,
    authSecret: "a secret that only the tests use",
    publicUrl: ORIGIN,
    trustedProxies: 0,
    ...parts,
  };
  const app = buildApp(services);
  return {
    url: ORIGIN,
    fetch: async (input, init) => app.request(input, init, { peerAddress: "127.0.0.1" }),
    clock,
    mails,
    codeFor: (email) => latestCode(mails, email),
    signIn: (email) => quickSignIn(services.store, clock.now(), email),
    app,
    services,
  };
}
