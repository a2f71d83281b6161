import { execFile, spawn } from "node:child_process";
import { createHash } from "node:crypto";
import { once } from "node:events";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { createInterface } from "node:readline";
import { fileURLToPath } from "node:url";
import { promisify } from "node:util";

const PROJECT = fileURLToPath(new URL("../../apps/backend", import.meta.url));

export interface BackendProcess {
  url: string;
  pid?: number;
  /** The last line that it has logged. */
  lastLog(): Record<string, unknown>;
  /** Resolves with the exit code. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

async function buildOutsideCheckout(): Promise<string> {
  // One folder for each checkout, so that runs neither pile up nor build over each other.
  const checkout = createHash("sha256").update(PROJECT).digest("hex").slice(0, 12);
  const folder = join(tmpdir(), `kratje-backend-${checkout}`);
  await promisify(execFile)("npm", ["run", "build", "--", "--out-dir", folder], { cwd: PROJECT });
  return folder;
}

let build: Promise<string> | undefined;

/** The folder of a fresh production build. No node_modules is within its reach. */
export function buildBackend(): Promise<string> {
  return (build ??= buildOutsideCheckout());
}

/** The production build as a process of its own, on a free loopback port. */
export async function startBackendProcess(
  settings: { DATABASE_URL: string; SMTP_URL: string } & Record<string, string>,
  onLog?: (line: string) => void,
): Promise<BackendProcess> {
  const folder = await buildBackend();
  const env = {
    ...process.env,
    HOST: "127.0.0.1",
    PORT: "0",
    LOG_LEVEL: "info",
    MAIL_FROM: "code@kratje.test",
    AUTH_SECRET: "a secret that only the tests use",
    PUBLIC_URL: "https://kratje.test",
    ...settings,
  };
  const child = spawn(process.execPath, ["index.mjs"], { cwd: folder, env });
  const exitCode = once(child, "close").then(([code]): number | null => code);
  let complaint = "";
  let lastLine = "{}";
  child.stderr.on("data", (text) => (complaint += text));
  const lines = createInterface(child.stdout).on("line", (line) => {
    lastLine = line;
    onLog?.(line);
  });

  const start = await Promise.race([once(lines, "line"), exitCode]);
  if (!Array.isArray(start)) throw new Error(`The backend ended with ${start}. ${complaint}`);
  return {
    url: JSON.parse(start[0]).url,
    pid: child.pid,
    lastLog: () => JSON.parse(lastLine),
    stop(signal) {
      child.kill(signal);
      return exitCode;
    },
  };
}
