import { foldedWords } from "../text";

/** Folded words with a space before each, so that `" " + part` finds the start of a word. */
export function wordLine(text: string): string {
  return ` ${foldedWords(text).join(" ")}`;
}

const MAX_REMEMBERED = 20_000;
const remembered = new Map<string, string>();

/** `wordLine` for text that keeps coming back, such as breweries and styles. */
export function rememberedWordLine(text: string): string {
  let line = remembered.get(text);
  if (line === undefined) {
    if (remembered.size >= MAX_REMEMBERED) remembered.clear();
    line = wordLine(text);
    remembered.set(text, line);
  }
  return line;
}
