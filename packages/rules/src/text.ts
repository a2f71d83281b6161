import { compareText } from "./arrays";

const NOT_ASCII = /[\u0080-\uffff]/;
const APOSTROPHES = /[‘’‚‛′´ʻʼ]/g;

// Accents of Latin, Greek and Cyrillic, and the optional vowel signs of Hebrew and Arabic.
// The marks of other scripts tell words apart, so they stay.
const ACCENTS = /[\u0300-\u036f\u05b0-\u05bd\u05c1\u05c2\u064b-\u0655]/g;
const UNSPOKEN = /[\ufe00-\ufe0f\u00ad\u200b-\u200f\u2060™®©]/g;

/** Letters that Unicode does not split into a base and an accent. */
const PLAIN_LETTERS: Record<string, string> = {
  ß: "ss",
  æ: "ae",
  œ: "oe",
  ø: "o",
  ð: "d",
  đ: "d",
  þ: "th",
  ħ: "h",
  ı: "i",
  ł: "l",
  ς: "σ",
};
const SPECIAL_LETTERS = new RegExp(`[${Object.keys(PLAIN_LETTERS).join("")}]`, "g");

/** Text as people compare it: without case or accents, and with one kind of apostrophe. */
export function foldText(text: string): string {
  if (!NOT_ASCII.test(text)) return text.toLowerCase();
  // ´ and ™ go first, because normalising turns them into a space and "TM".
  return text
    .replace(APOSTROPHES, "'")
    .replace(UNSPOKEN, "")
    .normalize("NFKD")
    .toLowerCase()
    .replace(ACCENTS, "")
    .replace(SPECIAL_LETTERS, (letter) => PLAIN_LETTERS[letter] ?? letter);
}

// A number with its decimals, or a run of anything but digits, spaces and punctuation.
const WORD =
  /\d+(?:\.\d+)?|[a-z\u00c0-\u1fff\u2070-\u2dff\u3005-\u3007\u3040-\u30fa\u30fc-\udfff]+/g;
const JOINING_MARK = /['`.,]/;

/** The folded words and numbers of a text. "d’Orval" and "I.P.A." are one word, "Abt12" is two. */
export function foldedWords(text: string): string[] {
  let folded = foldText(text);
  if (JOINING_MARK.test(folded)) {
    folded = folded
      .replace(/['`]/g, "")
      .replace(/\b([a-z])\.(?=[a-z]\b)/g, "$1")
      .replace(/(\d),(?=\d)/g, "$1.");
  }
  return folded.match(WORD) ?? [];
}

// A whole surrogate pair is captured so that it can be put back.
const NOT_TEXT =
  // eslint-disable-next-line no-control-regex
  /([\ud800-\udbff][\udc00-\udfff])|[\x00-\x08\x0e-\x1f\x7f-\x9f\u200b\ud800-\udfff]/g;

/** Typed or pasted text as one line that a database can store. */
export function tidyText(text: string): string {
  return text.replace(NOT_TEXT, "$1").replace(/\s+/g, " ").trim();
}

/** Like `tidyText`, but a note keeps its lines and their spacing. */
export function tidyNote(text: string): string {
  return text
    .replace(NOT_TEXT, "$1")
    .replace(/\r\n?|[\v\f]/g, "\n")
    .trim();
}

/** Puts a number's length before it, so that 8 sorts before 10 as plain text. */
function sortableWord(word: string): string {
  if (word.charAt(0) > "9") return word;
  const number = word.replace(/^0+(?=\d)/, "");
  const point = number.indexOf(".");
  return String(point < 0 ? number.length : point).padStart(3, "0") + number;
}

/** Orders names alike under `<` and SQLite's BINARY, ignoring case, accents and punctuation. */
export function sortKey(text: string): string {
  return foldedWords(text).map(sortableWord).join(" ");
}

export function compareNames(a: { name: string }, b: { name: string }): number {
  return compareText(sortKey(a.name), sortKey(b.name));
}
