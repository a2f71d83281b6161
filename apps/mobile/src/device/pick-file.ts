import type { PickedFile } from "@kratje/rules/import/open-file";
import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";

function readStart(file: File, length: number): Uint8Array {
  const handle = file.open();
  try {
    return handle.readBytes(length);
  } finally {
    handle.close();
  }
}

export async function pickFile(): Promise<PickedFile | null> {
  // Any type, since mail and cloud apps label a CSV in many ways, and a filter would grey it out.
  const { assets } = await getDocumentAsync({ type: "*/*", copyToCacheDirectory: true });
  const picked = assets?.[0];
  if (!picked) return null;

  const file = new File(picked.uri);
  return {
    name: picked.name,
    size: file.size,
    read: async (length) => (length < file.size ? readStart(file, length) : file.bytes()),
  };
}
