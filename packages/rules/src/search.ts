import { barcodeSpellings, typedBarcodeKey } from "./barcodes";
import { otherSpellings } from "./matching/spelling";
import { rankByName, rowsHolding, type Term } from "./matching/terms";
import { type Searchable, type Vocabulary, vocabularyOf } from "./matching/vocabulary";
import { NOTES_MARK, rememberedWordLine, wordLine } from "./matching/word-line";
import { foldedWords } from "./text";

export interface SearchResult<T> {
  rows: T[];
  /** The rows were found under another spelling than was typed. */
  corrected: boolean;
}

const BARCODE = /^(\d{8}|\d{13})$/;
const NUMBER = /^\d/;
// Fewer digits than this are somewhere in too many barcodes to mean anything.
const SHORTEST_BARCODE_PART = 4;

function fieldLine(field: string): string {
  return BARCODE.test(field) ? `#${barcodeSpellings(field).join("#")}` : rememberedWordLine(field);
}

/**
 * What search reads of a beer: a line for each field, with a space before each word and a `#`
 * before each spelling of a barcode. The first field is the name.
 */
export function searchText(
  fields: readonly (string | number | null)[],
  notes: readonly (string | null)[] = [],
): string {
  const lines = fields
    .filter((field) => field !== null)
    .map((field, index) => (index === 0 ? wordLine : fieldLine)(String(field)));
  if (notes.some(Boolean)) lines.push(NOTES_MARK + wordLine(notes.join(" ")));
  lines.push("");
  return lines.join("\n");
}

/** Letters match anywhere in a word. A short number must start one, so it matches no barcode. */
function exactTerm(word: string): Term {
  return [NUMBER.test(word) && word.length < SHORTEST_BARCODE_PART ? ` ${word}` : word];
}

/** The other spellings of a word that these rows hold, the most common first. */
function guessesFor<T extends Searchable>(
  word: string,
  rows: readonly T[],
  vocabulary: Vocabulary,
): { piece: string; holders: T[] }[] {
  return otherSpellings(word, vocabulary)
    .map((spelling) => ` ${spelling}`)
    .map((piece) => ({ piece, holders: rowsHolding(rows, [piece]) }))
    .filter(({ holders }) => holders.length > 0)
    .sort((a, b) => b.holders.length - a.holders.length);
}

function searchWords<T extends Searchable>(rows: readonly T[], words: string[]): SearchResult<T> {
  const terms: Term[] = [];
  let found = rows;
  let corrected = false;

  for (const word of new Set(words)) {
    let term = exactTerm(word);
    let narrowed = rowsHolding(found, term);
    const matchesNothing =
      narrowed.length === 0 && (found === rows || rowsHolding(rows, term).length === 0);
    if (matchesNothing && !NUMBER.test(word)) {
      const guesses = guessesFor(word, found, vocabularyOf(rows));
      term = guesses.map(({ piece }) => piece);
      narrowed = [...new Set(guesses.flatMap(({ holders }) => holders))];
      corrected = true;
    }
    if (narrowed.length === 0) return { rows: [], corrected: false };
    terms.push(term);
    found = narrowed;
  }
  return { rows: rankByName(found, terms), corrected };
}

/** Reads the digits as one barcode, however they were spaced, and adds its rows to those found. */
function withBarcodeMatches<T extends Searchable>(
  rows: readonly T[],
  digits: string,
  found: T[],
): T[] {
  if (digits.length < SHORTEST_BARCODE_PART) {
    return found.length > 0 ? found : rowsHolding(rows, [`#${digits}`]);
  }
  const typed = typedBarcodeKey(digits);
  const term = "key" in typed && typed.key !== digits ? [digits, typed.key] : [digits];
  return [...new Set([...found, ...rowsHolding(rows, term)])];
}

/** The rows that hold every word of the query, in any order and any field, best name match first. */
export function searchBeers<T extends Searchable>(
  rows: readonly T[],
  query: string,
): SearchResult<T> {
  const words = foldedWords(query);
  if (words.length === 0) return { rows: rows.slice(), corrected: false };
  const result = searchWords(rows, words);
  const joined = words.join("");
  if (!/^\d+$/.test(joined)) return result;
  return { rows: withBarcodeMatches(rows, joined, result.rows), corrected: false };
}
