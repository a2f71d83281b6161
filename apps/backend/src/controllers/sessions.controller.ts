import { SESSION_LIFE_MS, sessionIsLive, sessionNeedsExtending } from "@kratje/rules/sign-in";
import { type Grant, Refusal } from "@kratje/schemas";
import { hashToken, newToken } from "../secrets";
import type { Services } from "../services";
import type { Queries } from "../store/store";

export async function openSession(queries: Queries, userId: string, now: number): Promise<Grant> {
  const token = newToken();
  await queries.sessions.add(hashToken(token), { userId, expiresAt: now + SESSION_LIFE_MS });
  return { token, user_id: userId };
}

/** The id of the user whose token this is. */
export async function identify({ store, clock }: Services, token: string): Promise<string> {
  const tokenHash = hashToken(token);
  const session = await store.sessions.find(tokenHash);
  const now = clock.now();
  if (!session || !sessionIsLive(session, now)) throw new Refusal("signed_out");
  if (sessionNeedsExtending(session, now)) {
    await store.sessions.extend(tokenHash, now + SESSION_LIFE_MS);
  }
  return session.userId;
}

export function endSession({ store }: Services, token: string): Promise<void> {
  return store.sessions.remove(hashToken(token));
}
