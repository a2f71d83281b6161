import Fuse from "fuse.js";

// One slip turns a shorter word into too many others.
const SHORTEST_WITH_ONE_SLIP = 4;
const SHORTEST_WITH_TWO_SLIPS = 8;
// Fuse.js cuts a longer word into pieces, and accepts a match on any of them.
const LONGEST_WITH_SLIPS = 32;

/** "stbernardus" as "st bernardus". */
function withSpaceAdded(word: string, vocabulary: readonly string[]): string[] {
  return vocabulary
    .filter((head) => word.startsWith(head))
    .map((head) => `${head} ${word.slice(head.length)}`);
}

/** Fuse.js counts swapped letters as two slips, though a thumb makes them in one. */
function withLettersSwapped(word: string, vocabulary: readonly string[]): string[] {
  const swaps = new Set<string>();
  for (let at = 1; at < word.length; at++) {
    swaps.add(word.slice(0, at - 1) + word.charAt(at) + word.charAt(at - 1) + word.slice(at + 1));
  }
  return vocabulary.filter((known) => swaps.has(known.slice(0, word.length)));
}

/** Spares Fuse.js most words: cut into more pieces than it has slips, a word keeps one whole. */
function sharingAPiece(word: string, slips: number, vocabulary: readonly string[]): string[] {
  const size = word.length / (slips + 1);
  const shortest = word.length - slips;
  const candidates = Array.from({ length: slips + 1 }, (_, index) => {
    const piece = word.slice(Math.round(index * size), Math.round((index + 1) * size));
    return vocabulary.filter((known) => known.length >= shortest && known.includes(piece));
  });
  return [...new Set(candidates.flat())];
}

function withinSlips(word: string, slips: number, vocabulary: readonly string[]): string[] {
  const fuse = new Fuse(sharingAPiece(word, slips, vocabulary), {
    // Fuse.js scores slips per letter. At this distance, each letter before the match is one too.
    threshold: (slips + 0.5) / word.length,
    distance: word.length,
  });
  return fuse.search(word).map(({ item }) => item);
}

function nearSpellings(word: string, vocabulary: readonly string[]): string[] {
  if (word.length < SHORTEST_WITH_ONE_SLIP || word.length > LONGEST_WITH_SLIPS) return [];
  const near = [...withLettersSwapped(word, vocabulary), ...withinSlips(word, 1, vocabulary)];
  if (near.length === 0) {
    return word.length < SHORTEST_WITH_TWO_SLIPS ? [] : withinSlips(word, 2, vocabulary);
  }
  // The start of a longer word counts only when no whole word is as near.
  const whole = near.filter((known) => known.length <= word.length + 1);
  return whole.length > 0 ? whole : near;
}

/** What someone may have meant by a word that matches nothing. */
export function otherSpellings(word: string, vocabulary: readonly string[]): string[] {
  return [...new Set([...withSpaceAdded(word, vocabulary), ...nearSpellings(word, vocabulary)])];
}
