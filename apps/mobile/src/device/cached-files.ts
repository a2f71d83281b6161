import { Directory, Paths } from "expo-file-system";

export const EXPORTS_FOLDER = "exports";
/** Where expo-document-picker puts its copy of each picked file. */
const PICKED_FOLDER = "DocumentPicker";

export function removeFromCache(name: string): Directory {
  const folder = new Directory(Paths.cache, name);
  if (folder.exists) folder.delete();
  return folder;
}

/** These files are whole collections, prices and all. */
export async function clearCachedFiles(): Promise<void> {
  [EXPORTS_FOLDER, PICKED_FOLDER].forEach(removeFromCache);
}
