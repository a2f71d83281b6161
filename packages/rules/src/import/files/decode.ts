import { legacyHookDecode } from "@exodus/bytes/encoding-lite.js";
import { analyse } from "chardet";

/** What spreadsheets write in English and Dutch. A short list can pass for other encodings too. */
const ENCODINGS = ["UTF-8", "UTF-16LE", "UTF-16BE", "ISO-8859-1", "windows-1252"];
const SAMPLE_REACH = 8192;

export function decodeText(bytes: Uint8Array): string {
  // chardet needs seconds for a large file, so it gets the stretch where plain ASCII ends.
  const middle = bytes.findIndex((byte) => byte > 127) & ~1;
  const sample = bytes.subarray(Math.max(0, middle - SAMPLE_REACH), middle + SAMPLE_REACH);
  return legacyHookDecode(
    bytes,
    analyse(sample).find(({ name }) => ENCODINGS.includes(name))?.name,
  );
}
