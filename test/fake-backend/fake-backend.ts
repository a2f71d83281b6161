import type { Mail, Mailer } from "@kratje/backend/mail/mailer";
import { errorAnswer } from "@kratje/backend/middleware/errors.middleware";
import type { ErrorCode } from "@kratje/schemas";
import { Hono } from "hono";
import { assembleBackend, type Overrides, type TestBackend } from "../support/test-backend";
import { memoryStore } from "./memory-store";

export interface Switches {
  /** How long an answer takes to arrive. The request has been carried out by then. */
  delayMs: number;
  /** No request arrives, and `fetch` rejects as it does without a network. */
  offline: boolean;
  /** Every request is answered with this error, and its status. */
  refusal: ErrorCode | null;
}

export interface FakeBackend extends TestBackend {
  switches: Switches;
}

function pause(ms: number, signal?: AbortSignal | null): Promise<void> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(resolve, ms);
    const abort = (): void => {
      clearTimeout(timer);
      reject(signal?.reason);
    };
    if (signal?.aborted) abort();
    else signal?.addEventListener("abort", abort);
  });
}

/** The backend's own routes and controllers, on storage in memory. */
export function createFakeBackend(overrides: Overrides = {}): FakeBackend {
  const switches: Switches = { delayMs: 0, offline: false, refusal: null };
  const mails: Mail[] = [];
  const mailer: Mailer = { send: async (mail) => void mails.unshift(mail) };
  const backend = assembleBackend({ store: memoryStore(), mailer, ...overrides }, mails);

  return {
    ...backend,
    switches,
    async fetch(input, init) {
      const { delayMs, offline, refusal } = switches;
      if (offline) throw new TypeError("Failed to fetch");
      const answer = refusal
        ? await new Hono().all("*", (c) => errorAnswer(c, refusal)).request(input, init)
        : await backend.fetch(input, init);
      const signal = init?.signal ?? (input instanceof Request ? input.signal : null);
      if (delayMs > 0) await pause(delayMs, signal);
      return answer;
    },
  };
}
