import { monthNamed } from "../month-names";

const FORMULA_LIKE = /^([\t\r\n]|\s*[=+\-@＝＋－＠])/;
// A spreadsheet rewrites "007", "1/2" and "8.10", but shows "1664" as it is.
const NUMBER_LIKE = /^(?![1-9]\d{0,6}$)[\s.,(€$£]*\d[\d\s.,:/%)€e+-]*$/i;
const TRUTH_LIKE = /^(true|false|waar|onwaar)$/i;

/** A spreadsheet saves "May 2020" as "May-20". */
function isDateLike(text: string): boolean {
  const [, word] = /^[\d\s.,/-]*([a-z]+)[\d\s.,/-]*$/i.exec(text) ?? [];
  return word !== undefined && word !== text && monthNamed(word) !== null;
}

// Looking past apostrophes keeps a typed "'=1" apart from a guarded "=1", and leaves "'t IJ" alone.
function needsGuard(text: string): boolean {
  const bare = text.replace(/^'+/, "");
  return (
    FORMULA_LIKE.test(bare) || NUMBER_LIKE.test(bare) || TRUTH_LIKE.test(bare) || isDateLike(bare)
  );
}

/** Puts an apostrophe before text that a spreadsheet would run or rewrite. */
export function guardText(text: string): string {
  return needsGuard(text) ? `'${text}` : text;
}

/** The text or barcode that a cell of the export was made from. */
export function unguardText(cell: string): string {
  return cell.startsWith("'") && needsGuard(cell) ? cell.slice(1) : cell;
}
