import { NOTES_MARK } from "./word-line";

export interface Searchable {
  searchText: string;
}

/** Gives the distinct words that hold one of these pieces. After a space, a piece must start its word. */
export type Vocabulary = (pieces: readonly string[]) => string[];

function addWordsHolding(text: string, piece: string, words: Set<string>): void {
  for (let at = text.indexOf(piece); at >= 0; at = text.indexOf(piece, at + 1)) {
    const space = text.indexOf(" ", at + 1);
    const lineEnd = text.indexOf("\n", at);
    const end = space >= 0 && space < lineEnd ? space : lineEnd;
    const word = text.slice(text.lastIndexOf(" ", at) + 1, end);
    if (words.has(word)) continue;
    if (text[text.lastIndexOf("\n", at) + 1] === NOTES_MARK) at = lineEnd;
    else words.add(word);
  }
}

// Finding a few pieces in the whole text costs far less than splitting it into words.
export function vocabularyOf(rows: readonly Searchable[]): Vocabulary {
  const text = rows.map((row) => row.searchText).join("");
  return (pieces) => {
    const words = new Set<string>();
    for (const piece of pieces) addWordsHolding(text, piece, words);
    return [...words];
  };
}
