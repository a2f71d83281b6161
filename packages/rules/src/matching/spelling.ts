import Fuse from "fuse.js";
import type { Vocabulary } from "./vocabulary";

// One slip turns a shorter word into too many others.
const SHORTEST_WITH_ONE_SLIP = 4;
const SHORTEST_WITH_TWO_SLIPS = 8;
// Fuse.js cuts a longer word into pieces, and accepts a match on any of them.
const LONGEST_WITH_SLIPS = 32;

/** Cut into more pieces than it has slips, a word keeps one whole. If only the first, it starts the word. */
function piecesOf(word: string, slips: number): string[] {
  const cut = (index: number): number => Math.floor((index * word.length) / (slips + 1));
  return Array.from(
    { length: slips + 1 },
    (_, index) => (index === 0 ? " " : "") + word.slice(cut(index), cut(index + 1)),
  );
}

const middleOf = (word: string): number => Math.floor(word.length / 2);

const placesWithin = (word: string): number[] =>
  Array.from({ length: word.length - 1 }, (_, index) => index + 1);

const withSpaceAt = (word: string, at: number): string => `${word.slice(0, at)} ${word.slice(at)}`;

const swappedAt = (word: string, at: number): string =>
  word.slice(0, at - 1) + word.charAt(at) + word.charAt(at - 1) + word.slice(at + 1);

/** "stbernardus" as "st bernardus". The word that holds a whole half of it is among the candidates. */
function withSpaceAdded(word: string, candidates: readonly string[]): string[] {
  return placesWithin(word)
    .filter((at) => {
      const [head, tail] = [word.slice(0, at), word.slice(at)];
      return at < middleOf(word)
        ? candidates.some((known) => known.startsWith(tail))
        : candidates.includes(head);
    })
    .map((at) => withSpaceAt(word, at));
}

/** Fuse.js counts swapped letters as two slips, though a thumb makes them in one. */
function withLettersSwapped(word: string, candidates: readonly string[]): string[] {
  const swaps = new Set(placesWithin(word).map((at) => swappedAt(word, at)));
  return candidates.filter((known) => swaps.has(known.slice(0, word.length)));
}

function withinSlips(word: string, slips: number, candidates: readonly string[]): string[] {
  const longEnough = candidates.filter((known) => known.length >= word.length - slips);
  const fuse = new Fuse(longEnough, {
    // Fuse.js scores slips per letter. At this distance, each letter before the match is one too.
    threshold: (slips + 0.5) / word.length,
    distance: word.length,
  });
  return fuse.search(word).map(({ item }) => item);
}

function nearSpellings(word: string, candidates: string[], vocabulary: Vocabulary): string[] {
  const near = [...withLettersSwapped(word, candidates), ...withinSlips(word, 1, candidates)];
  if (near.length === 0) {
    return word.length < SHORTEST_WITH_TWO_SLIPS
      ? []
      : withinSlips(word, 2, vocabulary(piecesOf(word, 2)));
  }
  // The start of a longer word counts only when no whole word is as near.
  const whole = near.filter((known) => known.length <= word.length + 1);
  return whole.length > 0 ? whole : near;
}

/** What someone may have meant by a word that matches nothing. */
export function otherSpellings(word: string, vocabulary: Vocabulary): string[] {
  if (word.length > LONGEST_WITH_SLIPS) return [];
  if (word.length < SHORTEST_WITH_ONE_SLIP)
    return placesWithin(word).map((at) => withSpaceAt(word, at));
  // A swap in the middle spoils both halves.
  const middleSwapped = ` ${swappedAt(word, middleOf(word))}`;
  const candidates = vocabulary([...piecesOf(word, 1), middleSwapped]);
  return [
    ...new Set([
      ...withSpaceAdded(word, candidates),
      ...nearSpellings(word, candidates, vocabulary),
    ]),
  ];
}
