// First, or Fast Refresh doesn't work in a browser.
import "@expo/metro-runtime";
import { version } from "@kratje/mobile/package.json";
import { systemClipboard } from "@/device/clipboard";
import { watchConnection } from "@/device/connection";
import { openSqlite } from "@/device/sqlite";
import { startKratje } from "@/start";
import { installBarcodeDecoder } from "./barcode-decoder";
import { BrowserFrame } from "./browser-frame";
import { chooseFile } from "./choose-file";
import { downloadFile } from "./download-file";
import { localVault } from "./local-vault";
import { serverUrl } from "./server-url";
import { explainSiteSettings } from "./site-settings";
import { TabViewPager } from "./tab-view-pager";
import "./styles.css";

installBarcodeDecoder();

startKratje(
  {
    appVersion: version,
    openDatabase: openSqlite,
    newId: () => crypto.randomUUID(),
    now: () => Date.now(),
    serverAddress: { baseURL: serverUrl() },
    vault: localVault,
    watchConnection,
    clipboard: systemClipboard,
    Pager: TabViewPager,
    pickFile: chooseFile,
    shareFile: downloadFile,
    shareText: async (text) => prompt("A phone would open its share sheet with:", text),
    clearCachedFiles: () => Promise.resolve(),
    openSystemSettings: explainSiteSettings,
    applyTheme: (theme) =>
      document.documentElement.style.setProperty(
        "color-scheme",
        theme === "system" ? "light dark" : theme,
      ),
    haptics: { tick: () => undefined, success: () => undefined },
    crashes: { report: (error) => console.error("Crash report:", error) },
  },
  BrowserFrame,
);
