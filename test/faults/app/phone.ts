import { type BrowserContext, chromium } from "@playwright/test";
import assert from "node:assert/strict";
import { chromiumOptions, PHONE } from "../../browser/support/chromium";
import { Collector } from "../../browser/support/collector";
import { serveWebApp } from "../../browser/support/web-app";
import { atCleanUp, scratchFolder } from "../clean-up";

export interface Launch {
  /** On a blank page, so that a trap can be set before the app starts. */
  app: Collector;
  /** SIGKILL, for the browser and all its processes. */
  kill(): Promise<void>;
}

/** The real app in a Chromium profile on disk, which outlasts each launch. */
export interface Phone {
  profile: string;
  origin: string;
  launch(): Promise<Launch>;
}

async function browserPid(context: BrowserContext): Promise<number> {
  const session = await context.browser()?.newBrowserCDPSession();
  const answer = await session?.send("SystemInfo.getProcessInfo");
  const browser = answer?.processInfo.find(({ type }) => type === "browser");
  assert(browser, "Chromium does not tell its process id.");
  return browser.id;
}

export async function newPhone(): Promise<Phone> {
  const profile = await scratchFolder();
  const server = await serveWebApp();
  atCleanUp(server.close);
  const options = { ...chromiumOptions(), ...PHONE, baseURL: server.url, handleSIGINT: false };

  async function launch(): Promise<Launch> {
    const context = await chromium.launchPersistentContext(profile, options);
    atCleanUp(() => context.close());
    const closed = new Promise((resolve) => context.once("close", resolve));
    const pid = await browserPid(context);
    return {
      app: new Collector(await context.newPage()),
      async kill() {
        // Playwright makes the browser the leader of a process group of its own.
        process.kill(-pid, "SIGKILL");
        await closed;
      },
    };
  }
  return { profile, origin: server.url, launch };
}
