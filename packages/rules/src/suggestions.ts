import { rememberedWordLine } from "./matching/word-line";
import { foldedWords, tidyText } from "./text";

interface Suggestion {
  line: string;
  /** The most used of the spellings that fold to `line`. */
  spelling: string;
  spellingUses: number;
  uses: number;
  atWordStarts: boolean;
}

function countUses(values: Iterable<string | null>): Map<string, number> {
  const uses = new Map<string, number>();
  for (const value of values) {
    if (value) uses.set(value, (uses.get(value) ?? 0) + 1);
  }
  return uses;
}

function bestFirst(a: Suggestion, b: Suggestion): number {
  if (a.atWordStarts !== b.atWordStarts) return a.atWordStarts ? -1 : 1;
  return b.uses - a.uses || (a.line < b.line ? -1 : 1);
}

/**
 * The distinct values that hold every typed word: matches at the start of words first, then the
 * most used. With nothing typed, simply the most used.
 */
export function suggest(values: Iterable<string | null>, typed: string, limit: number): string[] {
  const words = foldedWords(typed);
  const wordStarts = words.map((word) => ` ${word}`);
  const byLine = new Map<string, Suggestion>();

  countUses(values).forEach((uses, spelling) => {
    const line = rememberedWordLine(spelling);
    if (!words.every((word) => line.includes(word))) return;
    const known = byLine.get(line);
    if (known === undefined) {
      const atWordStarts = wordStarts.every((start) => line.includes(start));
      byLine.set(line, { line, spelling, spellingUses: uses, uses, atWordStarts });
      return;
    }
    known.uses += uses;
    if (uses > known.spellingUses) {
      known.spelling = spelling;
      known.spellingUses = uses;
    }
  });

  const alreadyTyped = tidyText(typed);
  return [...byLine.values()]
    .filter(({ spelling }) => spelling !== alreadyTyped)
    .sort(bestFirst)
    .slice(0, limit)
    .map(({ spelling }) => spelling);
}
