import { execFile, spawn } from "node:child_process";
import { once } from "node:events";
import { createInterface } from "node:readline";
import { fileURLToPath } from "node:url";
import { promisify } from "node:util";

const PROJECT = fileURLToPath(new URL("../../apps/backend", import.meta.url));
export const BUILT_BACKEND = `${PROJECT}/dist`;

export interface BackendProcess {
  url: string;
  /** The last line that it has logged. */
  lastLog(): Record<string, unknown>;
  /** Resolves with the exit code. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

let build: Promise<unknown> | undefined;

export async function buildBackend(): Promise<void> {
  await (build ??= promisify(execFile)("npm", ["run", "build"], { cwd: PROJECT }));
}

/** The production build as a process of its own, on a free loopback port. */
export async function startBackendProcess(
  settings: { DATABASE_URL: string; SMTP_URL: string } & Record<string, string>,
): Promise<BackendProcess> {
  await buildBackend();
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
  const child = spawn(process.execPath, [`${BUILT_BACKEND}/index.js`], { env });
  const exitCode = once(child, "close").then(([code]): number | null => code);
  let complaint = "";
  let lastLine = "{}";
  child.stderr.on("data", (text) => (complaint += text));
  const lines = createInterface(child.stdout).on("line", (line) => (lastLine = line));

  const start = await Promise.race([once(lines, "line"), exitCode]);
  if (!Array.isArray(start)) throw new Error(`The backend ended with ${start}. ${complaint}`);
  return {
    url: JSON.parse(start[0]).url,
    lastLog: () => JSON.parse(lastLine),
    stop(signal) {
      child.kill(signal);
      return exitCode;
    },
  };
}
