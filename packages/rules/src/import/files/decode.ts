import { legacyHookDecode } from "@exodus/bytes/encoding-lite.js";
import { analyse } from "chardet";

const SAMPLE_REACH = 8192;

export function decodeText(bytes: Uint8Array): string {
  // chardet needs seconds for a large file, so it gets the stretch where plain ASCII ends.
  const middle = bytes.findIndex((byte) => byte > 127) & ~1;
  const sample = bytes.subarray(Math.max(0, middle - SAMPLE_REACH), middle + SAMPLE_REACH);
  // Not its best match: in English text with few accents, that is Latin-1 even for valid UTF-8.
  const isUtf8 = analyse(sample).some(({ name }) => name === "UTF-8");
  // A byte-order mark, which UTF-16 has, overrules this.
  return legacyHookDecode(bytes, isUtf8 ? "utf-8" : "windows-1252");
}
