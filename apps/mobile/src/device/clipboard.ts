import { getStringAsync, setStringAsync } from "expo-clipboard";
import type { Clipboard } from "./services";

export const systemClipboard: Clipboard = {
  read: () => getStringAsync(),
  write: async (text) => void (await setStringAsync(text)),
};
