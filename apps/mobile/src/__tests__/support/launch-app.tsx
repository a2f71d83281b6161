import { randomUUID } from "node:crypto";
import { join } from "node:path";
import { openMemorySqlite } from "@kratje/test/support/memory-sqlite";
import { memoryVault } from "@kratje/test/support/memory-vault";
import { silentCrashReporter } from "@kratje/test/support/silent-crash-reporter";
import { renderRouter } from "expo-router/testing-library";
import { ServicesContext } from "@/contexts/services-context";
import { NativePager } from "@/device/native-pager";
import type { DeviceServices } from "@/device/services";
import { pause } from "./gestures";

const ROUTES = join(__dirname, "../../app");

/**
 * Renders the app's real routes at `url`, on an empty database unless one is handed in.
 * To restart the app, unmount it and launch it again with the services that this returns.
 */
export async function launchApp({
  url = "/",
  ...handedIn
}: Partial<DeviceServices> & { url?: string } = {}): Promise<DeviceServices> {
  const database = await openMemorySqlite();
  const services: DeviceServices = {
    appVersion: "1.2.3",
    openDatabase: async () => database,
    newId: () => randomUUID(),
    now: () => Date.now(),
    serverAddress: { adapter: () => Promise.reject(new Error("This test has no server.")) },
    vault: memoryVault(),
    watchConnection: () => () => undefined,
    clipboard: {
      read: jest.fn().mockResolvedValue(""),
      write: jest.fn().mockResolvedValue(undefined),
    },
    Pager: NativePager,
    pickFile: jest.fn().mockResolvedValue(null),
    shareFile: jest.fn().mockResolvedValue(undefined),
    shareText: jest.fn().mockResolvedValue(undefined),
    openSystemSettings: jest.fn().mockResolvedValue(undefined),
    clearCachedFiles: jest.fn().mockResolvedValue(undefined),
    applyTheme: jest.fn(),
    haptics: { tick: jest.fn(), success: jest.fn() },
    crashes: silentCrashReporter,
    ...handedIn,
  };

  renderRouter(ROUTES, {
    initialUrl: url,
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
  await pause();
  return services;
}
