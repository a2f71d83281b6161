import { once } from "node:events";
import { existsSync } from "node:fs";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import { join } from "node:path";
import { BROWSER_PROJECT, runExpo } from "@kratje/dev/expo-cli";
import sirv from "sirv";

const BUILD = join(BROWSER_PROJECT, "dist");

export interface ServedApp {
  url: string;
  close(): Promise<void>;
}

/** Makes the minified browser build. With SKIP_BUILD=1, an earlier one is good enough. */
export async function buildWebApp(): Promise<void> {
  if (process.env.SKIP_BUILD === "1" && existsSync(join(BUILD, "index.html"))) return;
  // On stderr, since a caller may print JSON.
  console.error("Building the app for the browser (SKIP_BUILD=1 reuses the last build)…");
  await runExpo(BROWSER_PROJECT, ["export", "--platform", "web", "--output-dir", BUILD]);
}

/** Serves that build on a free loopback port. */
export async function serveWebApp(): Promise<ServedApp> {
  const server = createServer(sirv(BUILD, { single: true, etag: true }));
  await once(server.listen(0, "127.0.0.1"), "listening");
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    async close() {
      server.close().closeAllConnections();
      await once(server, "close");
    },
  };
}
