import Constants from "expo-constants";
import { randomUUID } from "expo-crypto";
import { openSettings } from "expo-linking";
import { phoneHaptics } from "./haptics";
import { NativePager } from "./native-pager";
import { startCrashReporting } from "./sentry";
import type { DeviceServices } from "./services";
import { shareFile } from "./share-file";
import { openSqlite } from "./sqlite";

interface PhoneSettings {
  sentryDsn: string | undefined;
}

export function phoneServices({ sentryDsn }: PhoneSettings): DeviceServices {
  const appVersion = Constants.expoConfig?.version ?? "0.0.0";
  return {
    appVersion,
    openDatabase: openSqlite,
    newId: randomUUID,
    now: Date.now,
    Pager: NativePager,
    shareFile,
    openSystemSettings: openSettings,
    haptics: phoneHaptics,
    crashes: startCrashReporting(sentryDsn, appVersion),
  };
}
