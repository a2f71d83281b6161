import type { TokenVault } from "@kratje/client/account/session";
import type { ServerAddress } from "@kratje/client/api/server";
import type { DeviceState } from "@kratje/client/cellar/device-state";
import type { SqlConnection } from "@kratje/client/database/connection";
import type { PickedFile } from "@kratje/rules/import/open-file";
import type { ComponentType, ReactElement } from "react";

export interface PagerProps {
  page: number;
  onPageChange(page: number): void;
  /** One keyed element a page. */
  children: ReactElement[];
}

export interface TextFile {
  name: string;
  mimeType: "application/json" | "text/csv";
  text: string;
}

export interface Clipboard {
  read(): Promise<string>;
  write(text: string): Promise<void>;
}

export interface CrashReporter {
  report(error: unknown): void;
}

/** Feedback is a nicety: these never throw, and nothing waits for them. */
export interface Haptics {
  tick(): void;
  success(): void;
}

/** What the app needs of a device. An entry point builds these and hands them in. */
export interface DeviceServices {
  appVersion: string;
  openDatabase(): Promise<SqlConnection>;
  newId(): string;
  /** The device's own clock, in milliseconds. */
  now(): number;
  serverAddress: ServerAddress;
  vault: TokenVault;
  /** Returns the function that stops watching. */
  watchConnection(onChange: (online: boolean) => void): () => void;
  clipboard: Clipboard;
  Pager: ComponentType<PagerProps>;
  /** Null if the user chooses none. */
  pickFile(): Promise<PickedFile | null>;
  shareFile(file: TextFile): Promise<void>;
  shareText(text: string): Promise<unknown>;
  /** Removes the copies that exporting and importing leave behind. */
  clearCachedFiles(): Promise<void>;
  openSystemSettings(): Promise<void>;
  /** Makes what the system draws for the app, such as the keyboard, follow the chosen theme. */
  applyTheme(theme: DeviceState["theme"]): void;
  haptics: Haptics;
  crashes: CrashReporter;
}
