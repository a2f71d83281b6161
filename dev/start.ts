import { exitWith } from "@kratje/backend/exit-with";
import { networkInterfaces } from "node:os";
import { parseArgs } from "node:util";
import { startDevBackend } from "./backend/dev-backend";
import { thingsToTry } from "./demo/things-to-try";
import { BROWSER_PROJECT, spawnExpo } from "./expo-cli";
import { isListening, untilListening } from "./ports";

const { values } = parseArgs({
  options: {
    port: { type: "string", default: "8081" },
    "backend-port": { type: "string", default: "4000" },
    "inbox-port": { type: "string", default: "8025" },
  },
});

async function freePort(option: keyof typeof values): Promise<number> {
  const port = Number(values[option]);
  if (!(await isListening(port))) return port;
  throw new Error(
    `Port ${port} is in use. Stop what runs there, or: npm run dev -- --${option} ${port + 1}`,
  );
}

/** The name under which others reach a server that listens on `host`. */
function reachableName(host: string): string {
  if (host !== "0.0.0.0") return host;
  const addresses = Object.values(networkInterfaces()).flat();
  return (
    addresses.find((each) => each?.family === "IPv4" && !each.internal)?.address ?? "127.0.0.1"
  );
}

try {
  const appPort = await freePort("port");
  const port = await freePort("backend-port");
  const inboxPort = await freePort("inbox-port");
  const host = process.env.HOST || "127.0.0.1";
  const publicUrl = `http://${reachableName(host)}:${port}`;
  const services = await startDevBackend({ host, port, publicUrl, inboxPort });

  const app = spawnExpo(BROWSER_PROJECT, ["start", "--localhost", "--port", String(appPort)], {
    EXPO_PUBLIC_API_URL: publicUrl,
  });
  app.on("exit", (code) => process.exit(code ?? 0));
  for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"] as const) {
    process.on(signal, () => app.kill());
  }

  await untilListening(appPort);
  console.log(`
Kratje       http://localhost:${appPort}
Backend      ${publicUrl}
Mail inbox   http://127.0.0.1:${inboxPort}

${await thingsToTry(services)}

Sign-in codes appear here and in the inbox.
The first load takes a moment to bundle. Ctrl-C stops it all.
`);
} catch (error) {
  exitWith("Kratje can't start", error);
}
