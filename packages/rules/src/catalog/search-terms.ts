import type { Label } from "@kratje/schemas";
import { foldedWords } from "../text";

export const CATALOG_MATCHES = 20;

/** Folding can make a text many times longer, and an index takes only so much. */
const INDEXED_LENGTH = 200;

const clip = (text: string): string => [...text].slice(0, INDEXED_LENGTH).join("");

/** An entry matches if each word of the query begins one of its words. */
export interface SearchTerms {
  words: string[];
  /** Entries whose phrase begins with the query's come first. */
  phrase: string;
}

export function termsOfQuery(query: string): SearchTerms {
  const words = foldedWords(query);
  return { words: [...new Set(words.map(clip))], phrase: clip(words.join(" ")) };
}

export function termsOfLabel({ name, brewery }: Label): SearchTerms {
  const text = `${name} ${brewery ?? ""}`;
  // "Brasserie d'Orval" is found by "orval" as well as by "d'orval".
  const apart = text.replace(/['’]/g, " ");
  return { words: termsOfQuery(`${text} ${apart}`).words, phrase: termsOfQuery(name).phrase };
}
