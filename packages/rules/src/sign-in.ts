import { DAY_MS, HOUR_MS, MINUTE_MS } from "./durations";

export const CODE_LIFE_MS = 10 * MINUTE_MS;
export const SESSION_LIFE_MS = 180 * DAY_MS;
const TRIES_PER_CODE = 5;

export interface PendingCode {
  hash: string;
  wrongTries: number;
  expiresAt: number;
}

export interface Session {
  userId: string;
  expiresAt: number;
}

/** The hashes are keyed, so the time that comparing them takes tells a guesser nothing. */
export function codeAdmits(code: PendingCode, triedHash: string, now: number): boolean {
  return now < code.expiresAt && code.wrongTries < TRIES_PER_CODE && code.hash === triedHash;
}

export function sessionIsLive(session: Session, now: number): boolean {
  return now < session.expiresAt;
}

/** Use extends a session, but at most hourly, so that reading doesn't cost a write. */
export function sessionNeedsExtending(session: Session, now: number): boolean {
  return now + SESSION_LIFE_MS - session.expiresAt >= HOUR_MS;
}
