import Constants from "expo-constants";
import { randomUUID } from "expo-crypto";
import { openSettings } from "expo-linking";
import { Appearance, Share } from "react-native";
import { clearCachedFiles } from "./cached-files";
import { systemClipboard } from "./clipboard";
import { watchConnection } from "./connection";
import { phoneHaptics } from "./haptics";
import { NativePager } from "./native-pager";
import { pickFile } from "./pick-file";
import { startCrashReporting } from "./sentry";
import type { DeviceServices } from "./services";
import { shareFile } from "./share-file";
import { openSqlite } from "./sqlite";
import { secureVault } from "./token-vault";

interface PhoneSettings {
  apiUrl: string | undefined;
  sentryDsn: string | undefined;
}

export function phoneServices({ apiUrl, sentryDsn }: PhoneSettings): DeviceServices {
  const appVersion = Constants.expoConfig?.version ?? "0.0.0";
  return {
    appVersion,
    openDatabase: openSqlite,
    newId: randomUUID,
    now: Date.now,
    serverAddress: { baseURL: apiUrl },
    vault: secureVault,
    watchConnection,
    clipboard: systemClipboard,
    Pager: NativePager,
    pickFile,
    shareFile,
    shareText: (message) => Share.share({ message }),
    clearCachedFiles,
    openSystemSettings: openSettings,
    applyTheme: (theme) => Appearance.setColorScheme(theme === "system" ? "unspecified" : theme),
    haptics: phoneHaptics,
    crashes: startCrashReporting(sentryDsn, appVersion),
  };
}
