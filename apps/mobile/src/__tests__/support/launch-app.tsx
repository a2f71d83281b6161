import { randomUUID } from "node:crypto";
import { join } from "node:path";
import { openMemorySqlite } from "@kratje/test/support/memory-sqlite";
import { silentCrashReporter } from "@kratje/test/support/silent-crash-reporter";
import { act, renderRouter } from "expo-router/testing-library";
import { ServicesContext } from "@/contexts/services-context";
import { NativePager } from "@/device/native-pager";
import type { DeviceServices } from "@/device/services";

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
    Pager: NativePager,
    shareFile: jest.fn().mockResolvedValue(undefined),
    openSystemSettings: jest.fn().mockResolvedValue(undefined),
    haptics: { tick: jest.fn(), success: jest.fn() },
    crashes: silentCrashReporter,
    ...handedIn,
  };

  renderRouter(ROUTES, {
    initialUrl: url,
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
  // Lets the collection load. renderRouter has turned on fake timers.
  await act(() => jest.advanceTimersByTimeAsync(0));
  return services;
}
