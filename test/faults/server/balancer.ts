import { randomInt } from "node:crypto";
import type { RunningBackend } from "./site";

/** What devices take for the server: it hands each request to any one of the backends. */
export class Balancer {
  backends: RunningBackend[];
  requests = 0;
  /** Those that a backend dropped, or answered with a fault. */
  broken = 0;
  /** The share of answers that get lost after the backend has done the work. */
  loss = 0;
  lost = 0;

  constructor(backends: RunningBackend[]) {
    this.backends = backends;
  }

  async fetch(request: Request): Promise<Response> {
    const { method, headers } = request;
    const { pathname, search } = new URL(request.url);
    const body = request.body && (await request.text());
    const backend = this.backends[randomInt(this.backends.length || 1)];
    if (!backend) return new Response(null, { status: 503 });

    this.requests++;
    try {
      const answer = await backend.fetch(pathname + search, { method, headers, body });
      if (answer.status >= 500) this.broken++;
      const text = answer.body && (await answer.text());
      if (Math.random() >= this.loss) return new Response(text, { status: answer.status });
      this.lost++;
    } catch {
      this.broken++;
    }
    return new Response(null, { status: 502 });
  }

  async stop(backend: RunningBackend, signal: NodeJS.Signals): Promise<void> {
    this.backends = this.backends.filter((other) => other !== backend);
    await backend.stop(signal);
  }
}
