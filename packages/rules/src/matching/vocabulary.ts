export interface Searchable {
  searchText: string;
}

const vocabularies = new WeakMap<readonly Searchable[], string[]>();

function distinctWords(rows: readonly Searchable[]): string[] {
  // Breweries and styles repeat, so dropping equal lines first leaves far fewer words to hash.
  const texts = rows.map((row) => row.searchText);
  const lines = new Set(texts.join("").split("\n"));
  // The lines of barcodes and notes start with a mark instead.
  const labelLines = Array.from(lines).filter((line) => line[0] === " ");
  const words = new Set(labelLines.join(" ").split(" "));
  // Numbers sort before every letter.
  return Array.from(words).filter((word) => word >= "a");
}

/** The distinct words of these rows, without numbers. Built when the first typo needs it. */
export function vocabularyOf(rows: readonly Searchable[]): readonly string[] {
  const vocabulary = vocabularies.get(rows) ?? distinctWords(rows);
  vocabularies.set(rows, vocabulary);
  return vocabulary;
}
