import { clearInitialURL, getLinkingURL } from "expo-linking";
import { Platform } from "react-native";
import { navigatorReady } from "@/lib/navigator-ready";

/**
 * The router gives Android 150 ms to name the link that started the app, and misses one that wakes
 * a killed process. expo-linking has both, and would keep them for the next launch too.
 */
function takeAndroidLink(): string | null {
  if (Platform.OS !== "android") return null;
  const link = getLinkingURL();
  clearInitialURL();
  return link;
}

export function redirectSystemPath({
  path,
  initial,
}: {
  path: string;
  initial: boolean;
}): Promise<string> | string {
  const link = takeAndroidLink();
  return initial ? (link ?? path) : navigatorReady.then(() => path);
}
