import type { TextFile } from "@/device/services";

const TIME_TO_START_MS = 60_000;

/** Stands in for the share sheet. */
export async function downloadFile({ name, mimeType, text }: TextFile): Promise<void> {
  const link = document.createElement("a");
  link.download = name;
  link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), TIME_TO_START_MS);
}
