import { type Grant, type Language, Refusal, type Verification } from "@kratje/schemas";
import { removeAccount, requestCode, revokeToken, verifyCode } from "../api/account-calls";
import { countUnpushed, disownCollection, eraseCollection, holdsRecords } from "./ownership";
import { type AccountParts, resumeSession, type Session } from "./session";

/** What becomes of the collection on this device when it parts with its account. */
export type LocalCopy = "keep" | "erase";

export interface OtherCollection {
  email: string;
  unpushed: number;
}

export interface Account {
  /** Throws a `Refusal` for a guest. */
  session(): Session;
  requestCode(email: string, language: Language): Promise<unknown>;
  verifyCode(verification: Verification): Promise<Grant>;
  /** Another account's collection on this device, about which to ask before signing in. */
  otherCollection(grant: Grant): Promise<OtherCollection | null>;
  signIn(grant: Grant, email: string, localCopy: LocalCopy): Promise<void>;
  signOut(): Promise<void>;
  remove(localCopy: LocalCopy): Promise<void>;
  /** The iOS keychain keeps a token when the app is uninstalled. */
  dropStrayToken(): Promise<void>;
}

const PARTINGS = { keep: disownCollection, erase: eraseCollection };

export function accountOn(parts: AccountParts): Account {
  const { cellar, server, vault } = parts;
  let current: Session | undefined;

  function session(): Session {
    const { sessionId } = cellar.state();
    if (sessionId === null) throw new Refusal("signed_out");
    if (current?.id !== sessionId) current = resumeSession(sessionId, parts);
    return current;
  }

  // Signing out doesn't wait for a network. A token that the server never hears of again expires.
  function revoke(token: string | null): void {
    if (token) server(revokeToken, token).catch(() => undefined);
  }

  async function signOut(): Promise<void> {
    const token = await vault.read();
    await session().end();
    revoke(token);
  }

  return {
    session,
    signOut,
    requestCode: (email, language) => server(requestCode(email, language)),
    verifyCode: (verification) => server(verifyCode(verification)),

    otherCollection: ({ user_id }) =>
      cellar.read(async (db) => {
        const { owner } = cellar.state();
        if (!owner || owner.userId === user_id || !(await holdsRecords(db))) return null;
        return { email: owner.email, unpushed: await countUnpushed(db) };
      }),

    async signIn({ token, user_id }, email, localCopy) {
      if (cellar.state().sessionId !== null) await signOut();
      await vault.write(token);
      await cellar.write(async (edit) => {
        const { owner } = edit.state;
        if (owner && owner.userId !== user_id) await PARTINGS[localCopy](edit);
        await edit.remember({ owner: { userId: user_id, email }, sessionId: edit.newId() });
      });
    },

    async remove(localCopy) {
      await session().call(removeAccount);
      // Not through the session, which a sync that was refused a moment ago may have ended.
      await cellar.write(PARTINGS[localCopy]);
      await vault.clear();
    },

    async dropStrayToken() {
      if (cellar.state().sessionId === null) await vault.clear();
    },
  };
}
