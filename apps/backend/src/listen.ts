import { getRequestListener } from "@hono/node-server";
import { once } from "node:events";
import { createServer } from "node:http";
import { type AddressInfo, isIPv6 } from "node:net";
import type { Connection } from "./routes/api";

const DRAIN_LIMIT_MS = 15_000;
/** Longer than proxies keep an idle connection, so that they never reuse one as it closes. */
const KEEP_ALIVE_MS = 125_000;

interface Answerer {
  fetch(request: Request, connection: Connection): Response | Promise<Response>;
}

export interface Listener {
  url: string;
  /** Takes no new connections, and resolves once the requests under way are answered. */
  drain(): Promise<void>;
}

export async function listen(app: Answerer, host: string, port: number): Promise<Listener> {
  const answer = getRequestListener((request, { incoming }) =>
    app.fetch(request, { peerAddress: incoming.socket.remoteAddress }),
  );
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_MS }, (incoming, outgoing) => {
    if (!server.listening) outgoing.setHeader("Connection", "close");
    void answer(incoming, outgoing);
  });
  await once(server.listen(port, host), "listening");

  return {
    url: `http://${isIPv6(host) ? `[${host}]` : host}:${(server.address() as AddressInfo).port}`,
    async drain() {
      // `close` ends only the connections that are idle at that moment.
      const sweep = setInterval(() => server.closeIdleConnections(), 50);
      const deadline = setTimeout(() => server.closeAllConnections(), DRAIN_LIMIT_MS);
      await once(server.close(), "close");
      clearInterval(sweep);
      clearTimeout(deadline);
    },
  };
}
