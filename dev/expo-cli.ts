import { execFile, spawn, type ChildProcess } from "node:child_process";
import { createRequire } from "node:module";
import { fileURLToPath } from "node:url";
import { promisify } from "node:util";

export const BROWSER_PROJECT: string = fileURLToPath(new URL(".", import.meta.url));
export const PHONE_PROJECT: string = fileURLToPath(new URL("../apps/mobile", import.meta.url));

const CLI = createRequire(import.meta.url).resolve("expo/bin/cli");

/** Keeps Expo from calling its own servers, and from announcing itself on the local network. */
const env = {
  ...process.env,
  EXPO_OFFLINE: "1",
  EXPO_NO_TELEMETRY: "1",
  EXPO_UNSTABLE_HEADLESS: "1",
};

/** Runs an Expo command to its end, and returns what it printed. */
export async function runExpo(project: string, command: string[]): Promise<string> {
  const options = { cwd: project, env, maxBuffer: Infinity };
  const { stdout } = await promisify(execFile)(process.execPath, [CLI, ...command], options);
  return stdout;
}

/** Starts an Expo command that keeps running, with its output in this terminal. */
export function spawnExpo(
  project: string,
  command: string[],
  settings: Record<string, string>,
): ChildProcess {
  return spawn(process.execPath, [CLI, ...command], {
    cwd: project,
    env: { ...env, ...settings },
    stdio: ["ignore", "inherit", "inherit"],
  });
}
