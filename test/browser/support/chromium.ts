import { existsSync } from "node:fs";
import { delimiter, join } from "node:path";
import type { BrowserContextOptions, LaunchOptions } from "@playwright/test";

const COMMANDS = ["chromium", "chromium-browser", "google-chrome"];
const MACOS_APPS = ["Chromium", "Google Chrome"].map(
  (name) => `/Applications/${name}.app/Contents/MacOS/${name}`,
);

const NO_BACKGROUND_NETWORKING = [
  "--disable-background-networking",
  "--disable-component-update",
  "--disable-quic",
  "--disable-sync",
  "--no-first-run",
];

export const PHONE = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  isMobile: true,
  locale: "en-GB",
  timezoneId: "Europe/Amsterdam",
} satisfies BrowserContextOptions;

function findChromium(): string {
  const folders = (process.env.PATH ?? "").split(delimiter);
  const onPath = COMMANDS.flatMap((command) => folders.map((folder) => join(folder, command)));
  const found = process.env.CHROMIUM_PATH || [...onPath, ...MACOS_APPS].find(existsSync);
  if (!found) throw new Error("Chromium is not on PATH. Install it, or set CHROMIUM_PATH.");
  return found;
}

/** The camera is never a real one. It plays `cameraVideo`, a y4m file, or else a test pattern. */
export function chromiumOptions(cameraVideo?: string): LaunchOptions {
  const args = [...NO_BACKGROUND_NETWORKING, "--disable-gpu", "--use-fake-device-for-media-stream"];
  if (cameraVideo) args.push(`--use-file-for-fake-video-capture=${cameraVideo}`);
  return { executablePath: findChromium(), args };
}
