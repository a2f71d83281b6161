import { File } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { EXPORTS_FOLDER, removeFromCache } from "./cached-files";
import type { TextFile } from "./services";

export async function shareFile({ name, mimeType, text }: TextFile): Promise<void> {
  // On Android the receiving app may read the file after shareAsync has resolved.
  // So each export clears the one before it, and never itself.
  const folder = removeFromCache(EXPORTS_FOLDER);
  folder.create();

  const file = new File(folder, name);
  file.create();
  file.write(text);
  await shareAsync(file.uri, { mimeType });
}
