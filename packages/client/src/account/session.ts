import { isRefusal, Refusal } from "@kratje/schemas";
import type { Server, ServerCall } from "../api/server";
import type { Cellar } from "../cellar/cellar";
import type { DeviceState } from "../cellar/device-state";

export interface TokenVault {
  read(): Promise<string | null>;
  write(token: string): Promise<void>;
  clear(): Promise<void>;
}

export interface AccountParts {
  cellar: Cellar;
  server: Server;
  vault: TokenVault;
}

/** One sign-in. Once it has ended, its calls and writes are refused, also those under way. */
export interface Session {
  id: string;
  call<Answer>(call: ServerCall<Answer>): Promise<Answer>;
  write: Cellar["write"];
  /** Forgets the sign-in on this device. The collection stays. */
  end(): Promise<void>;
}

export function resumeSession(id: string, { cellar, server, vault }: AccountParts): Session {
  let token: string | null = null;

  function refuseIfEnded(state: DeviceState): void {
    if (state.sessionId !== id) throw new Refusal("signed_out");
  }

  const write: Session["write"] = (change) =>
    cellar.write((edit) => {
      refuseIfEnded(edit.state);
      return change(edit);
    });

  async function end(): Promise<void> {
    await write((edit) => edit.remember({ sessionId: null }));
    await vault.clear();
  }

  async function call<Answer>(request: ServerCall<Answer>): Promise<Answer> {
    token ??= await vault.read();
    refuseIfEnded(cellar.state());
    try {
      // A phone restored from its backup has the database, but not the token.
      if (token === null) throw new Refusal("signed_out");
      const answer = await server(request, token);
      refuseIfEnded(cellar.state());
      return answer;
    } catch (error) {
      if (isRefusal(error, "signed_out")) await end();
      throw error;
    }
  }

  return { id, call, write, end };
}
