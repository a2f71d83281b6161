import type { TokenVault } from "@kratje/client/account/session";
import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from "expo-secure-store";

const KEY = "session-token";

// A sync may finish after the screen locks, and the token must not travel in a backup.
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureVault: TokenVault = {
  read: () => getItemAsync(KEY, OPTIONS),
  write: (token) => setItemAsync(KEY, token, OPTIONS),
  clear: () => deleteItemAsync(KEY, OPTIONS),
};
