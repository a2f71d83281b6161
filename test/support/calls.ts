import { type PullAnswer, pushAnswerSchema, type Rejection } from "@kratje/schemas";
import type { TestBackend } from "./test-backend";

type Reachable = Pick<TestBackend, "fetch">;

interface Extras {
  token?: string;
  body?: unknown;
  headers?: Record<string, string>;
}

export const overHttp = (url: string): Reachable => ({
  fetch: (path, init) => fetch(`${url}${path}`, init),
});

/** Calls a route such as "POST /sync". `outcome` is the status, with an error's code after it. */
export async function call(backend: Reachable, route: string, extras: Extras = {}) {
  const [method, path = ""] = route.split(" ");
  const answer = await backend.fetch(path, {
    method,
    headers: {
      "content-type": "application/json",
      ...(extras.token && { authorization: `Bearer ${extras.token}` }),
      ...extras.headers,
    },
    body: JSON.stringify(extras.body),
  });
  const { status, headers } = answer;
  const text = await answer.text();
  const body = headers.get("content-type")?.includes("json") ? JSON.parse(text) : undefined;
  return { outcome: `${status} ${body?.error?.code ?? ""}`.trim(), headers, text, body };
}

export interface Syncer {
  push(changes: object): Promise<Rejection[]>;
  pull(since?: string): Promise<PullAnswer>;
  pullPages(since?: string): Promise<PullAnswer[]>;
}

/** The two sync calls, which throw unless they are answered with 200. */
export function syncer(backend: Reachable, { token }: { token: string }): Syncer {
  async function succeed(route: string, body?: object) {
    const answer = await call(backend, route, { token, body });
    if (answer.outcome !== "200") throw new Error(answer.outcome);
    return answer.body;
  }
  const pull: Syncer["pull"] = (since = "") => succeed(`GET /sync?since=${since}`);
  const pullPages: Syncer["pullPages"] = async (since) => {
    const page = await pull(since);
    return page.more ? [page, ...(await pullPages(page.cursor))] : [page];
  };
  return {
    push: async (changes) =>
      pushAnswerSchema.parse(await succeed("POST /sync", { changes })).rejected,
    pull,
    pullPages,
  };
}
