import type { Searchable } from "./vocabulary";

/** One word of a query, as the pieces of search text that each count as a match. */
export type Term = readonly string[];

export function rowsHolding<T extends Searchable>(rows: readonly T[], term: Term): T[] {
  const [only] = term;
  if (only !== undefined && term.length === 1) {
    return rows.filter((row) => row.searchText.includes(only));
  }
  return rows.filter((row) => holdsAny(row.searchText, term));
}

// These loops run for every row at every keystroke, and without a JIT an iterator or a closure
// costs more than the comparison itself.
function holdsAny(text: string, term: Term): boolean {
  for (let index = 0; index < term.length; index++) {
    if (text.includes(term[index] as string)) return true;
  }
  return false;
}

function countHeld(text: string, terms: readonly Term[]): number {
  let held = 0;
  for (let index = 0; index < terms.length; index++) {
    if (holdsAny(text, terms[index] as Term)) held++;
  }
  return held;
}

/** Puts the rows whose name matches best first, and otherwise keeps their order. */
export function rankByName<T extends Searchable>(rows: readonly T[], terms: readonly Term[]): T[] {
  const wordStarts = terms.map((term) => term.map((piece) => ` ${piece.trimStart()}`));
  const opening = wordStarts.map((term) => term[0]).join("");
  const opensName: T[] = [];
  const startsWords: T[] = [];
  const insideWords: T[] = [];
  const partlyInName: T[] = [];
  const elsewhere: T[] = [];

  rows.forEach((row) => {
    const name = row.searchText.slice(0, row.searchText.indexOf("\n"));
    const held = countHeld(name, terms);
    if (held === 0) elsewhere.push(row);
    else if (held < terms.length) partlyInName.push(row);
    else if (countHeld(name, wordStarts) < terms.length) insideWords.push(row);
    else if (name.startsWith(opening)) opensName.push(row);
    else startsWords.push(row);
  });
  return opensName.concat(startsWords, insideWords, partlyInName, elsewhere);
}
