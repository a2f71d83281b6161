import { remembering } from "../remembering";
import { foldedWords } from "../text";

/** Starts the line of a beer's notes, which are searched as typed but supply no spellings. */
export const NOTES_MARK = "\t";

/** Folded words with a space before each, so that `" " + part` finds the start of a word. */
export function wordLine(text: string): string {
  return ` ${foldedWords(text).join(" ")}`;
}

export const rememberedWordLine = remembering(wordLine);
